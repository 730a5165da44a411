// A selector is terms that must all hold: `key`, `!key`, `key=a|b` or `key!=a|b`. A key that starts with @ names a clue,
// which is true or false, or else anything that `has` values.
import { memoize } from '../../memoize.js';
import { addTo } from '../addTo.js';

const CACHED_VALUES = 5000;
const TERM = /^(!?)(@?)([^=!]+)(?:(!?)=(.+))?$/;
const ANY_VALUE = '*';

/** A tag's values as the tables spell them: "Fish and Chips; Tex-Mex" gives fish_and_chips and tex_mex. */
export const valuesOf = memoize(CACHED_VALUES, (text = '') => {
    const values = text.toLowerCase().split(/[;,]/);
    return values.map((value) => value.replace(/^[\s_]+|\s+$/g, '').replace(/[\s-]+/g, '_')).filter(Boolean);
});

function readTerm(term) {
    const [, lacks, at, key, differs, values] = term.match(TERM);
    return { key, isClue: Boolean(at), values: values?.split('|'), isNegated: Boolean(lacks || differs) };
}

function isFound({ key, isClue, values }, tags, clues) {
    const found = isClue ? clues[key] : tags[key];
    if (!found) return false;
    if (isClue) return !values || values.some((value) => found.has(value));
    return values ? valuesOf(found).some((value) => values.includes(value)) : valuesOf(found)[0] !== 'no';
}

const termsOf = (selector) => selector.split(' ').map(readTerm);
const allHold = (terms, tags, clues) => terms.every((term) => isFound(term, tags, clues) !== term.isNegated);

/** A test of tags and their clues, which passes when any of the selectors does. */
export function matcherFor(selectors) {
    const alternatives = selectors.map(termsOf);
    return (tags, clues) => alternatives.some((terms) => allHold(terms, tags, clues));
}

/** The selector as far as tags alone can tell, so it lets too many through. */
export const withoutClues = (selector) => selector.replace(/ !?@\S+/g, '');

/**
 * For `[answer, selectors]` rows, gives the `first` or `all` of the answers that match, in order. Selectors are looked up
 * by their first term, which should be their rarest, and never a negation. `keys` are the tags that those terms name.
 */
export function tableOf(rows) {
    const byKey = new Map();
    const byClue = [];
    rows.forEach(([answer, selectors], order) => {
        for (const terms of selectors.map(termsOf)) {
            const { key, isClue, values = [ANY_VALUE] } = terms[0];
            const entry = { answer, order, terms };
            if (isClue) byClue.push(entry);
            else for (const value of values) addTo(byKey.get(key) ?? byKey.set(key, new Map()).get(key), value, entry);
        }
    });

    function entriesFor(tags) {
        const entries = [...byClue];
        for (const key in tags) {
            const byValue = byKey.get(key);
            if (!byValue) continue;
            for (const value of [ANY_VALUE, ...valuesOf(tags[key])]) entries.push(...(byValue.get(value) ?? []));
        }
        return entries;
    }

    const inOrder = (entries) => entries.sort((a, b) => a.order - b.order);
    return {
        keys: new Set(byKey.keys()),
        first: (tags, clues) => inOrder(entriesFor(tags)).find(({ terms }) => allHold(terms, tags, clues))?.answer,
        all(tags, clues) {
            const matches = [];
            for (const entry of entriesFor(tags)) {
                const isNew = !matches.some(({ order }) => order === entry.order);
                if (isNew && allHold(entry.terms, tags, clues)) matches.push(entry);
            }
            return inOrder(matches).map(({ answer }) => answer);
        },
    };
}
