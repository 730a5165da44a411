import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostingBody } from '../support/groupDeck.js';
import gatherPhones from '../support/groupPhones.js';

async function startGame(t, deal) {
    const gathered = await gatherPhones(t, deal);
    await gathered.host.group.start();
    await gathered.clock.tickAsync(0);
    return gathered;
}

const storedGame = async ({ gameLog }) => gameLog.read((await gameLog.names())[0]);

test('a vote that never arrives is taken back, so it can be cast again', async (t) => {
    const { guest } = await startGame(t);
    const vote = async () => {
        await guest.vote('b');
        const { votedFor, mishap, voted } = guest.state().turn;
        return [votedFor, mishap, voted];
    };
    t.mock.method(guest.services.groups, 'vote', () => Promise.reject(new Error('No signal')), { times: 2 });
    assert.deepEqual(await vote(), [null, 'lost', 0]);
    assert.deepEqual(await vote(), ['card-8', null, 1]);
});

test('on a slow link, a last-second vote either counts or is called late, in the final too', async (t) => {
    const { clock, host, guest } = await gatherPhones(t);
    guest.line.delayEachWay(300);
    await host.group.start();
    await clock.tickAsync(300);
    const mishaps = [];
    for (const afterMs of [5000, 5300, 5500, 5900, 5100, 500, 5600]) {
        await guest.vote('b', afterMs);
        await clock.tickAsync(6000 - afterMs);
        mishaps.push(guest.state().turn.mishap);
    }
    assert.deepEqual(mishaps, [null, null, 'late', 'late', null, null, 'late']);
    assert.deepEqual(
        guest.state().outcome.game.matchups.map(({ auto }) => auto),
        mishaps.map(Boolean),
    );
});

test('a finger that came down on the pair before casts no vote', async (t) => {
    const { clock, guest } = await startGame(t);
    await clock.tickAsync(5500);
    const touchedAt = performance.now();
    await clock.tickAsync(1500);
    guest.group.vote({ side: 'a', touchedAt });
    assert.deepEqual([guest.state().turn.index, guest.state().turn.votedFor], [1, null]);
});

test('a relaunch in mid-round betters neither the time nor the reaction', async (t) => {
    const { clock, host, guest } = await startGame(t);
    await clock.tickAsync(3000);
    const back = await guest.relaunchAfter(1000);
    await back.vote('a', 400);
    assert.equal(back.state().lastPick.reaction, null);
    await host.vote('a');
    assert.equal(back.state().turn.matchups[0].decisionMs, 4400);
});

test("an outvoted guest's game holds their own votes, and feeds the dealing memory", async (t) => {
    const { clock, host, guest } = await startGame(t, hostingBody({ measuredFrom: 'town' }));
    for (let index = 0; index < 7; index += 1) {
        await guest.vote('b');
        await host.vote('a');
    }
    const { matchups, measuredFrom, hosted, scores, places } = await storedGame(guest);
    for (const { aId, bId, pickedId, votedId } of matchups) assert.deepEqual([pickedId, votedId], [aId, bId]);
    assert.deepEqual([measuredFrom, hosted, scores[0]], ['town', false, { nickname: 'Sam', gutScore: 100, you: true }]);
    await clock.tickAsync(1000);
    const memory = guest.services.storage.rows['whimbout:dealt:feed_me'];
    for (const { providerId } of places) assert.ok(memory.includes(providerId));
});

test('a guest whose app closed in the final gets the game 220 s later, dated when it ended', async (t) => {
    const { clock, guest } = await startGame(t);
    const endedAt = new Date(Date.now() + 42000).toISOString();
    await clock.tickAsync(37000);
    const back = await guest.relaunchAfter(220000);

    const game = await storedGame(back);
    assert.deepEqual([game.winnerPlaceId, game.measuredFrom, game.endedAt], ['card-1', 'host', endedAt]);
    assert.equal(back.progress.getState().streak.lastPlayedDate, '2027-03-10');
});
