import { fold } from '../../rules/text.js';
import { CUISINE_BY_SPELLING, TELLING_IN_A_NAME } from './traitSelectors.js';
import { matcherFor, valuesOf } from './selectors.js';
import { anyOf, topicsIn } from './wording.js';

const LINK_KEYS = ['wikidata', 'wikipedia'];
const LINK_OWNERS = ['brand', 'operator', 'subject', 'artist', 'network', 'species', 'name:etymology'];
const BEFORE_1800 = /^\D*(1[0-7]\d\d|\d{3}|C\d|C1[0-8])\b/;
const KNOWN_ABROAD_FROM_LANGUAGES = 4;

const NAMED_CUISINE = new RegExp(anyOf(TELLING_IN_A_NAME), 'gu');

const servesFood = matcherFor(['amenity=restaurant|fast_food|cafe']);
const takesBookings = matcherFor(['reservation']);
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

/** From the cuisine tag, or else from a dish in the name of a place that serves food. */
export function cuisinesOf(tags) {
    const named = !tags.cuisine && servesFood(tags) ? fold(tags.name).match(NAMED_CUISINE)?.join(';') : undefined;
    return valuesOf(named ?? tags.cuisine).flatMap((spelling) => CUISINE_BY_SPELLING.get(spelling) ?? []);
}

/** The clues that follow from a place's own tags, for the tables' selectors. */
export function cluesIn(tags) {
    const cuisines = cuisinesOf(tags);
    const wording = [tags.name, tags['name:en'], tags.cuisine, tags.theme, tags['theatre:genre'], tags['theatre:type']];
    const topics = topicsIn(wording.join('\n'));
    const isNotable = hasOwnLink(tags);
    return {
        '@says': topics.join(';'),
        '@run_by': [...topics, ...(tags.operator ? topicsIn(tags.operator) : [])].join(';'),
        '@serves': cuisines[0]?.id,
        '@casual':
            (cuisines.length > 0 && cuisines.every(({ isCasual }) => isCasual)) ||
            (topics.includes('quick_food') && !isNotable && !takesBookings(tags)),
        '@notable': isNotable,
        '@sight':
            tags.tourism === 'attraction' || (isNotable && (isProtected(tags) || isOld(tags) || isKnownAbroad(tags))),
        '@documented': isNotable || isWrittenUp(tags),
    };
}
