import { StyleSheet, Text } from 'react-native';
import { largestScaleOf, type } from '../styles/type.js';

export default function AppText({ variant = 'body', color, centred = false, style, ...rest }) {
    return (
        <Text
            maxFontSizeMultiplier={largestScaleOf(variant)}
            style={[type[variant], color && { color }, centred && styles.centred, style]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    centred: { textAlign: 'center' },
});
