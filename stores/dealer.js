import { MIN_DECK_SIZE } from '../rules/bracket.js';
import { CATEGORY_IDS } from '../rules/categories.js';
import { withGame } from '../rules/memory.js';
import { mustHavesIn } from '../rules/mustHaves.js';
import { savedPlaces, withSearch } from '../rules/offline.js';
import { searchAndDeal } from '../rules/search.js';
import { logFailure } from '../utils/logger.js';
import { wait, within } from '../utils/time.js';
import { memoryRecord, searchesRecord } from './dealerRecords.js';

// On a weak signal, a saved search stands in after this long. With none, the wait goes on.
const PATIENCE_MS = 3000;

// Saving waits until the next screen has been drawn, and is over before anyone could act on it.
const SAVE_AFTER_MS = 250;

const isPlayable = ({ deck }) => deck.cards.length >= MIN_DECK_SIZE;

/** Turns a position into a deck. What it stores only makes later deals better, so a failure there stops nothing. */
export default function createDealer({ records }, { places, random }) {
    // A promise of each category's dealing memory, so that no deal waits for the disk.
    const memories = new Map();
    let saving;

    const read = async (record) => (await records.read(record).catch(() => null)) ?? [];

    function update(record, change) {
        saving = Promise.all([saving, wait(SAVE_AFTER_MS)])
            .then(async () => records.write(record, change((await records.read(record)) ?? [])))
            .catch((error) => logFailure('Keeping places', error));
    }

    async function dealLive(request, onRadius) {
        const { origin, category, mustHaves } = request;
        const dealt = await searchAndDeal((radius, asked) => {
            onRadius(radius);
            return places.nearby(origin, category, radius, asked);
        }, request);

        const search = { origin, mustHaves, savedAt: new Date().toISOString(), places: dealt.found };
        if (isPlayable(dealt)) update(searchesRecord(category), (searches) => withSearch(searches, search));
        return dealt;
    }

    /** A saved search's deal if it can stand in for the `live` one, which has failed or is slow. Otherwise, that one. */
    async function dealSaved(request, live) {
        const saved = savedPlaces(await read(searchesRecord(request.category)), request.origin, request.nowMs);
        const dealt = await searchAndDeal(() => saved, request);
        if (isPlayable(dealt)) return dealt;
        return dealt.shortfall.cause === 'mustHave' ? live.catch(() => dealt) : live;
    }

    return {
        /** Reads the dealing memory, which `noteDealt` then keeps up to date. */
        load() {
            for (const category of CATEGORY_IDS) memories.set(category, read(memoryRecord(category)));
        },

        /** Resolves to a Deck with its `shortfall` (rules/search.js). Rejects when no search can be made or reused. */
        async deal({ origin, category, mustHaves = [], hiddenIds = [], onRadius }) {
            const request = {
                origin,
                category,
                mustHaves: mustHavesIn(category, mustHaves),
                hiddenIds,
                memory: (await Promise.all(memories.values())).flat(),
                nowMs: Date.now(),
                random,
            };
            const live = dealLive(request, onRadius);
            const inTime = await within(PATIENCE_MS, live).catch(() => null);
            const { deck, shortfall } = inTime ?? (await dealSaved(request, live));
            return { ...deck, shortfall };
        },

        /** Rests a game's cards, and its winner once it has one. */
        noteDealt(game) {
            const change = (memory) => withGame(memory, game);
            memories.set(game.category, memories.get(game.category).then(change));
            update(memoryRecord(game.category), change);
        },
    };
}
