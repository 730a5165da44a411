import assert from 'node:assert/strict';
import { cp, mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { toPlaceId } from '../../server/commands/fixing/typed.js';
import { loadPlaces } from '../../server/places/catalog.js';
import { readCorrections } from '../../server/places/corrections.js';
import { readStarterRecords } from '../../server/places/starter.js';
import { operatorFolder } from '../support/commands.js';
import { namesOf, placesAt } from '../support/placesAt.js';
import { placeRecord, saveRegion } from '../support/placesDir.js';

const MUNICH = { lat: 48.137, lng: 11.575 };
const FIGMENT = placeRecord({
    ...MUNICH,
    providerId: 'osm:node/7',
    name: 'Figment',
    types: ['restaurant', 'cuisine:pizza', 'outdoor_seating'],
});
const MIRAGE = placeRecord({ ...MUNICH, providerId: 'osm:way/7', name: 'Mirage' });

async function munich(t) {
    const folder = await operatorFolder(t);
    await mkdir(folder.placesDir);
    const save = (...records) => saveRegion(folder.placesDir, { name: 'munich' }, records);
    save(FIGMENT, MIRAGE);
    const catalog = await loadPlaces(folder.placesDir);
    t.after(catalog.close);
    async function served(query) {
        await catalog.refresh();
        return placesAt(catalog, { ...MUNICH, ...query });
    }
    return { ...folder, save, served, fix: (...args) => folder.run('places:fix', ...args) };
}

test('an id is found in a line of a mail, or in a link to the map', () => {
    const pasted = [
        ' OSM:Node/7\n',
        '> Source: osm:node/7.',
        'node/7',
        '<https://www.openstreetmap.org/node/7#map=19/48.1/11.5>',
        'osm.org/node/7/history',
        'https://www.openstreetmap.org/edit?node=7',
    ];
    for (const text of pasted) assert.equal(toPlaceId(text), 'osm:node/7', text);
    assert.throws(() => toPlaceId('https://www.openstreetmap.org/#map=19/48.1/11.5'), /names no place/);
});

test('a hidden place stays hidden through an import and in a copy of the folder, until it is undone', async (t) => {
    const { at, placesDir, fix, save, served } = await munich(t);
    assert.match((await fix('https://www.openstreetmap.org/node/7', '--hide')).stdout, /^Served +No/m);
    assert.deepEqual(namesOf(await served()), ['Mirage']);

    save(FIGMENT, MIRAGE);
    await cp(placesDir, at('copy'), { recursive: true });
    assert.deepEqual(namesOf(await placesAt(await loadPlaces(at('copy')), MUNICH)), ['Mirage']);

    assert.match((await fix('osm:node/7', '--undo')).stdout, /--hide\nUndid 1 correction\./);
    assert.deepEqual(namesOf(await served()), ['Figment', 'Mirage']);
});

test('commands that run at once each keep their correction', async (t) => {
    const { fix, served } = await munich(t);
    const options = [
        ['--hours', 'tue-sun 5-11 pm'],
        ['--point=48.138, 11.576'],
        ['--kind', 'Wine bar'],
        ['--name', " Zed's  "],
    ];
    await Promise.all(options.map((option) => fix('osm:node/7', ...option)));

    assert.deepEqual(namesOf(await served()), ['Mirage']);
    const [{ name, lat, lng, types, hoursText, openNow }] = await served({ category: 'night_moves' });
    assert.deepEqual([name, lat, lng, openNow], ["Zed's", 48.138, 11.576, false]);
    assert.deepEqual(
        [types, hoursText],
        [
            ['wine_bar', 'outdoor_seating'],
            ['Mon: Closed', 'Tue–Sun: 17:00–23:00'],
        ],
    );

    assert.match((await fix('osm:node/7')).stdout, /^Name +Zed's\n[^]*Tue–Sun: 17:00–23:00\n[^]*--kind wine_bar/);
    assert.equal((await fix('--list')).stdout.match(/osm:node\/7 +Figment +--/g).length, 4);
});

test("corrected hours follow the holidays of the place's own state", async (t) => {
    const { fix, served } = await munich(t);
    await fix('osm:node/7', '--hours', '10:00-22:00; PH off');
    const onEpiphany = await served({ nowMs: Date.parse('2027-01-06T12:00Z') });
    assert.equal(onEpiphany.find(({ name }) => name === 'Figment').openNow, false);
});

test('a starter place is corrected by its id, also once an imported twin is served for it', async (t) => {
    const { fix, save, served } = await munich(t);
    const starter = readStarterRecords().find(({ categories }) => categories.includes('feed_me'));
    const idsThere = async () => (await served({ ...starter, radius: 1 })).map(({ providerId }) => providerId);
    await fix(starter.providerId, '--hide');
    assert.deepEqual(await idsThere(), []);

    save({ ...starter, providerId: 'osm:node/8' });
    assert.deepEqual(await idsThere(), []);
    await fix(starter.providerId, '--undo');
    assert.deepEqual(await idsThere(), ['osm:node/8']);
});

test('a correction can be undone after its place has left the map', async (t) => {
    const { placesDir, fix, save } = await munich(t);
    await fix('osm:node/7', '--hide');
    save(MIRAGE);
    assert.equal((await fix('osm:node/7', '--undo')).status, 0);
    assert.deepEqual(await readdir(placesDir), ['munich.places']);
});

test('a mistake gets a sentence, and changes nothing', async (t) => {
    const { placesDir, fix } = await munich(t);
    const mistakes = [
        [/No place has the id "osm:node\/9"/, 'osm:node/9', '--hide'],
        [/Give the id/, '--hide'],
        [/hours cannot be read/, 'osm:node/7', '--name', 'Zed', '--hours', 'Mo-Fr whenever'],
        [/Use --hide/, 'osm:node/7', '--hours', 'closed'],
        [/km from the place/, 'osm:node/7', '--name', 'Zed', '--point=11.575,48.137'],
        [/Give one of .*wine_bar/, 'osm:node/7', '--kind', 'spaceport'],
        [/name is empty/, 'osm:node/7', '--name', ' '],
        [/cannot be used with/, 'osm:node/7', '--hide', '--undo'],
    ];
    for (const [sentence, ...args] of mistakes) {
        const { status, stderr } = await fix(...args);
        assert.equal(status, 1);
        assert.match(stderr, sentence);
        assert.doesNotMatch(stderr, /^\s+at /m);
    }
    assert.deepEqual(await readdir(placesDir), ['munich.places']);
});

test('a version-1 correction opens whole, and a damaged or later one costs only itself', async (t) => {
    const { at } = await operatorFolder(t);
    const text = await readFile(new URL('../fixtures/correction-1.fix', import.meta.url), 'utf8');
    const files = {
        'whole.fix': `\uFEFF${text}`,
        'cut.fix': text.slice(0, 40),
        'later.fix': text.replace('"version": 1', '"version": 2'),
    };
    for (const [name, content] of Object.entries(files)) await writeFile(at(name), content);

    const { all, badFiles } = await readCorrections(at());
    assert.deepEqual(all, [{ ...JSON.parse(text), file: 'whole.fix' }]);
    assert.deepEqual(badFiles.map(({ name, reason }) => `${name}: ${reason}`).sort(), [
        'cut.fix: It is damaged or cut short.',
        'later.fix: It is in format 2, and this server reads format 1.',
    ]);
});
