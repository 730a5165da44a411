import { on } from 'node:events';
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

function describeTile(layers, context) {
    const [features, describing] = [latestCopies(layers.get('places')), []];
    for (let at = 0; at < features.length; at += PLACES_AT_ONCE) {
        describing.push(describe(features.slice(at, at + PLACES_AT_ONCE), context));
    }
    return Promise.all(describing);
}

/** At the other end of the `port` is lookups.js, which works on each list of questions while this thread goes on. */
export async function describeTiles({ folder, scratch, batch, townsByTile, today, port }) {
    const replies = on(port, 'message');
    function ask(questions) {
        port.postMessage(questions);
        return replies.next().then(({ value: [answers] }) => answers);
    }

    try {
        const tiles = Array.from(readFeatures(folder, batch, townsByTile.keys()), ([tile, layers]) => {
            const towns = townFinder(townsByTile.get(tile));
            const surroundings = new Surroundings(layers);
            return describeTile(layers, { surroundings, today, thisYear: parseInt(today), ask, ...towns });
        });
        const writer = new RecordWriter(scratch);
        for (const tile of tiles) writer.addTile((await tile).flat());
        writer.flush();
    } finally {
        port.close();
    }
}
