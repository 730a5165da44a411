import { FINAL_INDEX, loserId } from '../rules/bracket.js';
import { fastestPickMs } from '../rules/score.js';
import { fullName } from './format.js';
import { mapLink } from './placeLinks.js';

const VERDICTS = [
    [90, 'Pure instinct. No notes.'],
    [75, 'Your gut knows what it wants.'],
    [50, 'A little gut, a little brain.'],
    [25, 'Your brain kept butting in.'],
    [0, 'A careful, considered gut.'],
];

export function entrant(game, placeId) {
    return {
        card: game.cards.find((card) => card.placeId === placeId),
        place: game.places.find((place) => place.id === placeId),
    };
}

export const winnerOf = (game) => entrant(game, game.winnerPlaceId);

export const runnerUpOf = (game) => entrant(game, loserId(game.matchups[FINAL_INDEX]));

/** In a group, `auto` marks a missed vote instead. */
export function clockChose(game) {
    return game.mode === 'solo' && game.matchups[FINAL_INDEX].auto;
}

export function verdictOn(game) {
    if (clockChose(game)) return 'The clock had the last word.';
    if (fastestPickMs(game.matchups) === null) return 'You left this one to the group.';
    return VERDICTS.find(([from]) => game.gutScore >= from)[1];
}

export function shareText(game) {
    const { place } = winnerOf(game);
    return `Whimbout picked ${fullName(place)}. My Gut Score: ${game.gutScore}.\n${mapLink(place)}`;
}
