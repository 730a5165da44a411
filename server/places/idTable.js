// An id table says in which cell to look for a providerId. It is a sorted list of 64-bit numbers, each a hash of an id
// above the number of a cell.
import { crc32 } from 'node:zlib';
import { idsOf } from '../../rules/hiding.js';
import { lowerBound } from './lists.js';

const entryOf = (hash, cell) => (BigInt(hash) << 32n) | BigInt(cell);

export const idHashesOf = (record) => idsOf(record).map((id) => crc32(id));

/** `groups` is the result of `groupByCell`. */
export function idTableOf(groups, hashesOf = idHashesOf) {
    const entries = [];
    for (const [cell, records] of groups) {
        for (const record of records) for (const hash of hashesOf(record)) entries.push(entryOf(hash, cell));
    }
    return new BigUint64Array(entries).sort();
}

/** Two ids can share a hash, so a cell named here may turn out not to hold this one. */
export function cellsOfId(table, id) {
    const hash = crc32(id);
    const entries = table.subarray(lowerBound(table, entryOf(hash, 0)), lowerBound(table, entryOf(hash + 1, 0)));
    return Array.from(entries, (entry) => Number(BigInt.asUintN(32, entry)));
}
