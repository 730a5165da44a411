import * as v from 'valibot';
import { dealCards } from '../rules/deck.js';
import { canReuseFetch } from '../rules/offline.js';
import { widenSearch } from '../rules/search.js';
import { Instant, orNull, Place, PlaceId, Point } from '../rules/shapes.js';
import { logFailure } from '../utils/logger.js';

const fetchRecord = (category) => ({
    name: `places:${category}`,
    shape: v.object({
        /** Where the search was made. */
        origin: Point,
        /** When. */
        savedAt: Instant,
        /** What it found. */
        places: v.array(Place),
    }),
    migrations: [],
});
const lastDealRecord = (category) => ({
    name: `dealt:${category}`,
    shape: v.object({
        /** The cards of the category's last game. */
        placeIds: v.optional(v.array(PlaceId), []),
        /** Its winner. */
        winnerPlaceId: orNull(PlaceId),
    }),
    migrations: [],
});

/** Turns a position into a deck. What it stores only makes later deals better, so a failure there stops nothing. */
export default function createDealer({ records }, { places, network, random }) {
    const recall = (record) => records.read(record).catch(() => null);
    const keep = (record, data) => records.write(record, data).catch((error) => logFailure('Keeping places', error));

    async function findPlaces({ origin, category, onRadius }, previous) {
        function fetchWithin(radius) {
            onRadius(radius);
            return places.nearby(origin, category, radius);
        }

        try {
            if (await network.isOffline()) throw new Error('This phone has no connection.');
            const found = await widenSearch(fetchWithin, Date.now(), previous);

            const fetched = { origin, savedAt: new Date().toISOString(), places: found };
            if (canReuseFetch(fetched, origin, Date.now())) keep(fetchRecord(category), fetched);
            return found;
        } catch (error) {
            const earlier = await recall(fetchRecord(category));
            if (earlier && canReuseFetch(earlier, origin, Date.now())) return earlier.places;
            throw error;
        }
    }

    return {
        /** Resolves to `{ category, cards, places }`, with fewer than four cards when the area has too few places. */
        async deal(search) {
            const { origin, category } = search;
            const previous = await recall(lastDealRecord(category));
            const pool = await findPlaces(search, previous);
            const cards = dealCards({ places: pool, origin, category, nowMs: Date.now(), random, previous });
            return { category, cards, places: cards.map((card) => pool.find((place) => place.id === card.placeId)) };
        },

        /** Keeps a game's cards out of the next deal. */
        noteDealt({ category, cards, winnerPlaceId }) {
            keep(lastDealRecord(category), { placeIds: cards.map((card) => card.placeId), winnerPlaceId });
        },
    };
}
