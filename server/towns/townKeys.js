import { KEY_KINDS, keyOf, wordsOf } from './keys.js';

// A smaller town keeps only its Latin and local-script names. The rest are mostly machine made.
const ALL_SCRIPTS_POPULATION = 10000;
const COMMON_NAMES_POPULATION = 50000;
const LATER_WORDS_POPULATION = 100000;

const AIRPORT_CODE_LETTERS = 3;
const MIN_STEM_LETTERS = 3;
const STEM_SHARE = 0.6;
const COMMON_SPELLINGS = 3;
const MIN_LATER_WORD_LETTERS = 4;

const LATIN = /\p{Script=Latin}/u;
// GeoNames writes its own romanisations ("mu ni hei") in lower case.
const ROMANISED = /^[a-z][^\p{Lu}]*$/u;
const MIXED_SCRIPTS = { Jpan: ['Hani', 'Hira', 'Kana'], Kore: ['Hang', 'Hani'], Hans: ['Hani'], Hant: ['Hani'] };

/** Matches text in the script that a country mostly writes in. */
export function localScriptPattern(countryCode) {
    const { script } = new Intl.Locale('und', { region: countryCode }).maximize();
    return new RegExp((MIXED_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`).join('|'), 'u');
}

/**
 * GeoNames does not say which alternate names are in use. One that is has near copies in other languages (Roma, Rom,
 * Romë), while a nickname or a former name stands alone.
 */
function kindOfAlternate(alternate, shortForms, siblingKeys) {
    const key = keyOf(wordsOf(alternate));
    if (shortForms.includes(key) || !LATIN.test(alternate)) return KEY_KINDS.common;
    if (key.length <= AIRPORT_CODE_LETTERS) return KEY_KINDS.rare;
    const stem = key.slice(0, Math.max(MIN_STEM_LETTERS, Math.ceil(key.length * STEM_SHARE)));
    const spellings = siblingKeys.filter((sibling) => sibling.startsWith(stem)).length;
    return spellings >= COMMON_SPELLINGS ? KEY_KINDS.common : KEY_KINDS.rare;
}

/** Every key that finds a town, as a Map from key to kind. */
export function townKeys({ name, asciiName, alternates, population }, localScript) {
    const keys = new Map();
    const add = (words, kind) => {
        // The key as written lets a half-typed "Sank" find Sankt Pölten.
        for (const key of [keyOf(words), words.join('')]) {
            if (key) keys.set(key, Math.min(kind, keys.get(key) ?? kind));
        }
    };

    const words = wordsOf(name);
    add(words, KEY_KINDS.own);
    add(wordsOf(asciiName), KEY_KINDS.own);

    const isLarge = population >= COMMON_NAMES_POPULATION;
    // "Rio" and "NYC".
    const shortForms = isLarge ? [words[0], words.map((word) => word[0]).join('')] : [];
    const siblingKeys = isLarge ? alternates.map((alternate) => keyOf(wordsOf(alternate))) : [];
    for (const alternate of alternates.filter((one) => !ROMANISED.test(one))) {
        if (population >= ALL_SCRIPTS_POPULATION || LATIN.test(alternate) || localScript.test(alternate)) {
            add(wordsOf(alternate), kindOfAlternate(alternate, shortForms, siblingKeys));
        }
    }

    // "Biel/Bienne" and "Bressanone - Brixen" are two names each.
    for (const part of name.split(/\/| - /)) add(wordsOf(part), KEY_KINDS.common);
    if (population >= LATER_WORDS_POPULATION) {
        words.forEach((word, at) => word.length >= MIN_LATER_WORD_LETTERS && add(words.slice(at), KEY_KINDS.rare));
    }
    return keys;
}
