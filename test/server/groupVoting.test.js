import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostingBody } from '../support/groupDeck.js';
import { pickTogether, setTable } from '../support/groupTable.js';

const slot = (player, index) => player.last('matchup').matchups[index];

test('votes of A, A and B advance A, even when A is the higher seed', async (t) => {
    const { host, guests } = await setTable(t).startGame(3);
    host.vote('p8');
    guests[0].vote('p8');
    assert.deepEqual(guests[1].last('vote-count'), { type: 'vote-count', index: 0, voted: 2, total: 3 });
    guests[1].vote('p1');
    assert.deepEqual([slot(guests[1], 0).pickedId, slot(guests[1], 0).votedId], ['p8', 'p1']);
    assert.equal(host.last('matchup').index, 1);
});

test('a tie goes to the lower seed, on whichever side it is', async (t) => {
    const { players, host, guests } = await setTable(t).startGame(2);
    pickTogether(players, 'bId');
    for (let split = 0; split < 4; split += 1) {
        host.pick('aId');
        guests[0].pick('bId');
    }
    const outcomes = [1, 4].map((index) => slot(host, index)).map(({ aId, bId, pickedId }) => [aId, bId, pickedId]);
    assert.deepEqual(outcomes, [
        ['p2', 'p7', 'p2'],
        ['p8', 'p4', 'p4'],
    ]);
});

test('a matchup ends after 6 s on the votes that it has', async (t) => {
    const { clock, startGame } = setTable(t);
    const { host, guests } = await startGame(2);
    host.vote('p8');
    clock.tick(5999);
    assert.equal(host.last('matchup').index, 0);
    clock.tick(1);
    const { pickedId, decisionMs, auto, reaction } = slot(guests[0], 0);
    assert.deepEqual([pickedId, decisionMs, auto, reaction], ['p8', 5000, true, null]);
    assert.equal(host.last('matchup').remainingMs, 6000);
});

test('with no votes at all, seed 1 wins within 50 s and everyone scores 0', async (t) => {
    const { clock, startGame } = setTable(t);
    const { host } = await startGame(2);
    clock.tick(42_000);
    assert.equal(host.last('result').winnerPlaceId, 'p1');
    assert.deepEqual(
        host.last('result').scores.map(({ gutScore }) => gutScore),
        [0, 0],
    );
});

test('the first vote stands, and a retry changes nothing', async (t) => {
    const { host, guests } = await setTable(t).startGame(2);
    ['p8', 'p8', 'p1'].forEach((cardId) => host.vote(cardId));
    assert.equal(host.events.filter(({ type }) => type === 'vote-count').length, 1);
    guests[0].vote('p8');
    assert.equal(slot(host, 0).pickedId, 'p8');
});

test('a semi-final vote that arrives during the final is not counted, though its card is in the final', async (t) => {
    const { clock, startGame } = setTable(t);
    const { host } = await startGame(2);
    clock.tick(6 * 6000);
    assert.throws(() => host.vote('p2', { matchup: 5 }), { kind: 'conflict' });
    assert.throws(() => host.vote('p3'), { message: /not in this matchup/ });
    clock.tick(6000);
    assert.equal(host.last('result').winnerPlaceId, 'p1');
    assert.throws(() => host.vote('p2', { matchup: 6 }), { kind: 'conflict' });
});

test('someone who joins during matchup 3 is refused, and the count is unchanged', async (t) => {
    const { players, host, join } = await setTable(t).startGame(3);
    pickTogether(players, 'aId', 2);
    assert.throws(() => join('Late'), { message: 'Game already started' });
    host.pick('aId');
    assert.deepEqual(host.last('vote-count'), { type: 'vote-count', index: 2, voted: 1, total: 3 });
});

test('each player gets their own times and reactions, and scores are ranked', async (t) => {
    const { clock, startGame } = setTable(t);
    const { players, host, guests } = await startGame(2);
    for (let index = 0; index < 7; index += 1) {
        clock.tick(900);
        guests[0].pick('bId', { decisionMs: 800 });
        clock.tick(2000);
        host.pick('bId', { decisionMs: 2750 });
    }
    const [L, Z] = ['LIGHTNING', 'ZERO_HESITATION'];
    const reactionsOf = (player) => player.last('result').matchups.map(({ reaction }) => reaction);
    assert.deepEqual(reactionsOf(guests[0]), [L, L, Z, L, L, Z, L]);
    assert.deepEqual(reactionsOf(host), Array(7).fill(null));
    assert.deepEqual(host.last('result').scores, [
        { seat: 2, nickname: 'Guest 1', gutScore: 93 },
        { seat: 1, nickname: 'Host', gutScore: 50 },
    ]);
    assert.deepEqual(guests[0].last('result').places, hostingBody().places);

    assert.doesNotMatch(JSON.stringify(guests[0].events.slice(0, -1)), /Fixture/);
    const everyEvent = JSON.stringify(players.map(({ events }) => events));
    for (const { playerId } of players) assert.ok(!everyEvent.includes(playerId));
});

test("a phone's time is held to what the server saw", async (t) => {
    const { clock, startGame } = setTable(t);
    const { players } = await startGame(4);
    clock.tick(4000);
    [3700, 60_000, 0, undefined].forEach((decisionMs, at) => players[at].vote('p1', { decisionMs }));
    assert.deepEqual(
        players.map((player) => slot(player, 0).decisionMs),
        [3700, 4000, 2500, 4000],
    );
});

test('a pick is timed from when its pair first reached the player, so reconnecting betters nothing', async (t) => {
    const { clock, startGame } = setTable(t);
    const { guests } = await startGame(3);
    const [sawIt, wasAway] = guests;
    wasAway.disconnect();
    clock.tick(6000 + 3500);
    sawIt.disconnect();
    guests.forEach((guest) => guest.connect());
    clock.tick(500);
    guests.forEach((guest) => guest.vote('p2', { decisionMs: 400 }));
    clock.tick(2000);
    assert.deepEqual([slot(sawIt, 1).decisionMs, slot(wasAway, 1).decisionMs], [2500, 400]);
});

test('four places play three matchups, and picks of 2,000 ms score 67', async (t) => {
    const { clock, startGame } = setTable(t);
    const { players, host } = await startGame(2, { size: 4 });
    assert.equal(host.last('matchup').index, 4);
    for (let played = 0; played < 3; played += 1) {
        clock.tick(2000);
        pickTogether(players, 'aId');
    }
    assert.equal(host.last('result').scores[0].gutScore, 67);
    assert.equal(host.last('result').matchups.filter(({ bye, auto }) => bye && !auto).length, 4);
});
