import { openStatus } from './hours.js';

const MINUTE_MS = 60 * 1000;
const SOLAR_MINUTES_PER_DEGREE = 4;

const USUAL_HOURS = [{ from: 9, to: 18, kinds: ['museum', 'gallery'] }];

function localHour(place, nowMs) {
    const offsetMinutes = place.utcOffsetMinutes ?? place.lng * SOLAR_MINUTES_PER_DEGREE;
    return new Date(nowMs + offsetMinutes * MINUTE_MS).getUTCHours();
}

/** True when a place's hours are unknown, and places of its kind are mostly shut at its own time of day. */
export function isUsuallyShut(place, nowMs) {
    const usual = USUAL_HOURS.find(({ kinds }) => kinds.includes(place.types[0]));
    if (!usual || openStatus(place, nowMs) !== 'unknown') return false;
    const hour = localHour(place, nowMs);
    return (hour < usual.from ? hour + 24 : hour) >= usual.to;
}
