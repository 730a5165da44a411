import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_IDS, isCategoryLocked, NIGHT_OPENS_HOUR } from '../rules/categories.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { glow, palette, surfaces, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import useRoom from '../styles/useRoom.js';
import mealName from '../utils/mealName.js';
import { clockTime } from '../utils/time.js';
import AppText from './AppText.js';
import Emoji from './Emoji.js';
import Touchable from './Touchable.js';

function Tile({ id, blurb, isLocked, chosen, onPress }) {
    const { isCompact, hasLargeText } = useRoom();
    const { name, emoji, hue } = CATEGORY_LOOKS[id];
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
                    {isLocked ? `Unlocks at ${clockTime(NIGHT_OPENS_HOUR)}` : blurb}
                </AppText>
            </View>
        </Touchable>
    );
}

/** The six categories: buttons on Home, or one choice among them when there is a `chosen` one. */
export default function CategoryGrid({ now, town, chosen, onPress }) {
    const { isCompact } = useRoom();

    return (
        <View role={chosen && 'radiogroup'} style={[styles.grid, isCompact && styles.compactGrid]}>
            {CATEGORY_IDS.map((id) => (
                <Tile
                    key={id}
                    id={id}
                    blurb={id === 'feed_me' ? mealName(now, town) : CATEGORY_LOOKS[id].blurb}
                    isLocked={isCategoryLocked(id, now)}
                    chosen={chosen}
                    onPress={onPress}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: space.gap },
    tile: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', padding: 14, borderRadius: radius.tile },
    compactGrid: { gap: space.tight },
    compact: { paddingHorizontal: 11, paddingVertical: 6, borderRadius: radius.button },
    wide: { flexBasis: '100%' },
    top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    dimmed: { opacity: 0.35 },
    compactBlurb: { fontSize: 11 },
});
