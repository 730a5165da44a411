import { HOUR_MS, MINUTE_MS } from './calendar.js';

export const CLOSING_SOON_MS = 30 * MINUTE_MS;

/** A place's `openSpans` and `unknownSpans` are complete for at least this long after its `fetchedAt`. */
export const SPANS_COVER_MS = 25 * HOUR_MS;

/** The end of the span that holds a moment, or the moment itself when none does. */
function endOfSpanAt(spans, atMs) {
    return spans?.find((span) => span[0] <= atMs && atMs < span[1])?.[1] ?? atMs;
}

/**
 * What spans say of a moment: 'open', 'closing', 'closed' or 'unknown'. 'closing' is open, but not known to be in 30
 * minutes. A place that may be open now, but is sure to be shut by then, counts as closed.
 */
export function statusAt({ openSpans, unknownSpans }, atMs) {
    const openForMs = endOfSpanAt(openSpans, atMs) - atMs;
    if (openForMs > 0) return openForMs <= CLOSING_SOON_MS ? 'closing' : 'open';
    const doubtEndsMs = endOfSpanAt(unknownSpans, atMs);
    return endOfSpanAt(openSpans, doubtEndsMs) - atMs > CLOSING_SOON_MS ? 'unknown' : 'closed';
}

// A phone's clock can run behind the server's, and the spans say nothing of the time before the fetch.
const sinceFetch = (place, nowMs) => Math.max(nowMs, Date.parse(place.fetchedAt));
const spansEndAt = (place) => Date.parse(place.fetchedAt) + SPANS_COVER_MS;

/** `statusAt` for a fetched place. Its stored `openNow` goes stale, so that is not read. */
export function openStatus(place, nowMs) {
    const hasSpans = place.openSpans && nowMs + CLOSING_SOON_MS <= spansEndAt(place);
    return hasSpans ? statusAt(place, sinceFetch(place, nowMs)) : 'unknown';
}

/** When the doors shut, in epoch ms. Null unless it is known to be open, and Infinity if it outlasts the spans. */
export function closesAt(place, nowMs) {
    if (!['open', 'closing'].includes(openStatus(place, nowMs))) return null;
    const closesMs = endOfSpanAt(place.openSpans, sinceFetch(place, nowMs));
    return closesMs > spansEndAt(place) ? Infinity : closesMs;
}

export const isDealable = (status) => status === 'open' || status === 'unknown';

export const canBeDealt = (place, nowMs) => isDealable(openStatus(place, nowMs));
