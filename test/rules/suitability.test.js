import assert from 'node:assert/strict';
import { test } from 'node:test';
import { candidatesIn } from '../../rules/deck/candidates.js';
import { momentAt } from '../../rules/moment.js';
import { countsOf, deal, decksOf, hoursAfterNoon, many, openUntil, requestOf, shareOf } from '../support/deckPool.js';

const CUISINES = 'thai greek sushi ramen tapas french indian steak'.split(' ');
const at = (hour, category = 'feed_me') => ({ category, nowMs: hoursAfterNoon(hour - 12) });
const ofKinds = (prefix, kinds, ...traits) =>
    kinds.split(' ').flatMap((kind) => many(4, prefix + kind, { types: [kind, ...traits] }));

function meals(prefix, fields, ...traits) {
    return CUISINES.flatMap((id) =>
        many(3, prefix + id, { types: ['restaurant', `cuisine:${id}`, ...traits], ...fields }),
    );
}

test('cafés lead at breakfast and meals at dinner, though all are open', () => {
    const places = [...meals('meal'), ...ofKinds('light', 'cafe coffee_shop bakery dessert_shop tea_house juice_bar')];
    const open = places.map((place) => ({ ...place, ...openUntil(24) }));
    assert.ok(shareOf('light', decksOf(open, at(32.5))) > 0.8);
    assert.ok(shareOf('light', decksOf(open, at(19.5))) < 0.1);
});

const RIVALS = [
    ['near places', { metres: 400 }, { metres: 1800 }],
    ['places with a website', { website: 'https://example.com' }, {}],
    ['places that were mapped lately', { updatedYear: 2026 }, { updatedYear: 2011 }],
    ['places with time for a meal after the walk', openUntil(2), openUntil(1)],
    ['places known to be open late', openUntil(13), {}, 22.2],
];

for (const [better, fields, otherFields, hour = 12] of RIVALS) {
    test(`${better} take most of the cards`, () => {
        assert.ok(
            shareOf('better', decksOf([...meals('better', fields), ...meals('other', otherFields)], at(hour))) > 0.75,
        );
    });
}

test('well-known and obscure places mix', () => {
    const share = shareOf('known', decksOf([...meals('known', { notable: true }), ...meals('obscure')]));
    assert.ok(share > 0.4 && share < 0.75);
});

test('world chains only fill a deck', () => {
    const chains = meals('chain', { metres: 50, website: 'https://example.com' }, 'world_chain');
    assert.deepEqual(countsOf('chain', decksOf([...chains, ...many(8, 'own', { metres: 2500 })])), [0]);
    assert.deepEqual(countsOf('chain', decksOf([...chains, ...many(5, 'own')])), [3]);
});

test('Big Brain deals museums before bookshops', () => {
    const museums = ['art', 'history', 'science', 'music', 'film', 'money'].flatMap((id) =>
        ofKinds(id, 'museum', `subject:${id}`),
    );
    const decks = decksOf([...museums, ...many(16, 'shop', { types: ['bookshop'] })], at(24 + 14, 'big_brain'));
    assert.ok(shareOf('shop', decks) <= 1 / 8);
});

test('after dark, Date Night has no unlit garden, even to fill the deck', () => {
    const places = [...ofKinds('dark', 'garden'), ...ofKinds('lit', 'garden', 'lit')];
    assert.deepEqual(countsOf('dark', decksOf(places, at(15, 'date_night'))), [4]);
    assert.deepEqual(countsOf('dark', decksOf(places, at(20, 'date_night'))), [0]);
    assert.deepEqual(countsOf('lit', decksOf(places, at(20, 'date_night'))), [4]);
});

test('an unlit sight is left out after dark while four others can be dealt, and is marked when it is not', () => {
    const places = [...ofKinds('dark', 'mural sculpture'), ...ofKinds('lit', 'fountain', 'lit', 'famous')];
    assert.deepEqual(countsOf('dark', decksOf(places, at(21, 'get_weird'))), [0]);

    const anyway = deal(places.slice(0, -1), at(21, 'get_weird'));
    assert.equal(anyway.length, 8);
    assert.ok(anyway.every(({ placeId, unlit }) => unlit === placeId.startsWith('dark')));
});

test('a statue that nothing explains fills a deck by day, and is left out before the other sights open', () => {
    const places = [
        ...ofKinds('plain', 'statue'),
        ...many(4, 'odd', { types: ['statue'], knownFor: { lead: 'Giant snail' } }),
    ];
    const plainAt = (hour) => countsOf('plain', decksOf(places, at(hour, 'get_weird')));
    assert.deepEqual([plainAt(8.5), plainAt(15)], [[0], [4]]);
});

test('a sight beyond a walk is worth the ride by day, and not before the others open', () => {
    const odd = (prefix, metres) => many(4, prefix, { types: ['mural'], knownFor: { lead: 'Huge owl' }, metres });
    const farAt = (hour) => countsOf('far', decksOf([...odd('near', 900), ...odd('far', 2600)], at(hour, 'get_weird')));
    assert.deepEqual([farAt(8.5), farAt(15)], [[0], [4]]);
});

test('a lookout in a park is as dark as the park', () => {
    const places = [...ofKinds('street', 'viewpoint'), ...ofKinds('park', 'viewpoint', 'in_park')];
    assert.deepEqual(countsOf('park', decksOf(places, at(20, 'date_night'))), [0]);
});

test('a large park with much in it beats a bare patch', () => {
    const places = [
        ...many(12, 'large', { types: ['park', 'has:lake', 'has:woods'], areaM2: 200000 }),
        ...many(12, 'patch', { types: ['park'], areaM2: 900 }),
    ];
    assert.ok(shareOf('large', decksOf(places, at(14, 'touch_grass'))) > 0.8);
});

test('of places that all need a ride, those with a longer visit take most of the cards', () => {
    const far = (prefix, kind) => many(8, prefix, { types: [kind], metres: 2800, knownFor: { lead: prefix } });
    assert.ok(
        shareOf('long', decksOf([...far('long', 'forest'), ...far('short', 'picnic_spot')], at(14, 'touch_grass'))) >
            0.6,
    );
});

test('a pizza café makes no breakfast, and a pub no late meal', () => {
    const open = (places) => places.map((place) => ({ ...place, ...openUntil(24) }));
    const cafes = open([...ofKinds('pizza', 'cafe', 'cuisine:pizza'), ...ofKinds('light', 'cafe bakery')]);
    assert.deepEqual(countsOf('pizza', decksOf(cafes, at(32.5))), [0]);
    assert.deepEqual(countsOf('pub', decksOf(open([...ofKinds('pub', 'gastropub'), ...meals('meal')]), at(23))), [0]);
});

test('after dark, Touch Grass leads with viewpoints, promenades and squares', () => {
    const places = [...ofKinds('bright', 'viewpoint promenade square'), ...ofKinds('green', 'park garden forest lake')];
    assert.deepEqual(
        countsOf('bright', decksOf(places, at(21, 'touch_grass'))).filter((count) => count < 6),
        [],
    );
    assert.ok(shareOf('bright', decksOf(places, at(14, 'touch_grass'))) < 0.55);
});

test('after dark, Touch Grass leaves out what is unlit, plain or far, and late at night all but the best', () => {
    const places = [
        ...many(4, 'best', { types: ['promenade', 'beside:river', 'lit'] }),
        ...many(1, 'fair', { types: ['square', 'beside:canal'] }),
        ...ofKinds('poor', 'park square'),
        ...many(4, 'poorFar', { types: ['viewpoint', 'beside:river'], metres: 2500 }),
    ];
    const countsAt = (hour) =>
        ['best', 'fair', 'poor'].map((id) => countsOf(id, decksOf(places, at(hour, 'touch_grass'))));
    assert.deepEqual(countsAt(20), [[4], [1], [0]]);
    assert.deepEqual(countsAt(23), [[4], [0], [0]]);
});

test('lit squares close by lead lit parks further off', () => {
    const places = [
        ...many(4, 'square', { types: ['square', 'has:fountain', 'has:trees', 'lit'], metres: 300 }),
        ...many(4, 'park', { types: ['park', 'has:pond', 'has:woods', 'lit'], areaM2: 60000, metres: 1400 }),
    ];
    assert.equal(shareOf('square', decksOf(places, at(20, 'touch_grass'))), 1);
});

test('a famous square is worth more than a lookout of which nothing is known', () => {
    const places = [
        ...many(8, 'famous', { types: ['square', 'famous'] }),
        ...many(8, 'bare', { types: ['viewpoint'] }),
    ];
    assert.ok(shareOf('famous', decksOf(places, at(20, 'touch_grass'))) > 0.5);
});

test('by day, Touch Grass deals green before paving', () => {
    const places = [
        ...ofKinds('paved', 'square street', 'has:fountain'),
        ...ofKinds('green', 'park garden forest lake'),
    ];
    assert.ok(shareOf('paved', decksOf(places, at(14, 'touch_grass'))) < 0.15);
});

test('a beach gives way in winter, on either side of the equator', () => {
    function beachShare(lat, month) {
        const places = ofKinds('', 'beach park forest waterfall lake').map((place) => ({ ...place, lat }));
        const options = { category: 'touch_grass', origin: { lat, lng: 0 }, nowMs: Date.UTC(2026, month, 15, 12) };
        return shareOf('beach', decksOf(places, options));
    }
    const [JULY, DECEMBER] = [6, 11];
    assert.ok(beachShare(50, DECEMBER) < beachShare(50, JULY));
    assert.ok(beachShare(-45, JULY) < beachShare(-45, DECEMBER));
    assert.equal(beachShare(10, DECEMBER), beachShare(10, JULY));
});

test('in the cold, a date moves indoors', () => {
    function outdoorShare(month) {
        const places = [...ofKinds('out', 'promenade lake'), ...ofKinds('in', 'cafe coffee_shop tea_house', 'view')];
        const options = { category: 'date_night', origin: { lat: 50, lng: 0 }, nowMs: Date.UTC(2026, month, 15, 10) };
        const there = places.map((place) => ({ ...place, lat: 50, website: 'https://example.com' }));
        return shareOf('out', decksOf(there, options));
    }
    const [JANUARY, JULY] = [0, 6];
    assert.ok(outdoorShare(JANUARY) < 0.1 && outdoorShare(JULY) > 0.4);
});

test('the weather runs behind the sun', () => {
    const seasonIn = (lat, month) => momentAt({ lat, lng: 0 }, Date.UTC(2026, month, 1, 12)).season;
    const [MARCH, APRIL, OCTOBER] = [2, 3, 9];
    assert.deepEqual(
        [seasonIn(51.5, MARCH), seasonIn(51.5, APRIL), seasonIn(51.5, OCTOBER), seasonIn(20, MARCH)],
        ['cold', 'cool', 'warm', 'warm'],
    );
});

test('a place that is minor for one category gives way there, and nowhere else', () => {
    const places = [
        ...many(12, 'minor', { types: ['lake', 'minor:date_night'] }),
        ...many(12, 'fair', { types: ['lake'] }),
    ];
    const shareIn = (category) => shareOf('minor', decksOf(places, at(14, category)));
    assert.ok(shareIn('date_night') < 0.05 && shareIn('touch_grass') > 0.35);
});

test('once the museums have shut, a sight has to be worth the trip though it is open', () => {
    const open = (prefix, kind) => many(4, prefix, { types: [kind], website: 'https://example.com', ...openUntil(12) });
    const places = [
        ...open('good', 'arcade'),
        ...open('slight', 'odd_shop').map((shop) => ({ ...shop, chain: shop.id })),
    ];
    const slightAt = (hour) => countsOf('slight', decksOf(places, at(hour, 'get_weird')));
    assert.deepEqual([slightAt(15), slightAt(19)], [[4], [0]]);
});

test('facades fill Big Brain by day, and make no game of it before the museums open', () => {
    const facades = many(4, 'facade', { types: ['landmark', 'famous'] });
    const isGameAt = (hour) =>
        candidatesIn(facades, requestOf(at(hour, 'big_brain'))).every((one) => !one.isLastResort);
    assert.deepEqual([8.5, 14].map(isGameAt), [false, true]);
});

test('late at night, a pub with no hours is no kitchen', () => {
    const places = [...ofKinds('pub', 'gastropub'), ...many(4, 'meal', openUntil(14))];
    const pubsAt = (hour) => countsOf('pub', decksOf(places, at(hour)));
    assert.deepEqual([pubsAt(20), pubsAt(22.25)], [[4], [0]]);

    const marksIn = (category) =>
        deal(ofKinds('pub', 'gastropub'), at(22.25, category)).map((card) => card.usuallyShut);
    assert.deepEqual(['feed_me', 'night_moves'].map(marksIn), [Array(4).fill(true), Array(4).fill(false)]);
});

test('an afternoon date is a coffee or a stroll, and an evening one may be dinner', () => {
    const places = [...meals('meal', openUntil(12)), ...ofKinds('other', 'tea_house promenade lake rooftop_bar')];
    const mealsAt = (hour) => shareOf('meal', decksOf(places, at(hour, 'date_night')));
    assert.ok(mealsAt(16) < 0.15 && mealsAt(19) > 0.4);
});

test('a show is rare, and says that it needs a ticket', () => {
    const shows = ofKinds('show', 'theatre concert_hall', 'step_free');
    assert.ok(shareOf('show', decksOf([...meals('meal'), ...shows], at(19, 'date_night'))) < 0.08);
    assert.equal(deal(shows, at(19, 'date_night')).filter(({ teaser }) => /ticket|book a seat/.test(teaser)).length, 8);
});

test('dark follows the sun, not the clock', () => {
    const isDarkAtTen = (month) =>
        momentAt({ lat: 60, lng: 30, utcOffsetMinutes: 180 }, Date.UTC(2026, month, 21, 19)).isDark;
    assert.deepEqual([isDarkAtTen(5), isDarkAtTen(11)], [false, true]);
});

test('Date Night favours a romantic setting, and passes over an everyday kitchen', () => {
    const shareWith = (trait) =>
        shareOf('with', decksOf([...meals('with', {}, trait), ...meals('plain')], at(19, 'date_night')));
    assert.ok(shareWith('rooftop') > 0.7);
    assert.ok(shareWith('takeaway') < 0.2);
});
