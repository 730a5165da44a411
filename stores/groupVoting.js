import { cardIdOn } from '../rules/bracket.js';
import { judgePick } from '../rules/reactions.js';
import { isDeliberateTouch } from '../rules/soloPlay.js';
import { isRefusal } from './groupLink.js';

/** Whether the server settled `turn` without the vote that this phone cast in it. */
export const wasLate = (turn, matchups) => Boolean(turn?.votedFor) && matchups[turn.index].auto;

/**
 * The open matchup of a group as this phone sees it: the server's event, timed on our own clock.
 * `mishap` says that the player's last vote was 'lost' or 'late'.
 */
export function turnFrom({ remainingMs, seenMs, ...event }, earlier, now) {
    const deadline = now + remainingMs;
    if (earlier?.index === event.index) {
        return { ...earlier, ...event, deadline, votedFor: event.votedFor ?? earlier.votedFor };
    }
    // A relaunch shows the pair anew, but the pick is still timed from its first showing.
    const timedFrom = now - seenMs;
    return { ...event, deadline, shownAt: now, timedFrom, mishap: wasLate(earlier, event.matchups) ? 'late' : null };
}

/** Shows a vote at once, and takes it back if it never reaches the server. */
export async function castVote(store, send, { side, touchedAt }, now) {
    const { turn } = store.getState();
    if (turn.votedFor !== null || !isDeliberateTouch(touchedAt, turn.shownAt)) return;

    const cardId = cardIdOn(side, turn);
    const decisionMs = Math.round(now - turn.timedFrom);
    const vote = { cardId, matchup: turn.index, decisionMs };
    store.setState({
        turn: { ...turn, votedFor: cardId, mishap: null },
        lastPick: judgePick(turn.matchups, turn.index, decisionMs),
    });

    try {
        // The first vote stands, so sending it twice is harmless.
        await send(vote).catch(() => send(vote));
    } catch (error) {
        // A refused vote came after its matchup ended, which the next event shows.
        if (isRefusal(error)) return;
        store.setState((state) =>
            state.turn?.index === turn.index
                ? { turn: { ...state.turn, votedFor: null, mishap: 'lost' }, lastPick: null }
                : state,
        );
    }
}
