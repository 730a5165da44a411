import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { metresBetween } from '../../rules/geo.js';
import { readStarterRecords } from '../../server/places/starter.js';
import { CUISINES } from '../../rules/kinds.js';
import { areTwins } from '../../server/places/twins.js';
import { loadTowns } from '../../server/towns/gazetteer.js';

const CITIES = `Austin, Berlin, Chicago, Lisbon, London, Los Angeles, New York City, Oslo, Paris, Portland, Rome,
    San Francisco, Seattle, Sydney, Tokyo, Vancouver`.split(/,\s+/);
const MIN_PLACES = 16;
const MIN_KINDS = 4;
const RADIUS_M = 8000;

const records = readStarterRecords();
const towns = loadTowns();
const namesOf = (places) => places.map((place) => place.name);

for (const city of CITIES) {
    const places = records.filter((place) => place.town === city);

    test(`${city} has ${MIN_PLACES} varied places in each category around the first town of that name`, () => {
        const [centre] = towns.suggest(city);
        const near = places.filter((place) => metresBetween(centre, place) <= RADIUS_M);
        for (const category of CATEGORY_IDS) {
            const pool = near.filter((place) => place.categories.includes(category));
            const famous = pool.filter((place) => place.notable).length;
            assert.ok(pool.length >= MIN_PLACES, `${category} has ${pool.length} places`);
            assert.ok(new Set(pool.map((place) => place.types[0])).size >= MIN_KINDS, `${category} has few kinds`);
            assert.ok(famous > 0 && famous < pool.length * 0.7, `${category} has ${famous} famous places`);
        }
    });

    test(`${city} lists no place twice`, () => {
        const doubles = places.filter((place, at) => places.slice(0, at).some((other) => areTwins(place, other)));
        assert.deepEqual(namesOf(doubles), []);
    });
}

test('Date Night holds no fast or casual food', () => {
    const isCasual = (type) =>
        ['fast_food', 'food_truck', 'casual_restaurant'].includes(type) || CUISINES[type.split(':')[1]]?.isCasual;
    const dates = records.filter((place) => place.categories.includes('date_night'));
    assert.deepEqual(namesOf(dates.filter((place) => place.types.some(isCasual))), []);
});

test('a Japanese name comes with an English one', () => {
    const japanese = records.filter((place) =>
        /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u.test(place.name),
    );
    assert.ok(japanese.length > 0);
    assert.deepEqual(namesOf(japanese.filter((place) => !place.nameEn)), []);
});
