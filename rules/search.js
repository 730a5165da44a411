import { DECK_SIZE } from './bracket.js';
import { eligiblePlaces } from './deck.js';
import { MAX_REPEATS } from './deck/choose.js';

export const SEARCH_RADII_M = [3000, 8000, 20000];
export const WIDEST_RADIUS_M = SEARCH_RADII_M[SEARCH_RADII_M.length - 1];
export const TOWN_QUERY_MAX = 100;

function isEnough(eligible, radius, previous) {
    const unseen = eligible.filter((place) => !previous?.placeIds.includes(place.id));
    // Fresh cards are worth one step further out, and no more.
    const isFresh = unseen.length >= DECK_SIZE - MAX_REPEATS || radius > SEARCH_RADII_M[0];
    return eligible.length >= DECK_SIZE && isFresh;
}

/** Calls `fetchWithin(radius)` at each radius until a full deck can be dealt, and returns every place found. */
export async function widenSearch(fetchWithin, nowMs, previous = null) {
    const found = new Map();
    for (const radius of SEARCH_RADII_M) {
        for (const place of await fetchWithin(radius)) found.set(place.id, place);
        if (isEnough(eligiblePlaces([...found.values()], nowMs), radius, previous)) break;
    }
    return [...found.values()];
}
