import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { isSolemn } from '../../rules/solemn.js';
import { indexNearby } from '../importer/nearby.js';

const STONES_THROW_M = 130;
// A famous building is the setting of the open ground around it, whose middle lies further off.
const SETTING_M = 250;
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
        const reachOf = (other) => (isFamous(other) && place.setting === 'outdoor' ? SETTING_M : STONES_THROW_M);
        const [landmark] = nearby(place, SETTING_M)
            .filter((other) => apart(other) <= reachOf(other))
            .sort((a, b) => isFamous(b) - isFamous(a) || apart(a) - apart(b));
        return landmark && landmark !== place ? { ...place, landmark: nameOf(landmark) } : place;
    });
}
