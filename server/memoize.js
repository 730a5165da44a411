import { FifoMap } from 'toad-cache';

/** `compute`, keeping its latest `size` results. */
export function memoize(size, compute, keyOf = (first) => first) {
    const cache = new FifoMap(size);
    return (...args) => {
        const key = keyOf(...args);
        let value = cache.get(key);
        if (value === undefined) {
            value = compute(...args);
            cache.set(key, value);
        }
        return value;
    };
}
