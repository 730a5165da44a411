// A request asks another run about some entities. Its row is a number for who asks, one for a detail, how many of the
// asker's ids come before these, and the list of their ids.
import { lowerBound } from '../../places/lists.js';
import { SpillWriter, readSpill } from '../spill.js';
import { borrowTape } from '../Tape.js';

const HEAD_NUMBERS = 3;
// Most nodes are not asked for, and are quickest passed over when their bucket is empty.
const [BUCKETS_AN_ID, MOST_BUCKET_BITS] = [8, 22];

function zeros(count) {
    const { integers } = borrowTape().reserve(Math.ceil(count / 2));
    return integers.subarray(0, count).fill(0);
}

export class RequestWriter extends SpillWriter {
    /** The `directory` is from runs.js. */
    constructor(folder, directory) {
        super(folder);
        this.directory = directory;
    }

    /** Files each id with every run that may hold it. Those that follow one another into one run share a row. */
    add(asker, detail, ids) {
        const { indexes, lows, highs, highests } = this.directory;
        for (let start = 0, end = 1; start < ids.length; start = end++) {
            const first = lowerBound(highests, ids[start]);
            const above = first > 0 ? highests[first - 1] : -Infinity;
            const below = first + 1 < lows.length ? lows[first + 1] : Infinity;
            while (end < ids.length && above < ids[end] && ids[end] < below) end++;
            for (let at = first; at < lows.length && (at === first || lows[at] <= ids[start]); at++) {
                if (ids[start] > highs[at]) continue;
                this.row(indexes[at]).push(asker).push(detail).push(start).pushList(ids.subarray(start, end));
            }
        }
    }
}

/** The requests that were filed with one run. Each id in them is known by its `slot`, which is below `length`. */
export class Requests {
    #rows;
    #starts = [];
    // A hash table on an id's low bits, since a Map would put every id on the heap.
    #firstInBucket;
    #nextInBucket;

    constructor(folder, run) {
        const rows = (this.#rows = readSpill(folder, { from: run.index }));
        this.length = rows.length;
        this.#firstInBucket = zeros(
            2 ** Math.min(MOST_BUCKET_BITS, Math.ceil(Math.log2(1 + BUCKETS_AN_ID * rows.length))),
        );
        this.#nextInBucket = zeros(rows.length);
        while (rows.position < rows.length) {
            this.#starts.push(rows.position);
            this.#index(rows.seek(rows.position + HEAD_NUMBERS).skipPart(), rows.position);
        }
    }

    #index(start, end) {
        const { numbers } = this.#rows;
        const first = this.#firstInBucket;
        for (let slot = start; slot < end; slot++) {
            const bucket = numbers[slot] & (first.length - 1);
            this.#nextInBucket[slot] = first[bucket];
            first[bucket] = slot;
        }
    }

    #requestAt(start) {
        const rows = this.#rows.seek(start);
        return {
            asker: rows.next(),
            detail: rows.next(),
            before: rows.next(),
            from: rows.skipPart(),
            to: rows.position,
        };
    }

    /** A request has its `asker` and `detail`, the count of ids `before` it, and the slots `from` up to `to`. */
    requestOf(slot) {
        return this.#requestAt(this.#starts[lowerBound(this.#starts, slot) - 1]);
    }

    forEach(visit) {
        for (const start of this.#starts) visit(this.#requestAt(start));
    }

    /** Calls `visit(at, slot)` wherever one of these ids is asked for. */
    eachAmong(ids, visit) {
        const { numbers } = this.#rows;
        const first = this.#firstInBucket;
        const next = this.#nextInBucket;
        const mask = first.length - 1;
        for (let at = 0; at < ids.length; at++) {
            for (let slot = first[ids[at] & mask]; slot > 0; slot = next[slot]) {
                if (numbers[slot] === ids[at]) visit(at, slot);
            }
        }
    }
}
