import assert from 'node:assert/strict';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { kindOf } from '../../rules/kinds.js';
import { readStarterRecords } from '../../server/places/starter.js';
import { openStore } from '../../server/places/store.js';
import { importedIn, namesOf, northBy } from '../support/placesAt.js';
import { createFolder, createPlacesDir, placeRecord, saveRegion } from '../support/placesDir.js';

const STARTERS = readStarterRecords();
const idsOf = (records) => Array.from(records, ({ providerId }) => providerId).sort();

/** The older data is imported last, into the file with the later time and the earlier name. */
async function overlapping(older, newer) {
    const directory = createFolder();
    saveRegion(directory, { name: 'b', dataDate: '2026-06-01' }, newer.map(placeRecord));
    saveRegion(directory, { name: 'a', dataDate: '2024-06-01' }, older.map(placeRecord));
    await utimes(join(directory, 'b.places'), 1000, 1000);
    return directory;
}

// FIXTURE_POINT is a corner of four cells, so a place to its south lies in another cell than one to its north.
test('overlapping regions serve each place once, from the newer map data', async () => {
    const directory = await overlapping(
        [
            { providerId: 'osm:node/1', name: 'Former Name' },
            { providerId: 'osm:node/2', name: 'cafe mirage', ...northBy(-10) },
            { providerId: 'osm:way/3', name: 'Clipped Short', ...northBy(-25000) },
            { name: 'Only Older' },
        ],
        [
            { providerId: 'osm:node/1', name: 'Present Name' },
            { providerId: 'osm:way/2', name: 'Café Mirage', ...northBy(10) },
            { providerId: 'osm:way/3', name: 'Mapped Whole', ...northBy(2500) },
            { name: 'Just Opened' },
        ],
    );
    assert.deepEqual(namesOf(await importedIn(directory)), [
        'Café Mirage',
        'Just Opened',
        'Mapped Whole',
        'Only Older',
        'Present Name',
    ]);

    const store = await openStore(directory);
    const { providerId, formerIds, region } = store.find('osm:node/2');
    assert.deepEqual([providerId, formerIds, region], ['osm:way/2', ['osm:node/2'], 'b']);
    assert.equal(store.find('osm:node/1').formerIds, undefined);
});

test('a place that the newer region marks closed is not served, and one that has reopened is', async () => {
    const directory = await overlapping(
        [
            { providerId: 'osm:node/1', name: 'Same Id' },
            { providerId: 'osm:node/2', name: 'Drawn Again' },
            { providerId: 'osm:node/3', name: 'Reopened', isClosed: true },
            { providerId: 'osm:node/4', name: 'Moved Along' },
            { name: 'Next Door' },
        ],
        [
            { providerId: 'osm:node/1', name: undefined, types: [], categories: undefined, isClosed: true },
            { providerId: 'osm:way/2', name: 'Drawn Again', isClosed: true, ...northBy(-15) },
            { providerId: 'osm:node/3', name: 'Reopened' },
            { providerId: 'osm:way/4', name: 'Moved Along', isClosed: true },
            { providerId: 'osm:way/5', name: 'Moved Along', ...northBy(80) },
        ],
    );
    assert.deepEqual(namesOf(await importedIn(directory)), ['Moved Along', 'Next Door', 'Reopened']);
    const store = await openStore(directory);
    assert.deepEqual([store.find('osm:node/1'), store.find('osm:node/2')], [null, null]);
    assert.equal(store.find('osm:node/4').providerId, 'osm:way/5');
});

test('a missing folder serves the starter set alone', async () => {
    const store = await openStore(join(createFolder(), 'missing'));
    assert.ok(STARTERS.length > 0);
    assert.deepEqual(idsOf(store.walk()), idsOf(STARTERS));
});

const starter = STARTERS.find(
    (record) =>
        record.types.length > 1 && record.priceLevel > kindOf(record).priceLevel && !record.address.startsWith('Near '),
);
const twin = placeRecord({
    providerId: 'osm:node/1',
    name: starter.name,
    lat: starter.lat + 0.003,
    lng: starter.lng,
    types: [starter.types[0]],
    categories: [starter.categories[0]],
    priceLevel: kindOf(starter).priceLevel,
    hours: '24/7',
});

test('an imported place replaces its starter twin, and no other, and keeps what the starter set knew', async () => {
    const store = await openStore(await createPlacesDir([twin]));
    assert.deepEqual(idsOf(store.walk()), idsOf(STARTERS.map((record) => (record === starter ? twin : record))));

    const served = store.find(starter.providerId);
    assert.deepEqual(served.formerIds, [starter.providerId]);
    for (const field of ['providerId', 'lat', 'hours']) assert.equal(served[field], twin[field]);
    for (const field of ['categories', 'types', 'priceLevel', 'address'])
        assert.deepEqual(served[field], starter[field]);
});

test("a place that is mapped only as an attraction takes its starter twin's kind, door and categories", async () => {
    const { name, lat, lng, providerId } = STARTERS.find(({ types }) => types[0] === 'cathedral');
    const mapped = { name, lat, lng, types: ['curiosity'], categories: ['get_weird'], setting: 'outdoor' };
    const { types, setting, categories } = (await openStore(await createPlacesDir([placeRecord(mapped)]))).find(
        providerId,
    );
    assert.deepEqual([types[0], setting, categories], ['cathedral', 'indoor', ['big_brain']]);
});

test("a casino's restaurant is not known for its roulette", async () => {
    const { name, lat, lng, providerId } = STARTERS.find(({ types, knownFor }) => types[0] === 'casino' && knownFor);
    const store = await openStore(await createPlacesDir([placeRecord({ name, lat, lng, types: ['restaurant'] })]));
    assert.deepEqual([store.find(providerId).types[0], store.find(providerId).knownFor], ['restaurant', undefined]);
});

test('a starter place that an import marks closed, or shows as an empty unit, is not served', async () => {
    for (const types of [twin.types, []]) {
        const store = await openStore(await createPlacesDir([{ ...twin, types, isClosed: true }]));
        assert.deepEqual(idsOf(store.walk()), idsOf(STARTERS.filter((record) => record !== starter)));
    }
});
