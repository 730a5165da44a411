import { StyleSheet, View } from 'react-native';
import { glow, gradients, palette } from '../styles/palette.js';
import { radius, space } from '../styles/spacing.js';
import Gradient from './Gradient.js';

const RIM_WIDTH = 2;

export default function HeroCard({ rim = gradients.rim, style, faceStyle, children }) {
    return (
        <View style={[styles.rim, glow(rim[0]), style]}>
            <Gradient colors={rim} borderRadius={radius.hero} />
            <View style={[styles.face, faceStyle]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    rim: { padding: RIM_WIDTH, borderRadius: radius.hero },
    face: {
        flexGrow: 1,
        gap: space.gap,
        padding: space.side,
        borderRadius: radius.hero - RIM_WIDTH,
        backgroundColor: palette.card,
    },
});
