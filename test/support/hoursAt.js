import { compileHours } from '../../server/hours/compile.js';
import { couldBeOpen, openSpans } from '../../server/hours/spans.js';
import { zoneClock } from '../../server/hours/zoneClock.js';

export const SPOTS = {
    london: { lat: 51.5, lng: -0.1, zone: 'Europe/London' },
    newYork: { lat: 40.7, lng: -74, zone: 'America/New_York' },
    tokyo: { lat: 35.7, lng: 139.7, zone: 'Asia/Tokyo' },
    andorra: { lat: 42.5, lng: 1.5, zone: 'Europe/Andorra' },
    kiritimati: { lat: 1.9, lng: -157.4, zone: 'Pacific/Kiritimati' },
    kathmandu: { lat: 27.7, lng: 85.3, zone: 'Asia/Kathmandu' },
    svalbard: { lat: 78.2, lng: 15.6, zone: 'Arctic/Longyearbyen' },
    reykjavik: { lat: 64.1, lng: -21.9, zone: 'Atlantic/Reykjavik' },
};

export function spansAt(hours, spot, nowMs) {
    const schedule = compileHours(hours);
    return schedule && openSpans({ ...schedule, point: spot }, zoneClock(spot.zone, nowMs));
}

/** 'open', 'closed' or 'unknown', reached as a search reaches it: the quick test first, and then the spans. */
export function stateAt(hours, spot, nowMs) {
    const schedule = compileHours(hours);
    if (schedule && !couldBeOpen(schedule, zoneClock(spot.zone, nowMs))) return 'closed';
    const spans = spansAt(hours, spot, nowMs);
    if (!spans) return 'unknown';
    return spans.some(([opens, closes]) => opens <= nowMs && nowMs < closes) ? 'open' : 'closed';
}
