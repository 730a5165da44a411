import { AUTO_PICK_MS, cardIdOn, createMatchups, currentIndex, lowerSeedId, settleMatchup } from './bracket.js';
import { reactionFor } from './reactions.js';

export const GAME_MS = 50000;
const UNSEEN_MS = 200;

/** A touch that began before a pair showed, or just after, was aimed at the pair before it. */
export function isDeliberateTouch(touchedAt, shownAt) {
    return touchedAt - shownAt >= UNSEEN_MS;
}

/** Every time in a play is a reading of one steady clock, in milliseconds. */
export function startClock(play, now) {
    return { ...play, shownAt: now, deadline: now + GAME_MS };
}

export function startPlay(cards, now) {
    return startClock({ cards, matchups: createMatchups(cards) }, now);
}

/** From the deadline on, every open matchup goes to the lower seed. */
export function enforceDeadline(play, now) {
    const index = currentIndex(play.matchups);
    if (index === -1 || now < play.deadline) return play;

    const outcome = { pickedId: lowerSeedId(play.cards, play.matchups[index]), decisionMs: AUTO_PICK_MS, auto: true };
    return enforceDeadline({ ...play, matchups: settleMatchup(play.matchups, index, outcome) }, now);
}

/** `side` is 'a' or 'b'. Returns the same play when the pick does not count. */
export function applyPick(play, { side, touchedAt }, now) {
    if (now >= play.deadline) return enforceDeadline(play, now);

    const index = currentIndex(play.matchups);
    if (index === -1 || !isDeliberateTouch(touchedAt, play.shownAt)) return play;

    const pickedId = cardIdOn(side, play.matchups[index]);
    const decisionMs = Math.round(now - play.shownAt);
    const reaction = reactionFor(decisionMs, play.matchups.slice(0, index));
    const matchups = settleMatchup(play.matchups, index, { pickedId, decisionMs, reaction });
    return { ...play, matchups, shownAt: now };
}
