import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { idsOf } from '../../rules/hiding.js';
import { boxesOf } from './area.js';
import { cellsIn } from './census.js';
import { cellsOfId } from './idTable.js';
import { lowerBound } from './lists.js';

// Merging a cell looks into its neighbours, which are often the next to be merged themselves.
const CACHED_RECORDS = 50_000;
const blocks = new LRUCache({ maxSize: CACHED_RECORDS });
let regionsOpened = 0;

/** One cell's records. Only where regions overlap are they searched, so the indexes wait until then. */
class Block {
    #byId;
    #byPoint;

    constructor(records) {
        this.records = records;
    }

    find(id) {
        this.#byId ??= new Map(this.records.flatMap((record) => idsOf(record).map((each) => [each, record])));
        return this.#byId.get(id);
    }

    within(area, isWanted) {
        if (!this.#byPoint) {
            this.#byPoint = new KDBush(this.records.length);
            for (const { lat, lng } of this.records) this.#byPoint.add(lng, lat);
            this.#byPoint.finish();
        }
        return boxesOf(area).flatMap(({ west, south, east, north }) =>
            this.#byPoint
                .range(west, south, east, north)
                .map((index) => this.records[index])
                .filter(isWanted),
        );
    }
}

/** The records of one import, read a cell at a time. */
export default class Region {
    /** Why some part of it could not be read, once that has happened. The rest goes on being served. */
    fault = null;
    #serial = regionsOpened++;
    #readBlock;
    #readIdTable;
    #idTable;

    /** `readBlock(index)` gives the records of the census's cell at that index. */
    constructor({ header, census, readBlock, readIdTable, close }) {
        Object.assign(this, { header, census, close });
        this.#readBlock = readBlock;
        this.#readIdTable = readIdTable;
    }

    #readOr(nothing, read) {
        try {
            return read();
        } catch (error) {
            this.fault = error.message;
            return nothing;
        }
    }

    #blockOf(cell) {
        const index = lowerBound(this.census.cells, cell);
        if (this.census.cells[index] !== cell) return new Block([]);

        const key = `${this.#serial} ${cell}`;
        if (!blocks.has(key)) {
            const records = this.#readOr([], () => this.#readBlock(index));
            // However large they are, the blocks of one merge must fit together.
            blocks.set(key, new Block(records), { size: Math.min(records.length + 1, CACHED_RECORDS / 10) });
        }
        return blocks.get(key);
    }

    recordsIn(cell) {
        return this.#blockOf(cell).records;
    }

    recordsWithin(area, isWanted) {
        return cellsIn(this.census, area).flatMap((cell) => this.#blockOf(cell).within(area, isWanted));
    }

    /** The `{ cell, record }` that answers to an id. */
    find(id) {
        this.#idTable ??= this.#readOr(new BigUint64Array(), this.#readIdTable);
        return cellsOfId(this.#idTable, id)
            .map((cell) => ({ cell, record: this.#blockOf(cell).find(id) }))
            .find(({ record }) => record);
    }
}
