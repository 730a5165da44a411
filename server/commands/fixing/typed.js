// What an operator pastes from a mail or a map, as the values of a correction.
import * as v from 'valibot';
import { Place } from '../../../rules/shapes.js';
import { readHours } from '../../hours/read.js';

const OSM_OBJECT =
    /^(?:osm:|(?:https?:\/\/)?(?:www\.)?(?:openstreetmap|osm)\.org\/(?:\S*?[/?&])?)?(node|way|relation)[/= ](\d+)(?:$|[/?&#])/;
const HOURS_EXAMPLE = '"Mo-Fr 09:00-17:00; Sa 10:00-14:00"';

export function toPlaceId(typed) {
    const id = typed
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\p{Cf}|^[\s>]*(?:source:)?[\s<("'“]*|[\s>)"'”.,;]+$/gu, '');
    const [, type, number] = OSM_OBJECT.exec(id) ?? [];
    if (type) return `osm:${type}/${number}`;
    if (!/^https?:|^www\./.test(id)) return id;
    throw new Error('That link names no place. Give one such as https://www.openstreetmap.org/node/123.');
}

export function toHours(typed) {
    const { hours, isNeverOpen } = readHours(typed);
    if (isNeverOpen) throw new Error('With those hours nobody could walk in. Use --hide.');
    // An import keeps words that it cannot read as a comment, where an operator can be asked again.
    const hasStrayWords = hours?.includes('"') && !/["“”]/.test(typed);
    if (!hours || hasStrayWords) throw new Error(`Those hours cannot be read. Write them like ${HOURS_EXAMPLE}.`);
    return hours;
}

export function toName(typed) {
    const name = typed
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
    if (!v.is(Place.entries.name, name)) throw new Error(name ? 'That name is too long.' : 'The name is empty.');
    return name;
}
