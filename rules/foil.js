// The scratch layer is a square of thin rows, and each row holds the stretches of foil still on it. The picture and
// the cleared share both come from those stretches, so they agree. A stroke replaces only the rows that it changes.

export const FOIL_SIZE = 300;
export const REVEAL_SHARE = 0.6;
const BRUSH_RADIUS = 26;
const STAMP_GAP = 2;
const STEPS_PER_UNIT = 4;

export function freshFoil() {
    return Array.from({ length: FOIL_SIZE }, () => [[0, FOIL_SIZE]]);
}

/** For each row that a stroke touches, the leftmost and rightmost point it reaches. */
function strokeReach(from, to) {
    const reach = new Map();
    const stamps = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / STAMP_GAP));
    for (let stamp = 0; stamp <= stamps; stamp += 1) {
        const x = from.x + ((to.x - from.x) * stamp) / stamps;
        const y = from.y + ((to.y - from.y) * stamp) / stamps;
        for (let row = Math.ceil(y - BRUSH_RADIUS); row < y + BRUSH_RADIUS - 0.5; row += 1) {
            const half = Math.sqrt(BRUSH_RADIUS ** 2 - (row + 0.5 - y) ** 2);
            const [left, right] = reach.get(row) ?? [x, x];
            reach.set(row, [Math.min(left, x - half), Math.max(right, x + half)]);
        }
    }
    return reach;
}

function cutRow(stretches, reach) {
    const [left, right] = reach.map((x) => Math.round(x * STEPS_PER_UNIT) / STEPS_PER_UNIT);
    if (!stretches.some(([start, end]) => start < right && end > left)) return stretches;
    return stretches
        .flatMap(([start, end]) => [
            [start, Math.min(end, left)],
            [Math.max(start, right), end],
        ])
        .filter(([start, end]) => start < end);
}

/** Scrapes a straight stroke between two `{ x, y }` points, given in foil units. */
export function scratchFoil(foil, from, to) {
    const reach = strokeReach(from, to);
    return foil.map((stretches, row) => (reach.has(row) ? cutRow(stretches, reach.get(row)) : stretches));
}

export function clearedShare(foil) {
    let area = 0;
    for (const stretches of foil) for (const [start, end] of stretches) area += end - start;
    return 1 - area / FOIL_SIZE ** 2;
}
