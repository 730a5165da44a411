import { KEY_KINDS, keyOf, wordsOf } from '../keys.js';
import { initialsOf } from './keyTable.js';

// A smaller town keeps only its Latin and local-script names. The rest are mostly machine made.
const ALL_SCRIPTS_POPULATION = 10000;
const COMMON_NAMES_POPULATION = 50000;
const CITY_POPULATION = 100000;

const AIRPORT_CODE_LETTERS = 3;
const MIN_STEM_LETTERS = 3;
const STEM_SHARE = 0.6;
const COMMON_SPELLINGS = 3;
const MIN_CLIPPED_LETTERS = 4;
// A word in more names than this, such as Saint or Bad, stands for none of them.
const TELLING_WORD_NAMES = 40;

const LATIN = /\p{Script=Latin}/u;
// GeoNames writes its own romanisations ("mu ni hei") in lower case.
const ROMANISED = /^[a-z][^\p{Lu}]*$/u;
const TITLE = /^(City of|The) | City$/;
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

function alternateSpellings({ name, alternates, population }, localScript) {
    const words = wordsOf(name);
    const isLarge = population >= COMMON_NAMES_POPULATION;
    // "Rio", "NYC" and "NY".
    const shortForms = isLarge ? [words[0], initialsOf(words), initialsOf(wordsOf(name.replace(TITLE, '')))] : [];
    const siblingKeys = isLarge ? alternates.map((alternate) => keyOf(wordsOf(alternate))) : [];
    const isKept = (one) => population >= ALL_SCRIPTS_POPULATION || LATIN.test(one) || localScript.test(one);
    return alternates
        .filter((alternate) => !ROMANISED.test(alternate) && isKept(alternate))
        .map((alternate) => [wordsOf(alternate), kindOfAlternate(alternate, shortForms, siblingKeys)]);
}

/** "Camden" for Camden Town, and "Vegas" for Las Vegas. */
function clippedNames({ name, population }, wordCounts) {
    const words = wordsOf(name);
    const heads = wordCounts.get(words[0]) <= TELLING_WORD_NAMES ? [words.slice(0, 1)] : [];
    const tails = population >= CITY_POPULATION ? words.map((_, at) => words.slice(at)) : [];
    return [...heads, ...tails].filter(([first]) => first.length >= MIN_CLIPPED_LETTERS);
}

/** A city goes by its short name as much as by its whole one: Westminster, Newcastle, Frankfurt. */
function ownNames({ name, asciiName, alternates, population }) {
    if (population < CITY_POPULATION) return [name, asciiName];
    const [firstWord] = name.split(/[ -]/);
    return [name, asciiName, name.replace(TITLE, ''), ...alternates.filter((alternate) => alternate === firstWord)];
}

/** Every spelling that finds a town, as `[words, kind]`. */
export function townSpellings(town, localScript, wordCounts) {
    // "Biel/Bienne" and "Bressanone - Brixen" are two names each.
    const commonNames = [...town.name.split(/\/| - /), ...town.nicknames];
    return [
        ...ownNames(town).map((name) => [wordsOf(name), KEY_KINDS.own]),
        ...commonNames.map((name) => [wordsOf(name), KEY_KINDS.common]),
        ...alternateSpellings(town, localScript),
        ...clippedNames(town, wordCounts).map((words) => [words, KEY_KINDS.rare]),
    ];
}
