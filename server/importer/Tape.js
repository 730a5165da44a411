export const NUMBER_BYTES = Float64Array.BYTES_PER_ELEMENT;

const FIRST_NUMBERS = 2 ** 13;
const MOST_KEPT_BYTES = 20 * 2 ** 20;
const MOST_BYTES_A_CHARACTER = 3;

const numbersFor = (size) => (size + NUMBER_BYTES - 1) >> 3;

/**
 * Numbers, lists and texts, which are read back in the order that they were pushed. Its memory is used again and again,
 * since fresh memory costs an import more than filling it.
 */
export default class Tape {
    /** How many numbers it holds, and how many have been read. */
    length = 0;
    position = 0;

    constructor() {
        this.#view(new Float64Array(FIRST_NUMBERS));
    }

    #view(numbers) {
        this.numbers = numbers;
        this.integers = new Int32Array(numbers.buffer);
        this.bytes = Buffer.from(numbers.buffer);
    }

    #grow(count) {
        const larger = new Float64Array(2 * (this.length + count));
        larger.set(this.view());
        this.#view(larger);
    }

    /** Makes room for `count` more numbers. */
    reserve(count) {
        if (this.length + count > this.numbers.length) this.#grow(count);
        return this;
    }

    clear() {
        this.length = this.position = 0;
        return this;
    }

    /** Its numbers, until it is next changed. */
    view() {
        return this.numbers.subarray(0, this.length);
    }

    push(number) {
        this.reserve(1).numbers[this.length++] = number;
        return this;
    }

    /** The list can be the `view` of another tape, whatever that holds. */
    pushList(list) {
        this.push(list.length).reserve(list.length).numbers.set(list, this.length);
        this.length += list.length;
        return this;
    }

    /** As `pushList`, for part of a list. */
    pushSlice(list, start, end) {
        const { numbers, length } = this.push(end - start).reserve(end - start);
        for (let at = start; at < end; at++) numbers[length + at - start] = list[at];
        this.length += end - start;
        return this;
    }

    /** Pushes the text that `write(bytes, start)` lays down, which is at most `room` bytes. It gives where that ends. */
    pushWritten(room, write) {
        const start = (this.reserve(1 + numbersFor(room)).length + 1) * NUMBER_BYTES;
        const size = write(this.bytes, start) - start;
        this.push(size).length += numbersFor(size);
        return this;
    }

    pushText(text) {
        return this.pushWritten(MOST_BYTES_A_CHARACTER * text.length, (bytes, at) => at + bytes.write(text, at));
    }

    seek(position) {
        this.position = position;
        return this;
    }

    next() {
        return this.numbers[this.position++];
    }

    /** For a count or an index, which V8 then keeps off the heap. */
    nextInteger() {
        return this.numbers[this.position++] | 0;
    }

    /** Moves past a list, and gives where its numbers start. */
    skipList() {
        const count = this.nextInteger();
        return (this.position += count) - count;
    }

    nextList() {
        return this.numbers.subarray(this.skipList(), this.position);
    }

    /** What `read(bytes, start, end)` makes of the next text. */
    nextWritten(read) {
        const size = this.nextInteger();
        const start = this.position * NUMBER_BYTES;
        this.position += numbersFor(size);
        return read(this.bytes, start, start + size);
    }

    nextText() {
        return this.nextWritten((bytes, start, end) => bytes.toString('utf8', start, end));
    }
}

let tapes = [];
let lentCount = 0;

/** An empty tape, which is the borrower's until its task ends or awaits. */
export const borrowTape = () => (tapes[lentCount++] ??= new Tape()).clear();

/** The next task gets the same tapes, other than any that have grown too large to hold on to. */
export function takeTapesBack() {
    tapes = tapes.map((tape) => (tape?.bytes.length <= MOST_KEPT_BYTES ? tape : undefined));
    lentCount = 0;
}
