// What every deck promises, judged from the raw hours and names, and never by the dealer's own tests.
import { fold } from '../../rules/text.js';
import { saysClosed } from './rawHours.js';
import { wordingBreaches } from './wording.js';

const JUST_UNDER_HALF_AN_HOUR_MS = 29 * 60 * 1000;

const hasRepeat = (values) => new Set(values).size < values.length;

const CHECKS = {
    'a closed or closing place': ({ places, nowMs }, hoursOf) =>
        places.some((place) => {
            const hours = hoursOf(place);
            const moments = [nowMs, nowMs + JUST_UNDER_HALF_AN_HOUR_MS];
            return hours && moments.some((atMs) => saysClosed(hours, atMs, place.utcOffsetMinutes));
        }),
    'two branches of a chain': ({ places }) =>
        hasRepeat(places.map(({ name }) => fold(name))) || hasRepeat(places.flatMap(({ chain }) => chain ?? [])),
    'two equal teasers': ({ cards }) => hasRepeat(cards.map(({ teaser }) => teaser)),
    'a usually shut place among four others': ({ cards, shortfall }) =>
        !shortfall &&
        cards.some(({ usuallyShut }) => usuallyShut) &&
        cards.filter(({ usuallyShut }) => !usuallyShut).length >= 4,
};

/** The promises that a game's deck breaks. `hoursOf(place)` gives its opening_hours tag. */
export function breachesOf(game, hoursOf) {
    return [...wordingBreaches(game), ...Object.keys(CHECKS).filter((breach) => CHECKS[breach](game, hoursOf))];
}
