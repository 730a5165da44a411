/** The path of every field and list item in `value`, at any depth. */
export function pathsIn(value) {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map((path) => [key, ...path])]);
}

export const valueAt = (value, path) => path.reduce((inner, key) => inner?.[key], value);

/** A copy of `value` with `junk` at `path`. */
export function damaged(value, path, junk) {
    const copy = JSON.parse(JSON.stringify(value));
    valueAt(copy, path.slice(0, -1))[path.at(-1)] = junk;
    return copy;
}
