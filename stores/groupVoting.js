import { cardIdOn } from '../rules/bracket.js';
import { reactionFor } from '../rules/reactions.js';
import { isDeliberateTouch } from '../rules/soloPlay.js';

/** The open matchup of a group as this phone sees it: the server's event, timed on our own clock. */
export function turnFrom({ remainingMs, ...event }, earlier, now) {
    const isSamePair = earlier?.index === event.index;
    return {
        ...event,
        deadline: now + remainingMs,
        shownAt: isSamePair ? earlier.shownAt : now,
        votedFor: event.votedFor ?? (isSamePair ? earlier.votedFor : null),
        voteLost: false,
    };
}

/** Shows a vote at once, and takes it back if it never reaches the server. */
export async function castVote(store, send, { side, touchedAt }, now) {
    const { turn } = store.getState();
    if (turn.votedFor !== null || !isDeliberateTouch(touchedAt, turn.shownAt)) return;

    const cardId = cardIdOn(side, turn);
    const decisionMs = Math.round(now - turn.shownAt);
    const vote = { cardId, matchup: turn.index, decisionMs };
    store.setState({
        turn: { ...turn, votedFor: cardId, voteLost: false },
        lastPick: { index: turn.index, reaction: reactionFor(decisionMs, turn.matchups.slice(0, turn.index)) },
    });

    try {
        // The first vote stands, so sending it twice is harmless.
        await send(vote).catch(() => send(vote));
    } catch {
        store.setState((state) =>
            state.turn?.index === turn.index
                ? { turn: { ...state.turn, votedFor: null, voteLost: true }, lastPick: null }
                : state,
        );
    }
}
