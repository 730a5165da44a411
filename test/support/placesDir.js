import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writePlaceFile } from '../../server/places/placeFile.js';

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

/** A new PLACES_DIR that holds these records as the region "fixture". It is deleted when the process ends. */
export async function createPlacesDir(records = FIXTURE_PLACES) {
    const directory = mkdtempSync(join(tmpdir(), 'whimbout-places-'));
    directories.push(directory);
    await writePlaceFile(directory, 'fixture', records);
    return directory;
}
