import * as v from 'valibot';
import { Code, GroupDeck, Nickname, Secret } from '../rules/groupShapes.js';
import { Game, Instant, orNull } from '../rules/shapes.js';

export const SEAT = {
    name: 'seat',
    migrations: [],
    shape: v.object({
        /** The group's code. */
        code: Code,
        /** The secret that the server knows this player by. */
        playerId: Secret,
        /** The id that the finished game is stored under. */
        gameId: Game.entries.id,
        /** When this phone was last let in. */
        takenAt: Instant,
        /** When this phone saw its first pair. */
        startedAt: orNull(Instant),
        /** Whether this player opened the group. */
        isHost: v.optional(v.boolean(), false),
        /** What a guest asks to be let in again as. */
        nickname: orNull(Nickname),
        /** What a host opens the lobby again with. */
        table: orNull(v.object({ ...GroupDeck.entries, nickname: Nickname })),
        /** A host's claim to the code. */
        reopenToken: orNull(Secret),
        /** The code that a reopened lobby had before. */
        reopenedFrom: orNull(Code),
    }),
};

export const GUEST = {
    name: 'guest',
    migrations: [],
    shape: v.object({
        /** A uuid that never leaves the phone. Its player id in each group is drawn from it. */
        secret: orNull(v.pipe(v.string(), v.uuid())),
        /** The invite that last launched the app, and when it stops counting. */
        launchInvite: orNull(v.object({ code: Code, expiresAtMs: v.number() })),
    }),
};
