import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LONDON_FOOD, startBackend } from '../support/backend.js';
import { clientFor, playSecondCards, SECOND_CARDS_WINNER } from '../support/backendClient.js';
import { hostingBody } from '../support/groupDeck.js';

const times = (count, action) => Promise.all(Array.from({ length: count }, (_, at) => action(at)));
const countLimited = (answers) => answers.filter(({ status }) => status === 429).length;
const forwardedFor = ({ url }, address) => clientFor(url, { headers: { 'x-forwarded-for': address } });

async function assertUnharmed(lobby) {
    for (const { winnerPlaceId, matchups } of await playSecondCards(lobby)) {
        assert.deepEqual([winnerPlaceId, matchups.filter(({ auto }) => auto)], [SECOND_CARDS_WINNER, []]);
    }
}

test('eight friends at one address mistype, reconnect and play three games without meeting a limit', async (t) => {
    const api = await startBackend(t);
    for (let game = 0; game < 3; game += 1) {
        const typos = await times(16, () => api.post('/sessions/OOPS1/join', { nickname: 'Sam' }));
        assert.equal(countLimited(typos), 0);

        const { code, players } = await api.openLobby(8);
        const reconnectAll = () => Promise.all(players.map(({ playerId }) => api.connect(code, playerId)));
        for (let drop = 0; drop < 5; drop += 1) await reconnectAll();
        const back = await reconnectAll();
        await assertUnharmed({ host: back[0], players: back });
    }
});

for (const route of ['join', 'reopen', 'start', 'vote', 'leave', 'events']) {
    test(`guessing codes through ${route} stops at 60 a minute, and seated players play on`, async (t) => {
        const api = await startBackend(t);
        const [lobby, other] = [await api.openLobby(2), await api.openLobby(1)];
        const { playerId } = lobby.host;
        const body = hostingBody({ receipt: 'none', reopenToken: '', playerId, cardId: 'p1' });
        const listen = (code) => api.connect(code, playerId).catch(({ message }) => ({ status: +message.slice(-3) }));
        const guess = (code) => (route === 'events' ? listen(code) : api.post(`/sessions/${code}/${route}`, body));

        assert.equal(countLimited(await times(80, (at) => guess(`OO${100 + at}`))), 20);
        assert.equal((await guess(other.code)).status, 429);
        const blocked = await api.post(`/sessions/${other.code}/join`, { nickname: 'Sam' });
        assert.match(blocked.body.error, /Too many wrong codes/);
        assert.ok(blocked.headers['retry-after'] > 0);
        await assertUnharmed(lobby);
    });
}

test('a flood is refused past the limit, while health checks and a game at the same address go on', async (t) => {
    const api = await startBackend(t, { RATE_LIMIT_PER_MINUTE: 50 });
    const lobby = await api.openLobby(2);
    const paths = [LONDON_FOOD, '/missing'];
    const answers = await times(150, (at) => api.get(paths[at % paths.length]));

    assert.equal(countLimited(answers), 150 + lobby.players.length - 50);
    assert.deepEqual((await api.get(LONDON_FOOD)).body, { error: 'Too many requests. Try again in a minute.' });
    assert.equal((await api.get('/health')).status, 200);
    await assertUnharmed(lobby);
});

test('200 players at one address all get suggestions for each letter, and then a game or a seat', async (t) => {
    const api = await startBackend(t);
    const { code } = await api.openLobby(1);
    const statuses = await times(200, async () => {
        const answers = [];
        for (const typed of ['L', 'Lo', 'Lon', 'Lond', 'Londo', 'London', 'London,UK']) {
            answers.push(await api.get(`/geocode?q=${typed}`));
        }
        return [...answers, await api.get(LONDON_FOOD)].map(({ status }) => status);
    });
    assert.deepEqual([...new Set(statuses.flat())], [200]);
    assert.ok((await api.post(`/sessions/${code}/join`, { nickname: 'Sam' })).body.playerId);
});

test('a flood of typing is refused past its own allowance, and costs no game', async (t) => {
    const api = await startBackend(t, { RATE_LIMIT_PER_MINUTE: 4 });
    assert.equal(countLimited(await times(30, () => api.get('/geocode?q=lon'))), 10);
    assert.deepEqual((await api.get('/geocode?q=lon')).body, { error: 'Too many requests. Try again in a minute.' });
    assert.equal(countLimited(await times(5, () => api.get(LONDON_FOOD))), 1);
});

test('a flood of unreadable votes is limited too', async (t) => {
    const api = await startBackend(t, { RATE_LIMIT_PER_MINUTE: 50 });
    assert.equal(countLimited(await times(80, () => api.postText('/sessions/AB3K9/vote', '{'))), 30);
});

test("a player's flood spends only that player's allowance", async (t) => {
    const api = await startBackend(t);
    const { host, guests } = await api.openLobby(2);
    // Opening the socket was the first of the 240 calls.
    assert.equal(countLimited(await times(259, () => guests[0].call('vote', { cardId: 'p1' }))), 20);
    assert.equal((await host.call('start')).status, 200);
});

test('sockets that flood or send too much are dropped, and another group plays on', async (t) => {
    const api = await startBackend(t);
    const [{ players }, bystanders] = [await api.openLobby(3), await api.openLobby(2)];
    const game = assertUnharmed(bystanders);
    await times(500, () => players[0].socket.send('ping'));
    await times(500, () => players[1].socket.ping());
    players[2].socket.send('a'.repeat(129));

    assert.deepEqual(await Promise.all(players.map(({ closed }) => closed)), [1006, 1006, 1009]);
    assert.ok(players[0].events.length < 100);
    await game;
});

test('a forwarded address counts only when it comes from the trusted proxy', async (t) => {
    const limitedWith = async (TRUST_PROXY) => {
        const api = await startBackend(t, { RATE_LIMIT_PER_MINUTE: 3, TRUST_PROXY });
        return countLimited(await times(10, (at) => forwardedFor(api, `127.0.1.${at}`).get(LONDON_FOOD)));
    };
    assert.deepEqual(
        [await limitedWith(''), await limitedWith('127.0.0.9'), await limitedWith('127.0.0.1')],
        [7, 7, 0],
    );
});
