import { winnerId } from '../rules/bracket.js';
import { gutScore } from '../rules/score.js';
import { logFailure } from '../utils/logger.js';
import { packGame, recordNameOf, unpackGame } from './gameFormat.js';

/** Writes each game to its own record, and only then to the progress, so a kill in between can be put right. */
export default function createGameLog({ records, saves }, progress) {
    function save(game) {
        const name = recordNameOf(game);
        saves.run(name, () => records.write(name, packGame(game)));
    }

    function abandon(game) {
        save({ ...game, state: 'abandoned' });
        progress.closeUnfinished();
    }

    return {
        abandon,

        begin(game) {
            progress.open(game);
            save(game);
        },

        /** Returns what Reveal and Winner Detail show. */
        finish(played) {
            const game = {
                ...played,
                state: 'done',
                endedAt: new Date().toISOString(),
                winnerPlaceId: winnerId(played.matchups),
                gutScore: gutScore(played.matchups),
            };
            const isNewBest = game.gutScore > (progress.getState().bestScore ?? 0);
            save(game);
            progress.closeFinished(game);
            return { game, isNewBest };
        },

        /** Closes the game that was open when the app was killed. */
        async recover() {
            const { openGame } = progress.getState();
            if (!openGame) return;

            const game = await records.read(openGame, unpackGame).catch((error) => logFailure('Recovery', error));
            if (game?.state === 'done') progress.closeFinished(game);
            else if (game) abandon(game);
        },
    };
}
