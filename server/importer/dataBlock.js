import Pbf from 'pbf';

// Field numbers from osmformat.proto. General parsers build an object for every node and way, which takes several
// times the CPU and memory. This reads tags only where there is a name, and a way's nodes only on request.
const BLOCK = { strings: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 };
const ENTITY = { id: 1, keys: 2, values: 3 };
const NODE = { lat: 8, lng: 9, keysAndValues: 10 };
const WAY = { nodeIds: 8 };
const RELATION = { memberIds: 9, memberTypes: 10 };
const GROUP_READERS = { 1: readNode, 2: readDenseNodes, 3: readWay, 4: readRelation };

const WAY_MEMBER = 1;
const DEFAULT_GRANULARITY = 100;
const NANODEGREES = 1e9;

// A message is first read as the position of each field, so that what nobody asks for is never decoded.
function notePosition(field, positions, pbf) {
    positions[field] = pbf.pos;
}

function cursorAt({ bytes }, position) {
    const pbf = new Pbf(bytes);
    pbf.pos = position;
    return pbf;
}

function packedAt(block, position, readNext = (pbf) => pbf.readVarint()) {
    const values = [];
    if (position === undefined) return values;
    const pbf = cursorAt(block, position);
    const end = pbf.readVarint() + pbf.pos;
    while (pbf.pos < end) values.push(readNext(pbf));
    return values;
}

function deltasAt(block, position) {
    let sum = 0;
    return packedAt(block, position, (pbf) => (sum += pbf.readSVarint()));
}

function stringAt(block, index) {
    return (block.strings[index] ??= cursorAt(block, block.stringPositions[index]).readString());
}

function tagsIfNamed(block, keys, readValues) {
    if (!keys.some((key) => stringAt(block, key) === 'name')) return undefined;
    return Object.fromEntries(readValues().map((value, at) => [stringAt(block, keys[at]), stringAt(block, value)]));
}

function entityTags(block, fields) {
    return tagsIfNamed(block, packedAt(block, fields[ENTITY.keys]), () => packedAt(block, fields[ENTITY.values]));
}

function visitNode({ visitor, granularity, latOffset, lngOffset }, id, lat, lng, tags) {
    visitor.node(
        id,
        (latOffset + granularity * lat) / NANODEGREES,
        (lngOffset + granularity * lng) / NANODEGREES,
        tags,
    );
}

function readNode(block, fields) {
    const [id, lat, lng] = [ENTITY.id, NODE.lat, NODE.lng].map((field) => cursorAt(block, fields[field]).readSVarint());
    visitNode(block, id, lat, lng, entityTags(block, fields));
}

function readDenseNodes(block, fields) {
    const [ids, lats, lngs] = [ENTITY.id, NODE.lat, NODE.lng].map((field) => deltasAt(block, fields[field]));
    // Keys and values alternate, and a 0 ends each node's share.
    const pairs = packedAt(block, fields[NODE.keysAndValues]);
    let next = 0;

    function readTags() {
        const [keys, values] = [[], []];
        while (pairs[next]) {
            keys.push(pairs[next++]);
            values.push(pairs[next++]);
        }
        return tagsIfNamed(block, keys, () => values);
    }

    for (let at = 0; at < ids.length; at++, next++) {
        visitNode(block, ids[at], lats[at], lngs[at], pairs[next] ? readTags() : undefined);
    }
}

const idOf = (block, fields) => cursorAt(block, fields[ENTITY.id]).readVarint(true);

function readWay(block, fields) {
    block.visitor.way(idOf(block, fields), entityTags(block, fields), () => deltasAt(block, fields[WAY.nodeIds]));
}

function readRelation(block, fields) {
    block.visitor.relation(idOf(block, fields), entityTags(block, fields), () => {
        const types = packedAt(block, fields[RELATION.memberTypes]);
        return deltasAt(block, fields[RELATION.memberIds]).filter((_, at) => types[at] === WAY_MEMBER);
    });
}

function readBlockField(field, block, pbf) {
    if (field === BLOCK.strings) pbf.readMessage(() => block.stringPositions.push(pbf.pos));
    if (field === BLOCK.group) block.groupPositions.push(pbf.pos);
    if (field === BLOCK.granularity) block.granularity = pbf.readVarint();
    if (field === BLOCK.latOffset) block.latOffset = pbf.readVarint(true);
    if (field === BLOCK.lngOffset) block.lngOffset = pbf.readVarint(true);
}

/**
 * Hands an inflated block's groups, last first, to `visitor.node(id, lat, lng, tags)`, `way(id, tags, readNodeIds)` and
 * `relation(id, tags, readWayIds)`. `tags` is undefined for whatever has no name.
 */
export function visitBlock(bytes, visitor) {
    const block = {
        bytes,
        visitor,
        strings: [],
        stringPositions: [],
        groupPositions: [],
        granularity: DEFAULT_GRANULARITY,
        latOffset: 0,
        lngOffset: 0,
    };
    new Pbf(bytes).readFields(readBlockField, block);
    block.strings.length = block.stringPositions.length;
    for (const position of block.groupPositions.reverse()) {
        cursorAt(block, position).readMessage((field, _, pbf) =>
            GROUP_READERS[field]?.(block, pbf.readMessage(notePosition, [])),
        );
    }
}
