// Rules take the phone's own time as `{ ms, date, hour }`: epoch milliseconds, YYYY-MM-DD, and 19.5 for 19:30.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Bare dates parse as UTC, where every day has 24 hours. */
export function daysBetween(fromDate, toDate) {
    return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
