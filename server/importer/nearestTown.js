import { indexPoints } from './nearby.js';

/** A function from a point to the `{ name, country }` of the town nearest to it. */
export function nearestTownIn(towns) {
    const around = indexPoints(Array.from({ length: towns.count }, (_, index) => towns.pointAt(index)));
    return (point) => {
        const [index] = around(point, Infinity, 1);
        return { name: towns.townAt(index).name, country: towns.countryAt(index) };
    };
}
