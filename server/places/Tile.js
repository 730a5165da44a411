import { CATEGORY_IDS } from '../../rules/categories.js';
import { momentAt } from '../../rules/moment.js';
import { MUST_HAVE_IDS } from '../../rules/mustHaves.js';
import { timeliness, varietyOf } from '../../rules/suitability.js';
import { couldBeOpen, spansOf } from '../hours/spans.js';
import { zoneClock } from '../hours/zoneClock.js';
import { memoize } from '../memoize.js';

// A place that can be dealt stays open for longer than this, so it is still open when the period ends.
const SCORING_PERIOD_MS = 15 * 60 * 1000;
const CACHED_PROFILES = 20_000;
// Beside its JSON.
const BYTES_PER_PLACE = 100;
const BYTES_PER_TILE = 5000;

const utf8 = new TextDecoder();

export const mustHaveBits = (ids) => ids.reduce((bits, id) => bits | (1 << MUST_HAVE_IDS.indexOf(id)), 0);

/** One place stands for all of its profile, in every tile. Well-known places are a variety of their own. */
const profileOf = memoize(CACHED_PROFILES, (_key, readExample) => {
    const example = readExample();
    return { example, variety: Symbol.for(`${varietyOf(example)} ${Boolean(example.notable)}`) };
});

/** The served places of one cell (packTile.js). Each is known by its row, and stays as bytes until it is sent. */
export default class Tile {
    #scores;
    #scoredUntil = [];
    #clocks = { atMs: NaN, byZone: [] };

    constructor(packed) {
        Object.assign(this, packed);
        const { ids, values } = packed.profiles;
        const exampleOf = (id) => JSON.parse(`${utf8.decode(this.jsonAt(ids.indexOf(id)))}}`);
        this.profiles = { ids, values: values.map((key, id) => profileOf(key, () => exampleOf(id))) };
        this.#scores = new Float32Array(packed.listings.rows.length);
    }

    get bytes() {
        return BYTES_PER_TILE + BYTES_PER_PLACE * this.chains.length + this.json.length;
    }

    /** A view of the place's JSON, which lacks its closing brace. */
    jsonAt(row) {
        return this.json.subarray(this.jsonStarts[row], this.jsonStarts[row + 1]);
    }

    /** `{ example, variety }`. */
    profileAt(row) {
        return this.profiles.values[this.profiles.ids[row]];
    }

    clockAt(row, nowMs) {
        if (this.#clocks.atMs !== nowMs) this.#clocks = { atMs: nowMs, byZone: [] };
        const zone = this.zones.ids[row];
        return (this.#clocks.byZone[zone] ??= zoneClock(this.zones.values[zone], nowMs));
    }

    #scheduleAt(row) {
        const { ids, steps, starts, dates } = this.schedules;
        const start = starts[ids[row]];
        const end = starts[ids[row] + 1];
        return start < end ? { steps, start, end, dates: dates[ids[row]], point: this.middle } : null;
    }

    /** `{ openSpans, unknownSpans }`, or null for a place with no hours. */
    spansAt(row, nowMs) {
        const schedule = this.#scheduleAt(row);
        return schedule && spansOf(schedule, this.clockAt(row, nowMs));
    }

    /** By listing, the score of a category's places for a player at their door. A place that is shut has 0. */
    scoresAt(categoryIndex, nowMs) {
        const untilMs = (Math.floor(nowMs / SCORING_PERIOD_MS) + 1) * SCORING_PERIOD_MS;
        if (this.#scoredUntil[categoryIndex] !== untilMs) this.#score(categoryIndex, untilMs);
        this.#scoredUntil[categoryIndex] = untilMs;
        return this.#scores;
    }

    #score(categoryIndex, untilMs) {
        const { starts, rows, merits } = this.listings;
        const zones = this.zones.values.map((zone) => {
            const clock = zoneClock(zone, untilMs);
            const moment = momentAt(
                { ...this.middle, utcOffsetMinutes: clock.offset },
                untilMs - SCORING_PERIOD_MS / 2,
            );
            return { clock, moment, ifOpen: [], ifUnknown: [] };
        });

        for (let listing = starts[categoryIndex]; listing < starts[categoryIndex + 1]; listing += 1) {
            const row = rows[listing];
            const { clock, moment, ifOpen, ifUnknown } = zones[this.zones.ids[row]];
            const schedule = this.#scheduleAt(row);
            const profile = this.profiles.ids[row];
            const judged = schedule ? ifOpen : ifUnknown;
            const { example } = this.profiles.values[profile];
            judged[profile] ??= timeliness(example, CATEGORY_IDS[categoryIndex], moment, schedule !== null);
            this.#scores[listing] = schedule && !couldBeOpen(schedule, clock) ? 0 : merits[listing] * judged[profile];
        }
    }
}
