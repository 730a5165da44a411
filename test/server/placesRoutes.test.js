import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECK_SIZE } from '../../rules/bracket.js';
import { HOUR_MS } from '../../rules/calendar.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { canBeDealt } from '../../rules/hours.js';
import { buildApp } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { NOON_MS, catalogOf, northBy } from '../support/placesAt.js';
import { FIXTURE_PLACES, FIXTURE_POINT, placeRecords } from '../support/placesDir.js';

const towns = loadTowns();
const SEARCH = { ...FIXTURE_POINT, radius: 3000, category: 'feed_me' };

const pointOf = (query) => towns.suggest(query).map(({ lat, lng }) => ({ lat, lng }))[0];

async function serve(t, records, nowMs = NOON_MS) {
    const app = await buildApp({
        settings: readSettings({}),
        places: await catalogOf(records),
        towns,
        now: () => nowMs,
    });
    t.after(() => app.close());
    return (url, query) => app.inject({ url, query });
}

test('the fixture town has a full deck in every category', async (t) => {
    const get = await serve(t, FIXTURE_PLACES);
    for (const category of CATEGORY_IDS) {
        const response = await get('/places', { ...SEARCH, category });
        assert.match(response.headers['content-type'], /^application\/json/);
        assert.equal(response.headers['cache-control'], 'no-store');
        assert.ok(response.json().places.filter((place) => canBeDealt(place, NOON_MS)).length >= DECK_SIZE, category);
    }
    assert.deepEqual((await get('/places', { ...SEARCH, lat: 0, lng: 0 })).json(), { places: [] });
});

test('a place is served with the well-known building that it stands by, and never with a memorial', async (t) => {
    const at = (metres, name, fields) => placeRecords(1, { ...northBy(metres), name, ...fields });
    const sight = (metres, name, ...types) => at(metres, name, { types, categories: ['big_brain'], notable: true });
    const get = await serve(t, [
        ...[0, 500, 1000].flatMap((metres) => at(metres, `Diner ${metres}`)),
        ...at(300, 'Indoors'),
        ...at(310, 'Outdoors', { setting: 'outdoor' }),
        ...sight(20, 'Clock Museum', 'museum'),
        ...sight(100, 'Fable Palace', 'palace', 'famous'),
        ...sight(520, 'Museum of the Massacre', 'museum'),
        ...sight(1200, 'Far Castle', 'castle'),
    ]);
    const { places } = (await get('/places', SEARCH)).json();
    assert.deepEqual(places.flatMap(({ name, landmark }) => (landmark ? `${name}: ${landmark}` : [])).sort(), [
        'Diner 0: Fable Palace',
        'Outdoors: Fable Palace',
    ]);
});

test('a bar, an art museum and a park with charm are also dates, and a chain or a quick meal is not', async (t) => {
    const one = (name, types, fields) =>
        placeRecords(1, { name, types: types.split(' '), categories: ['get_weird'], ...fields });
    const get = await serve(t, [
        ...one('Bar', 'bar'),
        ...one('Grill', 'bar beside:river cuisine:kebab'),
        ...one('Branch', 'bar beside:river', { chain: 'b' }),
        ...one('Art', 'museum subject:art'),
        ...one('Coins', 'museum subject:money beside:river'),
        ...one('Roses', 'park has:flowers', { areaM2: 30000 }),
        ...one('Patch', 'park has:flowers', { areaM2: 2000 }),
        ...one('Field', 'park', { areaM2: 30000 }),
    ]);
    const { places } = (await get('/places', { ...SEARCH, category: 'date_night' })).json();
    assert.deepEqual(places.map(({ name }) => name).sort(), ['Art', 'Bar', 'Roses']);
});

test('a bad parameter gets a 400 that names it', async (t) => {
    const get = await serve(t, []);
    const notNumbers = ['', ' ', 'NaN', 'Infinity', '-Infinity', '1e999', 'north', '56,5', ['1', '2']];
    const BAD = {
        lat: [...notNumbers, '90.1', '-90.1'],
        lng: [...notNumbers, '180.1', '-180.1'],
        radius: [...notNumbers, '0', '-5', '50001'],
        category: ['', 'shopping', 'constructor', ['feed_me', 'big_brain']],
    };
    for (const [name, values] of Object.entries(BAD)) {
        const { [name]: _, ...without } = SEARCH;
        for (const query of [without, ...values.map((value) => ({ ...SEARCH, [name]: value }))]) {
            for (const url of name === 'radius' ? ['/places'] : ['/places', '/coverage']) {
                const response = await get(url, query);
                assert.equal(response.statusCode, 400, `${url} ${JSON.stringify(query)}`);
                assert.match(response.json().error, new RegExp(`parameter ${name} `));
            }
        }
    }
});

test('must-haves are read as people type them, and an unknown one is refused', async (t) => {
    const get = await serve(t, [
        ...placeRecords(2, { priceLevel: 1 }),
        ...placeRecords(3),
        ...placeRecords(4, northBy(2000)),
    ]);
    const COUNTS = { '': 9, walkable: 5, 'walkable,cheap': 2, ' Cheap , WALKABLE,': 2, 'cheap walkable cheap': 2 };
    for (const [need, count] of Object.entries(COUNTS)) {
        assert.equal((await get('/places', { ...SEARCH, need })).json().places.length, count, need);
    }
    const refused = await get('/places', { ...SEARCH, need: 'cheap,spicy' });
    assert.equal(refused.statusCode, 400);
    assert.match(refused.json().error, /need.* must be one of walkable, indoors, cheap, veggie\.$/);
});

test('coverage names only the categories that can be dealt now', async (t) => {
    const get = await serve(t, [
        ...placeRecords(3),
        ...placeRecords(4, { categories: ['touch_grass'], ...northBy(19000) }),
        ...placeRecords(9, { categories: ['big_brain'], ...northBy(21000) }),
        ...placeRecords(9, { categories: ['night_moves'], hours: '18:00-02:00' }),
        ...placeRecords(9, { categories: ['get_weird'], chain: 'one' }),
    ]);
    const { covered, playable } = (await get('/coverage', SEARCH)).json();
    assert.deepEqual({ covered, playable }, { covered: true, playable: ['touch_grass'] });
});

test('coverage offers no category that is usually shut now, or that lacks a must-have', async (t) => {
    const get = await serve(t, [
        ...placeRecords(4),
        ...placeRecords(4, { types: ['park'], categories: ['touch_grass'], priceLevel: 0, setting: 'outdoor' }),
        ...placeRecords(9, { types: ['nightclub'], categories: ['night_moves'] }),
        ...placeRecords(4, { types: ['nightclub'], categories: ['get_weird'], hours: '24/7' }),
    ]);
    const playableWith = async (need) => (await get('/coverage', { ...SEARCH, need })).json().playable;
    assert.deepEqual(await playableWith(''), ['feed_me', 'get_weird', 'touch_grass']);
    assert.deepEqual(await playableWith('cheap,indoors'), ['touch_grass']);
});

test('after dark, coverage offers sights only where four are lit and within a walk', async (t) => {
    const sights = (metres, ...traits) =>
        placeRecords(4, {
            ...northBy(metres),
            types: ['mural', 'famous', ...traits],
            categories: ['get_weird'],
            setting: 'outdoor',
        });
    async function playableWith(records, hour = 20) {
        const get = await serve(t, records, NOON_MS + (hour - 12) * HOUR_MS);
        return (await get('/coverage', SEARCH)).json().playable;
    }
    assert.deepEqual(await playableWith([...sights(500), ...sights(2500, 'lit')]), []);
    assert.deepEqual(await playableWith(sights(500, 'lit')), ['get_weird']);
    assert.deepEqual(await playableWith(sights(500, 'lit'), 24), [], 'not at midnight in the cold');
});

test('an uncovered point is offered the nearest cities with a game, and not their suburbs', async (t) => {
    const get = await serve(t, [
        ...placeRecords(8, pointOf('Madrid')),
        ...placeRecords(8, pointOf('Barcelona')),
        ...placeRecords(8, { ...pointOf('Bilbao'), hours: '20:00-23:00' }),
        ...placeRecords(8, { ...pointOf('Toulouse'), categories: ['big_brain'] }),
    ]);
    const answer = (await get('/coverage', { lat: 41.35, lng: -1.64, category: 'feed_me' })).json();
    assert.deepEqual([answer.covered, answer.playable, answer.towns.length], [false, [], 5]);

    const [madrid, barcelona, third] = answer.towns;
    assert.deepEqual([madrid.name, barcelona.name], ['Madrid', 'Barcelona']);
    assert.deepEqual(Object.keys(madrid), ['label', 'name', 'area', 'lat', 'lng', 'distanceM']);
    assert.ok(Math.abs(madrid.distanceM - 202000) < 2000);
    assert.ok(third.distanceM > 600000);
});

test('coverage names the nearest town, covered or not, unless that is far away', async (t) => {
    const get = await serve(t, []);
    const townAt = async (point) => (await get('/coverage', { ...point, category: 'feed_me' })).json().nearestTown;
    assert.match((await townAt(pointOf('Ulaanbaatar'))).label, /Mongolia$/);
    assert.equal(await townAt({ lat: 10, lng: -30 }), null);
});

test('between islands on both sides of longitude 180, only those with enough for a game are covered', async () => {
    const [west, east, islet] = [
        { lat: 1.4, lng: 173 },
        { lat: 1.9, lng: -157.4 },
        { lat: -2.8, lng: -171.7 },
    ];
    const catalog = await catalogOf([
        ...placeRecords(4, west),
        ...placeRecords(4, east),
        ...placeRecords(2, islet),
        ...placeRecords(5, { ...islet, chain: 'one' }),
    ]);
    const points = [west, east, islet, { lat: 1.5, lng: 180 }, { lat: 1.5, lng: 30 }, { lat: 1.4, lng: 173.2 }];
    assert.deepEqual(await Promise.all(points.map(catalog.isCovered)), [true, true, false, false, false, false]);
    assert.equal(await catalog.isCovered({ lat: 1.4, lng: 173.17 }), true);
});
