import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { KINDS } from '../../rules/kinds.js';
import { Card } from '../../rules/shapes.js';
import { TRAITS } from '../../rules/traits.js';
import { wordingBreaches } from '../../server/playtest/wording.js';
import { barePlace, deal, hoursAfterNoon, openUntil } from '../support/deckPool.js';

const sometimes = (other) => fc.option(other, { freq: 2, nil: undefined });

const placeFields = fc.record({
    types: fc
        .tuple(
            fc.constantFrom('spaceport', ...Object.keys(KINDS)),
            fc.uniqueArray(fc.constantFrom(...TRAITS), { maxLength: 5 }),
        )
        .map((parts) => parts.flat()),
    name: fc.string({ unit: 'grapheme' }),
    rounds: fc.nat(5),
    metres: fc.nat(20000),
    notable: fc.boolean(),
    maker: sometimes(fc.lorem({ maxCount: 8 })),
    areaM2: sometimes(fc.nat()),
    foundedYear: sometimes(fc.nat(2026)),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    openSpans: sometimes(fc.nat(120).map((quarters) => openUntil(quarters / 4).openSpans)),
});

const games = fc.record({
    pool: fc.array(placeFields, { maxLength: 12 }),
    category: fc.constantFrom(...CATEGORY_IDS),
    nowMs: fc.integer({ min: hoursAfterNoon(0), max: hoursAfterNoon(24) }),
    seed: fc.nat(),
});

/** The hardest names are made of the very words that the place's card would use. */
function withAwkwardName(place, rounds, options) {
    if (rounds === 0) return place;
    const nameEn = [place.nameEn, deal([place], options)[0]?.teaser].join(' ');
    return withAwkwardName({ ...place, nameEn }, rounds - 1, options);
}

test('any pool gives whole cards that hide every name', () => {
    const keepsPromises = fc.property(games, ({ pool, ...options }) => {
        const named = pool.map(({ rounds, ...fields }, at) =>
            withAwkwardName(barePlace(`p${at}`, fields), rounds, options),
        );
        const cards = deal(Object.freeze(named.map(Object.freeze)), options);
        const places = cards.map(({ placeId }) => named.find(({ id }) => id === placeId));
        assert.deepEqual(v.parse(v.array(Card), cards), cards);
        assert.deepEqual(wordingBreaches({ cards, places }), []);
        assert.doesNotMatch(cards.map(({ teaser }) => teaser).join(), /undefined|NaN|Infinity/);
    });
    fc.assert(keepsPromises, { seed: 20260601, numRuns: 300 });
});
