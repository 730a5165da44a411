import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import createHttpService from '../../services/HttpService.js';
import createPlacesService from '../../services/PlacesService.js';
import { startBackend } from '../support/backend.js';

const BRIGHTON = { lat: 50.823, lng: -0.138 };
const TOWN = { label: 'Fableton, Nowhere', name: 'Fableton', area: 'Nowhere', lat: 56.5, lng: 3, covered: true };

const serviceAt = (url) => createPlacesService(createHttpService(url));

async function answeredWith(t, body) {
    const server = createServer((_, reply) => reply.end(JSON.stringify(body))).listen(0, '127.0.0.1');
    t.after(() => server.close());
    await once(server, 'listening');
    return serviceAt(`http://127.0.0.1:${server.address().port}`);
}

test('the declared replies keep all that the backend says of towns and coverage', async (t) => {
    const { url } = await startBackend(t);
    const sent = async (path, query) => (await fetch(`${url}${path}?${new URLSearchParams(query)}`)).json();
    const places = serviceAt(url);

    for (const q of ['Lodnon', 'Singapore', '90210', '51.507, -0.128', '-48.876, -123.393']) {
        assert.deepEqual(await places.suggestTowns(q), await sent('/geocode', { q }));
    }
    for (const point of [BRIGHTON, { lat: -48.876, lng: -123.393 }]) {
        const coverage = await places.coverage(point, 'touch_grass', []);
        assert.deepEqual(coverage, await sent('/coverage', { ...point, category: 'touch_grass' }));
        assert.ok(coverage.towns.length > 0);
    }
});

test('a town or category that this release cannot read is left out, and the rest is kept', async (t) => {
    const towns = [{ ...TOWN, lat: 'north' }, null, { ...TOWN, distanceM: 900 }];
    const places = await answeredWith(t, { covered: true, playable: ['feed_me', 'road_trip'], towns });

    assert.deepEqual(await places.suggestTowns('fab'), { towns: [TOWN] });
    const coverage = await places.coverage(BRIGHTON, 'feed_me', []);
    assert.deepEqual([coverage.playable, coverage.towns.length], [['feed_me'], 1]);
});

test("another server's JSON fails with a sentence for the player", async (t) => {
    const places = await answeredWith(t, { login: 'required' });
    const failure = { message: "Whimbout's server can't be reached.", detail: 'HTTP 200 (unreadable reply)' };

    await assert.rejects(places.nearby(BRIGHTON, 'feed_me', 3000, []), failure);
    await assert.rejects(places.coverage(BRIGHTON, 'feed_me', []), failure);
    await assert.rejects(places.suggestTowns('fab'), failure);
});
