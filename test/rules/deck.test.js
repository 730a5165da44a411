import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mustHavesIn } from '../../rules/mustHaves.js';
import {
    barePlace,
    countsOf,
    deal,
    decksOf,
    hoursAfterNoon,
    idsOf,
    many,
    openUntil,
    shareOf,
} from '../support/deckPool.js';

const dealtIds = (places, options) => idsOf(deal(places, options)).sort();

test('closed and closing places are not dealt, and unknown hours are', () => {
    const places = [
        barePlace('open', openUntil(1)),
        barePlace('closing', openUntil(0.5)),
        barePlace('closed', { openSpans: [], openNow: true }),
        barePlace('unknown', { openSpans: null }),
    ];
    assert.deepEqual(dealtIds(places), ['open', 'unknown']);
});

test('a chain counts once, whether its key or its name shows it', () => {
    const places = [
        barePlace('a', { name: "Zoë's Wraps" }),
        barePlace('b', { name: 'ZW Express', chain: 'zw' }),
        barePlace('c', { name: 'ZOES  WRAPS', chain: 'zw' }),
        barePlace('d', { name: '!!!' }),
        barePlace('e', { name: '???' }),
    ];
    assert.deepEqual(dealtIds(places), ['a', 'd', 'e']);
});

test('a chain is dealt as its nearest open branch', () => {
    const places = [
        barePlace('far', { chain: 'zw', metres: 900 }),
        barePlace('shut', { chain: 'zw', metres: 100, openSpans: [] }),
        barePlace('near', { chain: 'zw', metres: 300 }),
    ];
    assert.deepEqual(dealtIds(places), ['near']);
});

test('cards are seeded by distance and carry their price band', () => {
    const places = [null, 4, 3, 2, 1, 0].map((priceLevel, index) =>
        barePlace(`p${index}`, { priceLevel, metres: 600 - 100 * index }),
    );
    assert.deepEqual(
        deal(places).map(({ seed, distanceM, priceBand }) => `${seed} ${distanceM} ${priceBand}`),
        ['1 100 free', '2 200 $', '3 300 $$', '4 400 $$$', '5 500 $$$', '6 600 null'],
    );
});

test('places of no known kind still make whole cards', () => {
    for (const types of [[], ['spaceport'], ['constructor', '__proto__']]) {
        const [{ lead, emoji, fact, usuallyShut }] = deal([barePlace('a', { types })]);
        assert.deepEqual([lead, emoji, fact, usuallyShut], ['Something tasty', '📍', null, false]);
    }
    assert.equal(deal([barePlace('a', { types: ['restaurant', 'cuisine:martian'] })])[0].lead, 'Restaurant');
    assert.deepEqual(deal([]), []);
});

test('one seed gives one deck, and other seeds reach the whole pool', () => {
    const places = Array.from({ length: 30 }, (_, index) => barePlace(`p${index}`, { metres: 20 * index }));
    assert.deepEqual(deal(places), deal(places));
    assert.equal(new Set(decksOf(places).flatMap(idsOf)).size, 30);
});

test('a deck holds at most two of one kind and cuisine while the pool has others, however far', () => {
    const others = 'thai greek sushi'
        .split(' ')
        .flatMap((cuisine) => many(2, cuisine, { types: ['restaurant', `cuisine:${cuisine}`], metres: 2900 }));
    const pizzerias = many(30, 'pizza', { types: ['restaurant', 'cuisine:pizza'] });
    assert.deepEqual(countsOf('pizza', decksOf([...pizzerias, ...others])), [2]);
    assert.deepEqual(countsOf('pizza', decksOf(pizzerias)), [8]);
});

test('a deck seldom holds two of one family, or two that read alike, while others lie as near', () => {
    const night = { category: 'night_moves', nowMs: hoursAfterNoon(9) };
    const ofKinds = (prefix, kinds) => kinds.split(' ').map((kind) => barePlace(prefix + kind, { types: [kind] }));
    const others = ofKinds('other', 'wine_bar cocktail_bar karaoke jazz_club bowling_alley pool_hall rooftop_bar');
    const beers = ofKinds('beer', 'pub bar gastropub brewery');
    assert.ok(shareOf('beer', decksOf([...beers, ...others], night)) < 1.2 / 8);

    const pubs = ['fireplace', 'live_music', 'pub_games'].map((trait, at) =>
        barePlace(`told${at}`, { types: ['pub', trait] }),
    );
    const decks = decksOf([...many(6, 'bare', { types: ['pub'] }), ...pubs, ...others.slice(2)], night);
    assert.ok(shareOf('told', decks) > 1.5 * shareOf('bare', decks));
});

test('two of a family seldom meet in the first round, and rivals there state different facts', () => {
    const places = ['pizza', 'sushi', 'thai', 'greek'].flatMap((cuisine, at) =>
        [0, 1, 2, 3, 4, 5].map((step) =>
            barePlace(`p${at}${step}`, {
                types: ['restaurant', `cuisine:${cuisine}`, 'takeaway'],
                metres: 40 * step + 10 * at,
            }),
        ),
    );
    const openers = decksOf(places).flatMap((cards) => [0, 1, 2, 3].map((at) => [cards[at], cards[7 - at]]));
    // By chance, one in seven would.
    assert.ok(openers.filter(([a, b]) => a.placeId[1] === b.placeId[1]).length < openers.length / 20);
    assert.deepEqual(
        openers.filter(([a, b]) => a.fact && a.fact === b.fact),
        [],
    );
});

test('one far better family does not take the whole deck', () => {
    const bars = many(20, 'bar', { types: ['cocktail_bar', 'view'] });
    const meals = ['thai', 'korean', 'peruvian', 'indian'].map((id) =>
        barePlace(id, { types: ['restaurant', `cuisine:${id}`] }),
    );
    assert.ok(shareOf('bar', decksOf([...bars, ...meals], { category: 'date_night', nowMs: hoursAfterNoon(8) })) < 0.7);
});

test('at 23:00, museums with unknown hours are left out while four others can be dealt', () => {
    const museums = many(20, 'museum', { types: ['museum'] });
    const late = many(4, 'late', {
        types: ['museum', 'subject:art'],
        website: 'https://example.com',
        ...openUntil(13),
    });
    const options = { category: 'big_brain', nowMs: hoursAfterNoon(11) };
    assert.deepEqual(dealtIds([...museums, ...late], options), ['late0', 'late1', 'late2', 'late3']);

    const anyway = deal([...museums, ...late.slice(1)], options);
    assert.deepEqual(countsOf('museum', [anyway]), [5]);
    assert.ok(anyway.every(({ placeId, usuallyShut }) => usuallyShut === placeId.startsWith('museum')));
});

test('a hidden place is never dealt, nor the twin that replaced it', () => {
    const places = [barePlace('a'), barePlace('b'), barePlace('twin', { formerIds: ['starter:test/old'] })];
    assert.deepEqual(dealtIds(places, { hiddenIds: ['a', 'starter:test/old'] }), ['b']);
});

const WITH_AND_WITHOUT = {
    walkable: [[{ metres: 1500 }], [{ metres: 1501 }]],
    indoors: [[{ setting: 'indoor' }], [{ setting: 'outdoor' }, {}]],
    cheap: [
        [{ priceLevel: 0 }, { priceLevel: 1 }],
        [{ priceLevel: 2 }, {}],
    ],
    veggie: [
        [
            ['restaurant', 'cuisine:steak', 'vegan_options'],
            ['restaurant', 'cuisine:indian'],
            ['bakery'],
            ['cinema'],
        ].map((types) => ({ types })),
        [['restaurant', 'cuisine:steak'], ['restaurant']].map((types) => ({ types })),
    ],
};

for (const [mustHave, [passing, failing]] of Object.entries(WITH_AND_WITHOUT)) {
    test(`${mustHave} deals only what has it, however short that leaves the deck`, () => {
        const placesOf = (prefix, list) => list.map((fields, index) => barePlace(prefix + index, fields));
        const wanted = placesOf('yes', passing);
        const dealt = dealtIds([...wanted, ...placesOf('no', failing)], { mustHaves: [mustHave] });
        assert.deepEqual(
            dealt,
            wanted.map(({ id }) => id),
        );
    });
}

test('a must-have is skipped where it makes no sense', () => {
    const all = ['veggie', 'cheap', 'indoors', 'walkable'];
    assert.deepEqual(mustHavesIn('touch_grass', all), ['walkable', 'cheap']);
    assert.deepEqual(mustHavesIn('night_moves', all), ['walkable', 'indoors']);
    assert.deepEqual(mustHavesIn('date_night', all), ['walkable', 'indoors', 'cheap', 'veggie']);
});
