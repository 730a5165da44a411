// Each turns what was typed into a value, or says what is wanted. Hand one to commander's `option` or `argument`.
import { InvalidArgumentError } from 'commander';
import { readPoints } from '../../rules/coordinates.js';

const WHOLE_DEGREES = /(?<![\d.])\d+(?![\d.])/g;
const PLAIN_PAIR = /^[+-]?[\d.]+ ?[,; ] ?[+-]?[\d.]+$/;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d/;

const tidy = (text) => text.normalize('NFKC').replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();

/** "37.7881,-122.4065" as `{ lat, lng }`, or a point in any other form that the town search reads. */
export function toPoint(text) {
    // In a town search, whole numbers are postcodes.
    const pair = PLAIN_PAIR.test(tidy(text)) && tidy(text).replace(WHOLE_DEGREES, '$&.0');
    const points = readPoints(pair || text);
    if (points?.length === 1) return points[0];
    throw new InvalidArgumentError('Give the latitude and then the longitude in degrees, such as 37.7881,-122.4065.');
}

/** An ISO 8601 time in epoch ms. */
export function toInstant(text) {
    const iso = tidy(text)
        .toUpperCase()
        .replace(/[+-]\d\d$/, '$&:00');
    const [, date] = ISO_TIME.exec(iso) ?? [];
    // Date rolls 30 February over into March.
    if (date && Date.parse(iso) > 0 && new Date(date).toISOString().startsWith(date)) return Date.parse(iso);
    throw new InvalidArgumentError('Give a date and time in ISO 8601, such as 2027-03-05T19:30-08:00.');
}

export function toCount(text) {
    if (/^[1-9]\d{0,8}$/.test(tidy(text))) return Number(tidy(text));
    throw new InvalidArgumentError('Give a whole number, 1 or more.');
}

/** One of some snake_case `ids`, so that "Feed Me" and "feed-me" are both feed_me. */
export const toOneOf = (ids) => (text) => {
    const id = tidy(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replace(/[ -]/g, '_');
    if (ids.includes(id)) return id;
    throw new InvalidArgumentError(`Give one of ${ids.join(', ')}.`);
};
