import { MIN_PLAYERS, SESSION_MS, VOTE_WINDOW_MS } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { Ballot } from './ballot.js';
import { closedEvent, lobbyEvent, matchupEvent, resultEvent, voteCountEvent } from './events.js';
import { createPlayer, hangUp } from './player.js';

const HOST_GRACE_MS = 20_000;
const RESULT_KEPT_MS = 3 * 60_000;
// How much quicker than the server saw it a phone may say that a pick was: the trip there and back on a poor link.
const TRAVEL_ALLOWANCE_MS = 1500;

/** One Group Session, from lobby to result. Players are reached through links, `{ send(event), close() }`. */
export class Group {
    constructor({ code, deck, host, onClosed }) {
        this.code = code;
        this.deck = deck;
        this.onClosed = onClosed;
        this.state = 'lobby';
        this.players = [host];
        this.ballot = null;
        this.matchupOpenedAtMs = 0;
        this.scores = null;
        this.timers = {};
        this.closeAfter(SESSION_MS, 'expired');
        this.closeAfter(HOST_GRACE_MS, 'host-left');
    }

    get matchupAgeMs() {
        return Math.min(VOTE_WINDOW_MS, Math.round(performance.now() - this.matchupOpenedAtMs));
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

    join(nickname) {
        if (this.state !== 'lobby') throw new Refusal('conflict', 'Game already started');
        const player = createPlayer(nickname, this.players);
        this.players = [...this.players, player].sort((a, b) => a.seat - b.seat);
        this.tellEach(lobbyEvent);
        return player;
    }

    connect(player, link) {
        const wasAway = player.link === null;
        hangUp(player);
        player.link = link;
        player.connectedAtMs = performance.now();
        if (player.host) clearTimeout(this.timers['host-left']);

        this.tellEach(lobbyEvent, wasAway ? this.players : [player]);
        if (this.state === 'done') this.tellEach(resultEvent, [player]);
        if (this.state === 'playing') this.tellEach(matchupEvent, [player]);
        if (wasAway) this.countVotes();
    }

    disconnect(player, link, silentMs) {
        if (player.link !== link) return;
        player.link = null;
        if (player.host && this.state !== 'done') this.closeAfter(HOST_GRACE_MS - silentMs, 'host-left');
        this.tellEach(lobbyEvent);
        this.countVotes();
    }

    leave(player) {
        hangUp(player);
        this.players = this.players.filter((other) => other !== player);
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
        this.openMatchup();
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

        this.ballot.cast(player.seat, cardId, this.believableMs(player, decisionMs));
        this.countVotes();
    }

    close(cause) {
        this.state = 'closed';
        this.stopTimers();
        this.onClosed();
        this.tellEach(() => closedEvent(cause));
        this.players.forEach(hangUp);
    }

    /** The phone's time for a pick, held to what the server saw. Someone who reconnected saw the pair late. */
    believableMs(player, claimedMs) {
        const longestMs = this.matchupAgeMs;
        const shortestMs = Math.min(longestMs, performance.now() - player.connectedAtMs) - TRAVEL_ALLOWANCE_MS;
        return Math.round(Math.min(longestMs, Math.max(shortestMs, claimedMs ?? longestMs)));
    }

    openMatchup() {
        this.matchupOpenedAtMs = performance.now();
        this.setTimer('matchup', VOTE_WINDOW_MS, () => this.settleMatchup());
        this.tellEach(matchupEvent);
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
        if (this.ballot.pair) return this.openMatchup();

        this.state = 'done';
        this.scores = this.ballot.scores(this.players);
        this.stopTimers();
        this.closeAfter(RESULT_KEPT_MS, 'expired');
        this.tellEach(resultEvent);
    }

    tellEach(eventFor, players = this.players) {
        for (const player of players) player.link?.send(eventFor(this, player));
    }

    closeAfter(delayMs, cause) {
        this.setTimer(cause, delayMs, () => this.close(cause));
    }

    setTimer(name, delayMs, action) {
        clearTimeout(this.timers[name]);
        this.timers[name] = setTimeout(action, delayMs);
    }

    stopTimers() {
        for (const timer of Object.values(this.timers)) clearTimeout(timer);
    }
}
