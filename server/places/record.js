// A record is a place as it is stored, whichever map it came from.
import { Place } from '../../rules/shapes.js';

const WORKED_OUT = ['id', 'hoursText', 'fetchedAt', 'utcOffsetMinutes', 'openNow', 'openSpans', 'unknownSpans'];

/** The fields of a Place that are served just as they are stored. */
export const PLACE_FIELDS = Object.keys(Place.entries).filter((field) => !WORKED_OUT.includes(field));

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

/** Those of the fields that have a value. */
export function pickFields(record, fields) {
    const picked = {};
    for (const field of fields) if (record[field] !== undefined) picked[field] = record[field];
    return picked;
}

export const isStarter = ({ providerId }) => providerId.startsWith('starter:');
