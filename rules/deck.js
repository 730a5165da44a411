import { groupByChain } from './deck/chains.js';
import { chooseCandidates } from './deck/choose.js';
import { metresBetween } from './geo.js';
import { canBeDealt } from './hours.js';
import { writeTeasers } from './teasers/write.js';
import { isLikelyShut } from './usualHours.js';

const PRICE_BANDS = ['free', '$', '$$', '$$$', '$$$'];

function dealableChains(places, nowMs) {
    return groupByChain(places.filter((place) => canBeDealt(place, nowMs)));
}

/** The places that count toward a deck: not closed or closing, and one for each chain. */
export function eligiblePlaces(places, nowMs) {
    return dealableChains(places, nowMs).map(([branch]) => branch);
}

/** A chain stands for its nearest branch that is likely to be open, and repeats if any branch was dealt. */
function toCandidate(branches, { origin, nowMs, previous }) {
    const [best] = branches
        .map((place) => ({
            place,
            distanceM: Math.round(metresBetween(origin, place)),
            priceBand: PRICE_BANDS[place.priceLevel] ?? null,
            setting: place.setting ?? null,
            usuallyShut: isLikelyShut(place, nowMs),
        }))
        .sort((a, b) => a.usuallyShut - b.usuallyShut || a.distanceM - b.distanceM);
    return {
        ...best,
        isRepeat: branches.some(({ id }) => previous?.placeIds.includes(id)),
        wonLast: branches.some(({ id }) => id === previous?.winnerPlaceId),
    };
}

/**
 * Up to eight Cards from a fetched pool, nearest first.
 * `previous` is null, or the `{ placeIds, winnerPlaceId }` of the last game.
 */
export function dealCards({ places, origin, category, nowMs, random, previous }) {
    const candidates = dealableChains(places, nowMs).map((chain) => toCandidate(chain, { origin, nowMs, previous }));
    const chosen = chooseCandidates(candidates, random).sort((a, b) => a.distanceM - b.distanceM);
    const teasers = writeTeasers({ places: chosen.map(({ place }) => place), category, random });
    return chosen.map(({ place, distanceM, priceBand, setting, usuallyShut }, index) => ({
        placeId: place.id,
        teaser: teasers[index],
        seed: index + 1,
        distanceM,
        priceBand,
        setting,
        usuallyShut,
    }));
}
