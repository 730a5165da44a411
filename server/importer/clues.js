import { CUISINES } from '../places/traitTable.js';
import { matcherFor, valuesOf } from './selectors.js';
import { topicsIn } from './wording.js';

const LINK_KEYS = ['wikidata', 'wikipedia'];
const LINK_OWNERS = ['brand', 'operator', 'subject', 'artist', 'network', 'species', 'name:etymology'];
const BEFORE_1800 = /^\D*(1[0-7]\d\d|\d{3}|C\d|C1[0-8])\b/;
const KNOWN_ABROAD_FROM_LANGUAGES = 4;

const isProtected = matcherFor([
    'wikipedia heritage',
    'wikipedia listed_status',
    'wikipedia historic historic!=memorial',
]);
const isWrittenUp = matcherFor([
    'tourism=attraction',
    'website',
    'contact:website',
    'description',
    'image',
    'wikimedia_commons',
]);
const isOld = (tags) => BEFORE_1800.test(tags.start_date);
const isKnownAbroad = (tags) =>
    Object.keys(tags).filter((key) => /^name:[a-z]{2}$/.test(key)).length >= KNOWN_ABROAD_FROM_LANGUAGES;

// Mappers often copy the link of a chain, or of the person on the plinth, onto the place itself.
function hasOwnLink(tags) {
    const links = LINK_KEYS.filter((key) => tags[key]);
    return links.length > 0 && !links.some((key) => LINK_OWNERS.some((owner) => tags[`${owner}:${key}`] === tags[key]));
}

export function cuisinesOf(tags) {
    return valuesOf(tags.cuisine).flatMap((spelling) => CUISINES.get(spelling) ?? []);
}

/** A place's tags, with the clues that follow from them and from its `surroundings`, for the tables' selectors. */
export function withClues(tags, surroundings) {
    const cuisines = cuisinesOf(tags);
    const wording = [tags.name, tags['name:en'], tags.cuisine, tags.theme, tags['theatre:genre'], tags['theatre:type']];
    const topics = topicsIn(wording.join('\n'));
    const isNotable = hasOwnLink(tags);
    return {
        ...tags,
        ...surroundings,
        '@says': topics.join(';'),
        '@run_by': [...topics, ...topicsIn(tags.operator ?? '')].join(';'),
        '@serves': cuisines[0]?.id,
        '@casual': (cuisines.length > 0 && cuisines.every(({ isCasual }) => isCasual)) || topics.includes('quick_food'),
        '@notable': isNotable,
        '@sight':
            tags.tourism === 'attraction' || (isNotable && (isProtected(tags) || isOld(tags) || isKnownAbroad(tags))),
        '@documented': isNotable || isWrittenUp(tags),
    };
}
