import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { clearedShare, FOIL_SIZE, freshFoil, scratchFoil } from '../../rules/foil.js';

const along = (points) =>
    points.slice(1).reduce((foil, point, at) => scratchFoil(foil, points[at], point), freshFoil());
const point = fc.record({ x: fc.integer({ min: -100, max: 400 }), y: fc.integer({ min: -100, max: 400 }) });

test('one fast stroke clears what the same stroke does slowly', () => {
    const steps = Array.from({ length: 201 }, (_, step) => ({ x: 50 + step, y: 40 + step }));
    const [fast, slow] = [[steps[0], steps[200]], steps].map((points) => clearedShare(along(points)));
    assert.ok(Math.abs(fast - slow) < 0.001);
    assert.ok(Math.abs(fast * FOIL_SIZE ** 2 - (Math.PI * 26 ** 2 + 52 * Math.hypot(200, 200))) < 100);
});

test('2,000 moves over one spot leave the foil as the first did', () => {
    const rubs = Array.from({ length: 2000 }, (_, move) => ({ x: 140 + (move % 2) * 20, y: 150 }));
    assert.deepEqual(along(rubs), along(rubs.slice(0, 2)));
});

test('scratching never puts foil back, on the layer or off it', () => {
    fc.assert(
        fc.property(fc.array(point, { minLength: 3, maxLength: 12 }), (points) => {
            const [before, after] = [points.slice(0, -1), points].map((path) => clearedShare(along(path)));
            assert.ok(before >= 0 && before <= after && after <= 1);
        }),
        { seed: 2, numRuns: 60 },
    );
});
