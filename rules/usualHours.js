import { HOUR_MS } from './calendar.js';
import { CLOSING_SOON_MS, openStatus } from './hours.js';
import { kindOf } from './kinds.js';
import { localHour } from './moment.js';

const GATE_HOURS = [9, 19];
const EARLY_HOUR = 8;
const LATE_HOUR = 25;
const CLOSING_SOON_HOURS = CLOSING_SOON_MS / HOUR_MS;

/** Whether places like this one are mostly shut, or about to be, at a moment's `hour`. */
export function isUsuallyShut(place, { hour }) {
    const hasDoor = place.setting === 'indoor' || place.types.includes('ticketed');
    const usualHours = kindOf(place).usualHours ?? (hasDoor ? GATE_HOURS : null);
    if (!usualHours) return false;
    const opens = Math.min(usualHours[0], place.types.includes('opens_early') ? EARLY_HOUR : Infinity);
    const closes = Math.max(usualHours[1], place.types.includes('open_late') ? LATE_HOUR : 0);
    return (hour < opens ? hour + 24 : hour) >= closes - CLOSING_SOON_HOURS;
}

/** True when a place's hours are unknown, and places like it are mostly shut at its own time of day. */
export function isLikelyShut(place, nowMs) {
    return openStatus(place, nowMs) === 'unknown' && isUsuallyShut(place, { hour: localHour(place, nowMs) });
}
