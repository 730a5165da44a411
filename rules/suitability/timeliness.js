// How well a place suits a moment (moment.js).
import { kindOf, specialitiesOf, varietyOf } from '../kinds.js';
import { isOpenAir, isUnlit, lightOf } from '../openAir.js';
import { HOURS_TRAITS, isUsuallyShut, keepsHoursFor, usualStateOf } from '../usualHours.js';

const MAKES_BREAKFAST = ['breakfast', 'cuisine:breakfast', 'opens_early'];
const WRONG_TIME_OF_DAY = 0.002;
// What is usually shut lies far below all else, so that it never crowds an open place out of the server's sample.
const UNSURE_OPEN = { core: 0.25, fringe: 0.03, shut: 1e-7 };
const KEEPS_SUCH_HOURS = 2.5;
const IN_THE_DARK = { unlit: 0.004, lit: 0.1, shines: 1.2 };
const PAVED_BY_DAY = 0.15;
const OUT_LATE = 0.003;
const OUT_OF_SEASON = 0.1;
const SIGHTSEEING = ['get_weird', 'big_brain'];
const SIGHTS_OPEN_HOUR = 10;

// The appeal that an open-air place needs, and how near it must be, to be worth going out for at an odd hour.
const LEAST_APPEAL = { early: 0.1, dark: 0.08, late: 0.45 * OUT_LATE };
const ODD_HOUR_REACH_M = 2000;

function suits(place, category, part) {
    const kind = kindOf(place);
    if (part === 'morning' && MAKES_BREAKFAST.some((trait) => place.types.includes(trait))) return true;
    // Late at night a pub's kitchen has shut though its door has not.
    const isKitchenShut =
        category === 'feed_me' && kind.categories[0] === 'night_moves' && !place.types.includes('open_late');
    if (part === 'late' && isKitchenShut) return false;
    if (part === 'afternoon' && category === 'date_night' && kind.id === 'restaurant') return false;
    const byDish = specialitiesOf(place)[0]?.suits?.includes(part);
    const byKind = kind.suits.includes(part);
    // Bagels make a breakfast of any counter, but no dish makes a dinner of a café.
    return part === 'morning' ? (byDish ?? byKind) : byKind && byDish !== false;
}

/** What the light, the hour and the season leave of being outdoors. */
function conditionsFor(place, moment) {
    const { isPaved, needsWarmth } = kindOf(place);
    return (
        (IN_THE_DARK[lightOf(place, moment)] ?? (isPaved ? PAVED_BY_DAY : 1)) *
        (moment.part === 'late' && isOpenAir(place) ? OUT_LATE : 1) *
        (moment.isWinter && needsWarmth && place.setting !== 'indoor' ? OUT_OF_SEASON : 1)
    );
}

const chanceOfOpen = (place, moment) =>
    (UNSURE_OPEN[usualStateOf(place, moment)] ?? 1) * (keepsHoursFor(place, moment) ? KEEPS_SUCH_HOURS : 1);

/** For a place that is not known to be closed. 0 rules it out. */
export function timeliness(place, category, moment, isKnownOpen) {
    if (category === 'date_night' && isUnlit(place, moment)) return 0;
    return (
        (suits(place, category, moment.part) ? 1 : WRONG_TIME_OF_DAY) *
        conditionsFor(place, moment) *
        (isKnownOpen ? 1 : chanceOfOpen(place, moment))
    );
}

function oddHourOf(category, { part, isDark, hour }) {
    if (isDark) return part === 'late' ? 'late' : 'dark';
    return SIGHTSEEING.includes(category) && part === 'morning' && hour < SIGHTS_OPEN_HOUR ? 'early' : null;
}

/**
 * Whether it is dealt only to a player who has been told that most places are shut. It is usually shut itself, or is in
 * the open air and too dark, slight or far for the hour.
 */
export function isLastResort(place, category, moment, { isKnownOpen, distanceM, appeal }) {
    if (!isKnownOpen && isUsuallyShut(place, moment)) return true;
    const oddHour = isOpenAir(place) && oddHourOf(category, moment);
    return Boolean(oddHour) && (appeal < LEAST_APPEAL[oddHour] || distanceM > ODD_HOUR_REACH_M);
}

const TIMELY_TRAITS = ['lit', 'in_park', 'ticketed', ...MAKES_BREAKFAST, ...Object.keys(HOURS_TRAITS)];

/** Places with one key are alike to all of the above and to `varietyOf`, so a server judges them once. */
export function profileKey(place) {
    const traits = TIMELY_TRAITS.filter((trait) => place.types.includes(trait));
    return `${varietyOf(place)} ${place.setting} ${traits}`;
}
