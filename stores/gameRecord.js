import * as v from 'valibot';
import { createMatchups, currentIndex, settleMatchup, winnerId } from '../rules/bracket.js';
import { gutScore } from '../rules/score.js';
import { Card, Game, Matchup, Place } from '../rules/shapes.js';

export const GAME_PREFIX = 'game:';

const VERSION_1_REACTIONS = [null, 'LIGHTNING', 'GUT_INSTINCT', 'ZERO_HESITATION'];

/** Version 1 kept cards and picks as rows, and of all places but the two finalists only the name. */
function nameTheFields({ cards: cardRows, picks, ...facts }) {
    const rowsOf = (rows) => (Array.isArray(rows) ? rows : []).map((row) => (Array.isArray(row) ? row : []));
    const cards = rowsOf(cardRows).map(([placeId, seed, teaser, distanceM, priceBand]) => ({
        placeId,
        seed,
        teaser,
        distanceM,
        priceBand,
    }));
    const places = rowsOf(cardRows).map(([id, , , , , name, kept]) => ({ id, providerId: id, name, ...kept }));
    const matchups = rowsOf(picks).reduce(
        (played, [seed, decisionMs, auto, reaction]) =>
            settleMatchup(played, currentIndex(played), {
                pickedId: (cards.find((card) => card.seed === seed) ?? cards[seed - 1])?.placeId,
                decisionMs,
                auto: auto === 1,
                reaction: VERSION_1_REACTIONS[reaction],
            }),
        createMatchups(cards),
    );
    const measuredFrom = facts.mode === 'group' && !facts.hosted ? 'host' : 'player';
    return { ...facts, cards, places, matchups, measuredFrom };
}

/** Works out again the fields that follow from others. */
function derive({ cards, matchups: stored, ...game }) {
    const matchups = createMatchups(cards).map((slot, at) => ({ ...slot, ...stored[at] }));
    const winnerPlaceId = game.winnerPlaceId ?? winnerId(matchups);
    return {
        mode: game.sessionCode ? 'group' : 'solo',
        state: winnerPlaceId ? 'done' : 'abandoned',
        startedAt: game.endedAt,
        ...game,
        cards,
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

export const gameRecord = (name) => ({ name, shape: StoredGame, migrations: [nameTheFields] });
