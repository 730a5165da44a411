import { KIND_SELECTORS } from './kindSelectors.js';
import { markChains } from './chains.js';
import { cluesIn } from './clues.js';
import { describePlace, kindOf } from './describe.js';
import { mergeDoubles, withoutDoublesOf } from './doubles.js';
import { readFeatures, tagsOf } from './features.js';
import { sieveFor } from './selectors.js';
import { shapeOf } from './shape.js';
import { isPrivate, isShut } from './shut.js';
import { isGrounds, siteOf, surveySurroundings } from './surroundings.js';

const passesSieve = sieveFor(Object.values(KIND_SELECTORS).flat());
const isCandidate = (tags) => tags.name.trim() && passesSieve(tags);
const isWanted = (tags) => isCandidate(tags) || isGrounds(tags);

function* shaped({ features, linesOf }, isChosen) {
    for (const feature of features) {
        const tags = tagsOf(feature);
        const shape = isChosen(tags) && shapeOf(linesOf(feature));
        if (shape) yield { feature, tags, shape };
    }
}

async function readCandidates(path, onProgress) {
    const map = await readFeatures(path, isWanted, onProgress);
    const candidates = Array.from(shaped(map, isCandidate), ({ feature, tags, shape }) => ({
        feature,
        site: siteOf(tags, shape),
    }));
    const sites = candidates.map(({ site }) => site);
    return { candidates, surroundingsOf: surveySurroundings(sites, shaped(map, isGrounds)) };
}

async function readRecords(path, { nearestTown, today, onProgress }) {
    const { candidates, surroundingsOf } = await readCandidates(path, onProgress);
    const total = candidates.length;
    const open = [];
    const barred = [];
    while (candidates.length > 0) {
        // Taken off the list, so that its tags are freed as the records grow.
        const { feature, site } = candidates.pop();
        onProgress('sorting places', 1 - candidates.length / total);
        const tags = tagsOf(feature);
        const kind = kindOf(Object.assign(tags, cluesIn(tags), surroundingsOf(site)));
        if (!kind) continue;
        const providerId = `osm:${feature.type}/${feature.id}`;
        const record = describePlace({ providerId, tags, kind, point: site, town: nearestTown(site) });
        (isShut(tags, today) || isPrivate(tags) ? barred : open).push(record);
    }
    return { open, barred };
}

/** The place records in an extract, with counts of what was left out. `today` is YYYY-MM-DD. */
export async function importPlaces(path, { nearestTown, today, onProgress }) {
    const { open, barred } = await readRecords(path, { nearestTown, today, onProgress });
    const visitable = withoutDoublesOf(barred, open);
    const single = mergeDoubles(visitable);
    return {
        records: markChains(single),
        barredCount: barred.length + open.length - visitable.length,
        doubleCount: visitable.length - single.length,
    };
}
