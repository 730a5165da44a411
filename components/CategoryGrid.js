import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NIGHT_UNLOCK_TIME } from '../constants/times.js';
import { CATEGORY_IDS, isCategoryLocked } from '../rules/categories.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { glow, palette, surfaces, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import useRoom from '../styles/useRoom.js';
import AppText from './AppText.js';
import Emoji from './Emoji.js';
import Touchable from './Touchable.js';

function Tile({ id, isLocked, chosen, onPress }) {
    const { isCompact } = useRoom();
    const hasLargeText = useWindowDimensions().fontScale > FIXED_BOX_SCALE;
    const { name, blurb, emoji, hue } = CATEGORY_LOOKS[id];
    const isChosen = id === chosen;
    const isMuted = isLocked || (chosen && !isChosen);
    const Mark = (isLocked && Lock) || (isChosen && Check);
    const color = isMuted ? palette.textSoft : hue;

    return (
        <Touchable
            disabled={isLocked}
            onPress={() => onPress(id)}
            testID={`category-${id}`}
            style={[
                styles.tile,
                isCompact && styles.compact,
                hasLargeText && styles.wide,
                isMuted ? surfaces.card : tint(hue),
                isChosen && [glow(hue), { borderColor: hue }],
            ]}
            {...(chosen && { role: 'radio', 'aria-checked': isChosen, testID: `choose-${id}` })}
        >
            <View style={styles.top}>
                <View style={isLocked && styles.dimmed}>
                    <Emoji size={isCompact ? 22 : 36}>{emoji}</Emoji>
                </View>
                {Mark && <Mark size={isCompact ? 16 : 20} color={color} />}
            </View>
            <View>
                <AppText variant={isCompact ? 'button' : 'heading'}>{name}</AppText>
                <AppText variant="chip" color={color} style={isCompact && styles.compactBlurb}>
                    {isLocked ? `Unlocks at ${NIGHT_UNLOCK_TIME}` : blurb}
                </AppText>
            </View>
        </Touchable>
    );
}

/** The six categories: buttons on Home, or one choice among them when there is a `chosen` one. */
export default function CategoryGrid({ now, chosen, onPress }) {
    return (
        <View role={chosen && 'radiogroup'} style={styles.grid}>
            {CATEGORY_IDS.map((id) => (
                <Tile key={id} id={id} isLocked={isCategoryLocked(id, now)} chosen={chosen} onPress={onPress} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: space.gap },
    tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', padding: 14, borderRadius: radius.tile },
    compact: { paddingHorizontal: 11, paddingVertical: space.tight },
    wide: { flexBasis: '100%' },
    top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    dimmed: { opacity: 0.35 },
    compactBlurb: { fontSize: 11 },
});
