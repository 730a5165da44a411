import * as v from 'valibot';
import { countGame } from '../rules/access.js';
import { Category, Game, integer, orNull } from '../rules/shapes.js';
import { extendStreak } from '../rules/streak.js';
import { phoneTime } from '../utils/time.js';
import { recordNameOf } from './gameRecord.js';
import createPersistedStore from './persistedStore.js';

const Count = v.optional(integer(0, Number.MAX_SAFE_INTEGER), 0);
const LocalDate = orNull(v.pipe(v.string(), v.isoDate()));

const DailyUsage = v.object({
    /** The last day on which a game was started. */
    localDate: LocalDate,
    /** How many were started that day. */
    gamesStarted: Count,
});

const Streak = v.object({
    /** Days in a row with a finished game, up to `lastPlayedDate`. */
    current: Count,
    /** The longest so far. */
    best: Count,
    /** The last day on which a game was finished. */
    lastPlayedDate: LocalDate,
});

const Progress = v.object({
    /** What the daily limit counts. */
    usage: v.optional(DailyUsage, {}),
    /** Days of play in a row. */
    streak: v.optional(Streak, {}),
    /** The best Gut Score. */
    bestScore: Game.entries.gutScore,
    /** The record name of a game that has begun and not yet ended. */
    openGame: orNull(v.string()),
    /** The last finished game, by its record name, until its winner is scratched off. */
    unrevealedGame: orNull(
        v.object({ name: v.string(), category: Category, isNewBest: v.optional(v.boolean(), false) }),
    ),
});

/** A streak that has lost its date would read as broken, so it takes that of the last game started. */
function keepStreakDated({ streak, ...progress }) {
    const lastPlayedDate = streak.lastPlayedDate ?? (streak.current > 0 ? progress.usage.localDate : null);
    return { ...progress, streak: { ...streak, lastPlayedDate } };
}

const PROGRESS = { name: 'progress', shape: v.pipe(Progress, v.transform(keepStreakDated)), migrations: [] };

/** The daily count, the streak and the best score. They stand apart from History, so deleting games keeps them. */
export default function createProgressStore(device) {
    const store = createPersistedStore(device, PROGRESS);

    return {
        ...store,

        open: (game) =>
            store.update(({ usage }) => ({
                usage: countGame(usage, phoneTime(Date.parse(game.startedAt))),
                openGame: recordNameOf(game),
            })),

        closeUnfinished: () => store.update(() => ({ openGame: null })),

        closeFinished: (game) =>
            store.update(({ streak, bestScore }) => ({
                streak: extendStreak(streak, phoneTime(Date.parse(game.endedAt ?? game.startedAt)).date),
                bestScore: Math.max(bestScore ?? 0, game.gutScore),
                openGame: null,
                unrevealedGame: {
                    name: recordNameOf(game),
                    category: game.category,
                    isNewBest: game.gutScore > (bestScore ?? 0),
                },
            })),
    };
}
