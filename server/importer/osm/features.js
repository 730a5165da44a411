// A feature is an entity in one of its roles: a shape (shape.js) with that `role`, and the `note` that the role keeps.
import { join } from 'node:path';
import { addTo } from '../addTo.js';
import { partitionOf, readSpill, writeSpill } from '../spill.js';
import { eachTileNear } from '../tiles.js';
import { ROLES } from './roles.js';
import { shapeOf } from './shape.js';

// A coast goes to each tile in short pieces, and not whole to every tile along it.
const PIECE_NUMBERS = 2 * 24;
const MAX_SPAN_M = 50000;
const HEAD_NUMBERS = 7;

/** Calls `write(add)`, and files each `add(role, shape, note)` under the tiles where it matters. Adds `tiles` with places. */
export function writeFeatures(folder, write) {
    const tiles = new Set();
    const result = writeSpill(join(folder, 'features'), (add) => {
        function file(role, shape, note) {
            if (!shape || shape.spanM > MAX_SPAN_M) return;
            const { lat, lng, spanM, outline } = shape;
            const points = role.form === 'point' ? [] : shape.points;
            eachTileNear(shape, role.form === 'place' ? 0 : spanM + role.reachM, (tile, shift) => {
                const row = [tile, role.index, lat, lng + shift, spanM, outline, points.length];
                for (let at = 0; at < points.length; at += 2) row.push(points[at] + shift, points[at + 1]);
                add(partitionOf(tile), row, note);
                if (role.form === 'place') tiles.add(tile);
            });
        }

        return write((role, shape, note) => {
            if (role.form !== 'edge' || !(shape?.points.length > PIECE_NUMBERS)) return file(role, shape, note);
            for (let at = 0; at < shape.points.length; at += PIECE_NUMBERS) {
                file(role, shapeOf([shape.points.subarray(at, at + PIECE_NUMBERS + 2)], false), note);
            }
        });
    });
    return { ...result, tiles };
}

/** `[tile, features]` for those of a batch's tiles that are `wanted`. */
export function readFeatures(folder, batch, wanted) {
    const byTile = new Map();
    for (const { numbers, texts } of readSpill(join(folder, 'features'), batch)) {
        let at = 0;
        for (const note of texts) {
            const end = at + HEAD_NUMBERS + numbers[at + 6];
            if (wanted.has(numbers[at])) {
                addTo(byTile, numbers[at], {
                    role: ROLES[numbers[at + 1]],
                    lat: numbers[at + 2],
                    lng: numbers[at + 3],
                    spanM: numbers[at + 4],
                    outline: numbers[at + 5],
                    points: end > at + HEAD_NUMBERS ? numbers.subarray(at + HEAD_NUMBERS, end) : null,
                    note,
                });
            }
            at = end;
        }
    }
    return byTile;
}
