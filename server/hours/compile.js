import { isDateSelector, respell } from './calendar.js';
import { describeSchedule } from './describe.js';
import { parseRules } from './parse.js';
import { memoize } from '../memoize.js';
import { CLEAR, DAY_MINUTES, OPEN_END, SHUT, UNSURE, isSunTime, shiftWeekdays } from './steps.js';

// OpenStreetMap's own limit for a tag.
const MAX_LENGTH = 255;
// After "18:00+" nobody knows when the doors shut, but it is before this.
const OPEN_END_UNTIL = DAY_MINUTES + 5 * 60;
const CACHED_STRINGS = 20000;

const [ALWAYS_UNSURE] = parseRules('unknown');

function replacesEarlierHours(rule, previous) {
    if (rule.state === SHUT) return !rule.hasTimes;
    return rule.separator === ';' && (rule.namesDays || !previous?.namesDays);
}

/** `[weekdays, action, from, to]` for each step that one of a rule's time ranges needs. */
function actionsOf(weekdays, state, { from, to, endsNextDay, isOpenEnded }) {
    const actions = from === to ? [] : [[weekdays, state, from, to]];
    if (isOpenEnded) actions.push([weekdays, state === SHUT ? SHUT : OPEN_END, to, OPEN_END_UNTIL]);
    // A break such as "22:00-06:00 off" also cuts into the next day's own hours.
    if (state === SHUT && endsNextDay) actions.push([shiftWeekdays(weekdays, 1), SHUT, 0, to - DAY_MINUTES]);
    return actions;
}

function toSchedule(rules) {
    const steps = [];
    const dates = [''];
    let weekdaysSet = 0;
    rules.forEach((rule, index) => {
        const ranges = rule.state === SHUT && !rule.hasTimes ? [] : rule.ranges;
        for (const { weekdays, selector } of rule.occasions) {
            if (!dates.includes(selector)) dates.push(selector);
            const clears = weekdays & weekdaysSet && replacesEarlierHours(rule, rules[index - 1]);
            const actions = clears ? [[weekdays, CLEAR, 0, 0]] : [];
            for (const range of ranges) actions.push(...actionsOf(weekdays, rule.state, range));
            for (const [days, action, from, to] of actions) steps.push(days, dates.indexOf(selector), action, from, to);
            weekdaysSet |= weekdays;
        }
    });
    return { steps, start: 0, end: steps.length, dates };
}

/** "sunset-sunrise off" cannot be put into lines that hold all year. */
function isBreakBySun({ state, ranges }) {
    return state === SHUT && ranges.some(({ from, to }) => isSunTime(from) || isSunTime(to));
}

function saysNothing({ state, namesDays, hasTimes }) {
    return state === UNSURE && !namesDays && !hasTimes;
}

function compile(text) {
    const parsed = text.length <= MAX_LENGTH && (parseRules(text) ?? parseRules(respell(text)));
    if (!parsed || parsed.every(saysNothing) || parsed.some(isBreakBySun)) return null;

    // "|| closed" only repeats what goes without saying.
    const rules = parsed.filter((rule) => !(rule.separator === '||' && rule.state === SHUT));
    // "Su off" on its own says nothing about the other six days.
    const schedule = toSchedule(rules.every((rule) => rule.state === SHUT) ? [ALWAYS_UNSURE, ...rules] : rules);
    return schedule.dates.slice(1).every((selector) => isDateSelector(selector))
        ? { ...schedule, ...describeSchedule(schedule) }
        : null;
}

/** `{ steps, dates, lines, isNeverOpen }` for an opening_hours string, or null when it tells nothing for sure. */
export const compileHours = memoize(CACHED_STRINGS, compile);

/** True for "Closed", "off", "Mo-Su off" and the like. Hours that cannot be read are not among them. */
export function isNeverOpen(text) {
    return compileHours(text)?.isNeverOpen ?? false;
}
