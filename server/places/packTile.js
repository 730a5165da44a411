// Turns one cell's records into what requests are answered from (Tile.js): finished JSON, and flat columns about it.
import { crc32 } from 'node:zlib';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { MUST_HAVES, MUST_HAVE_IDS } from '../../rules/mustHaves.js';
import { meritOf, profileKey } from '../../rules/suitability.js';
import { middleOfCell } from './grid.js';
import { concatenated } from './lists.js';
import { placeOf, scheduleOf } from './record.js';
import { mustHaveBits } from './Tile.js';
import { toVector } from './vector.js';

/** The distinct values, and for each of those given its place among them. */
function numbered(values) {
    const numbers = new Map();
    const ids = new Uint32Array(values.length);
    values.forEach((value, at) => {
        if (!numbers.has(value)) numbers.set(value, numbers.size);
        ids[at] = numbers.get(value);
    });
    return { ids, values: [...numbers.keys()] };
}

/** Where each of some lengths starts when they are laid end to end, and then where the last one ends. */
function startsOf(lengths) {
    const starts = new Uint32Array(lengths.length + 1);
    lengths.forEach((length, at) => (starts[at + 1] = starts[at] + length));
    return starts;
}

function packSchedules(schedules) {
    const { ids, values } = numbered(schedules);
    const stepLists = values.map((schedule) => schedule?.steps.slice(schedule.start, schedule.end) ?? []);
    return {
        ids,
        steps: concatenated(Int32Array, stepLists),
        starts: startsOf(stepLists.map((steps) => steps.length)),
        dates: values.map((schedule) => (schedule?.dates.length > 1 ? schedule.dates : null)),
    };
}

/** A listing is a place in one of its categories. They run category by category. */
function packListings(records, places, year) {
    const rowLists = CATEGORY_IDS.map(() => []);
    records.forEach(({ categories }, row) => categories.forEach((id) => rowLists[CATEGORY_IDS.indexOf(id)].push(row)));
    const meritLists = rowLists.map((rows, at) => rows.map((row) => meritOf(places[row], CATEGORY_IDS[at], year)));
    return {
        starts: startsOf(rowLists.map((rows) => rows.length)),
        rows: concatenated(Uint32Array, rowLists),
        merits: concatenated(Float32Array, meritLists),
    };
}

export function packTile(cell, records, year) {
    const places = records.map(placeOf);
    // An answer adds the fields that depend on the time, and then the closing brace.
    const texts = places.map((place) => JSON.stringify(place).slice(0, -1));
    const mustHavesOf = (place) => mustHaveBits(MUST_HAVE_IDS.filter((id) => MUST_HAVES[id].passes(place)));
    return {
        middle: middleOfCell(cell),
        json: new TextEncoder().encode(texts.join('')),
        jsonStarts: startsOf(texts.map((text) => Buffer.byteLength(text))),
        vectors: concatenated(Int32Array, places.map(toVector)),
        chains: new Int32Array(places.map(({ chain }) => (chain ? crc32(chain) : 0))),
        mustHaves: new Uint8Array(places.map(mustHavesOf)),
        profiles: numbered(places.map((place) => `${profileKey(place)} ${Boolean(place.notable)}`)),
        zones: numbered(records.map(({ zone }) => zone)),
        schedules: packSchedules(records.map(scheduleOf)),
        listings: packListings(records, places, year),
    };
}
