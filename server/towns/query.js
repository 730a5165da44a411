import { keyOf, wordsOf } from './keys.js';

export const INITIALS_LETTERS = 2;

const MAX_WORDS = 12;
const COMMA = /[,、،;]/;
const STATE_CODE = /^[a-z]{1,2}$/;
const NUMBERED_WORD = /[a-z]*\d[a-z\d]*/gi;
// The letters of "D-04109", and of the Dutch "1012 AB".
const POSTCODE_LETTERS = /\b[A-Za-z]{1,2}-(?=\d{3})|(?<=\b\d{4}) (?:[A-Z]{2}|[a-z]{2})(?!\p{L})/gu;

/**
 * A query is its count of words and its phrases: each run of words, `from` one place `to` another, that holds no comma.
 * A phrase has the `key` to look up, and its `cuts` are how many of its two ends fall at neither a comma nor an end.
 */
function toQuery(text) {
    const words = [];
    const breaks = [0];
    for (const part of text.split(COMMA)) breaks.push(words.push(...wordsOf(part).slice(0, MAX_WORDS - words.length)));

    const phrases = [];
    for (let from = 0; from < words.length; from++) {
        const nextBreak = breaks.find((at) => at > from);
        for (let to = from + 1; to <= nextBreak; to++) {
            // "port st" may be on its way to Port Stanley or Port Saint Lucie, but a lone "sto" does not mean Santo.
            const keys = new Set([keyOf(words.slice(from, to - 1)) + words[to - 1]]);
            if (words.length > 1 || text.includes('.')) keys.add(keyOf(words.slice(from, to)));
            const cuts = [from, to].filter((at) => !breaks.includes(at)).length;
            for (const key of keys) {
                const mayBeHalfTyped = to === words.length || (to === nextBreak && key.length > INITIALS_LETTERS);
                phrases.push({ from, to, key, cuts, mayBeHalfTyped });
            }
        }
    }
    return { length: words.length, phrases };
}

/**
 * The queries that some text can be: as typed, since a few names hold a number, and then with less and less that could
 * be a postcode or a house number.
 */
export function readQueries(text) {
    const typed = text.normalize('NFKC');
    const unnumbered = [typed, typed.replace(POSTCODE_LETTERS, ' ')].map((one) => one.replace(NUMBERED_WORD, ' '));
    return [...new Set([typed, ...unnumbered])].map(toQuery);
}

/** True for a postcode alone, or with only its state: "CA 94103". */
export function isPostcode(text) {
    const queries = readQueries(text);
    return queries.length > 1 && queries.at(-1).phrases.every(({ key }) => STATE_CODE.test(key));
}
