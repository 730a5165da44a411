import { fold } from '../text.js';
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
import solemn, { SOLEMN_NAME } from './wordings/solemn.js';
import touchGrass from './wordings/touchGrass.js';

export const SLOT = '{x}';
const SENTENCE_START = /(^|[.?!] )[a-z]/g;

// Against 1 for each line that was written for the subject itself.
const SHARED_FRAME_WEIGHT = 1.5;
const SIDELINE_WEIGHT = 12;

const byType = (...tables) => new Map(tables.flatMap((table) => Object.entries(table)));
const SIGHTS = byType(getWeird, touchGrass, bigBrain, solemn);
const KINDS = new Map([...SIGHTS, ...byType(feedMe, nightMoves, dateNight)]);
const SPECIALITIES = byType(cuisines, dishes, museumSubjects);
const TRAITS = byType(TRAIT_FRAMES);

export function fillFrame(frame, noun) {
    return frame.replace(SLOT, noun).replace(SENTENCE_START, (start) => start.toUpperCase());
}

function linesFor(wordings, category) {
    return [...(wordings[category] ?? []), ...(wordings.any ?? [])];
}

function source(frames = [], nouns = [], weight = frames.length) {
    return { frames, nouns, weight };
}

/** A subject is a kind or a speciality. */
function sourcesAbout(subject, { category, traits, hasSolemnName }) {
    const { nouns, isSolemn } = subject;
    const ownLines = source(linesFor(subject, category), nouns);
    if (isSolemn || hasSolemnName) {
        return [source(SOLEMN_FRAMES, nouns, SHARED_FRAME_WEIGHT), ...(isSolemn ? [ownLines] : [])];
    }
    return [
        ownLines,
        source(CATEGORY_FRAMES[category], nouns, SHARED_FRAME_WEIGHT),
        ...traits.map((trait) => source(linesFor(trait, category), nouns, trait.weight)),
    ];
}

/**
 * Everything that may be said of a place, in tiers from the most telling to the least.
 * A tier is a list of sources, and a source is `{ frames, nouns, weight }`: any of its nouns fits any of its frames.
 */
export function sourceTiers({ types, name, nameEn }, category) {
    const kindId = types.find((type) => KINDS.has(type));
    const kind = KINDS.get(kindId) ?? {};
    const facts = {
        category,
        traits: types.filter((type) => type !== kind.implies).flatMap((type) => TRAITS.get(type) ?? []),
        hasSolemnName: SIGHTS.has(kindId) && SOLEMN_NAME.test(fold([name, nameEn].join(' '))),
    };
    const specialitiesOf = (group) =>
        types.filter((type) => type.startsWith(`${group}:`)).flatMap((type) => SPECIALITIES.get(type) ?? []);

    return [
        ...specialitiesOf(kind.knownBy).map((speciality) => [
            ...sourcesAbout(speciality, facts),
            source(kind.serves, speciality.nouns, SHARED_FRAME_WEIGHT),
        ]),
        [...sourcesAbout(kind, facts), source(kind.serves, specialitiesOf('cuisine')[0]?.nouns, SIDELINE_WEIGHT)],
        [source(CATEGORY_FALLBACKS[category])],
        [source(LAST_RESORTS)],
    ];
}
