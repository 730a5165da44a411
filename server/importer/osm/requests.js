// A request asks another run about an entity. It is the entity's id, a number for who asks, and one for a detail.
import { lowerBound } from '../../places/lists.js';
import { SpillWriter, readSpill } from '../spill.js';

const ROW_NUMBERS = 3;
// From the end of its row.
const [ID, ASKER, DETAIL] = [-3, -2, -1];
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
        const { numbers: rows, length } = readSpill(folder, { from: run.index });
        const next = new Int32Array(1 + length / ROW_NUMBERS);
        const first = new Int32Array(2 ** Math.ceil(Math.log2(next.length * BUCKETS_A_REQUEST)));
        [this.#rows, this.#firstInBucket, this.#nextInBucket] = [rows, first, next];
        for (let request = 1; request < next.length; request++) {
            const bucket = rows[request * ROW_NUMBERS + ID] & (first.length - 1);
            next[request] = first[bucket];
            first[bucket] = request;
        }
    }

    askerOf(request) {
        return this.#rows[request * ROW_NUMBERS + ASKER];
    }

    detailOf(request) {
        return this.#rows[request * ROW_NUMBERS + DETAIL];
    }

    /** Calls `visit(at, request)` for each request for one of these ids. */
    eachAmong(ids, visit) {
        const [rows, first, next] = [this.#rows, this.#firstInBucket, this.#nextInBucket];
        for (let at = 0; at < ids.length; at++) {
            for (let request = first[ids[at] & (first.length - 1)]; request > 0; request = next[request]) {
                if (rows[request * ROW_NUMBERS + ID] === ids[at]) visit(at, request);
            }
        }
    }
}
