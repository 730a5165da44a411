// Writes "5-11 pm", "9h30 à 18h" and "0900-1700" as the standard's ranges. The library takes each time by itself, and
// so opens a dinner place at five in the morning.
import { MONTH } from '../parse.js';
import { DAY_MINUTES, HOUR } from '../steps.js';

const HALF_DAY = 12 * HOUR;
const SHORTEST_OPENING = 2 * HOUR;

const MERIDIEM = '(?: ?([ap])\\.?(?: ?m\\.?)?(?!\\p{L}))';
const UNIT = '(?: ?(?:h|hs|hrs?|horas|heures?|uhr|uur|時)(?!\\p{L}))';
const TIME = `(\\d\\d?)(?:(?:[:.hu時]|(?<=\\d\\d))([0-5]\\d|0)(?::00|分)?)?(?!\\d)${UNIT}?${MERIDIEM}?`;
const NOT_A_DATE = `(?<![\\d[/]|\\d[.:]|(?:${MONTH}|week)\\.? (?:[-\\d]+, ?)*(?=\\d\\d?-\\d\\d?(?![:.h]?\\d| ?[ap]m)))`;
const RANGE = new RegExp(`${NOT_A_DATE}(?!20[1-4]\\d-20\\d\\d)${TIME}-${TIME}(?!\\.? ${MONTH})`, 'giu');
const LONE_TIME = new RegExp(`(?<!\\d[:.]?)(?=\\d\\d?(?:h|[:.]\\d\\d(?!\\.)|\\+| ?[ap]\\.?m| ?uhr))${TIME}`, 'giu');

function readTime([hours, minutes, meridiem]) {
    const written = hours * HOUR + Number(minutes ?? 0);
    const isOnDial = hours >= 1 && hours <= 12;
    const minute = meridiem && isOnDial ? (written % HALF_DAY) + (/p/i.test(meridiem) ? HALF_DAY : 0) : written;
    return { minute, meridiem, isBare: !minutes, couldBePm: isOnDial && !meridiem, isPadded: hours[0] === '0' };
}

const readRange = (match) => [readTime(match.slice(1, 4)), readTime(match.slice(4, 7))];

/** How long an opening lasts when only the face of the clock is known at one end. */
function lengthOnDial(from, to) {
    const length = (((to.minute - from.minute) % HALF_DAY) + HALF_DAY) % HALF_DAY;
    return length < SHORTEST_OPENING ? length + HALF_DAY : length;
}

/** The minutes at which it opens and closes. A closing time past 24:00 is one that leaves no doubt. */
function minutesOf([from, to], { isTwelveHour, namesMeridiem }) {
    const lasting = (opens, length) => [opens, opens + length];
    const length = lengthOnDial(from, to);
    if (to.meridiem && from.couldBePm) return lasting((to.minute - length + DAY_MINUTES) % DAY_MINUTES, length);
    if (from.meridiem && to.couldBePm) return lasting(from.minute, length);
    if (to.meridiem) return [from.minute, to.minute + (to.minute <= from.minute ? DAY_MINUTES : 0)];

    if (isTwelveHour && !from.isPadded && !to.isPadded) {
        if (from.minute < 6 * HOUR && from.minute < to.minute) return [from.minute + HALF_DAY, to.minute + HALF_DAY];
        if ((namesMeridiem || from.isBare || to.isBare) && to.minute <= from.minute)
            return [from.minute, to.minute + HALF_DAY];
    }
    return [from.minute, to.minute];
}

export const clockText = (minute) =>
    [Math.floor(minute / HOUR), minute % HOUR].map((part) => `${part}`.padStart(2, '0')).join(':');

export function respellTimes(text) {
    const times = [...text.matchAll(RANGE)].flatMap(readRange);
    const style = {
        isTwelveHour: times.every(({ couldBePm, meridiem }) => couldBePm || meridiem),
        namesMeridiem: times.some(({ meridiem }) => meridiem),
    };
    return text
        .replace(RANGE, (...match) => minutesOf(readRange(match), style).map(clockText).join('-'))
        .replace(LONE_TIME, (_, ...parts) => clockText(readTime(parts).minute));
}
