// A request asks another run about an entity. It is the entity's id, a number for who asks, and one for a detail.
import { lowerBound } from '../../places/lists.js';
import { SpillWriter, readSpill } from '../spill.js';

const ROW_NUMBERS = 3;
const BUCKETS_A_REQUEST = 2;

/** Files each request with every run in a directory (runs.js) that may hold its id. */
export class RequestWriter extends SpillWriter {
    constructor(folder, directory) {
        super(folder);
        this.directory = directory;
    }

    add(id, asker, detail) {
        const { indexes, lows, highs, highests } = this.directory;
        for (let at = lowerBound(highests, id); at < lows.length && lows[at] <= id; at++) {
            if (id <= highs[at])
                this.row(indexes[at] | 0)
                    .push(id)
                    .push(asker)
                    .push(detail);
        }
    }
}

/** The requests that were filed with one run, numbered from 1. */
export class Requests {
    #rows;
    // A hash table on an id's low bits, since a Map would put every id on the heap.
    #firstInBucket;
    #nextInBucket;

    constructor(folder, run) {
        const { numbers, length } = readSpill(folder, { from: run.index });
        const count = length / ROW_NUMBERS;
        this.#rows = numbers;
        this.#firstInBucket = new Int32Array(2 ** Math.ceil(Math.log2(1 + count * BUCKETS_A_REQUEST)));
        this.#nextInBucket = new Int32Array(1 + count);
        for (let request = 1; request <= count; request++) {
            const bucket = this.#bucketOf(this.#idOf(request));
            this.#nextInBucket[request] = this.#firstInBucket[bucket];
            this.#firstInBucket[bucket] = request;
        }
    }

    #bucketOf(id) {
        return id & (this.#firstInBucket.length - 1);
    }

    #idOf(request) {
        return this.#rows[request * ROW_NUMBERS - 3];
    }

    askerOf(request) {
        return this.#rows[request * ROW_NUMBERS - 2];
    }

    detailOf(request) {
        return this.#rows[request * ROW_NUMBERS - 1];
    }

    /** Calls `visit(at, request)` for each request for one of these ids. */
    eachAmong(ids, visit) {
        for (let at = 0; at < ids.length; at++) {
            let request = this.#firstInBucket[this.#bucketOf(ids[at])];
            for (; request > 0; request = this.#nextInBucket[request]) {
                if (this.#idOf(request) === ids[at]) visit(at, request);
            }
        }
    }
}
