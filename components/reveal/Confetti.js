import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { isMotionReduced } from '../../styles/motion.js';
import { palette } from '../../styles/palette.js';

// More pieces than this drop frames on a slow phone.
const PIECES = 50;
const BELOW_SCREEN = 20;
const COLORS = [palette.accent, palette.lemon, palette.teal, palette.pink, palette.periwinkle];

export default function Confetti() {
    const { width } = useWindowDimensions();
    if (isMotionReduced()) return null;

    return (
        <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
            <View style={[styles.window, { width }]}>
                <ConfettiCannon
                    count={PIECES}
                    colors={COLORS}
                    origin={{ x: width / 2, y: -BELOW_SCREEN }}
                    fallSpeed={2000}
                    fadeOut
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sky: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
    // The cannon spreads over the whole window, which can be wider than the app.
    window: { flex: 1 },
});
