import { labelOf } from '../../rules/facts.js';

const TEASER_COLUMNS = 48;

/** A game's cards beside their names, with a * at the winner. */
export function deckText({ cards, places, winnerPlaceId, shortfall }) {
    const lines = cards.map(({ placeId, emoji, teaser, distanceM, priceBand, usuallyShut, unlit }, at) => {
        const details = [
            labelOf(places[at]),
            `${distanceM} m`,
            priceBand,
            usuallyShut && 'usually shut',
            unlit && 'unlit',
        ].filter(Boolean);
        const card = `${placeId === winnerPlaceId ? '*' : ' '} ${emoji} ${teaser.padEnd(TEASER_COLUMNS)}`;
        return `${card} ${JSON.stringify(places[at].name)} (${details.join(', ')})\n`;
    });
    return (shortfall ? 'Most places are shut. "Play anyway" deals:\n' : '') + lines.join('');
}
