// Puts a schedule into words. The lines hold for any date, so they stay true in a place file and in a player's history.
import { DAY_MS } from '../../rules/calendar.js';
import { MONTH, MONTH_CODES, WEEKDAY_CODES } from './parse.js';
import { DATES, DAY_MINUTES, OPEN, OPEN_END, STEP_SIZE, UNSURE, WEEKDAYS } from './steps.js';
import { isSunTime, joinOverlaps, stretchesWhen, unpackSunTime } from './steps.js';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const ORDINALS = { 1: '1st', 2: '2nd', 3: '3rd', 4: '4th', 5: '5th', '-1': 'last', '-2': '2nd last' };
const CLOSED = 'Closed';
const DATE_RANGE = new RegExp(`^(${MONTH})(?: (\\d+))?(?:-(${MONTH})(?: (\\d+))?)?$`);
const YEAR_DAYS = 365;

const capitalise = (text) => text[0].toUpperCase() + text.slice(1);
const twoDigits = (number) => String(number).padStart(2, '0');

function sunText(time) {
    const { event, offset } = unpackSunTime(time);
    const shift = offset > DAY_MINUTES / 2 ? offset - DAY_MINUTES : offset;
    return shift ? `${Math.abs(shift)} min ${shift < 0 ? 'before' : 'after'} ${event}` : event;
}

function timeText(time) {
    if (isSunTime(time)) return sunText(time);
    const minute = time === DAY_MINUTES ? time : time % DAY_MINUTES;
    return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

function stretchText({ from, to, state }) {
    if (state === OPEN_END) return `from ${timeText(from)}`;
    if (from === 0 && to === DAY_MINUTES) return state === OPEN ? 'open 24 hours' : 'check ahead';
    const followsSun = isSunTime(from) || isSunTime(to);
    const ends = [from, to].map(timeText).join(followsSun ? ' to ' : '–');
    const range = !followsSun && to - from >= DAY_MINUTES ? `${ends} next day` : ends;
    return state === UNSURE ? `${range} (check ahead)` : range;
}

function dayText(stretches) {
    const isVague = ({ from, to, state }) => state === UNSURE && from === 0 && to === DAY_MINUTES;
    const isOverruled = ({ from, to, state }) =>
        state === UNSURE && stretches.some((other) => other.state === OPEN && other.from <= from && to <= other.to);
    const stated = stretches.filter((stretch) => !isVague(stretch) && !isOverruled(stretch));
    const text = joinOverlaps(stated.length ? stated : stretches).reduce((words, stretch, index, all) => {
        if (stretch.state === OPEN_END && all[index - 1]?.to === stretch.from) return `${words} or later`;
        return words ? `${words}, ${stretchText(stretch)}` : stretchText(stretch);
    }, '');
    return text ? capitalise(text) : CLOSED;
}

/** Monday to Sunday, in a week where `selectors` hold and no others do. */
function weekTexts(schedule, ...selectors) {
    return DAY_NAMES.map((_, weekday) => dayText(stretchesWhen(schedule, weekday, selectors)));
}

function selectorText(selector) {
    const nthDay = (_, code, ranks) => {
        const ordinals = ranks.split(',').map((rank) => ORDINALS[rank] ?? rank);
        return `${ordinals.join(' and ')} ${DAY_NAMES[WEEKDAY_CODES.indexOf(code)]}`;
    };
    return capitalise(
        selector
            .replace(/^\w\w\[[^\]]+\]$/, '$& of the month')
            .replace(/(\w\w)\[([^\]]+)\]/g, nthDay)
            .replace('PH', 'public holidays')
            .replace('SH', 'school holidays')
            .replace(/\b0(?=\d)/g, '')
            .replace(/(?<=\w)- ?| - /g, '–')
            .replace(/, ?/g, ', '),
    );
}

/** One line for each run of days with equal hours. A day whose text is null is left out. */
function toLines(texts, season) {
    const lines = [];
    for (let first = 0, last = 0; first < texts.length; first = ++last) {
        while (texts[last + 1] === texts[first]) last += 1;
        if (texts[first] === null) continue;
        const days = first === last ? DAY_NAMES[first] : `${DAY_NAMES[first]}–${DAY_NAMES[last]}`;
        const isWholeWeek = last - first === texts.length - 1;
        const label = isWholeWeek ? (season ?? 'Every day') : [season, days].filter(Boolean).join(', ');
        lines.push(`${label}: ${texts[first]}`);
    }
    return lines;
}

function weekdaysNamedWith({ steps }, datesIndex) {
    let weekdays = 0;
    for (let at = 0; at < steps.length; at += STEP_SIZE) {
        if (steps[at + DATES] === datesIndex) weekdays |= steps[at + WEEKDAYS];
    }
    return weekdays;
}

/** The days of the year in a selector such as "Oct-Mar" or "Apr 15-Jun 30,Sep". Other kinds give none. */
function daysOfYearIn(selector) {
    const dayOfYear = (month, day) => Date.UTC(1970, month, day) / DAY_MS;
    return selector.split(/, ?/).flatMap((range) => {
        const [, firstMonth, firstDay, lastMonth, lastDay] = DATE_RANGE.exec(range) ?? [];
        if (!firstMonth) return [];
        const [endMonth, endDay] = [MONTH_CODES.indexOf(lastMonth ?? firstMonth), lastMonth ? lastDay : firstDay];
        const first = dayOfYear(MONTH_CODES.indexOf(firstMonth), firstDay ?? 1);
        const last = endDay ? dayOfYear(endMonth, endDay) : dayOfYear(endMonth + 1, 0);
        const length = ((last - first + YEAR_DAYS) % YEAR_DAYS) + 1;
        return Array.from({ length }, (_, day) => (first + day) % YEAR_DAYS);
    });
}

/** The usual week first, then each season, holiday or date that differs from it or from a season that it falls in. */
export function describeSchedule(schedule) {
    const { dates } = schedule;
    const weeks = dates.map((selector) => weekTexts(schedule, selector));
    const changesAWeek = (selector) =>
        dates.some((other, at) => weekTexts(schedule, selector, other).some((text, day) => text !== weeks[at][day]));
    const exceptions = dates.flatMap((selector, at) => {
        if (!selector || !changesAWeek(selector)) return [];
        const named = weekdaysNamedWith(schedule, at);
        const namedTexts = weeks[at].map((text, day) => (named & (1 << day) ? text : null));
        return toLines(namedTexts, selectorText(selector));
    });

    const [usual] = weeks;
    // "Mon–Fri: Closed" would mislead above a season that opens those days.
    const opensSpecially = usual.some((text, day) => text === CLOSED && weeks.some((texts) => texts[day] !== CLOSED));
    if (!opensSpecially) return [...toLines(usual), ...exceptions];
    const isToldAllYear = (day) => {
        const told = dates.filter(
            (selector, at) => weekdaysNamedWith(schedule, at) & (1 << day) && changesAWeek(selector),
        );
        return new Set(told.flatMap(daysOfYearIn)).size === YEAR_DAYS;
    };
    const untold = usual.map((text, day) => (isToldAllYear(day) ? null : text));
    const openDays = toLines(untold.map((text) => (text === CLOSED ? null : text)));
    return [...openDays, ...exceptions, ...(untold.includes(CLOSED) ? [`Other days: ${CLOSED}`] : [])];
}
