import { MIN_DECK_SIZE } from './bracket.js';
import { DAY_MS } from './calendar.js';
import { eligiblePlaces } from './deck.js';
import { metresBetween } from './geo.js';

const REUSE_WITHIN_M = 1000;

/** Whether an earlier fetch can stand in for one that just failed. */
export function canReuseFetch({ origin, savedAt, places }, position, nowMs) {
    return (
        Math.abs(nowMs - Date.parse(savedAt)) < DAY_MS &&
        metresBetween(origin, position) <= REUSE_WITHIN_M &&
        eligiblePlaces(places, nowMs).length >= MIN_DECK_SIZE
    );
}
