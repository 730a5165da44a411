import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { palette, surfaces, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A list or settings row. One that can be pressed ends in a chevron, unless it is given something else as `end`. */
export default function Row({ icon: Icon, start, title, subtitle, end, hue, onPress, style, ...rest }) {
    const Box = onPress ? Touchable : View;

    return (
        <Box onPress={onPress} style={[styles.row, hue ? tint(hue) : surfaces.card, style]} {...rest}>
            {Icon ? <Icon size={20} color={hue ?? palette.accentText} /> : start}
            <View style={styles.words}>
                <AppText variant="strong">{title}</AppText>
                {Boolean(subtitle) && <AppText variant="small">{subtitle}</AppText>}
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
    words: { flex: 1, paddingVertical: 10 },
});
