import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metresBetween } from '../../rules/geo.js';
import { encloses, shapeOf } from '../../server/importer/osm/shape.js';
import { createMap, square } from '../support/osmMap.js';

const PARK = { leisure: 'park', name: 'Zed Park' };

async function assertOnlyPlace(map, { providerId }, position, withinM = 1) {
    const records = await map.records();
    assert.deepEqual(
        records.map((record) => record.providerId),
        [providerId],
    );
    const offM = metresBetween(records[0], map.pointAt(position));
    assert.ok(offM <= withinM && Math.abs(records[0].lng) <= 180, `${offM} m off, at longitude ${records[0].lng}`);
}

test('a closed way is placed at its middle', async () => {
    const map = createMap();
    await assertOnlyPlace(map, map.way(PARK, square(200, [500, 300])), [500, 300]);
});

test('an open way is placed on its line', async () => {
    const map = createMap();
    const trail = map.way({ highway: 'path', tourism: 'attraction', name: 'Zed Walk' }, [
        [0, 0],
        [500, 400],
        [1000, 0],
    ]);
    await assertOnlyPlace(map, trail, [500, 400]);
});

test('a multipolygon is put together from its ways, and placed outside its hole', async () => {
    const map = createMap();
    const corners = square(400);
    const halves = [corners.slice(0, 3), corners.slice(2).reverse()].map((line) => map.way({}, line));
    const hole = { ...map.way({}, square(200, [-50, 0])), role: 'inner' };
    await assertOnlyPlace(map, map.relation(PARK, [...halves, hole]), [125, 0]);
});

test('a file that lists its parts after the whole is read all the same', async () => {
    const map = createMap({ lat: 10, lng: 20 }, { typeOrder: ['relation', 'way', 'node'] });
    await assertOnlyPlace(map, map.relation(PARK, [map.way({}, square(200))]), [0, 0]);
});

test('a way that lacks some nodes is placed by the rest', async () => {
    const map = createMap();
    const park = map.way(PARK, square(200));
    map.clip(park.refs[1]);
    await assertOnlyPlace(map, park, [0, 0], 150);
});

test('a relation that lacks some ways is placed by the rest', async () => {
    const map = createMap();
    const park = map.relation(PARK, [
        map.way({}, square(200).slice(0, 3)),
        { type: 'way', id: 9000 },
        { type: 'relation', id: 9001 },
    ]);
    await assertOnlyPlace(map, park, [0, 0], 150);
});

test('a way or relation with nothing left is skipped, and so is a route', async () => {
    const map = createMap();
    map.way(PARK, square(200)).refs.forEach(map.clip);
    map.relation(PARK, [{ type: 'way', id: 9000 }]);
    map.relation({ ...PARK, type: 'route' }, [map.way({}, square(200))]);
    assert.deepEqual(await map.records(), []);
});

for (const east of [-60, 60]) {
    test(`a way across longitude 180, with its middle ${east} m east of it, stays there`, async () => {
        const map = createMap({ lat: -16.8, lng: 180 });
        await assertOnlyPlace(map, map.way(PARK, square(400, [east, 0])), [east, 0]);
    });
}

test('the point of any star-shaped outline, anywhere, lies inside it', () => {
    const radii = fc.array(fc.integer({ min: 20, max: 2000 }), { minLength: 3, maxLength: 20 });
    const origins = fc.record({ lat: fc.integer({ min: -80, max: 80 }), lng: fc.constantFrom(-120, 0, 179.999, 180) });
    const holdsItsPoint = (lengths, origin) => {
        const { pointAt } = createMap(origin);
        const ring = lengths.map((length, at) => {
            const angle = 0.1 + (2 * Math.PI * at) / lengths.length;
            return pointAt([length * Math.cos(angle), length * Math.sin(angle)]);
        });
        const shape = shapeOf([Float64Array.from([...ring, ring[0]].flatMap(({ lng, lat }) => [lng, lat]))], true);
        return encloses(shape, shape) && !encloses(shape, { ...shape, lat: pointAt([0, 2100]).lat });
    };
    fc.assert(fc.property(radii, origins, holdsItsPoint), { seed: 3 });
});
