import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CODE_ALPHABET } from '../../rules/group.js';
import { LONDON_FOOD, spawnBackend } from '../support/backend.js';
import { playSecondCards, SECOND_CARDS_WINNER } from '../support/backendClient.js';
import { hostingBody } from '../support/groupDeck.js';
import { SHIPPED_CONFIG, startNginx } from '../support/nginx.js';

const SHARES = [...SHIPPED_CONFIG.matchAll(/\[(\w+)\]" instance_\d/g)].map(([, characters]) => characters);

async function deploy(t, env) {
    const startInstance = (share) =>
        spawnBackend(t, 'dev/server.js', { CODE_FIRST_CHARACTERS: share, TRUST_PROXY: '127.0.0.1', ...env });
    const instances = await Promise.all(SHARES.map(startInstance));
    return { instances, ...(await startNginx(t, instances)) };
}

const instanceOf = ({ code }) => SHARES.findIndex((share) => share.includes(code[0]));

/** How many of 20 searches are served when each claims to come from a new address. */
async function servedWhileSpoofing(client) {
    const search = (_, at) => client.get(LONDON_FOOD, { 'x-forwarded-for': `127.0.1.${at}` });
    return (await Promise.all(Array.from({ length: 20 }, search))).filter(({ status }) => status === 200).length;
}

test('the shares cover each first character once', () => {
    assert.equal(SHARES.join(''), CODE_ALPHABET);
});

test('a group on each instance plays through nginx, with codes in any case', async (t) => {
    const { api } = await deploy(t);
    const lobbies = [await api.openLobby(7), await api.openLobby(7)];
    assert.deepEqual(lobbies.map(instanceOf).sort(), [0, 1]);

    for (const { code, players } of lobbies) {
        const { playerId } = await api.accepted(`/sessions/%20${code.toLowerCase()}/join`, { nickname: 'Sam' });
        players.push(await api.connect(code.toLowerCase(), playerId));
    }
    const results = (await Promise.all(lobbies.map(playSecondCards))).flat();
    assert.deepEqual(
        results.map(({ winnerPlaceId }) => winnerPlaceId),
        Array(16).fill(SECOND_CARDS_WINNER),
    );
});

test('a lobby reopens on the instance that issued its code', async (t) => {
    const { api } = await deploy(t);
    for (const { code, reopenToken, host } of [await api.openLobby(1), await api.openLobby(1)].reverse()) {
        await host.call('leave');
        assert.equal((await api.accepted(`/sessions/${code}/reopen`, hostingBody({ reopenToken }))).code, code);
    }
});

test('when one instance stops, its group is told, and places and other groups carry on', async (t) => {
    const { api, instances } = await deploy(t);
    const [lost, kept] = [await api.openLobby(2), await api.openLobby(2)];
    await instances[instanceOf(lost)].stop();

    assert.equal((await lost.host.next({ type: 'closed' })).cause, 'shutdown');
    assert.match((await lost.host.call('start')).body.error, /not available right now/);
    for (let search = 0; search < 4; search += 1) {
        const { headers, body } = await api.get(LONDON_FOOD, { 'accept-encoding': 'gzip' });
        assert.equal(headers['content-encoding'], 'gzip');
        assert.ok(body.places.length >= 8);
    }
    assert.equal(instanceOf(await api.openLobby(1)), instanceOf(kept));
    assert.equal((await playSecondCards(kept))[0].winnerPlaceId, SECOND_CARDS_WINNER);
});

test('rate limits see the real client behind nginx, and trust no forwarded header from anyone else', async (t) => {
    const { clientAt } = await deploy(t, { RATE_LIMIT_PER_MINUTE: 4 });
    assert.equal(await servedWhileSpoofing(clientAt('127.0.0.2')), 4 * SHARES.length);
    assert.equal(await servedWhileSpoofing(clientAt('127.0.0.3')), 4 * SHARES.length);

    const alone = await spawnBackend(t, 'server/index.js', { RATE_LIMIT_PER_MINUTE: 4 });
    assert.equal(await servedWhileSpoofing(alone), 4);
});

test("nginx's own refusals are sentences in JSON", async (t) => {
    const { api } = await deploy(t);
    const answers = [
        await api.post('/sessions', { padding: 'a'.repeat(70_000) }),
        await api.get(`/geocode?q=${'a'.repeat(9000)}`),
        await api.get('/%zz'),
        await api.get('/refused/too-large'),
    ];
    assert.deepEqual(
        answers.map(({ status, body }) => `${status} ${body.error}`),
        [
            '413 The request is too large.',
            '414 The request is too large.',
            '400 The request could not be read.',
            '404 There is nothing at this address.',
        ],
    );
});

test("nginx's logs hold routes and statuses, but nothing a player sent, even when instances are down", async (t) => {
    const { api, instances, stopAndReadLogs } = await deploy(t);
    const lobby = await api.openLobby(2, { nickname: 'Zebedee' });
    await playSecondCards(lobby);
    const { playerId } = lobby.host;
    const events = `/sessions/${lobby.code}/events?playerId=${playerId}`;
    const paths = [LONDON_FOOD, '/geocode?q=Reykjavik', '/Reykjavik', '/%zz?q=Reykjavik', events];
    const visitAll = () => Promise.all(paths.map((path) => api.get(path, { referer: path })));
    await visitAll();
    await Promise.all(instances.map((instance) => instance.stop()));
    await visitAll();

    const [accessLog, errorLog] = await stopAndReadLogs();
    for (const line of ['GET /places 200', 'GET /places 502', 'GET /sessions/:code/events 101', 'GET - 404']) {
        assert.ok(accessLog.includes(line), `${line} is not in:\n${accessLog}`);
    }
    for (const secret of [
        '51.509',
        '-0.126',
        'Reykjavik',
        'Zebedee',
        hostingBody().receipt,
        playerId,
        `/${lobby.code}`,
    ]) {
        assert.ok(!(accessLog + errorLog).includes(secret), secret);
    }
});
