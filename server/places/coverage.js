import { setImmediate } from 'node:timers/promises';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { metresBetween } from '../../rules/geo.js';
import { momentAt } from '../../rules/moment.js';
import { SEARCH_RADII_M } from '../../rules/search.js';
import { nearness, timeWellSpent } from '../../rules/suitability/journey.js';
import { isLastResort } from '../../rules/suitability/timeliness.js';
import { isOpenAt } from '../hours/spans.js';
import { memoize } from '../memoize.js';
import { holdsDeck } from './sample.js';

const TOWNS_OFFERED = 5;
const TOWNS_TRIED = 15;
// A town is offered for places of its own, and not for those of a neighbour at the edge of the widest search.
const IN_TOWN_M = 3000;
// A town this close to a larger one with places counts as its suburb.
const SUBURB_M = 25_000;
const TOWNS_BETWEEN_PAUSES = 1000;

const bitOf = (category) => 1 << CATEGORY_IDS.indexOf(category);

function isWorthDealing({ tile, row, spans }, score, { category, ...point }, nowMs) {
    const moment = momentAt({ ...tile.middle, utcOffsetMinutes: tile.clockAt(row, nowMs).offset }, nowMs);
    const distanceM = tile.metresTo(row, point);
    const { example } = tile.profileAt(row);
    const appeal = (score / nearness(distanceM, category)) * timeWellSpent(example, moment, { distanceM });
    return !isLastResort(example, category, moment, {
        isKnownOpen: spans && isOpenAt(spans, nowMs),
        distanceM,
        appeal,
    });
}

/** For each town, a bit for every category of which it has enough for a game, hours aside. */
async function takeStock(places, towns) {
    const stock = new Uint8Array(towns.count);
    for (let town = 0; town < towns.count; town += 1) {
        if (town % TOWNS_BETWEEN_PAUSES === 0) await setImmediate();
        for (const category of places.stockedNear(towns.pointAt(town), IN_TOWN_M)) stock[town] |= bitOf(category);
    }
    return stock;
}

/** Returns the function behind GET /coverage: what can be played at a point, and where else a category can. */
export function createCoverage(places, towns) {
    const stockAt = memoize(1, (_revision) => takeStock(places, towns));

    /** Widens as the app does, so that a city is judged by its middle and its outskirts are never read. */
    async function finds(query, categories, nowMs, judge) {
        for (const radius of SEARCH_RADII_M) {
            for (const category of categories) {
                if (await places.search({ ...query, radius, category }, nowMs, judge)) return true;
            }
        }
        return false;
    }

    async function townsToOffer(point, category, nowMs) {
        const [stock, bit] = [await stockAt(places.revision()), bitOf(category)];
        // The gazetteer runs from the largest town to the smallest.
        const largerThan = (town) => (other) => other < town && stock[other] & bit;
        const isHub = (town) =>
            stock[town] & bit &&
            towns.around(towns.pointAt(town), { withinM: SUBURB_M, accepts: largerThan(town) }).length === 0;

        const offered = [];
        for (const town of towns.around(point, { count: TOWNS_TRIED, accepts: isHub }).map(towns.townAt)) {
            const distanceM = Math.round(metresBetween(point, town));
            const hasGame = await finds(town, [category], nowMs, (matches) => holdsDeck(matches, nowMs));
            if (hasGame) offered.push({ ...town, distanceM });
            if (offered.length === TOWNS_OFFERED) break;
        }
        return offered;
    }

    return async (query, nowMs) => {
        const holdsGame = (category) => (matches) =>
            holdsDeck(matches, nowMs, (pick) =>
                isWorthDealing(pick, matches.scores[pick.match], { ...query, category }, nowMs),
            );
        const [covered, offered, ...isPlayable] = await Promise.all([
            finds({ ...query, need: [] }, CATEGORY_IDS, nowMs, ({ count }) => count > 0),
            townsToOffer(query, query.category, nowMs),
            ...CATEGORY_IDS.map((category) => finds(query, [category], nowMs, holdsGame(category))),
        ]);
        const nearest = towns.nearest(query);
        return {
            covered,
            playable: CATEGORY_IDS.filter((_, at) => isPlayable[at]),
            towns: offered,
            nearestTown: nearest && { label: nearest.label },
        };
    };
}
