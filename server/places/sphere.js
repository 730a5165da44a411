import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';

// The index holds degrees as integers, to OpenStreetMap's precision.
export const UNITS_PER_DEGREE = 1e7;
const CM_PER_METRE = 100;
const RADIUS_CM = EARTH_RADIUS_M * CM_PER_METRE;

/** Centimetres from the Earth's centre. Distances between these need no trigonometry and have no seam or pole. */
export function toVector({ lat, lng }) {
    const ring = RADIUS_CM * Math.cos(lat * RADIANS);
    return [ring * Math.cos(lng * RADIANS), ring * Math.sin(lng * RADIANS), RADIUS_CM * Math.sin(lat * RADIANS)];
}

export function toPoint(x, y, z) {
    return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lng: Math.atan2(y, x) / RADIANS };
}

/** One west-to-east range, or two where the circle crosses longitude 180. */
function longitudeRanges({ lat, lng }, angle) {
    const holdsPole = Math.abs(lat) + angle / RADIANS >= 90;
    if (holdsPole) return [[-180, 180]];
    const reach = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
    const ranges = [[lng - reach, lng + reach]];
    if (lng - reach <= -180) ranges.push([lng - reach + 360, 180]);
    if (lng + reach >= 180) ranges.push([-180, lng + reach - 360]);
    return ranges;
}

/** A circle's middle as a vector and as bounds, the index `boxes` that hold it, and the squared chord to its edge. */
export function circleAround(point, radiusM) {
    const angle = radiusM / EARTH_RADIUS_M;
    const [x, y, z] = toVector(point);
    const boxes = longitudeRanges(point, angle).map(([west, east]) => ({
        west: Math.floor(west * UNITS_PER_DEGREE),
        south: Math.floor((point.lat - angle / RADIANS) * UNITS_PER_DEGREE),
        east: Math.ceil(east * UNITS_PER_DEGREE),
        north: Math.ceil((point.lat + angle / RADIANS) * UNITS_PER_DEGREE),
    }));
    return {
        x,
        y,
        z,
        radiusM,
        centre: [x, y, z].map((value) => [value, value]),
        boxes,
        chordSquared: (2 * RADIUS_CM * Math.sin(angle / 2)) ** 2,
    };
}

/** `[least, most]` on each axis of a flat list of vectors. */
export function boundsOf(vectors) {
    const bounds = [0, 1, 2].map(() => [Infinity, -Infinity]);
    vectors.forEach((value, at) => {
        const axis = bounds[at % 3];
        axis[0] = Math.min(axis[0], value);
        axis[1] = Math.max(axis[1], value);
    });
    return bounds;
}

export function areWithin(bounds, others, metres) {
    const gap = metres * CM_PER_METRE;
    return bounds.every(([least, most], axis) => least - gap <= others[axis][1] && most + gap >= others[axis][0]);
}
