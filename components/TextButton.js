import { StyleSheet } from 'react-native';
import { palette } from '../styles/palette.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function TextButton({ label, style, ...rest }) {
    return (
        <Touchable style={[styles.button, style]} {...rest}>
            <AppText variant="chip" color={palette.accentText}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'center' },
});
