import { around } from 'geokdbush';
import KDBush from 'kdbush';

// A search measures every point of each leaf that it opens, so small leaves suit searches for a few neighbours.
const LEAF_SIZE = 12;

/** Indexes `{ lat, lng }` points. The function returned gives the indexes of those around a point, nearest first. */
export function indexPoints(points) {
    const index = new KDBush(points.length, LEAF_SIZE);
    for (const { lat, lng } of points) index.add(lng, lat);
    index.finish();
    return ({ lat, lng }, radiusM, limit = Infinity) => around(index, lng, lat, limit, radiusM / 1000);
}
