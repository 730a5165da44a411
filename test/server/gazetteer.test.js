import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { compileGazetteer } from '../../server/towns/build/compileGazetteer.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { writeGazetteerFile } from '../../server/towns/gazetteerFile.js';

const directory = mkdtempSync(join(tmpdir(), 'whimbout-towns-'));
const path = join(directory, 'towns.br');
after(() => rmSync(directory, { recursive: true }));

const REGIONS = new Map(Object.entries({ 'US.OR': 'Oregon', 'US.OR.001': 'Made-up County', 'JP.40': 'Tokyo' }));

function line({ name, alternates = '', code = 'PPL', area = 'US.OR.', population = 1000 }) {
    const [country, admin1, admin2] = area.split('.');
    const place = [1, name, name, alternates, 45.12344, -122.98766, 'P', code, country, '', admin1, admin2, '', ''];
    return `${[...place, population, '', 0, 'UTC', '2020-01-01'].join('\t')}\n`;
}

function build(...rows) {
    writeGazetteerFile(path, compileGazetteer(rows.map(line).join(''), REGIONS));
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
    assert.throws(() => compileGazetteer('name,lat,lng\n', REGIONS), /line 1/);
    assert.throws(() => compileGazetteer('', REGIONS), /no towns/);
});

test('a file of another version is refused with the way to rebuild it', () => {
    writeFileSync(path, brotliCompressSync('{"version":99}\n'));
    assert.throws(() => loadTowns(path), /format 99.*towns:build/);
});
