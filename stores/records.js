import { logFailure } from '../utils/logger.js';

const KEY_PREFIX = 'whimbout:';
const FORMAT_VERSION = 1;

function parse(text) {
    try {
        return JSON.parse(text) ?? {};
    } catch {
        return {};
    }
}

/** Named, versioned records on the device, one storage row each. */
export default function createRecords(storage) {
    return {
        /**
         * Resolves to `decode(data)`, or to null when the record is absent or damaged; `decode` throws on damage.
         * Rejects when the storage fails or a later release wrote the record: good data may be there.
         */
        async read(name, decode) {
            const text = await storage.getItem(KEY_PREFIX + name);
            if (text === null) return null;

            const { version, data } = parse(text);
            if (version > FORMAT_VERSION) throw new Error('It was saved by a newer version of Whimbout.');
            try {
                return decode(data);
            } catch (error) {
                logFailure('A stored record is damaged', error);
                return null;
            }
        },

        write: (name, data) => storage.setItem(KEY_PREFIX + name, JSON.stringify({ version: FORMAT_VERSION, data })),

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

/** A `decode` for a record that is stored just as it is used. */
export function checkedBy(isSound) {
    return (data) => {
        if (!isSound(data)) throw new Error('It does not have the expected fields.');
        return data;
    };
}
