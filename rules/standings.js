import { loserId, withoutByes } from './bracket.js';
import { isHidden } from './hiding.js';
import { canBeDealt } from './hours.js';
import { isLikelyShut } from './usualHours.js';

/** The matchup that put a card out. The winner has none. */
export function defeatOf(matchups, placeId) {
    return withoutByes(matchups).find((matchup) => matchup.pickedId && loserId(matchup) === placeId);
}

/** The ids of a finished game's places, from the winner down. Of two that went out together, the nearer is first. */
export function standings({ cards, places, matchups, winnerPlaceId }) {
    const lastRound = (id) => defeatOf(matchups, id)?.round ?? 0;
    const seed = (id) => cards.find(({ placeId }) => placeId === id)?.seed ?? 0;
    const others = places.map(({ id }) => id).filter((id) => id && id !== winnerPlaceId);
    return [winnerPlaceId, ...others.sort((a, b) => lastRound(b) - lastRound(a) || seed(a) - seed(b))];
}

/** Where to go instead, of `entrants` that come best-placed first. */
export function nextBest(entrants, hiddenIds, nowMs) {
    const usable = entrants.filter(({ place }) => !isHidden(place, hiddenIds) && canBeDealt(place, nowMs));
    return usable.find(({ place }) => !isLikelyShut(place, nowMs)) ?? usable[0] ?? null;
}
