// Turns one cell's records into what requests are answered from (Tile.js): finished JSON, and a table about it.
import { crc32 } from 'node:zlib';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { MUST_HAVES, MUST_HAVE_IDS } from '../../rules/mustHaves.js';
import { meritOf } from '../../rules/suitability/merit.js';
import { middleOfCell } from './grid.js';
import { profileKeyOf } from './profiles.js';
import { placeOf, scheduleOf } from './record.js';
import { CHAIN, DATES, JSON_END, MUST_HAVE_BITS, PROFILE, ROW_SIZE, STEPS_END, X, ZONE, mustHaveBits } from './Tile.js';
import { toVector } from './vector.js';

/** Numbers keys in order of first sight, and keeps in `values` what came with each. */
function numbering() {
    const numbers = new Map();
    const values = [];
    function numberOf(key, value = key) {
        if (!numbers.has(key)) numbers.set(key, values.push(value) - 1);
        return numbers.get(key);
    }
    return { values, numberOf };
}

/** A listing is a place in one of its categories. They run category by category, each from its index in `starts`. */
function packListings(records, places, year) {
    const [starts, rows, merits] = [[0], [], []];
    for (const category of CATEGORY_IDS) {
        records.forEach(({ categories }, row) => {
            if (!categories.includes(category)) return;
            rows.push(row);
            merits.push(meritOf(places[row], category, year));
        });
        starts.push(rows.length);
    }
    return { starts, rows: new Uint32Array(rows), merits: new Float32Array(merits) };
}

export function packTile(cell, records, year) {
    const places = records.map(placeOf);
    const table = new Int32Array(places.length * ROW_SIZE);
    const [profiles, zones, dateLists] = [numbering(), numbering(), numbering()];
    const steps = [];
    let jsonEnd = 0;

    const texts = places.map((place, row) => {
        // An answer adds the fields that depend on the time, and then the closing brace.
        const text = JSON.stringify(place).slice(0, -1);
        const profile = profileKeyOf(place);
        const schedule = scheduleOf(records[row]);
        if (schedule) steps.push(...schedule.steps.slice(schedule.start, schedule.end));
        jsonEnd += Buffer.byteLength(text);

        const at = row * ROW_SIZE;
        table.set(toVector(place), at + X);
        table[at + MUST_HAVE_BITS] = mustHaveBits(MUST_HAVE_IDS.filter((id) => MUST_HAVES[id].passes(place)));
        table[at + CHAIN] = place.chain ? crc32(place.chain) : 0;
        table[at + PROFILE] = profiles.numberOf(profile, [profile, row]);
        table[at + ZONE] = zones.numberOf(records[row].zone);
        table[at + DATES] = schedule ? dateLists.numberOf(schedule.dates.join(';'), schedule.dates) : 0;
        table[at + JSON_END] = jsonEnd;
        table[at + STEPS_END] = steps.length;
        return text;
    });

    return {
        middle: middleOfCell(cell),
        json: new TextEncoder().encode(texts.join('')),
        table,
        steps: new Int32Array(steps),
        profiles: profiles.values,
        zones: zones.values,
        dateLists: dateLists.values,
        listings: packListings(records, places, year),
    };
}
