import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { importPlaces } from '../../server/importer/importPlaces.js';
import { importedIn } from '../support/placesAt.js';
import { createMap, square } from '../support/osmMap.js';
import { encodeOsmPbf } from '../support/osmPbf.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const VADUZ = { lat: 47.1415, lng: 9.5215 };

function cafesCalled(...names) {
    const map = createMap(VADUZ);
    names.forEach((name, at) => map.node({ amenity: 'cafe', name }, [at * 50, 0]));
    return map;
}

async function workspace(t) {
    const cwd = await mkdtemp(join(tmpdir(), 'whimbout-import-'));
    t.after(() => rm(cwd, { recursive: true }));
    const at = (...names) => join(cwd, ...names);
    const spawn = (command, args) =>
        spawnSync(command, args, { cwd, encoding: 'utf8', env: { ...process.env, PLACES_DIR: at('places') } });
    const served = async () =>
        (await importedIn(at('places'))).filter(({ categories }) => categories.includes('feed_me'));
    return {
        at,
        spawn,
        served,
        run: (...files) => spawn(process.execPath, [join(ROOT, 'server/importer/index.js'), ...files]),
    };
}

test('npm run places:import finds a file from where it was typed, and ends with the counts', async (t) => {
    const { at, spawn, served } = await workspace(t);
    const map = cafesCalled('Figment');
    map.node({ amenity: 'restaurant', name: 'Mirage', 'addr:street': 'Zedweg', 'addr:housenumber': '4' }, [0, 90]);
    map.way({ leisure: 'park', name: 'Zed Park' }, square(200));
    await map.save(at('my région.osm.pbf'));

    const { status, stdout } = spawn('npm', ['--prefix', ROOT, 'run', 'places:import', '--', 'my région.osm.pbf']);
    assert.equal(status, 0);
    assert.match(stdout, /finding places: 100%/);
    assert.match(
        stdout,
        /Feed Me +2\s+Get Weird +0\s+Touch Grass +1\s+Big Brain +0\s+Night Moves +0\s+Date Night +1\s*$/,
    );
    assert.deepEqual((await served()).map(({ address }) => address).sort(), ['Near Vaduz', 'Zedweg 4, Vaduz']);
});

test('regions add up without doubles, and a file of the same name replaces its region', async (t) => {
    const { at, run, served } = await workspace(t);
    const names = async () => (await served()).map(({ name }) => name).sort();
    await cafesCalled('Figment', 'Mirage').save(at('east.osm.pbf'));
    await cafesCalled('Figment').save(at('west.osm.pbf'));
    run('east.osm.pbf', 'west.osm.pbf');
    assert.deepEqual(await names(), ['Figment', 'Mirage']);

    await mkdir(at('newer'));
    const newer = cafesCalled('Figment', 'Phantom');
    newer.clip(1);
    await newer.save(at('newer', 'east.osm.pbf'));
    run('newer/east.osm.pbf');
    assert.deepEqual(await names(), ['Figment', 'Phantom']);
});

test('each bad file gets its own reason and changes nothing, and a good one beside it is imported', async (t) => {
    const { at, run } = await workspace(t);
    await cafesCalled('Figment').save(at('good.osm.pbf'));
    const good = await readFile(at('good.osm.pbf'));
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
    await Promise.all([mkdir(at('places')), mkdir(at('folder.osm.pbf'))]);
    for (const [name, [bytes]] of Object.entries(cases)) {
        if (bytes !== null) await writeFile(at(`${name}.osm.pbf`), bytes);
        await writeFile(at('places', `${name}.places`), 'earlier import');
    }

    const regions = [...Object.keys(cases), 'good'];
    const { status, stderr } = run(...regions.map((name) => `${name}.osm.pbf`));
    assert.equal(status, 1);
    assert.doesNotMatch(stderr, /^\s+at /m);
    for (const [name, [, reason]] of Object.entries(cases)) {
        assert.match(stderr, new RegExp(`Could not import ${name}.*${reason}`));
        assert.equal(await readFile(at('places', `${name}.places`), 'utf8'), 'earlier import');
    }
    assert.deepEqual((await readdir(at('places'))).sort(), regions.map((name) => `${name}.places`).sort());
});

test('a file cut anywhere inside a block is refused', async (t) => {
    const { at } = await workspace(t);
    await cafesCalled('Figment').save(at('whole'));
    const whole = await readFile(at('whole'));
    for (let length = encodeOsmPbf([]).length + 1; length < whole.length; length++) {
        await writeFile(at('cut'), whole.subarray(0, length));
        await assert.rejects(importPlaces(at('cut'), { onProgress() {} }), /truncated/);
    }
});

test('no file, or two that would overwrite each other, is refused', async (t) => {
    const { run } = await workspace(t);
    const [none, clash] = [run(), run('a/map.osm.pbf', 'b/map.pbf')];
    assert.deepEqual([none.status, clash.status], [1, 1]);
    assert.match(none.stderr, /^Usage/);
    assert.match(clash.stderr, /region "map"/);
});
