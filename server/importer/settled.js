// A record is settled once it has no twin left. It then waits, as its line in the place file, only to learn whether it
// is a branch of a chain. Meanwhile it is known by its `number`.
import { join } from 'node:path';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { lineOf } from '../places/batch.js';
import { idHashesOf } from '../places/idTable.js';
import { storedPartOf } from '../places/record.js';
import { addTo } from '../addTo.js';
import { asBranch, claimOf, isBrandMark, marksOf } from './chains.js';
import { hashOf } from './hash.js';
import { SpillWriter, eachRow, partitionOf, readSpill } from './spill.js';
import { tileAt } from './tiles.js';

const MARK_PARTITIONS = 1024;
const BUSINESS_NUMBERS = 4;
const CATEGORIES_BY_BITS = Array.from({ length: 2 ** CATEGORY_IDS.length }, (_, bits) =>
    CATEGORY_IDS.filter((_, at) => bits & (1 << at)),
);

const bitsOf = (categories = []) => categories.reduce((bits, id) => bits | (1 << CATEGORY_IDS.indexOf(id)), 0);

export const homeOf = (point) => partitionOf(tileAt(point));

export class SettledWriter {
    #places;
    #marks;

    constructor(scratch) {
        this.#places = new SpillWriter(scratch, 'settled');
        this.#marks = new SpillWriter(scratch, 'marks');
    }

    /** Files a business under each of its marks, where its namesakes will be. */
    #addMarks(record) {
        const marks = marksOf(record);
        if (marks.length === 0) return;
        const [{ rank, key }, number] = [claimOf(record), hashOf(record.providerId)];
        for (const mark of marks) {
            const hash = hashOf(mark);
            const row = this.#marks.row(hash & (MARK_PARTITIONS - 1)).push(isBrandMark(mark) ? -hash : hash);
            row.push(number).push(record.lat).push(record.lng).push(rank).pushText(key);
        }
    }

    #addPlace(record) {
        const { providerId, lat, lng, isClosed = false, chain, categories } = record;
        const row = this.#places.row(homeOf(record)).push(hashOf(providerId)).push(lat).push(lng);
        const chainNumber = chain ? hashOf(chain) : 0;
        row.push(Number(isClosed)).push(chainNumber).push(bitsOf(categories));
        row.pushList(idHashesOf(record)).pushText(lineOf(record.article ? storedPartOf(record) : record));
    }

    add(records) {
        for (const record of records) if (!record.isClosed) this.#addMarks(record);
        for (const record of records) this.#addPlace(record.isClosed ? record : asBranch(record));
    }

    flush() {
        this.#places.flush();
        this.#marks.flush();
    }
}

/** A batch's settled records, as the entries of batch.js, each with its `number`. */
export function readSettled(scratch, batch) {
    const entries = [];
    eachRow(join(scratch, 'settled'), batch, (row) =>
        entries.push({
            number: row.next(),
            lat: row.next(),
            lng: row.next(),
            isClosed: row.next() === 1,
            chain: row.next(),
            categories: CATEGORIES_BY_BITS[row.nextInteger()],
            idHashes: row.nextList(),
            line: row.nextWritten((bytes, start, end) => bytes.subarray(start, end)),
        }),
    );
    return entries;
}

/** For each mark in a batch that is shared, the `businesses` that have it and whether it `isBrand`. */
export function* readSharedMarks(scratch, batch) {
    const rows = readSpill(join(scratch, 'marks'), batch);
    const startsByMark = new Map();
    while (rows.position < rows.length) {
        addTo(startsByMark, rows.next(), rows.position);
        rows.seek(rows.position + BUSINESS_NUMBERS).nextWritten(() => {});
    }
    function businessAt(start) {
        rows.seek(start);
        return {
            number: rows.next(),
            lat: rows.next(),
            lng: rows.next(),
            rank: rows.nextInteger(),
            key: rows.nextText(),
        };
    }
    for (const [mark, starts] of startsByMark) {
        if (starts.length > 1) yield { businesses: starts.map(businessAt), isBrand: mark < 0 };
    }
}
