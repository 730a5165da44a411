// Puts a schedule into words. The lines hold for any date, so they stay true in a place file and in a player's history.
import { WEEKDAY_CODES } from './parse.js';
import { DATES, DAY_MINUTES, OPEN, OPEN_END, STEP_SIZE, UNSURE, WEEKDAYS } from './steps.js';
import { isSunTime, stretchesOn, unpackSunTime } from './steps.js';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const ORDINALS = { 1: '1st', 2: '2nd', 3: '3rd', 4: '4th', 5: '5th', '-1': 'last', '-2': '2nd last' };
const CLOSED = 'Closed';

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

function joinOverlaps(stretches) {
    const joined = [];
    for (const stretch of stretches.sort((a, b) => a.from - b.from)) {
        const last = joined.at(-1);
        const continues = last?.state === stretch.state && stretch.from <= last.to;
        if (continues && (last.to === stretch.to || !isSunTime(last.to))) last.to = Math.max(last.to, stretch.to);
        else joined.push(stretch);
    }
    return joined;
}

function dayText(stretches) {
    const isVague = ({ from, to, state }) => state === UNSURE && from === 0 && to === DAY_MINUTES;
    const stated = stretches.filter((stretch) => !isVague(stretch));
    const text = joinOverlaps(stated.length ? stated : stretches).reduce((words, stretch, index, all) => {
        if (stretch.state === OPEN_END && all[index - 1]?.to === stretch.from) return `${words} or later`;
        return words ? `${words}, ${stretchText(stretch)}` : stretchText(stretch);
    }, '');
    return text ? capitalise(text) : CLOSED;
}

/** Monday to Sunday, in a week where `selector` holds and no other does. */
function weekTexts(schedule, selector) {
    const isIn = (other) => other === selector;
    const minuteOf = (sunTime) => sunTime;
    return DAY_NAMES.map((_, day) => dayText(stretchesOn(schedule, { weekdayBit: 1 << day, isIn, minuteOf })));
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

/** The usual week first, then each season, holiday or date that differs from it. */
export function describeSchedule(schedule) {
    const [usual, ...special] = schedule.dates.map((selector) => weekTexts(schedule, selector));
    const exceptions = special.flatMap((texts, index) => {
        if (texts.every((text, day) => text === usual[day])) return [];
        const named = weekdaysNamedWith(schedule, index + 1);
        const namedTexts = texts.map((text, day) => (named & (1 << day) ? text : null));
        return toLines(namedTexts, selectorText(schedule.dates[index + 1]));
    });

    // "Mon–Fri: Closed" would mislead above a season that opens those days.
    const opensSpecially = usual.some((text, day) => text === CLOSED && special.some((texts) => texts[day] !== CLOSED));
    if (opensSpecially) {
        const openDays = toLines(usual.map((text) => (text === CLOSED ? null : text)));
        return { lines: [...openDays, ...exceptions, `Other days: ${CLOSED}`], isNeverOpen: false };
    }
    return { lines: [...toLines(usual), ...exceptions], isNeverOpen: usual.every((text) => text === CLOSED) };
}
