import { Refusal } from '../refusal.js';

/** The host's deck, once it is known to make a bracket in which every possible winner can be revealed. */
export function checkedDeck({ category, measuredFrom, cards, places }) {
    const seeds = new Set(cards.map((card) => card.seed));
    if (!cards.every((_, at) => seeds.has(at + 1))) {
        throw new Refusal('invalid', `The cards must have the seeds 1 to ${cards.length}, once each.`);
    }

    const dealt = cards.map((card) => places.find((place) => place.id === card.placeId));
    if (dealt.includes(undefined)) throw new Refusal('invalid', 'Each of the cards needs its entry in places.');
    if (new Set(dealt).size < cards.length) throw new Refusal('invalid', 'Two of the cards have the same placeId.');

    return { category, measuredFrom, cards, places: dealt };
}
