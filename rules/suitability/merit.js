// What is true of a place at any hour: whether it is worth setting off for, and likely to be still there.
import { entryOf, kindOf } from '../kinds.js';
import { hasOutlook } from '../openAir.js';
import { romanceOf } from '../romance.js';
import { TRAIT_FACTS } from '../traits.js';

const AWAY_FROM_HOME = 0.6;
const MINOR = 0.2;
const NEEDS_TICKET = 0.05;
const WORLD_CHAIN = 1e-6;
const LOCAL_CHAIN = 0.5;
const FAMOUS = 2;
const WELL_KNOWN = 1.5;

// Traits of this much interest in all double a place's worth, and a word on what it is known for trebles it.
const DOUBLING_INTEREST = 18;
const KNOWN_FOR = 2;
const BY_A_LANDMARK = 1.4;
const USUAL_PARK_M2 = 10000;
const [SIZE_MATTERS, LEAST_BY_SIZE, MOST_BY_SIZE] = [0.6, 0.15, 2.5];

// By how many of hours, a website and a phone the record has.
const STILL_TRADING = [0.05, 0.65, 0.85, 1];
const KEPT_EACH_YEAR = 0.88;
const ASSUMED_AGE_YEARS = 3;
// On a par with a business that has some signs of life and was mapped a few years ago.
const STILL_STANDING = 0.35;

function renownOf(place) {
    if (place.types.includes('world_chain')) return WORLD_CHAIN;
    if (place.chain) return LOCAL_CHAIN;
    if (place.types.includes('famous')) return FAMOUS;
    return place.notable ? WELL_KNOWN : 1;
}

/** Whether its record gives a reason to go beyond its kind. */
const isExplained = (place) =>
    place.knownFor || entryOf(place) !== kindOf(place) || place.types.includes('famous') || hasOutlook(place);

/** The more there is to tell of a place, and the larger its grounds, the more it repays the walk. */
function substanceOf({ types, knownFor, landmark, areaM2 }) {
    const interest = types.reduce((sum, type) => sum + (TRAIT_FACTS.get(type)?.interest ?? 0), 0);
    const toTell = Math.max(interest / DOUBLING_INTEREST, knownFor?.hook ? KNOWN_FOR : 0);
    const bySize = areaM2 ? (areaM2 / USUAL_PARK_M2) ** SIZE_MATTERS : 1;
    return (1 + toTell) * (landmark ? BY_A_LANDMARK : 1) * Math.min(MOST_BY_SIZE, Math.max(LEAST_BY_SIZE, bySize));
}

function worthOf(place, category) {
    const kind = kindOf(place);
    return (
        (entryOf(place).worth ?? kind.worth) *
        (isExplained(place) ? 1 : kind.ifUnexplained) *
        (kind.needsTicket ? NEEDS_TICKET : 1) *
        (kind.categories[0] === category ? 1 : AWAY_FROM_HOME) *
        (place.types.includes(`minor:${category}`) ? MINOR : 1) *
        renownOf(place) *
        substanceOf(place) *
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

export const meritOf = (place, category, year) => worthOf(place, category) * chanceStillThere(place, year);
