import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { LONDON_FOOD, startBackend } from '../support/backend.js';
import { playSecondCards, SECOND_CARDS_WINNER } from '../support/backendClient.js';
import { deal } from '../support/deckPool.js';
import { hostingBody } from '../support/groupDeck.js';

const refusal = ({ status, body }) => [status, body.error];

test('eight players finish a game on real sockets, and nobody else gets in', async (t) => {
    const api = await startBackend(t);
    const lobby = await api.openLobby(8);
    const join = async (code) => refusal(await api.post(`/sessions/${code}/join`, { nickname: 'Ninth' }));
    assert.deepEqual(await join(lobby.code), [409, 'Session is full']);
    assert.deepEqual(await join('OOOOO'), [404, 'Code not found']);

    for (const { winnerPlaceId, scores } of await playSecondCards(lobby)) {
        assert.deepEqual([winnerPlaceId, scores.length], [SECOND_CARDS_WINNER, 8]);
    }
    assert.deepEqual(await join(lobby.code), [409, 'That game has finished']);
});

test('a code in an address may be untidy', async (t) => {
    const api = await startBackend(t);
    const { code } = await api.openLobby(1);
    const typed = encodeURIComponent(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
    const { playerId } = await api.accepted(`/sessions/${typed}/join`, { nickname: 'Sam' });
    assert.equal((await (await api.connect(typed, playerId)).next({ type: 'lobby' })).code, code);
});

test('a host leaves, and reopens the same code', async (t) => {
    const api = await startBackend(t);
    const { code, reopenToken, host, guests } = await api.openLobby(2);
    await host.call('leave');
    assert.equal((await guests[0].next({ type: 'closed' })).reason, 'Host left');
    assert.deepEqual([await host.closed, await guests[0].closed], [1000, 1000]);
    assert.equal((await api.accepted(`/sessions/${code}/reopen`, hostingBody({ reopenToken }))).code, code);
});

test('nobody listens without a player id of that group', async (t) => {
    const api = await startBackend(t);
    const [{ code }, other] = [await api.openLobby(1), await api.openLobby(1)];
    for (const playerId of ['', 'undefined', 'a&playerId=b', other.host.playerId]) {
        const stranger = await api.connect(code, playerId);
        await stranger.closed;
        assert.deepEqual(
            stranger.events.map(({ cause }) => cause),
            ['not-found'],
        );
    }
});

test('a new socket replaces the old one, and the text "ping" gets a pong', async (t) => {
    const api = await startBackend(t);
    const { code, host } = await api.openLobby(2);
    await host.call('start');
    const relaunched = await api.connect(code, host.playerId);
    assert.equal(await host.closed, 1000);
    relaunched.socket.send('ping');
    await relaunched.next({ type: 'pong' });
    assert.deepEqual(
        relaunched.events.map(({ type }) => type),
        ['lobby', 'matchup', 'pong'],
    );
});

test('known extra fields reach the guests, and unknown ones do not', async (t) => {
    const api = await startBackend(t);
    const extras = {
        nameEn: 'Diner',
        town: 'Testville',
        setting: 'indoor',
        notable: true,
        chain: 'fixture diner',
        website: 'https://example.com/menu?a=1',
        phone: '+1 555 0100',
        utcOffsetMinutes: -210,
        openSpans: [[1772452800000, 1772488800000]],
    };
    const cards = hostingBody().cards.map((card) => ({ ...card, setting: null, usuallyShut: true }));
    const places = hostingBody().places.map((place) => ({ ...place, ...extras }));
    const withUnknown = (records) => records.map((record) => ({ ...record, unknown: { a: 1 } }));
    const lobby = await api.openLobby(2, { cards: withUnknown(cards), places: withUnknown(places) });

    assert.deepEqual((await lobby.guests[0].next({ type: 'lobby' })).cards, cards);
    assert.deepEqual((await playSecondCards(lobby))[1].places, places);
});

test('a deck dealt from /places comes back to the guests whole, in every category', async (t) => {
    const api = await startBackend(t);
    for (const category of CATEGORY_IDS) {
        const pool = (await api.get(LONDON_FOOD.replace('feed_me', category))).body.places;
        const cards = deal(pool, { origin: pool[0], category });
        const places = cards.map(({ placeId }) => pool.find(({ id }) => id === placeId));
        const lobby = await api.openLobby(2, { category, cards, places });

        assert.deepEqual((await lobby.guests[0].next({ type: 'lobby' })).cards, cards);
        assert.deepEqual((await playSecondCards(lobby))[1].places, places);
    }
});

test('a browser on another origin may call, and can read refusals', async (t) => {
    const api = await startBackend(t);
    const asking = { origin: 'http://127.0.0.1:8081', 'access-control-request-method': 'POST' };
    const preflight = await api.send('OPTIONS', '/sessions', undefined, asking);
    assert.equal(preflight.status, 204);
    for (const { headers } of [preflight, await api.post('/sessions', {}), await api.get('/missing')]) {
        assert.equal(headers['access-control-allow-origin'], '*');
    }
});
