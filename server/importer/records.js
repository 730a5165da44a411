// Where a map's reader hands over. A record is what a place file stores, and may name its encyclopedia `article`.
import { join } from 'node:path';
import { RECORD_FIELDS } from '../places/record.js';
import { twinReachM } from '../places/twins.js';
import { addTo } from '../addTo.js';
import { duplicateReachM, withNamesakeNear } from './duplicates.js';
import { SettledWriter } from './settled.js';
import { SpillWriter, eachRow, partitionOf } from './spill.js';
import { eachTileNear, isNearEdge } from './tiles.js';

const BLANK = Object.fromEntries([...RECORD_FIELDS, 'article'].map((field) => [field, undefined]));

/** Records all have every field, so that V8 compiles the code that reads them only once. */
export const newRecord = () => ({ ...BLANK });

export class RecordWriter {
    #settled;
    #unsettled;

    constructor(scratch) {
        this.#settled = new SettledWriter(scratch);
        this.#unsettled = new SpillWriter(scratch, 'unsettled');
    }

    /** Files it under its own tile, and any other that could hold its twin. */
    #addUnsettled(record) {
        const json = JSON.stringify(record);
        eachTileNear(record, record.name ? twinReachM(record) : 0, (tile) =>
            this.#unsettled.row(partitionOf(tile)).push(tile).pushText(json),
        );
    }

    /** Takes all the records of one tile. Most can have no twin, and are settled at once. */
    addTile(records) {
        const unsettled = withNamesakeNear(records);
        for (const record of records) if (isNearEdge(record, duplicateReachM(record))) unsettled.add(record);
        for (const record of unsettled) this.#addUnsettled(record);
        this.#settled.add(records.filter((record) => !unsettled.has(record)));
    }

    flush() {
        this.#settled.flush();
        this.#unsettled.flush();
    }
}

/** The unsettled records of a batch, by tile. */
export function readUnsettled(scratch, batch) {
    const byTile = new Map();
    eachRow(join(scratch, 'unsettled'), batch, (row) =>
        addTo(byTile, row.nextInteger(), Object.assign(newRecord(), JSON.parse(row.nextText()))),
    );
    return byTile;
}
