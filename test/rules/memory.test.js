import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withGame } from '../../rules/memory.js';
import { barePlace, countsOf, dealtAgo, decksOf, hoursAfterNoon, many } from '../support/deckPool.js';

const LAST_DECK = many(8, 'old');

test('a deck repeats only what it must, and the winner last of all', () => {
    const memory = [dealtAgo(0.1, LAST_DECK, 'old3')];
    for (const fresh of [16, 8, 5, 1]) {
        const decks = decksOf([...LAST_DECK, ...many(fresh, 'new', { metres: 7000 })], { memory });
        assert.deepEqual(countsOf('old', decks), [Math.max(0, 8 - fresh)]);
        assert.deepEqual(countsOf('old3', decks), [0]);
    }
    assert.deepEqual(countsOf('old', decksOf(LAST_DECK, { memory })), [8]);
});

test('the longest rested come back first', () => {
    const earlier = many(8, 'earlier', { metres: 2000 });
    const memory = [dealtAgo(0.04, earlier), dealtAgo(0.02, LAST_DECK)];
    assert.deepEqual(countsOf('earlier', decksOf([...LAST_DECK, ...earlier], { memory })), [8]);
});

test('a card rests for days, and a winner for weeks', () => {
    const dealtAfter = (days, id) => {
        const memory = [dealtAgo(24 * days, LAST_DECK, 'old3')];
        return countsOf(id, decksOf([...LAST_DECK, ...many(8, 'new')], { memory })).includes(1);
    };
    assert.deepEqual(
        [3, 5].map((days) => dealtAfter(days, 'old0')),
        [false, true],
    );
    assert.deepEqual(
        [27, 29].map((days) => dealtAfter(days, 'old3')),
        [false, true],
    );
});

test('another branch rests with a winner, and so does the twin that replaced it', () => {
    const places = [
        barePlace('old0', { chain: 'zw' }),
        barePlace('oldBranch', { chain: 'zw', metres: 10 }),
        barePlace('oldTwin', { formerIds: ['starter:test/old'] }),
        ...many(8, 'new'),
    ];
    const memory = [dealtAgo(200, [], 'old0'), dealtAgo(200, [], 'starter:test/old')];
    assert.deepEqual(countsOf('old', decksOf(places, { memory })), [0]);
});

test('a game is kept once, by provider id, until its winner has rested', () => {
    const places = [barePlace('card-1', { providerId: 'osm:node/1' })];
    const gameAt = (hours, winnerPlaceId) => ({
        startedAt: new Date(hoursAfterNoon(hours)).toISOString(),
        places,
        winnerPlaceId,
    });
    const memory = withGame(withGame([], gameAt(0, null)), gameAt(0, 'card-1'));
    assert.deepEqual(memory, [{ dealtAt: hoursAfterNoon(0), placeIds: ['osm:node/1'], winnerId: 'osm:node/1' }]);
    assert.deepEqual(
        [27, 29].map((days) => withGame(memory, gameAt(24 * days, null)).length),
        [2, 1],
    );
});
