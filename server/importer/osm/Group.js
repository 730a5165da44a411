// General parsers build an object for every node and way, which takes several times the CPU. A group keeps its entities
// in columns, and decodes only what is asked for. Field numbers are from osmformat.proto.
import Tape from '../Tape.js';
import Block from './Block.js';

export const [NODE, WAY, RELATION] = [0, 1, 2];
export const TYPE_NAMES = ['node', 'way', 'relation'];

const DENSE_NODES = 2;
const TYPES_BY_FIELD = { 1: NODE, 3: WAY, 4: RELATION };
const [ID, KEYS, VALUES, INFO, DENSE_INFO] = [1, 2, 3, 4, 5];
const [LAT, LNG, KEYS_AND_VALUES] = [8, 9, 10];
const [NODE_IDS, MEMBER_IDS, MEMBER_TYPES] = [8, 9, 10];
const TIMESTAMP = 2;

const [ids, lats, lngs, edits, pairs, parts, types] = Array.from({ length: 7 }, () => new Tape());

function greatestOn({ numbers, length }) {
    let greatest = 0;
    for (let at = 0; at < length; at++) if (numbers[at] > greatest) greatest = numbers[at];
    return greatest;
}

/** Entities of one `type`. Groups share their memory, so each is good only until the next is made. */
class Group {
    #positions = [];
    #isDense;

    constructor(block, position) {
        for (const tape of [ids, lats, lngs, edits]) tape.clear();
        const field = block.listFields(position, this.#positions);
        this.block = block;
        this.type = TYPES_BY_FIELD[field] ?? NODE;
        this.#isDense = field === DENSE_NODES;
        /** Up to `pairsEnd`, the block's index for each key and its value in turn. A 0 ends each entity's share. */
        this.pairs = pairs.reserve(block.length).integers;
        this.pairsEnd = 0;

        if (this.#isDense) this.#readDense();
        else if (field in TYPES_BY_FIELD) for (const entity of this.#positions) this.#readEntity(entity);
        this.ids = ids.view();
    }

    #find(at, field) {
        return this.block.find(this.#positions[at], field);
    }

    #readDense() {
        const { block } = this;
        block.readSums(this.#find(0, ID), ids);
        block.readSums(this.#find(0, LAT), lats);
        block.readSums(this.#find(0, LNG), lngs);
        block.readSums(block.find(this.#find(0, DENSE_INFO), TIMESTAMP), edits);
        this.pairsEnd = block.readIntegers(this.#find(0, KEYS_AND_VALUES), this.pairs, 0, 1);
    }

    #readEntity(position) {
        const { block, pairs, pairsEnd: start } = this;
        const isNode = this.type === NODE;
        let info = 0;
        for (const end = block.enter(position); block.pos < end;) {
            const tag = block.readSmall();
            const field = tag >> 3;
            if (field === INFO) info = block.pos;
            if (field === ID) ids.push(isNode ? block.readSVarint() : block.readVarint(true));
            else if (field === KEYS) this.pairsEnd = block.readIntegers(block.pos, pairs, start, 2);
            else if (field === VALUES) block.readIntegers(block.pos, pairs, start + 1, 2);
            else if (isNode && field === LAT) lats.push(block.readSVarint());
            else if (isNode && field === LNG) lngs.push(block.readSVarint());
            else block.skip(tag);
        }
        pairs[this.pairsEnd++] = 0;
        const timestamp = block.find(info, TIMESTAMP);
        edits.push(timestamp && block.readVarint());
    }

    latAt(at) {
        return this.block.latitude(lats.numbers[at]);
    }

    lngAt(at) {
        return this.block.longitude(lngs.numbers[at]);
    }

    /** A tape of a way's nodes. */
    nodeIdsAt(at) {
        return this.block.readSums(this.#find(at, NODE_IDS), parts);
    }

    /** A relation's ways. */
    wayIdsAt(at) {
        const memberIds = this.block.readSums(this.#find(at, MEMBER_IDS), parts).view();
        const { integers } = types.reserve(memberIds.length);
        this.block.readIntegers(this.#find(at, MEMBER_TYPES), integers, 0, 1);
        return memberIds.filter((_, member) => integers[member] === WAY);
    }

    /** 0 where the extract has no dates. */
    editSecondsAt(at) {
        return at < edits.length ? this.block.seconds(edits.numbers[at]) : 0;
    }

    latestEditSeconds() {
        return this.block.seconds(greatestOn(edits));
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
