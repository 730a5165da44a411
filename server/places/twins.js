import { metresBetween } from '../../rules/geo.js';
import { fold } from '../../rules/text.js';
import { kindOf } from '../../rules/kinds.js';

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
    ресторан кафе бар музеи`.split(/\s+/),
);
const SPELLINGS = new Map(Object.entries({ saint: 'st', theater: 'theatre', center: 'centre', mount: 'mt' }));

/** A name's words without case, accents, articles, possessives or plurals. */
export function nameWords(name) {
    const words = fold(name).match(/[\p{L}\p{N}]+(['’]s\b)?/gu) ?? [];
    const telling = words.filter((word) => !FILLER_WORDS.has(word));
    if (telling.length === 0) return [fold(name)];
    return telling.map((word) => SPELLINGS.get(word) ?? word.replace(/(?<=..)['’]?s$/, ''));
}

/** The words of a name that do more than say what kind of place it is. */
export const ownWords = (name) => nameWords(name).filter((word) => !KIND_WORDS.has(word));

const isStarter = (place) => place.providerId.startsWith('starter:');
const isVenue = (place) => kindOf(place).isVenue;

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

// A pub can be named after the park that it faces.
function areAlike(a, b) {
    return isVenue(a) === isVenue(b) || kindOf(a).isAlsoSight || kindOf(b).isAlsoSight;
}

/** "Tartine" for "Tartine Bakery". Against the starter set, also "Dickens Museum" for "Charles Dickens Museum". */
function isShortFor(short, long, isLoose) {
    if (!short.every((word) => long.includes(word)) || short.every((word) => KIND_WORDS.has(word))) return false;
    return (isLoose && short.length > 1) || long.every((word) => short.includes(word) || KIND_WORDS.has(word));
}

// Each place meets all its neighbours, so its names are split once.
const splitNames = new WeakMap();
function namesOf(place) {
    if (!splitNames.has(place)) splitNames.set(place, [place.name, place.nameEn].filter(Boolean).map(nameWords));
    return splitNames.get(place);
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
    const [one, other] = [a, b].map(({ name, nameEn }) => ownWords(nameEn ?? name));
    const shared = one.filter((word) => other.includes(word)).length;
    return shared > 0 && 2 * shared >= Math.min(one.length, other.length);
}

/** Whether two place records stand for one real place. */
export function areTwins(a, b) {
    if (a.providerId === b.providerId) return true;
    const apartM = metresBetween(a, b);
    if (apartM > SAME_DOOR_M) return apartM <= reachM(a, b) && areAlike(a, b) && shareName(a, b);
    return shareName(a, b) || (isStarter(a) !== isStarter(b) && areAlike(a, b) && shareMostWords(a, b));
}
