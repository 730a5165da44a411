import { createStore } from 'zustand/vanilla';
import { logFailure } from '../utils/logger.js';
import { GAME_PREFIX, unpackGame } from './gameFormat.js';

const PAGE_SIZE = 40;
const UNOPENED = { status: 'loading', rows: [], unread: [] };

/** Past games, newest first, read a page at a time. A row's `game` is null when its record cannot be read. */
export default function createHistoryStore({ records, saves }) {
    const store = createStore(() => UNOPENED);

    async function readPage(names) {
        const readRow = async (name) => ({ name, game: await records.read(name, unpackGame).catch(() => null) });
        return { rows: await Promise.all(names.slice(0, PAGE_SIZE).map(readRow)), unread: names.slice(PAGE_SIZE) };
    }

    /** Deletes every game whose record name starts with `prefix`. */
    function removeAll(prefix) {
        const { rows, unread } = store.getState();
        const names = [...rows.map((row) => row.name), ...unread].filter((name) => name.startsWith(prefix));
        const gone = new Set(names);

        return saves.run(`deleting ${prefix}`, async () => {
            await records.remove(names);
            saves.forget(prefix);
            store.setState((state) => ({
                rows: state.rows.filter((row) => !gone.has(row.name)),
                unread: state.unread.filter((name) => !gone.has(name)),
            }));
        });
    }

    return {
        ...store,

        async open() {
            store.setState(UNOPENED);
            try {
                await saves.settled();
                const names = await records.names(GAME_PREFIX);
                store.setState({ status: 'ready', ...(await readPage(names.sort().reverse())) });
            } catch (error) {
                logFailure('Reading History', error);
                store.setState({ status: 'failed' });
            }
        },

        close: () => store.setState(UNOPENED),

        async readMore() {
            const { unread } = store.getState();
            if (unread.length === 0) return;
            const page = await readPage(unread);
            store.setState((state) =>
                state.unread === unread ? { ...page, rows: [...state.rows, ...page.rows] } : state,
            );
        },

        remove: (row) => removeAll(row.name),
        clear: () => removeAll(GAME_PREFIX),
    };
}
