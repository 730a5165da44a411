// geo-tz reads exact borders from 30 MB of tiles on disk, so zones are found at import and never by the server.
import { find, setCache } from 'geo-tz/all';
import { LruMap } from 'toad-cache';

// A border tile takes about a third of a megabyte, and an import stays in one neighbourhood at a time.
const CACHED_TILES = 50;

setCache({ store: new LruMap(CACHED_TILES) });

/**
 * Whose clock and calendar a place keeps: its IANA time zone and, when its hours name public holidays, the ISO 3166
 * code of each state that it may lie in, as in "Europe/Berlin DE-BW DE-BY". `statesAround(point)` gives those codes.
 */
export function zoneOf(place, statesAround) {
    const [timeZone] = find(place.lat, place.lng);
    return place.hours?.includes('PH') ? [timeZone, ...statesAround(place).toSorted()].join(' ') : timeZone;
}
