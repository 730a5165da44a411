import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, surfaces, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import AppText from './AppText.js';

export default memo(function Chip({ label, icon: Icon, hue, lines = 1, maxScale = FIXED_BOX_SCALE, style }) {
    const color = hue ?? palette.text;

    return (
        <View style={[styles.chip, hue ? tint(hue) : surfaces.wash, style]}>
            {Icon && <Icon size={14} color={color} />}
            <AppText
                variant="chip"
                color={color}
                numberOfLines={lines}
                maxFontSizeMultiplier={maxScale}
                style={styles.label}
            >
                {label}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: 6,
        paddingHorizontal: space.gap,
        paddingVertical: 6,
        borderRadius: radius.round,
    },
    label: { flexShrink: 1 },
});
