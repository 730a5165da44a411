import { FREE_GAMES_PER_DAY } from '../../rules/access.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/calendar.js';
import { CATEGORY_IDS, NIGHT_OPENS_HOUR } from '../../rules/categories.js';
import { WIDEST_RADIUS_M } from '../../rules/search.js';
import { BREAKFAST, DINNER, inTenGames } from './figures.js';

const HOURS = [BREAKFAST, 12.5, 15.5, DINNER, 23];
// A Monday near an equinox, in a week with few holidays and no change of clocks.
const WEEK_START_MS = Date.UTC(2027, 2, 1);

/** One new player's run for each category, weekday and hour, each from one of `points`. */
export async function playWeek(playtest, points, random) {
    const runs = [];
    for (const category of CATEGORY_IDS) {
        const hours = HOURS.filter((hour) => category !== 'night_moves' || hour >= NIGHT_OPENS_HOUR);
        for (let turn = 0; turn < 7 * hours.length; turn += 1) {
            const [day, hour] = [turn % 7, hours[Math.floor(turn / 7)]];
            const origin = points[Math.floor(random() * points.length)];
            const [nearby] = await playtest.getPlaces({ ...origin, radius: WIDEST_RADIUS_M, category }, WEEK_START_MS);
            const nowMs = WEEK_START_MS + (24 * day + hour) * HOUR_MS - (nearby?.utcOffsetMinutes ?? 0) * MINUTE_MS;

            const length = inTenGames({ category, hour }) ? 10 : FREE_GAMES_PER_DAY;
            const games = [];
            for await (const game of playtest.playRun({ origin, category, nowMs, length })) {
                if (game.winnerPlaceId) games.push(game);
            }
            runs.push({ category, hour, games });
        }
    }
    return runs;
}
