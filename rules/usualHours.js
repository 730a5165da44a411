import { HOUR_MS } from './calendar.js';
import { CLOSING_SOON_MS, openStatus } from './hours.js';
import { kindOf } from './kinds.js';
import { localHour } from './moment.js';

const GATE_HOURS = [9, 19];
const EARLY_HOUR = 8;
const LATE_HOUR = 25;
const [SUNDAY, SUNDAY_NIGHT_HOUR] = [0, 22];
const CLOSING_SOON_HOURS = CLOSING_SOON_MS / HOUR_MS;
// This far inside their kind's usual hours, most places that list their own are open.
const FRINGE_HOURS = 1.5;

/**
 * Where a moment's `hour` and `weekday` fall in the usual hours of places like this one: 'core', 'fringe', or 'shut'
 * when they mostly are, or are about to be. Null for a place with no door.
 */
export function usualStateOf(place, { hour, weekday }) {
    const kind = kindOf(place);
    const hasDoor = place.setting === 'indoor' || place.types.includes('ticketed');
    const usualHours = kind.usualHours ?? (hasDoor ? GATE_HOURS : null);
    if (!usualHours) return null;
    const sureFrom = place.types.includes('opens_early') ? EARLY_HOUR : Infinity;
    const opens = Math.min(usualHours[0], sureFrom);
    const closes = Math.max(usualHours[1], place.types.includes('open_late') ? LATE_HOUR : 0);
    const now = hour < opens ? hour + 24 : hour;
    if (now >= closes - CLOSING_SOON_HOURS) return 'shut';
    const day = hour < opens ? (weekday + 6) % 7 : weekday;
    const sureUntil = Math.min(closes - FRINGE_HOURS, day === SUNDAY ? SUNDAY_NIGHT_HOUR : Infinity);
    const isInside = now >= Math.min(opens + FRINGE_HOURS, sureFrom) && now <= sureUntil;
    const isInLull = now >= kind.lull?.[0] && now < kind.lull[1];
    return isInside && !isInLull && !kind.daysOff.includes(day) ? 'core' : 'fringe';
}

export const isUsuallyShut = (place, moment) => usualStateOf(place, moment) === 'shut';

/** True when a place's hours are unknown, and places like it are mostly shut at its own time of day. */
export function isLikelyShut(place, nowMs) {
    return openStatus(place, nowMs) === 'unknown' && isUsuallyShut(place, { hour: localHour(place, nowMs) });
}
