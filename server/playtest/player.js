import { MIN_DECK_SIZE } from '../../rules/bracket.js';
import { MINUTE_MS } from '../../rules/calendar.js';
import { blurPoint } from '../../rules/geo.js';
import { withGame } from '../../rules/memory.js';
import { mustHavesIn } from '../../rules/mustHaves.js';
import { searchAndDeal } from '../../rules/search.js';
import { buildApp } from '../app.js';
import { loadPlaces } from '../places/catalog.js';
import { loadTowns } from '../towns/gazetteer.js';

/** The real backend in this process, with its clock and its dice in the caller's hands. */
export async function openPlaytest(settings, random) {
    let clockMs;
    const places = await loadPlaces(settings.PLACES_DIR);
    const app = await buildApp({
        settings: { ...settings, RATE_LIMIT_PER_MINUTE: Number.MAX_SAFE_INTEGER },
        places,
        towns: await loadTowns(),
        now: () => clockMs,
        random,
    });

    async function getPlaces(query, nowMs) {
        clockMs = nowMs;
        const response = await app.inject({ url: '/places', query });
        if (response.statusCode !== 200) throw new Error(response.json().error);
        return response.json().places;
    }

    /**
     * The games that one new player gets in a row, all judged at `nowMs`. Each is a Deck with its `shortfall` and a
     * random `winnerPlaceId`. One that cannot be played has no winner, and ends the run.
     */
    async function* playRun({ origin, category, nowMs, mustHaves = [], length }) {
        const request = { origin, category, nowMs, random, mustHaves: mustHavesIn(category, mustHaves), hiddenIds: [] };
        const fetchPlaces = (radius, asked) =>
            getPlaces({ ...blurPoint(origin), radius, category, need: asked.join() }, nowMs);
        let memory = [];
        for (let played = 0; played < length; played += 1) {
            const { deck, shortfall } = await searchAndDeal(fetchPlaces, { ...request, memory });
            const winner =
                deck.cards.length < MIN_DECK_SIZE ? null : deck.cards[Math.floor(random() * deck.cards.length)];
            const game = { ...deck, shortfall, nowMs, winnerPlaceId: winner?.placeId ?? null };
            yield game;
            if (!winner) return;
            memory = withGame(memory, { ...game, startedAt: new Date(nowMs + played * MINUTE_MS).toISOString() });
        }
    }

    return { getPlaces, playRun, close: () => Promise.all([app.close(), places.close()]) };
}
