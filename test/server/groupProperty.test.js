import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { gutScore } from '../../rules/score.js';
import { Refusal } from '../../server/refusal.js';
import { setTable } from '../support/groupTable.js';

const WEIGHTS = { vote: 30, wait: 8, connect: 8, disconnect: 4, join: 4, start: 4, leave: 1 };
const weighted = Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }));

const anyStep = fc.record({
    name: fc.oneof(...weighted),
    who: fc.nat(63),
    side: fc.constantFrom('aId', 'bId'),
    ms: fc.nat(7000),
});
const anyStory = fc.record({
    size: fc.integer({ min: 4, max: 8 }),
    playerCount: fc.integer({ min: 1, max: 8 }),
    steps: fc.array(anyStep, { maxLength: 120, size: 'max' }),
});

/** Acts the steps out, and returns the first accepted vote of each player in each matchup. */
function actOut(steps, { players, host, join }, clock) {
    const accepted = Array.from({ length: 7 }, () => new Map());
    const unlessRefused = (action) => {
        try {
            action();
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
        }
    };

    // A vote is for the last pair that the player saw, and one in four is held up on the way.
    function vote(player, { side, ms }) {
        const seen = player.last('matchup');
        if (!seen) return;
        const deliver = () => {
            player.vote(seen[side], { matchup: seen.index, decisionMs: ms });
            if (!accepted[seen.index].has(player)) accepted[seen.index].set(player, seen[side]);
        };
        if (ms % 4 === 3) setTimeout(unlessRefused, ms, deliver);
        else deliver();
    }

    const actions = {
        vote,
        wait: (_, { ms }) => clock.tick(ms),
        join: () => players.push(join('Sam')),
        start: host.start,
        connect: (player) => player.connect(),
        disconnect: (player) => player.disconnect(),
        leave: (player) => player.leave(),
    };
    for (const step of steps) unlessRefused(() => actions[step.name](players[step.who % players.length], step));
    return accepted;
}

function assertFollowsVotes(player, accepted) {
    const { matchups, winnerPlaceId, scores } = player.last('result');
    for (const [index, { aId, bId, pickedId, auto, bye }] of matchups.entries()) {
        if (bye) continue;
        const votesFor = (id) => [...accepted[index].values()].filter((cardId) => cardId === id).length;
        const [expected] = [aId, bId].sort((a, b) => votesFor(b) - votesFor(a) || a.localeCompare(b));
        assert.equal(pickedId, expected);
        assert.equal(auto, !accepted[index].has(player));
    }
    assert.equal(winnerPlaceId, matchups[6].pickedId);
    assert.equal(scores.find(({ seat }) => seat === player.last('lobby').seat).gutScore, gutScore(matchups));
}

test('random joins, votes, drops and delays end in one agreed winner or a clean close', async (t) => {
    const { authority, clock, openLobby } = setTable(t);
    const endings = { winner: 0, closed: 0 };

    const property = fc.asyncProperty(anyStory, async ({ size, playerCount, steps }) => {
        const lobby = await openLobby(playerCount, { size });
        const { code, players } = lobby;
        const accepted = actOut(steps, lobby, clock);
        clock.tick(50_000);
        const seated = players.filter((player) => player.connect().isLinked);
        const informed = players.filter((player) => player.last('result'));

        if (players.some((player) => player.last('matchup'))) {
            for (const player of seated) assert.ok(informed.includes(player));
        }
        for (const player of informed) {
            assertFollowsVotes(player, accepted);
            assert.equal(player.last('result').winnerPlaceId, informed[0].last('result').winnerPlaceId);
            assert.deepEqual(player.last('result').scores, informed[0].last('result').scores);
            assert.ok(player.events.every(({ cause }) => cause !== 'host-left'));
        }
        endings[informed.length > 0 ? 'winner' : 'closed'] += 1;

        clock.tick(30 * 60_000);
        for (const player of players) assert.deepEqual([player.events.at(-1).type, player.isLinked], ['closed', false]);
        assert.deepEqual([authority.isInUse(code), clock.countTimers()], [false, 0]);
    });

    await fc.assert(property.afterEach(authority.shutdown), { seed: 6, numRuns: 400 });
    assert.ok(endings.winner > 50 && endings.closed > 50, JSON.stringify(endings));
});
