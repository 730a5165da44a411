import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eligiblePlaces } from '../../rules/deck.js';
import { NOON_MS, barePlace, deal, decksOf, hoursAfterNoon, many } from '../support/deckPool.js';

const idsOf = (cards) => cards.map(({ placeId }) => placeId);
const countOf = (prefix, cards) => idsOf(cards).filter((id) => id.startsWith(prefix)).length;
const countsOf = (prefix, decks) => [...new Set(decks.map((cards) => countOf(prefix, cards)))].sort();
const openUntil = (hours) => ({ openSpans: [[hoursAfterNoon(-3), hoursAfterNoon(hours)]] });

const LAST_DECK = many(8, 'old');
const previous = { placeIds: LAST_DECK.map(({ id }) => id), winnerPlaceId: 'old3' };

test('closed and closing places do not count, and unknown hours do', () => {
    const places = [
        barePlace('open', openUntil(1)),
        barePlace('closing', openUntil(0.5)),
        barePlace('closed', { openSpans: [], openNow: true }),
        barePlace('unknown', { openSpans: null }),
    ];
    assert.deepEqual(eligiblePlaces(places, NOON_MS), [places[0], places[3]]);
    assert.deepEqual(idsOf(deal(places)).sort(), ['open', 'unknown']);
});

test('a chain counts once, whether its key or its name shows it', () => {
    const places = [
        barePlace('a', { name: "Zoë's Wraps" }),
        barePlace('b', { name: 'ZW Express', chain: 'zw' }),
        barePlace('c', { name: 'ZOES  WRAPS', chain: 'zw' }),
        barePlace('d', { name: '!!!' }),
        barePlace('e', { name: '???' }),
    ];
    assert.deepEqual(eligiblePlaces(places, NOON_MS), [places[0], places[3], places[4]]);
});

test('a chain is dealt as its nearest open branch', () => {
    const places = [
        barePlace('far', { chain: 'zw', metres: 900 }),
        barePlace('shut', { chain: 'zw', metres: 100, openSpans: [] }),
        barePlace('near', { chain: 'zw', metres: 300 }),
    ];
    assert.deepEqual(idsOf(deal(places)), ['near']);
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
    for (const types of [[], ['spaceport'], ['constructor', '__proto__'], ['restaurant', 'cuisine:martian']]) {
        const [{ teaser, ...card }] = deal([barePlace('a', { types })]);
        assert.match(teaser, /^[A-Z]/);
        assert.deepEqual(card, {
            placeId: 'a',
            seed: 1,
            distanceM: 500,
            priceBand: null,
            setting: null,
            usuallyShut: false,
        });
    }
    assert.deepEqual(deal([]), []);
});

test('one seed gives one deck, and other seeds reach the whole pool', () => {
    const places = Array.from({ length: 30 }, (_, index) => barePlace(`p${index}`, { metres: 90 * index }));
    assert.deepEqual(deal(places), deal(places));
    assert.equal(new Set(decksOf(places).flatMap(idsOf)).size, 30);
});

test('every deck holds the one place that adds fame, a kind, a distance, a price or a setting', () => {
    const usual = { setting: 'indoor' };
    const rare = [{ notable: true }, { types: ['cafe'] }, { metres: 2000 }, { priceLevel: 1 }, { setting: 'outdoor' }];
    const places = rare.map((fields, index) => barePlace(`rare${index}`, { ...usual, ...fields }));
    assert.deepEqual(countsOf('rare', decksOf([...many(55, 'usual', usual), ...places])), [5]);
});

test('lesser-known places get three cards among any number of famous ones', () => {
    assert.deepEqual(countsOf('small', decksOf([...many(57, 'big', { notable: true }), ...many(3, 'small')])), [3]);
});

test('a cuisine that is half of the pool is far less than half of the deck', () => {
    const others = 'thai greek sushi ramen tapas french indian steak korean curry'
        .split(' ')
        .flatMap((cuisine) => many(3, cuisine, { types: ['restaurant', `cuisine:${cuisine}`] }));
    const cards = decksOf([...many(30, 'pizza', { types: ['restaurant', 'cuisine:pizza'] }), ...others]).flat();
    assert.ok(countOf('pizza', cards) < cards.length / 4);
});

test('at 23:00, museums with unknown hours only fill up a deck, and say so', () => {
    const museums = many(20, 'museum', { types: ['museum'] });
    const late = [
        ...many(5, 'sight', { types: ['monument'] }),
        barePlace('late', { types: ['museum'], ...openUntil(12) }),
    ];
    for (const cards of decksOf([...museums, ...late], { category: 'big_brain', nowMs: hoursAfterNoon(11) })) {
        assert.equal(countOf('museum', cards), 2);
        assert.ok(cards.every(({ placeId, usuallyShut }) => usuallyShut === placeId.startsWith('museum')));
    }
});

test('Play again repeats only what it must, and the winner last of all', () => {
    for (const fresh of [16, 8, 5, 1]) {
        const decks = decksOf([...LAST_DECK, ...many(fresh, 'new')], { previous });
        assert.deepEqual(countsOf('old', decks), [Math.max(0, 8 - fresh)]);
        assert.deepEqual(countsOf('old3', decks), [0]);
    }
    assert.equal(deal(LAST_DECK, { previous }).length, 8);
});

test('Play again repeats two cards, and no more, to avoid places that are usually shut', () => {
    const decks = decksOf([...LAST_DECK, ...many(16, 'club', { types: ['nightclub'] })], { previous });
    assert.deepEqual(countsOf('old', decks), [2]);
    assert.deepEqual(countsOf('old3', decks), [0]);
});

test('variety never forces a repeat, not even of another branch', () => {
    const famous = { notable: true, chain: 'zw' };
    const places = [barePlace('old0', famous), barePlace('oldTwin', { ...famous, metres: 10 }), ...many(8, 'new')];
    assert.deepEqual(countsOf('old', decksOf(places, { previous: { ...previous, winnerPlaceId: null } })), [0]);
});
