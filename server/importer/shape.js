import { metresBetween } from '../../rules/geo.js';

/** The same meridian, written within 180° of `near`, so that an outline across longitude 180 stays in one piece. */
const unwrap = (lng, near) => lng - 360 * Math.round((lng - near) / 360);

function boundsOf(points) {
    const low = { ...points[0] };
    const high = { ...points[0] };
    for (const point of points) {
        const lng = unwrap(point.lng, points[0].lng);
        low.lat = Math.min(low.lat, point.lat);
        low.lng = Math.min(low.lng, lng);
        high.lat = Math.max(high.lat, point.lat);
        high.lng = Math.max(high.lng, lng);
    }
    return { low, high };
}

/** Lines close into rings when no node is missing and every end meets another. */
function formsRings(lines) {
    if (lines.some((line) => line.length < 2 || line.includes(null))) return false;
    const looseEnds = new Set();
    for (const { lat, lng } of lines.flatMap((line) => [line[0], line.at(-1)])) {
        if (!looseEnds.delete(`${lat},${lng}`)) looseEnds.add(`${lat},${lng}`);
    }
    return looseEnds.size === 0;
}

/** The `[west, east]` stretches of the parallel through `point` that lie inside the rings. */
function stretchesAt(rings, point) {
    const crossings = [];
    for (const line of rings) {
        for (let at = 1; at < line.length; at++) {
            const [from, to] = [line[at - 1], line[at]];
            if (from.lat > point.lat === to.lat > point.lat) continue;
            const start = unwrap(from.lng, point.lng);
            crossings.push(start + ((unwrap(to.lng, start) - start) * (point.lat - from.lat)) / (to.lat - from.lat));
        }
    }
    crossings.sort((a, b) => a - b);
    return crossings.flatMap((west, at) => (at % 2 ? [] : [[west, crossings[at + 1]]]));
}

const leastBy = (items, measure) => items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

// The middle of a crescent-shaped park is not in the park, so the point is moved inside, or else onto the line.
function pointOn(rings, points, middle) {
    const stretches = stretchesAt(rings, middle);
    if (stretches.length === 0) return leastBy(points, (point) => metresBetween(point, middle));
    const [west, east] = leastBy(stretches, ([from, to]) => from - to);
    return { lat: middle.lat, lng: unwrap((west + east) / 2, 0) };
}

/** A feature's `point`, the `spanM` across it and its `rings` (none unless whole). Null when none of it is mapped. */
export function shapeOf(lines) {
    const points = lines.flat().filter(Boolean);
    if (points.length === 0) return null;
    const { low, high } = boundsOf(points);
    const present = lines.filter((line) => line.length > 0);
    const rings = formsRings(present) ? present : [];
    const middle = { lat: (low.lat + high.lat) / 2, lng: (low.lng + high.lng) / 2 };
    return { point: pointOn(rings, points, middle), spanM: metresBetween(low, high), rings };
}

export function encloses({ rings }, point) {
    return stretchesAt(rings, point).some(([west, east]) => west < point.lng && point.lng < east);
}
