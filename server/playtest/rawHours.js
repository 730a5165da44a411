// A second reading of a place's hours as they were mapped, by the reference library and not by our own compiler.
import { MINUTE_MS } from '../../rules/calendar.js';
import { askLibrary } from '../hours/library.js';
import { memoize } from '../memoize.js';

const CACHED_READINGS = 20000;
const OFF = /\b(off|closed)\b/i;
const DEPENDS_ON_WHERE = /sun(rise|set)|dawn|dusk|\bSH\b/;
const LAST_NIGHT_ENDS_HOUR = 7;

/** Null for a string that the library refuses or has to guess at, since people may read that another way. */
const readingOf = memoize(CACHED_READINGS, (text) =>
    DEPENDS_ON_WHERE.test(text)
        ? null
        : askLibrary(text, (reading) => (reading.getWarnings().length === 0 ? reading : null)),
);

/** Whether the hours say closed beyond doubt. `utcOffsetMinutes` is the place's own. */
export function saysClosed(text, atMs, utcOffsetMinutes) {
    // The library reads a date in this process's zone, and so does a time with no "Z".
    const wallClock = new Date(new Date(atMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, -1));
    const isClosedBy = (rules) => ['close', 'closed'].includes(readingOf(rules)?.getStateString(wallClock));
    if (!isClosedBy(text)) return false;

    // To the library a later rule cuts off an earlier one's late night, so each rule is also heard alone.
    const rules = text.split(';').map((rule) => rule.trim());
    const isDayOff = (rule) => OFF.test(rule) && readingOf(rule.replace(OFF, '00:00-24:00'))?.getState(wallClock);
    return rules.every(isClosedBy) || (wallClock.getHours() >= LAST_NIGHT_ENDS_HOUR && rules.some(isDayOff));
}
