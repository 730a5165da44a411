// A run is the stretch of an extract that a thread reads at one go. Its `spans` give, for each type of entity that it may
// hold, the `[low, high]` of their ids. So any thread can tell which run to ask for a way or a node.
import { NODE, RELATION, WAY, groupsIn } from './dataBlock.js';
import { contentOf } from './extractFile.js';

const LEAST_RUNS = 48;
const [MAX_RUN_BYTES, MAX_RUN_BLOCKS] = [12 * 2 ** 20, 192];

export const OUT_OF_ORDER = 'The extract is not sorted.';

export function splitIntoRuns({ path, size, blocks }) {
    const mostBytes = Math.min(MAX_RUN_BYTES, size / LEAST_RUNS);
    const runs = [];
    for (const block of blocks) {
        const last = runs.at(-1)?.blocks;
        if (last?.length < MAX_RUN_BLOCKS && block.start - last[0].start < mostBytes) last.push(block);
        else runs.push({ index: runs.length, path, blocks: [block] });
    }
    return runs;
}

export function firstEntityIn({ path, blocks }) {
    const [group] = groupsIn(contentOf(path, blocks[0]));
    return group && { type: group.type, id: group.ids[0] };
}

/** A run's spans if the extract is sorted, as nearly all are: from its `first` entity to the next run's. */
export function presumedSpans({ index, first }, next = { type: RELATION, id: Infinity }) {
    if (!(first?.type <= next.type)) throw new Error(OUT_OF_ORDER);
    const span = (type) => [
        type === first.type && index > 0 ? first.id : -Infinity,
        type === next.type ? next.id : Infinity,
    ];
    return [NODE, WAY, RELATION].map((type) => (first.type <= type && type <= next.type ? span(type) : null));
}

/** A run's true spans, at the cost of reading it. */
export function spansIn({ path, blocks }) {
    const spans = [null, null, null];
    for (const block of blocks) {
        for (const { type, ids } of groupsIn(contentOf(path, block))) {
            const span = (spans[type] ??= [Infinity, -Infinity]);
            for (const id of ids) [span[0], span[1]] = [Math.min(span[0], id), Math.max(span[1], id)];
        }
    }
    return spans;
}

/**
 * A run's groups of one type, last first. "osmium merge" leaves the versions of an entity side by side, oldest first, so
 * each group gains `isLatest(at)`. Throws OUT_OF_ORDER when the run's spans prove wrong.
 */
export function* groupsOf({ path, blocks, spans, next }, type, wantedKeys) {
    let following = next;
    for (const block of blocks.toReversed()) {
        for (const group of groupsIn(contentOf(path, block), wantedKeys).reverse()) {
            const { ids } = group;
            const [low, high] = spans[group.type] ?? [];
            if (!ids.every((id) => low <= id && id <= high)) throw new Error(OUT_OF_ORDER);
            const nextId = following?.type === type && following.id;
            if (group.type === type) yield { ...group, isLatest: (at) => ids[at] !== (ids[at + 1] ?? nextId) };
            following = { type: group.type, id: ids[0] };
        }
    }
}

/** Where the entities of one type lie: `{ index, low, high }` for each run, with the `highest` id up to there. */
export function directoryOf(runs, type) {
    let highest = -Infinity;
    return runs
        .flatMap(({ index, spans }) => (spans[type] ? { index, low: spans[type][0], high: spans[type][1] } : []))
        .sort((a, b) => a.low - b.low)
        .map((entry) => ({ ...entry, highest: (highest = Math.max(highest, entry.high)) }));
}

/** Files a request, which starts with an id, with each run in the directory that may hold that id. */
export function request(add, directory, row) {
    const id = row[0];
    let [from, to] = [0, directory.length];
    while (from < to) {
        const middle = (from + to) >>> 1;
        if (directory[middle].low <= id) from = middle + 1;
        else to = middle;
    }
    for (let at = from - 1; at >= 0 && directory[at].highest >= id; at--) {
        if (directory[at].high >= id) add(directory[at].index, row);
    }
}
