import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { startBackend } from '../support/backend.js';
import { playSecondCards, SECOND_CARDS_WINNER } from '../support/backendClient.js';
import { hostingBody } from '../support/groupDeck.js';

function assertRefused({ status, body }, expectedStatus, sentence) {
    assert.deepEqual([status, Object.keys(body)], [expectedStatus, ['error']]);
    assert.match(body.error, sentence);
}

test('a malformed, mistyped or huge body gets a sentence that names the fault', async (t) => {
    const api = await startBackend(t);
    const { code, host } = await api.openLobby(1);
    const join = `/sessions/${code}/join`;
    const vote = (fields) => api.postText(`/sessions/${code}/vote`, `{"playerId":"${host.playerId}",${fields}}`);

    assertRefused(await api.postText(join, '{"nickname":'), 400, /not valid JSON/);
    assertRefused(await api.postText(join, '{"__proto__":{"nickname":"a"}}'), 400, /not valid JSON/);
    assertRefused(await api.postText(join, ''), 400, /body is empty/);
    assertRefused(await api.postText(join, 'null'), 400, /body must be an object/);
    assertRefused(await api.post(join, {}), 400, /nickname is missing/);
    assertRefused(await api.post(join, { nickname: 7 }), 400, /nickname must be text/);
    assertRefused(await api.post(join, { nickname: ['Sam'] }), 400, /nickname must be text/);
    assertRefused(await api.post(join, { nickname: 'a'.repeat(17) }), 400, /at most 16/);
    assertRefused(await api.post(join, { nickname: 'a'.repeat(1000) }), 400, /at most 16/);
    assertRefused(await api.post(join, { nickname: 'Sam', playerId: '1' }), 400, /playerId must have at least 22/);
    assertRefused(await api.post(join, { nickname: 'a'.repeat(5000) }), 413, /too large/);
    assertRefused(await api.post('/sessions', hostingBody({ padding: 'a'.repeat(70_000) })), 413, /too large/);
    assertRefused(await api.send('POST', join, 'Sam', { 'content-type': 'text/plain' }), 415, /application\/json/);
    assertRefused(await vote('"cardId":"p1","decisionMs":NaN'), 400, /not valid JSON/);
    assertRefused(await vote('"cardId":"p1","decisionMs":1e999'), 400, /decisionMs must be a number/);
    assertRefused(await vote('"cardId":"p1","decisionMs":-1'), 400, /decisionMs must be at least 0/);
    assertRefused(await vote('"cardId":"p1","matchup":0.5'), 400, /matchup must be a whole number/);
});

test("a deck that could break a guest's phone is refused by field", async (t) => {
    const api = await startBackend(t);
    const faults = [
        ['cards', 'teaser', 'a'.repeat(71)],
        ['cards', 'distanceM', 'far'],
        ['cards', 'priceBand', '$$$$'],
        ['places', 'name', { text: 'Diner' }],
        ['places', 'lat', 91],
        ['places', 'types', 'cafe'],
        ['places', 'hoursText', [{}]],
        ['places', 'fetchedAt', 'yesterday'],
        ['places', 'openSpans', [[1]]],
        ['places', 'website', 'javascript:void(0)'],
        ['places', 'website', 'whimbout://join/AB3K9?https://example.com'],
    ];
    for (const [list, field, value] of faults) {
        const body = hostingBody();
        body[list][2][field] = value;
        assertRefused(await api.post('/sessions', body), 400, new RegExp(`${list}\\.2\\.${field}`));
    }
    assertRefused(await api.post('/sessions', hostingBody({ size: 3 })), 400, /cards must have at least 4/);
    assertRefused(await api.post('/sessions', hostingBody({ size: 9 })), 400, /cards must have at most 8/);
    assertRefused(await api.post('/sessions', hostingBody({ category: 'x' })), 400, /category must be one of feed_me/);
});

test('a long text is refused before any of it is normalized, wherever it is sent', async (t) => {
    const api = await startBackend(t);
    const { code } = await api.openLobby(1);
    const accents = (count) => `a${'\u0301'.repeat(count)}${'\u0316'.repeat(count)}`;
    const inAddress = encodeURIComponent(accents(900));
    const normalize = t.mock.method(String.prototype, 'normalize');

    assertRefused(await api.post('/sessions', hostingBody({ nickname: accents(15_000) })), 400, /at most 16/);
    assertRefused(await api.post('/sessions', hostingBody({ receipt: accents(15_000) })), 400, /receipt must have/);
    assertRefused(await api.post(`/sessions/${code}/join`, { nickname: accents(900) }), 400, /at most 16/);
    assertRefused(await api.post(`/sessions/${code}/start`, { playerId: accents(900) }), 400, /playerId must have/);
    assertRefused(await api.post(`/sessions/${inAddress}/join`, { nickname: 'Sam' }), 414, /too long/);
    assertRefused(await api.get(`/geocode?q=${inAddress}`), 400, /q must have at most/);
    assertRefused(await api.get(`/coverage?lat=${inAddress}`), 400, /lat must have at most/);
    assert.equal((await (await api.connect(code, inAddress)).next({ type: 'closed' })).cause, 'not-found');
    assert.ok(normalize.mock.calls.every((call) => call.this.length < 900));
});

test('a wrong address gets a sentence too', async (t) => {
    const api = await startBackend(t);
    assertRefused(await api.get('/missing'), 404, /nothing at this address/);
    assertRefused(await api.get('/sessions'), 404, /nothing at this address/);
    assertRefused(await api.get('/sessions/%zz/events'), 400, /not a valid URL/);
    assertRefused(await api.get(`/sessions/${'A'.repeat(200)}/events`), 414, /too long/);
    assertRefused(await api.get('/sessions/AB3K9/events'), 400, /WebSocket/);
});

test('a refused upgrade is hung up on, even if the client would stay', { timeout: 10_000 }, async (t) => {
    const { port, hostname } = new URL((await startBackend(t)).url);
    for (const path of ['/missing', '/sessions/%zz/events']) {
        const socket = connect({ port, host: hostname, signal: t.signal });
        socket.write(`GET ${path} HTTP/1.1\r\nHost: ${hostname}\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`);
        assert.match(await text(socket), /^HTTP\/1.1 40/);
    }
});

test('no JSON on any group route causes a 5xx or disturbs another group', async (t) => {
    const api = await startBackend(t);
    const [target, bystanders] = [await api.openLobby(2), await api.openLobby(2)];
    await target.host.call('start');
    const calls = ['reopen', 'join', 'start', 'vote'].map((name) => `/sessions/${target.code}/${name}`);
    const sound = { ...hostingBody(), reopenToken: '', playerId: target.host.playerId, cardId: 'p1', decisionMs: 0 };
    const spoil = (record) =>
        fc
            .tuple(fc.constantFrom(...Object.keys(record)), fc.jsonValue())
            .map(([key, value]) => ({ ...record, [key]: value }));
    const spoilFirstOf = (list) =>
        spoil(sound[list][0]).map((item) => ({ ...sound, [list]: sound[list].with(0, item) }));

    const anyPath = fc.constantFrom('/sessions', '/sessions/AB3K9/leave', ...calls);
    const anyBody = fc.oneof(fc.jsonValue(), spoil(sound), spoilFirstOf('cards'), spoilFirstOf('places'));
    const property = fc.asyncProperty(anyPath, anyBody, async (path, request) => {
        const { status, body } = await api.post(path, request);
        assert.ok(status === 200 || (status < 500 && typeof body.error === 'string'));
    });
    await fc.assert(property, { seed: 7, numRuns: 500 });
    assert.equal((await playSecondCards(bystanders))[0].winnerPlaceId, SECOND_CARDS_WINNER);
});
