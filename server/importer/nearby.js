import Flatbush from 'flatbush';
import { METRES_PER_DEGREE, narrowingAt } from './tiles.js';

// So few are quicker to look through than to index, whether they are all the items or one node's.
const FEW = 8;

const boxOfPoint = ({ lat, lng }) => ({ west: lng, south: lat, east: lng, north: lat });

/**
 * Gives a search for the items whose boxes come within about `reachM` of a point. It may find some beyond that. `items`
 * needs only a `length` and `at`.
 */
export function indexNearby(items, boxAt = (at) => boxOfPoint(items.at(at))) {
    const itemAt = (at) => items.at(at);
    if (items.length <= FEW) {
        const all = Array.from({ length: items.length }, (_, at) => itemAt(at));
        return () => all;
    }
    const index = new Flatbush(items.length, FEW);
    for (let at = 0; at < items.length; at++) {
        const { west, south, east, north } = boxAt(at);
        index.add(west, south, east, north);
    }
    index.finish();
    return ({ lat, lng }, reachM) => {
        const up = reachM / METRES_PER_DEGREE;
        const across = up / narrowingAt(lat);
        return index.search(lng - across, lat - up, lng + across, lat + up).map(itemAt);
    };
}
