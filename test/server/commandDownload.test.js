import assert from 'node:assert/strict';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { withProgress } from '../../server/commands/importing/progress.js';
import { operatorFolder } from '../support/commands.js';
import { VADUZ, cafesCalled, sending, startMirror } from '../support/extracts.js';
import { importedIn, namesOf } from '../support/placesAt.js';

const FIGMENT = cafesCalled(['Figment']);

test('an address is followed through redirects, and the region keeps the name and address that were given', async (t) => {
    const { placesDir, run } = await operatorFolder(t);
    const mirror = await startMirror(t, {
        '/v%C3%A4duz-latest.osm.pbf?v=1': (_, response) =>
            response.writeHead(302, { location: '/270108.osm.pbf' }).end(),
        '/270108.osm.pbf': sending(FIGMENT),
    });
    const { status, stdout } = await run('places:import', `${mirror}/väduz-latest.osm.pbf?v=1`);
    assert.equal(status, 0);
    assert.match(stdout, /downloading: 100%/);
    assert.deepEqual(await readdir(placesDir), ['väduz-latest.places']);
    assert.match((await run('places:list')).stdout, /^väduz-latest .*duz-latest.osm.pbf\?v=1$/m);
});

test('a broken download is named and changes nothing', async (t) => {
    const { at, placesDir, run } = await operatorFolder(t);
    const newer = cafesCalled(['Mirage']);
    const mirror = await startMirror(t, {
        '/good/vaduz.pbf': sending(FIGMENT),
        // It ends where a block does, so only the promised length tells.
        '/cut/vaduz.pbf': (_, response) =>
            response.writeHead(200, { 'content-length': newer.length + 500 }).write(newer, () => response.destroy()),
        '/silent/vaduz.pbf': (_, response) => response.destroy(),
        '/page/vaduz.pbf': sending(Buffer.from('<!doctype html><title>Sign in</title>')),
        '/loop/vaduz.pbf': ({ url }, response) => response.writeHead(302, { location: url }).end(),
    });
    await run('places:import', `${mirror}/good/vaduz.pbf`);
    const before = await readFile(at('places', 'vaduz.places'));

    const reasons = {
        cut: 'broke off',
        silent: 'could not be reached',
        page: 'not an OpenStreetMap',
        loop: 'redirect',
        gone: '404',
    };
    const { status, stderr } = await run(
        'places:import',
        ...Object.keys(reasons).map((path) => `${mirror}/${path}/vaduz.pbf`),
    );
    assert.equal(status, 1);
    for (const [path, reason] of Object.entries(reasons))
        assert.match(stderr, new RegExp(`/${path}/vaduz.pbf.*${reason}`));
    assert.deepEqual(await readdir(placesDir), ['vaduz.places']);
    assert.deepEqual(await readFile(at('places', 'vaduz.places')), before);
});

test('a password in an address is sent, and never printed', async (t) => {
    const { run } = await operatorFolder(t);
    const isLetIn = ({ headers }) => headers.authorization === `Basic ${btoa('ann:s3cret@')}`;
    const mirror = await startMirror(t, {
        '/get?id=7': (request, response) => (isLetIn(request) ? response.end(FIGMENT) : response.writeHead(401).end()),
    });
    const imported = await run('places:import', `${mirror.replace('//', '//ann:s3cret%40@')}/get?id=7`);
    assert.equal(imported.status, 0);
    assert.doesNotMatch(imported.stdout + (await run('places:list')).stdout, /s3cret/);
});

test('Ctrl-C leaves nothing, and what a kill leaves is gone after the next run', async (t) => {
    const { at, placesDir, run } = await operatorFolder(t);
    const routes = { '/vaduz.pbf': sending(FIGMENT) };
    const mirror = await startMirror(t, routes);
    function interruptedBy(signal) {
        const running = run('places:import', `${mirror}/slow.pbf`, `${mirror}/vaduz.pbf`);
        routes['/slow.pbf'] = (_, response) => response.write(FIGMENT, () => running.child.kill(signal));
        return running;
    }

    assert.match((await interruptedBy('SIGINT')).stderr, /^Stopped/);
    assert.deepEqual(await readdir(placesDir), []);

    const killed = interruptedBy('SIGKILL');
    await killed;
    assert.equal((await readdir(placesDir)).length, 1);
    const inUse = `.scratch.${process.pid}.tmp`;
    for (const name of [inUse, `old.places.${killed.child.pid}.tmp`]) await writeFile(at('places', name), '');
    await run('places:import', `${mirror}/vaduz.pbf`);
    assert.deepEqual((await readdir(placesDir)).sort(), [inUse, 'vaduz.places']);
});

test('places:refresh imports only the addresses that changed, and carries on past one that fails', async (t) => {
    const { at, placesDir, run } = await operatorFolder(t);
    const cafe = (name, id) => cafesCalled([name], { ...VADUZ, lng: id }, id);
    const sent = [];
    const versioned = (bytes, header, condition, value) => (request, response) => {
        if (request.headers[condition] === value) return response.writeHead(304).end();
        sent.push(request.url);
        sending(bytes, { [header]: value })(request, response);
    };
    const routes = {
        '/dated.pbf': versioned(
            cafe('Dated', 1),
            'last-modified',
            'if-modified-since',
            'Fri, 08 Jan 2027 00:00:00 GMT',
        ),
        '/tagged.pbf': versioned(cafe('Tagged', 2), 'etag', 'if-none-match', '"1"'),
        '/plain.pbf': sending(cafe('Plain', 3)),
    };
    const mirror = await startMirror(t, routes);
    await writeFile(at('local.pbf'), cafe('Local', 4));
    await run('places:import', ...Object.keys(routes).map((path) => mirror + path), 'local.pbf');

    assert.deepEqual(await run('places:refresh', '--quiet'), { status: 0, stdout: '', stderr: '' });
    assert.deepEqual(sent, ['/dated.pbf', '/tagged.pbf']);

    delete routes['/dated.pbf'];
    routes['/tagged.pbf'] = versioned(cafe('Retagged', 2), 'etag', 'if-none-match', '"2"');
    const { status, stdout, stderr } = await run('places:refresh');
    assert.equal(status, 1);
    assert.match(stderr, /dated.pbf. The server answered 404/);
    assert.match(stdout, /"plain" is unchanged/);
    assert.deepEqual(namesOf(await importedIn(placesDir)), ['Dated', 'Local', 'Plain', 'Retagged']);
});

test('progress tells the time left from the pace so far', async () => {
    const lines = [];
    let nowMs = 0;
    function work(report) {
        for (let percent = 0; percent <= 100; percent += 1, nowMs += 120_000) report(percent / 100);
    }
    await withProgress('importing', work, { output: { write: (line) => lines.push(line.trim()) }, now: () => nowMs });
    assert.deepEqual(
        [lines.length, lines[0], lines[3], lines[4]],
        [5, 'importing: 20%, about 2 h 40 min left', 'importing: 80%, about 40 min left', 'importing: 100%'],
    );
});
