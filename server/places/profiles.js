// Places with one profile are alike to the hour and to a varied sample, so one of them is judged for all, in every tile.
import { varietyOf } from '../../rules/kinds.js';
import { profileKey, timeliness } from '../../rules/suitability/timeliness.js';
import { memoize } from '../memoize.js';

const CACHED_PROFILES = 20_000;
const CACHED_MOMENTS = 100;

export const profileKeyOf = (place) => `${profileKey(place)} ${Boolean(place.notable)}`;

/** `{ example, variety }`. The well-known places of a kind are a variety of their own, so that a sample has some of each. */
export const profileOf = memoize(CACHED_PROFILES, (_key, readExample) => {
    const example = readExample();
    return { example, variety: Symbol.for(`${varietyOf(example)} ${Boolean(example.notable)}`) };
});

/** A function from a profile to its timeliness. */
export const timelinessAt = memoize(
    CACHED_MOMENTS,
    (category, moment, isKnownOpen) =>
        memoize(CACHED_PROFILES, ({ example }) => timeliness(example, category, moment, isKnownOpen)),
    (...conditions) => JSON.stringify(conditions),
);
