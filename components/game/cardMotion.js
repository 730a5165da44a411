import { Animated } from 'react-native';
import { between, DRIVER, glide, spring } from '../../styles/motion.js';

export const FLIGHT_MS = 240;
const PRESS_MS = 80;
const PRESSED_SCALE = 0.97;
const ORIGIN = { x: 0, y: 0 };

// Far enough to reach the progress marks.
const FLIGHT_HEIGHTS = { a: 200, b: 540 };

function carriedBy({ x, y }) {
    const rotate = x.interpolate({ inputRange: [-300, 300], outputRange: ['-10deg', '10deg'] });
    return [{ translateX: x }, { translateY: y }, { rotate }];
}

/**
 * The moving parts of one side of the pair. The live card never leaves its place: when the pair changes, a copy of the
 * chosen card flies on from where the finger let go, so the new one can be picked at once.
 */
export default function createCardMotion(side) {
    // On the native driver from the start, so that following a finger renders nothing.
    const drag = new Animated.ValueXY(ORIGIN, DRIVER);
    const scale = new Animated.Value(1, DRIVER);
    const takeOff = new Animated.ValueXY(ORIGIN, DRIVER);
    const flight = new Animated.Value(1, DRIVER);
    let heldAt = ORIGIN;
    let isHeld = false;
    const unpress = () => glide(scale, 1, PRESS_MS).start();

    return {
        liveStyle: { transform: [...carriedBy(drag), { scale }] },
        flightStyle: {
            opacity: flight.interpolate({ inputRange: [0.6, 1], outputRange: [1, 0], extrapolate: 'clamp' }),
            transform: [
                ...carriedBy(takeOff),
                { translateY: between(flight, 0, -FLIGHT_HEIGHTS[side]) },
                { scale: flight.interpolate({ inputRange: [0, 0.4, 1], outputRange: [1, 0.4, 0.1] }) },
            ],
        },

        grab() {
            isHeld = true;
            glide(scale, PRESSED_SCALE, PRESS_MS).start();
        },

        unpress,

        follow(offset) {
            if (!isHeld) return;
            heldAt = offset;
            drag.setValue(offset);
        },

        springBack() {
            isHeld = false;
            unpress();
            spring(drag, ORIGIN, { friction: 6, tension: 120 }).start(({ finished }) => {
                if (finished) heldAt = ORIGIN;
            });
        },

        /** Brings on the next card. A finger that is still down has no hold on it. */
        changeCard(didAdvance) {
            if (didAdvance) {
                takeOff.setValue(heldAt);
                flight.setValue(0);
                glide(flight, 1, FLIGHT_MS).start();
            }
            if (heldAt !== ORIGIN) drag.setValue(ORIGIN);
            if (isHeld) unpress();
            [heldAt, isHeld] = [ORIGIN, false];
        },
    };
}
