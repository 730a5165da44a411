// How a game is stored. Cards and picks are rows, and only the finalists keep more than a name, which makes a record a
// third of its plain size. docs/architecture.md lists the columns.

import { createMatchups, currentIndex, FINAL_INDEX, loserId, settleMatchup, winnerId } from '../rules/bracket.js';
import { CATEGORY_IDS } from '../rules/categories.js';
import { entrant, winnerOf } from '../utils/gameSummary.js';
import { checkedBy } from './records.js';

export const GAME_PREFIX = 'game:';

const REACTION_CODES = [null, 'LIGHTNING', 'GUT_INSTINCT', 'ZERO_HESITATION'];
const RUNNER_UP_FIELDS = ['providerId', 'lat', 'lng', 'town'];
const WINNER_FIELDS = [...RUNNER_UP_FIELDS, 'address', 'website', 'phone', 'hoursText', 'openSpans', 'fetchedAt'];

/** Names sort by start time, so History needs no index. */
export const recordNameOf = (game) => `${GAME_PREFIX}${game.startedAt}:${game.id}`;

function keptFields({ matchups, winnerPlaceId }, placeId) {
    if (winnerPlaceId === null) return [];
    if (placeId === winnerPlaceId) return WINNER_FIELDS;
    return placeId === loserId(matchups[FINAL_INDEX]) ? RUNNER_UP_FIELDS : [];
}

export function packGame(game) {
    const { cards, places, matchups, winnerPlaceId, ...facts } = game;

    const cardRows = cards.map(({ placeId, seed, teaser, distanceM, priceBand }) => {
        const { place } = entrant(game, placeId);
        const kept = Object.fromEntries(['nameEn', ...keptFields(game, placeId)].map((field) => [field, place[field]]));
        return [placeId, seed, teaser, Math.round(distanceM), priceBand, place.name, kept];
    });
    const pickRows = matchups
        .filter(({ pickedId, bye }) => pickedId !== null && !bye)
        .map(({ pickedId, decisionMs, auto, reaction }) => [
            entrant(game, pickedId).card.seed,
            decisionMs,
            Number(auto),
            REACTION_CODES.indexOf(reaction),
        ]);

    return { ...facts, cards: cardRows, picks: pickRows };
}

const isListOrAbsent = (list) => Array.isArray(list ?? []);
const isSoundPlace = ({ name, hoursText, openSpans }) =>
    typeof name === 'string' && [hoursText, openSpans].every(isListOrAbsent);
const hasResult = (game) => Number.isInteger(game.gutScore) && typeof winnerOf(game).place.providerId === 'string';

const checkGame = checkedBy(
    (game) =>
        CATEGORY_IDS.includes(game.category) &&
        Number.isFinite(Date.parse(game.startedAt)) &&
        game.places.every(isSoundPlace) &&
        (game.state !== 'done' || hasResult(game)),
);

/** Throws on a damaged record. */
export function unpackGame({ cards: cardRows, picks, ...facts }) {
    const cards = cardRows.map(([placeId, seed, teaser, distanceM, priceBand]) => ({
        placeId,
        seed,
        teaser,
        distanceM,
        priceBand,
    }));
    const places = cardRows.map(([id, , , , , name, kept]) => ({ id, name, ...kept }));
    const matchups = picks.reduce(
        (played, [seed, decisionMs, auto, reactionCode]) =>
            settleMatchup(played, currentIndex(played), {
                pickedId: cards.find((card) => card.seed === seed).placeId,
                decisionMs,
                auto: Boolean(auto),
                reaction: REACTION_CODES[reactionCode],
            }),
        createMatchups(cards),
    );

    return checkGame({ ...facts, cards, places, matchups, winnerPlaceId: winnerId(matchups) });
}
