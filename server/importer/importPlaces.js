import { isNeverOpen } from '../hours/compile.js';
import { KINDS } from '../places/kindTable.js';
import { markChains } from './chains.js';
import { withClues } from './clues.js';
import { describePlace, kindOf } from './describe.js';
import { mergeDoubles, withoutDoublesOf } from './doubles.js';
import { readFeatures } from './features.js';
import { sieveFor } from './selectors.js';
import { shapeOf } from './shape.js';
import { isPrivate, isShut } from './shut.js';
import { isGrounds, surveySurroundings } from './surroundings.js';

const passesSieve = sieveFor(Object.values(KINDS).flatMap(({ selectors }) => selectors));
const isCandidate = (tags) => tags.name?.trim() && passesSieve(tags);
const isWanted = (tags) => isCandidate(tags) || isGrounds(tags);

async function readCandidates(path, onProgress) {
    const candidates = [];
    const grounds = [];
    for await (const { providerId, tags, lines } of readFeatures(path, isWanted, onProgress)) {
        const shape = shapeOf(lines);
        if (shape && isCandidate(tags)) candidates.push({ providerId, tags, ...shape.point, spanM: shape.spanM });
        if (shape?.rings.length > 0 && isGrounds(tags)) grounds.push({ providerId, tags, shape });
    }
    return { candidates, surroundingsOf: surveySurroundings(candidates, grounds) };
}

async function readRecords(path, { nearestTown, today, onProgress }) {
    const { candidates, surroundingsOf } = await readCandidates(path, onProgress);
    const open = [];
    const barred = [];
    candidates.forEach((candidate, index) => {
        onProgress('sorting places', (index + 1) / candidates.length);
        const tags = withClues(candidate.tags, surroundingsOf(candidate));
        const kind = kindOf(tags);
        if (!kind) return;
        const isBarred =
            isShut(tags, today) || isPrivate(tags) || (tags.opening_hours && isNeverOpen(tags.opening_hours));
        (isBarred ? barred : open).push(describePlace({ ...candidate, tags, kind }, nearestTown(candidate)));
    });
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
