import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findFaults } from '../../bench/decks/faults.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { dealCards } from '../../rules/deck.js';
import { sourceTiers } from '../../rules/teasers/sources.js';
import { KINDS } from '../../rules/kinds.js';
import { TRAITS } from '../../rules/traits.js';
import { barePlace, dealOf, hoursAfterNoon } from '../support/deckPool.js';

const mostly = (usual, other) =>
    fc.oneof({ weight: 5, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary: other });

/** The hardest names are made of the very words that the place's teasers would use. */
function awkwardName(types, category, picks) {
    const texts = sourceTiers({ types }, category).flatMap((tier) =>
        tier.flatMap(({ frames, nouns }) => [frames, nouns]),
    );
    return picks.flatMap((pick) => texts[pick % texts.length].slice(0, 4)).join(' ');
}

const placeFields = fc.record({
    kind: mostly('restaurant', fc.constantFrom('spaceport', ...Object.keys(KINDS))),
    traits: fc.uniqueArray(fc.constantFrom(...TRAITS), { maxLength: 3 }),
    name: fc.string({ unit: 'grapheme' }),
    picks: fc.array(fc.nat(), { maxLength: 4 }),
    metres: mostly(500, fc.nat(20000)),
    priceLevel: mostly(null, fc.nat(4)),
    setting: mostly('indoor', fc.constant('outdoor')),
    notable: mostly(undefined, fc.constant(true)),
    chain: mostly(undefined, fc.constantFrom('one', 'two', 'three')),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    openSpans: mostly(
        null,
        fc.nat(24).map((hours) => [[hoursAfterNoon(-1), hoursAfterNoon(hours)]]),
    ),
});

const games = fc.record({
    pool: fc.array(placeFields, { maxLength: 60, size: 'max' }),
    category: fc.constantFrom(...CATEGORY_IDS),
    nowMs: fc.integer({ min: hoursAfterNoon(0), max: hoursAfterNoon(24) }),
    seed: fc.nat(),
});

test('any pool gives a game and a replay that keep every promise', () => {
    const keepsPromises = fc.property(games, ({ pool, ...options }) => {
        const places = pool.map(({ kind, traits, picks, ...fields }, index) => {
            const types = [kind, ...traits];
            return barePlace(`p${index}`, { ...fields, types, nameEn: awkwardName(types, options.category, picks) });
        });
        const first = dealOf(Object.freeze(places.map(Object.freeze)), options);
        const cards = dealCards(first);
        assert.deepEqual(findFaults(first, cards), []);

        const placeIds = cards.map(({ placeId }) => placeId);
        const again = { ...first, previous: { placeIds, winnerPlaceId: placeIds[0] ?? null } };
        assert.deepEqual(findFaults(again, dealCards(again)), []);
    });
    fc.assert(keepsPromises, { seed: 20260601, numRuns: 200 });
});
