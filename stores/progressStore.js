import { countGame } from '../rules/access.js';
import { localDateOf } from '../rules/calendar.js';
import { extendStreak, NO_STREAK } from '../rules/streak.js';
import { recordNameOf } from './gameFormat.js';
import createSavedStore from './savedStore.js';

/** The daily count, the streak and the best score. They stand apart from History, so deleting games keeps them. */
export default function createProgressStore(device) {
    const store = createSavedStore(device, {
        name: 'progress',
        // `openGame` names the record of a game that has begun and has not yet been closed here.
        initial: { usage: { localDate: null, gamesStarted: 0 }, streak: NO_STREAK, bestScore: null, openGame: null },
        isSound: ({ usage, streak, bestScore }) =>
            [usage.gamesStarted, streak.current, streak.best, bestScore ?? 0].every(
                (count) => Number.isInteger(count) && count >= 0,
            ),
    });

    return {
        ...store,

        open: (game) =>
            store.update(({ usage }) => ({
                usage: countGame(usage, new Date(game.startedAt)),
                openGame: recordNameOf(game),
            })),

        closeUnfinished: () => store.update(() => ({ openGame: null })),

        closeFinished: (game) =>
            store.update(({ streak, bestScore }) => ({
                streak: extendStreak(streak, localDateOf(new Date(game.endedAt))),
                bestScore: Math.max(bestScore ?? 0, game.gutScore),
                openGame: null,
            })),
    };
}
