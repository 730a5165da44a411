import { DECK_SIZE, MIN_DECK_SIZE } from './bracket.js';
import { likelyOpen } from './deck/candidates.js';
import { chooseCandidates } from './deck/choose.js';
import { writeTeasers } from './teasers/write.js';

const PRICE_BANDS = ['free', '$', '$$', '$$$', '$$$'];

const winnersLast = (pool) => [pool.filter(({ wonAt }) => !wonAt), pool.filter(({ wonAt }) => wonAt)];

/** Up to eight `cards`, nearest first, and their `places`. Usually shut ones get in only when a game needs them. */
export function dealDeck(candidates, { category, nowMs, random }) {
    const open = likelyOpen(candidates);
    const shut = open.length < MIN_DECK_SIZE ? candidates.filter(({ usuallyShut }) => usuallyShut) : [];
    const chosen = chooseCandidates([open, shut].flatMap(winnersLast), DECK_SIZE, random);
    chosen.sort((a, b) => a.distanceM - b.distanceM);

    const places = chosen.map(({ place }) => place);
    const teasers = writeTeasers({ places, category, nowMs, random });
    const cards = chosen.map(({ place, distanceM, usuallyShut }, index) => ({
        placeId: place.id,
        ...teasers[index],
        seed: index + 1,
        distanceM,
        priceBand: PRICE_BANDS[place.priceLevel] ?? null,
        setting: place.setting ?? null,
        usuallyShut,
    }));
    return { category, cards, places };
}
