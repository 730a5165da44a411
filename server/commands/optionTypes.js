// Each turns what was typed into a value, or says what is wanted. Hand one to commander's `option` or `argument`.
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { Point } from '../../rules/shapes.js';

const DEGREES = '([+-]?\\d+(?:\\.\\d+)?)°?';
const LAT_LNG = new RegExp(`^\\(? ?${DEGREES}(?: ?[,;/] ?| )${DEGREES} ?\\)?$`);

const tidy = (text) => text.normalize('NFKC').replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();

/** "37.7881,-122.4065" as `{ lat, lng }`. */
export function toPoint(text) {
    const [, lat, lng] = LAT_LNG.exec(tidy(text)) ?? [];
    const point = { lat: Number(lat), lng: Number(lng) };
    if (v.is(Point, point)) return point;
    throw new InvalidArgumentError('Give the latitude and then the longitude in degrees, such as 37.7881,-122.4065.');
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
