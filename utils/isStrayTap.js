const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let guarded = null;

/**
 * Whether a press is the second half of a double tap on a control that has since gone, and so must not reach what now
 * lies there. `guardsSpot` marks this press as the first half of one.
 */
export default function isStrayTap({ x, y }, guardsSpot = false) {
    const at = performance.now();
    const isStray =
        guarded !== null && at - guarded.at < WITHIN_MS && Math.hypot(x - guarded.x, y - guarded.y) < WITHIN_POINTS;
    // A keyboard or a screen reader presses at no point.
    guarded = guardsSpot && x ? { x, y, at } : null;
    return isStray;
}
