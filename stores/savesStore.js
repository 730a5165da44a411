import { createStore } from 'zustand/vanilla';
import { logFailure } from '../utils/logger.js';

/** Runs every write in the order it was asked for, and keeps the failed ones for the player to retry. */
export default function createSavesStore() {
    const store = createStore(() => ({ failure: null }));
    const failed = new Map();
    let queue = Promise.resolve();

    async function attempt(name, write) {
        try {
            await write();
            if (failed.delete(name) && failed.size === 0) store.setState({ failure: null });
            return true;
        } catch (error) {
            logFailure('Saving', error);
            failed.set(name, write);
            store.setState({ failure: error.name });
            return false;
        }
    }

    /** Resolves to whether it worked. A later write under the same name replaces a failed one. */
    function run(name, write) {
        queue = queue.then(() => attempt(name, write));
        return queue;
    }

    return {
        ...store,
        run,
        settled: () => queue,
        retry() {
            queue = queue.then(async () => {
                for (const [name, write] of [...failed]) await attempt(name, write);
            });
            return queue;
        },
        dismiss: () => store.setState({ failure: null }),

        /** Drops the failed writes of records that were then deleted, so that a retry cannot bring them back. */
        forget(startingWith = '') {
            [...failed.keys()].filter((name) => name.startsWith(startingWith)).forEach((name) => failed.delete(name));
        },
    };
}
