// A category's saved searches, oldest first. Each is `{ origin, mustHaves, savedAt, places }`.
import { DAY_MS } from './calendar.js';
import { metresBetween } from './geo.js';

const REUSE_WITHIN_M = 1000;
const SAME_SPOT_M = 300;
const SEARCHES_KEPT = 4;

const isFresh = ({ savedAt }, nowMs) => Math.abs(nowMs - Date.parse(savedAt)) < DAY_MS;

/** A search replaces the same one from the same spot, so that games across town never push out the one for home. */
export function withSearch(searches, search) {
    const isSame = ({ origin, mustHaves }) =>
        metresBetween(origin, search.origin) <= SAME_SPOT_M && `${mustHaves}` === `${search.mustHaves}`;
    const others = searches.filter((other) => isFresh(other, Date.parse(search.savedAt)) && !isSame(other));
    return [...others, search].slice(-SEARCHES_KEPT);
}

/** The places that can stand in for a fetch from `position`. */
export function savedPlaces(searches, position, nowMs) {
    return searches
        .filter((search) => isFresh(search, nowMs) && metresBetween(search.origin, position) <= REUSE_WITHIN_M)
        .flatMap(({ places }) => places);
}
