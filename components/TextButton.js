import { StyleSheet } from 'react-native';
import { palette } from '../styles/palette.js';
import { FIXED_BOX_SCALE } from '../styles/type.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function TextButton({ label, style, ...rest }) {
    return (
        <Touchable style={[styles.button, style]} {...rest}>
            <AppText variant="chip" color={palette.accentText} maxFontSizeMultiplier={FIXED_BOX_SCALE}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'center' },
});
