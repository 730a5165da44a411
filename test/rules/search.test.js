import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canReuseFetch } from '../../rules/offline.js';
import { widenSearch } from '../../rules/search.js';
import { hoursAfterNoon, many, NOON_MS } from '../support/deckPool.js';

const HERE = { lat: 0, lng: 0 };

async function radiiAsked(placesWithin, previous) {
    const radii = [];
    await widenSearch(async (radius) => placesWithin[radii.push(radius) - 1], NOON_MS, previous);
    return radii;
}

test('the search widens until eight places can be dealt', async () => {
    assert.deepEqual(await radiiAsked([many(8, 'a')]), [3000]);
    assert.deepEqual(await radiiAsked([many(7, 'a'), many(8, 'a')]), [3000, 8000]);
});

test('closed places and branches of one chain do not count toward a step', async () => {
    const pool = [...many(6, 'a'), ...many(5, 'shut', { openSpans: [] }), ...many(5, 'branch', { chain: 'same' })];
    assert.deepEqual(await radiiAsked([pool, pool, pool]), [3000, 8000, 20000]);
});

test('Play again looks as far as 8 km for fresh cards', async () => {
    const previous = { placeIds: many(8, 'a').map((place) => place.id) };
    assert.deepEqual(await radiiAsked([many(14, 'a')], previous), [3000]);
    assert.deepEqual(await radiiAsked([many(13, 'a'), many(13, 'a')], previous), [3000, 8000]);
});

test('a fetch is reused under 24 hours and within 1 km', () => {
    const fetched = { origin: HERE, savedAt: new Date(NOON_MS).toISOString(), places: many(4, 'a') };
    assert.equal(canReuseFetch(fetched, { lat: 0.0089, lng: 0 }, hoursAfterNoon(23.9)), true);
    assert.equal(canReuseFetch(fetched, { lat: 0.0091, lng: 0 }, NOON_MS), false);
    assert.equal(canReuseFetch(fetched, HERE, hoursAfterNoon(24)), false);
});

test('a reused fetch has its hours judged again, whatever `openNow` said', () => {
    const places = many(8, 'a', { openNow: false, openSpans: [[hoursAfterNoon(6), hoursAfterNoon(10)]] });
    const fetched = { origin: HERE, savedAt: new Date(NOON_MS).toISOString(), places };
    assert.deepEqual(
        [1, 7, 9.6, 11].map((hours) => canReuseFetch(fetched, HERE, hoursAfterNoon(hours))),
        [false, true, false, false],
    );
});
