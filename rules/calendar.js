export const DAY_MS = 24 * 60 * 60 * 1000;

const twoDigits = (number) => String(number).padStart(2, '0');

/** YYYY-MM-DD on the device's own calendar. */
export function localDateOf(date) {
    return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Bare dates parse as UTC, where every day has 24 hours. */
export function daysBetween(fromDate, toDate) {
    return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
