import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DECK_SIZE } from '../../rules/bracket.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { eligiblePlaces } from '../../rules/deck.js';
import { buildApp } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { NOON_MS, catalogOf, northBy } from '../support/placesAt.js';
import { FIXTURE_PLACES, FIXTURE_POINT, placeRecords } from '../support/placesDir.js';

const towns = loadTowns();
const SEARCH = { ...FIXTURE_POINT, radius: 3000, category: 'feed_me' };

const pointOf = (query) => towns.suggest(query).map(({ lat, lng }) => ({ lat, lng }))[0];

async function serve(t, records) {
    t.mock.timers.enable({ apis: ['Date'], now: NOON_MS });
    const app = await buildApp({ settings: readSettings({}), places: await catalogOf(records), towns });
    t.after(() => app.close());
    return (url, query) => app.inject({ url, query });
}

test('the fixture town has a full deck in every category', async (t) => {
    const get = await serve(t, FIXTURE_PLACES);
    for (const category of CATEGORY_IDS) {
        const response = await get('/places', { ...SEARCH, category });
        assert.match(response.headers['content-type'], /^application\/json/);
        assert.equal(response.headers['cache-control'], 'no-store');
        assert.ok(eligiblePlaces(response.json().places, NOON_MS).length >= DECK_SIZE, category);
    }
    assert.deepEqual((await get('/places', { ...SEARCH, lat: 0, lng: 0 })).json(), { places: [] });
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
    assert.deepEqual(points.filter(catalog.isCovered), [west, east]);
});
