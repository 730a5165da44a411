import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { operatorFolder, runScript } from '../support/commands.js';
import { cafesCalled } from '../support/extracts.js';
import { encodeOsmPbf } from '../support/osmPbf.js';
import { importedIn, namesOf } from '../support/placesAt.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const [ATLANTA, TBILISI] = [
    { lat: 33.75, lng: -84.39 },
    { lat: 41.69, lng: 44.8 },
];

test('npm run places:import finds a file from where it was typed, and ends with the counts', async (t) => {
    const { at, placesDir } = await operatorFolder(t);
    await writeFile(at('my région.osm.pbf'), cafesCalled(['Figment', 'Mirage']));

    const options = { cwd: at(), encoding: 'utf8', env: { ...process.env, PLACES_DIR: placesDir } };
    const { status, stdout } = spawnSync(
        'npm',
        ['--prefix', ROOT, 'run', 'places:import', '--', 'my région.osm.pbf'],
        options,
    );
    assert.equal(status, 0);
    assert.match(stdout, /importing: 100%\nSaved the region "my région"/);
    assert.match(
        stdout,
        /Feed Me +2\s+Get Weird +0\s+Touch Grass +0\s+Big Brain +0\s+Night Moves +0\s+Date Night +0\s*$/,
    );
    assert.deepEqual(namesOf(await importedIn(placesDir)), ['Figment', 'Mirage']);
});

test('two lands of one name are both served, and a newer copy of one replaces it and says so', async (t) => {
    const { at, placesDir, run } = await operatorFolder(t);
    const [state, country] = ['us/georgia-latest.osm.pbf', 'europe/georgia-latest.osm.pbf'];
    await Promise.all([mkdir(at('us')), mkdir(at('europe'))]);
    await writeFile(at(state), cafesCalled(['Peach', 'Pecan'], ATLANTA));
    await writeFile(at(country), cafesCalled(['Supra'], TBILISI, 100));
    assert.doesNotMatch((await run('places:import', state, country)).stdout, /replaced/);
    assert.deepEqual(namesOf(await importedIn(placesDir)), ['Peach', 'Pecan', 'Supra']);

    await writeFile(at(state), cafesCalled(['Magnolia'], ATLANTA, 3));
    assert.match((await run('places:import', state)).stdout, /It replaced the earlier copy of that region: 2 places/);
    assert.deepEqual(namesOf(await importedIn(placesDir)), ['Magnolia', 'Supra']);
});

test('each bad file gets its own reason and changes nothing, and a good one beside it is imported', async (t) => {
    const { at, placesDir, run } = await operatorFolder(t);
    const good = cafesCalled(['Figment']);
    const cases = {
        cut: [good.subarray(0, -10), 'truncated or damaged'],
        scrambled: [Buffer.from(good).fill(7, good.length - 20), 'truncated or damaged'],
        page: ['<!doctype html><title>Not found</title>', 'not an OpenStreetMap extract'],
        empty: ['', 'is empty'],
        barren: [encodeOsmPbf([]), 'holds no places'],
        history: [encodeOsmPbf([], { features: ['HistoricalInformation'] }), 'history of the map'],
        missing: [null, 'There is no file at'],
        folder: [null, 'not a file'],
    };
    await Promise.all([mkdir(placesDir), mkdir(at('folder.osm.pbf')), writeFile(at('good.osm.pbf'), good)]);
    for (const [name, [bytes]] of Object.entries(cases)) {
        if (bytes !== null) await writeFile(at(`${name}.osm.pbf`), bytes);
        await writeFile(at('places', `${name}.places`), 'earlier import');
    }

    const regions = [...Object.keys(cases), 'good'];
    const { status, stderr } = await run('places:import', ...regions.map((name) => `${name}.osm.pbf`));
    assert.equal(status, 1);
    assert.doesNotMatch(stderr, /^\s+at /m);
    for (const [name, [, reason]] of Object.entries(cases)) {
        assert.match(stderr, new RegExp(`Could not import .*${name}.osm.pbf.*${reason}`));
        assert.equal(await readFile(at('places', `${name}.places`), 'utf8'), 'earlier import');
    }
    assert.deepEqual((await readdir(placesDir)).sort(), regions.map((name) => `${name}.places`).sort());
});

test('a file that runs out of memory is named, and the rest are imported', async (t) => {
    const { at, placesDir } = await operatorFolder(t);
    await writeFile(at('huge.pbf'), cafesCalled(['Figment']));
    await writeFile(at('small.pbf'), cafesCalled(['Mirage']));
    await writeFile(
        at('hog.mjs'),
        `if (process.send && process.argv[2].endsWith('huge.pbf')) for (const kept = []; ; ) kept.push(Array(1e6).fill(0));`,
    );

    const env = {
        PLACES_DIR: placesDir,
        NODE_OPTIONS: `--max-old-space-size=200 --import=${pathToFileURL(at('hog.mjs'))}`,
    };
    const { status, stderr } = await runScript('places:import', ['huge.pbf', 'small.pbf'], { cwd: at(), env });
    assert.equal(status, 1);
    assert.match(stderr, /^Could not import .*huge.pbf. It ran out of memory.*\n$/);
    assert.deepEqual(await readdir(placesDir), ['small.places']);
});

test('a folder that cannot be written is refused before any file is read', async (t) => {
    const { placesDir, run } = await operatorFolder(t);
    // Permissions would not stop root, but a file in the folder's place stops anyone.
    await writeFile(placesDir, '');
    const { status, stdout, stderr } = await run('places:import', 'a.pbf', 'b.pbf');
    assert.equal(status, 1);
    assert.match(stderr, /^Cannot write to PLACES_DIR.*\n$/);
    assert.doesNotMatch(stdout, /Reading/);
});

test('no file, or an address of another kind, is refused', async (t) => {
    const { run } = await operatorFolder(t);
    const [none, ftp] = [await run('places:import'), await run('places:import', 'ftp://127.0.0.1/a.pbf')];
    assert.deepEqual([none.status, ftp.status], [1, 1]);
    assert.match(none.stderr, /Usage: npm run places:import/);
    assert.match(ftp.stderr, /not an http or https address/);
});
