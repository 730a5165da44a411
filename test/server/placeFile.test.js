import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { copyFile, mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import * as v from 'valibot';
import { Place } from '../../rules/shapes.js';
import { encodePlaces } from '../../server/places/batch.js';
import { loadPlaces } from '../../server/places/catalog.js';
import { listRegions } from '../../server/places/folder.js';
import { createRegionWriter } from '../../server/places/regionWriter.js';
import { openStore } from '../../server/places/store.js';
import { catalogOf, importedIn, namesOf, northBy, placesAt } from '../support/placesAt.js';
import { createFolder, createPlacesDir, placeRecord, saveRegion } from '../support/placesDir.js';
import seededRandom from '../support/seededRandom.js';
import storedBy from '../support/storedBy.js';

const namesIn = async (directory) => namesOf(await importedIn(directory));

async function folderFrom(release) {
    const directory = createFolder();
    await copyFile(
        new URL(`../fixtures/fableton-${release}.places`, import.meta.url),
        join(directory, 'fableton.places'),
    );
    return directory;
}

test('a place comes back with every field, in any script, and with its hours in its own zone', async () => {
    const stored = {
        providerId: 'osm:way/7',
        formerIds: ['osm:node/7'],
        name: '架空の "店" \\\n🍜',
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
        foundedYear: 1959,
        updatedYear: 2026,
        website: 'https://example.com/?a=1&b=2',
        phone: '+44 1632 960001',
    };
    const catalog = await catalogOf([{ ...stored, categories: ['feed_me'], hours: 'Fr 20:00-02:00', scrap: true }]);
    const places = await placesAt(catalog, { lat: 43.77, lng: 142.36 });
    assert.deepEqual(places, [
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
    assert.deepEqual(v.parse(Place, places[0]), places[0]);
});

test('batches in any order make one region, in which every place is found by its id', async () => {
    const random = seededRandom(1);
    const records = Array.from({ length: 3000 }, () =>
        placeRecord({ lat: 56 + random() / 2, lng: 3 + random(), zone: 'UTC' }),
    );
    const directory = createFolder();
    const writer = createRegionWriter(directory, createFolder());
    for (const [from, to] of [
        [0, 1],
        [1, 1],
        [1, 2000],
        [2000, 3000],
    ])
        writer.add(structuredClone(encodePlaces(records.slice(from, to))));
    assert.equal(writer.finish({ name: 'mixed' }).region.count, 3000);

    assert.deepEqual(await namesIn(directory), namesOf(records));
    const store = await openStore(directory);
    for (const { providerId, name } of records) assert.equal(store.find(providerId).name, name);
    assert.equal(store.find('osm:node/0'), null);
});

test('a header gives the name, area, dates, source and count, and a lookup gives the raw hours and zone', async () => {
    const directory = createFolder();
    const about = {
        name: 'isles',
        dataDate: '2026-03-01T00:00:00.000Z',
        source: 'https://example.com/isles.osm.pbf',
        validators: { etag: '"1"' },
    };
    const { region } = saveRegion(directory, about, [
        placeRecord({ providerId: 'osm:node/1', lat: 1.36, lng: 172.95, hours: '09:00-17:00', rawHours: '9am-5pm' }),
        placeRecord({ lat: 1.9, lng: -157.4 }),
        { providerId: 'osm:node/2', lat: -2.8, lng: -171.7, isClosed: true },
    ]);
    const area = { west: 172.95, south: -2.8, east: -157.4, north: 1.9 };
    assert.deepEqual(region, { ...about, file: 'isles.places', area, count: 2, importedAt: region.importedAt });
    assert.deepEqual(listRegions(directory), { regions: [region], badFiles: [] });

    const { hours, rawHours, zone, region: name } = (await openStore(directory)).find('osm:node/1');
    assert.deepEqual([hours, rawHours, zone, name], ['09:00-17:00', '9am-5pm', 'Pacific/Tarawa', 'isles']);
    const undated = saveRegion(directory, { name: 'undated' }, [placeRecord()]).region;
    assert.equal(undated.dataDate, undated.importedAt);
});

test('an import replaces a region only when it has the same name and their areas overlap', async () => {
    const directory = createFolder();
    const save = (name, ...places) =>
        saveRegion(directory, { name }, places.map(placeRecord)).replaced.map(({ file }) => file);
    const [state, country] = [
        { lat: 33.7, lng: -84.4 },
        { lat: 41.7, lng: 44.8 },
    ];

    assert.deepEqual(save('georgia', { name: 'Peach', ...state }), []);
    assert.deepEqual(save('georgia', { name: 'Old Dumpling', ...country }), []);
    assert.deepEqual(save('Georgia', { name: 'Neighbour', ...country }), []);
    assert.deepEqual(save('georgia', { name: 'Fresh Bread', ...country, lat: 41.701 }), ['georgia-2.places']);
    assert.deepEqual(await namesIn(directory), ['Fresh Bread', 'Neighbour', 'Peach']);

    assert.deepEqual(save('isles', { lat: 1, lng: 173 }, { lat: 2, lng: -157 }), []);
    assert.deepEqual(save('isles', { lat: 1.5, lng: 30 }), []);
    assert.deepEqual(save('isles', { lat: 1.5, lng: -179 }), ['isles.places']);
    assert.deepEqual(save('isles', { lat: 1, lng: 20 }, { lat: 1, lng: 100 }, { lat: 2, lng: -170 }).sort(), [
        'isles-2.places',
        'isles.places',
    ]);
    assert.equal(listRegions(directory).regions.length, 4);
});

test("any name makes a plain file in the folder, and stays the region's name", async () => {
    const directory = createFolder();
    const names = ['../up', '.hidden', 'köln 東京', 'x'.repeat(400)];
    for (const name of names) saveRegion(directory, { name }, [placeRecord()]);
    assert.deepEqual(namesOf(listRegions(directory).regions), names);
    assert.deepEqual(
        (await readdir(directory)).filter((file) => file.startsWith('.')),
        [],
    );
});

test('a write that fails leaves the folder as it was', async () => {
    const directory = await createPlacesDir([placeRecord({ name: 'Old' })]);
    const before = await readFile(join(directory, 'fixture.places'));

    // Under a limit of 512 bytes a file, the one record can be spilled, and the disk fills in mid-draft.
    const script = `import { placeRecord, saveRegion } from '${new URL('../support/placesDir.js', import.meta.url)}';
        saveRegion(process.argv[1], { name: 'fixture', source: 'x'.repeat(5000) }, [placeRecord({ name: 'New' })]);`;
    const command = [
        'ulimit -f 1 && exec "$@"',
        'sh',
        process.execPath,
        '--input-type=module',
        '-e',
        script,
        directory,
    ];
    await assert.rejects(promisify(execFile)('sh', ['-c', ...command]), { stderr: /EFBIG[^]*finish/ });

    assert.deepEqual(await readdir(directory), ['fixture.places']);
    assert.deepEqual(await readFile(join(directory, 'fixture.places')), before);
});

test('a version-1 file opens whole', async () => {
    const catalog = await loadPlaces(await folderFrom('1.0.0'));
    const noodlesAt = async (time) => (await placesAt(catalog, { category: 'date_night', nowMs: Date.parse(time) }))[0];
    const { hoursText, openSpans, ...fields } = await noodlesAt('2027-01-08T12:00Z');
    assert.deepEqual(fields, {
        id: 'osm:node/1',
        providerId: 'osm:node/1',
        name: '架空ラーメン',
        nameEn: 'Unreal Noodles',
        lat: 56.5,
        lng: 3,
        address: '1 Fable Street, Fableton',
        town: 'Fableton',
        types: ['restaurant', 'cuisine:ramen'],
        setting: 'indoor',
        priceLevel: 1,
        notable: true,
        website: 'https://example.com/',
        phone: '+441632960001',
        utcOffsetMinutes: 0,
        fetchedAt: '2027-01-08T12:00:00.000Z',
        openNow: true,
    });
    assert.match(hoursText[0], /11:00–22:00/);
    assert.deepEqual(openSpans[0], [Date.parse('2027-01-08T11:00Z'), Date.parse('2027-01-08T22:00Z')]);
    assert.equal((await noodlesAt('2027-12-25T12:00Z')).openNow, false);

    assert.deepEqual(namesOf(await placesAt(catalog)), ['Café Mirage', 'Pretend Patty', '架空ラーメン']);
    const [park] = await placesAt(catalog, { category: 'touch_grass' });
    assert.deepEqual([park.name, park.openNow], ['Daydream Park', true]);
});

test('a version-2 file opens whole, and serves what release 1.2.0 served from it', async () => {
    const directory = await folderFrom('1.2.0');
    const catalog = await loadPlaces(directory);
    const [{ places: served }] = storedBy('1.2.0').dataOf('places:feed_me');
    const byId = (places) => Object.fromEntries(places.map((place) => [place.id, place]));
    assert.deepEqual(byId(await placesAt(catalog, { nowMs: Date.parse(served[0].fetchedAt) })), byId(served));

    const [park] = await placesAt(catalog, { category: 'touch_grass' });
    const [cathedral] = await placesAt(catalog, { category: 'big_brain' });
    assert.deepEqual([park.areaM2, cathedral.heightM, cathedral.maker], [40004, 60, 'Ann Onymous']);

    const [{ count, source, validators }] = listRegions(directory).regions;
    assert.deepEqual([count, new URL(source).pathname, validators.etag], [12, '/fableton.osm.pbf', '"1"']);
});

test('a version-1 file counts as the oldest, and an import of its name and area replaces it', async () => {
    const directory = await folderFrom('1.0.0');
    saveRegion(directory, { name: 'ancient', dataDate: '2005-01-01' }, [
        placeRecord({ providerId: 'osm:node/1', name: 'Renamed' }),
    ]);
    assert.deepEqual(await namesIn(directory), ['Café Mirage', 'Daydream Park', 'Pretend Patty', 'Renamed']);

    const [{ name, dataDate, count }] = saveRegion(directory, { name: 'fableton' }, [
        placeRecord({ name: 'New' }),
    ]).replaced;
    assert.deepEqual([name, dataDate, count], ['fableton', null, 4]);
    assert.deepEqual(await namesIn(directory), ['New', 'Renamed']);
});

test('each file that cannot be read is named with its reason, and the rest is served', async () => {
    const directory = await createPlacesDir([placeRecord({ name: 'Whole' })]);
    const good = await readFile(join(directory, 'fixture.places'));
    const old = await readFile(join(await folderFrom('1.0.0'), 'fableton.places'));
    const FILES = {
        '._fixture.places': ['\0\x05\x16\x07\0\x02\0\0Mac OS X', /not a place file/],
        'empty.places': ['', /not a place file/],
        'short.places': [good.subarray(0, -1), /cut short/],
        'stub.places': [good.subarray(0, 30), /cut short/],
        'changed.places': [Buffer.from(good).fill(0, 40, 41), /damaged/],
        'huge.places': [Buffer.from(good).fill(255, 12, 16), /damaged/],
        'later.places': [Buffer.from(good).fill(99, 8, 9), /format 99/],
        'old.places': [old.subarray(0, -1), /cut short/],
    };
    for (const [name, [bytes]] of Object.entries(FILES)) await writeFile(join(directory, name), bytes);
    await writeFile(join(directory, 'notes.txt'), 'Not ours, and not a fault.');
    await mkdir(join(directory, 'folder.places'));

    const { badFiles } = listRegions(directory);
    assert.deepEqual(namesOf(badFiles), [...Object.keys(FILES), 'folder.places'].sort());
    for (const { name, reason } of badFiles) assert.match(reason, FILES[name]?.[1] ?? /not a file/);
    assert.deepEqual(await namesIn(directory), ['Whole']);

    saveRegion(directory, { name: 'short' }, [placeRecord()]);
    assert.ok(!namesOf(listRegions(directory).badFiles).includes('short.places'));
});

test("damage among a file's places costs only their cell, and is reported once it is met", async () => {
    const directory = await createPlacesDir([
        placeRecord({ name: 'Whole' }),
        placeRecord({ name: 'Spoilt', ...northBy(15000) }),
    ]);
    const bytes = await readFile(join(directory, 'fixture.places'));
    bytes.write('Spilts', bytes.indexOf('Spoilt'));
    await writeFile(join(directory, 'fixture.places'), bytes);

    const catalog = await loadPlaces(directory);
    assert.deepEqual(namesOf(await placesAt(catalog, { radius: 20000 })), ['Whole']);
    await catalog.refresh();
    assert.deepEqual(catalog.summary().badFiles, [{ name: 'fixture.places', reason: 'It is damaged or cut short.' }]);
});
