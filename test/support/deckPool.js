import { dealCards } from '../../rules/deck.js';
import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';
import seededRandom from './seededRandom.js';

export const NOON_MS = Date.UTC(2026, 5, 1, 12);
export const hoursAfterNoon = (hours) => NOON_MS + hours * 60 * 60 * 1000;

/** A made-up Place with only the spec's fields, `metres` north of where `dealOf` stands. */
export function barePlace(id, { metres = 500, ...fields } = {}) {
    return {
        id,
        providerId: `starter:test/${id}`,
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

export function dealOf(places, { seed = 1, ...rest } = {}) {
    const origin = { lat: 0, lng: 0 };
    return { places, origin, category: 'feed_me', nowMs: NOON_MS, random: seededRandom(seed), previous: null, ...rest };
}

export const deal = (places, options) => dealCards(dealOf(places, options));

/** The decks that 40 seeds give. */
export function decksOf(places, options) {
    return Array.from({ length: 40 }, (_, seed) => deal(places, { ...options, seed }));
}
