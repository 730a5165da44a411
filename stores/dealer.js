import { dealCards } from '../rules/deck.js';
import { canReuseFetch } from '../rules/offline.js';
import { widenSearch } from '../rules/search.js';
import { logFailure } from '../utils/logger.js';
import { checkedBy } from './records.js';

const asFetch = checkedBy(
    ({ origin, places }) =>
        Number.isFinite(origin.lat) &&
        places.every((place) => typeof place.name === 'string' && Array.isArray(place.types)),
);
const asLastDeal = checkedBy(({ placeIds }) => Array.isArray(placeIds));

/** Turns a position into a deck. What it stores only makes later deals better, so a failure there stops nothing. */
export default function createDealer({ records }, { places, network, random }) {
    const recall = (name, decode) => records.read(name, decode).catch(() => null);
    const keep = (name, data) => records.write(name, data).catch((error) => logFailure('Keeping places', error));

    async function findPlaces({ origin, category, onRadius }, previous) {
        function fetchWithin(radius) {
            onRadius(radius);
            return places.nearby(origin, category, radius);
        }

        try {
            if (await network.isOffline()) throw new Error('This phone has no connection.');
            const found = await widenSearch(fetchWithin, Date.now(), previous);

            const fetched = { origin, savedAt: new Date().toISOString(), places: found };
            if (canReuseFetch(fetched, origin, Date.now())) keep(`places:${category}`, fetched);
            return found;
        } catch (error) {
            const earlier = await recall(`places:${category}`, asFetch);
            if (earlier && canReuseFetch(earlier, origin, Date.now())) return earlier.places;
            throw error;
        }
    }

    return {
        /** Resolves to `{ category, cards, places }`, with fewer than four cards when the area has too few places. */
        async deal(search) {
            const { origin, category } = search;
            const previous = await recall(`dealt:${category}`, asLastDeal);
            const pool = await findPlaces(search, previous);
            const cards = dealCards({ places: pool, origin, category, nowMs: Date.now(), random, previous });
            return { category, cards, places: cards.map((card) => pool.find((place) => place.id === card.placeId)) };
        },

        /** Keeps a game's cards out of the next deal. */
        noteDealt({ category, cards, winnerPlaceId }) {
            keep(`dealt:${category}`, { placeIds: cards.map((card) => card.placeId), winnerPlaceId });
        },
    };
}
