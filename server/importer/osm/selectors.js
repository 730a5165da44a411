// A selector is terms that must all hold: `key`, `!key`, `key=a|b` or `key!=a|b`. A key that starts with @ names a clue,
// which is true or false, or else anything that `has` values.
import { memoize } from '../../memoize.js';
import { addTo } from '../addTo.js';

const CACHED_VALUES = 5000;
const TERM = /^(!?)(@?)([^=!]+)(?:(!?)=(.+))?$/;
const SAYS_NO = /^ ?no ?$/i;
const TOKENS = Symbol('tokens');

/** A tag's values as the tables spell them: "Fish and Chips; Tex-Mex" gives fish_and_chips and tex_mex. */
export const valuesOf = memoize(CACHED_VALUES, (text = '') => {
    const values = text.toLowerCase().split(/[;,]/);
    return values.map((value) => value.replace(/^[\s_]+|\s+$/g, '').replace(/[\s-]+/g, '_')).filter(Boolean);
});

// Each key and key=value that a selector names has a number, its token, so that matching compares no text.
const vocabulary = new Map();
let tokenCount = 0;

function tokenFor(key, value) {
    if (!vocabulary.has(key)) vocabulary.set(key, { token: tokenCount++, byValue: new Map() });
    const { token, byValue } = vocabulary.get(key);
    if (value && !byValue.has(value)) byValue.set(value, tokenCount++);
    return value ? byValue.get(value) : token;
}

/** Tags that selectors can test, from their keys and values in turn. */
export function tagsFrom(list) {
    const tags = Object.create(null);
    const tokens = (tags[TOKENS] = []);
    for (let at = 0; at < list.length; at += 2) {
        const [key, text] = [list[at], list[at + 1]];
        if (!text) continue;
        tags[key] = text;
        const known = vocabulary.get(key);
        if (!known) continue;
        if (!SAYS_NO.test(text)) tokens.push(known.token);
        if (known.byValue.size === 0) continue;
        for (const value of known.byValue.has(text) ? [text] : valuesOf(text))
            tokens.push(known.byValue.get(value) ?? -1);
    }
    return tags;
}

/** The tags with some changed, or with `undefined` removed. */
export const withTags = (tags, changes) => tagsFrom(Object.entries({ ...tags, ...changes }).flat());

function readTerm(term) {
    const [, lacks, at, key, differs, alternatives] = term.match(TERM);
    const values = alternatives?.split('|') ?? null;
    const tokens = at ? null : (values ?? ['']).map((value) => tokenFor(key, value));
    return { key, values, tokens, isNegated: Boolean(lacks || differs) };
}

function isFound({ key, values, tokens }, tags, clues) {
    if (tokens) return tokens.some((token) => tags[TOKENS].includes(token));
    const clue = clues[key];
    return Boolean(clue) && (!values || values.some((value) => clue.has(value)));
}

const termsOf = (selector) => selector.split(' ').map(readTerm);
const allHold = (terms, tags, clues) => terms.every((term) => isFound(term, tags, clues) !== term.isNegated);

/** A test of tags and their clues, which passes when any of the selectors does. */
export function matcherFor(selectors) {
    const table = new Table([[true, selectors]]);
    return (tags, clues) => table.first(tags, clues) ?? false;
}

/** The selector as far as tags alone can tell, so it lets too many through. */
export const withoutClues = (selector) => selector.replace(/ !?@\S+/g, '');

/** Rows of `[answer, selectors]`. A selector is looked up by its first term, which should be its rarest and no negation. */
export class Table {
    /** The keys that those first terms name. */
    keys = new Set();
    /** For each key that any term names, whether its 'value' is read or only its 'presence'. */
    reads = new Map();
    #byToken = new Map();
    #byClue = [];

    constructor(rows) {
        rows.forEach(([answer, selectors], order) => {
            for (const terms of selectors.map(termsOf)) {
                for (const { key, values } of terms.filter(({ tokens }) => tokens)) {
                    this.reads.set(key, values ? 'value' : (this.reads.get(key) ?? 'presence'));
                }
                const [{ key, tokens }] = terms;
                if (tokens) this.keys.add(key);
                else this.#byClue.push({ answer, order, terms });
                for (const token of tokens ?? []) addTo(this.#byToken, token, { answer, order, terms: terms.slice(1) });
            }
        });
    }

    #eachEntry(tags, visit) {
        for (const token of tags[TOKENS]) this.#byToken.get(token)?.forEach(visit);
        this.#byClue.forEach(visit);
    }

    /** The answer of the first row that matches. */
    first(tags, clues) {
        let first;
        this.#eachEntry(tags, (entry) => {
            if (!(first?.order <= entry.order) && allHold(entry.terms, tags, clues)) first = entry;
        });
        return first?.answer;
    }

    /** The answer of every row that matches, in order. */
    all(tags, clues) {
        const matches = [];
        this.#eachEntry(tags, (entry) => {
            const isNew = !matches.some(({ order }) => order === entry.order);
            if (isNew && allHold(entry.terms, tags, clues)) matches.push(entry);
        });
        return matches.sort((a, b) => a.order - b.order).map(({ answer }) => answer);
    }
}
