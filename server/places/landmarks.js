import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { isSolemn } from '../../rules/solemn.js';
import { indexNearby } from '../importer/nearby.js';

const STONES_THROW_M = 130;
const READS_AT_A_GLANCE = /^[\p{sc=Latin}\d\s.'’&-]{3,30}$/u;

const nameOf = ({ name, nameEn }) => nameEn ?? name;
const isFamous = ({ types }) => types.includes('famous');

function isLandmark(place) {
    const kind = kindOf(place);
    if (!kind.isLandmark || !place.notable || !READS_AT_A_GLANCE.test(nameOf(place))) return false;
    // A cathedral is solemn by its kind, but nobody should be sent for drinks by way of a memorial.
    return kind.isSolemn || !isSolemn(place);
}

/** Gives each of some places the `landmark` among them that it stands by: a famous one first, then the nearest. */
export function withLandmarks(places) {
    const nearby = indexNearby(places.filter(isLandmark));
    return places.map((place) => {
        const apart = (other) => metresBetween(place, other);
        const [landmark] = nearby(place, STONES_THROW_M)
            .filter((other) => apart(other) <= STONES_THROW_M)
            .sort((a, b) => isFamous(b) - isFamous(a) || apart(a) - apart(b));
        return landmark && landmark !== place ? { ...place, landmark: nameOf(landmark) } : place;
    });
}
