import * as v from 'valibot';
import { Place } from '../../rules/shapes.js';
import { memoize } from '../memoize.js';
import { compileHours } from './compile.js';
import { askLibrary } from './library.js';
import { WEEKDAY, parseRules, splitSelector } from './parse.js';
import { codeEnglishNames, codeForeignNames } from './spelling/dayNames.js';
import { quoteRemarks, respell } from './spelling/respell.js';

// OpenStreetMap's own limit for a tag.
const MAX_LENGTH = 255;
const CACHED_STRINGS = 20000;
const FEW_SEASONS = 3;
// It guesses a day from one letter in any language, and prints a complaint about school holidays.
const MISLEADS_LIBRARY = /(?<!\p{L})(?![mtwf])\p{sc=Latin}(?!\p{L})|\bSH\b|school|ferien/iu;
// Most strings are this plain, and need no compiling to be judged.
const ONLY_DAYS_AND_TIMES = new RegExp(`^(?:${WEEKDAY}|PH|\\d\\d:\\d\\d|[-,; ])+$`);
const UNREADABLE = { hours: null, isNeverOpen: false };

const areDates = memoize(CACHED_STRINGS, (dates) => !dates || askLibrary(dates, () => true));

/** Ever slower and bolder tries at the standard spelling. */
function* spellingsOf(text) {
    yield text;
    yield respell(text, codeEnglishNames);
    const translated = respell(text, codeForeignNames);
    yield translated;
    const prettified =
        !MISLEADS_LIBRARY.test(translated) && askLibrary(translated, (reading) => reading.prettifyValue());
    if (prettified) yield respell(prettified, codeEnglishNames);
    yield quoteRemarks(translated);
}

function standardSpelling(text) {
    for (const spelling of spellingsOf(text)) if (parseRules(spelling)) return spelling;
    return '';
}

/** Its dates exist, and its seasons fit in the lines that a Place has room for. */
function hasSoundDates(schedule) {
    const [, ...selectors] = schedule.dates;
    const exists = (selector) => areDates(splitSelector(selector).dates);
    return selectors.every(exists) && (selectors.length < FEW_SEASONS || v.is(Place.entries.hoursText, schedule.lines));
}

function read(text) {
    if (!text || text.length > MAX_LENGTH) return UNREADABLE;
    if (ONLY_DAYS_AND_TIMES.test(text) && parseRules(text)) return { hours: text, isNeverOpen: false };
    const hours = standardSpelling(text);
    const schedule = compileHours(hours);
    return schedule && hasSoundDates(schedule) ? { hours, isNeverOpen: schedule.isNeverOpen } : UNREADABLE;
}

/**
 * Reads an opening_hours string as a mapper typed it. `hours` is its standard spelling, or null when it tells nothing
 * for sure. `isNeverOpen` is true for "Closed", "by appointment only" and the like.
 */
export const readHours = memoize(CACHED_STRINGS, read);
