import Pbf from 'pbf';

// Field numbers from osmformat.proto.
const FIELDS = { strings: 1, group: 2, granularity: 17, dateGranularity: 18, latOffset: 19, lngOffset: 20 };
const NANODEGREES = 1e9;

/** An inflated block of an extract. Its parts are known by their positions, where 0 is a part that is not there. */
export default class Block extends Pbf {
    stringPositions = [];
    groupPositions = [];
    granularity = 100;
    dateGranularity = 1000;
    latOffset = 0;
    lngOffset = 0;

    constructor(bytes) {
        super(bytes);
        this.readFields((field) => {
            if (field === FIELDS.strings) this.listFields(this.pos, this.stringPositions);
            if (field === FIELDS.group) this.groupPositions.push(this.pos);
            if (field === FIELDS.granularity) this.granularity = this.readVarint();
            if (field === FIELDS.dateGranularity) this.dateGranularity = this.readVarint();
            if (field === FIELDS.latOffset) this.latOffset = this.readVarint(true);
            if (field === FIELDS.lngOffset) this.lngOffset = this.readVarint(true);
        });
        this.strings = new Array(this.stringPositions.length).fill(null);
    }

    /** As `readVarint`, and quicker for the many that take one byte. */
    readSmall() {
        return this.buf[this.pos] < 0x80 ? this.buf[this.pos++] : this.readVarint();
    }

    /** Moves into a message, a list or a string, and gives where it ends. */
    enter(position) {
        this.pos = position;
        return position && Math.min(this.readSmall() + this.pos, this.length);
    }

    /** Adds the position of each field of a message to a list. Gives the number of the last. */
    listFields(position, positions) {
        let tag = 0;
        for (const end = this.enter(position); this.pos < end; this.skip(tag)) {
            tag = this.readSmall();
            positions.push(this.pos);
        }
        return tag >> 3;
    }

    /** Moves to one field of a message, and gives its position. */
    find(position, field) {
        for (const end = this.enter(position); this.pos < end;) {
            const tag = this.readSmall();
            if (tag >> 3 === field) return this.pos;
            this.skip(tag);
        }
        return 0;
    }

    /** Puts a packed list in every `step`th of some integers, from `first` on. Gives where a next one would go. */
    readIntegers(position, integers, first, step) {
        const end = this.enter(position);
        const bytes = this.buf;
        let into = first;
        for (let at = this.pos; at < end; into += step) {
            let byte = bytes[at++];
            let integer = byte & 0x7f;
            for (let shift = 7; byte > 0x7f; shift += 7) integer |= ((byte = bytes[at++]) & 0x7f) << shift;
            integers[into] = integer;
        }
        this.pos = end;
        return into;
    }

    /**
     * Fills a tape with the running sums of a packed list of differences. They are most of an extract, and this loop
     * reads them twice as fast as a call to pbf for each.
     */
    readSums(position, tape) {
        const end = this.enter(position);
        const { numbers } = tape.clear().reserve(end - this.pos);
        const bytes = this.buf;
        let count = 0;
        for (let at = this.pos, sum = 0; at < end; count++) {
            const first = bytes[at++];
            // All but the lowest bit, which is the sign.
            let half = (first & 0x7f) >> 1;
            for (let byte = first, scale = 64; byte > 0x7f; scale *= 128) half += ((byte = bytes[at++]) & 0x7f) * scale;
            const odd = first & 1;
            numbers[count] = sum += half * (1 - 2 * odd) - odd;
        }
        tape.length = count;
        return tape;
    }

    stringSize(index) {
        return this.enter(this.stringPositions[index]) - this.pos;
    }

    string(index) {
        if (this.strings[index] !== null) return this.strings[index];
        const end = this.enter(this.stringPositions[index]);
        return (this.strings[index] = this.buf.toString('utf8', this.pos, end));
    }

    /** Copies a string without decoding it, and gives where the copy ends. A space takes the place of any null. */
    copyString(index, target, start) {
        const end = this.enter(this.stringPositions[index]);
        const bytes = this.buf;
        let into = start;
        for (let at = this.pos; at < end; at++) target[into++] = bytes[at] || 0x20;
        return into;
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
