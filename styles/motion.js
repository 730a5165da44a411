import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

export const FADE_MS = 200;

export const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

let motionReduced = false;

/** Follows the system's reduced-motion setting until the returned function is called. */
export function watchReducedMotion() {
    const handleChange = (isReduced) => {
        motionReduced = isReduced;
    };
    AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
    return () => subscription.remove();
}

export function isMotionReduced() {
    return motionReduced;
}

export function glide(value, toValue, duration) {
    return Animated.timing(value, {
        toValue,
        duration: motionReduced ? 0 : duration,
        easing: Easing.out(Easing.quad),
        ...DRIVER,
    });
}

export function spring(value, toValue, feel) {
    return motionReduced ? glide(value, toValue) : Animated.spring(value, { toValue, ...DRIVER, ...feel });
}

/** A countdown is information, so it keeps moving when other motion is reduced. */
export function drain(value, duration) {
    return Animated.timing(value, { toValue: 0, duration, easing: Easing.linear, ...DRIVER });
}

export function between(progress, from, to) {
    return progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
}
