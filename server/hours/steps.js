// A place's hours are compiled to steps: rows of integers that are played in order to give one day's stretches.

export const HOUR = 60;
export const DAY_MINUTES = 24 * HOUR;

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

const OVERTIME = 2 * HOUR;
const LONGEST_NIGHT = 8 * HOUR;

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

/** What holds whichever of two days comes true: open where both are, and unsure where only one is. */
function eitherOf(some, others) {
    const isOpen = ({ state }) => state === OPEN;
    const overlap = (a, b) => ({ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to), state: OPEN });
    const agreed = some.filter(isOpen).flatMap((a) => others.filter(isOpen).map((b) => overlap(a, b)));
    return [
        ...joinOverlaps(agreed.filter(({ from, to }) => from < to)),
        ...joinOverlaps([...some, ...others].map((stretch) => ({ ...stretch, state: UNSURE }))),
    ];
}

/** Sorts stretches, and makes one of any that touch and share a state. */
export function joinOverlaps(stretches) {
    const joined = [];
    for (const stretch of stretches.sort((a, b) => a.from - b.from)) {
        const last = joined.at(-1);
        const continues = last?.state === stretch.state && stretch.from <= last.to;
        if (continues && (last.to === stretch.to || !isSunTime(last.to))) last.to = Math.max(last.to, stretch.to);
        else joined.push(stretch);
    }
    return joined;
}

/** "11:00-14:00+" runs a little past its closing time. "11:00+" has none, so it may last the day or the night. */
function openEndOf(stretches, from) {
    const isOvertime = stretches.some(({ to }) => to === from);
    return isOvertime ? from + OVERTIME : Math.max(DAY_MINUTES, from + LONGEST_NIGHT);
}

function afterStep(stretches, schedule, at, day) {
    const { steps } = schedule;
    const state = steps[at + ACTION];
    const from = isSunTime(steps[at + FROM]) ? day.minuteOf(steps[at + FROM], schedule) : steps[at + FROM];
    const to = isSunTime(steps[at + TO]) ? day.minuteOf(steps[at + TO], schedule) : steps[at + TO];

    if (from === null || to === null) return [...stretches, { from: 0, to: DAY_MINUTES, state: UNSURE }];
    if (state === CLEAR) return [];
    if (state === SHUT) return withoutRange(stretches, from, to);
    return [...stretches, { from, to: state === OPEN_END ? Math.min(to, openEndOf(stretches, from)) : to, state }];
}

/**
 * The `{ from, to, state }` stretches that start on `day`, unsorted. They can overlap and run past midnight.
 * `schedule` is `{ steps, start, end, dates }`. `day` has a `weekdayBit`, `isIn(selector)` and
 * `minuteOf(sunTime, schedule)`, and either call gives null where it cannot tell.
 */
export function stretchesOn(schedule, day) {
    const { steps, start, end } = schedule;
    let stretches = [];
    for (let at = start; at < end;) {
        const dates = steps[at + DATES];
        const applies = dates === ANY_DATE || day.isIn(schedule.dates[dates]);
        let changed = stretches;
        for (; at < end && steps[at + DATES] === dates; at += STEP_SIZE) {
            if (applies !== false && steps[at + WEEKDAYS] & day.weekdayBit)
                changed = afterStep(changed, schedule, at, day);
        }
        stretches = applies === null ? eitherOf(stretches, changed) : changed;
    }
    return stretches;
}

/** The stretches of any `weekday` (0 is Monday) on which just `selectors` hold. Sun times stay packed. */
export function stretchesWhen(schedule, weekday, selectors) {
    const isIn = (selector) => selectors.includes(selector);
    return stretchesOn(schedule, { weekdayBit: 1 << weekday, isIn, minuteOf: (sunTime) => sunTime });
}
