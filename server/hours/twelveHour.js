// Mappers who live by a 12-hour clock write "11:00-09:30" and mean the evening. Others do stay open "12:00-06:00".
import { DAY_MINUTES, HOUR, SHUT, UNSURE, isSunTime } from './steps.js';

const HALF_DAY = 12 * HOUR;
const SHORTEST_DAY = 3 * HOUR;

const closingHour = ({ to }) => (to % DAY_MINUTES) / HOUR;
const endingPm = (range) => ({ ...range, to: range.to - HALF_DAY, endsNextDay: false });
const allPm = (range) => ({ ...range, from: range.from + HALF_DAY, to: range.to + HALF_DAY });

/** It runs past midnight as written, but would also make sense ending 12 hours sooner. */
function couldEndPm(range) {
    const hour = closingHour(range);
    if (!range.endsNextDay || isSunTime(range.from) || isSunTime(range.to) || hour < 1 || hour >= 13) return false;
    return range.from < 13 * HOUR || (hour >= 9 && endingPm(range).to - range.from >= 3 * HOUR);
}

/** No night runs on until morning from so early a start. "08:00-08:00" can mean around the clock, though. */
const mustEndPm = (range) => couldEndPm(range) && closingHour(range) >= 7 && range.to - range.from < DAY_MINUTES;

/** Nobody opens for just "11:00-13:00", so "11:00-01:00" is a night. */
const isSurelyNight = (range) => closingHour(range) <= 3 && endingPm(range).to - range.from < SHORTEST_DAY;

/** As a night, it would be a very long one. */
function isUnlikelyNight(range) {
    const [hour, length] = [closingHour(range), range.to - range.from];
    return hour >= 5 || (hour >= 4 && length >= 18 * HOUR) || (hour > 2 && length > 18 * HOUR);
}

/** "21:30-18:30" is more often a slip for 09:30 than a night that lasts until the next afternoon. */
const outlastsAnyNight = (range) =>
    range.endsNextDay && range.to - range.from < DAY_MINUTES && !isSunTime(range.to) && closingHour(range) >= 13;

/** How a string's doubtful closing times are meant, judged by all of its ranges: 'am', 'pm' or 'either'. */
function readingOf(ranges) {
    const doubtful = ranges.filter(couldEndPm);
    const closings = ranges.filter((range) => !couldEndPm(range) && !isSunTime(range.to)).map(({ to }) => to);
    if (closings.some((to) => to >= 23 * HOUR)) return 'am';
    if (doubtful.some(mustEndPm)) return 'pm';
    if (doubtful.some(isSurelyNight)) return 'am';
    const keepsDayHours = closings.length > 0 && closings.every((to) => to <= 20 * HOUR);
    if (doubtful.some(isUnlikelyNight)) return keepsDayHours ? 'pm' : 'either';
    return keepsDayHours ? 'either' : 'am';
}

function rangesAsMeant(ranges, reading, earliestOpening) {
    const meant = [];
    ranges.forEach((range, index) => {
        const [previous, next] = [meant.at(-1), ranges[index + 1]];
        const isBeforeNoon = range.from >= HOUR && range.to < 13 * HOUR;
        // Lunch and then dinner: "11:30-02:30,05:00-10:00".
        const isSecondSitting =
            previous?.from < 13 * HOUR &&
            range.from < Math.min(previous.from, 8 * HOUR) &&
            allPm(range).from >= previous.to;
        const hasSecondSitting = next?.from % HALF_DAY > range.to % DAY_MINUTES;
        if (couldEndPm(range) && (reading === 'pm' || mustEndPm(range) || hasSecondSitting))
            meant.push(endingPm(range));
        else if (isBeforeNoon && (isSecondSitting || range.from < earliestOpening)) meant.push(allPm(range));
        else meant.push(range);
    });
    return meant;
}

/** Parsed rules, with their times as a person would read them. */
export function withTimesAsMeant(rules) {
    const opens = ({ hasTimes, state }) => hasTimes && state !== SHUT;
    const ranges = rules.filter(opens).flatMap((rule) => rule.ranges);
    const reading = readingOf(ranges);
    // Beside daytime hours, "Su 01:00-05:00" is an afternoon.
    const earliestOpening = { am: 0, either: ranges.length > 1 ? 3 * HOUR : 0, pm: 6 * HOUR }[reading];

    return rules.map((rule) => {
        if (!opens(rule)) return rule;
        const meant = rangesAsMeant(rule.ranges, reading, earliestOpening);
        const isInDoubt = (reading === 'either' && meant.some(couldEndPm)) || meant.some(outlastsAnyNight);
        return { ...rule, ranges: meant, state: isInDoubt ? UNSURE : rule.state };
    });
}
