import { MIN_DECK_SIZE } from './bracket.js';
import { worthDealing } from './deck/candidates.js';
import { chooseCandidates } from './deck/choose.js';
import { draftOf, writeTeasers } from './teasers/write.js';

const PRICE_BANDS = ['free', '$', '$$', '$$$', '$$$'];

const winnersLast = (pool) => [pool.filter(({ wonAt }) => !wonAt), pool.filter(({ wonAt }) => wonAt)];

/** A last resort gets in only when a game needs it, and a usually shut one only when it still does. */
function poolsOf(candidates) {
    const tiers = [
        worthDealing(candidates),
        candidates.filter(({ isLastResort, usuallyShut }) => isLastResort && !usuallyShut),
        candidates.filter(({ usuallyShut }) => usuallyShut),
    ];
    return tiers.filter((_tier, at) => tiers.slice(0, at).flat().length < MIN_DECK_SIZE).flatMap(winnersLast);
}

/** Up to eight `cards`, nearest first, and their `places`. */
export function dealDeck(candidates, { category, nowMs, random }) {
    const chosen = chooseCandidates(poolsOf(candidates), {
        draftOf: (place) => draftOf(place, category, nowMs),
        random,
    });

    const teasers = writeTeasers(
        chosen.map(({ draft }) => draft),
        random,
    );
    const cards = chosen.map(({ place, distanceM, usuallyShut, unlit }, index) => ({
        placeId: place.id,
        ...teasers[index],
        seed: index + 1,
        distanceM,
        priceBand: PRICE_BANDS[place.priceLevel] ?? null,
        setting: place.setting ?? null,
        usuallyShut,
        unlit,
    }));
    return { category, cards, places: chosen.map(({ place }) => place) };
}
