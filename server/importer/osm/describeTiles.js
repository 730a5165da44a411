import { once } from 'node:events';
import Draft from '../Draft.js';
import { SpillWriter } from '../spill.js';
import { eachTileNear } from '../tiles.js';
import { describe } from './describe.js';
import { readFeatures } from './features.js';
import { TYPE_NAMES } from './Group.js';
import Surroundings from './Surroundings.js';

// Few enough that their tags stay in the processor's cache from one step of `describe` to the next.
const PLACES_AT_ONCE = 256;

/** Where extracts joined by "osmium cat" overlap, a place comes twice. A hand-drawn id names no one place. */
function latestCopies(layer) {
    const latest = new Map();
    for (let at = 0; at < layer.length; at++) {
        const feature = layer.at(at);
        const { type, id, editSeconds } = feature.entity;
        const key = id > 0 ? id * TYPE_NAMES.length + type : -1 - at;
        if (!latest.has(key) || latest.get(key).entity.editSeconds <= editSeconds) latest.set(key, feature);
    }
    return latest.values();
}

/** The features of a tile that may be places, each with its surroundings. */
function spotsIn(layers) {
    const surroundings = new Surroundings(layers);
    return Array.from(latestCopies(layers.get('places')), (feature) => ({ feature, surroundings }));
}

/** Files each place's draft under its own tile, and any other that could hold its twin. */
async function writeDrafts(spots, scratch, context) {
    const drafts = new SpillWriter(scratch, 'drafts');
    while (spots.length > 0) {
        for (const { record, names } of await describe(spots.splice(-PLACES_AT_ONCE), context)) {
            const draft = Draft.of(record, names);
            eachTileNear(draft, draft.reachM, (tile) => drafts.rowUnder(tile).pushList(draft.whole));
        }
    }
    drafts.flush();
}

/** At the other end of the `port` is lookups.js, which works on a list of questions while this thread goes on. */
export async function describeTiles({ folder, scratch, batch, today, port }) {
    function ask(questions) {
        port.postMessage(questions);
        return once(port, 'message').then(([answers]) => answers);
    }

    try {
        const spots = readFeatures(folder, batch).flatMap(spotsIn);
        await writeDrafts(spots, scratch, { today, thisYear: parseInt(today), ask });
    } finally {
        port.close();
    }
}
