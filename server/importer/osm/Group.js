// General parsers build an object for every node and way, which takes several times the CPU. A group keeps its entities
// in columns, and decodes only what is asked for. Field numbers are from osmformat.proto.
import Column from '../Column.js';
import Block, { FIELD_COUNT } from './Block.js';

export const [NODE, WAY, RELATION] = [0, 1, 2];
export const TYPE_NAMES = ['node', 'way', 'relation'];

const DENSE_NODES = 2;
const TYPES_BY_FIELD = { 1: NODE, [DENSE_NODES]: NODE, 3: WAY, 4: RELATION };
const [ID, KEYS, VALUES, INFO, DENSE_INFO] = [1, 2, 3, 4, 5];
const [LAT, LNG, KEYS_AND_VALUES] = [8, 9, 10];
const [NODE_IDS, MEMBER_IDS, MEMBER_TYPES] = [8, 9, 10];
const TIMESTAMP = 2;

const [fields, ids, lats, lngs, edits, pairs, keys, values] = Array.from({ length: 8 }, () => new Column());
const fieldOf = (at, field) => fields.values[at * FIELD_COUNT + field] | 0;

/** Entities of one `type`. Groups share their memory, so each is good only until the next is made. */
class Group {
    #isDense = false;
    type = NODE;

    constructor(block, position) {
        this.block = block;
        for (const column of [fields, ids, lats, lngs, edits, pairs]) column.length = 0;
        block.eachField(position, (field, start) => {
            if (!(field in TYPES_BY_FIELD)) return;
            this.type = TYPES_BY_FIELD[field];
            this.#isDense = field === DENSE_NODES;
            block.readFields(start, fields);
        });
        if (this.#isDense) this.#readDense();
        else for (let at = 0; at < fields.length / FIELD_COUNT; at++) this.#readEntity(at);

        this.ids = ids.view();
        /** The block's index for each key and its value in turn. A 0 ends each entity's share. */
        this.pairs = pairs.view();
    }

    #readDense() {
        this.block.readList(fieldOf(0, ID), ids, true);
        this.block.readList(fieldOf(0, LAT), lats, true);
        this.block.readList(fieldOf(0, LNG), lngs, true);
        this.block.readList(fieldOf(0, KEYS_AND_VALUES), pairs, false);
    }

    #readEntity(at) {
        const { block } = this;
        if (this.type === NODE) {
            ids.push(block.at(fieldOf(at, ID)).readSVarint());
            lats.push(block.at(fieldOf(at, LAT)).readSVarint());
            lngs.push(block.at(fieldOf(at, LNG)).readSVarint());
        } else ids.push(block.at(fieldOf(at, ID)).readVarint(true));

        block.readList(fieldOf(at, KEYS), keys, false);
        block.readList(fieldOf(at, VALUES), values, false);
        for (let tag = 0; tag < keys.length; tag++) {
            pairs.push(keys.values[tag]);
            pairs.push(values.values[tag]);
        }
        pairs.push(0);
    }

    latAt(at) {
        return this.block.latitude(lats.values[at]);
    }

    lngAt(at) {
        return this.block.longitude(lngs.values[at]);
    }

    /** A way's nodes, or a relation's ways. */
    partIdsAt(at) {
        const partIds = this.block
            .readList(fieldOf(at, this.type === WAY ? NODE_IDS : MEMBER_IDS), values, true)
            .view();
        if (this.type === WAY) return partIds;
        const types = this.block.readList(fieldOf(at, MEMBER_TYPES), keys, false);
        return partIds.filter((_, member) => types.values[member] === WAY);
    }

    /** 0 where the extract has no dates. */
    editSecondsAt(at) {
        const { block } = this;
        if (this.#isDense && edits.length > 0) return block.seconds(edits.values[at]);
        let units = 0;
        block.eachField(this.#isDense ? fieldOf(0, DENSE_INFO) : fieldOf(at, INFO), (field, start) => {
            if (field !== TIMESTAMP) return;
            units = this.#isDense ? block.readList(start, edits, true).values[at] : block.at(start).readVarint();
        });
        return block.seconds(units);
    }

    latestEditSeconds() {
        let latest = 0;
        if (this.#isDense) {
            this.editSecondsAt(0);
            for (let at = 0; at < edits.length; at++) if (edits.values[at] > latest) latest = edits.values[at];
            return this.block.seconds(latest);
        }
        for (let at = 0; at < ids.length; at++) latest = Math.max(latest, this.editSecondsAt(at));
        return latest;
    }
}

/** An inflated block's groups, last first. */
export function* groupsIn(bytes) {
    const block = new Block(bytes);
    for (const position of block.groupPositions.reverse()) {
        const group = new Group(block, position);
        if (group.ids.length > 0) yield group;
    }
}
