import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostingBody } from '../support/groupDeck.js';
import gatherPhones from '../support/groupPhones.js';
import { billingWith, memoryStorage } from '../support/standIns.js';

const mendAndRejoin = ({ line, group }) => {
    line.mend();
    group.rejoin();
};

test('a host who is away 15 s mid-game returns to their seat and the current matchup', async (t) => {
    const { host, guest } = await gatherPhones(t);
    await host.group.start();
    const { lobby, turn } = (await host.relaunchAfter(15000)).state();
    assert.deepEqual([lobby.seat, turn.index, guest.state().turn.index], [1, 2, 2]);
});

test('friends wait at the code of a host who is away, and are let in to the same cards', async (t) => {
    const { clock, code, host, guest, newPhone } = await gatherPhones(t);
    const { cards } = guest.state().lobby;
    host.group.suspend();
    await clock.tickAsync(25000);
    const friends = [await guest.relaunchAfter(1000), await (await newPhone()).join(code, 'Kim')];
    for (const friend of friends) assert.equal(friend.state().link, 'host-away');

    const back = await host.relaunchAfter('04:00');
    await clock.tickAsync(2000);
    assert.deepEqual(back.nicknames().sort(), ['Host', 'Kim', 'Sam']);
    for (const { state } of friends) assert.deepEqual([state().link, state().lobby.cards], ['live', cards]);
});

test('the wait ends when the code is no longer held, or when the guest leaves', async (t) => {
    const { clock, code, host, guest, newPhone } = await gatherPhones(t);
    const impatient = await (await newPhone()).join(code, 'Kim');
    host.group.suspend();
    await clock.tickAsync(30000);
    const join = t.mock.method(impatient.services.groups, 'join');
    impatient.group.leave();
    await clock.tickAsync('05:00');

    assert.deepEqual([guest.state().seat, guest.state().ending], [null, { cause: 'host-left' }]);
    assert.deepEqual([join.mock.callCount(), clock.countTimers()], [0, 0]);
});

test('nobody waits for a host who left in mid-game, and the game is not opened again', async (t) => {
    const { clock, host, guest } = await gatherPhones(t);
    await host.group.start();
    await clock.tickAsync(0);
    const back = await host.relaunchAfter(21000);
    assert.deepEqual([guest.state().ending, back.state().ending], [{ cause: 'host-left' }, { cause: 'not-found' }]);
});

test("yesterday's seat is given up on the server's word, and opens no lobby", async (t) => {
    const { host } = await gatherPhones(t);
    const { seat, ending } = (await host.relaunchAfter('20:00:00')).state();
    assert.deepEqual([seat, ending], [null, { cause: 'not-found' }]);
});

test('an unreachable seat outlasts a failed join elsewhere, and a relaunch', async (t) => {
    const { clock, code, host, guest } = await gatherPhones(t);
    guest.line.cut();
    await clock.tickAsync(24000);
    guest.line.mend();
    await assert.rejects(guest.join('22222', 'Sam'), { message: 'Code not found' });
    assert.deepEqual([guest.state().link, guest.state().seat.code], ['unreachable', code]);

    assert.equal((await guest.relaunchAfter(0)).state().lobby.seat, 2);
    assert.deepEqual(host.nicknames(), ['Host', 'Sam']);
});

test('a host and a guest who both lost the server meet again, whoever rejoins first', async (t) => {
    const { clock, host, guest } = await gatherPhones(t);
    for (const phones of [
        [guest, host],
        [host, guest],
    ]) {
        phones.forEach(({ line }) => line.cut());
        await clock.tickAsync(32000);
        for (const phone of phones) {
            mendAndRejoin(phone);
            await clock.tickAsync(2000);
        }
        for (const phone of phones) assert.deepEqual(phone.nicknames(), ['Host', 'Sam']);
    }
});

test('a guest whose Leave never arrived comes back as one player', async (t) => {
    const { clock, code, host, guest } = await gatherPhones(t);
    guest.line.cut();
    guest.group.leave();
    await clock.tickAsync(0);
    guest.line.mend();
    await (await guest.relaunchAfter(1000)).join(code, 'Sam');
    assert.deepEqual(host.nicknames(), ['Host', 'Sam']);
});

test('a guest whose seat went to someone else is told that the session is full', async (t) => {
    const { clock, code, guest, newPhone } = await gatherPhones(t);
    guest.line.cut();
    await clock.tickAsync(30000);
    for (const nickname of 'ABCDEFG') await (await newPhone()).join(code, nickname);
    mendAndRejoin(guest);
    await clock.tickAsync(0);
    assert.deepEqual(guest.state().ending, { cause: 'refused', reason: 'Session is full' });
});

test("dropping an earlier try at a code keeps the seat, and no two codes share a phone's id", async (t) => {
    const { clock, code, host, guest } = await gatherPhones(t);
    guest.group.giveUp(await guest.group.join(code, 'Sam'));
    await clock.tickAsync(0);
    assert.deepEqual(host.nicknames(), ['Host', 'Sam']);
    assert.notEqual(guest.guest.playerIdFor('22222'), guest.state().seat.playerId);
});

test('the invite that launched the app is opened once a launch, though the navigator may ask again', async (t) => {
    const { guest } = await (await gatherPhones(t)).newPhone();
    assert.deepEqual([guest.takeLaunchInvite('K7M3Q'), guest.takeLaunchInvite('K7M3Q')], [true, false]);
});

test('the seats that version 1.0.0 stored still open', async (t) => {
    const { clock, host, newPhone } = await gatherPhones(t);
    const { groups } = host.services;
    const phoneWith = (seat) => {
        const data = { ...seat, gameId: crypto.randomUUID(), takenAt: new Date().toISOString() };
        const storage = memoryStorage({ 'whimbout:seat': JSON.stringify({ version: 1, data }) });
        return newPhone({ storage, billing: billingWith('pro') });
    };
    const { receipt, ...table } = hostingBody();
    const { code, ...secrets } = await groups.create({ receipt, ...table });
    const guest = await phoneWith({ code, ...(await groups.join({ code }, 'Kim')), isHost: false });
    assert.deepEqual(guest.nicknames(), ['Host', 'Kim']);

    await clock.tickAsync(30000);
    const { lobby } = (await phoneWith({ code, ...secrets, isHost: true, table })).state();
    assert.deepEqual([lobby.code, lobby.cards], [code, table.cards]);
});
