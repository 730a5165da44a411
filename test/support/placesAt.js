import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';
import { loadPlaces } from '../../server/places/catalog.js';
import { FIXTURE_POINT, createPlacesDir } from './placesDir.js';
import seededRandom from './seededRandom.js';

/** A Friday. */
export const NOON_MS = Date.parse('2027-01-08T12:00Z');

export const northBy = (metres) => ({ lat: FIXTURE_POINT.lat + metres / EARTH_RADIUS_M / RADIANS });

export const catalogOf = async (records) => loadPlaces(await createPlacesDir(records));

/** What GET /places gives: by default, for Feed Me within 3 km of FIXTURE_POINT. */
export function placesAt(catalog, { nowMs = NOON_MS, seed = 1, ...query } = {}) {
    const search = { ...FIXTURE_POINT, radius: 3000, category: 'feed_me', ...query };
    return JSON.parse(catalog.answer(search, nowMs, seededRandom(seed))).places;
}
