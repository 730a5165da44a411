import { createStore } from 'zustand/vanilla';
import { logFailure } from '../utils/logger.js';

const PAGE_SIZE = 40;
const UNOPENED = { status: 'loading', rows: [], unread: [], error: null };

/** Past games, newest first, read a page at a time. A row's `game` is null when its record cannot be read. */
export default function createHistoryStore(gameLog) {
    const store = createStore(() => UNOPENED);

    async function readPage(names) {
        const readRow = async (name) => ({ name, game: await gameLog.read(name) });
        return { rows: await Promise.all(names.slice(0, PAGE_SIZE).map(readRow)), unread: names.slice(PAGE_SIZE) };
    }

    function removeAll(names) {
        const gone = new Set(names);
        return gameLog.remove(names, () =>
            store.setState(({ rows, unread }) => ({
                rows: rows.filter((row) => !gone.has(row.name)),
                unread: unread.filter((name) => !gone.has(name)),
            })),
        );
    }

    return {
        ...store,

        async open() {
            store.setState(UNOPENED);
            try {
                store.setState({ status: 'ready', ...(await readPage(await gameLog.names())) });
            } catch (error) {
                logFailure('Reading History', error);
                store.setState({ status: 'failed', error });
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

        remove: (row) => removeAll([row.name]),

        clear() {
            const { rows, unread } = store.getState();
            return removeAll([...rows.map((row) => row.name), ...unread]);
        },
    };
}
