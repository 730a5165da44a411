export const NUMBER_BYTES = Float64Array.BYTES_PER_ELEMENT;

const FIRST_NUMBERS = 2 ** 13;
const MOST_KEPT_BYTES = 20 * 2 ** 20;
const MOST_BYTES_A_CHARACTER = 3;

const numbersFor = (size) => (size + NUMBER_BYTES - 1) >> 3;
const textIn = (bytes, start, end) => bytes.toString('utf8', start, end);

/**
 * Numbers, and parts that are lists or texts, to be read back in the order that they were pushed. A part starts with
 * its size in bytes. A tape's memory is used again and again, since fresh memory costs an import more than filling it.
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

    /** The list can be the numbers of another tape, whatever they hold. */
    pushList(list) {
        this.push(list.length * NUMBER_BYTES).reserve(list.length);
        this.numbers.set(list, this.length);
        this.length += list.length;
        return this;
    }

    /** Pushes the part that `write(bytes, start)` lays down, which is at most `room` bytes. It gives where that ends. */
    pushBytes(room, write) {
        const start = (this.reserve(1 + numbersFor(room)).length + 1) * NUMBER_BYTES;
        const size = write(this.bytes, start) - start;
        this.push(size).length += numbersFor(size);
        return this;
    }

    pushText(text) {
        return this.pushBytes(MOST_BYTES_A_CHARACTER * text.length, (bytes, at) => at + bytes.write(text, at));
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

    /** Moves past a part, and gives where its contents start. */
    skipPart() {
        const start = this.position + 1;
        this.position = start + numbersFor(this.numbers[start - 1]);
        return start;
    }

    nextList() {
        return this.numbers.subarray(this.skipPart(), this.position);
    }

    /** What `read(bytes, start, end)` makes of the next part. */
    nextBytes(read) {
        const size = this.numbers[this.position] | 0;
        const start = this.skipPart() * NUMBER_BYTES;
        return read(this.bytes, start, start + size);
    }

    nextText() {
        return this.nextBytes(textIn);
    }
}

let tapes = [];
let lentCount = 0;

/** An empty tape, which is the borrower's until its task ends. */
export const borrowTape = () => (tapes[lentCount++] ??= new Tape()).clear();

/** The next task gets the same tapes, other than any that have grown too large to hold on to. */
export function takeTapesBack() {
    tapes = tapes.map((tape) => (tape?.bytes.length <= MOST_KEPT_BYTES ? tape : undefined));
    lentCount = 0;
}
