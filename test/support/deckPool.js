import { dealDeck } from '../../rules/deck.js';
import { candidatesIn } from '../../rules/deck/candidates.js';
import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';
import seededRandom from './seededRandom.js';

export const NOON_MS = Date.UTC(2026, 5, 1, 12);
export const hoursAfterNoon = (hours) => NOON_MS + hours * 60 * 60 * 1000;
export const openUntil = (hours) => ({ openSpans: [[hoursAfterNoon(-6), hoursAfterNoon(hours)]] });

/** A made-up Place with only the spec's fields, `metres` north of where `requestOf` stands. */
export function barePlace(id, { metres = 500, ...fields } = {}) {
    return {
        id,
        providerId: id,
        name: `Zq${id}`,
        lat: metres / EARTH_RADIUS_M / RADIANS,
        lng: 0,
        address: 'Near Fableton',
        types: ['restaurant'],
        priceLevel: null,
        openNow: null,
        hoursText: null,
        fetchedAt: new Date(NOON_MS).toISOString(),
        ...fields,
    };
}

/** Places with the ids `${prefix}0`, `${prefix}1` and so on. */
export function many(length, prefix, fields) {
    return Array.from({ length }, (_, index) => barePlace(`${prefix}${index}`, fields));
}

/** A new player's request for lunch, on the equator at the prime meridian. */
export function requestOf({ seed = 1, ...fields } = {}) {
    const moment = { origin: { lat: 0, lng: 0 }, nowMs: NOON_MS, random: seededRandom(seed) };
    return { category: 'feed_me', mustHaves: [], hiddenIds: [], memory: [], ...moment, ...fields };
}

/** A game in the dealing memory. */
export function dealtAgo(hours, places, winnerId = null) {
    return { dealtAt: hoursAfterNoon(-hours), placeIds: places.map(({ id }) => id), winnerId };
}

export function deal(places, options) {
    const request = requestOf(options);
    return dealDeck(candidatesIn(places, request), request).cards;
}

/** The decks that 40 seeds give. */
export function decksOf(places, options) {
    return Array.from({ length: 40 }, (_, seed) => deal(places, { ...options, seed }));
}

export const idsOf = (cards) => cards.map(({ placeId }) => placeId);
export const countOf = (prefix, cards) => idsOf(cards).filter((id) => id.startsWith(prefix)).length;
/** Each number of such cards that a deck held. */
export const countsOf = (prefix, decks) => [...new Set(decks.map((cards) => countOf(prefix, cards)))].sort();
export const shareOf = (prefix, decks) => countOf(prefix, decks.flat()) / decks.flat().length;
