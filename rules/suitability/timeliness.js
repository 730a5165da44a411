// How well a place suits a moment (moment.js).
import { kindOf, specialitiesOf, varietyOf } from '../kinds.js';
import { isOpenAir, isUnlit, lightOf } from '../openAir.js';
import { HOURS_TRAITS, isKitchenShut, isUsuallyShutFor, keepsHoursFor, usualStateOf } from '../usualHours.js';

const MAKES_BREAKFAST = ['breakfast', 'cuisine:breakfast', 'opens_early'];
const WRONG_TIME_OF_DAY = 0.002;
// What is usually shut lies far below all else, so that it never crowds an open place out of the server's sample.
const UNSURE_OPEN = { core: 0.25, fringe: 0.03, shut: 1e-7 };
const KEEPS_SUCH_HOURS = 2.5;
const IN_THE_DARK = { unlit: 0.004, lit: 0.1, shines: 1.2 };
const PAVED_BY_DAY = 0.15;
const OUT_LATE = 0.003;
// What each season leaves of the open air: late at night, for a date, and for what needs warmth.
const IN_SEASON = {
    warm: { late: 1, date: 1, summery: 1 },
    cool: { late: 0.8, date: 0.15, summery: 0.4 },
    cold: { late: 0.3, date: 0.003, summery: 0.05 },
};
const SIGHTSEEING = ['get_weird', 'big_brain'];
const SIGHTS_OPEN = { from: 10, until: 18 };

// What makes a place worth going out for at an odd hour. A facade or a monument must be remarkable to stand in for a museum.
const WORTH_IT = {
    indoors: { appeal: 0.03, withinM: 3000 },
    openAir: { appeal: 0.08, withinM: 2000 },
    facade: { appeal: 0.4, withinM: 2000 },
    late: { appeal: 0.45 * OUT_LATE, withinM: 2000 },
};

function suits(place, category, part) {
    const kind = kindOf(place);
    if (part === 'morning' && MAKES_BREAKFAST.some((trait) => place.types.includes(trait))) return true;
    if (category === 'feed_me' && isKitchenShut(place, { part })) return false;
    if (part === 'afternoon' && category === 'date_night' && kind.id === 'restaurant') return false;
    const byDish = specialitiesOf(place)[0]?.suits?.includes(part);
    const byKind = kind.suits.includes(part);
    // Bagels make a breakfast of any counter, but no dish makes a dinner of a café.
    return part === 'morning' ? (byDish ?? byKind) : byKind && byDish !== false;
}

/** What the light, the hour and the season leave of being outdoors. */
function conditionsFor(place, category, moment) {
    const { isPaved, needsWarmth } = kindOf(place);
    const { late, date, summery } = IN_SEASON[moment.season];
    const inSeason = needsWarmth && place.setting !== 'indoor' ? summery : 1;
    if (!isOpenAir(place)) return inSeason;
    return (
        inSeason *
        (IN_THE_DARK[lightOf(place, moment)] ?? (isPaved ? PAVED_BY_DAY : 1)) *
        (moment.part === 'late' ? OUT_LATE * late : 1) *
        (category === 'date_night' ? date : 1)
    );
}

const chanceOfOpen = (place, moment) =>
    (UNSURE_OPEN[usualStateOf(place, moment)] ?? 1) * (keepsHoursFor(place, moment) ? KEEPS_SUCH_HOURS : 1);

/** For a place that is not known to be closed. 0 rules it out. */
export function timeliness(place, category, moment, isKnownOpen) {
    if (category === 'date_night' && isUnlit(place, moment)) return 0;
    return (
        (suits(place, category, moment.part) ? 1 : WRONG_TIME_OF_DAY) *
        conditionsFor(place, category, moment) *
        (isKnownOpen ? 1 : chanceOfOpen(place, moment))
    );
}

/** The odd hours are those when the museums are shut, and in the open air the dark, or the cold for a date. */
function barAtOddHour(place, category, { part, hour, isDark, season }) {
    const isAfterHours = SIGHTSEEING.includes(category) && (hour < SIGHTS_OPEN.from || hour >= SIGHTS_OPEN.until);
    if (!isOpenAir(place)) return isAfterHours ? WORTH_IT.indoors : null;
    if (isAfterHours && category === 'big_brain') return WORTH_IT.facade;
    if (part === 'late' && (isAfterHours || isDark)) return WORTH_IT.late;
    return isAfterHours || isDark || (category === 'date_night' && season === 'cold') ? WORTH_IT.openAir : null;
}

/**
 * Whether it is dealt only to a player who has been told that most places are shut. It is usually shut itself, or is too
 * dark, slight or far for an odd hour.
 */
export function isLastResort(place, category, moment, { isKnownOpen, distanceM, appeal }) {
    if (!isKnownOpen && isUsuallyShutFor(place, category, moment)) return true;
    const bar = barAtOddHour(place, category, moment);
    return Boolean(bar) && (appeal < bar.appeal || distanceM > bar.withinM);
}

const TIMELY_TRAITS = ['lit', 'in_park', 'ticketed', ...MAKES_BREAKFAST, ...Object.keys(HOURS_TRAITS)];

/** Places with one key are alike to all of the above and to `varietyOf`, so a server judges them once. */
export function profileKey(place) {
    const traits = TIMELY_TRAITS.filter((trait) => place.types.includes(trait));
    return `${varietyOf(place)} ${place.setting} ${traits}`;
}
