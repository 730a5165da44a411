import { MINUTE_MS } from '../../rules/calendar.js';
import { ACTION, FROM, OPEN, STEP_SIZE, TO, WEEKDAYS, isSunTime, stretchesOn } from './steps.js';

/** A quick way to pass over most shut places: false only when no step could have the doors open now. */
export function couldBeOpen({ steps, start, end }, { now, days }) {
    const [yesterday, today] = days;
    for (let at = start; at < end; at += STEP_SIZE) {
        if (steps[at + ACTION] < OPEN) continue;
        const from = isSunTime(steps[at + FROM]) ? 0 : steps[at + FROM];
        const to = steps[at + TO];
        const weekdays = steps[at + WEEKDAYS];
        if (weekdays & today.weekdayBit && today.midnight + from <= now && now < today.midnight + to) return true;
        if (weekdays & yesterday.weekdayBit && now < yesterday.midnight + to) return true;
    }
    return false;
}

/** Adds a span to a sorted list, joining it with any that it touches. */
function addSpan(spans, opens, closes) {
    const last = spans.at(-1);
    if (!last || last[1] < opens) {
        spans.push([opens, closes]);
    } else if (closes < last[0]) {
        spans.pop();
        addSpan(spans, opens, closes);
        spans.push(last);
    } else {
        spans.pop();
        addSpan(spans, Math.min(opens, last[0]), Math.max(closes, last[1]));
    }
}

const isWithin = (spans, from, to) => spans.some((span) => span[0] <= from && to <= span[1]);

export const isOpenAt = ({ openSpans }, atMs) => isWithin(openSpans, atMs, atMs + 1);

/**
 * A Place's `{ openSpans, unknownSpans }`, from now to the clock's horizon. Each is sorted and merged. Where they
 * overlap the place is open, and outside both it is closed.
 */
export function spansOf(schedule, clock) {
    const openSpans = [];
    const doubts = [];
    for (const day of clock.days) {
        for (const { from, to, state } of stretchesOn(schedule, day)) {
            const opens = clock.toUtc(day.midnight + from);
            const closes = clock.toUtc(day.midnight + to);
            if (closes <= clock.utcMinute || closes <= opens || day.midnight + from > clock.horizon) continue;
            addSpan(state === OPEN ? openSpans : doubts, opens * MINUTE_MS, closes * MINUTE_MS);
        }
    }
    return { openSpans, unknownSpans: doubts.filter(([from, to]) => !isWithin(openSpans, from, to)) };
}
