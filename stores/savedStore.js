import { createStore } from 'zustand/vanilla';
import { checkedBy } from './records.js';

/**
 * A store mirrored in one record. Until that record has been read, changes are also kept aside and are replayed on
 * top of it, so a failed read never ends with defaults written over good data.
 */
export default function createSavedStore({ records, saves }, { name, initial, isSound }) {
    const store = createStore(() => initial);
    let changesBeforeRead = [];

    async function readOnce() {
        if (changesBeforeRead === null) return;
        const saved = { ...initial, ...(await records.read(name, checkedBy(isSound))) };
        store.setState(changesBeforeRead.reduce((state, change) => ({ ...state, ...change(state) }), saved));
        changesBeforeRead = null;
    }

    return {
        ...store,
        load: () => saves.run(name, readOnce),

        /** `change` maps the state to the fields that differ. It shows at once, and resolves to whether it was saved. */
        update(change) {
            store.setState(change);
            changesBeforeRead?.push(change);
            // The state as it is now, so that a later change cannot reach the disk ahead of the writes before it.
            const changed = changesBeforeRead ? null : store.getState();
            return saves.run(name, async () => {
                await readOnce();
                await records.write(name, changed ?? store.getState());
            });
        },

        /** For after the record was deleted. */
        reset() {
            changesBeforeRead = null;
            store.setState(initial, true);
        },
    };
}
