import { getPosition, getTimes } from 'suncalc';
import { MINUTE_MS } from './calendar.js';

const SOLAR_MINUTES_PER_DEGREE = 4;
// A player needs time to get there, so the light is judged a little ahead.
const ARRIVAL_MS = 20 * MINUTE_MS;
const DUSK_DEGREES = -4;
// The noon sun stays below this from October to mid-March in London, and never does in the tropics.
const WINTER_NOON_DEGREES = 35;

// Each part of the day, with the hour at which it ends.
const PARTS = [
    ['late', 5],
    ['morning', 11],
    ['lunch', 14.5],
    ['afternoon', 17.5],
    ['evening', 22],
];

/** `hour` counts from midnight, so 19:30 is 19.5. */
export function partOfDay(hour) {
    return PARTS.find(([, endsAt]) => hour < endsAt)?.[0] ?? 'late';
}

/** A moment as a place's own clock shows it, in milliseconds. */
export function localMs(place, atMs) {
    const { utcOffsetMinutes } = atMs >= place.clockChange?.atMs ? place.clockChange : place;
    return atMs + (utcOffsetMinutes ?? place.lng * SOLAR_MINUTES_PER_DEGREE) * MINUTE_MS;
}

export function localHour(place, atMs) {
    const local = new Date(localMs(place, atMs));
    return local.getUTCHours() + local.getUTCMinutes() / 60;
}

/** The time as it is lived at `{ lat, lng, utcOffsetMinutes }`. Sunday is `weekday` 0. */
export function momentAt(spot, nowMs) {
    const hour = localHour(spot, nowMs);
    const sunAt = (date) => getPosition(date, spot.lat, spot.lng).altitude;
    return {
        hour,
        weekday: new Date(localMs(spot, nowMs)).getUTCDay(),
        part: partOfDay(hour),
        isDark: sunAt(new Date(nowMs + ARRIVAL_MS)) < DUSK_DEGREES,
        isWinter: sunAt(getTimes(new Date(nowMs), spot.lat, spot.lng).solarNoon) < WINTER_NOON_DEGREES,
    };
}
