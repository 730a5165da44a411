// A feature is an entity in one of its roles: a shape (shape.js) with that `role`, and the `note` that the role keeps.
import { join } from 'node:path';
import { addTo } from '../../addTo.js';
import { SpillWriter, partitionOf, readSpill } from '../spill.js';
import { eachTileNear } from '../tiles.js';
import { TYPE_NAMES } from './Group.js';
import { oneLine } from './names.js';
import { ROLES } from './roles.js';
import { tagsFrom } from './selectors.js';
import { shapeOf } from './shape.js';
import { tagAt, tagListAt } from './sieve.js';

// A coast goes to each tile in short pieces, and not whole to every tile along it.
const PIECE_NUMBERS = 2 * 24;
const MAX_SPAN_M = 50000;
const HEAD_NUMBERS = 7;

/** As much of the entity `at` in a group as a role needs, on one line. Its tags `start` there in the group's pairs. */
export function noteFor(role, group, at, start) {
    if (role.keeps === 'name') return oneLine(tagAt(group, start, 'name'));
    if (role.keeps !== 'tags') return '';
    const tagList = JSON.stringify(tagListAt(group, start));
    return `${TYPE_NAMES[group.type]} ${group.ids[at]} ${group.editSecondsAt(at)} ${tagList}`;
}

/** Like `tagsOf`, for a feature whose role keeps its tags. */
export function entityOf({ note }) {
    const [type, id, editSeconds] = note.split(' ', 3);
    return { type, id: Number(id), editSeconds: Number(editSeconds) };
}

export const tagsOf = ({ note }) => tagsFrom(JSON.parse(note.slice(note.indexOf('['))));

/** Files each feature under the tiles where it matters. */
export class FeatureWriter {
    #spill;
    #tiles = new Set();

    constructor(folder) {
        this.#spill = new SpillWriter(folder, 'features');
    }

    addShape(role, shape, note) {
        if (!shape || shape.spanM > MAX_SPAN_M) return;
        const { lat, lng, spanM, outline, points } = shape;
        const length = role.form === 'point' ? 0 : points.length;
        eachTileNear(shape, role.form === 'place' ? 0 : spanM + role.reachM, (tile, shift) => {
            const row = [tile, role.index, lat, lng + shift, spanM, outline, length];
            for (let at = 0; at < length; at += 2) row.push(points[at] + shift, points[at + 1]);
            this.#spill.add(partitionOf(tile), row, note);
            if (role.form === 'place') this.#tiles.add(tile);
        });
    }

    addLines(role, lines, hasEveryLine, note) {
        if (role.form !== 'edge') return this.addShape(role, shapeOf(lines, hasEveryLine), note);
        for (const line of lines) {
            for (let at = 0; at < line.length; at += PIECE_NUMBERS) {
                this.addShape(role, shapeOf([line.subarray(at, at + PIECE_NUMBERS + 2)], false), note);
            }
        }
    }

    /** Gives the tiles that have a place in them. */
    close() {
        this.#spill.close();
        return this.#tiles;
    }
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
                    outline: numbers[at + 5] | 0,
                    points: end > at + HEAD_NUMBERS ? numbers.subarray(at + HEAD_NUMBERS, end) : null,
                    note,
                });
            }
            at = end;
        }
    }
    return byTile;
}
