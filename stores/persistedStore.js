import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

/**
 * A store mirrored in one record, whose shape gives every field a default. Until the record has been read, changes are
 * also kept aside and are replayed on top of it, so a failed read never ends with defaults written over good data.
 */
export default function createPersistedStore({ records, writes }, record) {
    const initial = v.parse(record.shape, {});
    const store = createStore(() => initial);
    let changesBeforeRead = [];

    async function readOnce() {
        if (changesBeforeRead === null) return;
        const saved = (await records.read(record)) ?? initial;
        store.setState(changesBeforeRead.reduce((state, change) => ({ ...state, ...change(state) }), saved));
        changesBeforeRead = null;
    }

    return {
        ...store,
        load: () => writes.run(record.name, readOnce),

        /** `change` maps the state to the fields that differ. It shows at once, and resolves to whether it was saved. */
        update(change) {
            store.setState(change);
            changesBeforeRead?.push(change);
            // The state as it is now, so that a later change cannot reach the disk ahead of the writes before it.
            const changed = changesBeforeRead ? null : store.getState();
            return writes.run(record.name, async () => {
                await readOnce();
                await records.write(record, changed ?? store.getState());
            });
        },

        /** For after the record was deleted. */
        reset() {
            changesBeforeRead = null;
            store.setState(initial, true);
        },
    };
}
