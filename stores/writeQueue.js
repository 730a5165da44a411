import { createStore } from 'zustand/vanilla';
import { logFailure } from '../utils/logger.js';

/** Runs every write in the order it was asked for. One that fails is kept, and is tried again whenever another works. */
export default function createWriteQueue() {
    const store = createStore(() => ({ failure: null, isDismissed: false }));
    const failed = new Map();
    let queue = Promise.resolve();

    function clear(name) {
        if (failed.delete(name) && failed.size === 0) store.setState({ failure: null });
    }

    async function attempt(name, write) {
        try {
            await write();
            clear(name);
            return true;
        } catch (error) {
            logFailure('Saving', error);
            failed.set(name, write);
            store.setState({ failure: error });
            return false;
        }
    }

    async function attemptFailed() {
        for (const [name, write] of [...failed]) if (failed.has(name)) await attempt(name, write);
    }

    function enqueue(task) {
        queue = queue.then(task);
        return queue;
    }

    return {
        ...store,

        /** Resolves to whether it worked. A later write under the same name replaces a failed one. */
        run: (name, write) =>
            enqueue(async () => {
                const hasWorked = await attempt(name, write);
                if (hasWorked) await attemptFailed();
                else store.setState({ isDismissed: false });
                return hasWorked;
            }),

        retry: () => enqueue(attemptFailed),
        dismiss: () => store.setState({ isDismissed: true }),

        /** Resolves once nothing is queued, also by the writes that were. */
        async settled() {
            for (let last; last !== queue;) await (last = queue);
        },

        /** Drops the failed writes of records that were then deleted, so that a retry cannot bring them back. */
        forget(startingWith = '') {
            [...failed.keys()].filter((name) => name.startsWith(startingWith)).forEach(clear);
        },
    };
}
