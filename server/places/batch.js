import { enclose } from './area.js';
import { censusOf } from './census.js';
import { groupByCell } from './grid.js';
import { idTableOf } from './idTable.js';
import { storedPartOf } from './record.js';

function boxAround(points) {
    const box = { west: 180, south: 90, east: -180, north: -90 };
    for (const { lat, lng } of points) {
        box.west = Math.min(box.west, lng);
        box.south = Math.min(box.south, lat);
        box.east = Math.max(box.east, lng);
        box.north = Math.max(box.north, lat);
    }
    return box;
}

/** Where some places are, and how many. `groups` is the result of `groupByCell`. */
export function survey(groups) {
    return {
        census: censusOf(groups),
        area: enclose(groups.map(([, records]) => boxAround(records))),
        count: groups.reduce((sum, [, records]) => sum + records.filter(({ isClosed }) => !isClosed).length, 0),
    };
}

/** Records as a region writer takes them. A batch can be made in one thread and written in another. */
export function encodePlaces(records) {
    const groups = groupByCell(records);
    const lineOf = (record) => `${JSON.stringify(storedPartOf(record))}\n`;
    const pieces = groups.map(([, group]) => Buffer.from(group.map(lineOf).join('')));
    return {
        ...survey(groups),
        idTable: idTableOf(groups),
        sizes: Uint32Array.from(pieces, (piece) => piece.length),
        // A copy, since a small Buffer shares its memory with others and so cannot be handed to another thread.
        bytes: new Uint8Array(Buffer.concat(pieces)),
    };
}
