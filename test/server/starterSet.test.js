import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MIN_DECK_SIZE } from '../../rules/bracket.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { metresBetween } from '../../rules/geo.js';
import { CUISINES } from '../../rules/kinds.js';
import { hidesNameOf } from '../../rules/teasers/nameRule.js';
import { isUsuallyShut } from '../../rules/usualHours.js';
import { readStarterRecords } from '../../server/places/starter.js';
import { areTwins } from '../../server/places/twins.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import isOnEveryPhone from '../support/isOnEveryPhone.js';

const CITIES = `Amsterdam, Atlanta, Austin, Barcelona, Berlin, Boston, Chicago, Denver, Dublin, Edinburgh, Helsinki,
    Houston, Lisbon, London, Los Angeles, Madrid, Manchester, Melbourne, Miami, Montreal, New Orleans, New York City,
    Oslo, Paris, Philadelphia, Portland, Rome, San Diego, San Francisco, Seattle, Singapore, Sydney, Tokyo, Toronto,
    Vancouver, Washington`.split(/,\s+/);
// Too few of their late kitchens are certain.
const SHORT_AT_NIGHT = ['Edinburgh', 'Helsinki', 'Oslo', 'Sydney'];
const MIN_PLACES = 12;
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

    for (const hour of SHORT_AT_NIGHT.includes(city) ? [8] : [8, 23]) {
        test(`${city} has a game's worth of places to eat at ${hour}:30`, () => {
            const open = places.filter((place) => !isUsuallyShut(place, { hour: hour + 0.5 }));
            assert.ok(open.filter(({ categories }) => categories.includes('feed_me')).length >= MIN_DECK_SIZE);
        });
    }

    test(`${city} lists no place twice`, () => {
        const duplicates = places.filter((place, at) => places.slice(0, at).some((other) => areTwins(place, other)));
        assert.deepEqual(namesOf(duplicates), []);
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

test('what a place is known for fits a card, hides its name, and has a picture that every phone can show', () => {
    const fits = (text = '', most) => text.split(' ').length <= most;
    const isSound = ({ knownFor: { lead, hook, emoji, topic }, ...place }) =>
        fits(lead, 3) &&
        fits(hook, 5) &&
        hidesNameOf(place)([lead, hook].join()) &&
        (!lead || isOnEveryPhone(emoji)) &&
        !hook === !topic;
    assert.deepEqual(namesOf(records.filter((place) => place.knownFor && !isSound(place))), []);
});

test('every place has its street', () => {
    assert.deepEqual(namesOf(records.filter(({ address }) => address.startsWith('Near '))), []);
});
