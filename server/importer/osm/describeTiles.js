import { townFinder } from '../../towns/nearestTown.js';
import { writeRecords } from '../records.js';
import { describe } from './describe.js';
import { readFeatures } from './features.js';
import Surroundings from './Surroundings.js';

function* recordsIn({ folder, batch, townsByTile, today }) {
    for (const [tile, features] of readFeatures(folder, batch, townsByTile)) {
        const surroundings = new Surroundings(features);
        const context = { ...townFinder(townsByTile.get(tile)), today, thisYear: parseInt(today) };
        for (const feature of surroundings.places) {
            const record = describe(feature, surroundings, context);
            if (record) yield record;
        }
    }
}

export function describeTiles(job) {
    writeRecords(job.scratch, recordsIn(job));
}
