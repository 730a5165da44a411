// Where regions overlap, each real place is served once, by the newest region that knows of it.
import { metresBetween } from '../../rules/geo.js';
import { idsOf } from '../../rules/hiding.js';
import { areaAround, overlap, widen } from './area.js';
import { cellsIn } from './census.js';
import { areaOfCell } from './grid.js';
import { isStarter } from './record.js';
import { TWIN_RADIUS_M, areTwins, twinReachM, withFactsOf } from './twins.js';

/** Two extracts can each clip a large park and put its middle far apart, so an id is looked for this far away. */
export const SAME_ID_RADIUS_M = 100_000;

const twinAreaOf = (record) => areaAround(record, isStarter(record) ? TWIN_RADIUS_M : twinReachM(record));

/** An open twin comes before a closed one, since a business that moves along the street leaves both. */
function twinIn(region, record, area) {
    const rank = (twin) => metresBetween(record, twin) + (twin.isClosed ? TWIN_RADIUS_M : 0);
    const twins = region.recordsWithin(area, (other) => other.name && areTwins(record, other));
    return twins.sort((a, b) => rank(a) - rank(b))[0];
}

/** The newest of some regions that has its own record of this place, and that record's id. */
function successorOf(record, regions) {
    if (regions.length === 0) return null;
    const area = twinAreaOf(record);
    const ids = isStarter(record) ? [] : idsOf(record);
    for (const region of regions) {
        const successor = ids.map((id) => region.find(id)).find(Boolean)?.record ?? twinIn(region, record, area);
        if (successor) return { region, id: successor.providerId };
    }
    return null;
}

/** The starter set knows things that the map does not. What an older map said is out of date, so only its ids pass on. */
function inherit(heir, former) {
    if (heir.providerId === former.providerId && !former.formerIds) return heir;
    const merged = withFactsOf(heir, former);
    return isStarter(former) ? merged : { ...heir, formerIds: merged.formerIds };
}

/** The records outside a cell that are close enough to have a twin in it. */
function recordsBeside(cell, region) {
    const area = areaOfCell(cell);
    return cellsIn(region.census, widen(area, TWIN_RADIUS_M))
        .filter((other) => other !== cell)
        .flatMap((other) => region.recordsIn(other))
        .filter((record) => !record.isClosed && overlap(twinAreaOf(record), area));
}

/** A `{ region, record }` for each place that is served from a cell. `regions` run from the newest to the oldest. */
export function mergeCell(cell, regions) {
    const reach = widen(areaOfCell(cell), SAME_ID_RADIUS_M);
    const served = new Map();
    const newer = [];

    /** Hands a record to its successor, and says whether it has one. */
    function handOver(record) {
        const successor = successorOf(record, newer);
        const heir = served.get(successor?.id);
        if (heir && heir.region === successor.region) heir.record = inherit(heir.record, record);
        return successor !== null;
    }

    for (const region of regions.filter(({ header }) => overlap(header.area, reach))) {
        if (served.size > 0) recordsBeside(cell, region).forEach(handOver);
        for (const record of region.recordsIn(cell)) {
            if (!record.isClosed && !handOver(record)) served.set(record.providerId, { region, record });
        }
        newer.push(region);
    }
    return [...served.values()];
}

/** The `{ region, record }` that is served under an id, or in place of the record that had it. */
export function findMerged(id, regions) {
    const rank = regions.findIndex((region) => region.find(id));
    if (rank < 0) return null;
    const { cell, record } = regions[rank].find(id);
    const successor = record.isClosed ? null : successorOf(record, regions.slice(0, rank));
    if (successor) return findMerged(successor.id, regions);
    return mergeCell(cell, regions).find((served) => served.record.providerId === record.providerId) ?? null;
}

/** The record that is served for a place which may since have left every region, or have a new id. */
export function findSuccessor(place, regions) {
    const id = isStarter(place) ? place.providerId : successorOf(place, regions)?.id;
    return id && findMerged(id, regions)?.record;
}
