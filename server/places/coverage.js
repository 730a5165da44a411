import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { MIN_DECK_SIZE } from '../../rules/bracket.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { eligiblePlaces } from '../../rules/deck.js';
import { metresBetween } from '../../rules/geo.js';
import { WIDEST_RADIUS_M } from '../../rules/search.js';

const TOWNS_OFFERED = 5;
const TOWNS_TRIED = 15;
// A town is offered for places of its own, and not for those of a neighbour at the edge of the widest search.
const IN_TOWN_M = 8000;
// A town this close to a larger one with places counts as its suburb.
const SUBURB_KM = 25;

function indexOf(points) {
    const index = new KDBush(points.length);
    for (const { lat, lng } of points) index.add(lng, lat);
    return index.finish();
}

/** The towns worth offering for a category, hours aside. The gazetteer runs from the largest town to the smallest. */
function findHubs(places, towns, category) {
    const stocked = [];
    for (let id = 0; id < towns.count; id += 1) {
        const point = towns.pointAt(id);
        if (places.hasDeck(point, IN_TOWN_M, category)) stocked.push({ id, ...point });
    }
    const index = indexOf(stocked);
    const hubs = stocked.filter(
        ({ lat, lng }, rank) => around(index, lng, lat, 1, SUBURB_KM, (other) => other < rank).length === 0,
    );
    return { townIds: hubs.map(({ id }) => id), index: indexOf(hubs) };
}

/** Returns the function behind GET /coverage: what can be played at a point, and where else a category can. */
export function createCoverage(places, towns) {
    const hubsByCategory = {};

    function canDeal({ lat, lng }, category, nowMs) {
        const body = places.answer({ lat, lng, radius: WIDEST_RADIUS_M, category }, nowMs, Math.random);
        return eligiblePlaces(JSON.parse(body).places, nowMs).length >= MIN_DECK_SIZE;
    }

    function nearestTowns(point, category, nowMs) {
        hubsByCategory[category] ??= findHubs(places, towns, category);
        const { townIds, index } = hubsByCategory[category];
        const offered = [];
        for (const hub of around(index, point.lng, point.lat, TOWNS_TRIED)) {
            const town = towns.townAt(townIds[hub]);
            if (canDeal(town, category, nowMs))
                offered.push({ ...town, distanceM: Math.round(metresBetween(point, town)) });
            if (offered.length === TOWNS_OFFERED) break;
        }
        return offered;
    }

    return ({ category, ...point }, nowMs) => ({
        covered: places.hasPlacesNear(point),
        playable: CATEGORY_IDS.filter((id) => canDeal(point, id, nowMs)),
        towns: nearestTowns(point, category, nowMs),
    });
}
