// Turns the names of days and months into the standard's codes, in whichever language a string is written.
import { fold } from '../../../rules/text.js';
import { memoize } from '../../memoize.js';
import { MONTH_CODES, WEEKDAY_CODES } from '../parse.js';

const LANGUAGES = 'de fr es it pt nl ca ru uk pl cs sk hr hu ro sv da nb fi el tr id ja ko zh'.split(' ');
const WORD = /[\p{L}\p{M}]+/gu;
// More than a lone "to", which is Thursday in Danish.
const ENOUGH_TO_TELL = 4;
const CACHED_WORDS = 2000;

function namesIn(language, field, codes, dateAt) {
    const formats = ['long', 'short'].map(
        (width) => new Intl.DateTimeFormat(language, { [field]: width, timeZone: 'UTC' }),
    );
    return codes.map((code, index) => {
        const [long, short] = formats.map((format) => fold(format.format(dateAt(index))));
        return { code, long, short };
    });
}

/** A function from a word to its code in one language. People cut a name anywhere, and add an "s" for every week. */
const readerOf = memoize(LANGUAGES.length + 1, (language) => {
    // 2024 began on a Monday.
    const weekdays = namesIn(language, 'weekday', WEEKDAY_CODES, (day) => Date.UTC(2024, 0, 1 + day));
    const months = namesIn(language, 'month', MONTH_CODES, (month) => Date.UTC(2024, month));
    function codeAmong(names, word, leastLetters) {
        const fits = ({ long, short }) =>
            word === short || (word.length >= leastLetters && `${long}s`.startsWith(word));
        const [match, another] = names.filter(fits);
        return another ? undefined : match?.code;
    }
    return memoize(
        CACHED_WORDS,
        (word) => codeAmong(weekdays, fold(word), 2) ?? codeAmong(months, fold(word), 3) ?? null,
    );
});

function readAs(language, text) {
    const codeOf = readerOf(language);
    const names = (text.match(WORD) ?? []).filter((word) => codeOf(word));
    // "Mar" is likelier to be Tuesday than March.
    const understood = names.join('').length + names.filter((name) => WEEKDAY_CODES.includes(codeOf(name))).length;
    return { understood, coded: text.replace(WORD, (word) => codeOf(word) ?? word) };
}

export const codeEnglishNames = (text) => readAs('en', text).coded;

/** The language that understands the most of it decides. "Sa-Do" ends on Thursday or on Sunday, so it is left alone. */
export function codeForeignNames(text) {
    const readings = ['en', ...LANGUAGES].map((language) => readAs(language, text));
    const most = Math.max(...readings.map(({ understood }) => understood));
    const best = new Set(readings.filter(({ understood }) => understood === most).map(({ coded }) => coded));
    return best.size === 1 && most >= ENOUGH_TO_TELL ? [...best][0] : readings[0].coded;
}
