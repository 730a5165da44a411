import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { FORMER_IDS_MAX } from '../../rules/shapes.js';
import { fold } from '../../rules/text.js';
import { isStarter } from './record.js';

const SAME_DOOR_M = 30;
const VENUE_REACH_M = 100;
const SIGHT_REACH_M = 250;
const STARTER_REACH_M = 600;

/** No twins lie further apart than this. It is the reach of kinds so large that two maps put their middle far apart. */
export const TWIN_RADIUS_M = 1500;

const FILLER_WORDS = new Set('the a and of at le la les l el il de du des del della di da do d der die das'.split(' '));
const KIND_WORDS = new Set(
    `restaurant ristorante restaurante trattoria cafe caffe coffee bakery bar pub tavern saloon lounge club grill kitchen
    museum musee museo museu gallery theatre cinema park garden market shop store book bookshop bookstore bookseller
    rooftop ресторан кафе бар музеи`.split(/\s+/),
);
const SPELLINGS = new Map(Object.entries({ saint: 'st', theater: 'theatre', center: 'centre', mount: 'mt' }));

/** A name's words without case, accents, articles, possessives or plurals. */
export function nameWords(name) {
    const words = fold(name).match(/[\p{L}\p{N}]+(['’]s\b)?/gu) ?? [];
    const telling = words.filter((word) => !FILLER_WORDS.has(word));
    if (telling.length === 0) return [fold(name)];
    return telling.map((word) => SPELLINGS.get(word) ?? word.replace(/(?<=..)['’]?s$/, ''));
}

/** Those of a name's words that do more than say what kind of place it is. */
export const withoutKindWords = (words) => words.filter((word) => !KIND_WORDS.has(word));

const isVenue = (place) => kindOf(place).isVenue;
const isStarterBusiness = (place) => isStarter(place) && (isVenue(place) || kindOf(place).isShop);
const union = (...lists) => [...new Set(lists.flatMap((list) => list ?? []))];

/** Whether its address is its own, and not a nearby street or town. */
export const hasStreet = ({ address }) => !address.startsWith('Near ');

/** How far from an imported place another import of it can lie. */
export function twinReachM(place) {
    if (kindOf(place).isSprawling) return TWIN_RADIUS_M;
    return isVenue(place) ? VENUE_REACH_M : SIGHT_REACH_M;
}

function reachM(a, b) {
    const shared = Math.min(twinReachM(a), twinReachM(b));
    if (isStarter(a) || isStarter(b)) return Math.max(shared, STARTER_REACH_M);
    return a.chain && b.chain ? SAME_DOOR_M : shared;
}

/** A café and a gallery of one name are two outings, and a pub can be named after the park that it faces. */
function areAlike(a, b, apartM) {
    const [one, other] = [kindOf(a), kindOf(b)];
    // An empty unit has no kind. In a map it often bears the name of a business that has moved next door.
    if (a.types.length === 0 || b.types.length === 0) return [a, b].some(isStarterBusiness);
    if (one.isAlsoSight || other.isAlsoSight) return true;
    const isVague = one.isVague || other.isVague;
    if (one.isVenue !== other.isVenue) return isVague && apartM <= SAME_DOOR_M;
    if (one.isVenue || isVague || isStarter(a) !== isStarter(b)) return true;
    return one.categories.some((category) => other.categories.includes(category));
}

/** "Tartine" for "Tartine Bakery". Against the starter set, also "Dickens Museum" for "Charles Dickens Museum". */
function isShortFor(short, long, isLoose) {
    if (!short.every((word) => long.includes(word)) || withoutKindWords(short).length === 0) return false;
    return (isLoose && short.length > 1) || withoutKindWords(long).every((word) => short.includes(word));
}

/** The `nameWords` of its name, and of any Latin one. */
export const splitNames = ({ name, nameEn }) => [name, nameEn].filter(Boolean).map(nameWords);

// Each place meets many neighbours, so its names are split once.
const namesByPlace = new WeakMap();

function namesOf(place) {
    if (!namesByPlace.has(place)) namesByPlace.set(place, splitNames(place));
    return namesByPlace.get(place);
}

function shareName(a, b) {
    const isLoose = isStarter(a) !== isStarter(b);
    const mayShorten = a.types[0] === b.types[0] || (isVenue(a) && isVenue(b));
    const agree = (one, other) =>
        one.join('') === other.join('') ||
        (mayShorten && (isShortFor(one, other, isLoose) || isShortFor(other, one, isLoose)));
    return namesOf(a).some((one) => namesOf(b).some((other) => agree(one, other)));
}

/** "Gelateria Fassi" and "Palazzo del Freddo Giovanni Fassi": enough for a starter place at the very same door. */
function shareMostWords(a, b) {
    const [one, other] = [a, b].map((place) => withoutKindWords(namesOf(place).at(-1)));
    const shared = one.filter((word) => other.includes(word)).length;
    return shared > 0 && 2 * shared >= Math.min(one.length, other.length);
}

// A park often has an official name on the map and another in speech, and two parks do not share a middle.
const shareGrounds = (a, b) => [a, b].every((place) => kindOf(place).knownBy === 'contents');

/** Whether two place records stand for one real place. */
export function areTwins(a, b) {
    if (a.providerId === b.providerId) return true;
    const apartM = metresBetween(a, b);
    if (apartM > reachM(a, b) || !areAlike(a, b, apartM)) return false;
    if (shareName(a, b)) return true;
    return apartM <= SAME_DOOR_M && isStarter(a) !== isStarter(b) && (shareMostWords(a, b) || shareGrounds(a, b));
}

/** Two imported places whose `splitNames` make them twins have one of these lists in common, once it is joined. */
export function twinKeys(names) {
    return [...names, ...names.map((words) => withoutKindWords(words).sort())].filter((words) => words[0]);
}

/** A kind can only suggest that a place is free, so any word of a price outweighs it. */
function priceLevelOf(twins, types) {
    const level = Math.max(...twins.map(({ priceLevel }) => priceLevel ?? -1));
    return level < (types.includes('ticketed') ? 1 : 0) ? null : level;
}

/** A pub in a landmark, or a restaurant in a casino. */
function isInsideOther(a, b) {
    const shareCategory = kindOf(a).categories.some((category) => kindOf(b).categories.includes(category));
    return isVenue(a) !== isVenue(b) || (isVenue(a) && !shareCategory);
}

// The date and fame of a landmark are not those of the pub inside it.
const NOT_SHARED = { foundedYear: undefined, heightM: undefined, maker: undefined, knownFor: undefined };

/** "A shop" says more than "an attraction": that it has a door, and when that is open. */
const isClearerThan = (place, other) =>
    kindOf(other).isVague && place.types.length > 0 && !kindOf(place).isVague && !isVenue(place);

// A map's bare "attraction" counts as an oddity only until its twin shows it to be, say, the cathedral.
const categoriesBeside = (place, twin) => (isClearerThan(twin, place) && !isStarter(place) ? [] : place.categories);

/** The record that serves for both twins: `kept`, with whatever only `twin` knows. */
export function withFactsOf(kept, twin) {
    const known = Object.entries(kept).filter(([, value]) => value != null);
    const { hours, rawHours, zone } = twin.hours && !kept.hours ? twin : kept;
    const clearer = isClearerThan(twin, kept) ? twin : kept;
    const types = union(clearer.types.slice(0, 1), kept.types.slice(1), twin.types.slice(1));
    return {
        ...twin,
        ...(isInsideOther(kept, twin) && NOT_SHARED),
        ...Object.fromEntries(known),
        address: hasStreet(twin) && !hasStreet(kept) ? twin.address : kept.address,
        categories: union(categoriesBeside(kept, twin), categoriesBeside(twin, kept)),
        types,
        setting: clearer.setting,
        priceLevel: priceLevelOf([kept, twin], types),
        hours,
        rawHours,
        zone,
        formerIds: union([twin.providerId], kept.formerIds, twin.formerIds)
            .filter((id) => id !== kept.providerId)
            .slice(0, FORMER_IDS_MAX),
    };
}
