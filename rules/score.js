import { withoutByes } from './bracket.js';

const ZERO_SCORE_MS = 5000;
const SCORE_RANGE_MS = 4500;

export function totalDecisionMs(matchups) {
    return withoutByes(matchups).reduce((sum, matchup) => sum + matchup.decisionMs, 0);
}

export function gutScore(matchups) {
    const averageMs = totalDecisionMs(matchups) / withoutByes(matchups).length;
    const score = (100 * (ZERO_SCORE_MS - averageMs)) / SCORE_RANGE_MS;
    return Math.round(Math.min(100, Math.max(0, score)));
}

/** Null when the player made no pick of their own. */
export function fastestPickMs(matchups) {
    const own = withoutByes(matchups).filter((matchup) => !matchup.auto);
    return own.length ? Math.min(...own.map((matchup) => matchup.decisionMs)) : null;
}
