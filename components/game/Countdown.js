import { memo, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { drain } from '../../styles/motion.js';
import { gradients, palette } from '../../styles/palette.js';
import { radius, space, TOUCH_SIZE } from '../../styles/spacing.js';
import AppText from '../AppText.js';
import Gradient from '../Gradient.js';
import LiveRegion from '../LiveRegion.js';

const msUntil = (deadline, now) => Math.max(0, deadline - now());
const wholeSeconds = (ms) => Math.ceil(ms / 1000);

const Bar = memo(function Bar({ share, isUrgent, warnsAloud }) {
    return (
        <LiveRegion text={isUrgent && warnsAloud && 'Time is nearly up'} style={styles.track}>
            <Animated.View testID="time-bar" style={[styles.bar, { transform: [{ scaleX: share }] }]}>
                <Gradient colors={isUrgent ? gradients.urgent : gradients.bar} borderRadius={radius.round} />
            </Animated.View>
        </LiveRegion>
    );
});

/** The seconds left, beside its children, over a draining bar. Its ticks re-render nothing else. */
export default function Countdown({ deadline, totalMs, urgentMs, now, onUrgent, children }) {
    const [share] = useState(() => new Animated.Value(1));
    const [seconds, setSeconds] = useState(() => wholeSeconds(msUntil(deadline, now)));
    const isUrgent = seconds * 1000 <= urgentMs;

    useEffect(() => {
        let timer;
        // Setting the bar again each second keeps it true after time in the background.
        function tick() {
            const leftMs = msUntil(deadline, now);
            setSeconds(wholeSeconds(leftMs));
            share.setValue(leftMs / totalMs);
            drain(share, leftMs).start();
            if (leftMs > 0) timer = setTimeout(tick, Math.ceil(leftMs % 1000) || 1000);
        }
        tick();
        return () => {
            clearTimeout(timer);
            share.stopAnimation();
        };
    }, [deadline, totalMs, now, share]);

    useEffect(() => {
        if (isUrgent) onUrgent?.();
    }, [isUrgent, onUrgent]);

    return (
        <View style={styles.countdown}>
            <View style={styles.row}>
                {children}
                <AppText
                    variant="title"
                    role="timer"
                    aria-label={`${seconds} seconds left`}
                    color={isUrgent ? palette.coral : palette.text}
                    allowFontScaling={false}
                    style={styles.seconds}
                >
                    {seconds}
                </AppText>
            </View>
            <Bar share={share} isUrgent={isUrgent} warnsAloud={Boolean(onUrgent)} />
        </View>
    );
}

const styles = StyleSheet.create({
    countdown: { gap: space.tight, paddingHorizontal: space.side, paddingTop: space.gap },
    row: { flexDirection: 'row', alignItems: 'center' },
    seconds: { width: TOUCH_SIZE, textAlign: 'right', fontVariant: ['tabular-nums'] },
    track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: palette.track },
    bar: { flex: 1, transformOrigin: 'left' },
});
