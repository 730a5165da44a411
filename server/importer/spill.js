// A spill is a folder through which one stage of an import hands its rows to the next, so that no thread holds them
// all. A row is some numbers and perhaps a line of text, filed under a partition. Any number of threads may write at
// once.
import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, mkdirSync, openSync, readSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addTo } from '../addTo.js';
import Column from './Column.js';

const FILE_BYTES = 16 * 2 ** 20;
const [MIN_BATCH_BYTES, MAX_BATCH_BYTES] = [2 ** 19, 8 * 2 ** 20];
const LEAST_BATCHES = 32;
const HASHED_PARTITIONS = 8191;
const NEWLINE = 0x0a;
const NUMBER_BYTES = Float64Array.BYTES_PER_ELEMENT;
// A file is its count of partitions, where each one's numbers and text start, all the numbers, and all the text.
const ENTRY_BYTES = 2 * Uint32Array.BYTES_PER_ELEMENT;

/** The partition for an integer key, where keys are too many to have one each. */
export const partitionOf = (key) => Math.abs(key) % HASHED_PARTITIONS;

const idleColumns = [];
const sorted = new Column();

/** The `numbers` of a writer's rows in the order of their partitions, and where each partition `starts`. */
function byPartition(rows, count) {
    const starts = new Uint32Array(count + 2);
    for (let at = 0; at < rows.length; at += 2 + rows[at + 1]) starts[rows[at] + 1] += rows[at + 1];
    for (let at = 0; at <= count; at++) starts[at + 1] += starts[at];
    sorted.reserve(starts[count]);
    const [numbers, ends] = [sorted.values.subarray(0, starts[count]), starts.slice()];
    for (let at = 0; at < rows.length;) {
        const partition = rows[at] | 0;
        const end = (at + 2 + rows[at + 1]) | 0;
        for (at += 2; at < end; at++) numbers[ends[partition]++] = rows[at];
    }
    return { starts, numbers };
}

export class SpillWriter {
    #folder;
    /** Each row's partition, its count of numbers, and those numbers. */
    #rows = idleColumns.pop() ?? new Column();
    #texts = new Map();
    #textLength = 0;
    #count = 0;

    constructor(...path) {
        this.#folder = join(...path);
    }

    add(partition, numbers, text) {
        const rows = this.#rows;
        rows.reserve(2 + numbers.length);
        const { values, length } = rows;
        values[length] = partition;
        values[length + 1] = numbers.length;
        for (let at = 0; at < numbers.length; at++) values[length + 2 + at] = numbers[at];
        rows.length += 2 + numbers.length;
        this.#count = Math.max(this.#count, partition + 1);
        if (text !== undefined) {
            addTo(this.#texts, partition, text);
            this.#textLength += text.length;
        }
        if (rows.length * NUMBER_BYTES + this.#textLength > FILE_BYTES) this.#flush();
    }

    #flush() {
        const { starts, numbers } = byPartition(this.#rows.view(), this.#count);
        const index = new Uint32Array(2 * (this.#count + 2)).fill(this.#count, 0, 2);
        const texts = [];
        let textAt = index.byteLength + numbers.byteLength;
        for (let at = 0; at <= this.#count; at++) {
            index[2 * at + 2] = index.byteLength + starts[at] * NUMBER_BYTES;
            index[2 * at + 3] = textAt;
            if (starts[at] === starts[at + 1] || !this.#texts.has(at)) continue;
            texts.push(Buffer.from(`${this.#texts.get(at).join('\n')}\n`));
            textAt += texts.at(-1).length;
        }
        mkdirSync(this.#folder, { recursive: true });
        const path = join(this.#folder, randomUUID());
        for (const piece of [index, numbers, Buffer.concat(texts)]) appendFileSync(path, piece);
        this.#texts.clear();
        this.#rows.length = this.#textLength = this.#count = 0;
    }

    close() {
        if (this.#count > 0) this.#flush();
        idleColumns.push(this.#rows);
    }
}

function* filesIn(folder, from, to) {
    mkdirSync(folder, { recursive: true });
    for (const name of readdirSync(folder)) {
        const file = openSync(join(folder, name));
        const read = (start, end) => {
            const bytes = Buffer.allocUnsafeSlow(end - start);
            readSync(file, bytes, { position: start });
            return bytes;
        };
        try {
            const last = Math.min(to, new Uint32Array(read(0, ENTRY_BYTES).buffer)[0]);
            if (from >= last) continue;
            yield { read, index: new Uint32Array(read((from + 1) * ENTRY_BYTES, (last + 2) * ENTRY_BYTES).buffer) };
        } finally {
            closeSync(file);
        }
    }
}

// Decoded together, one kanji would make every line a two-byte string, and all later work on them slower.
function linesOf(bytes) {
    const lines = [];
    for (let start = 0; start < bytes.length;) {
        const end = bytes[start] === NEWLINE ? start : bytes.indexOf(NEWLINE, start);
        lines.push(end === start ? '' : bytes.toString('utf8', start, end));
        start = end + 1;
    }
    return lines;
}

/** The rows of the partitions `from` up to `to`, in chunks of `{ numbers, texts }` that come in no set order. */
export function* readSpill(folder, { from, to = from + 1 }) {
    for (const { read, index } of filesIn(folder, from, to)) {
        if (index[0] === index.at(-2)) continue;
        yield {
            numbers: new Float64Array(read(index[0], index.at(-2)).buffer),
            texts: linesOf(read(index[1], index.at(-1))),
        };
    }
}

/** Calls `visit(numbers, text)` for each row of a spill whose rows all have a text and equally many numbers. */
export function eachRow(folder, range, visit) {
    for (const { numbers, texts } of readSpill(folder, range)) {
        const width = numbers.length / texts.length;
        for (let at = 0; at < texts.length; at++) {
            const row = new Array(width);
            for (let column = 0; column < width; column++) row[column] = numbers[at * width + column];
            visit(row, texts[at]);
        }
    }
}

/** Splits a spill into ranges of partitions that each fit in memory, the largest first so that threads end together. */
export function batchesOf(folder) {
    const sizes = new Float64Array(HASHED_PARTITIONS);
    for (const { index } of filesIn(folder, 0, Infinity)) {
        for (let at = 2; at < index.length; at += 2) {
            sizes[at / 2 - 1] += index[at] - index[at - 2] + index[at + 1] - index[at - 1];
        }
    }
    const most = Math.min(MAX_BATCH_BYTES, MIN_BATCH_BYTES + sizes.reduce((sum, size) => sum + size) / LEAST_BATCHES);
    const batches = [];
    sizes.forEach((size, partition) => {
        if (size === 0) return;
        const last = batches.at(-1);
        if (last?.size + size <= most) Object.assign(last, { to: partition + 1, size: last.size + size });
        else batches.push({ from: partition, to: partition + 1, size });
    });
    return batches.sort((a, b) => b.size - a.size);
}
