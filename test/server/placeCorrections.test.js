import assert from 'node:assert/strict';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { loadPlaces } from '../../server/places/catalog.js';
import { deleteCorrection, readCorrections, saveCorrection } from '../../server/places/corrections.js';
import { readStarterRecords } from '../../server/places/starter.js';
import { openStore } from '../../server/places/store.js';
import { namesOf, northBy, placesAt } from '../support/placesAt.js';
import { FIXTURE_POINT, createFolder, createPlacesDir, placeRecord, saveRegion } from '../support/placesDir.js';

const [starter] = readStarterRecords();
const AT_STARTER = { lat: starter.lat, lng: starter.lng, radius: 1, category: starter.categories[0] };

async function servedFolder(records) {
    const directory = await createPlacesDir(records);
    const catalog = await loadPlaces(directory);
    return {
        directory,
        catalog,
        fix: async (id, changes) =>
            saveCorrection(directory, createFolder(), (await openStore(directory)).find(id), changes),
        served: (query) => catalog.refresh().then(() => placesAt(catalog, query)),
    };
}

test('a running catalog serves corrected hours, name and kind, hides a place, and undoes it all', async () => {
    const place = placeRecord({ name: 'Mirage', hours: '24/7' });
    const { directory, fix, served } = await servedFolder([place]);
    assert.equal((await served())[0].openNow, true);

    await fix(place.providerId, { hours: '18:00-23:00', name: 'Oasis' });
    const [{ name, openNow, hoursText }] = await served();
    assert.deepEqual([name, openNow], ['Oasis', false]);
    assert.match(hoursText[0], /18:00–23:00/);

    await fix(place.providerId, { kind: 'bar' });
    assert.deepEqual([await served(), namesOf(await served({ category: 'night_moves' }))], [[], ['Oasis']]);

    await fix(place.providerId, { hide: true });
    assert.deepEqual(await served({ category: 'night_moves' }), []);
    assert.equal((await openStore(directory)).find(place.providerId).name, 'Mirage');

    for (const correction of (await readCorrections(directory)).all) await deleteCorrection(directory, correction);
    assert.deepEqual(namesOf(await served()), ['Mirage']);
});

test('a moved place is served once, from its latest point, even in a cell that was empty', async () => {
    const place = placeRecord();
    const { fix, served } = await servedFolder([place]);
    for (const metres of [300, -900, 0]) {
        const point = { ...FIXTURE_POINT, ...northBy(metres) };
        await fix(place.providerId, { point });
        assert.deepEqual(
            (await served()).map(({ lat }) => lat),
            [point.lat],
        );
        assert.equal((await served({ ...point, radius: 5 })).length, 1);
    }
});

test('a correction outlives later imports and twins, and travels with a copy of the folder', async () => {
    const { directory, fix, served } = await servedFolder([placeRecord()]);
    await fix(starter.providerId, { name: 'Renamed' });
    assert.deepEqual(namesOf(await served(AT_STARTER)), ['Renamed']);

    for (const providerId of ['osm:node/1', 'osm:way/1']) {
        saveRegion(directory, { name: 'city' }, [{ ...starter, providerId }]);
        assert.deepEqual(
            (await served(AT_STARTER)).map(({ id, name }) => [id, name]),
            [[providerId, 'Renamed']],
        );
    }

    const copy = createFolder();
    await cp(directory, copy, { recursive: true });
    assert.deepEqual(namesOf(await placesAt(await loadPlaces(copy), AT_STARTER)), ['Renamed']);

    await fix('osm:way/1', { hide: true });
    await rm(join(directory, 'city.places'));
    assert.deepEqual(await served(AT_STARTER), []);
});

test('a correction follows a place that the map draws again under a new id, and not its neighbour', async () => {
    const [gone, moved] = [placeRecord({ name: 'Mirage' }), placeRecord({ name: 'Oasis' })];
    const { directory, fix, served } = await servedFolder([gone, moved]);
    const point = { ...FIXTURE_POINT, ...northBy(-900) };
    await fix(gone.providerId, { hide: true });
    await fix(moved.providerId, { point });

    saveRegion(directory, { name: 'fixture' }, [
        placeRecord({ name: 'The Mirage', ...northBy(-10) }),
        placeRecord({ name: 'Oasis', ...northBy(10) }),
        placeRecord({ name: 'Next Door' }),
    ]);
    assert.deepEqual(namesOf(await served()), ['Next Door', 'Oasis']);
    assert.deepEqual(namesOf(await served({ ...point, radius: 5 })), ['Oasis']);
});

test('a correction that is cut short is reported, and is served once it is whole', async () => {
    const place = placeRecord();
    const { directory, catalog, fix, served } = await servedFolder([place]);
    await fix(place.providerId, { hide: true });
    const [{ file }] = (await readCorrections(directory)).all;
    const whole = await readFile(join(directory, file));

    await writeFile(join(directory, file), whole.subarray(0, 20));
    assert.deepEqual([(await served()).length, namesOf(catalog.summary().badFiles)], [1, [file]]);
    await writeFile(join(directory, file), whole);
    assert.deepEqual([await served(), catalog.summary().badFiles], [[], []]);
});
