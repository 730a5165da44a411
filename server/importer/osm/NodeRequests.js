import { join } from 'node:path';
import { lowerBound } from '../../places/lists.js';
import Column from '../Column.js';
import { SpillWriter, readSpill } from '../spill.js';

const REQUEST_NUMBERS = 3;

/** What ways have asked of one run: rows of a node's id, the asking run, and its number for that point. */
export default class NodeRequests {
    #folder;
    #range;
    #ids;
    #positions;

    constructor(folder, run) {
        this.#folder = folder;
        this.#range = { from: run.index };
        const ids = new Column();
        for (const { numbers } of this.#chunks()) {
            for (let at = 0; at < numbers.length; at += REQUEST_NUMBERS) ids.push(numbers[at]);
        }
        // The last ends every search.
        ids.push(Infinity);
        this.#ids = ids.view().sort();
        this.#positions = new Float64Array(2 * ids.length).fill(NaN);
    }

    #chunks() {
        return readSpill(join(this.#folder, 'nodeRequests'), this.#range);
    }

    lookIn(group, isLatest) {
        const [wanted, { ids }] = [this.#ids, group];
        for (let at = 0, next = 0; at < ids.length; at++) {
            if (at === 0 || ids[at] < ids[at - 1]) next = lowerBound(wanted, ids[at]);
            while (wanted[next] < ids[at]) next++;
            if (wanted[next] !== ids[at] || !isLatest(at)) continue;
            this.#positions[2 * next] = group.lngAt(at);
            this.#positions[2 * next + 1] = group.latAt(at);
        }
    }

    /** Sends each run the positions that were found for it. */
    answer() {
        const [spill, positions] = [new SpillWriter(this.#folder, 'positions'), this.#positions];
        for (const { numbers } of this.#chunks()) {
            for (let at = 0; at < numbers.length; at += REQUEST_NUMBERS) {
                const found = 2 * lowerBound(this.#ids, numbers[at]);
                if (Number.isNaN(positions[found])) continue;
                spill.add(numbers[at + 1], [numbers[at + 2], positions[found], positions[found + 1]]);
            }
        }
        spill.close();
    }
}
