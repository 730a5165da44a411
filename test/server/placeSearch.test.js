import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metresBetween } from '../../rules/geo.js';
import { loadPlaces } from '../../server/places/catalog.js';
import { openingWords } from '../../utils/openingWords.js';
import { deal } from '../support/deckPool.js';
import { NOON_MS, catalogOf, namesOf, northBy, placesAt } from '../support/placesAt.js';
import { createPlacesDir, placeRecord, placeRecords } from '../support/placesDir.js';
import seededRandom from '../support/seededRandom.js';

const SEEDS = Array.from({ length: 25 }, (_, seed) => seed);

const idsOf = (places) => places.map(({ providerId }) => providerId).sort();
const count = (places, matches) => places.filter(matches).length;
const answersOf = (catalog, query) => Promise.all(SEEDS.map((seed) => placesAt(catalog, { ...query, seed })));
const shareOf = (answers, matches) => count(answers.flat(), matches) / answers.flat().length;
const isKind = (kind) => (place) => place.types[0] === kind;
const wrap = (lng) => ((lng + 540) % 360) - 180;

const AREAS = {
    'in mid-latitudes': (a, b) => ({ lat: 56.4 + 0.2 * a, lng: 2.8 + 0.4 * b }),
    'across longitude 180': (a, b) => ({ lat: -0.1 + 0.2 * a, lng: wrap(179.9 + 0.2 * b) }),
    'round the North Pole': (a, b) => ({ lat: 90 - 0.2 * a, lng: 360 * b - 180 }),
    'round the South Pole': (a, b) => ({ lat: -90 + 0.2 * a, lng: 360 * b - 180 }),
};

for (const [where, pointAt] of Object.entries(AREAS)) {
    test(`a search ${where} gives exactly the places within its radius, open or not`, async () => {
        const random = seededRandom(where);
        const records = Array.from({ length: 60 }, (_, index) =>
            placeRecord({
                ...pointAt(random(), random()),
                ...[{}, { hours: 'Mo 09:00-10:00' }, { chain: 'a' }][index % 3],
            }),
        );
        const catalog = await catalogOf([...records, placeRecord({ ...pointAt(0.5, 0.5), categories: ['big_brain'] })]);

        const unit = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
        const isExact = async (a, b, radius) => {
            const inside = records.filter((record) => metresBetween(pointAt(a, b), record) <= radius);
            assert.deepEqual(idsOf(await placesAt(catalog, { ...pointAt(a, b), radius })), idsOf(inside));
        };
        await fc.assert(fc.asyncProperty(unit, unit, fc.integer({ min: 1, max: 50000 }), isExact), {
            seed: 3,
            numRuns: 200,
        });
    });
}

test('more than 60 matches give 60, others each time, and in the end all of them', async () => {
    const catalog = await catalogOf([...placeRecords(100), ...placeRecords(20, { types: ['cafe'] })]);
    const answers = (await answersOf(catalog)).map(idsOf);
    for (const ids of answers) assert.equal(new Set(ids).size, 60);
    assert.equal(new Set(answers.map(String)).size, SEEDS.length);
    assert.equal(new Set(answers.flat()).size, 120);
});

test('one abundant kind or chain does not crowd out the rest', async () => {
    const pizza = { types: ['restaurant', 'cuisine:pizza'] };
    const answers = await answersOf(
        await catalogOf([
            ...placeRecords(2000, pizza),
            ...placeRecords(2000, { types: ['restaurant', 'cuisine:burger'], chain: 'pretend patty' }),
            ...placeRecords(30, { ...pizza, notable: true }),
            ...placeRecords(30, { types: ['restaurant', 'cuisine:thai'] }),
        ]),
    );
    for (const places of answers) assert.deepEqual([places.length, count(places, ({ chain }) => chain)], [60, 1]);
    assert.ok(shareOf(answers, ({ types }) => types.includes('cuisine:thai')) > 0.05);
    assert.ok(shareOf(answers, ({ notable }) => notable) > 0.05);
    assert.ok(shareOf(answers, ({ notable }) => !notable) > 0.75);
});

test('the sample follows the score: near first, the meal of the hour, and signs of life', async () => {
    const pizza = { types: ['restaurant', 'cuisine:pizza'], hours: '24/7' };
    const catalog = await catalogOf([
        ...placeRecords(200, pizza),
        ...placeRecords(200, { ...pizza, name: 'Far', ...northBy(2800) }),
        ...placeRecords(200, { ...pizza, name: 'Unsure', hours: null }),
        ...placeRecords(200, { types: ['bakery'], hours: '24/7' }),
    ]);
    const [breakfast, dinner] = [
        await answersOf(catalog, { nowMs: Date.parse('2027-01-08T08:30Z') }),
        await answersOf(catalog, { nowMs: Date.parse('2027-01-08T19:30Z') }),
    ];
    assert.ok(shareOf(breakfast, isKind('bakery')) > 0.6);
    assert.ok(shareOf(dinner, isKind('bakery')) < 0.3);
    for (const lesser of ['Far', 'Unsure']) assert.ok(shareOf(dinner, ({ name }) => name === lesser) < 0.2, lesser);
});

test('the few places that can be dealt are all found among thousands that cannot', async () => {
    const dealable = [...placeRecords(5, { hours: '24/7' }), ...placeRecords(4), placeRecord({ hours: '12:11-14:00' })];
    const shut = [...placeRecords(2000, { hours: '18:00-23:00' }), ...placeRecords(500, { hours: '08:00-12:30' })];
    const catalog = await catalogOf([...shut, ...dealable]);
    for (const places of await answersOf(catalog, { nowMs: NOON_MS + 12 * 60_000 })) {
        const ids = new Set(idsOf(places));
        assert.equal(ids.size, 60);
        assert.ok(dealable.every(({ providerId }) => ids.has(providerId)));
    }
});

test('shut places stay out while there are 60 others', async () => {
    const catalog = await catalogOf([...placeRecords(500, { hours: '18:00-23:00' }), ...placeRecords(60)]);
    assert.equal(
        shareOf(await answersOf(catalog), ({ openNow }) => openNow === null),
        1,
    );
});

test('must-haves are applied before the sample is drawn, and skipped where they make no sense', async () => {
    const steak = { types: ['restaurant', 'cuisine:steak'], priceLevel: 3, setting: 'outdoor', ...northBy(1600) };
    const catalog = await catalogOf([
        ...placeRecords(1000, steak),
        placeRecord({ ...steak, name: 'Near', ...northBy(1400) }),
        placeRecord({ ...steak, name: 'Roofed', setting: 'indoor' }),
        placeRecord({ ...steak, name: 'Cheap', priceLevel: 1 }),
        placeRecord({ ...steak, name: 'Cheap Greens', priceLevel: 1, types: ['restaurant', 'vegan'] }),
        placeRecord({ name: 'Lawn', types: ['park'], categories: ['touch_grass'], setting: 'outdoor' }),
    ]);
    const namesWith = async (need, category = 'feed_me') => namesOf(await placesAt(catalog, { need, category }));
    assert.deepEqual(await namesWith(['walkable']), ['Near']);
    assert.deepEqual(await namesWith(['indoors']), ['Roofed']);
    assert.deepEqual(await namesWith(['cheap']), ['Cheap', 'Cheap Greens']);
    assert.deepEqual(await namesWith(['cheap', 'veggie']), ['Cheap Greens']);
    assert.deepEqual(await namesWith(['indoors'], 'touch_grass'), ['Lawn']);
});

test('one import follows the seasons and the sun for years, and keeps unknown hours unknown', async () => {
    const hours = ['Jun-Aug 10:00-20:00', 'Dec-Feb 10:00-20:00', 'sunrise-sunset', 'ask Bob', '10:00-20:00 unknown'];
    const catalog = await catalogOf(hours.map((text) => placeRecord({ name: text, hours: text })));
    async function placesOn(time) {
        const places = await placesAt(catalog, { nowMs: Date.parse(time) });
        return hours.map((text) => places.find(({ name }) => name === text));
    }
    const [winter, summer] = [await placesOn('2027-01-08T18:00Z'), await placesOn('2040-07-08T18:00Z')];
    assert.deepEqual(
        winter.map(({ openNow }) => openNow),
        [false, true, false, null, null],
    );
    assert.deepEqual(
        summer.map(({ openNow }) => openNow),
        [true, false, true, null, null],
    );
    assert.deepEqual(winter.at(-1).unknownSpans[0], [Date.parse('2027-01-08T10:00Z'), Date.parse('2027-01-08T20:00Z')]);
});

test('a cache too small for one search still gives whole answers', async () => {
    const records = [0, 6000, 12000, 18000].flatMap((metres) => placeRecords(10, northBy(metres)));
    const catalog = await loadPlaces(await createPlacesDir(records), { cacheBytes: 10_000 });
    for (const places of await answersOf(catalog, { radius: 20000 })) assert.deepEqual(idsOf(places), idsOf(records));
    assert.deepEqual(idsOf(await placesAt(catalog, { radius: 20000 })), idsOf(records));
});

test('on the night the clocks change, a card and its page give the closing time by the wall clock', async () => {
    const catalog = await catalogOf([
        placeRecord({ hours: '18:00-04:00', zone: 'Europe/Berlin', types: ['restaurant'] }),
    ]);
    for (const nowMs of ['2027-03-27T21:00Z', '2027-10-30T21:00Z'].map(Date.parse)) {
        const [place] = await placesAt(catalog, { nowMs });
        const [card] = deal([place], { origin: place, nowMs });
        assert.match(card.teaser, /four tonight/);
        assert.match(openingWords({ place, card }, nowMs).text, /^Open until 0?4\b/);
    }
});
