import { winnerId } from '../rules/bracket.js';
import { gutScore } from '../rules/score.js';
import { logFailure } from '../utils/logger.js';
import { GAME_PREFIX, gameRecord, recordNameOf } from './gameRecord.js';

/**
 * Every game played, each in a record of its own. That is written before the progress, so a kill in between can be put
 * right. A finished game whose write fails is held as `unsaved` until a retry works.
 */
export default function createGameLog({ records, writes }, { progress, unsaved }) {
    const markRevealed = () => progress.update(() => ({ unrevealedGame: null }));

    function save(game) {
        const name = recordNameOf(game);
        writes.run(name, async () => {
            try {
                await records.write(gameRecord(name), game);
                unsaved.release(name);
            } catch (error) {
                if (game.state === 'done') unsaved.hold(game);
                throw error;
            }
        });
    }

    /** Resolves to null when the game cannot be read. */
    async function read(name) {
        try {
            return unsaved.find(name) ?? (await records.read(gameRecord(name)));
        } catch (error) {
            logFailure('Reading a game', error);
            return null;
        }
    }

    function abandon(game) {
        save({ ...game, state: 'abandoned' });
        progress.closeUnfinished();
    }

    return {
        abandon,
        markRevealed,
        read,

        begin(game) {
            progress.open(game);
            save(game);
        },

        /** Returns the outcome that Reveal and Winner Detail show. The player's `position` passes through unstored. */
        finish({ position = null, ...played }) {
            const game = {
                ...played,
                state: 'done',
                endedAt: played.endedAt ?? new Date().toISOString(),
                winnerPlaceId: winnerId(played.matchups),
                gutScore: gutScore(played.matchups),
            };
            save(game);
            progress.closeFinished(game);
            return { game, isNewBest: progress.getState().unrevealedGame.isNewBest, position };
        },

        /** Resolves to the outcome whose winner has not been scratched off, or to null. */
        async waitingOutcome() {
            const { unrevealedGame } = progress.getState();
            if (!unrevealedGame) return null;

            await writes.settled();
            const game = await read(unrevealedGame.name);
            if (game?.state === 'done') return { game, isNewBest: unrevealedGame.isNewBest, position: null };
            markRevealed();
            return null;
        },

        /** Saves what the last launch could not, and closes the game that was open when the app was killed. */
        async recover() {
            unsaved.getState().games.forEach(save);

            const { openGame } = progress.getState();
            const game = openGame && (await read(openGame));
            if (game?.state === 'done') progress.closeFinished(game);
            else if (game) abandon(game);
        },

        /** Resolves to the record name of every game, newest first. */
        async names() {
            await writes.retry();
            const stored = await records.names(GAME_PREFIX);
            return [...new Set([...stored, ...unsaved.getState().games.map(recordNameOf)])].sort().reverse();
        },

        /** Deletes games by their record names, then calls `onDeleted`. A failure is retried like any write's. */
        remove: (names, onDeleted) =>
            writes.run(`deleting ${names[0]} and ${names.length - 1} more`, async () => {
                await records.remove(names);
                names.forEach((name) => writes.forget(name));
                names.forEach(unsaved.release);
                if (names.includes(progress.getState().unrevealedGame?.name)) markRevealed();
                onDeleted();
            }),
    };
}
