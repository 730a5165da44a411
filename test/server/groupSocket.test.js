import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { attachSocket } from '../../server/routes/groupSocket.js';
import { startBackend } from '../support/backend.js';

const STEP_MS = 250;

/** Real sockets on a fake clock. After each step, two round trips let any ping and its answer arrive. */
async function startSlowBackend(t) {
    const api = await startBackend(t);
    const toFake = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
    const clock = FakeTimers.install({ toFake, shouldClearNativeTimers: true });
    t.after(() => clock.uninstall());

    async function pass(ms) {
        for (let passed = 0; passed < ms; passed += STEP_MS) {
            clock.tick(STEP_MS);
            await api.get('/health');
            await api.get('/health');
        }
    }
    const goSilent = (code, player) => api.connect(code, player.playerId, { autoPong: false });
    return { api, pass, goSilent };
}

const connectedIn = ({ events }) => events.findLast(({ type }) => type === 'lobby').players.map((p) => p.connected);

test('a silent guest is noticed within 6 s and returns to the current matchup, while a quiet one stays', async (t) => {
    const { api, pass, goSilent } = await startSlowBackend(t);
    const { code, host, guests } = await api.openLobby(3);
    await host.call('start');
    const silent = await goSilent(code, guests[1]);
    await pass(6250);
    await silent.closed;
    assert.deepEqual(connectedIn(host), [true, true, false]);

    const back = await api.connect(code, silent.playerId);
    assert.equal((await back.next({ type: 'matchup' })).index, 1);
});

test("the app's own pings keep its socket open, and it is away once they stop", async (t) => {
    const { api, pass } = await startSlowBackend(t);
    const { host, guests } = await api.openLobby(2);
    const onPing = t.mock.fn();
    guests[0].socket.on('ping', onPing);
    for (let beat = 0; beat < 5; beat += 1) {
        guests[0].socket.send('ping');
        await pass(2000);
    }
    assert.deepEqual([connectedIn(host), onPing.mock.callCount()], [[true, true], 0]);

    await pass(4250);
    await guests[0].closed;
    assert.deepEqual(connectedIn(host), [true, false]);
});

test('a host whose socket is silent for 19 s keeps the seat', async (t) => {
    const { api, pass, goSilent } = await startSlowBackend(t);
    const { code, host, guests } = await api.openLobby(2);
    await goSilent(code, host);
    await pass(19_000);
    assert.deepEqual(connectedIn(guests[0]), [false, true]);

    const back = await api.connect(code, host.playerId);
    await pass(25_000);
    assert.equal((await back.call('start')).status, 200);
});

for (const how of ['silent', 'closed']) {
    test(`a host whose socket is ${how} for 21 s has left`, async (t) => {
        const { api, pass, goSilent } = await startSlowBackend(t);
        const { code, host, guests } = await api.openLobby(2);
        if (how === 'silent') await goSilent(code, host);
        else host.socket.terminate();
        await pass(19_750);
        assert.equal(guests[0].events.at(-1).type, 'lobby');
        await pass(1000);
        assert.equal(guests[0].events.at(-1).reason, 'Host left');
    });
}

// Loopback buffers swallow megabytes before a real socket backs up, so this one is a stand-in.
test('a peer that lets its events pile up unread is dropped', (t) => {
    const socket = Object.assign(new EventEmitter(), { send: t.mock.fn(), terminate: () => socket.emit('close') });
    const disconnect = t.mock.fn();
    attachSocket(socket, new PassThrough(), () => ({ isHost: false, disconnect }));
    for (const bufferedAmount of [100_000, 300_000]) Object.assign(socket, { bufferedAmount }).emit('message', 'ping');
    assert.deepEqual([socket.send.mock.callCount(), disconnect.mock.callCount()], [1, 1]);
});
