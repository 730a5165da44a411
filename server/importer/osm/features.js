// A feature is an entity in one of its roles: a shape (shape.js) with that `role`, and the note (notes.js) that it keeps.
import { join } from 'node:path';
import { SpillWriter, readSpill } from '../spill.js';
import { eachTileNear } from '../tiles.js';
import { entityIn, nameIn, pushNote, tagsIn } from './notes.js';
import { ROLES } from './roles.js';
import { boxIn, shapeOf, shiftedEast } from './shape.js';

// A coast goes to each tile in short pieces, and not whole to every tile along it.
const PIECE_NUMBERS = 2 * 24;
const MAX_SPAN_M = 50000;
// A row is these numbers, then its points unless its role's form is a point, and then any note.
const [TILE, ROLE, LNG, LAT, SPAN, OUTLINE, POINTS] = [0, 1, 2, 3, 4, 5, 6];

/** Files each feature under the tiles where it matters. */
export class FeatureWriter extends SpillWriter {
    constructor(folder) {
        super(folder, 'features');
    }

    addShape(role, shape, note) {
        if (!shape || shape.spanM > MAX_SPAN_M) return;
        eachTileNear(shape, role.form === 'place' ? 0 : shape.spanM + role.reachM, (tile, shift) => {
            const { lat, lng, spanM, outline, points } = shift ? shiftedEast(shape, shift) : shape;
            const row = this.rowUnder(tile).push(role.index).push(lng).push(lat).push(spanM).push(outline);
            if (role.form !== 'point') row.pushList(points);
            pushNote(row, role, note);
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
}

const roleAt = (rows, row) => ROLES[rows.numbers[row + ROLE] | 0];

function pastPoints(rows, row) {
    rows.seek(row + POINTS);
    if (roleAt(rows, row).form !== 'point') rows.skipPart();
    return rows;
}

class Feature {
    #rows;
    #row;
    #points;

    constructor(rows, row) {
        const { numbers } = rows;
        this.role = roleAt(rows, row);
        this.lat = numbers[row + LAT];
        this.lng = numbers[row + LNG];
        this.spanM = numbers[row + SPAN];
        this.outline = numbers[row + OUTLINE] | 0;
        this.#rows = rows;
        this.#row = row;
    }

    get points() {
        return (this.#points ??= this.#rows.seek(this.#row + POINTS).nextList());
    }

    #note() {
        const rows = pastPoints(this.#rows, this.#row);
        return rows.seek(rows.skipPart());
    }

    get name() {
        return this.role.keeps === 'name' ? nameIn(this.#note()) : '';
    }

    get entity() {
        return entityIn(this.#note());
    }

    readTags() {
        return tagsIn(this.#note());
    }
}

/** The features of one layer of a tile. Most lie near no place, so each stays on the tape until it is asked for. */
class Layer {
    #rows;
    #starts = [];

    constructor(rows) {
        this.#rows = rows;
    }

    get length() {
        return this.#starts.length;
    }

    add(row) {
        this.#starts.push(row);
    }

    at(index) {
        return new Feature(this.#rows, this.#starts[index]);
    }

    boxAt(index) {
        const row = this.#starts[index];
        const rows = this.#rows.seek(row + POINTS);
        if (roleAt(rows, row).form === 'point') return boxIn(rows.numbers, row + LNG, row + LAT + 1);
        return boxIn(rows.numbers, rows.skipPart(), rows.position);
    }
}

const LAYER_NAMES = [...new Set(ROLES.map(({ layer }) => layer))];

/** For each tile of a batch, its layers by name. */
export function readFeatures(folder, batch) {
    const rows = readSpill(join(folder, 'features'), batch);
    const byTile = new Map();
    for (let row = 0; row < rows.length; row = rows.position) {
        const { layer, keeps } = roleAt(rows, row);
        const tile = rows.numbers[row + TILE] | 0;
        if (!byTile.has(tile)) byTile.set(tile, new Map(LAYER_NAMES.map((name) => [name, new Layer(rows)])));
        byTile.get(tile).get(layer).add(row);
        pastPoints(rows, row);
        if (keeps) rows.skipPart();
    }
    return [...byTile.values()];
}
