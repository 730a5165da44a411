// Where a map's reader hands over. A record is what a place file stores, and may name its encyclopedia `article`.
import { join } from 'node:path';
import { twinReachM } from '../places/twins.js';
import { addTo } from '../addTo.js';
import { SpillWriter, eachRow, partitionOf } from './spill.js';
import { eachTileNear } from './tiles.js';

/** Files each record under its own tile, and any other that could hold its twin. */
export function writeRecords(scratch, records) {
    const spill = new SpillWriter(scratch, 'records');
    for (const record of records) {
        const json = JSON.stringify(record);
        eachTileNear(record, record.name ? twinReachM(record) : 0, (tile) =>
            spill.add(partitionOf(tile), [tile], json),
        );
    }
    spill.close();
}

/** `[tile, texts]` for each tile of a batch, where `texts` maps each of its records to its JSON. */
export function* readRecords(scratch, batch) {
    const byTile = new Map();
    eachRow(join(scratch, 'records'), batch, ([tile], json) => addTo(byTile, tile, json));
    for (const [tile, texts] of byTile) yield [tile, new Map(texts.map((json) => [JSON.parse(json), json]))];
}
