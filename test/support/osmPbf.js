import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

// Field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF specification.
const MEMBER_TYPES = ['node', 'way', 'relation'];
const UNITS_PER_DEGREE = 1e7;

const secondsOf = (date) => (date ? Date.parse(date) / 1000 : 0);
const deltas = (numbers) => numbers.map((number, at) => number - (numbers[at - 1] ?? 0));

export function message(write) {
    const pbf = new Pbf();
    write(pbf);
    return pbf.finish();
}

export function frame(type, content) {
    const blob = message((pbf) => {
        pbf.writeVarintField(2, content.length);
        pbf.writeBytesField(3, deflateSync(content));
    });
    const header = message((pbf) => {
        pbf.writeStringField(1, type);
        pbf.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);
    length.writeUInt32BE(header.length);
    return Buffer.concat([length, header, blob]);
}

function denseNodes(nodes, stringId) {
    const units = (axis) => deltas(nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE)));
    const keysAndValues = nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(stringId), 0]);
    return message((pbf) => {
        pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
        pbf.writeBytesField(
            5,
            message((info) => info.writePackedSVarint(2, deltas(nodes.map(({ edited }) => secondsOf(edited))))),
        );
        pbf.writePackedSVarint(8, units('lat'));
        pbf.writePackedSVarint(9, units('lng'));
        pbf.writePackedVarint(10, keysAndValues);
    });
}

function wayOrRelation({ id, tags = {}, refs, members }, stringId) {
    return message((pbf) => {
        pbf.writeVarintField(1, id);
        pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
        pbf.writePackedVarint(3, Object.values(tags).map(stringId));
        if (refs) return pbf.writePackedSVarint(8, deltas(refs));
        const roles = members.map(({ role = 'outer' }) => stringId(role));
        const types = members.map(({ type }) => MEMBER_TYPES.indexOf(type));
        pbf.writePackedVarint(8, roles);
        pbf.writePackedSVarint(9, deltas(members.map((member) => member.id)));
        pbf.writePackedVarint(10, types);
    });
}

function dataBlock(entities) {
    const strings = new Map();
    const stringId = (text) => strings.get(text) ?? strings.set(text, strings.size + 1).size;
    const group = message((pbf) => {
        if (entities[0].type === 'node') return pbf.writeBytesField(2, denseNodes(entities, stringId));
        for (const entity of entities) pbf.writeBytesField(entity.refs ? 3 : 4, wayOrRelation(entity, stringId));
    });
    const stringTable = message((pbf) => ['', ...strings.keys()].forEach((text) => pbf.writeStringField(1, text)));
    return message((pbf) => {
        pbf.writeBytesField(1, stringTable);
        pbf.writeBytesField(2, group);
    });
}

/** The bytes of an .osm.pbf file that holds these nodes, ways and relations, each type in blocks of its own. */
export function encodeOsmPbf(entities, { typeOrder = MEMBER_TYPES, features = [], blockSize = 8000, date } = {}) {
    const header = message((pbf) => {
        ['OsmSchema-V0.6', 'DenseNodes', ...features].forEach((need) => pbf.writeStringField(4, need));
        if (date) pbf.writeVarintField(32, secondsOf(date));
    });
    const blocks = [frame('OSMHeader', header)];
    for (const group of typeOrder.map((type) => entities.filter((entity) => entity.type === type))) {
        for (let at = 0; at < group.length; at += blockSize) {
            blocks.push(frame('OSMData', dataBlock(group.slice(at, at + blockSize))));
        }
    }
    return Buffer.concat(blocks);
}
