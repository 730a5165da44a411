import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { EARTH_RADIUS_M, RADIANS, metresBetween } from '../../rules/geo.js';
import { memoize } from '../memoize.js';

export const TOWNS_WEIGHED = 12;
export const CELL_M = 1112;

const SQUARE_METRES_EACH = 300;
// GeoNames gives 0 where it has no count.
const MIN_POPULATION = 500;
// A search measures every point of each leaf that it opens, so small leaves suit searches for a few neighbours.
const LEAF_SIZE = 16;
const ROUNDING_M = 10;
const CELLS_PER_DEGREE = 100;
const CELLS_REMEMBERED = 20000;

/** About how far from its middle a town is built up. */
export const reachM = (population) => Math.sqrt((Math.max(population, MIN_POPULATION) * SQUARE_METRES_EACH) / Math.PI);

/** The function returned gives the indexes of the towns around a point, nearest first. */
export function indexTowns(total, pointAt) {
    const index = new KDBush(total, LEAF_SIZE, Float32Array);
    for (let town = 0; town < total; town++) {
        const { lat, lng } = pointAt(town);
        index.add(lng, lat);
    }
    index.finish();
    return (point, { count = 1, withinM = Infinity, accepts } = {}) => {
        // geokdbush stops at the first town past the limit that is accepted, and would search the world for one.
        const isPast = (town) => metresBetween(point, pointAt(town)) > withinM + ROUNDING_M;
        return around(
            index,
            point.lng,
            point.lat,
            count,
            withinM / 1000,
            accepts && ((at) => isPast(at) || accepts(at)),
        );
    };
}

/** Of the towns around a point, the one that it most likely lies in. A border runs nearer to the smaller of two towns. */
export function likeliestTown(point, towns) {
    let likeliest;
    let least = Infinity;
    for (const town of towns) {
        const pull = Math.sqrt(reachM(town.population));
        // The latitudes alone rule most of them out.
        if (Math.abs(point.lat - town.lat) * RADIANS * EARTH_RADIUS_M > least * pull) continue;
        const remoteness = metresBetween(point, town) / pull;
        if (remoteness < least) [likeliest, least] = [town, remoteness];
    }
    return likeliest;
}

/** Places many points among the records that the gazetteer's `recordsAround` gives, in a thread that has no gazetteer. */
export function townFinder(records) {
    const aroundPoint = indexTowns(records.length, (index) => records[index]);
    const aroundCell = memoize(
        CELLS_REMEMBERED,
        (row, column) => {
            const middle = { lat: row / CELLS_PER_DEGREE, lng: column / CELLS_PER_DEGREE };
            const towns = aroundPoint(middle, { count: TOWNS_WEIGHED }).map((index) => records[index]);
            return { towns, states: [...new Set(towns.map(({ state }) => state))] };
        },
        (row, column) => row * 361 * CELLS_PER_DEGREE + column,
    );
    const cellAt = ({ lat, lng }) => aroundCell(Math.round(lat * CELLS_PER_DEGREE), Math.round(lng * CELLS_PER_DEGREE));

    return {
        /** The record of the town that a point lies in. */
        nearestTown: (point) => likeliestTown(point, cellAt(point).towns),
        /** The `state` of each town nearby, once. There are several near a border. */
        statesAround: (point) => cellAt(point).states,
    };
}
