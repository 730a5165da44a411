import { metresBetween } from '../../rules/geo.js';
import { indexPoints } from './nearby.js';

const TOWNS_WEIGHED = 8;
const MIN_REACH_M = 2000;
const SQUARE_METRES_EACH = 300;

const reachM = ({ population }) => Math.max(MIN_REACH_M, Math.sqrt((population * SQUARE_METRES_EACH) / Math.PI));

/**
 * A function from a point to the `{ name, country }` of its town: the nearest that is large enough to reach it, since a
 * small district 3 km off says less than the city that both lie in. Out in the country it is simply the nearest.
 */
export function nearestTownIn(towns) {
    const around = indexPoints(Array.from({ length: towns.count }, (_, index) => towns.pointAt(index)));
    const reaches = (town, point) => metresBetween(town, point) <= reachM(town);
    return (point) => {
        const nearest = around(point, Infinity, TOWNS_WEIGHED);
        const index = nearest.find((at) => reaches(towns.pointAt(at), point)) ?? nearest[0];
        return { name: towns.townAt(index).name, country: towns.countryAt(index) };
    };
}
