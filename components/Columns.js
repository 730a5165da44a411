import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/spacing.js';

/** Its children side by side, in equal widths. */
export default function Columns({ children }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.gap },
    column: { flex: 1 },
});
