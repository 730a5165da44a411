import { townFinder } from '../../towns/nearestTown.js';
import { RecordWriter } from '../records.js';
import { describe } from './describe.js';
import { readFeatures } from './features.js';
import Surroundings from './Surroundings.js';

// Few enough that their tags stay in the processor's cache from one step of `describe` to the next.
const PLACES_AT_ONCE = 128;

/** Where extracts joined by "osmium cat" overlap, a place comes twice. A hand-drawn id names no one place. */
function latestCopies(layer) {
    const latest = new Map();
    for (let at = 0; at < layer.length; at++) {
        const feature = layer.at(at);
        const { type, id, editSeconds } = feature.entity;
        const key = id > 0 ? type + id : feature;
        if (!(latest.get(key)?.entity.editSeconds > editSeconds)) latest.set(key, feature);
    }
    return [...latest.values()];
}

export function describeTiles({ folder, scratch, batch, townsByTile, today }) {
    const writer = new RecordWriter(scratch);
    for (const [tile, layers] of readFeatures(folder, batch, townsByTile.keys())) {
        const surroundings = new Surroundings(layers);
        const context = { surroundings, today, thisYear: parseInt(today), ...townFinder(townsByTile.get(tile)) };
        const [features, records] = [latestCopies(layers.get('places')), []];
        for (let at = 0; at < features.length; at += PLACES_AT_ONCE) {
            records.push(...describe(features.slice(at, at + PLACES_AT_ONCE), context));
        }
        writer.addTile(records);
    }
    writer.flush();
}
