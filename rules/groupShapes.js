// What a Group Session's server sends to the app. A field with a default may be left out.
import * as v from 'valibot';
import { FINAL_INDEX } from './bracket.js';
import { CODE_LENGTH, MAX_PLAYERS, TYPED_MAX } from './group.js';
import { Category, Deck, filledText, Game, integer, list, orNull, PlaceId, text } from './shapes.js';

export const Code = filledText(CODE_LENGTH);
export const Nickname = filledText(TYPED_MAX);
export const Secret = text(100);
export const MatchupIndex = integer(0, FINAL_INDEX);
export const Duration = v.pipe(v.number(), v.finite(), v.minValue(0));

const SeatNumber = integer(1, MAX_PLAYERS);

export const GroupDeck = v.object({
    ...Deck.entries,
    /** Where the cards' distances run from. 'approximate' is the host, known only to a few kilometres. */
    measuredFrom: v.optional(v.picklist(['host', 'approximate', 'town', 'pin']), 'host'),
});

export const JoinReply = v.object({
    /** The secret that authorises this player's calls. */
    playerId: Secret,
});

export const CreateReply = v.object({
    ...JoinReply.entries,
    /** What guests enter. */
    code: Code,
    /** Gets the host the same code back, after the lobby has closed. */
    reopenToken: Secret,
});

const Turnout = v.object({
    /** The matchup being voted on. */
    index: MatchupIndex,
    /** How many have voted in it. */
    voted: integer(0, MAX_PLAYERS),
    /** How many have voted or are connected. */
    total: integer(0, MAX_PLAYERS),
});

export const GroupEvent = v.variant('type', [
    v.object({
        type: v.literal('lobby'),
        code: Code,
        state: v.picklist(['lobby', 'playing', 'done']),
        category: Category,
        measuredFrom: GroupDeck.entries.measuredFrom,
        cards: Deck.entries.cards,
        /** The receiver's own. */
        seat: SeatNumber,
        players: list(
            v.object({ seat: SeatNumber, nickname: Nickname, connected: v.boolean(), host: v.boolean() }),
            1,
            MAX_PLAYERS,
        ),
    }),
    v.object({
        type: v.literal('matchup'),
        ...Turnout.entries,
        aId: PlaceId,
        bId: PlaceId,
        /** Until the matchup ends. */
        remainingMs: Duration,
        /** Since the receiver was first sent this pair. */
        seenMs: v.optional(Duration, 0),
        /** The receiver's own vote in it. */
        votedFor: orNull(PlaceId),
        matchups: Game.entries.matchups,
    }),
    v.object({ type: v.literal('vote-count'), ...Turnout.entries }),
    v.object({
        type: v.literal('result'),
        places: Deck.entries.places,
        matchups: Game.entries.matchups,
        /** Best first. */
        scores: list(v.object({ seat: SeatNumber, nickname: Nickname, gutScore: integer(0, 100) }), 1, MAX_PLAYERS),
        /** Since the final ended. */
        ageMs: v.optional(Duration, 0),
    }),
    v.object({ type: v.literal('closed'), cause: text(40) }),
]);
