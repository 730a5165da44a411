import assert from 'node:assert/strict';
import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { operatorFolder, runScript } from '../support/commands.js';
import { placeRecords, saveRegion } from '../support/placesDir.js';

const VERSION_1 = new URL('../fixtures/fableton-1.0.0.places', import.meta.url);

async function twoGeorgias(t) {
    const folder = await operatorFolder(t);
    await mkdir(folder.placesDir);
    const about = { name: 'georgia', dataDate: '2026-03-04T00:00:00Z', source: '/maps/georgia.osm.pbf' };
    saveRegion(folder.placesDir, about, placeRecords(3, { lat: 33.75, lng: -84.39 }));
    saveRegion(folder.placesDir, about, placeRecords(2, { lat: 41.69, lng: 44.8 }));
    return folder;
}

test("places:list gives each region's count, date, area and source, and names a file that it cannot read", async (t) => {
    const { at, run } = await twoGeorgias(t);
    await copyFile(VERSION_1, at('places', 'fableton.places'));
    await writeFile(at('places', 'cut.places'), 'WHIM');

    const { status, stdout, stderr } = await run('places:list');
    assert.equal(status, 0);
    assert.match(
        stdout,
        /^georgia +3 +2026-03-04 +33.75,-84.39 to 33.75,-84.39 +georgia.places +\/maps\/georgia.osm.pbf$/m,
    );
    assert.match(stdout, /^fableton +\d+ +unknown +56\.\d\d,.* unknown$/m);
    assert.match(stdout, /^3 regions with \d+ places/m);
    assert.match(stderr, /Cannot read "cut.places"/);
});

test('a mistyped PLACES_DIR is pointed out', async (t) => {
    const { run } = await operatorFolder(t);
    assert.match((await run('places:list')).stdout, /^0 regions .* which does not exist/);
    assert.match((await run('places:refresh')).stderr, /does not exist/);
});

test('places:remove takes a name or a file, and removes nothing while any is in doubt', async (t) => {
    const { placesDir, run } = await twoGeorgias(t);
    assert.match((await run('places:remove', 'georgia')).stderr, /Name one file: georgia-2.places, georgia.places/);
    assert.match((await run('places:remove', 'georgia.places', '../atlantis')).stderr, /There is no region/);
    assert.equal((await readdir(placesDir)).length, 2);

    await run('places:remove', 'georgia.places');
    assert.equal((await run('places:remove', ' Georgia')).stdout, 'Removed georgia-2.places.\n');
    assert.deepEqual(await readdir(placesDir), []);
});

for (const name of ['places:import', 'places:list', 'places:refresh', 'places:remove', 'places:fix']) {
    test(`${name} --help says how to type it`, async () => {
        const { status, stdout } = await runScript(name, ['--help']);
        assert.equal(status, 0);
        assert.match(stdout, new RegExp(`^Usage: npm run ${name} -- `));
    });
}
