import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostingBody, receiptOf } from '../support/groupDeck.js';
import { pickTogether, setTable } from '../support/groupTable.js';

const nicknames = (player) => player.last('lobby').players.map(({ nickname }) => nickname);

test('codes are unique, use only allowed characters, and start within the share of the instance', async (t) => {
    const { authority } = setTable(t, { firstCharacters: 'K7' });
    const bodies = Array.from({ length: 3000 }, (_, at) => hostingBody({ receipt: receiptOf(at), size: 4 }));
    const codes = (await Promise.all(bodies.map(authority.create))).map(({ code }) => code);
    for (const code of codes) assert.match(code, /^[K7][A-HJ-NP-Z2-9]{4}$/);
    assert.equal(new Set(codes).size, codes.length);
    assert.equal(new Set(codes.map((code) => code[4])).size, 32);
});

test('the lobby shows seats, nicknames and cards, but no player id or place', async (t) => {
    const { code, host, join } = await setTable(t).openLobby(1);
    const guest = join('Sam');
    assert.equal(host.last('lobby').players[1].connected, false);
    assert.deepEqual(guest.connect().events, [
        {
            type: 'lobby',
            code,
            state: 'lobby',
            category: 'feed_me',
            seat: 2,
            players: [
                { seat: 1, nickname: 'Host', connected: true, host: true },
                { seat: 2, nickname: 'Sam', connected: true, host: false },
            ],
            cards: hostingBody().cards,
        },
    ]);
    assert.deepEqual(host.last('lobby'), { ...guest.last('lobby'), seat: 1 });
});

test('equal nicknames are told apart, blank ones refused and accented ones accepted', async (t) => {
    const { host, join } = await setTable(t).openLobby(1, { nickname: ' Sam ' });
    ['Sam', 'e\u0301'.repeat(16), '❤️'.repeat(16)].forEach(join);
    assert.throws(() => join('   '), { kind: 'invalid', message: /at least one letter/ });
    assert.deepEqual(nicknames(host), ['Sam', 'Sam 2', 'é'.repeat(16), '❤️'.repeat(16)]);
});

test('a ninth player is refused until someone leaves, and the others keep their seats', async (t) => {
    const { host, guests, join } = await setTable(t).openLobby(8);
    assert.throws(() => join('Ninth'), { message: 'Session is full' });
    guests[1].leave();
    assert.equal(guests[1].isLinked, false);
    assert.equal(join('Ninth').connect().last('lobby').seat, 3);
    assert.deepEqual(nicknames(host).slice(1, 4), ['Guest 1', 'Ninth', 'Guest 3']);
    assert.equal(guests[1].connect().last('closed').cause, 'not-found');
});

test('only the host starts, once, with two connected players', async (t) => {
    const { host, join } = await setTable(t).openLobby(1);
    const guest = join('Sam');
    assert.throws(host.start, { kind: 'conflict', message: /2 connected players/ });
    assert.throws(guest.connect().start, { kind: 'forbidden' });
    assert.throws(() => guest.vote('p1'), { message: /not started/ });
    host.start();
    assert.equal(guest.last('matchup').index, 0);
    assert.throws(host.start, { message: 'Game already started' });
});

test('a player id works only in its own group', async (t) => {
    const { authority, startGame } = setTable(t);
    const [{ code }, { host }] = [await startGame(2), await startGame(2)];
    for (const call of ['start', 'vote', 'leave']) {
        assert.throws(() => authority[call](code, { playerId: host.playerId, cardId: 'p1' }), { kind: 'forbidden' });
    }
});

test('a refused receipt, nickname or deck opens nothing', async (t) => {
    const { authority, clock } = setTable(t);
    const { cards, places } = hostingBody();
    const faults = [
        [{ receipt: 'dev-free' }, /needs Whimbout Pro/],
        [{ nickname: '' }, /nickname/],
        [{ cards: cards.slice(1) }, /seeds 1 to 7/],
        [{ cards: cards.with(1, { ...cards[1], seed: 1 }) }, /seeds 1 to 8/],
        [{ cards: cards.with(1, { ...cards[1], placeId: 'p1' }) }, /same placeId/],
        [{ places: places.slice(1) }, /entry in places/],
    ];
    for (const [fault, message] of faults) await assert.rejects(authority.create(hostingBody(fault)), { message });
    assert.equal(clock.countTimers(), 0);
});

test('one receipt holds five open groups', async (t) => {
    const { openLobby } = setTable(t);
    const lobbies = await Promise.all([1, 1, 1, 1, 1].map((count) => openLobby(count)));
    await assert.rejects(openLobby(1), { kind: 'too-many', message: /5 open sessions/ });
    await assert.doesNotReject(openLobby(1, { receipt: receiptOf('another') }));
    lobbies[0].host.leave();
    await assert.doesNotReject(openLobby(1));
});

test('a host playing game after game never meets that cap, and old results make room', async (t) => {
    const { authority, startGame } = setTable(t);
    const codes = [];
    for (let game = 0; game < 50; game += 1) {
        const { code, players } = await startGame(2);
        pickTogether(players, 'aId', 7);
        codes.push(code);
    }
    assert.deepEqual(codes.filter(authority.isOpen), codes.slice(-20));
});

test('a host who spent a minute texting the code gets it back, so the invite still works', async (t) => {
    const { authority, clock, openLobby } = setTable(t);
    const { code, reopenToken, host, join } = await openLobby(1);
    host.disconnect();
    clock.tick(60_000);
    assert.throws(() => join('Early'), { message: 'Code not found' });

    const reopened = await authority.reopen(code, hostingBody({ reopenToken }));
    assert.equal(reopened.code, code);
    assert.notEqual(reopened.playerId, host.playerId);
    assert.deepEqual(join('Sam').connect().last('lobby').cards, hostingBody().cards);
});

test('reopening gives a fresh code when the code is taken or the token is wrong, and needs a receipt', async (t) => {
    const { authority, openLobby } = setTable(t);
    const [{ code, reopenToken, host }, other] = [await openLobby(1), await openLobby(1)];
    const reopen = (overrides) => authority.reopen(code, hostingBody({ reopenToken, ...overrides }));
    assert.notEqual((await reopen()).code, code);
    assert.equal(host.isLinked, true);

    host.leave();
    for (const wrong of ['', 'é'.repeat(43), other.reopenToken]) {
        assert.notEqual((await reopen({ reopenToken: wrong })).code, code);
    }
    await assert.rejects(reopen({ receipt: 'none' }), { kind: 'forbidden' });
});
