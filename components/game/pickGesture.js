import { Gesture } from 'react-native-gesture-handler';
import acceptTap from '../../utils/acceptTap.js';

const TAP_SLOP = 12;
const LONGEST_PRESS_MS = 60000;
const SWIPE_DISTANCE = 70;
const FLICK_DISTANCE = 32;
const FLICK_SPEED = 600;

function isSwipeUp({ x, y }, velocityY) {
    const needed = -velocityY >= FLICK_SPEED ? FLICK_DISTANCE : SWIPE_DISTANCE;
    return -y >= needed && -y > Math.abs(x);
}

/**
 * A tap, a slow press or a swipe up calls `onPick` with the time at which the finger came down. It returns whether that
 * brought on the next pair.
 */
export default function createPickGesture({ name, motion, now, onPick }) {
    let down;
    // A pan's own translation starts from where it was recognised, which is not where the finger landed.
    const offsetOf = ({ absoluteX, absoluteY }) => ({ x: absoluteX - down.x, y: absoluteY - down.y });

    function handleDown({ absoluteX, absoluteY }) {
        down = { x: absoluteX, y: absoluteY, at: now() };
    }

    const swipe = Gesture.Pan()
        .withTestId(`${name}-swipe`)
        .runOnJS(true)
        .minDistance(TAP_SLOP)
        .maxPointers(1)
        .onBegin(handleDown)
        .onUpdate((event) => motion.follow(offsetOf(event)))
        .onEnd((event, wasLifted) => {
            const fliesOff = wasLifted && isSwipeUp(offsetOf(event), event.velocityY) && onPick(down.at);
            if (!fliesOff) motion.springBack();
        });

    const press = Gesture.Tap()
        .withTestId(`${name}-press`)
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .maxDuration(LONGEST_PRESS_MS)
        .onBegin(handleDown)
        .onEnd((_event, wasLifted) => wasLifted && acceptTap({ ...down, heldMs: now() - down.at }) && onPick(down.at));

    return Gesture.Race(swipe, press);
}
