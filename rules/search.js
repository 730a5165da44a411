import { DECK_SIZE } from './bracket.js';
import { eligiblePlaces } from './deck.js';

export const SEARCH_RADII_M = [3000, 8000, 20000];
export const WIDEST_RADIUS_M = SEARCH_RADII_M[SEARCH_RADII_M.length - 1];

/** Calls `fetchWithin(radius)` at each radius until a full deck can be dealt, and returns every place found. */
export async function widenSearch(fetchWithin, nowMs) {
    const found = new Map();
    for (const radius of SEARCH_RADII_M) {
        for (const place of await fetchWithin(radius)) found.set(place.id, place);
        if (eligiblePlaces([...found.values()], nowMs).length >= DECK_SIZE) break;
    }
    return [...found.values()];
}
