import { withoutByes } from './bracket.js';

export const REACTION_IDS = ['LIGHTNING', 'GUT_INSTINCT', 'ZERO_HESITATION'];

const LIGHTNING_UNDER_MS = 1000;
const RUN_UNDER_MS = 1500;
const GUT_INSTINCT_UNDER_MS = 2000;
const RUN_LENGTH = 3;

/** The reaction that a pick earns after `earlier`, the slots already settled, in the order they were played. */
export function reactionFor(decisionMs, earlier) {
    const times = [...withoutByes(earlier).map((matchup) => matchup.decisionMs), decisionMs];
    const run = times.reduce((length, ms) => (ms < RUN_UNDER_MS ? length + 1 : 0), 0);

    if (run > 0 && run % RUN_LENGTH === 0) return 'ZERO_HESITATION';
    if (decisionMs < LIGHTNING_UNDER_MS) return 'LIGHTNING';
    return decisionMs < GUT_INSTINCT_UNDER_MS ? 'GUT_INSTINCT' : null;
}

export function tallyReactions(matchups) {
    return REACTION_IDS.map((id) => ({ id, count: matchups.filter((matchup) => matchup.reaction === id).length }));
}
