import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { glow, gradients, palette, surfaces, tint } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import useRoom from '../styles/useRoom.js';
import AppText from './AppText.js';
import Gradient from './Gradient.js';
import Touchable from './Touchable.js';

const LOOKS = {
    main: { box: glow(palette.violet), color: palette.text },
    quiet: { box: surfaces.wash, color: palette.text },
    danger: { box: tint(palette.coral), color: palette.coral },
};

export default function Button({ label, icon: Icon, look = 'main', busy = false, disabled = false, ...rest }) {
    const { box, color } = LOOKS[look];
    const { isCompact, hasLargeText } = useRoom();

    return (
        <Touchable
            disabled={disabled || busy}
            aria-busy={busy}
            style={[styles.button, !isCompact && styles.tall, box, disabled && styles.disabled]}
            {...rest}
        >
            {look === 'main' && <Gradient colors={gradients.button} borderRadius={radius.button} />}
            <View style={styles.content}>
                {busy ? (
                    <ActivityIndicator aria-hidden color={color} />
                ) : (
                    Icon && !hasLargeText && <Icon size={18} color={color} />
                )}
                <AppText
                    variant="button"
                    color={color}
                    centred
                    maxFontSizeMultiplier={FIXED_BOX_SCALE}
                    style={styles.label}
                >
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.button, padding: space.tight },
    tall: { minHeight: 56 },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.tight },
    label: { flexShrink: 1 },
    disabled: { opacity: 0.45 },
});
