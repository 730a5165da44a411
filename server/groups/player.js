import { cleanNickname, distinctNickname, MAX_PLAYERS, nicknameProblem } from '../../rules/group.js';
import { Refusal } from '../refusal.js';
import { randomPlayerId } from './codes.js';

const SEATS = Array.from({ length: MAX_PLAYERS }, (_, at) => at + 1);

/** A player in the first seat that `others` leave free. The first to sit down is the host. */
export function createPlayer(typedNickname, others) {
    const seat = SEATS.find((number) => others.every((other) => other.seat !== number));
    if (!seat) throw new Refusal('conflict', 'Session is full');
    const problem = nicknameProblem(typedNickname);
    if (problem) throw new Refusal('invalid', problem);

    const taken = others.map((other) => other.nickname);
    return {
        id: randomPlayerId(),
        seat,
        nickname: distinctNickname(cleanNickname(typedNickname), taken),
        host: others.length === 0,
        link: null,
        connectedAtMs: -Infinity,
    };
}

/** The link is let go before it is closed, so that its closing is not taken for the player dropping out. */
export function hangUp(player) {
    const { link } = player;
    player.link = null;
    link?.close();
}
