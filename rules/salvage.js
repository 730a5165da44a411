import * as v from 'valibot';

function without(value, [key, ...deeper]) {
    const entries = Object.entries(value).flatMap(([name, inner]) => {
        if (name !== String(key)) return [[name, inner]];
        return deeper.length > 0 ? [[name, without(inner, deeper)]] : [];
    });
    return Array.isArray(value) ? entries.map(([, item]) => item) : Object.fromEntries(entries);
}

/**
 * Parses as much of `value` as is sound. A bad field takes its default and a bad list item is dropped. Only a field
 * that its shape requires takes the object around it along. Returns null when nothing is left.
 */
export default function salvage(shape, value) {
    for (let rest = value; ;) {
        const { success, output, issues } = v.safeParse(shape, rest, { abortEarly: true });
        if (success) return output;

        const keys = (issues[0].path ?? []).filter(({ input, key }) => Object.hasOwn(input, key)).map(({ key }) => key);
        if (keys.length === 0) return null;
        rest = without(rest, keys);
    }
}
