import { bandOf } from './distance.js';
import { blurPoint, metresBetween } from './geo.js';

/**
 * A host's deal as it may leave the phone. A provider's id can spell the name, so the ids are blank. Eight distances
 * would place the host, and so would their order, so a card tells only its band from their rounded position, and the
 * seeds follow only that. The server passes cards on as they come, so all of a group's clients use the same ids.
 */
export function groupDeckOf({ category, measuredFrom, position, cards, places }) {
    const entrants = cards
        .map((card) => {
            const place = places.find(({ id }) => id === card.placeId);
            const metres = position ? metresBetween(blurPoint(position), place) : card.distanceM;
            return { place, card: { ...card, distanceM: bandOf(metres).typicalM } };
        })
        .sort((a, b) => a.card.distanceM - b.card.distanceM || (a.place.providerId < b.place.providerId ? -1 : 1));
    const idAt = (at) => `card-${at + 1}`;

    return {
        category,
        measuredFrom: measuredFrom === 'player' ? 'host' : measuredFrom,
        cards: entrants.map(({ card }, at) => ({ ...card, placeId: idAt(at), seed: at + 1 })),
        places: entrants.map(({ place }, at) => ({ ...place, id: idAt(at) })),
    };
}
