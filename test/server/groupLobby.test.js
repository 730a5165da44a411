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
    const { code, host, join } = await setTable(t).openLobby(1, { measuredFrom: 'town' });
    const guest = join('Sam');
    assert.equal(host.last('lobby').players[1].connected, false);
    assert.deepEqual(guest.connect().events, [
        {
            type: 'lobby',
            code,
            state: 'lobby',
            category: 'feed_me',
            measuredFrom: 'town',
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

test('joining again under one id takes one seat, even in a full lobby or after the start', async (t) => {
    const { host, join } = await setTable(t).openLobby(7);
    join('Sam', 'phone');
    assert.equal(join('Sam', 'phone').playerId, 'phone');
    assert.deepEqual(nicknames(host).slice(6), ['Guest 6', 'Sam']);
    join('Samuel', 'phone');
    assert.deepEqual(nicknames(host).slice(6), ['Guest 6', 'Samuel']);

    host.start();
    assert.equal(join('Samuel', 'phone').connect().last('matchup').total, 8);
});

test('in a full lobby, guests who have been away 10 s make way, the longest away first', async (t) => {
    const { clock, openLobby } = setTable(t);
    const { host, guests, join } = await openLobby(7);
    const neverCame = join('Never came');
    clock.tick(5000);
    [host, guests[0]].forEach((player) => player.disconnect(4000));
    clock.tick(4999);
    assert.throws(() => join('Early'), { message: 'Session is full' });

    clock.tick(2000);
    assert.throws(() => join(' '), { kind: 'invalid' });
    assert.equal(join('Ninth').connect().last('lobby').seat, 8);
    assert.equal(join('Tenth').connect().last('lobby').seat, 2);
    assert.throws(() => join('Eleventh'), { message: 'Session is full' });
    assert.equal(neverCame.connect().last('closed').cause, 'not-found');
});

test('a seat that nobody needs is kept for as long as the session lasts', async (t) => {
    const { clock, openLobby } = setTable(t);
    const { guests, join } = await openLobby(2);
    guests[0].disconnect();
    clock.tick('29:00');
    join('Newcomer');
    assert.equal(guests[0].connect().events.at(-1).seat, 2);
});

test("a finished game's code says so", async (t) => {
    const { players, guests, join } = await setTable(t).startGame(2);
    pickTogether(players, 'aId', 7);
    for (const id of [undefined, guests[0].playerId])
        assert.throws(() => join('Late', id), { message: /has finished/ });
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
    for (let game = 0; game < 70; game += 1) {
        const { code, players } = await startGame(2);
        pickTogether(players, 'aId', 7);
        codes.push(code);
    }
    assert.deepEqual(codes.filter(authority.isInUse), codes.slice(-60));
});
