import { METRES_IN } from '../rules/distance.js';
import { EARTH_RADIUS_M, RADIANS } from '../rules/geo.js';

export const FOCUS_RADIUS = 20;
const MARK_RADIUS = 11;
const MARGIN = FOCUS_RADIUS;
const SMALLEST_SPAN_M = 120;
const SMALLEST_RING = 46;
const RING_STEPS = [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20];
const LABEL_WIDTH = 46;
const LABEL_TILTS = [0, 0.3, -0.3, 0.6, -0.6];
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Fits `points` into a box, north up. */
function projection(points, { width, height }) {
    const [anchor] = points;
    const inMetres = ({ lat, lng }) => ({
        east: (((lng - anchor.lng + 540) % 360) - 180) * RADIANS * EARTH_RADIUS_M * Math.cos(anchor.lat * RADIANS),
        south: (anchor.lat - lat) * RADIANS * EARTH_RADIUS_M,
    });
    const [across, down] = ['east', 'south'].map((axis) => {
        const values = points.map((point) => inMetres(point)[axis]);
        const [least, most] = [Math.min(...values), Math.max(...values)];
        return { middle: (least + most) / 2, span: Math.max(most - least, SMALLEST_SPAN_M) };
    });
    const scale = Math.min((width - 2 * MARGIN) / across.span, (height - 2 * MARGIN) / down.span);

    function project(point) {
        const { east, south } = inMetres(point);
        return { x: width / 2 + (east - across.middle) * scale, y: height / 2 + (south - down.middle) * scale };
    }
    return { scale, project };
}

/** Rings at round distances, each with its distance in words. */
function ringsAt(scale, unit) {
    const radiusOf = (distance) => distance * METRES_IN[unit] * scale;
    const step = RING_STEPS.find((distance) => radiusOf(distance) >= SMALLEST_RING) ?? RING_STEPS.at(-1);
    return [1, 2, 3, 4].map((count) => ({
        radius: radiusOf(step * count),
        text: unit === 'km' && step * count < 1 ? `${step * count * 1000} m` : `${step * count} ${unit}`,
    }));
}

function isFree({ x, y, radius }, taken, { width, height }) {
    const isInside = Math.min(x, y, width - x, height - y) >= radius;
    return isInside && taken.every((other) => Math.hypot(x - other.x, y - other.y) >= radius + other.radius);
}

/** A ring's label, just outside it and as level with its centre as there is room for. */
function ringLabel({ radius, text }, centre, taken, box) {
    const spots = LABEL_TILTS.flatMap((tilt) =>
        [1, -1].map((side) => ({
            x: centre.x + side * (radius * Math.cos(tilt) + LABEL_WIDTH / 2),
            y: centre.y + radius * Math.sin(tilt),
            text,
        })),
    );
    return spots.find(({ x, y }) =>
        [-14, 0, 14].every((offset) => isFree({ x: x + offset, y, radius: 9 }, taken, box)),
    );
}

/** The free spot nearest to `wanted`, found along a spiral. */
function freeSpot(wanted, radius, taken, box) {
    for (let turn = 0; turn < 600; turn += 1) {
        const reach = 3 * Math.sqrt(turn);
        const x = wanted.x + reach * Math.cos(turn * GOLDEN_ANGLE);
        const y = wanted.y + reach * Math.sin(turn * GOLDEN_ANGLE);
        if (isFree({ x, y, radius }, taken, box)) return { x, y, radius };
    }
    return { ...wanted, radius };
}

/**
 * Lays out a `focus` place, the `others` and the player's `position` (or null) in a box. Marks that would cover one
 * another are moved apart. The rings run round the player, or else round the focus.
 */
export function plotPlaces({ focus, others, position, unit }, box) {
    const { scale, project } = projection([focus, ...others, position].filter(Boolean), box);
    const north = { x: box.width - 14, y: 14, radius: 8, text: 'N' };
    const taken = [north];
    function settle(wanted, radius) {
        taken.push(freeSpot(wanted, radius, taken, box));
        return taken.at(-1);
    }

    const you = position && settle(project(position), 8);
    const pin = settle(project(focus), FOCUS_RADIUS);
    const youLabel = you && { ...settle({ x: you.x, y: you.y + (pin.y > you.y ? -18 : 18) }, 10), text: 'You' };
    const marks = others.map((place) => settle(project(place), MARK_RADIUS));

    const centre = you ?? pin;
    const rings = ringsAt(scale, unit);
    const ringLabels = rings.slice(0, 2).map((ring) => ringLabel(ring, centre, taken, box));
    const labels = [north, ...ringLabels, youLabel].filter(Boolean);

    return { you, pin, marks, centre, rings: rings.map(({ radius }) => radius), labels };
}
