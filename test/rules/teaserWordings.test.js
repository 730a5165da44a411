import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { SOLEMN_FRAMES } from '../../rules/teasers/frames.js';
import { hidesNameOf } from '../../rules/teasers/nameRule.js';
import { SLOT, fillFrame, sourceTiers } from '../../rules/teasers/sources.js';
import { KINDS } from '../../rules/kinds.js';
import { TRAITS } from '../../rules/traits.js';
import { barePlace, decksOf, many } from '../support/deckPool.js';

const GENERIC_TIERS = 2;
const SPECIALITIES = TRAITS.filter((trait) => trait.includes(':'));
const kindFor = (speciality) => (speciality.startsWith('subject:') ? 'museum' : 'restaurant');
const ownSources = (types, category) => sourceTiers({ types }, category).slice(0, -GENERIC_TIERS).flat();
const teasersOf = (cards) => cards.map(({ teaser }) => teaser);
const teasersFor = (types, category) => teasersOf(decksOf([barePlace('a', { types })], { category }).flat());

function textsOf(sources) {
    return sources.flatMap(({ frames, nouns }) =>
        frames.flatMap((frame) => (frame.includes(SLOT) ? nouns.map((noun) => fillFrame(frame, noun)) : frame)),
    );
}

const EVERY_TEASER = [
    ...new Set(
        Object.keys(KINDS).flatMap((kind) => [
            ...CATEGORY_IDS.flatMap((category) => textsOf(sourceTiers({ types: [kind, ...TRAITS] }, category).flat())),
            ...SPECIALITIES.flatMap((speciality) => textsOf(ownSources([kind, speciality], 'feed_me').slice(-1))),
        ]),
    ),
];

const BLEMISHES = {
    'is over 70 characters': /^.{71}/,
    'has an unfilled slot or stray spacing': /[{}]|undefined|^\s|\s$|\s[\s,.:?!]/,
    'starts a sentence in lower case': /(^|[.?!] )\p{Ll}/u,
    'has "a" before a vowel': /\b([Aa]) (?!one\b)[aeiouAEIOU]/,
    'has "an" before a consonant': /\ban (?![aeiou"]|hour)/i,
    'doubles a word or an article': /\b(\w+) \1\b|\b(an?|the|your) (an?|the|some) /i,
    'makes a claim that no data supports': /\b(best|finest|cos[yi]|cozy|hidden|candlelit|authentic|delicious|rated)/i,
};

for (const [blemish, pattern] of Object.entries(BLEMISHES)) {
    test(`no possible teaser ${blemish}`, () => {
        assert.ok(EVERY_TEASER.length > 10000);
        assert.deepEqual(EVERY_TEASER.filter((text) => pattern.test(text)).slice(0, 10), []);
    });
}

test('every kind has several wordings in each of its categories, even when its name is its kind', () => {
    const short = Object.entries(KINDS).flatMap(([kind, { categories }]) => {
        const hidesName = hidesNameOf({ name: `The ${kind} and Co` });
        return categories
            .filter((category) => textsOf(ownSources([kind], category)).filter(hidesName).length < 5)
            .map((category) => `${kind} in ${category}`);
    });
    assert.deepEqual(short, []);
});

test('every cuisine adds wordings', () => {
    const countFor = (types) => CATEGORY_IDS.flatMap((category) => textsOf(ownSources(types, category))).length;
    const silent = TRAITS.filter((trait) => trait.startsWith('cuisine:')).filter(
        (trait) => countFor([kindFor(trait), trait]) === countFor([kindFor(trait)]),
    );
    assert.deepEqual(silent, []);
});

test('eight restaurants with no cuisine differ within their first two words', () => {
    for (const category of ['feed_me', 'date_night']) {
        for (const cards of decksOf(many(8, 'p'), { category })) {
            const openings = teasersOf(cards).map((teaser) => teaser.match(/^\S+ "?\w+/)[0]);
            assert.equal(new Set(openings).size, 8, openings.join(' | '));
        }
    }
});

test('a restaurant reads differently in Date Night', () => {
    for (const types of [['restaurant'], ['restaurant', 'cuisine:pizza']]) {
        const hungry = new Set(teasersFor(types, 'feed_me'));
        assert.ok(teasersFor(types, 'date_night').every((teaser) => !hungry.has(teaser)));
    }
});

test('a known cuisine is always told, and a known trait mostly', () => {
    const teasers = teasersFor(['restaurant', 'cuisine:peruvian', 'vegan'], 'feed_me');
    assert.ok(teasers.every((teaser) => teaser.includes('Peru')));
    assert.ok(teasers.filter((teaser) => /vegan|plants/i.test(teaser)).length > teasers.length / 2);
});

test('a cuisine never hides that the place is a bar or a bakery', () => {
    const withPizza = teasersFor(['bar', 'cuisine:pizza'], 'night_moves').filter((teaser) => /pizza/i.test(teaser));
    assert.ok(withPizza.length > 0 && withPizza.every((teaser) => /bar|drinks/i.test(teaser)));
    assert.ok(teasersFor(['bakery', 'cuisine:chinese'], 'feed_me').every((teaser) => !/Chin/.test(teaser)));
});

test('no frame is used twice in a deck', () => {
    const places = 'belgian brazilian german polish russian turkish uzbek persian'
        .split(' ')
        .map((cuisine, index) => barePlace(`p${index}`, { types: ['restaurant', `cuisine:${cuisine}`, 'rooftop'] }));
    for (const cards of decksOf(places)) {
        assert.equal(new Set(teasersOf(cards).map((teaser) => teaser.replace(/\w+ food/, ''))).size, 8);
    }
});

test('a sight whose name shows it to be a memorial gets no joke, and a bar still does', () => {
    const framesFor = (name, ...types) => sourceTiers({ name, types }, 'get_weird')[0].flatMap(({ frames }) => frames);
    assert.deepEqual(framesFor('Fableton Holocaust Museum', 'museum', 'subject:history'), SOLEMN_FRAMES);
    assert.deepEqual(framesFor('Jardin du Mémorial', 'garden', 'historic'), SOLEMN_FRAMES);
    assert.deepEqual(framesFor('Жертвам наводнения', 'sculpture'), SOLEMN_FRAMES);
    assert.notDeepEqual(framesFor('Warren Gravel Garden', 'garden'), SOLEMN_FRAMES);
    assert.notDeepEqual(framesFor('The Crypt', 'bar'), SOLEMN_FRAMES);
});

test('places of worship and remembrance are never put in a joke', () => {
    const kinds = ['cathedral', 'church', 'mosque', 'synagogue', 'shrine', 'temple', 'cemetery', 'monument'];
    const frames = kinds
        .flatMap((kind) => CATEGORY_IDS.flatMap((category) => ownSources([kind, ...TRAITS], category)))
        .flatMap((source) => source.frames.filter((frame) => frame.includes(SLOT)));
    assert.deepEqual(new Set(frames), new Set(SOLEMN_FRAMES));
});
