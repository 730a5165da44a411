import * as v from 'valibot';
import { createMatchups, currentIndex, settleMatchup, winnerId } from '../rules/bracket.js';
import { gutScore } from '../rules/score.js';
import { Card, Game, Matchup, Place, PlaceId } from '../rules/shapes.js';

export const GAME_PREFIX = 'game:';

const VERSION_1_REACTIONS = [null, 'LIGHTNING', 'GUT_INSTINCT', 'ZERO_HESITATION'];

const rowsOf = (rows) => (Array.isArray(rows) ? rows : []).map((row) => (Array.isArray(row) ? row : []));

/** Version 1 kept cards and picks as rows, and of all places but the two finalists only the name. */
function nameTheFields({ cards: cardRows, picks, ...facts }) {
    const cards = rowsOf(cardRows).map(([id, seed, teaser, distanceM, priceBand], at) => ({
        placeId: v.is(PlaceId, id) ? id : `card-${at + 1}`,
        seed: v.is(Card.entries.seed, seed) ? seed : at + 1,
        teaser,
        distanceM,
        priceBand,
    }));
    const places = rowsOf(cardRows).map(([providerId, , , , , name, kept], at) => ({
        id: cards[at].placeId,
        providerId,
        name,
        ...kept,
    }));
    const matchups = rowsOf(picks).reduce(
        (played, [seed, decisionMs, auto, reaction]) =>
            settleMatchup(played, currentIndex(played), {
                pickedId: cards.find((card) => card.seed === seed)?.placeId,
                decisionMs,
                auto: auto === 1,
                reaction: VERSION_1_REACTIONS[reaction],
            }),
        createMatchups(cards),
    );
    const measuredFrom = facts.mode === 'group' && !facts.hosted ? 'host' : 'player';
    const winnerPlaceId = winnerId(matchups) ?? places.find(({ fetchedAt }) => fetchedAt)?.id;
    return { ...facts, cards, places, matchups, measuredFrom, winnerPlaceId };
}

/** Works out again the lost fields that follow from others. */
function derive(game) {
    const cardIds = game.cards.map(({ placeId }) => placeId);
    const placeIds = game.places.map(({ id }) => id);
    const cards = game.cards.map((card) => ({ placeId: placeIds.find((id) => !cardIds.includes(id)), ...card }));
    const places = game.places.map((place) => ({ id: cardIds.find((id) => !placeIds.includes(id)), ...place }));
    const matchups = createMatchups(cards).map((slot, at) => ({ ...slot, ...game.matchups[at] }));
    const winnerPlaceId = game.winnerPlaceId ?? winnerId(matchups);

    return {
        mode: game.sessionCode ? 'group' : 'solo',
        state: winnerPlaceId ? 'done' : 'abandoned',
        ...game,
        cards,
        places,
        matchups,
        winnerPlaceId,
        gutScore: game.gutScore ?? (winnerId(matchups) && gutScore(matchups)),
    };
}

// A bad item leaves a gap, so that the others keep their slots.
const AnyObject = v.fallback(v.looseObject({}), {});
const listOf = (shape) => v.optional(v.array(v.pipe(AnyObject, v.partial(shape))), []);

// Any field can be missing: damage costs only the field it hit, and version 1 kept little of most places.
const StoredGame = v.pipe(
    v.object({ ...v.partial(Game).entries, cards: listOf(Card), places: listOf(Place), matchups: listOf(Matchup) }),
    v.check(({ cards, places }) => cards.length + places.length > 0),
    v.transform(derive),
);

/** Names sort by start time, so History needs no index. */
export const recordNameOf = (game) => `${GAME_PREFIX}${game.startedAt}:${game.id}`;

export function gameRecord(name) {
    const [, startedAt, id] = /^game:(.*):(.*)$/.exec(name) ?? [];
    const shape = v.pipe(
        StoredGame,
        v.transform((game) => ({ startedAt, id, ...game })),
    );
    return { name, shape, migrations: [nameTheFields] };
}
