// An area is a box of degrees, `{ west, south, east, north }`. One that crosses longitude 180 has west > east.
import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';

export const EVERYWHERE = { west: -180, south: -90, east: 180, north: 90 };

const wrap = (lng) => ((lng + 540) % 360) - 180;

/** The area as one box, or as two where it crosses longitude 180. */
export function boxesOf(area) {
    if (area.west <= area.east) return [area];
    return [
        { ...area, east: 180 },
        { ...area, west: -180 },
    ];
}

/** An area that holds every point within `metres` of this one. */
export function widen({ west, south, east, north }, metres) {
    const angle = metres / EARTH_RADIUS_M;
    const rise = angle / RADIANS;
    const furthest = Math.max(-south, north);
    const reach = furthest + rise >= 90 ? 180 : Math.asin(Math.sin(angle) / Math.cos(furthest * RADIANS)) / RADIANS;
    const circlesGlobe = east - west + (west > east ? 360 : 0) + 2 * reach >= 360;
    return {
        west: circlesGlobe ? -180 : wrap(west - reach),
        south: Math.max(south - rise, -90),
        east: circlesGlobe ? 180 : wrap(east + reach),
        north: Math.min(north + rise, 90),
    };
}

export function areaAround({ lat, lng }, metres) {
    return widen({ west: lng, south: lat, east: lng, north: lat }, metres);
}

/** Null, the area of nothing, overlaps nothing. */
export function overlap(one, other) {
    if (!one || !other || one.south > other.north || other.south > one.north) return false;
    return boxesOf(one).some((a) => boxesOf(other).some((b) => a.west <= b.east && b.west <= a.east));
}

/** The smallest area that holds all of these: the one that leaves out the widest gap in longitude. */
export function enclose(areas) {
    const boxes = areas.filter(Boolean).flatMap(boxesOf);
    if (boxes.length === 0) return null;
    boxes.sort((a, b) => a.west - b.west);

    const whole = { ...boxes[0] };
    let gap = { from: 0, to: 0 };
    for (const { west, south, east, north } of boxes) {
        if (west - whole.east > gap.to - gap.from) gap = { from: whole.east, to: west };
        whole.south = Math.min(whole.south, south);
        whole.east = Math.max(whole.east, east);
        whole.north = Math.max(whole.north, north);
    }
    const crosses = gap.to - gap.from > whole.west + 360 - whole.east;
    return crosses ? { ...whole, west: gap.to, east: gap.from } : whole;
}
