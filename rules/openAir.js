import { getTimes } from 'suncalc';
import { kindOf } from './kinds.js';

const OUTLOOKS = /^(beside:.+|view|has:viewpoint)$/;

/** Whether it is a sight or a stretch of ground under the sky, and not a business. */
export const isOpenAir = (place) => kindOf(place).afterDark !== null && place.setting !== 'indoor';

const isGrounds = (place) => kindOf(place).categories[0] === 'touch_grass';

/** Whether it is open ground with water or a view. */
export const hasOutlook = (place) => isGrounds(place) && place.types.some((type) => OUTLOOKS.test(type));

/** How it fares at a moment (moment.js): 'unlit', 'lit' or 'shines'. Null where the dark is no matter. */
export function lightOf(place, { isDark }) {
    if (!isDark || !isOpenAir(place)) return null;
    const { afterDark } = kindOf(place);
    // The way to a lookout in a park is as dark as the park.
    if (afterDark === 'shines' && !place.types.includes('in_park')) return afterDark;
    if (!place.types.includes('lit')) return 'unlit';
    // Lamps show a sight at its best, but only the paths of a park.
    return afterDark === 'unlit' && isGrounds(place) ? 'lit' : 'shines';
}

export const isUnlit = (place, moment) => lightOf(place, moment) === 'unlit';

/** When the sun sets there today, in epoch milliseconds. Null once it has, or where it does not. */
export function sunsetAt({ lat, lng }, nowMs) {
    const { sunset } = getTimes(new Date(nowMs), lat, lng);
    return sunset > nowMs ? sunset.getTime() : null;
}
