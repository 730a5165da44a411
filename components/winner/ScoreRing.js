import { useEffect, useState } from 'react';
import { Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { isMotionReduced } from '../../styles/motion.js';
import { palette } from '../../styles/palette.js';
import AppText from '../AppText.js';

const SIZE = 96;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 44, strokeWidth: 8, fill: 'none' };
const ROUND_TRIP = 2 * Math.PI * RING.r;
const COUNT_MS = 700;
const STEP_MS = 25;

export default function ScoreRing({ score }) {
    const [elapsedMs, setElapsedMs] = useState(() => (isMotionReduced() ? COUNT_MS : 0));
    const isCounting = elapsedMs < COUNT_MS;
    const shown = isCounting ? Math.round(score * Easing.out(Easing.quad)(elapsedMs / COUNT_MS)) : score;

    useEffect(() => {
        if (!isCounting) return undefined;
        const startedAt = performance.now();
        const timer = setInterval(() => setElapsedMs(performance.now() - startedAt), STEP_MS);
        return () => clearInterval(timer);
    }, [isCounting]);

    return (
        <View accessible role="img" aria-label={`Gut Score ${score}`} style={styles.ring}>
            <Svg width={SIZE} height={SIZE} style={styles.arc}>
                <Circle {...RING} stroke={palette.track} />
                {shown > 0 && (
                    <Circle
                        {...RING}
                        stroke={palette.accent}
                        strokeLinecap="round"
                        strokeDasharray={[(ROUND_TRIP * shown) / 100, ROUND_TRIP]}
                    />
                )}
            </Svg>
            <AppText variant="headline" testID="gut-score" allowFontScaling={false}>
                {shown}
            </AppText>
            <AppText variant="label" allowFontScaling={false} style={styles.caption}>
                Gut Score
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    caption: { marginTop: -3, marginBottom: 5, fontSize: 10, letterSpacing: 0 },
});
