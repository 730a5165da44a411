import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { LONDON_FOOD, spawnBackend, startBackend } from '../support/backend.js';
import { playSecondCards } from '../support/backendClient.js';
import { hostingBody } from '../support/groupDeck.js';

test('searches, games, refusals and 404s add nothing to the log', async (t) => {
    const api = await spawnBackend(t, 'dev/server.js');
    const lobby = await api.openLobby(2);
    await playSecondCards(lobby);

    const paths = [
        LONDON_FOOD,
        `${LONDON_FOOD}x`,
        '/geocode?q=Reykjavik',
        `/missing${LONDON_FOOD}`,
        '/%zz?q=Reykjavik',
    ];
    const answers = await Promise.all([
        ...paths.map((path) => api.get(path)),
        api.postText(`/sessions/${lobby.code}/join`, '{"nickname": Zebedee}'),
        api.post('/sessions', hostingBody({ receipt: 'forged' })),
        lobby.host.call('start'),
    ]);
    assert.deepEqual(
        answers.map(({ status }) => status),
        [200, 400, 200, 404, 400, 400, 403, 409],
    );
    await once(api.socketTo(LONDON_FOOD), 'close');
    lobby.host.socket.send(lobby.host.playerId.repeat(20));
    await lobby.host.closed;

    const [serving, ...rest] = (await api.stop()).output.trimEnd().split('\n');
    assert.match(serving, /^Serving 0 regions .* starter places\.$/);
    assert.deepEqual(rest, [`Whimbout backend listening at ${api.url}`]);
});

test('a failure is logged by route and stack, without what its message or fields quote', async (t) => {
    const log = t.mock.method(console, 'error', () => {});
    const fail = (input) => {
        throw Object.assign(new RangeError(`Cannot read ${input}`, { cause: input }), { input });
    };
    const api = await startBackend(t, {}, { verifyReceipt: fail });
    const { status, body } = await api.post('/sessions?q=secret', hostingBody({ receipt: 'secret\n    at secret' }));

    assert.deepEqual([status, body], [500, { error: 'Something went wrong on our side. Please try again.' }]);
    const written = log.mock.calls.flatMap((call) => call.arguments).join('\n');
    assert.match(written, /^POST \/sessions failed with RangeError\n +at fail/);
    assert.doesNotMatch(written, /secret/);
});
