import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metresBetween } from '../../rules/geo.js';
import { catalogOf, northBy, placesAt } from '../support/placesAt.js';
import { FIXTURE_POINT, placeRecord, placeRecords } from '../support/placesDir.js';
import seededRandom from '../support/seededRandom.js';

const SEEDS = Array.from({ length: 25 }, (_, seed) => seed);

const idsOf = (places) => places.map(({ providerId }) => providerId).sort();
const count = (places, matches) => places.filter(matches).length;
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
        const isExact = (a, b, radius) => {
            const inside = records.filter((record) => metresBetween(pointAt(a, b), record) <= radius);
            assert.deepEqual(idsOf(placesAt(catalog, { ...pointAt(a, b), radius })), idsOf(inside));
        };
        fc.assert(fc.property(unit, unit, fc.integer({ min: 1, max: 50000 }), isExact), { seed: 3, numRuns: 200 });
    });
}

test('more than 60 matches give 60, others each time, and in the end all of them', async () => {
    const catalog = await catalogOf([...placeRecords(100), ...placeRecords(20, { types: ['cafe'] })]);
    const answers = SEEDS.map((seed) => idsOf(placesAt(catalog, { seed })));
    for (const ids of answers) assert.equal(new Set(ids).size, 60);
    assert.equal(new Set(answers.map(String)).size, SEEDS.length);
    assert.equal(new Set(answers.flat()).size, 120);
});

test('one abundant kind or chain does not crowd out the rest', async () => {
    const far = northBy(2500);
    const catalog = await catalogOf([
        ...placeRecords(2000, far),
        ...placeRecords(500, { ...far, types: ['fast_food'], chain: 'pretend patty' }),
        ...placeRecords(30, { ...far, notable: true }),
        ...placeRecords(30, { ...far, types: ['bakery'] }),
        ...placeRecords(30, { ...far, setting: 'outdoor' }),
        ...placeRecords(30, northBy(300)),
    ]);
    for (const seed of SEEDS) {
        const places = placesAt(catalog, { seed });
        assert.equal(places.length, 60);
        assert.equal(
            count(places, ({ chain }) => chain),
            1,
        );
        assert.ok(count(places, ({ notable }) => notable) >= 3);
        assert.ok(count(places, ({ notable }) => !notable) >= 45);
        assert.ok(count(places, ({ types }) => types[0] === 'bakery') >= 3);
        assert.ok(count(places, ({ setting }) => setting === 'outdoor') >= 3);
        assert.ok(count(places, (place) => metresBetween(FIXTURE_POINT, place) < 1000) >= 3);
    }
});

test('a lone well-known place and a lone outdoor one always get a seat', async () => {
    const scarce = [placeRecord({ notable: true }), placeRecord({ setting: 'outdoor' })];
    const plenty = ['restaurant', 'cafe', 'bakery', 'deli'].flatMap((kind) => placeRecords(900, { types: [kind] }));
    const catalog = await catalogOf([...plenty, ...scarce]);
    for (const seed of SEEDS) {
        const ids = idsOf(placesAt(catalog, { seed }));
        assert.ok(scarce.every(({ providerId }) => ids.includes(providerId)));
    }
});

test('the few places that can be dealt are all found among thousands that cannot', async () => {
    const dealable = [...placeRecords(5, { hours: '24/7' }), ...placeRecords(4)];
    const shut = [...placeRecords(2000, { hours: '18:00-23:00' }), ...placeRecords(500, { hours: '08:00-12:30' })];
    const catalog = await catalogOf([...shut, ...dealable]);
    for (const seed of SEEDS) {
        const ids = new Set(idsOf(placesAt(catalog, { seed })));
        assert.equal(ids.size, 60);
        assert.ok(dealable.every(({ providerId }) => ids.has(providerId)));
    }
});

test('places known to be open outnumber those with unknown hours, and shut ones stay out', async () => {
    const catalog = await catalogOf([
        ...placeRecords(200, { hours: '24/7' }),
        ...placeRecords(50, { hours: '18:00-23:00' }),
        ...placeRecords(200),
    ]);
    const places = placesAt(catalog);
    assert.equal(
        count(places, ({ openNow }) => openNow === false),
        0,
    );
    assert.ok(count(places, ({ openNow }) => openNow) >= 38);
    assert.ok(count(places, ({ openNow }) => openNow === null) >= 15);
});
