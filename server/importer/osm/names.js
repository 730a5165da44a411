import anyAscii from 'any-ascii';
import { fold } from '../../../rules/text.js';

const OTHER_SCRIPT = /(?![\p{sc=Latin}\p{sc=Common}])\p{L}/u;
// Alphabets can be spelled out letter by letter. Kanji need a dictionary, and Arabic or Hebrew the vowels they leave
// out.
const NOT_AN_ALPHABET =
    /(?![\p{sc=Latin}\p{sc=Common}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Georgian}\p{sc=Armenian}])\p{L}/u;
export const NAME_KEY = /^(name(:[a-z]{2,3}([-_]\w+)?)?|int_name|official_name)$/;
const ROMANISED_KEY = /^name:[a-z]{2,3}(-Latn.*|_rm|_pinyin)$/;
const ODD_SPACING = /(?! [^\s\p{Cc}\u200b])[\s\p{Cc}\u200b]+/gu;

export const oneLine = (text) => text.replace(ODD_SPACING, ' ').trim();

const listed = (text) => text?.split(';').map(oneLine).filter(Boolean) ?? [];
const underKeys = (tags, pattern) =>
    Object.keys(tags)
        .filter((key) => pattern.test(key))
        .flatMap((key) => listed(tags[key]));
const isLatin = (text) => !OTHER_SCRIPT.test(text);
const spelledOut = (text) =>
    NOT_AN_ALPHABET.test(text)
        ? undefined
        : text.replace(/\p{L}+/gu, (word) => (isLatin(word) ? word : spellWord(word)));

// any-ascii writes "ЩИ" as "ShchI".
function spellWord(word) {
    return word.length > 1 && word === word.toUpperCase() ? anyAscii(word).toUpperCase() : anyAscii(word);
}

/** One name: the first of its local ones, or else one in any language. */
export function nameOf(tags) {
    return listed(tags.name)[0] ?? listed(tags['name:en'])[0] ?? underKeys(tags, NAME_KEY)[0];
}

/** The Latin line for a name in another script, where one can be made correctly. */
export function latinNameOf(name, tags) {
    if (isLatin(name)) return undefined;
    const given =
        listed([tags['name:en'], tags.int_name, tags.name].join(';')).find(isLatin) ??
        underKeys(tags, ROMANISED_KEY).find(isLatin);
    if (!given) return spelledOut(name);
    return fold(name).includes(fold(given)) ? undefined : given;
}

/** The one or two people that a tag names, in Latin letters. A longer list has no one maker. */
export function peopleIn(tags, key) {
    const people = listed(tags[`${key}:en`] ?? tags[key]).filter(
        (name) => !/^(unknown|anonymous|yes|no)$|[?\d]/i.test(name),
    );
    return people.length === 1 || people.length === 2 ? spelledOut(people.join(' and ')) : undefined;
}
