// What was dealt lately. A memory is a list of games, each `{ dealtAt, placeIds, winnerId }`, by `providerId`.
import { DAY_MS } from './calendar.js';
import { idsOf } from './hiding.js';

const CARD_REST_MS = 4 * DAY_MS;
const WINNER_REST_MS = 28 * DAY_MS;
const GAMES_KEPT = 100;

// A game dated ahead came from a wrong clock, and must not rest its cards for good.
const ageOf = ({ dealtAt }, nowMs) => Math.abs(nowMs - dealtAt);

/** The memory with a game added, or with its winner if it is already there. */
export function withGame(memory, { startedAt, places, winnerPlaceId }) {
    const game = {
        dealtAt: Date.parse(startedAt),
        placeIds: places.map(({ providerId }) => providerId),
        winnerId: places.find(({ id }) => id === winnerPlaceId)?.providerId ?? null,
    };
    const isSame = (other) => other.dealtAt === game.dealtAt && `${other.placeIds}` === `${game.placeIds}`;
    const others = memory.filter((other) => !isSame(other) && ageOf(other, game.dealtAt) < WINNER_REST_MS);
    const withoutRestedCards = (other) =>
        ageOf(other, game.dealtAt) < CARD_REST_MS ? other : { ...other, placeIds: [] };
    return [...others.map(withoutRestedCards), game].slice(-GAMES_KEPT);
}

/** A function from the branches of a chain to their latest `{ wonAt, dealtAt }`. Each is 0 once its rest is over. */
export function recall(memory, nowMs) {
    const [won, dealt] = [new Map(), new Map()];
    for (const game of [...memory].sort((a, b) => a.dealtAt - b.dealtAt)) {
        if (ageOf(game, nowMs) < WINNER_REST_MS) won.set(game.winnerId, game.dealtAt);
        if (ageOf(game, nowMs) < CARD_REST_MS) for (const id of game.placeIds) dealt.set(id, game.dealtAt);
    }
    const latest = (times, places) => Math.max(...places.flatMap(idsOf).map((id) => times.get(id) ?? 0));
    return (branches) => ({ wonAt: latest(won, branches), dealtAt: latest(dealt, branches) });
}
