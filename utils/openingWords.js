import { DAY_MS } from '../rules/calendar.js';
import { closesAt, openStatus } from '../rules/hours.js';
import { kindOf } from '../rules/kinds.js';
import { isUnlit, sunsetAt } from '../rules/openAir.js';
import { localHour, momentAt } from '../rules/moment.js';
import { isKitchenShut, isLikelyShut, keepsHoursFor, usualStateOf } from '../rules/usualHours.js';
import { clockTime, phoneTime } from './time.js';

const OWN_HOURS_NOTES = { morning: 'It is known for its early start.', late: 'On most nights it runs past midnight.' };

const endTime = (hour) => (hour % 24 === 0 ? 'midnight' : clockTime(hour));

const isGateless = (place) => place.setting === 'outdoor' && place.priceLevel === 0 && !kindOf(place).usualHours;

/** A moment on the place's own clock. Null when its zone is not known, or the time alone would not say which day. */
function timeThere(place, atMs, nowMs) {
    if (place.utcOffsetMinutes == null || !(atMs - nowMs < DAY_MS)) return null;
    const isElsewhere = localHour(place, nowMs) !== phoneTime(nowMs).hour;
    return endTime(localHour(place, atMs)) + (isElsewhere ? ' local time' : '');
}

/** `{ status, text }` for whether a place is open, or null with nothing to say. `status` adds 'likelyShut' to the four. */
export function openingWords({ place, card }, phoneMs) {
    const fetchedMs = Date.parse(place.fetchedAt);
    const nowMs = Math.max(phoneMs, fetchedMs);
    const status = openStatus(place, phoneMs);
    const say = (atMs, timed, plain) => {
        const time = timeThere(place, atMs, nowMs);
        return { status, text: time ? `${timed} ${time}` : plain };
    };

    if (status === 'closing') return say(closesAt(place, nowMs), 'Closes soon, at', 'Closes soon');
    if (status === 'open') {
        const neverShuts = closesAt(place, fetchedMs) === Infinity;
        return say(closesAt(place, nowMs), 'Open until', neverShuts ? 'Open 24 hours' : 'Open now');
    }
    if (status === 'closed') {
        return say(place.openSpans.find(([opens]) => opens > nowMs)?.[0], 'Closed now, opens', 'Closed now');
    }
    // Once the spans have run out, a place's own listed hours say more than its kind's.
    if (isLikelyShut(place, phoneMs) && (card.usuallyShut || !place.hoursText)) {
        return { status: 'likelyShut', text: 'Usually shut now' };
    }
    if (card.usuallyShut && isKitchenShut(place, momentAt(place, nowMs))) {
        return { status: 'likelyShut', text: 'Kitchen usually shut now' };
    }
    return place.hoursText === null && !isGateless(place) ? { status, text: 'No hours listed' } : null;
}

/** What can be said for a place with no hours, or null. It is never called open. */
export function usualHoursNote(place, nowMs) {
    const moment = momentAt(place, nowMs);
    const state = place.hoursText === null && usualStateOf(place, moment);
    if (!state || state === 'shut') return null;
    if (keepsHoursFor(place, moment)) return OWN_HOURS_NOTES[moment.part];
    return state === 'core' ? 'Within usual hours for places like it.' : null;
}

/** `{ status, text }` for the light at an open-air place, or null. `status` is 'day', 'night' or 'unlit'. */
export function lightWords(place, nowMs) {
    if (place.setting !== 'outdoor' || !kindOf(place).afterDark) return null;
    const moment = momentAt(place, nowMs);
    if (isUnlit(place, moment)) return { status: 'unlit', text: 'May be unlit' };
    if (moment.isDark) return { status: 'night', text: place.types.includes('lit') ? 'Lit at night' : 'Outdoors' };
    const sunsetMs = sunsetAt(place, nowMs);
    const sunset = sunsetMs && timeThere(place, sunsetMs, nowMs);
    return { status: 'day', text: sunset ? `Daylight until ${sunset}` : 'Outdoors' };
}

/** A place's hours, with their times as the phone writes them. */
export function hoursLines({ hoursText }) {
    const rewrite = (_, hours, minutes) => (hours === '24' ? endTime(24) : clockTime(Number(hours) + minutes / 60));
    return (hoursText ?? []).map((line) => line.replace(/\b(\d\d):(\d\d)\b/g, rewrite));
}
