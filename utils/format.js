import { METRES_IN } from '../rules/distance.js';
import { phoneTime } from './time.js';

export function distanceText(metres, unit) {
    if (unit === 'km' && metres < 995) return `${Math.max(10, Math.round(metres / 10) * 10)} m`;
    const distance = Math.max(0.1, metres / METRES_IN[unit]);
    return `${distance.toLocaleString('en', { maximumFractionDigits: distance < 10 ? 1 : 0 })} ${unit}`;
}

export const distanceAway = (metres, unit) => `${distanceText(metres, unit)} away`;

/** Rounds down, so that a LIGHTNING pick of 999 ms never reads as a whole second. */
export function seconds(ms, decimals) {
    return (Math.floor(ms / 10 ** (3 - decimals)) / 10 ** decimals).toFixed(decimals);
}

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Those of `parts` that there are, on one line. */
export const dotted = (parts) => parts.filter(Boolean).join(' · ');

export function counted(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function calendarDate(isoTime) {
    const day = new Date(phoneTime(Date.parse(isoTime)).date);
    return day.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' });
}

export function fullName({ name, nameEn }) {
    return nameEn ? `${name} (${nameEn})` : name;
}

/** "Portland" from "Portland, Oregon, United States". */
export function townName({ label }) {
    return label.split(',')[0];
}

/** To the nearest half. */
export function roundDistance(metres, unit) {
    return `${Math.round((2 * metres) / METRES_IN[unit]) / 2} ${unit}`;
}
