import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';

const DOT = '\u00A0·\u00A0';

/** Those of `parts` that there are, with dots between. A line breaks inside a part only when that part fills it. */
export default function DottedText({ parts, variant, color, ...rest }) {
    const shown = parts.filter(Boolean);
    if (shown.length === 0) return null;

    return (
        <View style={styles.line} {...rest}>
            {shown.map((part, at) => (
                <AppText key={at} variant={variant} color={color} style={styles.part}>
                    {at < shown.length - 1 ? part + DOT : part}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap' },
    part: { flexShrink: 1 },
});
