import { getTimes } from 'suncalc';
import { kindOf } from './kinds.js';

/** How an open-air place fares at a moment (moment.js): 'unlit', 'lit' or 'shines'. Null where the dark is no matter. */
export function lightOf(place, { isDark }) {
    const { afterDark } = kindOf(place);
    if (!isDark || !afterDark || place.setting === 'indoor') return null;
    // The way to a lookout in a park is as dark as the park.
    if (afterDark === 'shines' && !place.types.includes('in_park')) return afterDark;
    return place.types.includes('lit') ? 'lit' : 'unlit';
}

export const isUnlit = (place, moment) => lightOf(place, moment) === 'unlit';

/** When the sun sets there today, in epoch milliseconds. Null once it has, or where it does not. */
export function sunsetAt({ lat, lng }, nowMs) {
    const { sunset } = getTimes(new Date(nowMs), lat, lng);
    return sunset > nowMs ? sunset.getTime() : null;
}
