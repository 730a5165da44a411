import { metresBetween } from '../../../rules/geo.js';
import { indexNearby } from '../nearby.js';
import { NEIGHBOURHOOD_M } from './roles.js';
import { boxOf, encloses, hasInside, metresToEdge, pointAt } from './shape.js';
import { Wording } from './wording.js';

const WATERSIDE_M = 50;
const [DOORSTEP_M, FRONTAGE_M, STONES_THROW_M] = [12, 30, 100];
const STREET_SEARCHES_M = [FRONTAGE_M, 100, 400, NEIGHBOURHOOD_M];
const SHORE_SAMPLES = 24;
// A mountain hut does not make a valley lived in, but a handful of cafés does.
const LIVED_IN_FROM_REFRESHMENTS = 5;

// What it takes for a card to speak of "woods" or "benches". A park is lit with a lamp for each 40 m across it.
const LEAST_SPAN_M = { lake: 60, pond: 12, woods: 100, lawns: 20 };
const leastCount = (id, spanM) => ({ benches: 2, trees: 3, lamps: Math.max(2, spanM / 40) })[id] ?? 1;

const isPavedStreet = ({ role, name }) => role.id === 'square' && name && !new Wording([name]).has('square');

function samplesOf({ points }) {
    const step = 2 * Math.ceil(points.length / 2 / SHORE_SAMPLES);
    const samples = [];
    for (let at = 0; at < points.length; at += step) samples.push(pointAt(points, at));
    return samples;
}

/** Those of some areas that a shape lies in, smallest first. A zoo is not inside itself. */
export function enclosing(areas, shape) {
    const around = areas.filter((area) => shape.spanM < area.spanM && encloses(area, shape) && !isPavedStreet(area));
    return around.sort((a, b) => a.spanM - b.spanM);
}

/** Whether an area lies just outside a door. */
export const isFaced = (area, point) => metresToEdge(area, point, FRONTAGE_M) <= FRONTAGE_M && !isPavedStreet(area);

const searchOf = (layer) => indexNearby(layer, (at) => layer.boxAt(at));

/** Answers what lies around a shape, from the features of its tile. */
export default class Surroundings {
    #layers;
    #searches = new Map();

    constructor(layers) {
        this.#layers = layers;
    }

    #near(name, point, reachM) {
        if (!this.#searches.has(name)) this.#searches.set(name, searchOf(this.#layers.get(name)));
        return this.#searches.get(name)(point, reachM);
    }

    /** The areas that it may lie in or face. */
    areasBy(point) {
        return this.#near('areas', point, FRONTAGE_M);
    }

    /** The role of the water that it stands by. A harbor says more than the sea that it opens on. */
    waterBeside(shape) {
        const waters = this.#near('waters', shape, shape.spanM + WATERSIDE_M);
        if (waters.length === 0) return undefined;
        const shore = samplesOf(shape);
        const isBeside = (water) => shore.some((point) => metresToEdge(water, point, WATERSIDE_M) <= WATERSIDE_M);
        let best;
        for (const water of waters) if (!(best?.index <= water.role.index) && isBeside(water)) best = water.role;
        return best?.id;
    }

    /** The roles of what lies inside it. */
    contentsOf(shape) {
        const contents = new Set();
        if (!hasInside(shape)) return contents;
        const counts = {};
        const { west, south, east, north } = boxOf(shape);
        const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
        for (const item of this.#near('contents', middle, shape.spanM / 2)) {
            const { id } = item.role;
            if (contents.has(id) || item.spanM >= shape.spanM || (item.spanM > 0 && item.spanM < LEAST_SPAN_M[id]))
                continue;
            if (!encloses(shape, item)) continue;
            counts[id] = (counts[id] ?? 0) + 1;
            if (counts[id] >= leastCount(id, shape.spanM)) contents.add(id);
        }
        return contents;
    }

    /** The roles of the stations and sights within a stone's throw. */
    neighboursOf(point) {
        const near = this.#near('neighbours', point, STONES_THROW_M).filter(
            (one) => metresBetween(point, one) <= STONES_THROW_M,
        );
        return new Set(near.map(({ role }) => role.id));
    }

    isLivedIn(point) {
        let count = 0;
        const isEnough = (other) =>
            metresBetween(point, other) <= NEIGHBOURHOOD_M && ++count >= LIVED_IN_FROM_REFRESHMENTS;
        return this.#near('refreshments', point, NEIGHBOURHOOD_M).some(isEnough);
    }

    /** Of any street, or of one with that `name`. */
    #nearestStreet(point, reachM, name) {
        let nearest;
        let leastM = reachM;
        for (const street of this.#near('streets', point, reachM)) {
            const awayM = metresToEdge(street, point, leastM);
            const isNearer = awayM < leastM || (awayM === leastM && street.name < nearest?.name);
            if (!isNearer || (name && street.name !== name)) continue;
            nearest = street;
            leastM = awayM;
        }
        return nearest;
    }

    nearestStreetName(point) {
        for (const reachM of STREET_SEARCHES_M) {
            const street = this.#nearestStreet(point, reachM);
            if (street) return street.name;
        }
        return undefined;
    }

    /** The role of the street that its door is on: the one that its address names, or else the nearest. */
    streetAtDoor(point, name) {
        return this.#nearestStreet(point, name ? FRONTAGE_M : DOORSTEP_M, name)?.role.id;
    }
}
