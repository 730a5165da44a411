import { MIN_DECK_SIZE } from './bracket.js';
import { worthDealing } from './deck/candidates.js';
import { chooseCandidates } from './deck/choose.js';
import { draftOf, writeTeasers } from './teasers/write.js';

const PRICE_BANDS = ['free', '$', '$$', '$$$', '$$$'];

const winnersLast = (pool) => [pool.filter(({ wonAt }) => !wonAt), pool.filter(({ wonAt }) => wonAt)];

/** Last resorts get in only when a game needs them, and those that can at least be visited come first. */
function poolsOf(candidates) {
    const worthy = worthDealing(candidates);
    const lastResorts = worthy.length < MIN_DECK_SIZE ? candidates.filter(({ isLastResort }) => isLastResort) : [];
    const visitableFirst = [false, true].map((isShut) =>
        lastResorts.filter(({ usuallyShut }) => usuallyShut === isShut),
    );
    return [worthy, ...visitableFirst].flatMap(winnersLast);
}

/** Up to eight `cards`, nearest first, and their `places`. */
export function dealDeck(candidates, { category, nowMs, random }) {
    const chosen = chooseCandidates(poolsOf(candidates), {
        category,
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
