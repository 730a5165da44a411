// A selector is terms that must all hold: `key`, `!key`, `key=a|b` or `key!=a|b`. A key that starts with @ names a
// clue, which is true or false, or one value, or else anything that `has` values.
import { memoize } from '../../memoize.js';

const CACHED_VALUES = 5000;
const TERM = /^(!?)(@?)([^=!]+)(?:(!?)=(.+))?$/;
const ONE_PLAIN_VALUE = /^[a-z][a-z_]*$/;
const SAYS_NO = /^ ?no ?$/i;
const NONE = [];
const TOKENS = Symbol('tokens');

/** A longer value than this cannot be a "no". */
export const LONGEST_NO = 4;

/** A tag's values as the tables spell them: "Fish and Chips; Tex-Mex" gives fish_and_chips and tex_mex. */
export const valuesOf = memoize(CACHED_VALUES, (text = '') => {
    const values = text.toLowerCase().split(/[;,]/);
    return values.map((value) => value.replace(/^[\s_]+|\s+$/g, '').replace(/[\s-]+/g, '_')).filter(Boolean);
});

// Each key and key=value that a selector names has a number, its token, so that matching compares no text.
const vocabulary = new Map();
// All tags have this one. A selector that starts with a clue is looked up by it.
const ANYTHING = 0;
let tokenCount = 1;

function tokenFor(key, value) {
    if (!vocabulary.has(key)) vocabulary.set(key, { token: tokenCount++, byValue: new Map() });
    const { token, byValue } = vocabulary.get(key);
    if (value && !byValue.has(value)) byValue.set(value, tokenCount++);
    return value ? byValue.get(value) : token;
}

/** Adds the tokens of one tag to a list. */
export function addTokens(tokens, key, text) {
    const known = vocabulary.get(key);
    if (!known) return;
    if (text.length > LONGEST_NO || !SAYS_NO.test(text)) tokens.push(known.token);
    if (known.byValue.size === 0) return;
    for (const value of ONE_PLAIN_VALUE.test(text) ? [text] : valuesOf(text)) {
        const token = known.byValue.get(value);
        if (token !== undefined) tokens.push(token);
    }
}

/** Tags that selectors can test, from their keys and values in turn. */
export function tagsFrom(list) {
    const tags = Object.create(null);
    const tokens = (tags[TOKENS] = []);
    for (let at = 1; at < list.length; at += 2) {
        if (list[at]) addTokens(tokens, list[at - 1], (tags[list[at - 1]] = list[at]));
    }
    tokens.push(ANYTHING);
    return tags;
}

/** The tags with some changed, or with `undefined` removed. */
export function withTags(tags, changes) {
    const list = [];
    for (const key in tags) list.push(key, (Object.hasOwn(changes, key) ? changes : tags)[key]);
    for (const key in changes) if (!Object.hasOwn(tags, key)) list.push(key, changes[key]);
    return tagsFrom(list);
}

function readTerm(term) {
    const [, lacks, at, key, differs, alternatives] = term.match(TERM);
    const values = alternatives?.split('|') ?? null;
    const tokens = at ? null : (values ?? ['']).map((value) => tokenFor(key, value));
    return { key, values, tokens, isNegated: Boolean(lacks || differs) };
}

function hasAny(found, tokens) {
    for (let one = 0; one < tokens.length; one++) {
        for (let at = 0; at < found.length; at++) if (found[at] === tokens[one]) return true;
    }
    return false;
}

function isTold(clue, values) {
    if (!clue || !values) return Boolean(clue);
    if (typeof clue === 'string') return values.includes(clue);
    for (let at = 0; at < values.length; at++) if (clue.has(values[at])) return true;
    return false;
}

function allHold(terms, found, clues) {
    for (let at = 0; at < terms.length; at++) {
        const { key, values, tokens, isNegated } = terms[at];
        if ((tokens ? hasAny(found, tokens) : isTold(clues[key], values)) === isNegated) return false;
    }
    return true;
}

const termsOf = (selector) => selector.split(' ').map(readTerm);

/** A test of tags and their clues, which passes when any of the selectors does. */
export function matcherFor(selectors) {
    const table = new Table([[true, selectors]]);
    return (tags, clues) => table.first(tags, clues) ?? false;
}

/** The selector as far as tags alone can tell, so it lets too many through. */
export const withoutClues = (selector) => selector.replace(/ !?@\S+/g, '');

/**
 * Rows of `[answer, selectors]`. A selector is looked up by its first term, which should be its rarest and no negation.
 */
export class Table {
    /** The keys that those first terms name. */
    keys = new Set();
    /** For each key that any term names, whether its 'value' is read or only its 'presence'. */
    reads = new Map();
    #byToken = [];
    #answers;

    constructor(rows) {
        this.#answers = rows.map(([answer]) => answer);
        rows.forEach(([, selectors], row) => {
            for (const terms of selectors.map(termsOf)) {
                for (const { key, values } of terms.filter(({ tokens }) => tokens)) {
                    this.reads.set(key, values ? 'value' : (this.reads.get(key) ?? 'presence'));
                }
                const [{ key, tokens }] = terms;
                if (tokens) this.keys.add(key);
                const entry = { row, terms: tokens ? terms.slice(1) : terms };
                for (const token of tokens ?? [ANYTHING]) (this.#byToken[token] ??= []).push(entry);
            }
        });
        this.#byToken = Array.from(this.#byToken, (entries) => entries ?? NONE);
    }

    #entriesFor(token) {
        return token < this.#byToken.length ? this.#byToken[token] : NONE;
    }

    /** The answer of the first row that matches. */
    first(tags, clues) {
        const found = tags[TOKENS];
        let first = this.#answers.length;
        for (let at = 0; at < found.length; at++) {
            const entries = this.#entriesFor(found[at]);
            for (let next = 0; next < entries.length && entries[next].row < first; next++) {
                if (allHold(entries[next].terms, found, clues)) first = entries[next].row;
            }
        }
        return this.#answers.at(first);
    }

    /** The answer of every row that matches, in order. */
    all(tags, clues) {
        return this.allFor(tags[TOKENS], clues);
    }

    /** As `all`, from the tags' tokens alone. */
    allFor(found, clues) {
        const rows = [];
        for (let at = 0; at < found.length; at++) {
            const entries = this.#entriesFor(found[at]);
            for (let next = 0; next < entries.length; next++) {
                const { row, terms } = entries[next];
                if (allHold(terms, found, clues) && !rows.includes(row)) rows.push(row);
            }
        }
        return rows.sort((a, b) => a - b).map((row) => this.#answers[row]);
    }
}
