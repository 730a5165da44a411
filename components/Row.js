import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { palette, surfaces, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import useRoom from '../styles/useRoom.js';
import AppText from './AppText.js';
import DottedText from './DottedText.js';
import Emoji from './Emoji.js';
import Touchable from './Touchable.js';

/**
 * A list or settings row, whose `subtitle` is a text or a list of them. One that can be pressed ends in a chevron, unless
 * it is given something else as `end`. Large text takes the room of `icon` or `emoji`, and pushes a wide `end` down.
 */
export default function Row({ icon: Icon, emoji, start, title, subtitle, end, hue, onPress, style, ...rest }) {
    const { hasLargeText } = useRoom();
    const Box = onPress ? Touchable : View;

    return (
        <Box
            onPress={onPress}
            style={[styles.row, hasLargeText && styles.wrapping, hue ? tint(hue) : surfaces.card, style]}
            {...rest}
        >
            {start}
            {Icon && !hasLargeText && <Icon size={20} color={hue ?? palette.accentText} />}
            {Boolean(emoji) && !hasLargeText && <Emoji size={26}>{emoji}</Emoji>}
            <View style={[styles.words, hasLargeText && styles.largeWords]}>
                <AppText variant="strong">{title}</AppText>
                <DottedText parts={[subtitle].flat()} variant="small" />
            </View>
            {end === undefined && onPress ? <ChevronRight size={18} color={palette.textSoft} /> : end}
        </Box>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.gap,
        minHeight: 56,
        paddingHorizontal: space.inset,
        borderRadius: radius.row,
    },
    wrapping: { flexWrap: 'wrap', rowGap: 0 },
    words: { flex: 1, paddingVertical: 10 },
    largeWords: { minWidth: '60%' },
});
