import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { currentIndex, winnerId, withoutByes } from '../../rules/bracket.js';
import { tallyReactions } from '../../rules/reactions.js';
import { fastestPickMs, gutScore } from '../../rules/score.js';
import { applyPick, enforceDeadline } from '../../rules/soloPlay.js';
import { playPicks } from '../support/playedGames.js';

const pairsOf = ({ matchups }) => matchups.map(({ aId, bId, bye }) => (bye ? `${aId} bye` : `${aId}v${bId}`)).join(' ');
const badgesOf = (times, options) =>
    withoutByes(playPicks(times, options).matchups)
        .slice(0, times.length)
        .map(({ reaction }) => reaction?.[0] ?? '-')
        .join('');

test('the first round pairs 1v8, 2v7, 3v6 and 4v5, and seeds 1 and 2 meet only in the final', () => {
    assert.equal(pairsOf(playPicks(Array(7).fill(500))), 'p1vp8 p2vp7 p3vp6 p4vp5 p1vp4 p2vp3 p1vp2');
});

test('with fewer than eight places, the top seeds get byes', () => {
    assert.equal(pairsOf(playPicks(Array(4).fill(500), { size: 5 })), 'p1 bye p2 bye p3 bye p4vp5 p1vp4 p2vp3 p1vp2');
});

for (const [times, badges] of [
    [[999], 'L'],
    [[1000], 'G'],
    [[1999], 'G'],
    [[2000], '-'],
    [[1499, 1499, 1499], 'GGZ'],
    [[800, 800, 1500], 'LLG'],
    [[800, 1500, 800, 800, 800], 'LGLLZ'],
    [Array(7).fill(800), 'LLZLLZL'],
    [[3000, 3000, 3000, 800, 800, 800], '---LLZ'],
]) {
    test(`picks of ${times} ms read ${badges}`, () => assert.equal(badgesOf(times), badges));
}

test('a bye neither starts nor ends a run', () => {
    for (const size of [4, 5, 6, 7]) assert.equal(badgesOf([800, 800, 800], { size }), 'LLZ');
});

for (const [times, size, score] of [
    [Array(7).fill(300), 8, 100],
    [Array(7).fill(500), 8, 100],
    [Array(7).fill(2750), 8, 50],
    [Array(7).fill(6000), 8, 0],
    [Array(3).fill(2000), 4, 67],
    [[...Array(6).fill(500), 20000], 8, 38],
]) {
    test(`${size} cards picked in ${times} ms score ${score}`, () => {
        assert.equal(gutScore(playPicks(times, { size }).matchups), score);
    });
}

test('the tally and the fastest pick leave out what the clock chose', () => {
    const { matchups } = enforceDeadline(playPicks([900, 1100, 700]), 50000);
    assert.deepEqual(
        tallyReactions(matchups).map(({ count }) => count),
        [1, 1, 1],
    );
    assert.equal(fastestPickMs(matchups), 700);
    assert.equal(fastestPickMs(enforceDeadline(playPicks([]), 50000).matchups), null);
});

test('at the deadline, each open matchup goes to the lower seed still standing', () => {
    const play = playPicks([500, 500], { side: 'b' });
    assert.equal(enforceDeadline(play, 49999), play);

    const { matchups } = enforceDeadline(play, 50000);
    assert.deepEqual(
        matchups.map(({ pickedId }) => pickedId),
        ['p8', 'p7', 'p3', 'p4', 'p4', 'p3', 'p3'],
    );
    for (const { auto, decisionMs, reaction } of matchups.slice(2))
        assert.deepEqual([auto, decisionMs, reaction], [true, 5000, null]);
});

test('a pick counts up to the deadline, and not at it', () => {
    const final = playPicks(Array(6).fill(500));
    const pickAt = (now) => winnerId(applyPick(final, { side: 'b', touchedAt: 49000 }, now).matchups);
    assert.deepEqual([pickAt(49999), pickAt(50000)], ['p2', 'p1']);
});

test('a touch counts only when it began 200 ms or more into its pair', () => {
    const second = playPicks([1000]);
    const after = (touchedAt) => currentIndex(applyPick(second, { side: 'a', touchedAt }, 3000).matchups);
    assert.deepEqual([900, 1199, 1200].map(after), [1, 1, 2]);
});

test('any play ends with one winner, and every other card loses exactly once', () => {
    const touches = fc.array(fc.record({ side: fc.constantFrom('a', 'b'), gap: fc.nat(15000) }), { maxLength: 12 });
    fc.assert(
        fc.property(fc.integer({ min: 4, max: 8 }), touches, (size, moves) => {
            let now = 0;
            const play = moves.reduce(
                (before, { side, gap }) => applyPick(before, { side, touchedAt: (now += gap) }, now),
                playPicks([], { size }),
            );
            const { matchups } = enforceDeadline(play, 50000 + now);

            const losers = withoutByes(matchups).map(({ aId, bId, pickedId }) =>
                [aId, bId].find((id) => id !== pickedId),
            );
            assert.deepEqual(
                [...losers, winnerId(matchups)].sort(),
                play.cards.map((card) => card.placeId),
            );
            assert.ok(Number.isInteger(gutScore(matchups)) && gutScore(matchups) >= 0 && gutScore(matchups) <= 100);
        }),
        { seed: 1, numRuns: 500 },
    );
});
