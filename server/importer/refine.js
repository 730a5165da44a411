// The stages that follow any reader.
import { join } from 'node:path';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { encodeEntries, entryOf } from '../places/batch.js';
import { splitNames } from '../places/twins.js';
import { chainsAmong, joinChain } from './chains.js';
import Draft from './Draft.js';
import { mergeDuplicates, withNamesakeNear } from './duplicates.js';
import { SpillWriter, partitionOf, readGroups } from './spill.js';
import { tileAt } from './tiles.js';

/** Leaves one draft for each real place in a batch of tiles, and gives the count of duplicates. */
export function mergeTiles({ scratch, batch }) {
    const places = new SpillWriter(scratch, 'places');
    const businesses = new SpillWriter(scratch, 'businesses');
    function keep(draft) {
        places.rowUnder(tileAt(draft)).pushList(draft.whole);
        const { head } = draft;
        for (const mark of draft.marks) businesses.rowUnder(mark).pushList(head);
    }

    let duplicates = 0;
    for (const [tile, drafts] of readGroups(join(scratch, 'drafts'), batch, Draft.next)) {
        const isOwn = (point) => tileAt(point) === tile;
        const namesakes = withNamesakeNear(drafts);
        const records = Array.from(namesakes, (draft) => draft.toRecord());
        const merged = mergeDuplicates(records).filter(isOwn);
        drafts.filter((draft) => isOwn(draft) && !namesakes.has(draft)).forEach(keep);
        for (const record of merged) keep(Draft.of(record, splitNames(record)));
        duplicates += records.filter(isOwn).length - merged.length;
    }
    places.flush();
    businesses.flush();
    return duplicates;
}

/** Finds the chains among businesses that share a mark, and files each claim where its branch lies. */
export function linkBranches({ scratch, batch }) {
    const claims = new SpillWriter(scratch, 'claims');
    readGroups(join(scratch, 'businesses'), batch, Draft.next).forEach((businesses, mark) => {
        for (const { branch, claim } of chainsAmong(businesses, mark)) {
            const row = claims.row(partitionOf(tileAt(branch)));
            row.push(branch.number).push(claim.rank).pushText(claim.key);
        }
    });
    claims.flush();
}

const nextClaim = (row) => ({ rank: row.nextInteger(), key: row.nextText() });

/** Gives a batch `encoded` for the region's writer, with the count of its `closed` and of each category. */
export function finishPlaces({ scratch, batch }) {
    const claims = readGroups(join(scratch, 'claims'), batch, nextClaim);
    const entries = [...readGroups(join(scratch, 'places'), batch, Draft.next).values()]
        .flat()
        .map((draft) =>
            claims.has(draft.number) ? entryOf(joinChain(draft.toRecord(), claims.get(draft.number))) : draft,
        )
        .filter(({ isClosed, categories }) => isClosed || categories.length > 0);

    const open = entries.filter(({ isClosed }) => !isClosed);
    const countIn = (id) => open.filter(({ categories }) => categories.includes(id)).length;
    return {
        encoded: encodeEntries(entries),
        closed: entries.length - open.length,
        ...Object.fromEntries(CATEGORY_IDS.map((id) => [id, countIn(id)])),
    };
}
