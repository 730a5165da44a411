// Mappers record that a place is gone by putting a state before its keys, as in "disused:amenity=cafe".
import { matcherFor, withTags } from './selectors.js';

const PLACE_KEYS = ['amenity', 'shop', 'tourism', 'leisure'];

export const PAST_STATES = ['disused', 'abandoned', 'demolished', 'destroyed', 'razed', 'removed', 'closed'];

const PREFIXES = [...PAST_STATES, 'was'];
const PREFIX = new RegExp(`^(${PREFIXES.join('|')}):`);

/** Selectors for whatever may once have been a place. */
export const FORMER_PLACES = [
    ...PREFIXES.flatMap((state) => PLACE_KEYS.map((key) => `${state}:${key}`)),
    'shop=vacant',
];

const hasPast = matcherFor(FORMER_PLACES);

/** An empty unit, which does not say what it was. */
export const isVacant = matcherFor(['shop=vacant', 'disused:shop=yes|vacant']);

/** The tags that it had before it closed or changed its trade, if it has. */
export function formerTags(tags) {
    const former = Object.keys(tags).filter((key) => PREFIX.test(key));
    if (former.length === 0 && !isVacant(tags)) return undefined;
    const revived = Object.fromEntries(former.map((key) => [key.replace(PREFIX, ''), tags[key]]));
    // Where there is a new tenant, the name is theirs.
    const isTaken = PLACE_KEYS.some((key) => tags[key] && tags[key] !== 'vacant');
    const left = isTaken ? {} : tags;
    return withTags(left, { name: left.name ?? tags.old_name, ...revived });
}

/** "disused:amenity=bank" on a restaurant only names the last tenant. */
export function isRetired(tags) {
    const isRepeated = (key) => tags[key] && PAST_STATES.some((state) => tags[`${state}:${key}`] === tags[key]);
    return hasPast(tags) && PLACE_KEYS.some(isRepeated);
}
