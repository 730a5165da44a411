import assert from 'node:assert/strict';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import * as v from 'valibot';
import { Place } from '../../rules/shapes.js';
import { importRegion } from '../../server/importer/importRegion.js';
import { SpillWriter, batchesOf, eachRow } from '../../server/importer/spill.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { createMap, square, tagsOf } from '../support/osmMap.js';
import { encodeOsmPbf } from '../support/osmPbf.js';
import { createFolder } from '../support/placesDir.js';

const ORIGIN = { lat: 10, lng: 20 };
const towns = loadTowns();

async function importMap(map, options) {
    const [placesDir, scratchDir, path] = [createFolder(), createFolder(), join(createFolder(), 'map.osm.pbf')];
    await map.save(path);
    return { scratchDir, ...(await importRegion(path, { placesDir, scratchDir, name: 'map', towns, ...options })) };
}

function drawTown(layout, origin = ORIGIN) {
    const map = createMap(origin, layout);
    for (let at = 0; at < 12; at++) {
        const east = at * 4000 - 20000;
        map.relation({ leisure: 'park', name: `Park ${at}` }, [map.way({}, square(300, [east, 0]))]);
        map.way({ highway: 'residential', name: `Road ${at}` }, square(400, [east, 0]));
        map.node(tagsOf('amenity=cafe, name=Zed, opening_hours=9am-5pm'), [east, 5]);
        map.node(tagsOf('amenity=cafe, name=Zed, phone=+44 20 7946 0000'), [east, -5]);
    }
    return map;
}

test('threads, small blocks and a lack of order change no record', async () => {
    const importAs = async (layout, threads) =>
        (await drawTown(layout).records(undefined, { threads })).sort((a, b) =>
            a.providerId.localeCompare(b.providerId),
        );
    const plain = await importAs({}, 0);
    assert.equal(plain.length, 24);
    for (const record of plain) v.parse(Place, { ...record, id: record.providerId, fetchedAt: '2026-06-15T12:00Z' });
    assert.deepEqual(await importAs({ blockSize: 3 }, 3), plain);
    assert.deepEqual(await importAs({ blockSize: 3, typeOrder: ['way', 'relation', 'node'] }, 0), plain);
});

test('twins and branches are found inside a tile just as on its edge', async () => {
    async function factsAt(origin) {
        const records = await drawTown({}, origin).records();
        const factsOf = ({ providerId, formerIds, chain, hours, phone }) => [
            providerId,
            formerIds,
            chain,
            hours,
            phone,
        ];
        return records
            .filter(({ name }) => name === 'Zed')
            .map(factsOf)
            .sort();
    }
    const inside = await factsAt({ lat: 10.05, lng: 20.05 });
    assert.deepEqual(inside[0].slice(2), ['zed', '09:00-17:00', '+442079460000']);
    assert.deepEqual(inside, await factsAt(ORIGIN));
});

test('a null character in a value starts no tag of its own', async () => {
    const map = createMap();
    map.node({ amenity: 'cafe', name: 'Zed\0access\0private', cuisine: 'tea' });
    const [{ name, types }] = await map.records();
    assert.deepEqual([name, types[0]], ['Zed access private', 'tea_house']);
});

test('a way finds its nodes however their ids are strewn', async () => {
    const map = createMap(ORIGIN, { blockSize: 2 });
    const refs = [10, 90, 20, 15].map((id, at) => map.node({}, square(200)[at], { id }).id);
    map.way({ leisure: 'park', name: 'Zed' }, [], { refs: [...refs, refs[0]] });
    assert.equal(Math.round((await map.records())[0].areaM2 / 100), 400);
});

for (const blockSize of [1, 2, 100]) {
    test(`of two versions side by side the later counts, in blocks of ${blockSize}`, async () => {
        const map = createMap(ORIGIN, { blockSize });
        const versions = [
            [1, 'amenity=cafe, name=Single'],
            [2, 'amenity=cafe, name=Old Name'],
            [2, 'amenity=cafe, name=New Name'],
            [3, 'amenity=cafe, name=Reopened, disused=yes'],
            [3, 'amenity=cafe, name=Reopened'],
            [4, 'amenity=cafe, name=Gone'],
            [4, 'entrance=yes'],
        ];
        for (const [id, tags] of versions) map.node(tagsOf(tags), [id * 200, 0], { id });
        assert.deepEqual(Object.keys(await map.byName()).sort(), ['New Name', 'Reopened', 'Single']);
        assert.deepEqual(await map.closures(), []);
    });
}

test('of two copies of a place in extracts laid end to end, the one edited later counts', async () => {
    const map = createMap();
    map.node(tagsOf('amenity=cafe, name=New Name'), [0, 0], { id: 1, edited: '2026-05-01' });
    map.node(tagsOf('amenity=cafe, name=Reopened'), [200, 0], { id: 2, edited: '2026-05-01' });
    map.node(tagsOf('amenity=cafe, name=Old Name'), [0, 0], { id: 1, edited: '2026-01-01' });
    map.node(tagsOf('amenity=cafe, name=Reopened, disused=yes'), [200, 0], { id: 2, edited: '2026-01-01' });
    assert.deepEqual(Object.keys(await map.byName()).sort(), ['New Name', 'Reopened']);
});

test('node -1 of two hand-drawn files is two places, and a place keeps its id when its file is renumbered', async () => {
    async function idOf(name, id) {
        const map = createMap();
        map.node({ amenity: 'cafe', name }, [0, 0], { id });
        return (await map.records())[0].providerId;
    }
    const first = await idOf('Figment', -1);
    assert.match(first, /^osm:node\/-\d+$/);
    assert.notEqual(await idOf('Mirage', -1), first);
    assert.equal(await idOf('Figment', -7), first);
});

test("the data date is the header's, else the latest edit's, else the import's", async () => {
    async function regionWith(date, edited) {
        const map = createMap(ORIGIN, { date });
        map.node({ amenity: 'cafe', name: 'Zed' }, [0, 0], { edited: edited && '2019-01-01' });
        map.node({}, [9, 9], { edited });
        return (await importMap(map)).region;
    }
    assert.equal((await regionWith('2024-03-04', '2022-01-02')).dataDate, '2024-03-04T00:00:00.000Z');
    assert.equal((await regionWith(undefined, '2022-01-02')).dataDate, '2022-01-02T00:00:00.000Z');
    const undated = await regionWith();
    assert.equal(undated.dataDate, undated.importedAt);
});

test('an import counts what it kept and left, rises to 100% and leaves no working files', async () => {
    const map = drawTown();
    map.node(tagsOf('amenity=bar, name=Gone, disused=yes'));
    const shares = [];
    const { counts, region, scratchDir } = await importMap(map, { onProgress: (share) => shares.push(share) });
    assert.deepEqual([region.count, counts.byCategory.feed_me, counts.closed, counts.duplicates], [24, 12, 1, 12]);
    assert.deepEqual([shares, shares.at(-1)], [shares.toSorted((a, b) => a - b), 1]);
    assert.deepEqual(await readdir(scratchDir), []);
});

test('a file cut anywhere inside a block is refused', async () => {
    const map = createMap();
    map.node({ amenity: 'cafe', name: 'Figment' });
    const path = join(createFolder(), 'map.osm.pbf');
    await map.save(path);
    const [whole, scratchDir] = [await readFile(path), createFolder()];
    for (let length = encodeOsmPbf([]).length + 1; length < whole.length; length++) {
        await writeFile(path, whole.subarray(0, length));
        await assert.rejects(importRegion(path, { scratchDir, towns }), /truncated/);
    }
});

test('a spill too large for one file gives each row back once', async () => {
    const folder = createFolder();
    const textOf = (row) => `é${row}`.padEnd(20000, '鯨');
    const spill = new SpillWriter(folder);
    for (let row = 0; row < 1000; row++)
        spill
            .row(row % 70)
            .push(row)
            .pushText(textOf(row));
    spill.flush();
    const rows = [];
    for (const batch of batchesOf(folder)) {
        eachRow(folder, batch, (tape) => {
            const row = tape.next();
            if (tape.nextText() === textOf(row)) rows.push(row);
        });
    }
    assert.ok((await readdir(folder)).length > 1);
    assert.deepEqual(
        rows.sort((a, b) => a - b),
        [...Array(1000).keys()],
    );
});
