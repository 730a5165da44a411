import { FINAL_ROUND, ROUND_NAMES } from '../constants/rounds.js';
import { withoutByes } from '../rules/bracket.js';
import { distanceBand } from './format.js';

export function cardFacts({ distanceM, priceBand, setting, usuallyShut }, unit) {
    return {
        distance: distanceBand(distanceM, unit),
        price: priceBand === 'free' ? 'Free' : priceBand,
        setting: setting === 'outdoor' ? 'Outdoor' : null,
        warning: usuallyShut ? 'Usually shut now' : null,
    };
}

export function spokenCard(card, unit) {
    return [card.teaser, ...Object.values(cardFacts(card, unit))].filter(Boolean).join('. ');
}

/** "Quarter-final 2 of 4". Byes are not counted. */
export function stageName(matchups, index) {
    const { round } = matchups[index];
    if (round === FINAL_ROUND) return ROUND_NAMES[round];
    const inRound = withoutByes(matchups).filter((matchup) => matchup.round === round);
    return `${ROUND_NAMES[round]} ${inRound.indexOf(matchups[index]) + 1} of ${inRound.length}`;
}
