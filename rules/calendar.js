export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const twoDigits = (number) => String(number).padStart(2, '0');

/** YYYY-MM-DD on the device's own calendar. */
export function localDateOf(date) {
    return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Bare dates parse as UTC, where every day has 24 hours. */
export function daysBetween(fromDate, toDate) {
    return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
