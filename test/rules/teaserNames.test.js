import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { CATEGORY_FALLBACKS, LAST_RESORTS } from '../../rules/teasers/fallbacks.js';
import { hidesNameOf } from '../../rules/teasers/nameRule.js';
import { barePlace, deal, decksOf, many } from '../support/deckPool.js';

const LEAKS = [
    ['Blue HARBOR Cafe', 'Harbor views'],
    ['Cafe Zed', 'A café, for loitering'],
    ['Cafe\u0301 Zed', 'A cafe'],
    ['Smørrebrød', 'Smorrebrod today'],
    ['ＲＡＭＥＮ', 'Slurp-worthy ramen'],
    ['Zed/Wine·Co', 'A wine bar'],
    ['Pizza4U', 'Pizza again'],
    ['Pizza™', 'Pizza again'],
    ['一番Ramen屋', 'Slurp-worthy ramen'],
    ['Кафе «Зед»', 'Это кафе'],
    ['Taco Zed', 'Tacos for all'],
    ['Zed Tacos', 'One taco'],
    ['Zed Sandwiches', 'A sandwich'],
    ['Zed Gallery', 'Two galleries'],
    ['Zed Galleries', 'A gallery'],
    ['The Leaf', 'Loiter among leaves'],
    ['Nine Lives', 'One life, told'],
    ['Zed Shelves', 'A shelf'],
    ["Children's Zed", 'Your inner child'],
    ['Baker’s Dozen', 'Meet a baker'],
    ['Zed Bartender', "Catch a bartender's eye"],
    ['Book Zed', 'A bookshop'],
    ['The Zed', 'Fix the world'],
];

for (const [name, teaser] of LEAKS) {
    test(`"${name}" rules out "${teaser}"`, () => {
        assert.equal(hidesNameOf({ name })(teaser), false);
        assert.equal(hidesNameOf({ name: '店', nameEn: name })(teaser), false);
        assert.equal(hidesNameOf({ name: 'Unrelated' })(teaser), true);
    });
}

test('words of one or two letters, and digits, rule nothing out', () => {
    assert.equal(hidesNameOf({ name: "Al's 100 of a B&B" })('Al fresco, 100% of a meal'), true);
});

test('acceptance check 6: Blue Harbor Cafe gets the fallback, and another name gets "Harbor views"', () => {
    for (const category of CATEGORY_IDS) {
        const teasersFor = (name) =>
            decksOf([barePlace('stub', { name, types: ['harbor'] })], { category }).map(([card]) => card.teaser);
        assert.ok(teasersFor('Blue Harbor Cafe').every((teaser) => CATEGORY_FALLBACKS[category].includes(teaser)));
        assert.ok(teasersFor('Corner Spot').every((teaser) => teaser === 'Harbor views'));
    }
});

test('a cuisine in the name gives way to its region', () => {
    const place = barePlace('a', { name: 'Thai Zed', types: ['restaurant', 'cuisine:thai'] });
    for (const [{ teaser }] of decksOf([place])) assert.match(teaser, /Southeast Asian/);
});

test('eight names that hold every fallback still get eight different teasers', () => {
    const places = many(8, 'p', { types: [], nameEn: CATEGORY_FALLBACKS.feed_me.join(' ') });
    assert.deepEqual(new Set(deal(places).map(({ teaser }) => teaser)), new Set(LAST_RESORTS));
});

test('no one word rules out most of the fallbacks of a category', () => {
    for (const lines of Object.values(CATEGORY_FALLBACKS)) {
        for (const name of lines.join(' ').split(' ')) assert.ok(lines.filter(hidesNameOf({ name })).length > 4, name);
    }
});
