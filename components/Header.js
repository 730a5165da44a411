import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/spacing.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** Takes `onBack` for a screen that was drilled into, or `onClose` for one that ends something. */
export default function Header({ title, subtitle, titleVariant = 'title', onBack, onClose, end }) {
    return (
        <View style={styles.header}>
            <IconButton
                icon={onClose ? X : ChevronLeft}
                label={onClose ? 'Close' : 'Back'}
                onPress={onClose ?? onBack}
                testID="back"
            />
            <View style={styles.words}>
                <AppText variant={titleVariant} role="heading" maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="small" maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {end}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.gap,
        paddingHorizontal: space.side,
        paddingVertical: space.gap,
    },
    words: { flex: 1 },
});
