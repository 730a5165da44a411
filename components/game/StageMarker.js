import Trophy from 'lucide-react-native/icons/trophy';
import { Animated, StyleSheet, View } from 'react-native';
import { FINAL_INDEX } from '../../rules/bracket.js';
import { ROUND_HUES } from '../../styles/looks.js';
import { between } from '../../styles/motion.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../../styles/type.js';
import useEntrance from '../../styles/useEntrance.js';
import { stageName } from '../../utils/stageNames.js';
import AppText from '../AppText.js';
import ProgressMarks from './ProgressMarks.js';

const STAMP = { speed: 14, bounciness: 14 };

/** Stamps itself down when it mounts, at the start of a round. */
function RoundPlate({ round, children }) {
    const scale = between(useEntrance(STAMP), 1.6, 1);

    return (
        <Animated.View style={[styles.plate, { backgroundColor: ROUND_HUES[round], transform: [{ scale }] }]}>
            {children}
        </Animated.View>
    );
}

export default function StageMarker({ matchups, index }) {
    const { round } = matchups[index];
    const name = (
        <AppText
            variant="label"
            role="heading"
            testID="stage"
            color={round > 1 && palette.ink}
            maxFontSizeMultiplier={FIXED_BOX_SCALE}
            style={styles.name}
        >
            {stageName(matchups, index)}
        </AppText>
    );

    return (
        <View style={styles.marker}>
            {round === 1 ? (
                name
            ) : (
                <RoundPlate key={round} round={round}>
                    {index === FINAL_INDEX && <Trophy size={14} color={palette.ink} />}
                    {name}
                </RoundPlate>
            )}
            <ProgressMarks matchups={matchups} />
        </View>
    );
}

const styles = StyleSheet.create({
    marker: { flex: 1, alignItems: 'center', gap: 5 },
    plate: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: space.gap,
        borderRadius: radius.round,
    },
    name: { paddingVertical: space.hair },
});
