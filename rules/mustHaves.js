import { cuisinesOf, kindOf } from './kinds.js';

export const WALKABLE_M = 1500;
const VEGGIE_TRAITS = ['vegan', 'vegetarian', 'vegan_options', 'vegetarian_options'];

function feedsVegetarians(place) {
    const kind = kindOf(place);
    if (!kind.categories.includes('feed_me') || kind.isVeggie) return true;
    return VEGGIE_TRAITS.some((trait) => place.types.includes(trait)) || Boolean(cuisinesOf(place)[0]?.isVeggie);
}

/** `passes` tests a place wherever it lies, and `withinM` bounds its distance. */
export const MUST_HAVES = {
    walkable: { label: 'Walkable', skippedIn: [], withinM: WALKABLE_M, passes: () => true },
    indoors: { label: 'Indoors', skippedIn: ['touch_grass'], passes: ({ setting }) => setting === 'indoor' },
    cheap: { label: 'Cheap', skippedIn: ['night_moves'], passes: ({ priceLevel }) => [0, 1].includes(priceLevel) },
    veggie: {
        label: 'Veggie',
        skippedIn: ['get_weird', 'touch_grass', 'big_brain', 'night_moves'],
        passes: feedsVegetarians,
    },
};

export const MUST_HAVE_IDS = Object.keys(MUST_HAVES);

/** Those of the chosen must-haves that make sense in a category. */
export function mustHavesIn(category, chosen) {
    return MUST_HAVE_IDS.filter((id) => chosen.includes(id) && !MUST_HAVES[id].skippedIn.includes(category));
}

/** How far away a place may lie. */
export function reachOf(mustHaves) {
    return Math.min(...mustHaves.map((id) => MUST_HAVES[id].withinM ?? Infinity));
}

/** Whether a place has them all, distance aside. */
export function hasAll(place, mustHaves) {
    return mustHaves.every((id) => MUST_HAVES[id].passes(place));
}
