import salvage from '../rules/salvage.js';
import { logFailure } from '../utils/logger.js';

const KEY_PREFIX = 'whimbout:';

class NewerVersionError extends Error {
    message = 'It was saved by a newer version of Whimbout.';
}

const versionOf = ({ migrations }) => migrations.length + 1;

function decode(record, text) {
    const { version, data } = JSON.parse(text);
    if (version > versionOf(record)) throw new NewerVersionError();

    const pending = version >= 1 ? record.migrations.slice(version - 1) : [];
    return salvage(
        record.shape,
        pending.reduce((older, migrate) => migrate(older), data),
    );
}

/**
 * Versioned records on the device, one storage row each. A record is declared as `{ name, shape, migrations }`, where
 * `migrations[0]` turns the data of version 1 into that of version 2, and so on. A new field with a default needs none.
 */
export default function createRecords(storage) {
    return {
        /**
         * Resolves to null when the record is absent, or nothing of it can be salvaged.
         * Rejects when the storage fails or a later release wrote the record: good data may be there.
         */
        async read(record) {
            const text = await storage.getItem(KEY_PREFIX + record.name);
            try {
                return text === null ? null : decode(record, text);
            } catch (error) {
                if (error instanceof NewerVersionError) throw error;
                // A parser's message quotes the text, which can hold a position.
                logFailure('A stored record is damaged', error.name);
                return null;
            }
        },

        /** Only what the shape declares reaches the disk. */
        async write(record, data) {
            const row = { version: versionOf(record), data: salvage(record.shape, data) };
            if (row.data === null) throw new Error('The data does not fit its record.');
            await storage.setItem(KEY_PREFIX + record.name, JSON.stringify(row));
        },

        async remove(names) {
            if (names.length > 0) await storage.multiRemove(names.map((name) => KEY_PREFIX + name));
        },

        async names(startingWith = '') {
            const keys = await storage.getAllKeys();
            return keys
                .filter((key) => key.startsWith(KEY_PREFIX + startingWith))
                .map((key) => key.slice(KEY_PREFIX.length));
        },
    };
}
