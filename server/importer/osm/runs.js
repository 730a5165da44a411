// A run is the stretch of an extract that a thread reads at one go. Its `spans` give, for each type of entity that it
// may hold, the `[low, high]` of their ids. So any thread can tell which run to ask for a way or a node.
import { NODE, RELATION, WAY, groupsIn } from './Group.js';
import { contentsOf, dataBlocksIn } from './extractFile.js';

const LEAST_RUNS = 80;
const [MAX_RUN_BYTES, MAX_RUN_BLOCKS] = [12 * 2 ** 20, 192];

export const OUT_OF_ORDER = 'The extract is not sorted.';

export function splitIntoRuns({ path, size }) {
    const mostBytes = Math.min(MAX_RUN_BYTES, size / LEAST_RUNS);
    const runs = [];
    for (const block of dataBlocksIn(path)) {
        const last = runs.at(-1)?.blocks;
        if (last?.length < MAX_RUN_BLOCKS && block.start - last[0].start < mostBytes) last.push(block);
        else runs.push({ index: runs.length, path, blocks: [block] });
    }
    return runs;
}

/** Last first. */
function* groupsOf(path, blocks) {
    for (const content of contentsOf(path, blocks)) yield* groupsIn(content);
}

export function firstEntityIn({ path, blocks }) {
    let first;
    for (const { type, ids } of groupsOf(path, [blocks[0]])) first = { type, id: ids[0] };
    return first;
}

/** A run's spans if the extract is sorted, as nearly all are: from its `first` entity to the `next` run's. */
export function presumedSpans({ index, next = { type: RELATION, id: Infinity } }, first) {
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
    for (const { type, ids } of groupsOf(path, blocks)) {
        const span = (spans[type] ??= [Infinity, -Infinity]);
        for (const id of ids) [span[0], span[1]] = [Math.min(span[0], id), Math.max(span[1], id)];
    }
    return spans;
}

function checkSpan(ids, [low, high]) {
    for (let at = 0; at < ids.length; at++) if (!(low <= ids[at] && ids[at] <= high)) throw new Error(OUT_OF_ORDER);
}

/**
 * Calls `visit(group, isLatest)` for a run's groups of one type, last first. "osmium merge" leaves the versions of an
 * entity side by side, oldest first, and `isLatest(at)` tells them apart. Throws OUT_OF_ORDER when the run's spans
 * prove wrong.
 */
export function eachGroup({ path, blocks, spans, next }, type, visit) {
    let nextId = next?.type === type ? next.id : NaN;
    for (const group of groupsOf(path, blocks)) {
        const { ids } = group;
        checkSpan(ids, spans[group.type] ?? []);
        if (group.type !== type) continue;
        visit(group, (at) => ids[at] !== (at + 1 < ids.length ? ids[at + 1] : nextId));
        nextId = ids[0];
    }
}

/**
 * Where the entities of one type lie: each run's index and span in the order of `lows`, with the highest id up to
 * there.
 */
export function directoryOf(runs, type) {
    const holders = runs.filter(({ spans }) => spans[type]).sort((a, b) => a.spans[type][0] - b.spans[type][0]);
    const column = (valueOf) => Float64Array.from(holders, valueOf);
    let highest = -Infinity;
    return {
        indexes: Int32Array.from(holders, ({ index }) => index),
        lows: column(({ spans }) => spans[type][0]),
        highs: column(({ spans }) => spans[type][1]),
        highests: column(({ spans }) => (highest = Math.max(highest, spans[type][1]))),
    };
}
