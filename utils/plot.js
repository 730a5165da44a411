import { METRES_IN } from '../rules/distance.js';
import { EARTH_RADIUS_M, RADIANS } from '../rules/geo.js';

export const FOCUS_RADIUS = 20;
const MARK_RADIUS = 11;
const MARGIN = FOCUS_RADIUS;
const SMALLEST_SPAN_M = 120;
const SMALLEST_RING = 46;
const RING_STEPS = [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20];
const LABEL_WIDTH = 48;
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

/** Rings at round distances. The inner two are labelled, on the side with more room. */
function ringsAround(centre, scale, unit, { width }) {
    const radiusOf = (distance) => distance * METRES_IN[unit] * scale;
    const step = RING_STEPS.find((distance) => radiusOf(distance) >= SMALLEST_RING) ?? RING_STEPS.at(-1);
    const side = centre.x <= width / 2 ? 1 : -1;

    return [1, 2, 3, 4].map((count) => {
        const distance = step * count;
        const x = centre.x + side * (radiusOf(distance) + LABEL_WIDTH / 2);
        const text = unit === 'km' && distance < 1 ? `${distance * 1000} m` : `${distance} ${unit}`;
        const isLabelled = count <= 2 && Math.abs(x - width / 2) < (width - LABEL_WIDTH) / 2;
        return { radius: radiusOf(distance), label: isLabelled ? { x, y: centre.y, text } : null };
    });
}

const touches = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < a.radius + b.radius;

/** The free spot nearest to `wanted`, found along a spiral. */
function freeSpot(wanted, radius, taken, { width, height }) {
    for (let turn = 0; turn < 600; turn += 1) {
        const reach = 3 * Math.sqrt(turn);
        const x = wanted.x + reach * Math.cos(turn * GOLDEN_ANGLE);
        const y = wanted.y + reach * Math.sin(turn * GOLDEN_ANGLE);
        const isInside = Math.min(x, y, width - x, height - y) >= radius;
        if (isInside && !taken.some((other) => touches({ x, y, radius }, other))) return { x, y, radius };
    }
    return { ...wanted, radius };
}

/**
 * Lays out a `focus` place, the `others` and the player's `position` (or null) in a box. Marks that would cover one
 * another are moved apart. The rings run round the player, or else round the focus.
 */
export function plotPlaces({ focus, others, position, unit }, box) {
    const { scale, project } = projection([focus, ...others, position].filter(Boolean), box);
    const taken = [{ x: box.width - 14, y: 14, radius: 8 }];
    function settle(wanted, radius) {
        taken.push(freeSpot(wanted, radius, taken, box));
        return taken.at(-1);
    }

    const you = position && settle(project(position), 8);
    const pin = settle(project(focus), FOCUS_RADIUS);
    const youLabel = you && { ...settle({ x: you.x, y: you.y + (pin.y > you.y ? -18 : 18) }, 9), text: 'You' };

    const centre = you ?? pin;
    const rings = ringsAround(centre, scale, unit, box);
    const halves = ({ x, y }) => [-11, 11].map((offset) => ({ x: x + offset, y, radius: 9 }));
    const ringLabels = rings
        .flatMap(({ label }) => label ?? [])
        .filter((label) => !halves(label).some((half) => touches(half, pin)));
    taken.push(...ringLabels.flatMap(halves));

    return {
        you,
        pin,
        centre,
        rings: rings.map(({ radius }) => radius),
        labels: [{ ...taken[0], text: 'N' }, ...ringLabels, youLabel].filter(Boolean),
        marks: others.map((place) => settle(project(place), MARK_RADIUS)),
    };
}
