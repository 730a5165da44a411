import { enclose } from './area.js';
import { censusOf } from './census.js';
import { groupByCell } from './grid.js';
import { idHashesOf, idTableOf } from './idTable.js';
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

export const lineOf = (stored) => `${JSON.stringify(stored)}\n`;

/** A record's `line` in a place file, with as much of it as the file's tables need. */
export function entryOf(record) {
    const { lat, lng, isClosed, chain, categories } = record;
    return {
        lat,
        lng,
        isClosed,
        chain,
        categories,
        idHashes: idHashesOf(record),
        line: Buffer.from(lineOf(storedPartOf(record))),
    };
}

/** Entries as a region writer takes them. A batch can be made in one thread and written in another. */
export function encodeEntries(entries) {
    const groups = groupByCell(entries);
    const pieces = groups.map(([, group]) => Buffer.concat(group.map(({ line }) => line)));
    return {
        ...survey(groups),
        idTable: idTableOf(groups, ({ idHashes }) => idHashes),
        sizes: Uint32Array.from(pieces, (piece) => piece.length),
        bytes: Buffer.concat(pieces),
    };
}

export const encodePlaces = (records) => encodeEntries(records.map(entryOf));
