// The stages that follow any reader.
import { join } from 'node:path';
import { encodeEntries, entryOf } from '../places/batch.js';
import { addTo } from '../addTo.js';
import { asBranch, chainsAmong } from './chains.js';
import { mergeDuplicates } from './duplicates.js';
import { readUnsettled } from './records.js';
import { SettledWriter, homeOf, readSettled, readSharedMarks } from './settled.js';
import { SpillWriter, eachRow } from './spill.js';
import { tileAt } from './tiles.js';

/** Settles the rest of the records in a batch of tiles, and gives the count of duplicates among them. */
export function mergeTiles({ scratch, batch }) {
    const settled = new SettledWriter(scratch);
    let duplicates = 0;
    for (const [tile, records] of readUnsettled(scratch, batch)) {
        const isOwn = (record) => tileAt(record) === tile;
        const kept = mergeDuplicates(records).filter(isOwn);
        duplicates += records.filter(isOwn).length - kept.length;
        settled.add(kept);
    }
    settled.flush();
    return duplicates;
}

/** Finds the chains among businesses that share a mark, and files each claim where its branch lies. */
export function linkBranches({ scratch, batch }) {
    const claims = new SpillWriter(scratch, 'claims');
    for (const { businesses, isBrand } of readSharedMarks(scratch, batch)) {
        for (const [branch, { rank, key }] of chainsAmong(businesses, isBrand)) {
            claims.row(homeOf(branch)).push(branch.number).push(rank).pushText(key);
        }
    }
    claims.flush();
}

/** Gives a batch `encoded` for the region's writer, with the count of its `closed` and its places `byCategory`. */
export function finishPlaces({ scratch, batch }) {
    const claims = new Map();
    eachRow(join(scratch, 'claims'), batch, (row) =>
        addTo(claims, row.next(), { rank: row.nextInteger(), key: row.nextText() }),
    );
    const claimed = ({ number, line }) => entryOf(asBranch(JSON.parse(line.toString()), claims.get(number)));
    const entries = readSettled(scratch, batch)
        .map((entry) => (claims.has(entry.number) ? claimed(entry) : entry))
        .filter(({ isClosed, categories }) => isClosed || categories.length > 0);

    const counts = { closed: 0, byCategory: {} };
    for (const { isClosed, categories } of entries) {
        if (isClosed) counts.closed++;
        else for (const id of categories) counts.byCategory[id] = (counts.byCategory[id] ?? 0) + 1;
    }
    return { encoded: encodeEntries(entries), ...counts };
}
