import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { compileGazetteer } from '../../server/towns/build/compileGazetteer.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { writeGazetteerFile } from '../../server/towns/gazetteerFile.js';
import { operatorFolder } from '../support/commands.js';
import { AREA_NAMES, citiesText, ISO_COUNTRIES, northBy } from '../support/gazetteer.js';

const directory = mkdtempSync(join(tmpdir(), 'whimbout-towns-'));
const path = join(directory, 'towns.br');
after(() => rmSync(directory, { recursive: true }));

function build(...rows) {
    writeGazetteerFile(path, compileGazetteer(citiesText(...rows), AREA_NAMES, ISO_COUNTRIES));
    return loadTowns(path);
}

const labels = (found) => found.map((town) => town.label);

test('towns come back from the file, largest first', () => {
    const towns = build({ name: 'Little "Fable"' }, { name: 'Great Fable', area: 'JP.40.', population: 9000 });
    assert.equal(towns.count, 2);
    assert.deepEqual(towns.pointAt(0), { lat: 45.1234, lng: -122.9877, population: 9000 });
    assert.equal(towns.townAt(0).area, 'Tokyo, Japan');
    assert.equal(towns.townAt(1).label, 'Little "Fable", Oregon, United States');
});

test('an abandoned place is left out', () => {
    assert.deepEqual(build({ name: 'Fable' }, { name: 'Ghost', code: 'PPLQ' }).suggest('ghost'), []);
});

test('namesakes in one region are told apart by district, or else only the largest is offered', () => {
    const towns = build({ name: 'Fable', population: 5000 }, { name: 'Fable', area: 'US.OR.001' }, { name: 'Fable' });
    assert.deepEqual(labels(towns.suggest('fable')), [
        'Fable, Oregon, United States',
        'Fable, Made-up County, Oregon, United States',
    ]);
});

test('a village keeps its name in the local script', () => {
    const towns = build({ name: 'Otogi', alternates: 'おとぎ,Отоги', area: 'JP.40.' });
    assert.deepEqual(labels(towns.suggest('おとぎ')), ['Otogi, Tokyo, Japan']);
    assert.deepEqual(towns.suggest('Отоги'), []);
});

test('a country whose regions were renumbered shows none', () => {
    const towns = build(...['JP.40.', 'JP.98.', 'JP.99.'].map((area, at) => ({ name: `Otogi ${at}`, area })));
    assert.equal(towns.townAt(0).area, 'Japan');
});

test('a source in another format, or an empty one, is refused', () => {
    assert.throws(() => compileGazetteer('name,lat,lng\n', AREA_NAMES), /line 1/);
    assert.throws(() => compileGazetteer('', AREA_NAMES), /no towns/);
});

test('a file of another version is refused with the way to rebuild it', () => {
    writeFileSync(path, brotliCompressSync('{"version":99}\n'));
    assert.throws(() => loadTowns(path), /format 99.*towns:build/);
});

test('a file of version 1 opens whole', () => {
    const towns = loadTowns(new URL('../fixtures/towns-1.0.0.br', import.meta.url));
    assert.deepEqual(labels(towns.suggest('fabel, OR')), [
        'Fable, Oregon, United States',
        'Fable, Made-up County, Oregon, United States',
    ]);
    assert.deepEqual(labels(towns.suggest('おとぎ、日本')), ['Otogi, Tokyo, Japan']);
    assert.equal(towns.nearest(northBy(1)).name, 'Otogi');
});

test("a section belongs to the city of its own county, and a neighbouring town is nobody's district", () => {
    const towns = build(
        { name: 'Metro', area: 'US.OR.001', population: 900000 },
        { name: 'Overbay', area: 'US.OR.002', population: 90000, km: 9 },
        { name: 'Neighbour', area: 'US.OR.002', population: 40000, km: 2 },
        { name: 'Outpost', area: 'US.OR.001', population: 30000, km: -40 },
        { name: 'Suburb', area: 'US.OR.001', population: 20000, km: -8 },
        { name: 'Docks', area: 'US.OR.002', code: 'PPLX', population: 9000, km: 6 },
        { name: 'Midtown', area: 'US.OR.001', population: 8000, km: -1 },
    );
    const cityOf = (name) => towns.suggest(name)[0].area.replace(/,? ?Oregon.*/, '');
    assert.deepEqual(['Docks', 'Midtown', 'Neighbour', 'Suburb'].map(cityOf), ['Overbay', 'Metro', '', '']);
});

async function folderWithSources(t) {
    const folder = await operatorFolder(t);
    writeFileSync(
        folder.at('cities.txt'),
        citiesText({ name: 'Otogi', area: 'JP.40.' }, { name: 'Otogi', population: 9000 }),
    );
    writeFileSync(folder.at('areas.json'), JSON.stringify(Array.from(AREA_NAMES, ([code, name]) => ({ code, name }))));
    writeFileSync(folder.at('iso.json'), JSON.stringify(ISO_COUNTRIES));
    return folder;
}

test("towns:build writes a gazetteer that knows regions' other names, and has help", async (t) => {
    const { at, run } = await folderWithSources(t);
    const { stdout } = await run(
        'towns:build',
        'cities.txt',
        'areas.json',
        'areas.json',
        'iso.json',
        '--out',
        'new.br',
    );
    assert.match(stdout, /^Wrote 2 towns/);
    assert.deepEqual(labels(loadTowns(at('new.br')).suggest('Otogi JPN Tokio')), ['Otogi, Tokyo, Japan']);
    assert.match((await run('towns:build', '--help')).stdout, /cities500.txt/);
});

test('towns:build names a source that it cannot read, and keeps the old gazetteer', async (t) => {
    const { at, run } = await folderWithSources(t);
    assert.match((await run('towns:build', 'cities.txt', 'areas.json', '--out', 'new.br')).stdout, /Without iso3166/);
    const causes = { 'absent.txt areas.json': /absent.txt/, 'cities.txt iso.json': /iso.json could not be read/ };
    for (const [files, cause] of Object.entries(causes)) {
        const { status, stderr } = await run('towns:build', ...files.split(' '), '--out', 'new.br');
        assert.equal(status, 1);
        assert.match(stderr, cause);
    }
    assert.equal(loadTowns(at('new.br')).count, 2);
});
