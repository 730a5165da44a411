import { CATEGORY_IDS } from './categories.js';
import { CUISINES, SUBJECTS } from './kinds.js';
import contents from './traits/contents.js';
import offerings from './traits/offerings.js';
import surroundings from './traits/surroundings.js';
import { HOURS_TRAITS } from './usualHours.js';

/** From a trait to the fact (facts.js) that it states. */
export const TRAIT_FACTS = new Map(Object.entries({ ...contents, ...surroundings, ...offerings }));

/** Every value that can follow the kind in a place's `types`. */
export const TRAITS = [
    ...Object.keys(CUISINES).map((id) => `cuisine:${id}`),
    ...Object.keys(SUBJECTS).map((id) => `subject:${id}`),
    ...TRAIT_FACTS.keys(),
    'solemn',
    'world_chain',
    // It belongs to that category by its kind, but few who chose it would go.
    ...CATEGORY_IDS.map((id) => `minor:${id}`),
    // It charges for entry, so it has a gate that shuts.
    'ticketed',
    ...Object.keys(HOURS_TRAITS),
];
