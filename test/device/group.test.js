import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import createFakeGroups from '../support/fakeGroups.js';
import { hostingBody } from '../support/groupDeck.js';
import { billingWith, launchStores } from '../support/standIns.js';

mock.method(console, 'warn', () => {});

/** A host and a guest in a lobby. `links` holds each socket's handlers and its hang-up, in the order they were made. */
async function gather(t) {
    const clock = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
    t.after(() => clock.uninstall());
    const fake = createFakeGroups();
    const links = [];
    const groups = {
        ...fake,
        listen: (seat, handlers) => links[links.push({ ...handlers, hangUp: fake.listen(seat, handlers) }) - 1].hangUp,
    };

    const host = await launchStores({ groups, billing: billingWith('pro') });
    const guest = await launchStores({ groups });
    host.group.enter(await host.group.create(hostingBody()));
    const { code } = host.group.getState().seat;
    guest.group.enter(await guest.group.join(code, 'Guest'));
    await clock.tickAsync(0);

    async function relaunchHostAfter(ms) {
        links[0].hangUp();
        await clock.tickAsync(ms);
        const { group } = await launchStores(host.services);
        await clock.tickAsync(0);
        return group.getState();
    }
    return { clock, groups, links, host, guest, code, relaunchHostAfter };
}

test('a host who is away 15 s mid-game returns to their seat and the current matchup', async (t) => {
    const { host, guest, relaunchHostAfter } = await gather(t);
    await host.group.start();
    const { lobby, turn } = await relaunchHostAfter(15000);

    assert.deepEqual(lobby.players.find((player) => player.seat === lobby.seat).host, true);
    assert.deepEqual([turn.index, guest.group.getState().turn.index], [2, 2]);
});

test('after a minute away, a lobby opens again with the same code and cards', async (t) => {
    const { guest, code, relaunchHostAfter } = await gather(t);
    const { lobby } = await relaunchHostAfter(60000);

    assert.equal(guest.group.getState().ending, 'host-left');
    assert.deepEqual([lobby.code, lobby.cards], [code, hostingBody().cards]);
});

test('a game that had begun is not opened again', async (t) => {
    const { clock, host, relaunchHostAfter } = await gather(t);
    await host.group.start();
    await clock.tickAsync(0);

    assert.equal((await relaunchHostAfter(21000)).ending, 'not-found');
});

test('a vote that never arrives is taken back, so it can be cast again', async (t) => {
    const { clock, groups, host, guest } = await gather(t);
    const vote = async () => {
        await clock.tickAsync(500);
        guest.group.vote({ side: 'b', touchedAt: performance.now() });
        await clock.tickAsync(0);
        const { votedFor, voteLost, voted } = guest.group.getState().turn;
        return [votedFor, voteLost, voted];
    };
    await host.group.start();

    t.mock.method(groups, 'vote', () => Promise.reject(new Error('No signal')), { times: 2 });
    assert.deepEqual(await vote(), [null, true, 0]);
    assert.deepEqual(await vote(), ['p8', false, 1]);
});

test("an unreachable server ends a guest's group, while an offline host's lobby keeps trying", async (t) => {
    const { links, host, guest } = await gather(t);
    host.services.network.isOffline = async () => true;
    await Promise.all(links.map((link) => link.onLink('unreachable')));

    assert.deepEqual(
        [guest.group.getState().ending, host.group.getState().ending, links.length],
        ['unreachable', null, 3],
    );
});
