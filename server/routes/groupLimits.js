import { Refusal } from '../refusal.js';

const WRONG_CODES_PER_MINUTE = 60;
const PLAYER_CALLS_PER_MINUTE = 240;
// Only the most recent callers are remembered, and one who floods is always among them.
const PLAYERS_REMEMBERED = 1000;

const playerIdOf = (request) => (request.method === 'GET' ? request.query : request.body)?.playerId;

function refuseIfExceeded({ isExceeded, ttlInSeconds }, reply, sentence) {
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new Refusal('too-many', `${sentence} Try again in a minute.`);
}

/**
 * A hook for routes that name a code. A seated player has an allowance of their own, so nothing that others do at
 * the same address can cost them a vote. Anyone else shares the address's allowance of wrong guesses. Once that is
 * spent a right code is refused too, or the refusals would still tell right from wrong.
 */
export function createGroupLimit(app, authority) {
    const countGuess = app.createRateLimit({ max: WRONG_CODES_PER_MINUTE });
    const countCall = app.createRateLimit({
        max: PLAYER_CALLS_PER_MINUTE,
        cache: PLAYERS_REMEMBERED,
        keyGenerator: playerIdOf,
    });

    return ({ needsSeat }) =>
        async function limit(request, reply) {
            const { code } = request.params;
            if (needsSeat && authority.isSeated(code, playerIdOf(request))) {
                return refuseIfExceeded(await countCall(request), reply, 'Too many requests.');
            }
            const isWrong = needsSeat || !authority.isOpen(code);
            return refuseIfExceeded(await countGuess(request, { increment: isWrong }), reply, 'Too many wrong codes.');
        };
}
