import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Indexes `{ lat, lng }` points. The function returned gives the indexes of those around a point, nearest first. */
export function indexPoints(points) {
    const index = new KDBush(points.length);
    for (const { lat, lng } of points) index.add(lng, lat);
    index.finish();
    return ({ lat, lng }, radiusM, limit = Infinity) => around(index, lng, lat, limit, radiusM / 1000);
}
