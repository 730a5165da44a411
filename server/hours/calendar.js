// The two jobs left to opening_hours: mending spellings, and calendars such as "Nov Th[4]", "easter" or "PH".
import { Script, createContext } from 'node:vm';
import OpeningHours from 'opening_hours';
import { memoize } from '../memoize.js';

const CACHED_SELECTORS = 50000;
// Reading a selector is slow and asking it is quick, so each reading answers for a run of days.
const DAYS_PER_READING = 32;

// The library refuses "PH" without a country, and guesses at day names in that country's language.
const IN_ENGLISH = { address: { country_code: 'us' } };
// The United Kingdom has no common list, so a day there is certain only where its nations agree.
const NATIONS = { gb: ['England', 'Scotland', 'Northern Ireland'] };

// A few typos, such as "24/7::2027", send the library into an endless loop. Only a script's timeout can break one.
const PATIENCE_MS = 2000;
const sandbox = createContext({});
const runJob = new Script('job()');

/** What `job` gives, or null when the library refuses. */
function tryLibrary(job) {
    // It prints a request for a patch whenever it lacks a country's holidays, and has no option against that.
    const { error } = console;
    console.error = () => {};
    try {
        sandbox.job = job;
        return runJob.runInContext(sandbox, { timeout: PATIENCE_MS });
    } catch {
        return null;
    } finally {
        console.error = error;
    }
}

/** "Mon-Fri 9am - 5pm" as "Mo-Fr 09:00-17:00", or '' when it makes no sense. It costs half a millisecond. */
export function respell(text) {
    return tryLibrary(() => new OpeningHours(text, IN_ENGLISH).prettifyValue()) ?? '';
}

export const isDateSelector = memoize(CACHED_SELECTORS, (selector) => respell(selector.replace('SH', 'PH')) !== '');

function matchesOn(dates, selector, address) {
    const matches = tryLibrary(() => {
        const reading = new OpeningHours(selector, { address });
        return dates.map((date) => reading.getState(date));
    });
    return matches ?? dates.map(() => false);
}

function readRun(selector, country, run) {
    // The library reads dates in the process's zone, so it is handed that zone's noon on each calendar date.
    const firstDay = run * DAYS_PER_READING;
    const noons = Array.from({ length: DAYS_PER_READING }, (_, day) => new Date(1970, 0, 1 + firstDay + day, 12));
    const [first, ...others] = (NATIONS[country] ?? [undefined]).map((state) =>
        matchesOn(noons, selector, { country_code: country, state }),
    );
    return first.map((matches, day) => (others.every((other) => other[day] === matches) ? matches : null));
}

const cachedRun = memoize(CACHED_SELECTORS, readRun, (selector, country, run) => `${run}${country} ${selector}`);

/** `dayNumber` counts days from 1970. Null means that nobody can tell, as with school holidays. */
export function isDateIn(selector, dayNumber, country) {
    if (selector.includes('SH')) return null;
    const run = Math.floor(dayNumber / DAYS_PER_READING);
    return cachedRun(selector, selector.includes('PH') ? country : '', run)[dayNumber % DAYS_PER_READING];
}
