/** A list of numbers whose memory is used again and again, since fresh memory costs an import more than filling it. */
export default class Column {
    values = new Float64Array(2 ** 13);
    length = 0;

    /** Makes room for `count` more. */
    reserve(count) {
        if (this.length + count <= this.values.length) return;
        const larger = new Float64Array(2 * (this.length + count));
        larger.set(this.values);
        this.values = larger;
    }

    push(value) {
        this.reserve(1);
        this.values[this.length++] = value;
    }

    /** Its numbers, until it is next changed. */
    view() {
        return this.values.subarray(0, this.length);
    }
}
