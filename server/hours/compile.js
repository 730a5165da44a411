import { isDateSelector, respell } from './calendar.js';
import { describeSchedule } from './describe.js';
import { parseRules } from './parse.js';
import { remember } from './remember.js';
import { CLEAR, DAY_MINUTES, OPEN_END, SHUT, UNSURE } from './steps.js';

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

function actionsOf({ state, hasTimes, ranges }) {
    if (state === SHUT && !hasTimes) return [];
    return ranges.flatMap(({ from, to, isOpenEnded }) => [
        ...(from === to ? [] : [[state, from, to]]),
        ...(isOpenEnded ? [[state === SHUT ? SHUT : OPEN_END, to, OPEN_END_UNTIL]] : []),
    ]);
}

function toSchedule(rules) {
    const steps = [];
    const dates = [''];
    let weekdaysSet = 0;
    rules.forEach((rule, index) => {
        for (const { weekdays, selector } of rule.occasions) {
            if (!dates.includes(selector)) dates.push(selector);
            const when = [weekdays, dates.indexOf(selector)];
            if (weekdays & weekdaysSet && replacesEarlierHours(rule, rules[index - 1]))
                steps.push(...when, CLEAR, 0, 0);
            for (const action of actionsOf(rule)) steps.push(...when, ...action);
            weekdaysSet |= weekdays;
        }
    });
    return { steps, start: 0, end: steps.length, dates };
}

function compile(text) {
    const parsed = text.length <= MAX_LENGTH && (parseRules(text) ?? parseRules(respell(text)));
    if (!parsed || parsed.every((rule) => rule.state === UNSURE && !rule.namesDays && !rule.hasTimes)) return null;

    // "|| closed" only repeats what goes without saying.
    const rules = parsed.filter((rule) => !(rule.separator === '||' && rule.state === SHUT));
    // "Su off" on its own says nothing about the other six days.
    const schedule = toSchedule(rules.every((rule) => rule.state === SHUT) ? [ALWAYS_UNSURE, ...rules] : rules);
    return schedule.dates.slice(1).every((selector) => isDateSelector(selector))
        ? { ...schedule, ...describeSchedule(schedule) }
        : null;
}

/** `{ steps, dates, lines, isNeverOpen }` for an opening_hours string, or null when it tells nothing for sure. */
export const compileHours = remember(CACHED_STRINGS, compile);

/** True for "Closed", "off", "Mo-Su off" and the like. Hours that cannot be read are not among them. */
export function isNeverOpen(text) {
    return compileHours(text)?.isNeverOpen ?? false;
}
