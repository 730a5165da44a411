const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

export const CLOSING_SOON_MS = 30 * MINUTE_MS;

/** A place's `openSpans` are complete for at least this long after its `fetchedAt`. */
export const SPANS_COVER_MS = 25 * HOUR_MS;

/** 'open', 'closing' (within 30 minutes), 'closed' or 'unknown'. The stored `openNow` goes stale, so it is not read. */
export function openStatus(place, nowMs) {
    if (!place.openSpans) return 'unknown';
    const fetchedMs = Date.parse(place.fetchedAt);
    // A phone's clock can run behind the server's, and the spans say nothing of the time before the fetch.
    const atMs = Math.max(nowMs, fetchedMs);
    if (atMs + CLOSING_SOON_MS > fetchedMs + SPANS_COVER_MS) return 'unknown';

    const span = place.openSpans.find(([opens, closes]) => opens <= atMs && atMs < closes);
    if (!span) return 'closed';
    return span[1] - atMs <= CLOSING_SOON_MS ? 'closing' : 'open';
}

export function canBeDealt(place, nowMs) {
    const status = openStatus(place, nowMs);
    return status === 'open' || status === 'unknown';
}
