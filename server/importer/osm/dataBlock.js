// General parsers build an object for every node and way, which takes several times the CPU. This notes where each field
// lies, and decodes only what is asked for. Field numbers are from osmformat.proto.
import Pbf from 'pbf';

export const [NODE, WAY, RELATION] = [0, 1, 2];
export const TYPE_NAMES = ['node', 'way', 'relation'];

const BLOCK = { strings: 1, group: 2, granularity: 17, dateGranularity: 18, latOffset: 19, lngOffset: 20 };
const GROUP_TYPES = { 1: NODE, 3: WAY, 4: RELATION };
const DENSE_GROUP = 2;
const [ID, KEYS, VALUES, INFO, DENSE_INFO] = [1, 2, 3, 4, 5];
const [LAT, LNG, KEYS_AND_VALUES] = [8, 9, 10];
const [NODE_IDS, MEMBER_IDS, MEMBER_TYPES] = [8, 9, 10];
const FIELD_COUNT = 11;
const TIMESTAMP = 2;
const NANODEGREES = 1e9;
// OpenStreetMap allows 255 characters. Only a hand-made file has more.
const MAX_VALUE_LENGTH = 300;

class Block {
    stringPositions = [];
    groupPositions = [];
    granularity = 100;
    dateGranularity = 1000;
    latOffset = 0;
    lngOffset = 0;

    constructor(bytes, wantedKeys) {
        this.pbf = new Pbf(bytes);
        this.pbf.readFields((field, _, pbf) => {
            if (field === BLOCK.strings) pbf.readMessage(() => this.stringPositions.push(pbf.pos));
            if (field === BLOCK.group) this.groupPositions.push(pbf.pos);
            if (field === BLOCK.granularity) this.granularity = pbf.readVarint();
            if (field === BLOCK.dateGranularity) this.dateGranularity = pbf.readVarint();
            if (field === BLOCK.latOffset) this.latOffset = pbf.readVarint(true);
            if (field === BLOCK.lngOffset) this.lngOffset = pbf.readVarint(true);
        });
        this.strings = new Array(this.stringPositions.length);
        this.verdicts = new Int8Array(this.strings.length);
        this.wantedKeys = wantedKeys;
    }

    at(position) {
        this.pbf.pos = position;
        return this.pbf;
    }

    /** The position of each field of a message, with 0 for one that it lacks. */
    fieldsAt(position) {
        const fields = new Array(FIELD_COUNT).fill(0);
        return position ? this.at(position).readMessage((field, _, pbf) => (fields[field] = pbf.pos), fields) : fields;
    }

    integersAt(position) {
        const values = [];
        if (!position) return values;
        const pbf = this.at(position);
        for (const end = pbf.readVarint() + pbf.pos; pbf.pos < end;) values.push(pbf.readVarint());
        return values;
    }

    /** The running sums of a list of differences, each as `(offset + scale × sum) / unit`. */
    sumsAt(position, offset = 0, scale = 1, unit = 1) {
        const values = [];
        if (!position) return values;
        const pbf = this.at(position);
        for (let sum = 0, end = pbf.readVarint() + pbf.pos; pbf.pos < end;) {
            sum += pbf.readSVarint();
            values.push((offset + scale * sum) / unit);
        }
        return values;
    }

    string(index) {
        if (this.strings[index] === undefined) {
            const pbf = this.at(this.stringPositions[index]);
            const length = pbf.readVarint();
            this.strings[index] = pbf.buf.toString('utf8', pbf.pos, pbf.pos + length);
        }
        return this.strings[index];
    }

    isWanted(key) {
        return (this.verdicts[key] ||= this.wantedKeys.has(this.string(key)) ? 1 : -1) > 0;
    }

    addTag(tags, key, value) {
        if (this.string(value).length <= MAX_VALUE_LENGTH) tags[this.string(key)] = this.string(value);
    }
}

function denseGroup(block, fields) {
    const ids = block.sumsAt(fields[ID]);
    // Keys and values alternate, and a 0 ends each node's share.
    const pairs = block.integersAt(fields[KEYS_AND_VALUES]);
    let edits;
    return {
        type: NODE,
        ids,
        lats: block.sumsAt(fields[LAT], block.latOffset, block.granularity, NANODEGREES),
        lngs: block.sumsAt(fields[LNG], block.lngOffset, block.granularity, NANODEGREES),
        editSecondsAt(at) {
            edits ??= block.sumsAt(block.fieldsAt(fields[DENSE_INFO])[TIMESTAMP], 0, block.dateGranularity, 1000);
            return edits[at] ?? 0;
        },
        eachWanted(visit) {
            for (let at = 0, next = 0; next < pairs.length; at++, next++) {
                const start = next;
                let isWanted = false;
                for (; pairs[next]; next += 2) isWanted ||= block.isWanted(pairs[next]);
                if (!isWanted) continue;
                const tags = Object.create(null);
                for (let pair = start; pair < next; pair += 2) block.addTag(tags, pairs[pair], pairs[pair + 1]);
                visit(at, tags);
            }
        },
    };
}

function listedGroup(block, type, entities) {
    const degrees = (field, offset) =>
        entities.map((fields) => (offset + block.granularity * block.at(fields[field]).readSVarint()) / NANODEGREES);
    return {
        type,
        ids: entities.map((fields) =>
            type === NODE ? block.at(fields[ID]).readSVarint() : block.at(fields[ID]).readVarint(true),
        ),
        lats: type === NODE && degrees(LAT, block.latOffset),
        lngs: type === NODE && degrees(LNG, block.lngOffset),
        editSecondsAt(at) {
            const position = block.fieldsAt(entities[at][INFO])[TIMESTAMP];
            return position && (block.at(position).readVarint() * block.dateGranularity) / 1000;
        },
        eachWanted(visit) {
            entities.forEach((fields, at) => {
                const keys = block.integersAt(fields[KEYS]);
                if (!keys.some((key) => block.isWanted(key))) return;
                const tags = Object.create(null);
                block.integersAt(fields[VALUES]).forEach((value, pair) => block.addTag(tags, keys[pair], value));
                visit(at, tags);
            });
        },
        partIdsAt(at) {
            if (type === WAY) return block.sumsAt(entities[at][NODE_IDS]);
            const types = block.integersAt(entities[at][MEMBER_TYPES]);
            return block.sumsAt(entities[at][MEMBER_IDS]).filter((_, member) => types[member] === WAY);
        },
    };
}

/**
 * An inflated block's groups. Each has a `type`, its entities' `ids`, and `editSecondsAt(at)`. `eachWanted(visit)` calls
 * `visit(at, tags)` for those with one of `wantedKeys`. Nodes have `lats` and `lngs`, and the others `partIdsAt(at)`: a
 * way's nodes, or a relation's ways.
 */
export function groupsIn(bytes, wantedKeys = new Set()) {
    const block = new Block(bytes, wantedKeys);
    const groups = block.groupPositions.map((position) => {
        const entities = [];
        let kind;
        block.at(position).readMessage((field, _, pbf) => {
            kind = field;
            entities.push(block.fieldsAt(pbf.pos));
        });
        if (kind === DENSE_GROUP) return denseGroup(block, entities[0]);
        return kind in GROUP_TYPES && listedGroup(block, GROUP_TYPES[kind], entities);
    });
    return groups.filter((group) => group && group.ids.length > 0);
}
