import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { plotPlaces } from '../../utils/plot.js';

const BOX = { width: 244, height: 160 };
const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test('north is up and a ring is as wide as its label says, across the antimeridian too', () => {
    const position = { lat: 60, lng: 179.995 };
    const [north1Km, east1Km] = [
        { lat: 60.009, lng: 179.995 },
        { lat: 60, lng: -179.987 },
    ];
    const { you, pin, marks, rings, labels } = plotPlaces(
        { focus: north1Km, others: [east1Km], position, unit: 'km' },
        BOX,
    );

    assert.deepEqual(
        labels.map(({ text }) => text),
        ['N', '500 m', '1 km', 'You'],
    );
    assert.ok(gap(pin, { x: you.x, y: you.y - rings[1] }) < 5);
    assert.ok(gap(marks[0], { x: you.x + rings[1], y: you.y }) < 2);
});

test('with no position there is no "You"', () => {
    const { you, labels } = plotPlaces({ focus: { lat: 1, lng: 1 }, others: [], position: null, unit: 'mi' }, BOX);
    assert.deepEqual([you, labels.some(({ text }) => text === 'You')], [null, false]);
});

test('any eight places are drawn inside the box, and none covers another', () => {
    const offset = fc.oneof(fc.constant(0), fc.integer({ min: -9, max: 9 }), fc.integer({ min: -1800, max: 1800 }));
    const point = fc.tuple(offset, offset).map(([north, east]) => ({ lat: 51 + north / 1e4, lng: east / 1e4 }));
    const places = fc.array(point, { minLength: 8, maxLength: 8 });

    fc.assert(
        fc.property(places, fc.option(point), ([focus, ...others], position) => {
            const { you, pin, marks } = plotPlaces({ focus, others, position, unit: 'km' }, BOX);
            const drawn = [you, pin, ...marks].filter(Boolean);
            for (const [at, mark] of drawn.entries()) {
                assert.ok(Math.min(mark.x, mark.y, BOX.width - mark.x, BOX.height - mark.y) >= mark.radius);
                assert.ok(drawn.slice(0, at).every((other) => gap(mark, other) >= mark.radius + other.radius));
            }
        }),
        { seed: 5, numRuns: 300 },
    );
});
