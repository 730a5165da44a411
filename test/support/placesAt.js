import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';
import { loadPlaces } from '../../server/places/catalog.js';
import { isStarter } from '../../server/places/record.js';
import { openStore } from '../../server/places/store.js';
import { FIXTURE_POINT, createPlacesDir } from './placesDir.js';
import seededRandom from './seededRandom.js';

/** A Friday. */
export const NOON_MS = Date.parse('2027-01-08T12:00Z');

export const northBy = (metres) => ({ lat: FIXTURE_POINT.lat + metres / EARTH_RADIUS_M / RADIANS });

export const catalogOf = async (records) => loadPlaces(await createPlacesDir(records));

/** What GET /places gives: by default, for Feed Me within 3 km of FIXTURE_POINT. */
export async function placesAt(catalog, { nowMs = NOON_MS, seed = 1, ...query } = {}) {
    const search = { ...FIXTURE_POINT, radius: 3000, category: 'feed_me', ...query };
    return JSON.parse(await catalog.answer(search, nowMs, seededRandom(seed))).places;
}

export const namesOf = (places) => places.map(({ name }) => name).sort();

/** The records that a PLACES_DIR serves, apart from the starter set's. */
export async function importedIn(directory) {
    const store = await openStore(directory);
    const records = [...store.walk()].filter((record) => !isStarter(record));
    store.close();
    return records;
}
