// A place's hours are compiled to steps: rows of integers that are played in order to give one day's stretches.

export const MINUTE_MS = 60 * 1000;
export const DAY_MINUTES = 24 * 60;

/** A step's columns. WEEKDAYS is a bit mask from Monday, and FROM and TO are minutes from local midnight. */
export const WEEKDAYS = 0;
export const DATES = 1;
export const ACTION = 2;
export const FROM = 3;
export const TO = 4;
export const STEP_SIZE = 5;

export const EVERY_WEEKDAY = 0b1111111;

export function shiftWeekdays(mask, days) {
    return ((mask << days) | (mask >> (7 - days))) & EVERY_WEEKDAY;
}

/** DATES indexes a list of selectors such as "Apr-Sep" or "PH". The first of them is the empty one. */
const ANY_DATE = 0;

export const CLEAR = 0;
export const SHUT = 1;
export const OPEN = 2;
export const UNSURE = 3;
export const OPEN_END = 4;

export const SUN_EVENTS = ['dawn', 'sunrise', 'sunset', 'dusk'];
const SUN_STRIDE = 100000;

/** A time that follows the sun, such as "(sunset-00:30)", packed into one integer far above any clock time. */
export function packSunTime(event, offset) {
    return (SUN_EVENTS.indexOf(event) + 1) * SUN_STRIDE + offset;
}

export function isSunTime(time) {
    return time > SUN_STRIDE / 2;
}

export function unpackSunTime(time) {
    const rank = Math.round(time / SUN_STRIDE);
    return { event: SUN_EVENTS[rank - 1], offset: time - rank * SUN_STRIDE };
}

function withoutRange(stretches, from, to) {
    return stretches
        .flatMap((stretch) => [
            { ...stretch, to: Math.min(stretch.to, from) },
            { ...stretch, from: Math.max(stretch.from, to) },
        ])
        .filter((stretch) => stretch.from < stretch.to);
}

/**
 * The `{ from, to, state }` stretches that start on `day`, unsorted. They can overlap and run past midnight.
 * `schedule` is `{ steps, start, end, dates }`. `day` has a `weekdayBit`, `isIn(selector)` and
 * `minuteOf(sunTime, schedule)`, and either call gives null where it cannot tell.
 */
export function stretchesOn(schedule, day) {
    const { steps, start, end } = schedule;
    let stretches = [];
    for (let at = start; at < end; at += STEP_SIZE) {
        if (!(steps[at + WEEKDAYS] & day.weekdayBit)) continue;
        const applies = steps[at + DATES] === ANY_DATE || day.isIn(schedule.dates[steps[at + DATES]]);
        if (applies === false) continue;

        const state = steps[at + ACTION];
        const from = isSunTime(steps[at + FROM]) ? day.minuteOf(steps[at + FROM], schedule) : steps[at + FROM];
        const to = isSunTime(steps[at + TO]) ? day.minuteOf(steps[at + TO], schedule) : steps[at + TO];

        if (from === null || to === null) stretches.push({ from: 0, to: DAY_MINUTES, state: UNSURE });
        else if (state >= OPEN) stretches.push({ from, to, state: applies ? state : UNSURE });
        else if (!applies) stretches = stretches.map((stretch) => ({ ...stretch, state: UNSURE }));
        else stretches = state === CLEAR ? [] : withoutRange(stretches, from, to);
    }
    return stretches;
}
