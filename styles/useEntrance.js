import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { isMotionReduced, spring } from './motion.js';

/** A value that springs from 0 to 1 when its component mounts. With reduced motion it starts at 1. */
export default function useEntrance(feel) {
    const [entry] = useState(() => new Animated.Value(isMotionReduced() ? 1 : 0));

    useEffect(() => {
        const animation = spring(entry, 1, feel);
        animation.start();
        return animation.stop;
    }, [entry, feel]);

    return entry;
}
