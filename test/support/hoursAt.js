import { withCalendar } from '../../server/hours/calendar.js';
import { compileHours } from '../../server/hours/compile.js';
import { readHours } from '../../server/hours/read.js';
import { couldBeOpen, isOpenAt, spansOf } from '../../server/hours/spans.js';
import { zoneClock } from '../../server/hours/zoneClock.js';

export const SPOTS = {
    london: { lat: 51.5, lng: -0.1, zone: 'Europe/London' },
    newYork: { lat: 40.7, lng: -74, zone: 'America/New_York US-NY' },
    tokyo: { lat: 35.7, lng: 139.7, zone: 'Asia/Tokyo' },
    andorra: { lat: 42.5, lng: 1.5, zone: 'Europe/Andorra' },
    kiritimati: { lat: 1.9, lng: -157.4, zone: 'Pacific/Kiritimati' },
    kathmandu: { lat: 27.7, lng: 85.3, zone: 'Asia/Kathmandu' },
    svalbard: { lat: 78.2, lng: 15.6, zone: 'Arctic/Longyearbyen' },
    reykjavik: { lat: 64.1, lng: -21.9, zone: 'Atlantic/Reykjavik' },
};

/** The schedule that an opening_hours tag comes to, through an import. */
export const scheduleOf = (tag) => compileHours(readHours(tag).hours ?? '');

/** The time fields of a Place with these hours, fetched at `nowMs`. */
export async function fetchedAt(tag, spot, nowMs) {
    const schedule = scheduleOf(tag);
    const spans = () => spansOf({ ...schedule, point: spot }, zoneClock(spot.zone, nowMs));
    return { fetchedAt: new Date(nowMs).toISOString(), ...(schedule && (await withCalendar(spans))) };
}

/** 'open', 'closed' or 'unknown', reached as a search reaches it: the quick test first, and then the spans. */
export async function stateAt(tag, spot, nowMs) {
    if (!scheduleOf(tag)) return 'unknown';
    if (!couldBeOpen(scheduleOf(tag), zoneClock(spot.zone, nowMs))) return 'closed';
    const place = await fetchedAt(tag, spot, nowMs);
    if (isOpenAt(place, nowMs)) return 'open';
    return place.unknownSpans.some(([from, to]) => from <= nowMs && nowMs < to) ? 'unknown' : 'closed';
}

/** The state at each ISO time that is a key of `expected`, in the same shape. */
export async function statesAt(tag, spot, expected) {
    const found = {};
    for (const time of Object.keys(expected)) found[time] = await stateAt(tag, spot, Date.parse(time));
    return found;
}
