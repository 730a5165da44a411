import { remember } from '../hours/remember.js';
import { circleAround } from './sphere.js';
import { TWIN_RADIUS_M, areTwins } from './twins.js';

const SAME_SPOT_M = 2;
const CLEARING_M = 30000;
const CACHED_PLACES = 50000;

/** Calls `found(slot, otherSlot)` for each place of `region` that `other` holds too. */
function findDoubles(region, other, found) {
    const otherAt = remember(CACHED_PLACES, (slot) => other.placeAt(slot));
    const near = (point, radiusM) => other.slotsWithin(circleAround(point, radiusM));

    function twinsAmong(candidates, slot) {
        const place = candidates.length ? region.placeAt(slot) : null;
        return candidates.filter((otherSlot) => areTwins(place, otherAt(otherSlot)));
    }

    // Slots run from neighbour to neighbour, so one wide search that finds nothing clears a long run of them.
    let clearing = null;
    for (let slot = 0; slot < region.count; slot += 1) {
        if (clearing && region.chordSquaredTo(clearing, slot) <= clearing.chordSquared) continue;
        if (region.hidden[slot]) continue;
        const point = region.pointAt(slot);

        // Where extracts overlap, nearly every double lies on the very same spot.
        let twins = twinsAmong(near(point, SAME_SPOT_M), slot);
        if (twins.length === 0) {
            const neighbours = near(point, TWIN_RADIUS_M);
            twins = twinsAmong(neighbours, slot);
            const isRemote = neighbours.length === 0 && near(point, CLEARING_M + TWIN_RADIUS_M).length === 0;
            if (isRemote) clearing = circleAround(point, CLEARING_M);
        }
        for (const otherSlot of twins) found(slot, otherSlot);
    }
}

/** Where several regions hold one place, only the earliest of them goes on serving it. */
export function hideDoubles(regions) {
    regions.forEach((later, index) => {
        for (const earlier of regions.slice(0, index)) {
            if (later.count <= earlier.count) findDoubles(later, earlier, (slot) => later.hide(slot));
            else findDoubles(earlier, later, (_, slot) => later.hide(slot));
        }
    });
}
