import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostingBody } from '../support/groupDeck.js';
import { pickTogether, setTable } from '../support/groupTable.js';

const HOST_LEFT = { type: 'closed', reason: 'Host left', cause: 'host-left' };

function reconnect(player) {
    const before = player.events.length;
    return player.connect().events.slice(before);
}

for (const goAway of ['disconnect', 'leave']) {
    test(`after a guest's ${goAway}, a vote already cast stands and a missing one is not waited for`, async (t) => {
        const { host, guests } = await setTable(t).startGame(4);
        guests[0].vote('p8');
        guests[0][goAway]();
        guests[1].vote('p8');
        host.vote('p1');
        assert.deepEqual(host.last('vote-count'), { type: 'vote-count', index: 0, voted: 3, total: 4 });
        guests[2][goAway]();
        assert.equal(host.last('matchup').matchups[0].pickedId, 'p8');
        assert.equal(host.last('matchup').total, 2);
    });
}

test('a player who reconnects gets the same seat, then the current matchup with their own vote', async (t) => {
    const { clock, startGame } = setTable(t);
    const { players, guests } = await startGame(3);
    pickTogether(players, 'bId');
    guests[1].vote('p7');
    guests[1].disconnect();
    clock.tick(2500);

    const [lobby, { matchups, ...matchup }] = reconnect(guests[1]);
    assert.deepEqual([lobby.type, lobby.state, lobby.seat], ['lobby', 'playing', 3]);
    const pair = { type: 'matchup', index: 1, aId: 'p2', bId: 'p7' };
    assert.deepEqual(matchup, { ...pair, remainingMs: 3500, seenMs: 2500, voted: 1, total: 3, votedFor: 'p7' });
    assert.equal(matchups[0].pickedId, 'p8');
});

test('a new link replaces the old one, whose closing is not a drop', async (t) => {
    const { authority, clock, openLobby } = setTable(t);
    const { code, host, guests } = await openLobby(2);
    const old = { send: t.mock.fn(), close: t.mock.fn() };
    const { disconnect } = authority.connect(code, host.playerId, old);
    host.connect();
    disconnect();
    clock.tick(30_000);
    host.start();
    assert.deepEqual([old.send.mock.callCount(), old.close.mock.callCount()], [1, 1]);
    assert.equal(guests[0].last('matchup').total, 2);
});

test('when everyone drops at once, the game does not race to its end', async (t) => {
    const { clock, startGame } = setTable(t);
    const { players, host } = await startGame(3);
    players.forEach((player) => player.disconnect());
    clock.tick(3000);
    assert.equal(reconnect(host)[1].index, 0);
});

for (const stage of ['openLobby', 'startGame']) {
    for (const silentMs of [0, 4000]) {
        const when = `after ${stage}, noticed ${silentMs} ms late`;

        test(`a host away 15 s is still the host (${when})`, async (t) => {
            const table = setTable(t);
            const { host, guests } = await table[stage](3);
            host.disconnect(silentMs);
            table.clock.tick(15_000 - silentMs);
            assert.deepEqual(reconnect(host)[0].players[0], { seat: 1, nickname: 'Host', connected: true, host: true });
            table.clock.tick(60_000);
            assert.equal(guests[0].last('closed'), undefined);
        });

        test(`guests see "Host left" once the host is away 20 s (${when})`, async (t) => {
            const table = setTable(t);
            const { code, host, guests } = await table[stage](3);
            host.disconnect(silentMs);
            table.clock.tick(19_999 - silentMs);
            assert.equal(guests[0].last('closed'), undefined);
            table.clock.tick(1);
            for (const guest of guests) assert.deepEqual([guest.events.at(-1), guest.isLinked], [HOST_LEFT, false]);
            assert.equal(table.authority.isSeated(code, host.playerId), false);
        });
    }

    test(`a host who leaves closes the group at once (after ${stage})`, async (t) => {
        const { host, guests } = await setTable(t)[stage](2);
        host.leave();
        assert.deepEqual([guests[0].last('closed'), host.last('closed')], [HOST_LEFT, undefined]);
    });
}

test('the 20 s also run for a host who never connects', async (t) => {
    const { authority, clock } = setTable(t);
    const { code, playerId } = await authority.create(hostingBody());
    clock.tick(20_000);
    assert.equal(authority.isSeated(code, playerId), false);
});

for (const goAway of ['disconnect', 'leave']) {
    test(`a result outlives the host's ${goAway}, and waits out the session for a player who was away`, async (t) => {
        const { clock, startGame } = setTable(t);
        const { host, guests } = await startGame(3);
        guests[1].disconnect();
        pickTogether([host, guests[0]], 'bId', 7);
        host[goAway]();
        clock.tick('29:50');
        assert.equal(guests[0].last('closed'), undefined);
        const [lobby, result] = reconnect(guests[1]);
        assert.deepEqual([lobby.state, result.winnerPlaceId, result.ageMs], ['done', 'p6', 1_790_000]);
        assert.deepEqual(result.scores, host.last('result').scores);

        clock.tick(10_000);
        assert.deepEqual([guests[0].last('closed').cause, clock.countTimers()], ['expired', 0]);
    });
}

test("a result that arrives during the host's 20 s ends that count", async (t) => {
    const { clock, startGame } = setTable(t);
    const { host, guests } = await startGame(2);
    host.disconnect();
    pickTogether(guests, 'aId', 7);
    clock.tick(60_000);
    assert.equal(guests[0].events.at(-1).type, 'result');
});

test('a finished group is deleted as soon as its last player leaves', async (t) => {
    const { authority, clock, startGame } = setTable(t);
    const { code, players } = await startGame(2);
    pickTogether(players, 'aId', 7);
    players.forEach((player) => player.leave());
    assert.deepEqual([authority.isInUse(code), clock.countTimers()], [false, 0]);
});

test('a group expires after 30 minutes', async (t) => {
    const { clock, openLobby } = setTable(t);
    const { host, join } = await openLobby(2);
    clock.tick(30 * 60_000 - 1);
    assert.equal(host.last('closed'), undefined);
    clock.tick(1);
    assert.deepEqual([host.last('closed').cause, clock.countTimers()], ['expired', 0]);
    assert.throws(() => join('Late'), { message: 'Code not found' });
});

test('shutdown tells every group and leaves no timer', async (t) => {
    const { authority, clock, openLobby, startGame } = setTable(t);
    const groups = [await openLobby(2), await startGame(2)];
    authority.shutdown();
    for (const player of groups.flatMap(({ players }) => players)) {
        player.disconnect();
        assert.equal(player.events.at(-1).cause, 'shutdown');
    }
    assert.equal(clock.countTimers(), 0);
});
