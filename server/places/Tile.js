import { CATEGORY_IDS } from '../../rules/categories.js';
import { momentAt } from '../../rules/moment.js';
import { MUST_HAVE_IDS } from '../../rules/mustHaves.js';
import { couldBeOpen, spansOf } from '../hours/spans.js';
import { zoneClock } from '../hours/zoneClock.js';
import { profileOf, timelinessAt } from './profiles.js';
import { CM_PER_METRE, toVector } from './vector.js';

// A place that can be dealt stays open for longer than this, so it is still open when the period ends.
const SCORING_PERIOD_MS = 15 * 60 * 1000;
// Beside its JSON.
const BYTES_PER_PLACE = 100;
const BYTES_PER_TILE = 5000;

const utf8 = new TextDecoder();
const endOfPeriod = (nowMs) => (Math.floor(nowMs / SCORING_PERIOD_MS) + 1) * SCORING_PERIOD_MS;

/** A place's row of the table. Its columns lie together, so a search that has measured it has fetched them all. */
export const [X, Y, Z, MUST_HAVE_BITS, CHAIN, PROFILE, ZONE, DATES, JSON_END, STEPS_END] = Array(10).keys();
export const ROW_SIZE = STEPS_END + 1;

export const mustHaveBits = (ids) => ids.reduce((bits, id) => bits | (1 << MUST_HAVE_IDS.indexOf(id)), 0);

/** The served places of one cell (packTile.js). Each is known by its row, and stays as bytes until it is sent. */
export default class Tile {
    #scores;
    #scoredUntil = CATEGORY_IDS.map(() => NaN);

    constructor({ profiles, ...packed }) {
        Object.assign(this, packed);
        this.count = packed.table.length / ROW_SIZE;
        this.bytes = BYTES_PER_TILE + BYTES_PER_PLACE * this.count + packed.json.length;
        this.profiles = profiles.map(([key, row]) =>
            profileOf(key, () => JSON.parse(`${utf8.decode(this.jsonAt(row))}}`)),
        );
        this.#scores = new Float32Array(packed.listings.rows.length);
    }

    #valueAt(row, column) {
        return row < 0 ? 0 : this.table[row * ROW_SIZE + column];
    }

    /** A view of the place's JSON, which lacks its closing brace. */
    jsonAt(row) {
        return this.json.subarray(this.#valueAt(row - 1, JSON_END), this.#valueAt(row, JSON_END));
    }

    /** A number that the branches of a chain share, or 0. */
    chainAt(row) {
        return this.#valueAt(row, CHAIN);
    }

    metresTo(row, point) {
        return Math.hypot(...toVector(point).map((cm, axis) => cm - this.#valueAt(row, X + axis))) / CM_PER_METRE;
    }

    profileAt(row) {
        return this.profiles[this.#valueAt(row, PROFILE)];
    }

    clockAt(row, nowMs) {
        return zoneClock(this.zones[this.#valueAt(row, ZONE)], nowMs);
    }

    #scheduleAt(row) {
        const [start, end] = [this.#valueAt(row - 1, STEPS_END), this.#valueAt(row, STEPS_END)];
        if (start === end) return null;
        return { steps: this.steps, start, end, dates: this.dateLists[this.#valueAt(row, DATES)], point: this.middle };
    }

    /** `{ openSpans, unknownSpans }`, or null for a place with no hours. */
    spansAt(row, nowMs) {
        const schedule = this.#scheduleAt(row);
        return schedule && spansOf(schedule, this.clockAt(row, nowMs));
    }

    /** Whether a category's scores hold at this time. */
    isScored(category, nowMs) {
        return this.#scoredUntil[CATEGORY_IDS.indexOf(category)] === endOfPeriod(nowMs);
    }

    /** By listing, the score of a category's places for a player at their door. A place that is shut has 0. */
    scoresAt(category, nowMs) {
        if (!this.isScored(category, nowMs)) this.score(category, nowMs);
        return this.#scores;
    }

    score(category, nowMs) {
        const untilMs = endOfPeriod(nowMs);
        const categoryIndex = CATEGORY_IDS.indexOf(category);
        const { starts, rows, merits } = this.listings;
        const zones = this.zones.map((zone) => {
            const clock = zoneClock(zone, untilMs);
            const moment = momentAt(
                { ...this.middle, utcOffsetMinutes: clock.offset },
                untilMs - SCORING_PERIOD_MS / 2,
            );
            return {
                clock,
                ifOpen: timelinessAt(category, moment, true),
                ifUnknown: timelinessAt(category, moment, false),
            };
        });

        for (let listing = starts[categoryIndex]; listing < starts[categoryIndex + 1]; listing += 1) {
            const row = rows[listing];
            const { clock, ifOpen, ifUnknown } = zones[this.#valueAt(row, ZONE)];
            const schedule = this.#scheduleAt(row);
            const isShut = schedule && !couldBeOpen(schedule, clock);
            const timelinessOf = schedule ? ifOpen : ifUnknown;
            this.#scores[listing] = isShut ? 0 : merits[listing] * timelinessOf(this.profileAt(row));
        }
        this.#scoredUntil[categoryIndex] = untilMs;
    }
}
