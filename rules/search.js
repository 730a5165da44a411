// From a request for a game to its deck. A request is `{ origin, category, nowMs, mustHaves, hiddenIds, memory, random }`,
// and `fetchPlaces(radius, mustHaves)` resolves to the Places around its origin.
import { DECK_SIZE, MIN_DECK_SIZE } from './bracket.js';
import { dealDeck } from './deck.js';
import { candidatesIn, contendersAmong, isResting, worthDealing } from './deck/candidates.js';
import { reachOf } from './mustHaves.js';

export const SEARCH_RADII_M = [3000, 8000, 20000];
export const WIDEST_RADIUS_M = SEARCH_RADII_M[SEARCH_RADII_M.length - 1];
export const TOWN_QUERY_MAX = 100;

function isEnough(candidates, radius, category) {
    const worthy = worthDealing(candidates);
    const contenders = contendersAmong(worthy, { needed: DECK_SIZE, category });
    const rested = contenders.filter((candidate) => !isResting(candidate));
    // Rested cards are worth one step further out, and no more.
    const isFresh = rested.length >= Math.min(DECK_SIZE, contenders.length) || radius > SEARCH_RADII_M[0];
    return worthy.length >= DECK_SIZE && isFresh;
}

const canPlay = ({ candidates }) => candidates.length >= MIN_DECK_SIZE;

/** Some fetches as one search's `{ places, candidates }`. A later copy of a place replaces an earlier one. */
function poolOf(fetches, request) {
    const places = [...new Map(fetches.flat().map((place) => [place.id, place])).values()];
    return { places, candidates: candidatesIn(places, request) };
}

/** Widens until a full deck can be dealt, and resolves to the pool. A failed step ends it, if a game is in hand. */
async function widenSearch(fetchPlaces, request) {
    let pool = poolOf([], request);
    for (const radius of new Set(SEARCH_RADII_M.map((step) => Math.min(step, reachOf(request.mustHaves))))) {
        try {
            pool = poolOf([pool.places, await fetchPlaces(radius, request.mustHaves)], request);
        } catch (error) {
            if (canPlay(pool)) break;
            throw error;
        }
        if (isEnough(pool.candidates, radius, request.category)) break;
    }
    return pool;
}

/** The must-have that frees the most places when dropped, or null when there are too few without any of them. */
async function mustHaveInTheWay(fetchPlaces, request) {
    const { mustHaves } = request;
    const searchWith = (kept) => widenSearch(fetchPlaces, { ...request, mustHaves: kept });
    if (mustHaves.length === 0 || !canPlay(await searchWith([]))) return null;
    if (mustHaves.length === 1) return mustHaves[0];

    const pools = await Promise.all(mustHaves.map((dropped) => searchWith(mustHaves.filter((id) => id !== dropped))));
    const counts = pools.map(({ candidates }) => candidates.length);
    return mustHaves[counts.indexOf(Math.max(...counts))];
}

async function shortfallOf(pool, fetchPlaces, request) {
    if (canPlay(pool)) return worthDealing(pool.candidates).length < MIN_DECK_SIZE ? { cause: 'shut' } : null;
    const mustHave = await mustHaveInTheWay(fetchPlaces, request);
    return mustHave ? { cause: 'mustHave', mustHave } : { cause: 'few' };
}

/**
 * Resolves to `{ deck, shortfall, found }`, where `found` is every place that was fetched. The `shortfall` is null, or
 * has the `cause` 'few', 'mustHave' (with its id) or 'shut'. After 'shut', the deck is the one for "Play anyway".
 */
export async function searchAndDeal(fetchPlaces, request) {
    const pool = await widenSearch(fetchPlaces, request);
    const shortfall = await shortfallOf(pool, fetchPlaces, request);
    return { deck: dealDeck(pool.candidates, request), shortfall, found: pool.places };
}
