import { setImmediate } from 'node:timers/promises';
import { Piscina } from 'piscina';
import { MIN_DECK_SIZE } from '../../rules/bracket.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { mustHavesIn, reachOf } from '../../rules/mustHaves.js';
import { WIDEST_RADIUS_M } from '../../rules/search.js';
import { withCalendar } from '../hours/calendar.js';
import { answerJson } from './answerJson.js';
import { areaAround } from './area.js';
import { categoriesIn, cellsIn } from './census.js';
import { countDistinct, findMatches } from './matches.js';
import { drawSample } from './sample.js';
import { createTileCache } from './tileCache.js';

const CACHE_BYTES = 600e6;
// Every cell that the area of this radius touches lies inside the widest search.
const WELL_INSIDE_M = 8000;
const PLACES_BETWEEN_PAUSES = 10_000;

/** Scoring the whole of a large city in one go would hold up other requests. */
async function scoreWithPauses(tiles, category, nowMs) {
    let sincePause = 0;
    for (const tile of tiles) {
        if (tile.isScored(category, nowMs)) continue;
        tile.score(category, nowMs);
        sincePause += tile.count;
        if (sincePause >= PLACES_BETWEEN_PAUSES) sincePause = await setImmediate(0);
    }
}

/** What the routes ask of the places in a folder and the starter set. Each cell is read when it is first needed. */
export async function loadPlaces(directory, { cacheBytes = CACHE_BYTES } = {}) {
    // One thread answers in order, so a tile from before a change always arrives before the news of that change.
    const thread = new Piscina({
        filename: new URL('storeThread.js', import.meta.url).href,
        workerData: { directory },
        minThreads: 1,
        maxThreads: 1,
        concurrentTasksPerWorker: Infinity,
        atomics: 'disabled',
        recordTiming: false,
    });
    const tiles = createTileCache((task) => thread.run(task), cacheBytes);
    let census;
    let summary;
    let revision = 0;

    async function refresh() {
        const news = await thread.run(null, { name: 'refresh' });
        summary = news.summary;
        if (!news.changedArea) return;
        census = news.census;
        revision += 1;
        tiles.drop(news.changedArea);
    }

    /** Resolves to what `judge` makes of a search's matches (matches.js). */
    async function search({ lat, lng, radius, category, need = [] }, nowMs, judge) {
        const mustHaves = mustHavesIn(category, need);
        const query = { lat, lng, radius: Math.min(radius, reachOf(mustHaves)), category, mustHaves };
        const found = await tiles.get(cellsIn(census, areaAround(query, query.radius)), nowMs);
        await scoreWithPauses(found, category, nowMs);
        return withCalendar(() => judge(findMatches(found, query, nowMs)));
    }

    const stockedNear = (point, radius) => categoriesIn(census, areaAround(point, radius), MIN_DECK_SIZE);

    async function isCovered({ lat, lng }) {
        if (stockedNear({ lat, lng }, WELL_INSIDE_M).length > 0) return true;
        const count = (category) => search({ lat, lng, radius: WIDEST_RADIUS_M, category }, Date.now(), countDistinct);
        return Math.max(...(await Promise.all(CATEGORY_IDS.map(count)))) >= MIN_DECK_SIZE;
    }

    await refresh();
    return {
        search,
        /** Resolves to the body of GET /places, as bytes. */
        answer: (query, nowMs, random) =>
            search(query, nowMs, (matches) => answerJson(drawSample(matches, nowMs, random), nowMs)),
        /** The categories with enough for a game around a point, hours aside. It goes by whole cells, and reads none. */
        stockedNear,
        /** A quick guess at `isCovered`. */
        hasPlacesNear: (point) => stockedNear(point, WIDEST_RADIUS_M).length > 0,
        /** Resolves to whether the widest search finds enough for a game in some category, hours aside. */
        isCovered,
        /** It goes up whenever the places change. */
        revision: () => revision,
        /** What was found in the folder (store.js). */
        summary: () => summary,
        /** Catches up with the folder. */
        refresh,
        close: () => thread.destroy(),
    };
}
