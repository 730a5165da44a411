// How well a place suits a moment (moment.js).
import { kindOf, specialitiesOf, varietyOf } from '../kinds.js';
import { isUnlit, lightOf } from '../light.js';
import { HOURS_TRAITS, isUsuallyShut, keepsHoursFor, usualStateOf } from '../usualHours.js';
import { isMinor } from './merit.js';

const MAKES_BREAKFAST = ['breakfast', 'cuisine:breakfast', 'opens_early'];
const WRONG_TIME_OF_DAY = 0.002;
// What is usually shut lies far below all else, so that it never crowds an open place out of the server's sample.
const UNSURE_OPEN = { core: 0.25, fringe: 0.03, shut: 1e-7 };
const KEEPS_SUCH_HOURS = 2.5;
const IN_THE_DARK = { unlit: 0.004, lit: 0.2, shines: 1.5 };
const SIGHTSEEING = ['get_weird', 'big_brain'];
const SIGHTS_OPEN_HOUR = 10;
const WORTH_A_LOOK_WITHIN_M = 2000;

function suits(place, category, part) {
    const kind = kindOf(place);
    if (part === 'morning' && MAKES_BREAKFAST.some((trait) => place.types.includes(trait))) return true;
    // By then few want the open air, and a pub's kitchen has shut though its door has not.
    const isKitchenShut =
        category === 'feed_me' && kind.categories[0] === 'night_moves' && !place.types.includes('open_late');
    if (part === 'late' && (kind.afterDark || isKitchenShut)) return false;
    const byDish = specialitiesOf(place)[0]?.suits?.includes(part);
    const byKind = kind.suits.includes(part);
    // Bagels make a breakfast of any counter, but no dish makes a dinner of a café.
    return part === 'morning' ? (byDish ?? byKind) : byKind && byDish !== false;
}

const chanceOfOpen = (place, moment) =>
    (UNSURE_OPEN[usualStateOf(place, moment)] ?? 1) * (keepsHoursFor(place, moment) ? KEEPS_SUCH_HOURS : 1);

/** For a place that is not known to be closed. 0 rules it out. */
export function timeliness(place, category, moment, isKnownOpen) {
    if (category === 'date_night' && isUnlit(place, moment)) return 0;
    return (
        (suits(place, category, moment.part) ? 1 : WRONG_TIME_OF_DAY) *
        (IN_THE_DARK[lightOf(place, moment)] ?? 1) *
        (isKnownOpen ? 1 : chanceOfOpen(place, moment))
    );
}

/**
 * Whether it is dealt only to a player who has been told that most places are shut. It is usually shut itself, or is a
 * sight that is too dark to see, or too slight or far to go out for while the museums and shops are shut.
 */
export function isLastResort(place, category, moment, { isKnownOpen, distanceM }) {
    if (!isKnownOpen && isUsuallyShut(place, moment)) return true;
    const isOffHours = moment.isDark || moment.hour < SIGHTS_OPEN_HOUR;
    if (!SIGHTSEEING.includes(category) || !isOffHours || !kindOf(place).afterDark) return false;
    return isUnlit(place, moment) || isMinor(place) || distanceM > WORTH_A_LOOK_WITHIN_M;
}

const TIMELY_TRAITS = ['lit', 'in_park', 'ticketed', ...MAKES_BREAKFAST, ...Object.keys(HOURS_TRAITS)];

/** Places with one key are alike to all of the above and to `varietyOf`, so a server judges them once. */
export function profileKey(place) {
    const traits = TIMELY_TRAITS.filter((trait) => place.types.includes(trait));
    return `${varietyOf(place)} ${place.setting} ${isMinor(place)} ${traits}`;
}
