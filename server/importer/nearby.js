import Flatbush from 'flatbush';
import { METRES_PER_DEGREE, narrowingAt } from './tiles.js';

// An index of so few would cost more than it saves.
const FEW = 8;

const boxOfPoint = ({ lat, lng }) => ({ west: lng, south: lat, east: lng, north: lat });

/** Gives a search for the items whose boxes come within about `reachM` of a point. It may find some beyond that. */
export function indexNearby(items, boxOf = boxOfPoint) {
    if (items.length <= FEW) return () => items;
    const index = new Flatbush(items.length);
    for (const item of items) {
        const { west, south, east, north } = boxOf(item);
        index.add(west, south, east, north);
    }
    index.finish();
    return ({ lat, lng }, reachM) => {
        const up = reachM / METRES_PER_DEGREE;
        const across = up / narrowingAt(lat);
        return index.search(lng - across, lat - up, lng + across, lat + up).map((at) => items[at]);
    };
}
