import Pbf from 'pbf';

// Field numbers from osmformat.proto.
const FIELDS = { strings: 1, group: 2, granularity: 17, dateGranularity: 18, latOffset: 19, lngOffset: 20 };
const NANODEGREES = 1e9;

/** No message of a block has a field number this high. */
export const FIELD_COUNT = 11;

/**
 * Most of an extract is packed integers, and this loop reads them twice as fast as a call to pbf for each. Gives the
 * count.
 */
function unpack(bytes, start, end, values, isDifferences) {
    let count = 0;
    let sum = 0;
    for (let at = start; at < end; count++) {
        const first = bytes[at++];
        // All but the lowest bit, which in a difference is its sign.
        let half = (first & 0x7f) >> 1;
        for (let byte = first, scale = 64; byte > 0x7f; scale *= 128) half += ((byte = bytes[at++]) & 0x7f) * scale;
        const odd = first & 1;
        values[count] = isDifferences ? (sum += half * (1 - 2 * odd) - odd) : 2 * half + odd;
    }
    return count;
}

/** An inflated block of an extract. Its parts are known by their positions, where 0 is a part that is not there. */
export default class Block {
    stringPositions = [];
    groupPositions = [];
    granularity = 100;
    dateGranularity = 1000;
    latOffset = 0;
    lngOffset = 0;

    constructor(bytes) {
        this.pbf = new Pbf(bytes);
        this.pbf.readFields((field, _, pbf) => {
            if (field === FIELDS.strings) this.eachField(pbf.pos, (_, position) => this.stringPositions.push(position));
            if (field === FIELDS.group) this.groupPositions.push(pbf.pos);
            if (field === FIELDS.granularity) this.granularity = pbf.readVarint();
            if (field === FIELDS.dateGranularity) this.dateGranularity = pbf.readVarint();
            if (field === FIELDS.latOffset) this.latOffset = pbf.readVarint(true);
            if (field === FIELDS.lngOffset) this.lngOffset = pbf.readVarint(true);
        });
        this.strings = new Array(this.stringPositions.length).fill(null);
    }

    at(position) {
        this.pbf.pos = position;
        return this.pbf;
    }

    /** Calls `visit(field, position)` for each field of a message. */
    eachField(position, visit) {
        const pbf = this.at(position);
        for (const end = position && Math.min(pbf.readVarint() + pbf.pos, pbf.length); pbf.pos < end;) {
            const tag = pbf.readVarint();
            const start = pbf.pos;
            visit(tag >> 3, start);
            this.at(start).skip(tag);
        }
    }

    /** Adds the position of each of a message's fields to a column. */
    readFields(position, column) {
        column.reserve(FIELD_COUNT);
        const { values, length } = column;
        for (let field = 0; field < FIELD_COUNT; field++) values[length + field] = 0;
        const pbf = this.at(position);
        for (const end = pbf.readVarint() + pbf.pos; pbf.pos < end;) {
            const tag = pbf.readVarint();
            if (tag >> 3 < FIELD_COUNT) values[length + (tag >> 3)] = pbf.pos;
            pbf.skip(tag);
        }
        column.length += FIELD_COUNT;
    }

    /** Puts a packed list in a column: as it is, or as the running sums of its differences. */
    readList(position, column, isDifferences) {
        const pbf = this.at(position);
        const size = position && pbf.readVarint();
        column.length = 0;
        column.reserve(size);
        column.length = unpack(pbf.buf, pbf.pos, pbf.pos + size, column.values, isDifferences);
        return column;
    }

    stringBytes(index) {
        return this.at(this.stringPositions[index]).readVarint();
    }

    string(index) {
        if (this.strings[index] !== null) return this.strings[index];
        const size = this.stringBytes(index);
        return (this.strings[index] = this.pbf.buf.toString('utf8', this.pbf.pos, this.pbf.pos + size));
    }

    latitude(units) {
        return (this.latOffset + this.granularity * units) / NANODEGREES;
    }

    longitude(units) {
        return (this.lngOffset + this.granularity * units) / NANODEGREES;
    }

    seconds(units) {
        return (units * this.dateGranularity) / 1000;
    }
}
