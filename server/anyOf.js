import { fold } from '../rules/text.js';

const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** A regular expression's source for a list of words in folded text. `_` is a space and `*` any further letters. */
export function anyOf(list) {
    const words = fold(list).match(/\S+/g);
    const spaced = words.filter((word) => !UNSPACED_SCRIPT.test(word)).join('|');
    const whole = `(?<!\\p{L})(?:${spaced.replaceAll('*', '\\p{L}*').replaceAll('_', '\\P{L}*')})(?!\\p{L})`;
    return `(?:${[whole, ...words.filter((word) => UNSPACED_SCRIPT.test(word))].join('|')})`;
}
