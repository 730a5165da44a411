import { getTimes } from 'suncalc';
import { MINUTE_MS } from '../../rules/calendar.js';
import { SPANS_COVER_MS } from '../../rules/hours.js';
import { memoize } from '../memoize.js';
import { isDateIn } from './calendar.js';
import { DAY_MINUTES, unpackSunTime } from './steps.js';

const CACHED_ZONES = 1000;
const CACHED_SUN_DAYS = 20000;
const COVER_MINUTES = SPANS_COVER_MS / MINUTE_MS;
// Day 0, 1 January 1970, was a Thursday.
const WEEKDAY_OF_DAY_ZERO = 3;

const formatIn = memoize(
    CACHED_ZONES,
    (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
);

// The first format loads ICU's zone data, which is too slow a job for a request.
formatIn('UTC').format();

function offsetAt(timeZone, utcMinute) {
    const [, sign, hours, minutes] =
        /GMT([+-])(\d+):(\d+)/.exec(formatIn(timeZone).format(utcMinute * MINUTE_MS)) ?? [];
    return sign ? Number(`${sign}${hours * 60 + Number(minutes)}`) : 0;
}

/** The zone's offsets some days before and after a UTC day, and the minute at which one gives way to the other. */
function findClockChange(timeZone, utcDay) {
    let [early, late] = [(utcDay - 3) * DAY_MINUTES, (utcDay + 5) * DAY_MINUTES];
    const [before, after] = [offsetAt(timeZone, early), offsetAt(timeZone, late)];
    while (before !== after && late - early > 1) {
        const middle = Math.floor((early + late) / 2);
        if (offsetAt(timeZone, middle) === before) early = middle;
        else late = middle;
    }
    return { before, after, changeAt: late };
}

const clockChangeNear = memoize(CACHED_ZONES, findClockChange, (timeZone, utcDay) => `${utcDay}${timeZone}`);

/** UTC minutes of each event, or null for one that does not happen that day. */
function findSunEvents(utcNoon, lat, lng) {
    const { dawn, sunrise, sunset, dusk } = getTimes(new Date(utcNoon * MINUTE_MS), lat, lng);
    const minute = (date) => date && Math.floor(date / MINUTE_MS);
    return { dawn: minute(dawn), sunrise: minute(sunrise), sunset: minute(sunset), dusk: minute(dusk) };
}

const sunEvents = memoize(CACHED_SUN_DAYS, findSunEvents, (utcNoon, lat, lng) => `${utcNoon} ${lat} ${lng}`);

// Neighbours share their sun times: a tenth of a degree moves them by well under a minute.
const toTenth = (degrees) => Math.round(degrees * 10) / 10;

function readClock(zone, utcMinute) {
    const [timeZone] = zone.split(' ');
    const { before, after, changeAt } = clockChangeNear(timeZone, Math.floor(utcMinute / DAY_MINUTES));
    const toLocal = (utc) => utc + (utc < changeAt ? before : after);
    // A time that the clocks skip counts as the moment they jump, and one that they repeat counts the first time.
    const toUtc = (local) => (local < changeAt + before ? local - before : Math.max(changeAt, local - after));

    function localDay(dayNumber) {
        const midnight = dayNumber * DAY_MINUTES;
        return {
            midnight,
            weekdayBit: 1 << ((dayNumber + WEEKDAY_OF_DAY_ZERO) % 7),
            isIn: (selector) => isDateIn(selector, dayNumber, zone),
            minuteOf(sunTime, { point }) {
                const { event, offset } = unpackSunTime(sunTime);
                const utc = sunEvents(toUtc(midnight + DAY_MINUTES / 2), toTenth(point.lat), toTenth(point.lng))[event];
                return utc === null ? null : toLocal(utc) - midnight + offset;
            },
        };
    }

    const now = toLocal(utcMinute);
    const horizon = toLocal(utcMinute + COVER_MINUTES + 1);
    const yesterday = Math.floor(now / DAY_MINUTES) - 1;
    const length = Math.floor(horizon / DAY_MINUTES) - yesterday + 1;
    const days = Array.from({ length }, (_, index) => localDay(yesterday + index));
    const change =
        before !== after && utcMinute < changeAt ? { atMs: changeAt * MINUTE_MS, utcOffsetMinutes: after } : null;
    return { utcMinute, now, horizon, offset: now - utcMinute, change, days, toUtc };
}

const latestClocks = new Map();

/**
 * A zone's wall clock, whatever zone the process is in. `now` and `horizon` are local minutes since 1970, and `days`
 * runs from yesterday to the horizon. `zone` comes from `zoneOf`.
 */
export function zoneClock(zone, nowMs) {
    const utcMinute = Math.floor(nowMs / MINUTE_MS);
    let clock = latestClocks.get(zone);
    if (clock?.utcMinute !== utcMinute) {
        clock = readClock(zone, utcMinute);
        latestClocks.set(zone, clock);
    }
    return clock;
}
