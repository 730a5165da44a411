// Reads OpenStreetMap's opening_hours syntax in its standard spelling. Date selectors are passed on as text.
import { DAY_MINUTES, EVERY_WEEKDAY, OPEN, SHUT, SUN_EVENTS, UNSURE, packSunTime, shiftWeekdays } from './steps.js';

export const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
export const MONTH_CODES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const WEEKDAY = `(?:${WEEKDAY_CODES.join('|')})`;
export const MONTH = `(?:${MONTH_CODES.join('|')})`;
const DAY_SHIFT = '(?: [+-]\\d+ days?)?';
const DAY = `(?:${WEEKDAY}(?:-${WEEKDAY}|\\[[-\\d,]+\\]${DAY_SHIFT})?|[PS]H${DAY_SHIFT})`;
const DATE_WORD = `(?:${MONTH}|easter|week|20\\d\\d)`;
const SUN = `(?:${SUN_EVENTS.join('|')})`;
const CLOCK = '\\d\\d:[0-5]\\d';
const TIME = `(?:${CLOCK}|${SUN}|\\(${SUN}[+-]${CLOCK}\\))`;
const RANGE = `${TIME}(?:-${TIME}\\+?|\\+)`;

const RULE = new RegExp(
    `^(?:(?<dates>${DATE_WORD}(?:${DATE_WORD}|${WEEKDAY}\\[-?\\d\\]|days?|[-+,/ ]|\\d\\d?(?!\\d))*?)(?:: ?| |$))?` +
        `(?:(?<holiday>[PS]H) (?=${WEEKDAY}))?(?<days>${DAY}(?:, ?${DAY})*)?:? ?` +
        `(?<ranges>${RANGE}(?:(?:, ?| )${RANGE})*|24/7)? ?(?<word>open|off|closed|unknown)? ?(?:"(?<comment>[^"]*)")?$`,
);
const RANGE_PARTS = new RegExp(`(${TIME})(?:-(${TIME}))?(\\+)?`, 'g');
const TIME_PARTS = new RegExp(`^\\(?(${SUN})?([+-])?(?:(\\d+):(\\d+))?`);
const DAYS = new RegExp(DAY, 'g');
const PLAIN_DAYS = new RegExp(`^(${WEEKDAY})(?:-(${WEEKDAY}))?$`);
const HOLIDAY = /([PS]H)(?: ([+-]\d+) days?)?/;
// A comma starts a new rule where it follows the end of one and no more of its times come next.
const RULE_COMMA = `(?<=:\\d\\d|[+)]|${SUN}),(?! ?${TIME})|(?<="|open|off|closed|unknown),`;
const SEPARATOR = new RegExp(`(;|\\|\\||${RULE_COMMA})(?=(?:[^"]*"[^"]*")*[^"]*$)`);

const STATE_OF_WORD = { open: OPEN, off: SHUT, closed: SHUT, unknown: UNSURE };
const USUAL_SUN_MINUTE = { dawn: 330, sunrise: 360, sunset: 1080, dusk: 1110 };
const WHOLE_DAY = [{ from: 0, to: DAY_MINUTES, endsNextDay: false, isOpenEnded: false }];

function readTime(text) {
    const [, event, sign, hours = 0, minutes = 0] = TIME_PARTS.exec(text);
    const offset = (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
    if (!event) return { time: offset, usual: offset, isNightfall: false };
    const isNightfall = event === 'sunset' || event === 'dusk';
    return { time: packSunTime(event, offset), usual: USUAL_SUN_MINUTE[event] + offset, isNightfall };
}

function readRange([, fromText, toText, plus]) {
    const [from, to] = [readTime(fromText), readTime(toText ?? fromText)];
    if (from.usual < 0 || from.usual >= DAY_MINUTES || to.usual > 2 * DAY_MINUTES) return null;
    const endsNextDay = toText !== undefined && (to.time === from.time || (to.usual <= from.usual && !to.isNightfall));
    return {
        from: from.time,
        to: to.time + (endsNextDay ? DAY_MINUTES : 0),
        endsNextDay,
        isOpenEnded: plus !== undefined,
    };
}

function weekdayMask(first, last = first) {
    const start = WEEKDAY_CODES.indexOf(first);
    const length = ((WEEKDAY_CODES.indexOf(last) - start + 7) % 7) + 1;
    return shiftWeekdays((1 << length) - 1, start);
}

/** "May-Oct Sa,PH" applies on two occasions: Saturdays in "May-Oct", and any weekday in "May-Oct PH". */
function readOccasions({ dates, holiday, days }) {
    const selector = (special) => [dates !== 'Jan-Dec' && dates, holiday, special].filter(Boolean).join(' ');
    const occasions = [{ weekdays: days ? 0 : EVERY_WEEKDAY, selector: selector() }];
    for (const day of days?.match(DAYS) ?? []) {
        const plain = PLAIN_DAYS.exec(day);
        if (plain) occasions[0].weekdays |= weekdayMask(plain[1], plain[2]);
        else occasions.push({ weekdays: EVERY_WEEKDAY, selector: selector(day) });
    }
    return occasions.filter(({ weekdays }) => weekdays);
}

function readRule(text, separator) {
    const parts = RULE.exec(text)?.groups;
    if (!parts) return null;
    const hasTimes = parts.ranges !== undefined && parts.ranges !== '24/7';
    const ranges = hasTimes ? [...parts.ranges.matchAll(RANGE_PARTS)].map(readRange) : WHOLE_DAY;
    if (ranges.includes(null)) return null;
    // A bare "Jun-Sep" or "Sa" says on which days a place opens, not that it stays open all night.
    const { word, comment } = parts;
    const state = STATE_OF_WORD[word] ?? (comment || !parts.ranges ? UNSURE : OPEN);
    const namesDays = Boolean(parts.dates || parts.days);
    return { separator, occasions: readOccasions(parts), namesDays, hasTimes, ranges, state, word, comment };
}

/** The rules of an hours string, or null when any part of it is not in the standard spelling. */
export function parseRules(text) {
    const pieces = [';', ...text.split(SEPARATOR)];
    const rules = [];
    for (let at = 0; at < pieces.length; at += 2) {
        const ruleText = pieces[at + 1].trim();
        if (ruleText) rules.push(readRule(ruleText, pieces[at]));
    }
    return rules.length && !rules.includes(null) ? rules : null;
}

/** "Dec PH -1 day" as `{ dates: 'Dec', holiday: 'PH', daysAfter: -1 }`. */
export function splitSelector(selector) {
    const [text = '', holiday, daysAfter = 0] = HOLIDAY.exec(selector) ?? [];
    return { dates: selector.replace(text, '').trim(), holiday, daysAfter: Number(daysAfter) };
}
