import { memoize } from '../memoize.js';
import { withCommentsHeeded } from './comments.js';
import { describeSchedule } from './describe.js';
import { toLayers } from './layers.js';
import { WEEKDAY_CODES, parseRules } from './parse.js';
import { CLEAR, DAY_MINUTES, HOUR, OPEN_END, SHUT, UNSURE, isSunTime, shiftWeekdays, stretchesWhen } from './steps.js';
import { withTimesAsMeant } from './twelveHour.js';

// After "23:00+" nobody knows when the doors shut, but it is before this.
const OPEN_END_UNTIL = DAY_MINUTES + 5 * HOUR;
const CACHED_STRINGS = 20000;

const [ALWAYS_UNSURE] = parseRules('unknown');

class Schedule {
    #lines = null;

    constructor(steps, dates) {
        Object.assign(this, { steps, start: 0, end: steps.length, dates });
    }

    /** A Place's `hoursText`. It costs more than all the rest, and most schedules are never shown. */
    get lines() {
        return (this.#lines ??= describeSchedule(this));
    }

    get isNeverOpen() {
        const opensIn = (selector) => WEEKDAY_CODES.some((_, day) => stretchesWhen(this, day, [selector]).length > 0);
        return !this.dates.some(opensIn);
    }
}

/** `[weekdays, action, from, to]` for each step that one of a rule's time ranges needs. */
function actionsOf(weekdays, state, { from, to, endsNextDay, isOpenEnded }) {
    const actions = from === to ? [] : [[weekdays, state, from, to]];
    if (isOpenEnded) actions.push([weekdays, state === SHUT ? SHUT : OPEN_END, to, OPEN_END_UNTIL]);
    // A break such as "22:00-06:00 off" also cuts into the next day's own hours.
    if (state === SHUT && endsNextDay) actions.push([shiftWeekdays(weekdays, 1), SHUT, 0, to - DAY_MINUTES]);
    return actions;
}

function toSchedule(layers) {
    const steps = [];
    const dates = [''];
    let weekdaysSet = 0;
    for (const { weekdays, selector, replaces, state, ranges } of layers) {
        if (!dates.includes(selector)) dates.push(selector);
        const actions = replaces && weekdays & weekdaysSet ? [[weekdays, CLEAR, 0, 0]] : [];
        for (const range of ranges) actions.push(...actionsOf(weekdays, state, range));
        for (const [days, action, from, to] of actions) steps.push(days, dates.indexOf(selector), action, from, to);
        weekdaysSet |= weekdays;
    }
    return new Schedule(steps, dates);
}

/** "sunset-sunrise off" cannot be put into lines that hold all year. */
function isBreakBySun({ state, ranges }) {
    return state === SHUT && ranges.some(({ from, to }) => isSunTime(from) || isSunTime(to));
}

function saysNothing({ state, namesDays, hasTimes, ranges }) {
    return state === UNSURE && !namesDays && !hasTimes && ranges.length > 0;
}

function compile(text) {
    // "|| closed" only repeats what goes without saying.
    const parsed = parseRules(text)?.filter((rule) => !(rule.separator === '||' && rule.state === SHUT));
    const rules = withTimesAsMeant(withCommentsHeeded(parsed ?? []));
    if (rules.every(saysNothing) || rules.some(isBreakBySun)) return null;

    // "Su off" on its own says nothing about the other six days.
    return toSchedule(toLayers(rules.every(({ state }) => state === SHUT) ? [ALWAYS_UNSURE, ...rules] : rules));
}

/** The Schedule of hours in standard spelling, as `readHours` gives them, or null when they tell nothing for sure. */
export const compileHours = memoize(CACHED_STRINGS, compile);
