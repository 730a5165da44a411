import { StyleSheet, View } from 'react-native';
import { surfaces } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';

export default function Panel({ style, ...rest }) {
    return <View style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
    panel: { ...surfaces.card, gap: space.gap, padding: space.inset, borderRadius: radius.button },
});
