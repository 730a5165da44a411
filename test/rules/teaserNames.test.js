import assert from 'node:assert/strict';
import { test } from 'node:test';
import { teaserParts } from '../../rules/card.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { CATEGORY_HOOKS, GENERIC_LEADS } from '../../rules/teasers/fallbacks.js';
import { hidesNameOf } from '../../rules/teasers/nameRule.js';
import { barePlace, deal, decksOf } from '../support/deckPool.js';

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

test('acceptance check 6: Blue Harbor Cafe gets the fallback, and another name gets harbor views', () => {
    for (const category of CATEGORY_IDS) {
        const types = ['cafe', 'beside:harbor'];
        const hooksFor = (name) =>
            decksOf([barePlace('stub', { name, types })], { category }).map(([card]) => teaserParts(card).hook);
        assert.ok(hooksFor('Blue Harbor Cafe').every((hook) => CATEGORY_HOOKS[category].includes(hook)));
        assert.ok(hooksFor('Corner Spot').includes('with harbor views'));
    }
});

test('a lead in the name gives way to another of the same meaning', () => {
    const [card] = deal([barePlace('a', { name: 'Zed Ramen', types: ['restaurant', 'cuisine:ramen'] })]);
    assert.deepEqual([card.lead, card.emoji], ['Noodle soup', '🍜']);
});

test('a name that holds every fallback still gets a teaser', () => {
    const nameEn = [...GENERIC_LEADS.feed_me, ...CATEGORY_HOOKS.feed_me].join(' ');
    assert.equal(deal([barePlace('a', { types: [], nameEn })])[0].teaser, 'Up to it, go on');
});
