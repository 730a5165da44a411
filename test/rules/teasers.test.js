import assert from 'node:assert/strict';
import { test } from 'node:test';
import { teaserParts } from '../../rules/card.js';
import { QUIET_HOOKS } from '../../rules/teasers/fallbacks.js';
import { barePlace, deal, decksOf, hoursAfterNoon, many, openUntil } from '../support/deckPool.js';

const teasersOf = (fields, options) => new Set(decksOf([barePlace('a', fields)], options).map(([card]) => card.teaser));
const EVENING = { nowMs: hoursAfterNoon(8) };

const EXAMPLES = [
    [{ types: ['restaurant', 'cuisine:ramen'], ...openUntil(12) }, 'Ramen, slurped until midnight', EVENING],
    [{ types: ['pub'], ...openUntil(11.5) }, 'Pub, pouring past eleven', EVENING],
    [{ types: ['bar'], ...openUntil(14) }, 'Bar, open until two tonight', { nowMs: hoursAfterNoon(12.5) }],
    [
        { types: ['bar'], ...openUntil(9), utcOffsetMinutes: 180 },
        'Bar, open until midnight',
        { nowMs: hoursAfterNoon(6) },
    ],
    [{ types: ['fast_food'], ...openUntil(48) }, 'Fast food, open all night', EVENING],
    [{ types: ['fast_food', 'cuisine:tacos', 'outdoor_seating'] }, 'Tacos, with seats outside'],
    [{ types: ['pub', 'cuisine:thai'] }, 'Pub, with Thai food too'],
    [{ types: ['park', 'has:cafe', 'has:lake', 'has:woods'] }, 'Lakeside walk, with a café and woods'],
    [{ types: ['bar', 'outdoor_seating', 'happy_hour'] }, 'Terrace bar, has a happy hour'],
    [{ types: ['pub', 'subject:irish', 'fireplace'] }, 'Irish pub, with a fireplace'],
    [
        { types: ['cafe', 'cuisine:sandwich', 'cuisine:bagel'] },
        'Bagels, with sandwiches too',
        { nowMs: hoursAfterNoon(21) },
    ],
    [{ types: ['park'], areaM2: 300000 }, 'Park, big as 42 football pitches'],
    [{ types: ['jazz_club'], foundedYear: 1959 }, 'Jazz, going since 1959'],
    [{ types: ['wine_bar', 'by_landmark'], landmark: 'Fable Palace' }, 'Wine bar, close to Fable Palace'],
    [{ types: ['tower'], heightM: 90 }, 'Viewing tower, 90 m tall'],
    [{ types: ['sculpture'], maker: 'Ada Fable' }, 'Sculpture, made by Ada Fable'],
    [{ types: ['museum', 'subject:science'], notable: true }, 'Science museum, a well-known one'],
    [{ types: ['cocktail_bar', 'cocktails', 'rooftop'] }, 'Cocktails, up on a roof'],
];

for (const [fields, teaser, options] of EXAMPLES) {
    test(`a card reads "${teaser}"`, () => {
        const teasers = teasersOf(fields, options);
        assert.ok(teasers.has(teaser), [...teasers].join(' | '));
    });
}

test('a hook claims only what the record says, and what holds at this hour', () => {
    const factOf = (fields, options) => deal([barePlace('a', fields)], options)[0].fact;
    assert.equal(factOf({ types: ['bar'] }, EVENING), null);
    assert.equal(factOf({ types: ['restaurant', 'cuisine:ramen'] }), null);
    assert.equal(factOf({ types: ['coffee_shop', 'cuisine:coffee'] }), null);
    assert.equal(factOf({ types: ['beer_garden', 'outdoor_seating'] }), null);
    assert.equal(factOf({ types: ['restaurant', 'breakfast'] }, EVENING), null);
    assert.equal(factOf({ types: ['restaurant', 'breakfast'] }, { nowMs: hoursAfterNoon(21) }), 'breakfast');
    assert.equal(factOf({ types: ['sculpture'], name: 'Fable No. 2', maker: 'Ada Fable' }), null);
});

test('a deck states one kind of fact at most three times, and no hook twice', () => {
    for (const cards of decksOf(many(8, 'p', { types: ['restaurant', 'takeaway'] }))) {
        assert.equal(cards.filter(({ fact }) => fact === 'takeaway').length, 3);
        assert.equal(new Set(cards.map((card) => teaserParts(card).hook)).size, 8);
    }
});

test('parks are told apart by what is true of each, and never by a synonym', () => {
    const parks = [{ areaM2: 900000 }, { areaM2: 900 }, { types: ['park', 'has:pond'] }, {}, {}];
    const cards = deal(parks.map((fields, at) => barePlace(`p${at}`, { types: ['park'], metres: at, ...fields })));
    assert.deepEqual(
        cards.map(({ lead }) => lead),
        ['Big park', 'Pocket park', 'Pond', 'Park', 'Park'],
    );
    assert.equal(new Set(cards.map(({ emoji }) => emoji)).size, 5);
});

test('solemn places stay quiet, by kind, tag or name', () => {
    const places = [
        { types: ['cemetery'] },
        { types: ['sculpture', 'solemn'] },
        { types: ['garden'], name: 'September 11th Garden' },
    ];
    for (const fields of places) {
        for (const [card] of decksOf([barePlace('a', fields)], { category: 'get_weird' })) {
            assert.ok(QUIET_HOOKS.includes(teaserParts(card).hook), card.teaser);
            assert.match(card.emoji, /🕊️|🌸/);
        }
        for (const teaser of teasersOf({ ...fields, foundedYear: 1950 })) assert.match(teaser, /(from|since) 1950/);
    }
});

test('no card names a landmark that is itself in the deck', () => {
    const beside = barePlace('a', { types: ['library'], landmark: 'Fable Palace', metres: 100 });
    const [card] = deal([beside, barePlace('b', { types: ['palace'], name: 'Дворец', nameEn: 'Fable Palace' })]);
    assert.doesNotMatch(card.teaser, /Fable/);
});

const SNAIL = { lead: 'Giant snail', emoji: '🐌', hook: 'wearing a saddle', topic: 'look' };

test('what a place is known for is its card, as far as that hides the name', () => {
    const cardOf = (name) => deal([barePlace('a', { types: ['statue'], knownFor: SNAIL, foundedYear: 1959, name })])[0];
    const { teaser, emoji, fact } = cardOf('Fable');
    assert.deepEqual([teaser, emoji, fact], ['Giant snail, wearing a saddle', '🐌', 'known_for:look']);
    assert.equal(cardOf('Two Snails').teaser, 'Statue, wearing a saddle');
    assert.match(cardOf('Saddle').teaser, /^Giant snail, .*1959/);
});

test('such hooks also keep to three of a topic, and no hook repeats its lead', () => {
    const cards = deal(many(8, 'p', { types: ['statue'], knownFor: SNAIL }));
    assert.equal(cards.filter(({ fact }) => fact).length, 1);

    const hooks = 'one two three four five'
        .split(' ')
        .map((hook) => barePlace(`p${hook.length}${hook[1]}`, { knownFor: { hook } }));
    assert.equal(deal(hooks).filter(({ fact }) => fact).length, 3);
    assert.equal(
        deal([barePlace('a', { types: ['garden', 'beside:lake'], knownFor: { lead: 'Lakefront roses' } })])[0].fact,
        null,
    );
});

test('two cards never read the same, even when a fact has only one wording', () => {
    const cards = deal(many(3, 'p', { types: ['restaurant', 'cuisine:pizza', 'cash_only'] }));
    assert.equal(new Set(cards.map(({ teaser }) => teaser)).size, 3);
});

test("a card that leads with a park's fountain does not give it the park's age", () => {
    const cards = deal([
        barePlace('a', { types: ['park'] }),
        barePlace('b', { types: ['park', 'has:fountain'], foundedYear: 2001 }),
    ]);
    assert.deepEqual([cards[1].lead, cards[0].lead].sort(), ['Fountain', 'Park']);
    assert.deepEqual(
        cards.map(({ fact }) => fact),
        [null, null],
    );
});
