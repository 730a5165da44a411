import { FINAL_INDEX } from '../rules/bracket.js';
import { fastestPickMs } from '../rules/score.js';
import { defeatOf, standings } from '../rules/standings.js';
import { entryOf } from '../rules/kinds.js';
import { fullName } from './format.js';
import { mapLink } from './placeLinks.js';

const VERDICTS = [
    [90, 'Pure instinct. No notes.'],
    [75, 'Your gut knows what it wants.'],
    [50, 'A little gut, a little brain.'],
    [25, 'Your brain kept butting in.'],
    [0, 'A careful, considered gut.'],
];

const PLACINGS = { 1: 'Quarter-finalist', 2: 'Semi-finalist', 3: 'Runner-up' };

/** A place with its card, its picture and how far it got. An old or damaged game can lack any of their fields. */
export function entrantOf(game, id) {
    const card = game.cards.find(({ placeId }) => placeId === id) ?? {};
    const place = {
        name: 'Unnamed place',
        providerId: id,
        types: [],
        town: game.places.find(({ town }) => town)?.town,
        ...game.places.find((each) => each.id === id),
    };
    const defeat = defeatOf(game.matchups, id);
    const placing = id === game.winnerPlaceId ? 'Winner' : PLACINGS[defeat?.round ?? 1];
    return { id, card, place, emoji: card.emoji ?? entryOf(place).emoji[0], defeat, placing };
}

export const winnerOf = (game) => entrantOf(game, game.winnerPlaceId);

/** From the winner down. */
export const entrantsOf = (game) => standings(game).map((id) => entrantOf(game, id));

/** In a group, `auto` marks a missed vote instead. */
export function clockChose(game) {
    return game.mode === 'solo' && game.matchups[FINAL_INDEX].auto;
}

export function verdictOn(game) {
    if (clockChose(game)) return 'The clock had the last word.';
    if (fastestPickMs(game.matchups) === null) return 'You left this one to the group.';
    return VERDICTS.find(([from]) => game.gutScore >= from)[1];
}

export function shareText(game, { id, place }) {
    const headline =
        id === game.winnerPlaceId
            ? `Whimbout picked ${fullName(place)}. My Gut Score: ${game.gutScore}.`
            : `Found on Whimbout: ${fullName(place)}.`;
    return [headline, place.address, mapLink(place)].filter(Boolean).join('\n');
}
