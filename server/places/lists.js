/** The first index in a sorted list whose value is at least `value`. */
export function lowerBound(sorted, value) {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (sorted[middle] < value) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** The values of several lists in one typed array. */
export function concatenated(TypedArray, lists) {
    const all = new TypedArray(lists.reduce((length, list) => length + list.length, 0));
    let filled = 0;
    for (const list of lists) {
        all.set(list, filled);
        filled += list.length;
    }
    return all;
}

/** The items that one list has and the other lacks. */
export function inOnlyOne(one, other, keyOf = (item) => item) {
    const [ones, others] = [new Set(one.map(keyOf)), new Set(other.map(keyOf))];
    return [...one, ...other].filter((item) => ones.has(keyOf(item)) !== others.has(keyOf(item)));
}
