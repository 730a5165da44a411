import { fold } from '../rules/text.js';

const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** Folded text as its words, each with one space on either side. */
export const spacedWords = (text) => ` ${fold(text)} `.replace(/\P{L}+/gu, ' ');

/** Finds any of a list's words in `spacedWords`. In the list, `_` is a space and `*` any further letters. */
export function patternOf(list) {
    const words = fold(list).match(/\S+/g);
    const spaced = words.filter((word) => !UNSPACED_SCRIPT.test(word)).join('|');
    const whole = ` (?:${spaced.replaceAll('*', '[^ ]*').replaceAll('_', ' ?')}) `;
    return new RegExp([whole, ...words.filter((word) => UNSPACED_SCRIPT.test(word))].join('|'));
}
