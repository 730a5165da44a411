import { withoutByes } from './bracket.js';

export const REACTION_IDS = ['LIGHTNING', 'GUT_INSTINCT', 'ZERO_HESITATION'];

const LIGHTNING_UNDER_MS = 1000;
const RUN_UNDER_MS = 1500;
const GUT_INSTINCT_UNDER_MS = 2000;
export const RUN_LENGTH = 3;

/** Which of a run's three fast picks this one is, or 0 when it is too slow for a run. */
function placeInRun(decisionMs, earlier) {
    const times = [...withoutByes(earlier).map((matchup) => matchup.decisionMs), decisionMs];
    return times.reduce((place, ms) => (ms < RUN_UNDER_MS ? (place % RUN_LENGTH) + 1 : 0), 0);
}

/** The reaction that a pick earns after `earlier`, the slots already settled, in the order they were played. */
export function reactionFor(decisionMs, earlier) {
    if (placeInRun(decisionMs, earlier) === RUN_LENGTH) return 'ZERO_HESITATION';
    if (decisionMs < LIGHTNING_UNDER_MS) return 'LIGHTNING';
    return decisionMs < GUT_INSTINCT_UNDER_MS ? 'GUT_INSTINCT' : null;
}

/** All that the player is told about their pick in slot `index`. */
export function judgePick(matchups, index, decisionMs) {
    const earlier = matchups.slice(0, index);
    return { index, decisionMs, reaction: reactionFor(decisionMs, earlier), run: placeInRun(decisionMs, earlier) };
}

export function tallyReactions(matchups) {
    return REACTION_IDS.map((id) => ({ id, count: matchups.filter((matchup) => matchup.reaction === id).length }));
}
