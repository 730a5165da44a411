import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../server/settings.js';
import { LONDON_FOOD, spawnBackend, startBackend } from '../support/backend.js';

test('settings are trimmed and typed, and a blank one takes its default', () => {
    const { PORT, HOST, PLACES_DIR, TRUST_PROXY } = readSettings({ PORT: ' 4100\r', HOST: '', PLACES_DIR: ' ' });
    assert.deepEqual([PORT, HOST, TRUST_PROXY], [4100, '127.0.0.1', undefined]);
    assert.match(PLACES_DIR, /server.data.imported$/);
});

test('every bad setting is named', () => {
    const env = {
        PORT: 'http',
        RATE_LIMIT_PER_MINUTE: '0',
        CODE_FIRST_CHARACTERS: 'A-O',
        APPLE_ALLOW_SANDBOX: 'maybe',
    };
    for (const name of Object.keys(env)) assert.throws(() => readSettings(env), new RegExp(`${name} must be`));
});

test('a setting that fails in use stops the start, by name and with no stack trace', async (t) => {
    const faults = {
        PORT: new URL((await startBackend(t)).url).port,
        TRUST_PROXY: 'true',
        PLAY_PUBLIC_KEY: 'not a key',
        PLACES_DIR: 'package.json',
    };
    for (const [name, value] of Object.entries(faults)) {
        await assert.rejects(spawnBackend(t, 'server/index.js', { [name]: value }), ({ message }) => {
            assert.match(message, new RegExp(`Exit code 1:.*${name} must be`, 's'));
            return !/^ +at /m.test(message);
        });
    }
});

test('the release entry serves real places and towns with nothing set', async (t) => {
    const api = await spawnBackend(t, 'server/index.js');
    assert.equal((await api.get('/health')).status, 200);
    assert.match((await api.get(LONDON_FOOD)).body.places[7].providerId, /^starter:london/);
    assert.match((await api.get('/geocode?q=london')).body.towns[0].label, /^London/);
});

test('SIGTERM tells open groups before a clean exit, and a player who comes back is told again', async (t) => {
    const api = await spawnBackend(t, 'dev/server.js');
    const [waiting, playing] = [await api.openLobby(2), await api.openLobby(3)];
    await playing.host.call('start');
    const unresponsive = playing.players.pop();
    unresponsive.socket.pause();

    assert.equal((await api.stop()).exitCode, 0);
    unresponsive.socket.terminate();
    for (const player of [...waiting.players, ...playing.players]) {
        const { cause, reason } = await player.next({ type: 'closed' });
        assert.equal(cause, 'shutdown');
        assert.match(reason, /server is restarting/);
    }

    const back = await (await startBackend(t)).connect(playing.code, unresponsive.playerId);
    assert.equal(await back.closed, 1000);
    assert.deepEqual(back.events, [{ type: 'closed', reason: 'This session has ended', cause: 'not-found' }]);
});
