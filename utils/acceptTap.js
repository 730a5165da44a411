export const DOUBLE_TAP_MS = 300;
export const DOUBLE_TAP_POINTS = 32;

let last = { liftedAt: -Infinity };

/**
 * The one rule for double taps, asked as a finger lifts. A tap that comes down on the spot of the last one, just after
 * it, was aimed at what lay there before, so it counts for nothing. A keyboard or screen reader presses on no spot.
 */
export default function acceptTap({ x, y, heldMs }) {
    if (!x && !y) return true;

    const liftedAt = performance.now();
    const isSoon = liftedAt - heldMs - last.liftedAt < DOUBLE_TAP_MS;
    if (isSoon && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_POINTS) return false;

    last = { x, y, liftedAt };
    return true;
}
