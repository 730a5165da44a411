import { join } from 'node:path';
import { concatenated } from '../../places/lists.js';
import { SpillWriter, readSpill } from '../spill.js';

const REQUEST_NUMBERS = 3;
const BUCKETS_A_REQUEST = 2;
const NONE = -1;

/** What ways have asked of one run: rows of a node's id, the asking run, and its number for that point. */
export default class NodeRequests {
    #rows;
    // A hash table on an id's low bits, since a Map would put every id on the heap.
    #firstInBucket;
    #nextInBucket;
    #positions;

    constructor(folder, run) {
        const chunks = readSpill(join(folder, 'nodeRequests'), { from: run.index });
        const rows = concatenated(
            Float64Array,
            Array.from(chunks, ({ numbers }) => numbers),
        );
        const next = new Int32Array(rows.length / REQUEST_NUMBERS);
        const first = new Int32Array(2 ** Math.ceil(Math.log2(1 + next.length * BUCKETS_A_REQUEST))).fill(NONE);
        for (let request = 0; request < next.length; request++) {
            const bucket = rows[request * REQUEST_NUMBERS] & (first.length - 1);
            next[request] = first[bucket];
            first[bucket] = request;
        }
        this.#rows = rows;
        this.#firstInBucket = first;
        this.#nextInBucket = next;
        this.#positions = new SpillWriter(folder, 'positions');
    }

    /** Sends the position of each of a group's nodes to the runs that asked for it. */
    answerFrom(group, isLatest) {
        const { ids } = group;
        const rows = this.#rows;
        const first = this.#firstInBucket;
        for (let at = 0; at < ids.length; at++) {
            const bucket = ids[at] & (first.length - 1);
            for (let request = first[bucket]; request !== NONE; request = this.#nextInBucket[request]) {
                const row = request * REQUEST_NUMBERS;
                if (rows[row] !== ids[at] || !isLatest(at)) continue;
                this.#positions.add(rows[row + 1], [rows[row + 2], group.lngAt(at), group.latAt(at)]);
            }
        }
    }

    close() {
        this.#positions.close();
    }
}
