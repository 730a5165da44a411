import { memoize } from '../memoize.js';

const CACHED_VALUES = 5000;
const TERM = /^(!?)([^=!]+)(?:(!?)=(.+))?$/;

/** A tag's values as the tables spell them: "Fish and Chips; Tex-Mex" gives fish_and_chips and tex_mex. */
export const valuesOf = memoize(CACHED_VALUES, (text = '') => {
    const values = text.toLowerCase().split(/[;,]/);
    return values.map((value) => value.replace(/^[\s_]+|\s+$/g, '').replace(/[\s-]+/g, '_')).filter(Boolean);
});

function readTerm(term) {
    const [, lacks, key, differs, values] = term.match(TERM);
    return { key, values: values?.split('|'), isNegated: Boolean(lacks || differs) };
}

function holds({ key, values, isNegated }, tags) {
    const text = tags[key];
    if (!text) return isNegated;
    const isFound = values ? valuesOf(text).some((value) => values.includes(value)) : text !== 'no';
    return isFound !== isNegated;
}

/** A test of tags that passes when all the terms of any one selector hold: `key`, `!key`, `key=a|b`, `key!=a|b`. */
export function matcherFor(selectors) {
    const alternatives = selectors.map((selector) => selector.split(' ').map(readTerm));
    return (tags) => alternatives.some((terms) => terms.every((term) => holds(term, tags)));
}

/** A quick test for the millions of features that are no place. It reads no clues, so it lets too many through. */
export function sieveFor(selectors) {
    const byFirstTag = new Map();
    for (const selector of selectors) {
        const [first, ...rest] = selector.split(' ').map(readTerm);
        const terms = rest.filter(({ key }) => !key.startsWith('@'));
        for (const tag of first.values.map((value) => `${first.key}=${value}`)) {
            byFirstTag.set(tag, [...(byFirstTag.get(tag) ?? []), terms]);
        }
    }
    const keys = [...new Set(selectors.map((selector) => selector.split('=')[0]))];
    const passes = (tag, tags) => byFirstTag.get(tag)?.some((terms) => terms.every((term) => holds(term, tags)));
    return (tags) =>
        keys.some((key) => tags[key] && valuesOf(tags[key]).some((value) => passes(`${key}=${value}`, tags)));
}
