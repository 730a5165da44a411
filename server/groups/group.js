import { CODE_HELD_MS, MIN_PLAYERS, SESSION_MS, VOTE_WINDOW_MS } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { Ballot } from './ballot.js';
import { closedEvent, lobbyEvent, matchupEvent, resultEvent, voteCountEvent } from './events.js';
import { createPlayer, hangUp, nicknameAmong, withSeatFree } from './player.js';
import { msSince, Timers } from './timers.js';

const HOST_GRACE_MS = 20_000;
// How much quicker than the server saw it a phone may say that a pick was: the trip there and back on a poor link.
const TRAVEL_ALLOWANCE_MS = 1500;

/** The phone's time for a pick, held to what the server saw. */
function believableMs(player, claimedMs, openedAt) {
    const seenMs = Math.min(VOTE_WINDOW_MS, msSince(player.pairSentAt ?? openedAt));
    return Math.round(Math.min(seenMs, Math.max(seenMs - TRAVEL_ALLOWANCE_MS, claimedMs ?? seenMs)));
}

/** One Group Session, from lobby to result. Players are reached through links, `{ send(event), close() }`. */
export class Group {
    /** `onClosed` is told for how many milliseconds the code is to be held for the host. */
    constructor({ code, deck, host, onClosed }) {
        this.code = code;
        this.deck = deck;
        this.onClosed = onClosed;
        this.state = 'lobby';
        this.players = [host];
        this.ballot = null;
        this.scores = null;
        this.createdAt = performance.now();
        // When the current matchup opened, or the last one ended.
        this.changedAt = null;
        this.timers = new Timers();
        this.timers.set('session', SESSION_MS, () => this.close('expired'));
        this.awaitHost(0);
    }

    /** A vote already cast counts whatever became of its voter, and only connected players are waited for. */
    get turnout() {
        const { votes } = this.ballot;
        const awaited = this.players.filter(({ link, seat }) => link && !votes.has(seat));
        return { voted: votes.size, total: votes.size + awaited.length };
    }

    findPlayer(playerId) {
        return this.players.find((player) => player.id === playerId);
    }

    othersThan(player) {
        return this.players.filter((other) => other !== player);
    }

    join(request) {
        if (this.state === 'done') throw new Refusal('conflict', 'That game has finished');
        let player = this.findPlayer(request.playerId);
        if (player) {
            player.nickname = nicknameAmong(this.othersThan(player), request.nickname);
            player.awaySince = performance.now();
        } else {
            if (this.state === 'playing') throw new Refusal('conflict', 'Game already started');
            const others = withSeatFree(this.players);
            player = createPlayer(request, others);
            this.players = [...others, player].sort((a, b) => a.seat - b.seat);
        }
        this.tellEach(lobbyEvent);
        return player;
    }

    connect(player, link) {
        const wasAway = player.link === null;
        hangUp(player);
        player.link = link;
        if (player.host) this.timers.clear('host');

        this.tellEach(lobbyEvent, wasAway ? this.players : [player]);
        if (this.state === 'done') this.tellEach(resultEvent, [player]);
        if (this.state === 'playing') {
            player.pairSentAt ??= performance.now();
            this.tellEach(matchupEvent, [player]);
        }
        if (wasAway) this.countVotes();
    }

    disconnect(player, link, silentMs) {
        if (player.link !== link) return;
        player.link = null;
        player.awaySince = performance.now() - silentMs;
        if (player.host && this.state !== 'done') this.awaitHost(silentMs);
        this.tellEach(lobbyEvent);
        this.countVotes();
    }

    leave(player) {
        hangUp(player);
        this.players = this.othersThan(player);
        if (player.host && this.state !== 'done') return this.close('host-left');
        if (this.players.length === 0) return this.close('expired');
        this.tellEach(lobbyEvent);
        this.countVotes();
    }

    start(player) {
        if (!player.host) throw new Refusal('forbidden', 'Only the host can start the game.');
        if (this.state !== 'lobby') throw new Refusal('conflict', 'Game already started');
        if (this.players.filter(({ link }) => link).length < MIN_PLAYERS) {
            throw new Refusal('conflict', `A game needs at least ${MIN_PLAYERS} connected players.`);
        }
        this.state = 'playing';
        this.ballot = new Ballot(this.deck.cards);
        this.advance();
    }

    vote(player, { cardId, matchup, decisionMs }) {
        if (this.state === 'lobby') throw new Refusal('conflict', 'The game has not started yet.');
        const { index, pair, votes } = this.ballot;
        if (this.state === 'done' || (matchup ?? index) !== index) {
            throw new Refusal('conflict', 'That matchup is not open for votes.');
        }
        if (cardId !== pair.aId && cardId !== pair.bId) {
            throw new Refusal('conflict', 'That card is not in this matchup.');
        }
        if (votes.has(player.seat)) return;

        this.ballot.cast(player.seat, cardId, believableMs(player, decisionMs, this.changedAt));
        this.countVotes();
    }

    close(cause, holdMs = 0) {
        this.state = 'closed';
        this.timers.clearAll();
        this.onClosed(holdMs);
        this.tellEach(() => closedEvent(cause));
        this.players.forEach(hangUp);
    }

    /** A host who goes missing from the lobby is often only sending the invite, so its code outlasts the closing. */
    awaitHost(awayMs) {
        this.timers.set('host', HOST_GRACE_MS - awayMs, () => {
            const holdMs = Math.min(CODE_HELD_MS, SESSION_MS - msSince(this.createdAt));
            this.close('host-left', this.state === 'lobby' ? holdMs : 0);
        });
    }

    countVotes() {
        if (this.state !== 'playing') return;
        const count = voteCountEvent(this);
        this.tellEach(() => count);
        // When everyone drops at once the window runs out, so that the game does not race to its end without them.
        if (count.voted > 0 && count.voted === count.total) this.settleMatchup();
    }

    settleMatchup() {
        this.ballot.settle();
        this.advance();
    }

    advance() {
        this.changedAt = performance.now();
        if (this.ballot.pair) this.openMatchup();
        else this.finish();
    }

    openMatchup() {
        for (const player of this.players) player.pairSentAt = player.link ? this.changedAt : null;
        this.timers.set('matchup', VOTE_WINDOW_MS, () => this.settleMatchup());
        this.tellEach(matchupEvent);
    }

    /** The result waits for absent players until the session expires. */
    finish() {
        this.state = 'done';
        this.scores = this.ballot.scores(this.players);
        this.timers.clear('matchup');
        this.timers.clear('host');
        this.tellEach(resultEvent);
    }

    tellEach(eventFor, players = this.players) {
        for (const player of players) player.link?.send(eventFor(this, player));
    }
}
