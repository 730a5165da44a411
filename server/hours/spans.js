import { ACTION, FROM, MINUTE_MS, OPEN, STEP_SIZE, TO, WEEKDAYS, isSunTime, stretchesOn } from './steps.js';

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

/**
 * `[[opensMs, closesMs], …]` from now to the clock's horizon. It is null while the hours do not say whether the place
 * is open. Later doubtful stretches are left out, so that a cached answer never calls them open.
 */
export function openSpans(schedule, clock) {
    const spans = [];
    let isOpen = false;
    let isInDoubt = false;
    for (const day of clock.days) {
        for (const { from, to, state } of stretchesOn(schedule, day)) {
            const opens = clock.toUtc(day.midnight + from);
            const closes = clock.toUtc(day.midnight + to);
            if (closes <= clock.utcMinute || closes <= opens || day.midnight + from > clock.horizon) continue;

            if (state === OPEN) addSpan(spans, opens * MINUTE_MS, closes * MINUTE_MS);
            if (opens > clock.utcMinute) continue;
            if (state === OPEN) isOpen = true;
            else isInDoubt = true;
        }
    }
    return isInDoubt && !isOpen ? null : spans;
}
