// The stages that follow any reader. Between them, a place is known by its batch and its row there.
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { encodePlaces } from '../places/batch.js';
import { addTo } from '../addTo.js';
import { asBranch, chainsAmong, claimOf, marksOf } from './chains.js';
import { mergeDuplicates } from './duplicates.js';
import { readRecords } from './records.js';
import { SpillWriter, eachRow } from './spill.js';
import { tileAt } from './tiles.js';

const MARK_PARTITIONS = 1024;

function fileUnderMarks(spill, record, [home, row]) {
    const marks = marksOf(record);
    if (marks.length === 0) return;
    const { rank, key } = claimOf(record);
    for (const mark of marks)
        spill.add(crc32(mark) % MARK_PARTITIONS, [home, row, record.lat, record.lng, rank], `${mark}\t${key}`);
}

/** Merges the duplicates in a batch of tiles, and files each business under its marks, where its namesakes will be. */
export function mergeTiles({ scratch, batch }) {
    const [merged, marks] = [new SpillWriter(scratch, 'merged', `${batch.from}`), new SpillWriter(scratch, 'marks')];
    const counts = { duplicates: 0, closed: 0 };
    let row = 0;
    for (const [tile, texts] of readRecords(scratch, batch)) {
        const records = [...texts.keys()];
        const isOwn = (record) => tileAt(record) === tile;
        const kept = mergeDuplicates(records).filter(isOwn);
        counts.duplicates += records.filter(isOwn).length - kept.length;
        for (const record of kept) {
            merged.add(0, [++row], texts.get(record) ?? JSON.stringify(record));
            if (record.isClosed) counts.closed++;
            else fileUnderMarks(marks, record, [batch.from, row]);
        }
    }
    merged.close();
    marks.close();
    return counts;
}

/** Finds the chains among businesses that share a mark, and tells each branch's batch. */
export function linkBranches({ scratch, batch }) {
    const byMark = new Map();
    eachRow(join(scratch, 'marks'), batch, ([home, row, lat, lng, rank], text) => {
        const [mark, key] = text.split('\t');
        addTo(byMark, mark, { home, row, lat, lng, rank, key });
    });
    const branches = new SpillWriter(scratch, 'branches');
    for (const [mark, businesses] of byMark) {
        if (businesses.length < 2) continue;
        for (const [{ home, row }, { rank, key }] of chainsAmong(businesses, mark))
            branches.add(home, [row, rank], key);
    }
    branches.close();
}

export function finishPlaces({ scratch, batch }) {
    const claims = new Map();
    eachRow(join(scratch, 'branches'), { from: batch.from }, ([row, rank], key) => addTo(claims, row, { rank, key }));

    const records = [];
    const byCategory = {};
    eachRow(join(scratch, 'merged', `${batch.from}`), { from: 0 }, ([row], json) => {
        const record = JSON.parse(json);
        if (record.isClosed) return records.push(record);
        const place = asBranch(record, claims.get(row));
        if (place.categories.length > 0) records.push(place);
        for (const id of place.categories) byCategory[id] = (byCategory[id] ?? 0) + 1;
    });
    return { encoded: encodePlaces(records), byCategory };
}
