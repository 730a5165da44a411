import { memoize } from '../memoize.js';
import { areWithin, circleAround } from './sphere.js';
import { TWIN_RADIUS_M, areTwins } from './twins.js';

const CLEARING_M = 30000;
const CACHED_PLACES = 50000;

function repeatedHashes(regions) {
    const hashes = new Uint32Array(regions.reduce((sum, { count }) => sum + count, 0));
    let filled = 0;
    for (const { tables, count } of regions) {
        hashes.set(tables.idHashes, filled);
        filled += count;
    }
    return new Set(hashes.sort().filter((hash, at) => hash === hashes[at + 1]));
}

/** Ids are compared wherever they lie, since two extracts can each clip a large park and put its middle far apart. */
function hideRepeatedIds(regions) {
    const suspects = repeatedHashes(regions);
    const seen = new Set();
    for (const region of regions) {
        region.tables.idHashes.forEach((hash, slot) => {
            if (!suspects.has(hash)) return;
            const { providerId } = region.placeAt(slot);
            if (seen.has(providerId)) region.hide(slot);
            seen.add(providerId);
        });
    }
}

/** Calls `found(slot, otherSlot)` for each place of `region` that has a twin in `other`. */
function findTwins(region, other, found) {
    const otherAt = memoize(CACHED_PLACES, (slot) => other.placeAt(slot));
    const near = (point, radiusM) => other.slotsWithin(circleAround(point, radiusM));

    // Slots run from neighbour to neighbour, so one wide search that finds nothing clears a long run of them.
    let clearing = null;
    for (let slot = 0; slot < region.count; slot += 1) {
        if (region.hidden[slot] || (clearing && region.chordSquaredTo(clearing, slot) <= clearing.chordSquared))
            continue;
        const place = region.placeAt(slot);
        const neighbours = near(place, TWIN_RADIUS_M);
        for (const otherSlot of neighbours) if (areTwins(place, otherAt(otherSlot))) found(slot, otherSlot);
        if (neighbours.size === 0 && near(place, CLEARING_M + TWIN_RADIUS_M).size === 0) {
            clearing = circleAround(place, CLEARING_M);
        }
    }
}

function hideTwins(earlier, later) {
    if (!areWithin(earlier.tables.bounds, later.tables.bounds, TWIN_RADIUS_M)) return;
    if (later.count <= earlier.count) findTwins(later, earlier, (slot) => later.hide(slot));
    else findTwins(earlier, later, (_, slot) => later.hide(slot));
}

/** Where several regions hold one place, the first of them goes on serving it, and the starter set comes last. */
export function hideDoubles(imported, starter) {
    if (imported.length > 1) hideRepeatedIds(imported);
    [...imported, starter].forEach((later, index) => {
        for (const earlier of imported.slice(0, index)) hideTwins(earlier, later);
    });
}
