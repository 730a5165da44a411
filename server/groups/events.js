import { winnerId } from '../../rules/bracket.js';
import { VOTE_WINDOW_MS } from '../../rules/group.js';
import { msSince } from './timers.js';

// Everything that a player is ever told is built here, so this is the one file to read for what could leak.

const CLOSE_REASONS = {
    'host-left': 'Host left',
    expired: 'Session expired',
    shutdown: 'The server is restarting, so this session has ended',
    'not-found': 'This session has ended',
};

export function lobbyEvent({ code, state, deck, players }, receiver) {
    return {
        type: 'lobby',
        code,
        state,
        category: deck.category,
        measuredFrom: deck.measuredFrom,
        seat: receiver.seat,
        players: players.map(({ seat, nickname, link, host }) => ({ seat, nickname, connected: link !== null, host })),
        cards: deck.cards,
    };
}

export function matchupEvent(group, receiver) {
    const { ballot } = group;
    return {
        type: 'matchup',
        index: ballot.index,
        aId: ballot.pair.aId,
        bId: ballot.pair.bId,
        remainingMs: Math.max(0, VOTE_WINDOW_MS - msSince(group.changedAt)),
        seenMs: msSince(receiver.pairSentAt),
        ...group.turnout,
        votedFor: ballot.votes.get(receiver.seat)?.votedId ?? null,
        matchups: ballot.matchupsFor(receiver.seat),
    };
}

export function voteCountEvent({ ballot, turnout }) {
    return { type: 'vote-count', index: ballot.index, ...turnout };
}

export function resultEvent({ ballot, deck, scores, changedAt }, receiver) {
    return {
        type: 'result',
        winnerPlaceId: winnerId(ballot.matchups),
        places: deck.places,
        matchups: ballot.matchupsFor(receiver.seat),
        scores,
        ageMs: msSince(changedAt),
    };
}

export function closedEvent(cause) {
    return { type: 'closed', reason: CLOSE_REASONS[cause], cause };
}
