import { readBackwards } from './extractFile.js';

const AREA_RELATIONS = ['multipolygon', 'boundary', 'site'];
const UNSEEN_WAY = [];

/** Positions for a known set of node ids. Typed arrays take a tenth of the memory of a Map of objects. */
function createNodeTable(lines) {
    const ids = new Float64Array(lines.reduce((sum, line) => sum + line.length, 0));
    let filled = 0;
    for (const line of lines) {
        ids.set(line, filled);
        filled += line.length;
    }
    ids.sort();
    const lats = new Float64Array(ids.length).fill(NaN);
    const lngs = new Float64Array(ids.length);

    function slotOf(id) {
        let [low, high] = [0, ids.length];
        while (low < high) {
            const middle = (low + high) >>> 1;
            if (ids[middle] < id) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    return {
        offer(id, lat, lng) {
            const slot = slotOf(id);
            if (ids[slot] !== id) return;
            lats[slot] = lat;
            lngs[slot] = lng;
        },
        pointOf(id) {
            const slot = slotOf(id);
            return Number.isNaN(lats[slot]) ? null : { lat: lats[slot], lng: lngs[slot] };
        },
    };
}

export const tagsOf = (feature) => JSON.parse(feature.tagBytes.toString());

/** Reads the file once. It adds to `wayNodes` the node ids of each way that a wanted feature needs. */
async function sweep(path, isWanted, wayNodes, onProgress) {
    const found = [];
    let nodes;
    let hasSeenWay = false;
    let isSorted = true;

    // The heap grows to a multiple of what it holds, so tags wait outside it, as bytes.
    const keep = (type, id, tags, { lat, lng, wayIds }) =>
        found.push({ type, id, lat, lng, wayIds, tagBytes: Buffer.from(JSON.stringify(tags)) });
    const visitor = {
        relation(id, tags, readWayIds) {
            if (hasSeenWay || nodes) isSorted = false;
            if (!AREA_RELATIONS.includes(tags?.type) || !isWanted(tags)) return;
            const wayIds = readWayIds();
            for (const wayId of wayIds) wayNodes.set(wayId, wayNodes.get(wayId) ?? UNSEEN_WAY);
            keep('relation', id, tags, { wayIds });
        },
        way(id, tags, readNodeIds) {
            if (nodes) isSorted = false;
            hasSeenWay = true;
            const isFeature = tags && isWanted(tags);
            if (isFeature || wayNodes.has(id)) wayNodes.set(id, readNodeIds());
            if (isFeature) keep('way', id, tags, { wayIds: [id] });
        },
        node(id, lat, lng, tags) {
            nodes ??= createNodeTable([...wayNodes.values()]);
            nodes.offer(id, lat, lng);
            if (tags && isWanted(tags)) keep('node', id, tags, { lat, lng });
        },
    };
    await readBackwards(path, visitor, onProgress);
    return { found, nodes, isSorted };
}

/**
 * The named nodes, ways and area relations whose tags `isWanted` accepts, as `features` with a `type` and an `id`.
 * `linesOf(feature)` gives lists of points, with null for a node that the extract lacks.
 *
 * An extract lists nodes, then ways, then relations. Read backwards, each feature comes before its parts, so one sweep
 * is enough, and nothing is held that no wanted feature needs.
 */
export async function readFeatures(path, isWanted, onProgress) {
    const wayNodes = new Map();
    const sweepAs = (step) => sweep(path, isWanted, wayNodes, (share) => onProgress(step, share));
    let last = await sweepAs('finding places');
    if (!last.isSorted) for (const step of ['tracing outlines', 'locating outlines']) last = await sweepAs(step);

    const lineOf = (wayId) => wayNodes.get(wayId).map((id) => last.nodes?.pointOf(id) ?? null);
    return { features: last.found, linesOf: ({ lat, lng, wayIds }) => wayIds?.map(lineOf) ?? [[{ lat, lng }]] };
}
