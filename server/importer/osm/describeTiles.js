import { townFinder } from '../../towns/nearestTown.js';
import { writeRecords } from '../records.js';
import { describe } from './describe.js';
import { entityOf, readFeatures, tagsOf } from './features.js';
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
        const context = { ...townFinder(townsByTile.get(tile)), today, thisYear: parseInt(today) };
        for (const { feature, entity } of latestCopies(surroundings.places)) {
            // Decoded one at a time, tags die young and cost the collector nothing.
            const record = describe({ feature, entity: { ...entity, tags: tagsOf(feature) } }, surroundings, context);
            if (record) yield record;
        }
    }
}

export function describeTiles(job) {
    writeRecords(job.scratch, recordsIn(job));
}
