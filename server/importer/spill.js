// A spill is a folder through which one stage of an import hands its rows to the next, so that no thread holds them
// all. A row is whatever is pushed on a tape, filed under a partition. Any number of threads may write at once.
import { randomUUID } from 'node:crypto';
import { closeSync, mkdirSync, openSync, readSync, readdirSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addTo } from '../addTo.js';
import Tape, { NUMBER_BYTES, borrowTape } from './Tape.js';

const FILE_NUMBERS = (16 * 2 ** 20) / NUMBER_BYTES;
const [MIN_BATCH_BYTES, MAX_BATCH_BYTES] = [2 ** 19, 8 * 2 ** 20];
const LEAST_BATCHES = 48;
const HASHED_PARTITIONS = 8191;

/** The partition for an integer key, where keys are too many to have one each. */
export const partitionOf = (key) => (key >>> 0) % HASHED_PARTITIONS;

// A file is a tape: a list of where each partition starts and the last one ends, and then their rows.
const [file, index] = [new Tape(), new Tape()];

export class SpillWriter {
    #folder;
    #rows = borrowTape();
    /** For each stretch of rows that share a partition, where it starts and that partition. */
    #stretches = borrowTape();
    #partition = -1;
    #count = 0;

    constructor(...path) {
        this.#folder = join(...path);
    }

    /** The tape on which to push one row. */
    row(partition) {
        if (this.#rows.length > FILE_NUMBERS) this.flush();
        if (partition !== this.#partition) this.#turnTo(partition);
        return this.#rows;
    }

    /** Starts a row with an integer `key`, in that key's partition. */
    rowUnder(key) {
        return this.row(partitionOf(key)).push(key);
    }

    #turnTo(partition) {
        this.#stretches.push(this.#rows.length).push(partition);
        this.#partition = partition;
        this.#count = Math.max(this.#count, partition + 1);
    }

    #eachStretch(visit) {
        const { numbers, length } = this.#stretches;
        for (let at = 1; at < length; at += 2) visit(numbers[at] | 0, numbers[at - 1] | 0, numbers[at + 1] | 0);
    }

    /** Writes what it holds, which must also be done at the end. */
    flush() {
        if (this.#count === 0) return;
        this.#stretches.push(this.#rows.length);
        const starts = new Int32Array(this.#count + 1);
        starts[0] = 1 + starts.length;
        this.#eachStretch((partition, start, end) => (starts[partition + 1] += end - start));
        for (let at = 1; at < starts.length; at++) starts[at] += starts[at - 1];
        file.clear().pushList(starts).reserve(this.#rows.length);
        this.#eachStretch((partition, start, end) => {
            this.#rows.bytes.copy(
                file.bytes,
                starts[partition] * NUMBER_BYTES,
                start * NUMBER_BYTES,
                end * NUMBER_BYTES,
            );
            starts[partition] += end - start;
        });

        mkdirSync(this.#folder, { recursive: true });
        writeFileSync(join(this.#folder, randomUUID()), file.numbers.subarray(0, starts.at(-1)));
        this.#rows.clear();
        this.#stretches.clear();
        [this.#partition, this.#count] = [-1, 0];
    }
}

/** For each file, where the partitions `from` up to `to` have their `starts`, and a way to `read` numbers onto a tape. */
function* filesIn(folder, from, to) {
    mkdirSync(folder, { recursive: true });
    for (const name of readdirSync(folder)) {
        const descriptor = openSync(`${folder}/${name}`);
        function read(start, end, tape) {
            const { bytes, length } = tape.reserve(end - start);
            readSync(descriptor, bytes, length * NUMBER_BYTES, (end - start) * NUMBER_BYTES, start * NUMBER_BYTES);
            tape.length += end - start;
            return tape;
        }
        try {
            const last = Math.min(to, read(0, 1, index.clear()).next() / NUMBER_BYTES - 1);
            if (from < last) yield { read, starts: Int32Array.from(read(from + 1, last + 2, index.clear()).view()) };
        } finally {
            closeSync(descriptor);
        }
    }
}

/** A tape with the rows of the partitions `from` up to `to`, in no set order. */
export function readSpill(folder, { from, to = from + 1 }) {
    const rows = borrowTape();
    for (const { read, starts } of filesIn(folder, from, to)) read(starts[0], starts.at(-1), rows);
    return rows;
}

/** Calls `read(tape)` for each of those rows, and it must read the whole row. */
export function eachRow(folder, range, read) {
    const rows = readSpill(folder, range);
    while (rows.position < rows.length) read(rows);
}

/** What `read(tape)` makes of each row from `rowUnder`, by its key. */
export function readGroups(folder, range, read) {
    const groups = new Map();
    eachRow(folder, range, (row) => addTo(groups, row.next(), read(row)));
    return groups;
}

export const discard = (...path) => rm(join(...path), { recursive: true, force: true });

/** Splits a spill into ranges of partitions that each fit in memory, the largest first so that threads end together. */
export function batchesOf(folder) {
    const sizes = new Float64Array(HASHED_PARTITIONS);
    for (const { starts } of filesIn(folder, 0, HASHED_PARTITIONS)) {
        for (let at = 1; at < starts.length; at++) sizes[at - 1] += (starts[at] - starts[at - 1]) * NUMBER_BYTES;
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
