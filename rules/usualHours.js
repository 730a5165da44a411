import { HOUR_MS } from './calendar.js';
import { CLOSING_SOON_MS, openStatus } from './hours.js';
import { kindOf } from './kinds.js';
import { momentAt } from './moment.js';

const GATE_HOURS = [9, 19];
const CLOSING_SOON_HOURS = CLOSING_SOON_MS / HOUR_MS;
// This far inside their kind's usual hours, most places that list their own are open.
const FRINGE_HOURS = 1.5;
const SUNDAY_FRINGE_HOURS = 2.5;
const [SUNDAY, THURSDAY, MIDNIGHT] = [0, 4, 24];

/** The traits that overrule a kind's usual hours, each as what it makes of `[opens, closes]`. */
export const HOURS_TRAITS = {
    opens_early: ([opens, closes]) => [Math.min(opens, 8), closes],
    open_late: ([opens, closes]) => [opens, Math.max(closes, 26)],
    daytime_only: ([opens, closes]) => [Math.min(opens, 11), Math.min(closes, 17)],
    evenings_only: ([opens, closes]) => [Math.max(opens, 17), Math.max(closes, 22)],
};

const TRAIT_FOR_PART = { morning: 'opens_early', late: 'open_late' };

/** Whether its own record, and not just its kind, vouches for a moment's `part` of the day. */
export const keepsHoursFor = (place, { part }) => place.types.includes(TRAIT_FOR_PART[part]);

function usualHoursOf(place) {
    const traits = place.types.filter((type) => Object.hasOwn(HOURS_TRAITS, type));
    const hasDoor = place.setting === 'indoor' || place.types.includes('ticketed') || traits.includes('daytime_only');
    const hours = kindOf(place).usualHours ?? (hasDoor ? GATE_HOURS : null);
    return hours && traits.reduce((soFar, trait) => HOURS_TRAITS[trait](soFar), hours);
}

/**
 * Where a moment's `hour` and `weekday` fall in the usual hours of places like this one: 'core', 'fringe', or 'shut'
 * when they mostly are, or are about to be. Null for a place with no door.
 */
export function usualStateOf(place, { hour, weekday }) {
    const hours = usualHoursOf(place);
    if (!hours) return null;
    const [opens, mostlyCloses] = hours;
    // The small hours belong to the night before.
    const [now, day] = hour < opens ? [hour + 24, (weekday + 6) % 7] : [hour, weekday];
    // From Sunday to Wednesday, a night out ends an hour sooner.
    const closes = day < THURSDAY && mostlyCloses >= MIDNIGHT ? mostlyCloses - 1 : mostlyCloses;
    const { usualDays, daysOff, lull } = kindOf(place);
    if (now >= closes - CLOSING_SOON_HOURS || usualDays?.includes(day) === false) return 'shut';

    const fringe = day === SUNDAY ? SUNDAY_FRINGE_HOURS : FRINGE_HOURS;
    const isDoubtful =
        (now < opens + fringe && !place.types.includes('opens_early')) ||
        now > closes - fringe ||
        (lull && now >= lull[0] && now < lull[1]) ||
        daysOff.includes(day);
    return isDoubtful ? 'fringe' : 'core';
}

export const isUsuallyShut = (place, moment) => usualStateOf(place, moment) === 'shut';

/** Late at night a pub's kitchen has shut though its door has not. */
export const isKitchenShut = (place, { part }) =>
    part === 'late' && kindOf(place).categories[0] === 'night_moves' && !place.types.includes('open_late');

/** Whether places like it are mostly shut for what a category comes for. */
export const isUsuallyShutFor = (place, category, moment) =>
    isUsuallyShut(place, moment) || (category === 'feed_me' && isKitchenShut(place, moment));

/** True when a place's hours are unknown, and places like it are mostly shut at its own time of day. */
export function isLikelyShut(place, nowMs) {
    return openStatus(place, nowMs) === 'unknown' && isUsuallyShut(place, momentAt(place, nowMs));
}
