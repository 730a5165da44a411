// Turns place records into what a region is served from: finished JSON, and flat tables that point into it.
import { crc32 } from 'node:zlib';
import zoneAt from '@photostructure/tz-lookup';
import KDBush from 'kdbush';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { compileHours } from '../hours/compile.js';
import { DATES, STEP_SIZE } from '../hours/steps.js';
import { sortOf } from './sample.js';
import { UNITS_PER_DEGREE, boundsOf, toVector } from './sphere.js';

const PLACES_PER_CHUNK = 2000;

/** Numbers each distinct value, in order of first sight. */
function numbering(values = []) {
    const numbers = new Map(values.map((value, number) => [value, number]));
    function numberOf(value) {
        if (!numbers.has(value)) numbers.set(value, values.push(value) - 1);
        return numbers.get(value);
    }
    return { values, numberOf };
}

function indexOf(records) {
    const index = new KDBush(records.length, undefined, Int32Array);
    for (const { lat, lng } of records) {
        index.add(Math.round(lng * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE));
    }
    return index.finish();
}

/** A place's JSON without its closing brace, since an answer adds the fields that depend on the time. */
function storedJson(record, hours) {
    const { providerId, name, nameEn, lat, lng, address, town, types, setting, notable, chain, website, phone } =
        record;
    return JSON.stringify({
        id: providerId,
        providerId,
        name,
        nameEn,
        lat,
        lng,
        address,
        town,
        types,
        setting,
        priceLevel: record.priceLevel ?? null,
        notable,
        chain,
        website,
        phone,
        hoursText: hours?.lines ?? null,
    }).slice(0, -1);
}

function categoryTable(records, category) {
    const slots = [];
    records.forEach(({ categories }, slot) => categories.includes(category) && slots.push(slot));
    return { slots: Uint32Array.from(slots), index: indexOf(slots.map((slot) => records[slot])).data };
}

/** A place's slot is its row in every table. Slots follow the index's order, so neighbours lie together in memory. */
export function buildRegion(unordered) {
    const records = Array.from(indexOf(unordered).ids, (id) => unordered[id]);
    const count = records.length;
    const [zones, sorts, dates, chains] = [numbering(), numbering(), numbering(['']), numbering([undefined])];
    const columns = {
        vectors: new Int32Array(3 * count),
        idHashes: new Uint32Array(count),
        zoneIds: new Uint16Array(count),
        sortIds: new Uint16Array(count),
        chainIds: new Uint32Array(count),
        jsonStarts: new Uint32Array(count + 1),
        stepStarts: new Uint32Array(count + 1),
    };
    const steps = [];

    function addPlace(record, slot) {
        const hours = record.hours ? compileHours(record.hours) : null;
        const json = storedJson(record, hours);
        hours?.steps.forEach((cell, at) =>
            steps.push(at % STEP_SIZE === DATES ? dates.numberOf(hours.dates[cell]) : cell),
        );
        columns.vectors.set(toVector(record).map(Math.round), 3 * slot);
        columns.idHashes[slot] = crc32(record.providerId);
        columns.zoneIds[slot] = zones.numberOf(zoneAt(record.lat, record.lng));
        columns.sortIds[slot] = sorts.numberOf(sortOf(record, hours));
        columns.chainIds[slot] = chains.numberOf(record.chain);
        columns.jsonStarts[slot + 1] = columns.jsonStarts[slot] + Buffer.byteLength(json);
        columns.stepStarts[slot + 1] = steps.length;
        return json;
    }

    const jsonChunks = [];
    for (let first = 0; first < count; first += PLACES_PER_CHUNK) {
        const batch = records.slice(first, first + PLACES_PER_CHUNK);
        jsonChunks.push(Buffer.from(batch.map((record, offset) => addPlace(record, first + offset)).join('')));
    }

    const tables = {
        ...columns,
        bounds: boundsOf(columns.vectors),
        steps: Int32Array.from(steps),
        zones: zones.values,
        dates: dates.values,
        chains: chains.values,
        sortCount: sorts.values.length,
        categories: CATEGORY_IDS.map((id) => ({ id, ...categoryTable(records, id) })),
    };
    return { tables, jsonChunks };
}
