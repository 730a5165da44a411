// How good the decks are. A run is one player's games in a row, as `{ category, hour, games }`.
import { GENERIC_LEADS, LAST_LEAD } from '../../rules/teasers/fallbacks.js';

export const [BREAKFAST, DINNER] = [8.5, 19.5];

const LIGHT_KINDS = /cafe|coffee|tea|juice|bakery|dessert|ice_cream/;
const GENERIC = [...Object.values(GENERIC_LEADS).flat(), LAST_LEAD];

const isLight = ({ types }) => LIGHT_KINDS.test(types[0]);
const isBreakfast = (place) => isLight(place) || place.types.some((type) => /breakfast|diner|bagel|donut/.test(type));
const feeding = (hour) => (run) => run.category === 'feed_me' && (hour ?? run.hour) === run.hour;
// Late at night few towns have 80 kitchens open, so those runs are short.
export const inTenGames = ({ category, hour }) => category === 'feed_me' && hour <= DINNER;
const isIn = (games, id) => games.some(({ places }) => places.some((place) => place.id === id));

// Each gives a list of yes-or-no answers for a game, which follows `earlier` in its run.
const ofCards = (test) => (game) => game.cards.map(test);
const ofPlaces = (test) => (game) => game.places.map(test);
const pairsDifferIn =
    (field) =>
    ({ cards }) =>
        cards.flatMap((card, at) => cards.slice(0, at).map((other) => card[field] !== other[field]));

const FIGURES = [
    { name: 'Pairs whose leads differ', least: 97, answers: pairsDifferIn('lead') },
    { name: 'Pairs whose pictures differ', least: 90, answers: pairsDifferIn('emoji') },
    { name: 'Hooks that state a fact', least: 66.7, answers: ofCards(({ fact }) => fact) },
    { name: 'Generic leads', most: 3, answers: ofCards(({ lead }) => GENERIC.includes(lead)) },
    { name: 'Cafés, bakeries and desserts at 19:30', most: 10, among: feeding(DINNER), answers: ofPlaces(isLight) },
    {
        name: 'Those and breakfast places at 08:30',
        least: 80,
        among: feeding(BREAKFAST),
        answers: ofPlaces(isBreakfast),
    },
    {
        name: 'Feed Me within 1 km',
        least: 75,
        among: feeding(),
        answers: ofCards(({ distanceM }) => distanceM <= 1000),
    },
    {
        name: 'Feed Me with hours, a website or a phone',
        least: 85,
        among: feeding(),
        answers: ofPlaces(({ hoursText, website, phone }) => hoursText || website || phone),
    },
    {
        name: 'World chains in Feed Me',
        most: 1,
        among: feeding(),
        answers: ofPlaces(({ types }) => types.includes('world_chain')),
    },
    {
        name: 'Shops in Big Brain',
        most: 12.5,
        among: ({ category }) => category === 'big_brain',
        answers: ofPlaces(({ types }) => types[0].endsWith('shop')),
    },
    {
        name: 'New cards in ten Feed Me games',
        least: 95,
        among: inTenGames,
        answers: ({ places }, earlier) => places.map(({ id }) => !isIn(earlier, id)),
    },
    {
        name: 'Those games that hold an earlier winner',
        most: 0,
        among: inTenGames,
        answers: (game, earlier) => [earlier.some(({ winnerPlaceId }) => isIn([game], winnerPlaceId))],
    },
];

/** A row of `{ name, percent, target, holds }` for each figure that the runs give any answer to. */
export function figuresOf(runs) {
    return FIGURES.flatMap(({ name, least = 0, most = 100, among = () => true, answers }) => {
        const given = runs
            .filter(among)
            .flatMap(({ games }) => games.flatMap((game, at) => answers(game, games.slice(0, at))));
        const percent = (100 * given.filter(Boolean).length) / given.length;
        const target = least > 0 ? `≥ ${least}` : `≤ ${most}`;
        return given.length > 0 ? { name, percent, target, holds: percent >= least && percent <= most } : [];
    });
}
