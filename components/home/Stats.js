import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_GAMES_PER_DAY } from '../../rules/access.js';
import { radius, space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import useRoom from '../../styles/useRoom.js';
import { counted } from '../../utils/format.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';

const Stat = memo(function Stat({ id, label, value }) {
    const { isCompact } = useRoom();

    return (
        <Panel accessible style={[styles.stat, isCompact && styles.compact]}>
            <AppText variant={isCompact ? 'chip' : 'strong'} maxFontSizeMultiplier={FIXED_BOX_SCALE} testID={id}>
                {value}
            </AppText>
            <AppText variant="label" maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                {label}
            </AppText>
        </Panel>
    );
});

export default function Stats({ isPro, gamesLeft, streak, bestScore }) {
    const stats = [
        { id: 'games-left', label: 'Today', value: isPro ? 'Unlimited' : `${gamesLeft} of ${FREE_GAMES_PER_DAY} left` },
        { id: 'streak', label: 'Streak', value: `${streak > 0 ? '🔥 ' : ''}${counted(streak, 'day')}` },
        { id: 'best-score', label: 'Best score', value: bestScore ?? '–' },
    ];

    return (
        <View style={styles.stats}>
            {stats.map((stat) => (
                <Stat key={stat.id} {...stat} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stats: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
    stat: {
        flexGrow: 1,
        minWidth: '30%',
        alignItems: 'center',
        gap: 0,
        paddingVertical: space.tight,
        paddingHorizontal: space.hair,
    },
    compact: { paddingVertical: 5, borderRadius: radius.row },
});
