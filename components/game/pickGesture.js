import { Gesture } from 'react-native-gesture-handler';
import acceptTap from '../../utils/acceptTap.js';

const FOLLOWS_FROM = 10;
const TAP_DRIFT = 24;
const LONGEST_PRESS_MS = 60000;
const SWIPE_DISTANCE = 40;
const FLICK_SPEED = 400;

// A thumb swipes in an arc, so it may go this much further sideways than up.
const ARC = 1.3;

function isSwipeUp({ x, y }, velocityY) {
    const needed = -velocityY >= FLICK_SPEED ? FOLLOWS_FROM : SWIPE_DISTANCE;
    return -y >= needed && -y * ARC > Math.abs(x);
}

/**
 * A tap, a slow press or a swipe up calls `onPick` with the time at which the finger came down. It returns true when
 * that brought on the next pair.
 */
export default function createPickGesture({ name, motion, now, onPick }) {
    let down;
    let hasLeftSpot;

    function handleDown({ absoluteX, absoluteY }) {
        down = { x: absoluteX, y: absoluteY, at: now() };
        hasLeftSpot = false;
        motion.grab();
    }

    // A pan's own translation starts from where it was recognised, which is not where the finger landed.
    function track({ absoluteX, absoluteY }) {
        const offset = { x: absoluteX - down.x, y: absoluteY - down.y };
        hasLeftSpot ||= Math.hypot(offset.x, offset.y) > TAP_DRIFT;
        return offset;
    }

    function isPick(event) {
        const offset = track(event);
        return hasLeftSpot ? isSwipeUp(offset, event.velocityY) : acceptTap({ ...down, heldMs: now() - down.at });
    }

    function handleEnd(event, wasLifted) {
        const fliesOff = wasLifted && isPick(event) && onPick(down.at) === true;
        if (!fliesOff) motion.springBack();
    }

    const swipe = Gesture.Pan()
        .withTestId(`${name}-swipe`)
        .runOnJS(true)
        .minDistance(FOLLOWS_FROM)
        .maxPointers(1)
        .onBegin(handleDown)
        .onUpdate((event) => motion.follow(track(event)))
        .onEnd(handleEnd);

    const press = Gesture.Tap()
        .withTestId(`${name}-press`)
        .runOnJS(true)
        .maxDuration(LONGEST_PRESS_MS)
        .onBegin(handleDown)
        .onEnd(handleEnd)
        .onFinalize((_event, wasLifted) => wasLifted || motion.unpress());

    return Gesture.Race(swipe, press);
}
