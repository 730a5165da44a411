import assert from 'node:assert/strict';
import { test } from 'node:test';
import { savedPlaces, withSearch } from '../../rules/offline.js';
import { searchAndDeal } from '../../rules/search.js';
import { dealtAgo, hoursAfterNoon, many, NOON_MS, requestOf } from '../support/deckPool.js';

const HERE = { lat: 0, lng: 0 };

/** Each step gets the next answer, and the last answer stands for the rest. */
async function search(answers, fields) {
    const radii = [];
    async function fetchPlaces(radius) {
        const answer = answers[radii.push(radius) - 1] ?? answers.at(-1);
        if (answer instanceof Error) throw answer;
        return answer;
    }
    return { radii, ...(await searchAndDeal(fetchPlaces, requestOf(fields))) };
}

const radiiAsked = async (...args) => (await search(...args)).radii;
const shortfallOf = async (pool, fields) => (await search([pool], fields)).shortfall;

test('the search widens until eight places can be dealt', async () => {
    assert.deepEqual(await radiiAsked([many(8, 'a')]), [3000]);
    assert.deepEqual(await radiiAsked([many(7, 'a'), many(8, 'a')]), [3000, 8000]);
});

test('closed and usually shut places, and branches of one chain, do not count toward a step', async () => {
    const shut = [...many(5, 'shut', { openSpans: [] }), ...many(5, 'club', { types: ['nightclub'] })];
    const pool = [...many(6, 'a'), ...shut, ...many(5, 'branch', { chain: 'same' })];
    assert.deepEqual(await radiiAsked([pool]), [3000, 8000, 20000]);
});

test('memory widens the search to 8 km, and no further', async () => {
    const memory = [dealtAgo(1, many(8, 'a'))];
    assert.deepEqual(await radiiAsked([many(16, 'a')], { memory }), [3000]);
    assert.deepEqual(await radiiAsked([many(9, 'a')], { memory }), [3000, 8000]);
});

test('Walkable never widens', async () => {
    assert.deepEqual(await radiiAsked([many(5, 'a')], { mustHaves: ['walkable'] }), [1500]);
});

test('when a wider search fails, four places already found make a game', async () => {
    const failure = new Error('No signal');
    assert.equal((await search([many(4, 'a'), failure])).deck.cards.length, 4);
    await assert.rejects(search([many(3, 'a'), failure]), failure);
});

test('a shortfall names its cause', async () => {
    assert.equal(await shortfallOf(many(4, 'a')), null);
    assert.deepEqual(await shortfallOf(many(3, 'a')), { cause: 'few' });
    assert.deepEqual(await shortfallOf(many(3, 'a'), { mustHaves: ['cheap'] }), { cause: 'few' });

    const { shortfall, deck } = await search([many(9, 'a', { types: ['museum'] })], { nowMs: hoursAfterNoon(11) });
    assert.deepEqual([shortfall, deck.cards.length], [{ cause: 'shut' }, 8]);
});

test('with only unlit sights left, it asks first, and deals them before what is usually shut', async () => {
    const pool = [...many(5, 'mural', { types: ['mural'] }), ...many(5, 'shop', { types: ['antique_shop'] })];
    const { shortfall, deck } = await search([pool], { category: 'get_weird', nowMs: hoursAfterNoon(11) });
    const marked = (mark) => deck.cards.filter((card) => card[mark]).length;
    assert.deepEqual([shortfall, marked('unlit'), marked('usuallyShut')], [{ cause: 'shut' }, 5, 3]);
});

test('of several must-haves, the one in the way is named', async () => {
    const mustHaves = ['walkable', 'indoors', 'cheap'];
    const lacking = { walkable: { metres: 2000 }, indoors: { setting: 'outdoor' }, cheap: { priceLevel: 3 } };
    for (const [mustHave, fields] of Object.entries(lacking)) {
        const pool = many(8, 'a', { setting: 'indoor', priceLevel: 1, ...fields });
        assert.deepEqual(await shortfallOf(pool, { mustHaves }), { cause: 'mustHave', mustHave });
    }
});

const searchAt = (origin, prefix) => ({
    origin,
    mustHaves: [],
    savedAt: new Date(NOON_MS).toISOString(),
    places: many(4, prefix),
});

test('a search is reused under 24 hours and within 1 km', () => {
    const count = (position, hours) => savedPlaces([searchAt(HERE, 'a')], position, hoursAfterNoon(hours)).length;
    assert.deepEqual(
        [count({ lat: 0.0089, lng: 0 }, 23.9), count({ lat: 0.0091, lng: 0 }, 0), count(HERE, 24)],
        [4, 0, 0],
    );
});

test('any number of games across town leave the search for home', () => {
    const away = Array.from({ length: 9 }, () => searchAt({ lat: 0.1, lng: 0 }, 'away'));
    const searches = away.reduce(withSearch, [searchAt(HERE, 'home')]);
    assert.deepEqual(savedPlaces(searches, HERE, NOON_MS), many(4, 'home'));
});
