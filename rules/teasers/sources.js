import { CATEGORY_FALLBACKS, LAST_RESORTS } from './fallbacks.js';
import { CATEGORY_FRAMES, SOLEMN_FRAMES, TRAIT_FRAMES } from './frames.js';
import bigBrain from './wordings/bigBrain.js';
import cuisines from './wordings/cuisines.js';
import dateNight from './wordings/dateNight.js';
import dishes from './wordings/dishes.js';
import feedMe from './wordings/feedMe.js';
import getWeird from './wordings/getWeird.js';
import museumSubjects from './wordings/museumSubjects.js';
import nightMoves from './wordings/nightMoves.js';
import solemn from './wordings/solemn.js';
import touchGrass from './wordings/touchGrass.js';

const SLOT = '{x}';
const SENTENCE_START = /(^|[.?!] )[a-z]/g;
const NO_NOUN = [''];

// Against 1 for each line that was written for the subject itself.
const SHARED_FRAME_WEIGHT = 1.5;
const SIDELINE_WEIGHT = 12;

const byType = (...tables) => new Map(tables.flatMap((table) => Object.entries(table)));
const KINDS = byType(feedMe, getWeird, touchGrass, bigBrain, nightMoves, dateNight, solemn);
const SPECIALITIES = byType(cuisines, dishes, museumSubjects);
const TRAITS = byType(TRAIT_FRAMES);

export function fillFrame(frame, noun) {
    return frame.replace(SLOT, noun).replace(SENTENCE_START, (start) => start.toUpperCase());
}

function linesFor(wordings, category) {
    return [...(wordings[category] ?? []), ...(wordings.any ?? [])];
}

function wholeLines(lines) {
    return { frames: lines, nouns: NO_NOUN, weight: lines.length };
}

/**
 * Everything that may be said of a place with these `types`, in tiers from the most telling to the least.
 * A tier is a list of sources, and a source is `{ frames, nouns, weight }`: any of its nouns fits any of its frames.
 */
export function sourceTiers(types, category) {
    const kind = KINDS.get(types.find((type) => KINDS.has(type))) ?? {};
    const traits = types.flatMap((type) => TRAITS.get(type) ?? []);
    const specialitiesOf = (group) =>
        types.filter((type) => type.startsWith(`${group}:`)).flatMap((type) => SPECIALITIES.get(type) ?? []);

    const about = ({ nouns = [], isSolemn, ...wordings }) => [
        wholeLines(linesFor(wordings, category)),
        { frames: isSolemn ? SOLEMN_FRAMES : CATEGORY_FRAMES[category], nouns, weight: SHARED_FRAME_WEIGHT },
        ...(isSolemn ? [] : traits).map((trait) => ({
            frames: linesFor(trait, category),
            nouns,
            weight: trait.weight,
        })),
    ];
    const serving = (weight) => ({
        frames: kind.serves ?? [],
        nouns: specialitiesOf('cuisine')[0]?.nouns ?? [],
        weight,
    });

    return [
        ...specialitiesOf(kind.knownBy).map((speciality) => [...about(speciality), serving(SHARED_FRAME_WEIGHT)]),
        [...about(kind), serving(SIDELINE_WEIGHT)],
        [wholeLines(CATEGORY_FALLBACKS[category])],
        [wholeLines(LAST_RESORTS)],
    ];
}
