import { Refusal } from '../refusal.js';

const WRONG_CODES_PER_MINUTE = 60;
const PLAYER_CALLS_PER_MINUTE = 240;
// Only the most recent callers are remembered, and one who floods is always among them.
const PLAYERS_REMEMBERED = 1000;

const playerIdOf = (request) => (request.body ?? request.query).playerId;

function refuseIfExceeded({ isExceeded, ttlInSeconds }, reply, sentence) {
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new Refusal('too-many', `${sentence} Try again in a minute.`);
}

/** Route options for calls that name a code: those open to anyone, and those that need a player id. */
export function createGroupLimits(app, authority) {
    const limitAddress = app.rateLimit();
    const countGuess = app.createRateLimit({ max: WRONG_CODES_PER_MINUTE });
    const countCall = app.createRateLimit({
        max: PLAYER_CALLS_PER_MINUTE,
        cache: PLAYERS_REMEMBERED,
        keyGenerator: playerIdOf,
    });

    /** Once an address has used up its guesses a right code is refused too, or the answers would still tell. */
    async function limitGuesses(request, reply, isWrong) {
        refuseIfExceeded(await countGuess(request, { increment: isWrong }), reply, 'Too many wrong codes.');
    }

    const forAnyone = {
        preHandler: (request, reply) => limitGuesses(request, reply, !authority.isInUse(request.params.code)),
    };

    const forPlayers = {
        // A seated player has an allowance of their own, so nothing that others do at that address costs them a vote.
        config: { rateLimit: false },
        async preHandler(request, reply) {
            const isSeated = authority.isSeated(request.params.code, playerIdOf(request));
            if (isSeated) refuseIfExceeded(await countCall(request), reply, 'Too many requests.');
            else await limitGuesses(request, reply, true);
        },
        // A body that cannot be read names no player, so it counts against the address after all.
        async errorHandler(error, request, reply) {
            if (!(error instanceof Refusal)) await limitAddress(request, reply);
            throw error;
        },
    };

    return { forAnyone, forPlayers };
}
