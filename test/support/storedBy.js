import { readFileSync } from 'node:fs';

/** What a release left on a phone: the storage's `rows`, and `dataOf(name)` for one record as it was written. */
export default function storedBy(release) {
    const records = JSON.parse(readFileSync(new URL(`../fixtures/stored-${release}.json`, import.meta.url)));
    return {
        rows: Object.fromEntries(Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)])),
        dataOf: (name) => records[`whimbout:${name}`].data,
    };
}
