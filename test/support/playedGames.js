import { winnerId } from '../../rules/bracket.js';
import { gutScore } from '../../rules/score.js';
import { applyPick, startPlay } from '../../rules/soloPlay.js';
import { recordNameOf } from '../../stores/gameRecord.js';
import { hostingBody } from './groupDeck.js';

const HOUR_MS = 60 * 60 * 1000;

/** Plays from time 0, taking `times[n]` over pick n. Seed N is the card `pN`. */
export function playPicks(times, { size = 8, side = 'a' } = {}) {
    return times.reduce(
        (play, ms) => {
            const now = play.shownAt + ms;
            return applyPick(play, { side, touchedAt: now }, now);
        },
        startPlay(hostingBody({ size }).cards, 0),
    );
}

/** A finished solo game, won by "Fixture Diner `number`". A higher number is a later game. */
export function finishedGame(number, { cards, matchups } = playPicks([800, 1200, 700, 2400, 900, 1600, 3100])) {
    const winnerPlaceId = winnerId(matchups);
    const startedAt = new Date(Date.UTC(2026, 0, 1) + number * HOUR_MS).toISOString();
    const { places } = hostingBody({ size: cards.length });

    return {
        id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
        mode: 'solo',
        category: 'feed_me',
        state: 'done',
        startedAt,
        endedAt: startedAt,
        sessionCode: null,
        cards,
        places: places.map((place) =>
            place.id === winnerPlaceId ? { ...place, name: `Fixture Diner ${number}` } : place,
        ),
        matchups,
        winnerPlaceId,
        gutScore: gutScore(matchups),
    };
}

export const storedRow = (name, data, version = 1) => ({ [`whimbout:${name}`]: JSON.stringify({ version, data }) });
export const storedGame = (game) => storedRow(recordNameOf(game), game, 2);

export function storedGames(length) {
    const games = Array.from({ length }, (_, number) => finishedGame(number));
    return Object.assign({}, ...games.map(storedGame));
}
