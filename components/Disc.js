import { StyleSheet, View } from 'react-native';
import { palette, tint } from '../styles/palette.js';
import { radius } from '../styles/spacing.js';
import Emoji from './Emoji.js';

/** An emoji or an icon on a tinted circle. */
export default function Disc({ emoji, icon: Icon, hue = palette.accentText, size }) {
    return (
        <View style={[styles.disc, tint(hue), { width: size, height: size }]}>
            {Icon ? <Icon size={size * 0.45} color={hue} /> : <Emoji size={size * 0.5}>{emoji}</Emoji>}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
