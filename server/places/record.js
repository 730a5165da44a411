// A record is a place as it is stored, whichever map it came from.
import { AsFetched, Place } from '../../rules/shapes.js';
import { compileHours } from '../hours/compile.js';

const WORKED_OUT = ['id', 'hoursText', ...Object.keys(AsFetched.entries)];

/** The fields of a Place that are served just as they are stored. */
const PLACE_FIELDS = Object.keys(Place.entries).filter((field) => !WORKED_OUT.includes(field));

export const RECORD_FIELDS = [
    ...PLACE_FIELDS,
    // Where it is dealt.
    'categories',
    // Its opening hours in the standard spelling, and as they were mapped where that differs.
    'hours',
    'rawHours',
    // Whose clock and holidays it keeps.
    'zone',
    // The map says that it is gone. Such a record is never served, and keeps older copies from being served.
    'isClosed',
];

function pick(record, fields) {
    const picked = {};
    for (const field of fields) if (record[field] !== undefined) picked[field] = record[field];
    return picked;
}

export const storedPartOf = (record) => pick(record, RECORD_FIELDS);

/** Its compiled hours, or null. Only a record from a version-1 file comes with a `schedule`. */
export const scheduleOf = ({ hours, schedule }) => (hours ? compileHours(hours) : schedule) ?? null;

/** The record's Place, without the fields that depend on the time. */
export function placeOf(record) {
    const place = pick(record, PLACE_FIELDS);
    place.id = place.providerId;
    place.priceLevel ??= null;
    place.hoursText = scheduleOf(record)?.lines ?? null;
    return place;
}

export const isStarter = ({ providerId }) => providerId.startsWith('starter:');
