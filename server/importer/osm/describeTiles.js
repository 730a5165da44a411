import { townFinder } from '../../towns/nearestTown.js';
import { writeRecords } from '../records.js';
import { describe } from './describe.js';
import { entityOf, readFeatures } from './features.js';
import Surroundings from './Surroundings.js';

/** Where extracts joined by "osmium cat" overlap, a place comes twice. A hand-drawn id names no one place. */
function latestCopies(features) {
    const latest = new Map();
    for (const feature of features) {
        const entity = entityOf(feature);
        const key = entity.id > 0 ? entity.type + entity.id : feature;
        if (!(latest.get(key)?.entity.editSeconds > entity.editSeconds)) latest.set(key, { feature, entity });
    }
    return latest.values();
}

function* recordsIn({ folder, batch, townsByTile, today }) {
    for (const [tile, features] of readFeatures(folder, batch, townsByTile)) {
        const surroundings = new Surroundings(features);
        const context = { today, thisYear: parseInt(today), ...townFinder(townsByTile.get(tile)) };
        for (const place of latestCopies(surroundings.places)) {
            const record = describe(place, surroundings, context);
            if (record) yield record;
        }
    }
}

export function describeTiles(job) {
    writeRecords(job.scratch, recordsIn(job));
}
