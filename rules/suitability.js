// The one score of how well a place suits the moment: its merit, times its timeliness, times its nearness.
// The server's sample and the phone's deal both draw by it. Only ratios between places matter.
import { kindOf, specialitiesOf } from './kinds.js';
import { isUsuallyShut } from './usualHours.js';

const AWAY_FROM_HOME = 0.6;
const NEEDS_TICKET = 0.1;
const WORLD_CHAIN = 1e-6;
const LOCAL_CHAIN = 0.5;
const FAMOUS = 3.5;
const WELL_KNOWN = 1.8;
const UNEXPLAINED = 0.2;
// For each of what it is and where it is.
const ROMANTIC = 5;
const ROMANTIC_TRAITS = /^(rooftop|view|historic|fireplace|live_music|beside:.+)$/;
const NO_CUISINE = 0.15;
// By how many of hours, a website and a phone the record has.
const STILL_TRADING = [0.05, 0.65, 0.85, 1];
const KEPT_EACH_YEAR = 0.88;
const ASSUMED_AGE_YEARS = 3;
// On a par with a business that has every sign of life and was mapped a few years ago.
const STILL_STANDING = 0.55;

const ALSO_SUITS = { morning: ['breakfast', 'cuisine:breakfast', 'opens_early'], late: ['open_late'] };
const WRONG_TIME_OF_DAY = 0.006;
const USUALLY_SHUT = 0.001;
const UNSURE_OPEN = { morning: 0.3, lunch: 0.5, afternoon: 0.35, evening: 0.35, late: 0.1 };
// An unlit place is no date, and has nothing to show.
const NEEDS_LIGHT = ['date_night', 'big_brain'];
const IN_THE_DARK = { unlit: 0.01, lit: 0.5, shines: 3 };

const RUSHED = 0.02;
// As the crow flies. Anyone would ride rather than walk for longer.
const WALKED_M_A_MINUTE = 60;
const LONGEST_JOURNEY_MINUTES = 30;

// The pull of a walk halves here, and a small pull remains for a ride.
const WALK_M = { forFood: 700, forAnOuting: 1050 };
const WOULD_RIDE = 0.005;
const RIDE_M = 1500;

function renownOf(place) {
    if (place.types.includes('world_chain')) return WORLD_CHAIN;
    if (place.chain) return LOCAL_CHAIN;
    if (place.types.includes('famous')) return FAMOUS;
    if (place.notable) return WELL_KNOWN;
    return kindOf(place).isVague ? UNEXPLAINED : 1;
}

function romanceOf(place) {
    const byKind = kindOf(place).isRomantic || specialitiesOf(place)[0]?.isRomantic;
    return (byKind ? ROMANTIC : 1) * (place.types.some((type) => ROMANTIC_TRAITS.test(type)) ? ROMANTIC : 1);
}

function worthOf(place, category) {
    const kind = kindOf(place);
    return (
        kind.worth *
        renownOf(place) *
        (kind.needsTicket ? NEEDS_TICKET : 1) *
        (kind.categories[0] === category ? 1 : AWAY_FROM_HOME) *
        (kind.knownBy === 'cuisine' && !kind.cuisineNoun && specialitiesOf(place).length === 0 ? NO_CUISINE : 1) *
        (category === 'date_night' ? romanceOf(place) : 1)
    );
}

function chanceStillThere(place, year) {
    const { providerId, hoursText, website, phone, updatedYear } = place;
    // A starter place has none of these, but was chosen for being long-standing.
    const signsOfLife = providerId.startsWith('starter:') ? 1 : [hoursText, website, phone].filter(Boolean).length;
    // What has no door does not go out of business.
    return kindOf(place).usualHours
        ? STILL_TRADING[signsOfLife] * KEPT_EACH_YEAR ** (updatedYear ? year - updatedYear : ASSUMED_AGE_YEARS)
        : STILL_STANDING;
}

/** What is true at any hour: whether it is worth setting off for, and likely to be still there. */
export const meritOf = (place, category, year) => worthOf(place, category) * chanceStillThere(place, year);

function suits(place, part) {
    if (ALSO_SUITS[part]?.some((trait) => place.types.includes(trait))) return true;
    return (specialitiesOf(place)[0]?.suits ?? kindOf(place).suits).includes(part);
}

function chanceOfOpen(place, moment) {
    if (isUsuallyShut(place, moment)) return USUALLY_SHUT;
    return kindOf(place).usualHours ? UNSURE_OPEN[moment.part] : 1;
}

/** How well it suits a moment (moment.js), given that it is not known to be closed. 0 rules it out. */
export function timeliness(place, category, moment, isKnownOpen) {
    const kind = kindOf(place);
    const afterDark =
        moment.isDark && (kind.afterDark === 'unlit' && place.types.includes('lit') ? 'lit' : kind.afterDark);
    if (afterDark === 'unlit' && NEEDS_LIGHT.includes(category)) return 0;
    return (
        (suits(place, moment.part) ? 1 : WRONG_TIME_OF_DAY) *
        (IN_THE_DARK[afterDark] ?? 1) *
        (isKnownOpen ? 1 : chanceOfOpen(place, moment))
    );
}

/** It drops sharply at the end of a short walk, so a deck stays near wherever there is plenty, and gently after. */
export function nearness(distanceM, category) {
    const walk = (distanceM / (category === 'feed_me' ? WALK_M.forFood : WALK_M.forAnOuting)) ** 2;
    const ride = (distanceM / RIDE_M) ** 2;
    return 1 / (1 + walk * walk * walk * walk * walk) + WOULD_RIDE / (1 + ride * ride);
}

/** Whether it stays open long enough for the journey and a visit. Only the phone knows enough to judge this. */
export function timeEnough(place, distanceM, minutesLeft) {
    const journey = Math.min(distanceM / WALKED_M_A_MINUTE, LONGEST_JOURNEY_MINUTES);
    return minutesLeft < journey + kindOf(place).visitMinutes ? RUSHED : 1;
}

/** What a sample and a deck vary: the kind, with its main cuisine or subject. */
export function varietyOf(place) {
    return `${place.types[0]} ${specialitiesOf(place)[0]?.id ?? ''}`;
}

const TIMELY_TRAITS = ['lit', 'ticketed', ...Object.values(ALSO_SUITS).flat()];

/** Places with one key have the same `timeliness` and `varietyOf`, so a server judges them once. */
export function profileKey(place) {
    return `${varietyOf(place)} ${place.setting} ${TIMELY_TRAITS.filter((trait) => place.types.includes(trait))}`;
}
