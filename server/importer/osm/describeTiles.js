import { on } from 'node:events';
import { townFinder } from '../../towns/nearestTown.js';
import { RecordWriter } from '../records.js';
import { describe } from './describe.js';
import { readFeatures } from './features.js';
import { TYPE_NAMES } from './Group.js';
import Surroundings from './Surroundings.js';

// Few enough that their tags stay in the processor's cache from one step of `describe` to the next.
const PLACES_AT_ONCE = 256;

/**
 * The indexes of a layer's places. Where extracts joined by "osmium cat" overlap, a place comes twice. A hand-drawn id
 * names no one place.
 */
function latestCopies(layer) {
    const latest = new Map();
    for (let at = 0; at < layer.length; at++) {
        const { type, id, editSeconds } = layer.at(at).entity;
        const key = id > 0 ? id * TYPE_NAMES.length + type : -1 - at;
        if (!latest.has(key) || layer.at(latest.get(key)).entity.editSeconds <= editSeconds) latest.set(key, at);
    }
    return [...latest.values()];
}

function describeTile(places, context) {
    const [indexes, describing] = [latestCopies(places), []];
    for (let from = 0; from < indexes.length; from += PLACES_AT_ONCE) {
        const features = indexes.slice(from, from + PLACES_AT_ONCE).map((at) => places.at(at));
        describing.push(describe(features, context));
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
            return describeTile(layers.get('places'), {
                surroundings,
                today,
                thisYear: parseInt(today),
                ask,
                ...towns,
            });
        });
        const described = await Promise.all(tiles);
        const writer = new RecordWriter(scratch);
        for (const records of described) writer.addTile(records.flat());
        writer.flush();
    } finally {
        port.close();
    }
}
