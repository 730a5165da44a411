import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CATEGORY_IDS, isCategoryLocked, NIGHT_OPENS_HOUR } from '../rules/categories.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { palette, surfaces, tint } from '../styles/palette.js';
import { COMPACT_HEIGHT, radius, space } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import AppText from './AppText.js';
import Emoji from './Emoji.js';
import Touchable from './Touchable.js';

export const UNLOCK_TIME = `${NIGHT_OPENS_HOUR - 12} PM`;

function Tile({ id, isLocked, isChosen, isSlim, style, ...rest }) {
    const { name, blurb, emoji, hue } = CATEGORY_LOOKS[id];
    const Mark = (isLocked && Lock) || (isChosen && Check);
    const color = isLocked ? palette.textSoft : hue;

    return (
        <Touchable
            disabled={isLocked}
            style={[
                styles.tile,
                isSlim && styles.slim,
                isLocked ? surfaces.card : tint(hue),
                isChosen && { borderColor: hue },
                style,
            ]}
            {...rest}
        >
            <View style={styles.top}>
                <View style={isLocked && styles.dimmed}>
                    <Emoji size={isSlim ? 20 : 34}>{emoji}</Emoji>
                </View>
                {Mark && !isSlim && <Mark size={20} color={color} />}
            </View>
            <View style={styles.words}>
                <AppText variant={isSlim ? 'chip' : 'heading'}>{name}</AppText>
                {(isLocked || !isSlim) && (
                    <AppText variant="chip" color={color} style={styles.blurb}>
                        {isLocked ? `Unlocks at ${UNLOCK_TIME}` : blurb}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

/** The six categories: buttons on Home, or one choice among them when there is a `chosen` one. */
export default function CategoryGrid({ now, chosen, onPress }) {
    const { height, fontScale } = useWindowDimensions();
    const roleProps = (id) =>
        chosen
            ? { role: 'radio', 'aria-checked': id === chosen, testID: `choose-${id}` }
            : { testID: `category-${id}` };

    return (
        <View role={chosen && 'radiogroup'} style={styles.grid}>
            {CATEGORY_IDS.map((id) => (
                <Tile
                    key={id}
                    id={id}
                    isLocked={isCategoryLocked(id, now)}
                    isChosen={id === chosen}
                    isSlim={height < COMPACT_HEIGHT}
                    onPress={() => onPress(id)}
                    style={fontScale > FIXED_BOX_SCALE && styles.wide}
                    {...roleProps(id)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: space.gap },
    tile: {
        flexGrow: 1,
        flexBasis: '40%',
        justifyContent: 'space-between',
        gap: space.hair,
        padding: 14,
        borderRadius: radius.tile,
    },
    slim: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6, padding: 10 },
    wide: { flexBasis: '100%' },
    top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    dimmed: { opacity: 0.35 },
    words: { flexShrink: 1 },
    blurb: { fontSize: 12 },
});
