// The gazetteer stores keys made by these functions, so a change here needs "npm run towns:build".
import { fold } from '../../rules/text.js';

/** What a key is to its owner: the listed name (Munich), another in wide use (München), or a rare one (Minga, MUC). */
export const KEY_KINDS = { own: 0, common: 1, rare: 2 };

const FULL_WORDS = new Map([
    ['st', 'saint'],
    ['sankt', 'saint'],
    ['sint', 'saint'],
    ['ste', 'sainte'],
    ['sta', 'santa'],
    ['sto', 'santo'],
    ['mt', 'mount'],
    ['ft', 'fort'],
]);

// Unicode counts the ʻokina and its kin as letters, but people type an apostrophe or nothing.
const WORD = /[[\p{L}\p{N}]--[\u02b0-\u02ff]]+/gv;

export function wordsOf(text) {
    return fold(text).replaceAll('&', ' and ').match(WORD) ?? [];
}

/** Keys hold no separators, so that "O'Fallon", "O Fallon" and "ofallon" agree. */
export function keyOf(words) {
    return words.map((word) => FULL_WORDS.get(word) ?? word).join('');
}
