import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { isSolemn } from '../../rules/solemn.js';
import { indexNearby } from '../importer/nearby.js';

const STONES_THROW_M = 130;
const READS_AT_A_GLANCE = /^[\p{sc=Latin}\d\s.'’&-]{3,30}$/u;

const nameOf = ({ name, nameEn }) => nameEn ?? name;
const isFamous = ({ types }) => types.includes('famous');

// A cathedral is solemn by its kind, but nobody should be sent for drinks by way of a memorial.
function isLandmark(place) {
    const kind = kindOf(place);

    return (
        kind.isLandmark && place.notable && (kind.isSolemn || !isSolemn(place)) && READS_AT_A_GLANCE.test(nameOf(place))
    );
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
