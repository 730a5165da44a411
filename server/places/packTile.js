// Turns one cell's records into what requests are answered from (Tile.js): finished JSON, and flat columns about it.
import { crc32 } from 'node:zlib';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { MUST_HAVE_IDS, hasAll } from '../../rules/mustHaves.js';
import { meritOf, profileKey } from '../../rules/suitability.js';
import { middleOfCell } from './grid.js';
import { PLACE_FIELDS, pickFields } from './record.js';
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

/** It lacks the closing brace, since an answer adds the fields that depend on the time. */
function jsonOf(record) {
    const place = pickFields(record, PLACE_FIELDS);
    place.id = record.providerId;
    place.priceLevel ??= null;
    place.hoursText = record.hoursText;
    return JSON.stringify(place).slice(0, -1);
}

function packSchedules(records) {
    const { ids, values } = numbered(records.map(({ schedule }) => schedule));
    const stepLists = values.map((schedule) =>
        schedule ? [...schedule.steps.slice(schedule.start, schedule.end)] : [],
    );
    return {
        ids,
        steps: new Int32Array(stepLists.flat()),
        starts: startsOf(stepLists.map((steps) => steps.length)),
        dates: values.map((schedule) => (schedule?.dates.length > 1 ? schedule.dates : null)),
    };
}

export function packTile(cell, records, year) {
    const texts = records.map(jsonOf);
    const vectors = new Int32Array(3 * records.length);
    records.forEach((record, row) => vectors.set(toVector(record).map(Math.round), 3 * row));
    const rowLists = CATEGORY_IDS.map((id) =>
        [...records.keys()].filter((row) => records[row].categories.includes(id)),
    );
    const meritLists = rowLists.map((rows, at) => rows.map((row) => meritOf(records[row], CATEGORY_IDS[at], year)));

    return {
        middle: middleOfCell(cell),
        json: new TextEncoder().encode(texts.join('')),
        jsonStarts: startsOf(texts.map((text) => Buffer.byteLength(text))),
        vectors,
        chains: new Int32Array(records.map(({ chain }) => (chain ? crc32(chain) : 0))),
        mustHaves: new Uint8Array(
            records.map((record) => mustHaveBits(MUST_HAVE_IDS.filter((id) => hasAll(record, [id])))),
        ),
        profiles: numbered(records.map((record) => `${profileKey(record)} ${Boolean(record.notable)}`)),
        zones: numbered(records.map(({ zone }) => zone)),
        schedules: packSchedules(records),
        // A listing is a place in one of its categories. They run category by category.
        listings: {
            starts: startsOf(rowLists.map((rows) => rows.length)),
            rows: new Uint32Array(rowLists.flat()),
            merits: new Float32Array(meritLists.flat()),
        },
    };
}
