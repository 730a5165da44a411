import { cleanNickname, distinctNickname, MAX_PLAYERS, nicknameProblem } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { randomPlayerId } from './codes.js';
import { msSince } from './timers.js';

const SEATS = Array.from({ length: MAX_PLAYERS }, (_, at) => at + 1);
// Long enough to connect after joining, or to relaunch the app.
const SEAT_GUARDED_MS = 10_000;

/** A typed nickname as the `others` will see it. */
export function nicknameAmong(others, typed) {
    const problem = nicknameProblem(typed);
    if (problem) throw new Refusal('invalid', problem);
    const taken = others.map((other) => other.nickname);
    return distinctNickname(cleanNickname(typed), taken);
}

/** A player in the first seat that `others` leave free. The first to sit down is the host. */
export function createPlayer({ nickname, playerId = randomPlayerId() }, others) {
    return {
        id: playerId,
        seat: SEATS.find((number) => others.every((other) => other.seat !== number)),
        nickname: nicknameAmong(others, nickname),
        host: others.length === 0,
        link: null,
        // Readings of `performance.now()`: when they were last heard from, and first sent the current pair.
        awaySince: performance.now(),
        pairSentAt: null,
    };
}

/** Who stays when a newcomer sits down. In a full lobby, the guest who has been away the longest makes way. */
export function withSeatFree(players) {
    if (players.length < MAX_PLAYERS) return players;
    const [absent] = players
        .filter(({ host, link, awaySince }) => !host && !link && msSince(awaySince) >= SEAT_GUARDED_MS)
        .sort((a, b) => a.awaySince - b.awaySince);
    if (!absent) throw new Refusal('conflict', 'Session is full');
    return players.filter((player) => player !== absent);
}

/** The link is let go before it is closed, so that its closing is not taken for the player dropping out. */
export function hangUp(player) {
    const { link } = player;
    player.link = null;
    link?.close();
}
