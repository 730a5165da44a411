import { fold } from '../text.js';

const MIN_LETTERS = 3;
const NOT_A_LETTER = /[^\p{L}\p{M}]/gu;
// A change of script also ends a word, as in "Ramen一番".
const WORD = /[a-z]+|[^a-z ]+/g;

// A plain "-s" or "-es" needs no adding, since a word is found inside longer ones.
const OTHER_NUMBER = [
    [/s$/, ''],
    [/(s|x|z|ch|sh|o)es$/, '$1'],
    [/y$/, 'ies'],
    [/ies$/, 'y'],
    [/fe?$/, 'ves'],
    [/ves$/, 'f'],
    ...[
        ['man', 'men'],
        ['child', 'children'],
        ['person', 'people'],
        ['foot', 'feet'],
        ['tooth', 'teeth'],
    ].flatMap(([one, many]) => [
        [new RegExp(`${one}s?$`), many],
        [new RegExp(`${many}s?$`), one],
    ]),
];

function formsOf(word) {
    return [word, ...OTHER_NUMBER.map(([ending, other]) => word.replace(ending, other))];
}

/**
 * Returns a test for text that is safe to show for this place: text with no word of either name in it,
 * singular, plural or possessive, not even inside a longer word ("Book" rules out "bookshop").
 */
export function hidesNameOf({ name, nameEn }) {
    const isLongEnough = (word) => word.length >= MIN_LETTERS;
    const words = fold(`${name} ${nameEn ?? ''}`.replace(NOT_A_LETTER, ' ')).match(WORD) ?? [];
    const banned = [...new Set(words.filter(isLongEnough).flatMap(formsOf))].filter(isLongEnough);
    return (text) => {
        const folded = fold(text);
        return !banned.some((word) => folded.includes(word));
    };
}
