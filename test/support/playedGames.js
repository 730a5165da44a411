import { winnerId } from '../../rules/bracket.js';
import { HOUR_MS } from '../../rules/calendar.js';
import { gutScore } from '../../rules/score.js';
import { applyPick, startPlay } from '../../rules/soloPlay.js';
import { recordNameOf } from '../../stores/gameRecord.js';
import { hostingBody } from './groupDeck.js';

const PICTURES = ['🍜', '🌮', '🍛', '🍕', '🥟', '🥙', '🍣', '🥩'];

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

/** A game whose cards and places have most of their optional fields. `fields` are the winner's. */
export function detailedGame(fields, number = 1) {
    const game = finishedGame(number);
    const fetchedMs = Date.parse(game.startedAt);
    const details = {
        town: 'Fableton',
        types: ['restaurant', 'cuisine:ramen', 'outdoor_seating'],
        website: 'https://example.com',
        phone: '+441632960000',
        hoursText: ['Mon–Fri: 00:00–14:30, 18:00–24:00', 'Sat–Sun: Closed'],
        fetchedAt: game.startedAt,
        utcOffsetMinutes: 0,
        openSpans: [[fetchedMs, fetchedMs + 2 * HOUR_MS]],
    };
    return {
        ...game,
        measuredFrom: 'player',
        cards: game.cards.map((card, at) => ({ ...card, lead: 'Teaser', emoji: PICTURES[at] })),
        places: game.places.map((place) => ({ ...place, ...details, ...(place.id === game.winnerPlaceId && fields) })),
    };
}

/** The same as a guest who was outvoted in the final, and missed the first vote. */
export function guestGame(number = 1) {
    const game = detailedGame({}, number);
    const votes = { 0: { votedId: null, auto: true, decisionMs: 5000, reaction: null }, 6: { votedId: 'p2' } };
    return {
        ...game,
        mode: 'group',
        measuredFrom: 'host',
        sessionCode: 'AB3K9',
        hosted: false,
        scores: [
            { nickname: 'Ana', gutScore: 91, you: false },
            { nickname: 'Bo', gutScore: game.gutScore, you: true },
        ],
        matchups: game.matchups.map((matchup, at) => ({ ...matchup, votedId: matchup.pickedId, ...votes[at] })),
    };
}

/** Games as version 1 stored them. Only these are small enough for thousands to fit a browser's 5 MB. */
export function storedOldGames(length) {
    const rows = Array.from({ length }, (_, number) => {
        const { cards, places, matchups, winnerPlaceId, ...facts } = finishedGame(number);
        const seedOf = (id) => cards.find(({ placeId }) => placeId === id).seed;
        return storedRow(recordNameOf(facts), {
            ...facts,
            cards: cards.map(({ placeId, seed, teaser, distanceM, priceBand }, at) => {
                const { id, name, ...rest } = places[at];
                return [placeId, seed, teaser, distanceM, priceBand, name, id === winnerPlaceId ? rest : {}];
            }),
            picks: matchups.map(({ pickedId, decisionMs }) => [seedOf(pickedId), decisionMs, 0, 0]),
        });
    });
    return Object.assign({}, ...rows);
}

export const KNOWN_MURAL = {
    types: ['mural'],
    setting: 'outdoor',
    priceLevel: 0,
    hoursText: null,
    openSpans: null,
    utcOffsetMinutes: 0,
    landmark: 'Fable Palace',
    knownFor: { lead: 'Giant owl mural', emoji: '🦉', topic: 'look', hook: 'painted across six floors' },
};
