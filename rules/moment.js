import { getPosition, getTimes } from 'suncalc';
import { DAY_MS, MINUTE_MS } from './calendar.js';

const SOLAR_MINUTES_PER_DEGREE = 4;
// A player needs time to get there, so the light is judged a little ahead.
const ARRIVAL_MS = 20 * MINUTE_MS;
const DUSK_DEGREES = -4;
// The weather runs this far behind the sun.
const SEASON_LAG_MS = 25 * DAY_MS;
// Each season, with the height of the noon sun below which it holds. London is cold from mid-November to mid-March, and
// the tropics are always warm.
const SEASONS = [
    ['cold', 28],
    ['cool', 38],
];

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

const sunAt = ({ lat, lng }, date) => getPosition(date, lat, lng).altitude;

/** 'warm', 'cool' or 'cold'. */
function seasonAt(spot, nowMs) {
    const noonDegrees = sunAt(spot, getTimes(new Date(nowMs - SEASON_LAG_MS), spot.lat, spot.lng).solarNoon);
    return SEASONS.find(([, below]) => noonDegrees < below)?.[0] ?? 'warm';
}

/** The time as it is lived at `{ lat, lng, utcOffsetMinutes }`. Sunday is `weekday` 0. */
export function momentAt(spot, nowMs) {
    const hour = localHour(spot, nowMs);
    return {
        hour,
        weekday: new Date(localMs(spot, nowMs)).getUTCDay(),
        part: partOfDay(hour),
        isDark: sunAt(spot, new Date(nowMs + ARRIVAL_MS)) < DUSK_DEGREES,
        season: seasonAt(spot, nowMs),
    };
}
