import { Animated } from 'react-native';
import { between, DRIVER, glide, spring } from '../../styles/motion.js';

const EXIT_MS = 260;
const SETTLED_MS = 320;
const FLIGHT = -520;
const DROP = 160;
const NUDGE = 40;
const ORIGIN = { x: 0, y: 0 };

function carriedBy({ x, y }) {
    const rotate = x.interpolate({ inputRange: [-300, 300], outputRange: ['-10deg', '10deg'] });
    return [{ translateX: x }, { translateY: y }, { rotate }];
}

/**
 * The moving parts of one card's place on the screen. The live card never leaves it: when the pair changes, a copy of
 * the old card takes over from where the finger let go, so the new one can be picked at once.
 */
export default function createCardMotion() {
    // On the native driver from the start, so that following a finger renders nothing.
    const drag = new Animated.ValueXY(ORIGIN, DRIVER);
    const handover = new Animated.ValueXY(ORIGIN, DRIVER);
    const exit = new Animated.Value(1, DRIVER);
    let heldAt = ORIGIN;

    const leaving = (distance, scale, fadeFrom) => ({
        opacity: exit.interpolate({ inputRange: [fadeFrom, 1], outputRange: [1, 0], extrapolate: 'clamp' }),
        transform: [
            ...carriedBy(handover),
            { translateY: between(exit, 0, distance) },
            { scale: between(exit, 1, scale) },
        ],
    });

    return {
        /** 1 while the card sits in its place, and 0 while it is carried off. */
        stillness: Animated.multiply(
            drag.y.interpolate({ inputRange: [-NUDGE, 0, NUDGE], outputRange: [0, 1, 0], extrapolate: 'clamp' }),
            exit.interpolate({ inputRange: [0.6, 1], outputRange: [0, 1], extrapolate: 'clamp' }),
        ),
        liveStyle: { transform: carriedBy(drag) },
        winnerStyle: leaving(FLIGHT, 1.04, 0.5),
        loserStyle: leaving(DROP, 0.8, 0),

        follow(offset) {
            heldAt = offset;
            drag.setValue(offset);
        },

        springBack() {
            spring(drag, ORIGIN, { friction: 6, tension: 120 }).start(({ finished }) => {
                if (finished) heldAt = ORIGIN;
            });
        },

        handOver() {
            handover.setValue(heldAt);
            if (heldAt !== ORIGIN) drag.setValue(ORIGIN);
            heldAt = ORIGIN;
            exit.setValue(0);
            glide(exit, 1, EXIT_MS).start();
        },

        /** Returns a function that cancels the call. */
        afterExit(callback) {
            const timer = setTimeout(() => {
                // A browser animates by the wall clock. If that is set back, the old card must still get out of the way.
                exit.setValue(1);
                callback();
            }, SETTLED_MS);
            return () => clearTimeout(timer);
        },
    };
}
