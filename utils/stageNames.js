import { withoutByes } from '../rules/bracket.js';

const ROUND_NAMES = ['Quarter-final', 'Semi-final', 'The final'];

/** A first round that some cards skip is no quarter-final. */
export function roundName(matchups, round) {
    return round === 1 && matchups.some(({ bye }) => bye) ? 'Qualifier' : ROUND_NAMES[round - 1];
}

/** "Quarter-final 2 of 4". A round of one pair needs no count. */
export function stageName(matchups, index) {
    const { round } = matchups[index];
    const inRound = withoutByes(matchups).filter((matchup) => matchup.round === round);
    const count = inRound.length > 1 ? ` ${inRound.indexOf(matchups[index]) + 1} of ${inRound.length}` : '';
    return roundName(matchups, round) + count;
}
