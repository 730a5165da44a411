import assert from 'node:assert/strict';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import keepSocketOpen from '../../services/keepSocketOpen.js';

/** `serve(socket)` plays the server for each socket that is dialled. */
function dialInto(t, serve) {
    const clock = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout'] });
    t.after(() => clock.uninstall());
    const [dials, links] = [[], []];

    function openSocket() {
        const socket = { send() {}, close() {}, say: (type) => socket.onmessage?.({ data: JSON.stringify({ type }) }) };
        dials.push(clock.now);
        setTimeout(serve, 1, socket);
        return socket;
    }
    const hangUp = keepSocketOpen(openSocket, {
        onMessage() {},
        onLink: (link) => links.at(-1) === link || links.push(link),
    });
    return { clock, dials, links, hangUp };
}

test('a socket that answers its pings stays live', (t) => {
    const { clock, dials, links } = dialInto(t, (socket) => {
        socket.send = () => setTimeout(socket.say, 50, 'pong');
        socket.say('lobby');
    });
    clock.tick(120000);
    assert.deepEqual([dials.length, links], [1, ['live']]);
});

test('a socket that goes silent is noticed in seconds, and dialled again', (t) => {
    const { clock, dials, links } = dialInto(t, (socket) => socket.say('lobby'));
    clock.tick(3100);
    assert.deepEqual(links, ['live', 'reconnecting']);
    clock.tick(2500);
    assert.deepEqual([dials.length, links.at(-1)], [2, 'live']);
});

test("refused dials back off, outlast the host's 20 s, and then give up", (t) => {
    const { clock, dials, links } = dialInto(t, (socket) => socket.onclose());
    clock.tick(120000);

    assert.deepEqual(
        dials.slice(1, 6).map((time, at) => time - dials[at] - 1),
        [250, 500, 1000, 2000, 2000],
    );
    assert.ok(dials.at(-1) > 20000 && dials.at(-1) < 26000);
    assert.deepEqual(links, ['reconnecting', 'unreachable']);
});

test('dials that hang are given up on too', (t) => {
    const { clock, links } = dialInto(t, () => {});
    clock.tick(30000);
    assert.equal(links.at(-1), 'unreachable');
});

test('hanging up leaves nothing running', (t) => {
    const { clock, hangUp } = dialInto(t, (socket) => socket.onclose());
    clock.tick(100);
    hangUp();
    assert.equal(clock.countTimers(), 0);
});
