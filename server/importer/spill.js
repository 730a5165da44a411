// A spill is a folder through which one stage of an import hands its rows to the next, so that no thread holds them all.
// A row is some numbers and perhaps a line of text, filed under a partition. Any number of threads may write at once.
import { randomUUID } from 'node:crypto';
import { closeSync, mkdirSync, openSync, readSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FILE_BYTES = 16 * 2 ** 20;
const BATCH_BYTES = 8 * 2 ** 20;
const LEAST_BATCHES = 32;
const HASHED_PARTITIONS = 16381;
const NUMBER_BYTES = Float64Array.BYTES_PER_ELEMENT;
// A file is its count of partitions, where each one's numbers and text start, all the numbers, and all the text.
const ENTRY_BYTES = 2 * Uint32Array.BYTES_PER_ELEMENT;

/** The partition for an integer key, where keys are too many to have one each. */
export const partitionOf = (key) => Math.abs(key) % HASHED_PARTITIONS;

function encode(partitions, numberCount, textBytes) {
    const count = Math.max(...partitions.keys()) + 1;
    let numbersAt = (count + 2) * ENTRY_BYTES;
    let textAt = numbersAt + numberCount * NUMBER_BYTES;
    const bytes = Buffer.allocUnsafeSlow(textAt + textBytes);
    const index = new Uint32Array(bytes.buffer, 0, 2 * (count + 2)).fill(count, 0, 2);
    for (let at = 0; at <= count; at++) {
        index[2 * at + 2] = numbersAt;
        index[2 * at + 3] = textAt;
        const rows = partitions.get(at);
        if (!rows) continue;
        new Float64Array(bytes.buffer, numbersAt, rows.numbers.length).set(rows.numbers);
        numbersAt += rows.numbers.length * NUMBER_BYTES;
        textAt += bytes.write(rows.text, textAt);
    }
    return bytes;
}

/** Calls `write(add)`, and stores the row of each `add(partition, numbers, text)`. Gives what `write` gives. */
export function writeSpill(folder, write) {
    const partitions = new Map();
    let [numberCount, textLength] = [0, 0];

    function flush() {
        const textBytes = [...partitions.values()].reduce((sum, { text }) => sum + Buffer.byteLength(text), 0);
        mkdirSync(folder, { recursive: true });
        writeFileSync(join(folder, randomUUID()), encode(partitions, numberCount, textBytes));
        partitions.clear();
        [numberCount, textLength] = [0, 0];
    }

    const result = write((partition, numbers, text) => {
        let rows = partitions.get(partition);
        if (!rows) partitions.set(partition, (rows = { numbers: [], text: '' }));
        for (let at = 0; at < numbers.length; at++) rows.numbers.push(numbers[at]);
        numberCount += numbers.length;
        if (text !== undefined) {
            rows.text += `${text}\n`;
            textLength += text.length;
        }
        if (numberCount * NUMBER_BYTES + textLength > FILE_BYTES) flush();
    });
    if (partitions.size > 0) flush();
    return result;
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

/** The rows of the partitions `from` up to `to`, in chunks of `{ numbers, texts }` that come in no set order. */
export function* readSpill(folder, { from, to = from + 1 }) {
    for (const { read, index } of filesIn(folder, from, to)) {
        if (index[0] === index.at(-2)) continue;
        yield {
            numbers: new Float64Array(read(index[0], index.at(-2)).buffer),
            texts: read(index[1], index.at(-1)).toString().split('\n').slice(0, -1),
        };
    }
}

/** Calls `visit(numbers, text)` for each row of a spill whose rows all have a text and equally many numbers. */
export function eachRow(folder, range, visit) {
    for (const { numbers, texts } of readSpill(folder, range)) {
        const width = numbers.length / texts.length;
        texts.forEach((text, at) => visit(numbers.subarray(at * width, (at + 1) * width), text));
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
    const most = Math.min(BATCH_BYTES, sizes.reduce((sum, size) => sum + size) / LEAST_BATCHES);
    const batches = [];
    sizes.forEach((size, partition) => {
        if (size === 0) return;
        const last = batches.at(-1);
        if (last?.size + size <= most) Object.assign(last, { to: partition + 1, size: last.size + size });
        else batches.push({ from: partition, to: partition + 1, size });
    });
    return batches.sort((a, b) => b.size - a.size);
}
