import assert from 'node:assert/strict';
import { mkdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { loadPlaces } from '../../server/places/catalog.js';
import { spawnBackend } from '../support/backend.js';
import { namesOf, placesAt } from '../support/placesAt.js';
import {
    FIXTURE_POINT,
    createFolder,
    createPlacesDir,
    placeRecord,
    placeRecords,
    saveRegion,
} from '../support/placesDir.js';

const SEARCH = `/places?${new URLSearchParams({ ...FIXTURE_POINT, radius: 3000, category: 'feed_me' })}`;
const TIMBUKTU = { lat: 16.7735, lng: -3.0074 };

test(
    'a running backend follows its folder, fails no request, and says what it serves',
    { timeout: 120_000 },
    async (t) => {
        const directory = join(createFolder(), 'places');
        const api = await spawnBackend(t, 'dev/server.js', { PLACES_DIR: directory, RATE_LIMIT_PER_MINUTE: 1e6 });
        async function untilServed(...names) {
            for (;;) {
                const { status, body } = await api.get(SEARCH);
                assert.equal(status, 200);
                if (isDeepStrictEqual(namesOf(body.places), names)) return;
                await setTimeout(20, null, { signal: t.signal });
            }
        }
        async function health() {
            const { regions, places, badFiles } = (await api.get('/health')).body;
            return [regions, places, badFiles];
        }
        const nearestGame = async () => (await api.get('/coverage?lat=18&lng=-3&category=feed_me')).body.towns[0].name;
        assert.deepEqual(await health(), [0, 0, 0]);
        assert.notEqual(await nearestGame(), 'Timbuktu');

        await mkdir(directory);
        saveRegion(directory, { name: 'mali' }, placeRecords(4, TIMBUKTU));
        saveRegion(directory, { name: 'town' }, [placeRecord({ name: 'First' })]);
        await untilServed('First');
        assert.deepEqual(await health(), [2, 5, 0]);
        assert.equal(await nearestGame(), 'Timbuktu');

        saveRegion(directory, { name: 'town' }, [placeRecord({ name: 'Second' })]);
        saveRegion(directory, { name: 'suburb' }, [placeRecord({ name: 'Third' })]);
        await untilServed('Second', 'Third');

        await writeFile(join(directory, '._town.places'), 'Left by a Mac');
        await truncate(join(directory, 'suburb.places'), 100);
        await untilServed('Second');
        assert.deepEqual(await health(), [2, 5, 2]);

        await rm(directory, { recursive: true });
        await untilServed();

        const { output } = await api.stop();
        assert.ok(
            output.includes(`Serving 0 regions with 0 places from PLACES_DIR (${directory}, which does not exist)`),
        );
        assert.ok(output.includes(`Serving 2 regions with 5 places from PLACES_DIR (${directory})`));
        assert.deepEqual(output.match(/Cannot read \S+/g).sort(), [
            'Cannot read "._town.places"',
            'Cannot read "suburb.places"',
        ]);
    },
);

test('searches that overlap a change get the old places or the new, and then only the new', async () => {
    const directory = await createPlacesDir([placeRecord({ name: 'Edition 0' })]);
    const catalog = await loadPlaces(directory);
    for (let edition = 1; edition < 20; edition += 1) {
        saveRegion(directory, { name: 'fixture' }, [placeRecord({ name: `Edition ${edition}` })]);
        const [before, , during] = await Promise.all([placesAt(catalog), catalog.refresh(), placesAt(catalog)]);
        assert.deepEqual([before.length, during.length], [1, 1]);
        // Every other round begins with nothing cached.
        if (edition % 2) assert.deepEqual(namesOf(await placesAt(catalog)), [`Edition ${edition}`]);
    }
});
