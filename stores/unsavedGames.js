import * as v from 'valibot';
import { Game } from '../rules/shapes.js';
import { recordNameOf } from './gameRecord.js';
import createPersistedStore from './persistedStore.js';

const UNSAVED = {
    name: 'unsaved',
    shape: v.object({
        /** Finished games whose own record could not be written yet. */
        games: v.optional(v.array(Game), []),
    }),
    migrations: [],
};

/** A second place for a game whose write failed, so that History shows it and the next launch can save it. */
export default function createUnsavedGames(device) {
    const store = createPersistedStore(device, UNSAVED);
    const find = (name) => store.getState().games.find((game) => recordNameOf(game) === name);

    return {
        ...store,
        find,

        hold(game) {
            if (!find(recordNameOf(game))) store.update(({ games }) => ({ games: [...games, game] }));
        },

        release(name) {
            if (find(name))
                store.update(({ games }) => ({ games: games.filter((game) => recordNameOf(game) !== name) }));
        },
    };
}
