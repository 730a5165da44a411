import { localHour, partOfDay } from '../rules/moment.js';

const MEALS = {
    morning: 'Breakfast',
    lunch: 'Lunch',
    afternoon: 'Coffee or a bite',
    evening: 'Dinner',
    late: 'A late bite',
};

// A town's time zone is not known here, and hardly any clock is further than this from the sun's.
const CLOCK_FROM_SUN_HOURS = 2.75;

/** What Feed Me deals now: by the phone's clock, or by the sun's in a chosen `town` that cannot share it. */
export default function mealName({ ms, hour: phoneHour }, town) {
    const sunHour = town ? localHour(town, ms) : phoneHour;
    const gap = Math.abs(phoneHour - sunHour);
    return MEALS[partOfDay(Math.min(gap, 24 - gap) > CLOCK_FROM_SUN_HOURS ? sunHour : phoneHour)];
}
