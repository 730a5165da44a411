import { readBlocks } from './extractFile.js';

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
        offer({ id, lat, lon }) {
            const slot = slotOf(id);
            if (ids[slot] !== id) return;
            lats[slot] = lat;
            lngs[slot] = lon;
        },
        pointOf(id) {
            const slot = slotOf(id);
            return Number.isNaN(lats[slot]) ? null : { lat: lats[slot], lng: lngs[slot] };
        },
    };
}

const memberWayIds = (relation) => relation.members.filter(({ type }) => type === 'way').map(({ ref }) => ref);

/**
 * Yields `{ providerId, tags, lines }` for each node, way and multipolygon whose tags `isWanted` accepts. `lines` holds
 * lists of points, with null for a node that the extract lacks. Ways name nodes and relations name ways, so the file is
 * read up to three times, and nothing is held that a wanted feature does not need.
 */
export async function* readFeatures(path, isWanted, onProgress) {
    const wanted = { node: [], way: [], relation: [] };
    const blocksWith = { node: new Set(), way: new Set(), relation: new Set() };

    async function reread(type, step, visit) {
        const wants = (index) => blocksWith[type].has(index);
        for await (const { entities, share } of readBlocks(path, { withTags: false, wants })) {
            for (const entity of entities) if (entity.type === type) visit(entity);
            onProgress(step, share);
        }
        onProgress(step, 1);
    }

    for await (const { index, entities, share } of readBlocks(path, { withTags: true, wants: () => true })) {
        for (const entity of entities) {
            const { type, tags } = entity;
            blocksWith[type].add(index);
            if (!tags || (type === 'relation' && tags.type !== 'multipolygon' && tags.type !== 'boundary')) continue;
            if (isWanted(tags)) wanted[type].push(entity);
        }
        onProgress('finding places', share);
    }

    const wayNodes = new Map([
        ...wanted.relation.flatMap(memberWayIds).map((id) => [id, []]),
        ...wanted.way.map(({ id, refs }) => [id, refs]),
    ]);
    await reread('way', 'tracing outlines', ({ id, refs }) => wayNodes.get(id)?.length === 0 && wayNodes.set(id, refs));

    const nodes = createNodeTable([...wayNodes.values()]);
    await reread('node', 'locating outlines', nodes.offer);

    const lineOf = (wayId) => wayNodes.get(wayId).map(nodes.pointOf);
    const feature = ({ type, id, tags }, lines) => ({ providerId: `osm:${type}/${id}`, tags, lines });
    for (const node of wanted.node) yield feature(node, [[{ lat: node.lat, lng: node.lon }]]);
    for (const way of wanted.way) yield feature(way, [lineOf(way.id)]);
    for (const relation of wanted.relation) yield feature(relation, memberWayIds(relation).map(lineOf));
}
