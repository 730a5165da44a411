// A shape has a `lat` and `lng` on it, the `spanM` across it, and its `outline`. Its `points` run longitude, latitude,
// longitude…, with a pair of NaN between two lines and for a node that the extract lacks.
import { lowerBound } from '../../places/lists.js';
import { METRES_PER_DEGREE, narrowingAt } from '../tiles.js';

// Lines that enclose nothing; rings, though perhaps not all of them; every ring.
const [OPEN, CLOSED, WHOLE] = [0, 1, 2];
const AREA_STRIPS = 100;

/** The same meridian, written within 180° of `near`, so that an outline across longitude 180 stays in one piece. */
const unwrap = (lng, near) => lng - 360 * Math.round((lng - near) / 360);

export const pointAt = (points, at) => ({ lat: points[at + 1], lng: points[at] });

/** The box around those of some points that lie from `start` up to `end`. */
export function boxIn(points, start, end) {
    const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
    for (let at = start; at < end; at += 2) {
        if (points[at] < box.west) box.west = points[at];
        if (points[at] > box.east) box.east = points[at];
        if (points[at + 1] < box.south) box.south = points[at + 1];
        if (points[at + 1] > box.north) box.north = points[at + 1];
    }
    return box;
}

export const boxOf = ({ points }) => boxIn(points, 0, points.length);

const hasNode = (line) => !line.every(Number.isNaN);
const lacksNode = (line) => line.includes(NaN);
const isLoop = (line) => line[0] === line[line.length - 2] && line[1] === line[line.length - 1];
const endsOf = (line) => [pointAt(line, 0), pointAt(line, line.length - 2)];
const westToEast = (a, b) => a.lng - b.lng || a.lat - b.lat;

/** Lines close into rings when no node is missing and every end meets another. */
function formsRings(lines) {
    if (lines.length === 1) return isLoop(lines[0]) && !lacksNode(lines[0]);
    if (lines.some(lacksNode)) return false;
    const ends = lines
        .filter((line) => !isLoop(line))
        .flatMap(endsOf)
        .sort(westToEast);
    return ends.every((end, at) => at % 2 === 1 || westToEast(end, ends[at + 1]) === 0);
}

function joined(lines) {
    if (lines.length === 1) return lines[0];
    const points = new Float64Array(lines.reduce((length, line) => length + line.length + 2, 0)).fill(NaN);
    let filled = 0;
    for (const line of lines) {
        points.set(line, filled);
        filled += line.length + 2;
    }
    return points;
}

/** The longitudes at which a parallel crosses the rings, from west to east. Each pair spans a stretch inside them. */
function crossingsAt(points, lat) {
    const crossings = [];
    for (let at = 2; at < points.length; at += 2) {
        const from = points[at - 1];
        const to = points[at + 1];
        if (!((from > lat && to <= lat) || (from <= lat && to > lat))) continue;
        crossings.push(points[at - 2] + ((points[at] - points[at - 2]) * (lat - from)) / (to - from));
    }
    return crossings.sort((a, b) => a - b);
}

// The middle of a crescent-shaped park is not in the park, so the point is moved inside, or else onto the line.
function pointOn(points, outline, lat, lng) {
    const crossings = outline === OPEN ? [] : crossingsAt(points, lat);
    if (crossings.length > 1) {
        let widest = 1;
        for (let at = 3; at < crossings.length; at += 2) {
            if (crossings[at] - crossings[at - 1] > crossings[widest] - crossings[widest - 1]) widest = at;
        }
        return { lat, lng: (crossings[widest - 1] + crossings[widest]) / 2 };
    }
    let nearest = 0;
    let least = Infinity;
    for (let at = 0; at < points.length; at += 2) {
        const away = Math.abs(points[at] - lng) + Math.abs(points[at + 1] - lat);
        if (away < least) {
            nearest = at;
            least = away;
        }
    }
    return pointAt(points, nearest);
}

export const shapeOfPoint = (lat, lng) => ({ lat, lng, spanM: 0, outline: OPEN, points: [lng, lat] });

/**
 * The shape of some lines, which may or may not be all that a feature has. Null when none of them is in the extract.
 */
export function shapeOf(lines, hasEveryLine) {
    const present = lines.length > 1 ? lines.filter(hasNode) : lines;
    let points = joined(present);
    let box = boxOf({ points });
    if (box.east < box.west) return null;
    if (box.east - box.west > 180) {
        points = points.map((degrees, at) => (at % 2 ? degrees : unwrap(degrees, box.east)));
        box = boxOf({ points });
    }
    const { west, south, east, north } = box;
    const outline = !formsRings(present) ? OPEN : hasEveryLine && present.length === lines.length ? WHOLE : CLOSED;
    const { lat, lng } = pointOn(points, outline, (south + north) / 2, (west + east) / 2);
    const spanM = METRES_PER_DEGREE * Math.sqrt((north - south) ** 2 + ((east - west) * narrowingAt(lat)) ** 2);
    return { lat, lng, spanM, outline, points };
}

export function shiftedEast(shape, degrees) {
    return {
        ...shape,
        lng: shape.lng + degrees,
        points: shape.points.map((each, at) => (at % 2 ? each : each + degrees)),
    };
}

export const hasInside = ({ outline }) => outline !== OPEN;

export function encloses(shape, { lat, lng }) {
    return hasInside(shape) && lowerBound(crossingsAt(shape.points, lat), lng) % 2 === 1;
}

/** Summed in strips, which needs no sorting of the lines into outer rings and holes. A clipped outline has no area. */
export function areaM2Of(shape) {
    if (shape.outline !== WHOLE) return undefined;
    const { south, north } = boxOf(shape);
    const step = (north - south) / AREA_STRIPS;
    let width = 0;
    for (let strip = 0.5; strip < AREA_STRIPS; strip++) {
        const crossings = crossingsAt(shape.points, south + strip * step);
        for (let at = 1; at < crossings.length; at += 2) width += crossings[at] - crossings[at - 1];
    }
    return width * narrowingAt(shape.lat) * step * METRES_PER_DEGREE ** 2;
}

/** From a point to the nearest of a shape's lines. Past `reachM`, it tells only that it is past. */
export function metresToEdge({ points }, { lat, lng }, reachM) {
    const narrowing = narrowingAt(lat);
    const reach = (1 + reachM) / METRES_PER_DEGREE;
    let least = reach * reach;
    for (let at = 0, before = 0; at < points.length; before = at, at += 2) {
        const y = points[at + 1] - lat;
        const dy = points[before + 1] - points[at + 1];
        if (Math.abs(y) > reach + Math.abs(dy)) continue;
        const x = (points[at] - lng) * narrowing;
        const dx = (points[before] - points[at]) * narrowing;
        const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
        const squared = (x + along * dx) ** 2 + (y + along * dy) ** 2;
        if (squared < least) least = squared;
    }
    return Math.sqrt(least) * METRES_PER_DEGREE;
}
