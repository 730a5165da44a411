// Points as centimetres from the Earth's centre. Distances between these need no trigonometry, and have no seam or pole.
import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';

export const CM_PER_METRE = 100;
const RADIUS_CM = EARTH_RADIUS_M * CM_PER_METRE;

export function toVector({ lat, lng }) {
    const ring = RADIUS_CM * Math.cos(lat * RADIANS);
    return [ring * Math.cos(lng * RADIANS), ring * Math.sin(lng * RADIANS), RADIUS_CM * Math.sin(lat * RADIANS)];
}

/** The straight line between two points that lie `metres` apart over the ground. */
export const chordOf = (metres) => 2 * RADIUS_CM * Math.sin(metres / EARTH_RADIUS_M / 2);
