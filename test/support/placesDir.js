import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zoneOf } from '../../server/hours/zones.js';
import { encodePlaces } from '../../server/places/batch.js';
import { createRegionWriter } from '../../server/places/regionWriter.js';

/** The middle of the made-up town of Fableton, in the North Sea: far from real places, and on UTC all year. */
export const FIXTURE_POINT = { lat: 56.5, lng: 3 };

/** At least ten places with no hours in each category, all within 3 km of FIXTURE_POINT, and some that never shut. */
export const FIXTURE_PLACES = JSON.parse(readFileSync(new URL('../fixtures/places.json', import.meta.url)));

let recordsMade = 0;

/** A made-up restaurant at FIXTURE_POINT, with a name and id of its own. */
export function placeRecord(fields) {
    recordsMade += 1;
    return {
        providerId: `osm:node/${1000000 + recordsMade}`,
        name: `Figment${recordsMade}`,
        ...FIXTURE_POINT,
        address: 'Near Fableton',
        town: 'Fableton',
        categories: ['feed_me'],
        types: ['restaurant'],
        setting: 'indoor',
        priceLevel: null,
        ...fields,
    };
}

export const placeRecords = (length, fields) => Array.from({ length }, () => placeRecord(fields));

const directories = [];
process.on('exit', () => directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })));

/** A new, empty folder, which is deleted when the process ends. */
export function createFolder() {
    directories.push(mkdtempSync(join(tmpdir(), 'whimbout-places-')));
    return directories.at(-1);
}

/** Saves records as an import would. `about` has the region's `name`, and may have its `dataDate` and source. */
export function saveRegion(directory, about, records) {
    const scratchDir = createFolder();
    const writer = createRegionWriter(directory, scratchDir);
    writer.add(
        encodePlaces(records.map((record) => (record.zone ? record : { ...record, zone: zoneOf(record, () => []) }))),
    );
    const saved = writer.finish(about);
    rmSync(scratchDir, { recursive: true });
    return saved;
}

/** A new PLACES_DIR that holds these records as the region "fixture". */
export async function createPlacesDir(records = FIXTURE_PLACES) {
    const directory = createFolder();
    saveRegion(directory, { name: 'fixture' }, records);
    return directory;
}
