import assert from 'node:assert/strict';
import { readFile, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { loadPlaces } from '../../server/places/catalog.js';
import { writePlaceFile } from '../../server/places/placeFile.js';
import { readStarterRecords } from '../../server/places/starter.js';
import { catalogOf, northBy, placesAt } from '../support/placesAt.js';
import { createPlacesDir, placeRecord } from '../support/placesDir.js';

const namesIn = async (directory) =>
    placesAt(await loadPlaces(directory))
        .map(({ name }) => name)
        .sort();
const walkedIds = (catalog, category) => [...catalog.walk(category)].map(({ id }) => id);

test('a place comes back with every field, in any script, and with its hours in its own zone', async () => {
    const stored = {
        providerId: 'osm:way/7',
        name: '架空の "店" \\ 🍜',
        nameEn: 'Unreal </script> Noodles',
        lat: 43.7712345,
        lng: 142.3654321,
        address: 'Near Fableton',
        town: 'Fableton',
        types: ['restaurant', 'cuisine:ramen'],
        setting: 'indoor',
        priceLevel: 0,
        notable: true,
        chain: 'unreal',
        website: 'https://example.com/?a=1&b=2',
        phone: '+44 1632 960001',
    };
    const catalog = await catalogOf([{ ...stored, categories: ['feed_me'], hours: 'Fr 20:00-02:00' }]);
    assert.deepEqual(placesAt(catalog, { lat: 43.77, lng: 142.36 }), [
        {
            ...stored,
            id: 'osm:way/7',
            hoursText: ['Mon–Thu: Closed', 'Fri: 20:00–02:00', 'Sat–Sun: Closed'],
            openNow: true,
            openSpans: [[Date.parse('2027-01-08T20:00+09:00'), Date.parse('2027-01-09T02:00+09:00')]],
            utcOffsetMinutes: 540,
            fetchedAt: '2027-01-08T12:00:00.000Z',
        },
    ]);
});

test('one file follows the seasons and the sun for years, and keeps unknown hours unknown', async () => {
    const hours = ['Jun-Aug 10:00-20:00', 'Dec-Feb 10:00-20:00', 'sunrise-sunset', 'ask Bob'];
    const catalog = await catalogOf(hours.map((text) => placeRecord({ name: text, hours: text })));
    const openAt = (time) => {
        const places = placesAt(catalog, { nowMs: Date.parse(time) });
        return hours.map((text) => places.find(({ name }) => name === text).openNow);
    };
    assert.deepEqual(openAt('2027-01-08T18:00Z'), [false, true, false, null]);
    assert.deepEqual(openAt('2040-07-08T18:00Z'), [true, false, true, null]);
});

test('a missing folder serves the starter set alone', async () => {
    const catalog = await loadPlaces(join(await createPlacesDir([]), 'missing'));
    const starter = readStarterRecords().filter(({ categories }) => categories.includes('feed_me'));
    assert.ok(starter.length > 0);
    assert.deepEqual(walkedIds(catalog, 'feed_me').sort(), starter.map(({ providerId }) => providerId).sort());
});

test('regions add up, and a region of the same name replaces the old one', async () => {
    const directory = await createPlacesDir([placeRecord({ name: 'Old' })]);
    await writePlaceFile(directory, 'other', [placeRecord({ name: 'Neighbour' })]);
    assert.deepEqual(await namesIn(directory), ['Neighbour', 'Old']);

    await writePlaceFile(directory, 'fixture', [placeRecord({ name: 'New' })]);
    assert.deepEqual(await namesIn(directory), ['Neighbour', 'New']);
});

test('a write that fails leaves the folder as it was', async () => {
    const directory = await createPlacesDir([placeRecord({ name: 'Old' })]);
    await assert.rejects(writePlaceFile(directory, 'fixture', [placeRecord({ lat: NaN })]));
    assert.deepEqual(await readdir(directory), ['fixture.places']);
    assert.deepEqual(await namesIn(directory), ['Old']);
});

for (const larger of ['older', 'newer']) {
    test(`overlapping regions serve each place once, from the newer import, when the ${larger} is larger`, async () => {
        const regions = {
            older: [
                placeRecord({ providerId: 'osm:node/1', name: 'Former Name' }),
                placeRecord({ providerId: 'osm:node/2', name: 'cafe mirage', ...northBy(500) }),
                placeRecord({ providerId: 'osm:way/3', name: 'Clipped Short', ...northBy(-2500) }),
            ],
            newer: [
                placeRecord({ providerId: 'osm:node/1', name: 'Present Name' }),
                placeRecord({ providerId: 'osm:way/2', name: 'Café Mirage', ...northBy(515) }),
                placeRecord({ providerId: 'osm:way/3', name: 'Mapped Whole', ...northBy(2500) }),
            ],
        };
        regions[larger].push(placeRecord({ name: 'Only Here' }));
        const directory = await createPlacesDir(regions.older);
        await utimes(join(directory, 'fixture.places'), 1000, 1000);
        await writePlaceFile(directory, 'newer', regions.newer);
        assert.deepEqual(await namesIn(directory), ['Café Mirage', 'Mapped Whole', 'Only Here', 'Present Name']);
    });
}

test('an imported place replaces its starter twin, and no other', async () => {
    const [starter] = readStarterRecords();
    const [category] = starter.categories;
    const before = walkedIds(await catalogOf([]), category);
    const after = walkedIds(
        await catalogOf([{ ...starter, providerId: 'osm:node/1', lat: starter.lat + 0.003 }]),
        category,
    );
    assert.deepEqual(after.sort(), before.map((id) => (id === starter.providerId ? 'osm:node/1' : id)).sort());
});

const DAMAGE = {
    'is cut short': [(bytes) => bytes.subarray(0, -1), /damaged or cut short/],
    'has one byte changed': [(bytes) => bytes.fill(0, bytes.length - 50, bytes.length - 49), /damaged/],
    'is empty': [() => '', /not a place file/],
    'is something else': [() => 'lat,lng,name\n1,2,Somewhere\n', /not a place file/],
    'is of another version': [(bytes) => bytes.fill(99, 8, 9), /format 99/],
};

for (const [fault, [spoil, cause]] of Object.entries(DAMAGE)) {
    test(`a file that ${fault} is refused by name`, async () => {
        const directory = await createPlacesDir();
        const path = join(directory, 'fixture.places');
        await writeFile(path, spoil(await readFile(path)));
        await assert.rejects(loadPlaces(directory), ({ message }) => message.includes(path) && cause.test(message));
    });
}
