// The shapes that the server, the app and the stored records share. Parsing drops any field that is not declared here.
import * as v from 'valibot';
import { DECK_SIZE, FINAL_INDEX, MIN_DECK_SIZE } from './bracket.js';
import { CATEGORY_IDS } from './categories.js';
import { REACTION_IDS } from './reactions.js';

export const TEASER_MAX = 70;
export const FORMER_IDS_MAX = 16;
const HALF_THE_EQUATOR_M = 20_040_000;
const LAST_EPOCH_MS = 8.64e15;
const DAY_MINUTES = 24 * 60;

export const text = (most) => v.pipe(v.string(), v.maxLength(most));
export const filledText = (most) => v.pipe(text(most), v.minLength(1));
export const number = (least, most) => v.pipe(v.number(), v.minValue(least), v.maxValue(most));
export const integer = (least, most) => v.pipe(number(least, most), v.integer());
// The length comes first, so that no item of an overlong list is parsed.
export const list = (item, least, most) =>
    v.pipe(v.array(v.unknown()), v.minLength(least), v.maxLength(most), v.array(item));
export const orNull = (shape) => v.nullish(shape, null);

export const Category = v.picklist(CATEGORY_IDS);
export const PlaceId = filledText(200);
export const Instant = v.pipe(
    text(40),
    v.regex(/^\d{4}-\d\d-\d\dT/),
    v.check((time) => !Number.isNaN(Date.parse(time))),
);
export const Point = v.object({ lat: number(-90, 90), lng: number(-180, 180) });

const Emoji = filledText(16);
const Setting = v.picklist(['indoor', 'outdoor']);
const UtcOffset = integer(-DAY_MINUTES, DAY_MINUTES);
const Spans = list(list(number(0, LAST_EPOCH_MS), 2, 2), 0, 100);

/** The part of a Place that depends on the time. */
export const AsFetched = v.object({
    /** When the server answered. */
    fetchedAt: Instant,
    /** How far its clock is ahead of UTC. */
    utcOffsetMinutes: v.nullish(UtcOffset),
    /** When its clocks next change, and to what, if that is within a few days. */
    clockChange: v.nullish(v.object({ atMs: number(0, LAST_EPOCH_MS), utcOffsetMinutes: UtcOffset })),
    /** Null when the hours do not say. It goes stale, so the app reads the spans. */
    openNow: orNull(v.boolean()),
    /** `[opens, closes]` in epoch milliseconds, for the next day. Null when it has no hours. */
    openSpans: v.nullish(Spans),
    /** The stretches of that day in which its hours say neither open nor closed. */
    unknownSpans: v.nullish(Spans),
});

/** What sets one place apart, where its kind and traits cannot say. */
export const KnownFor = v.object({
    /** What it is or serves, in up to three words: "Churros". */
    lead: v.nullish(filledText(TEASER_MAX)),
    /** A picture of that. */
    emoji: v.nullish(Emoji),
    /** The best reason to go, in up to five words: "dunked in thick chocolate". */
    hook: v.nullish(filledText(TEASER_MAX)),
    /** The sort of fact that the hook is, such as `menu` or `story`. */
    topic: v.nullish(filledText(40)),
});

export const Place = v.object({
    /** What a Card points to. It is the `providerId`, except in a group, where it says nothing. */
    id: PlaceId,
    /** Where the record came from: `osm:node/1`, `osm:way/1`, `osm:relation/1` or `starter:city/name`. */
    providerId: PlaceId,
    /** The `providerId` of each twin that it is served in place of. */
    formerIds: v.nullish(list(PlaceId, 0, FORMER_IDS_MAX)),
    /** Its name, as written where it is. */
    name: filledText(300),
    /** The name in Latin letters, when `name` is in another script. */
    nameEn: v.nullish(text(300)),
    ...Point.entries,
    /** Its street address, or else the nearest named street. */
    address: text(1000),
    /** The town that it lies in. */
    town: v.nullish(text(300)),
    /** Its kind (kinds.js), then its traits (traits.js). */
    types: list(text(300), 0, 64),
    /** Whether a visit is spent indoors. */
    setting: v.nullish(Setting),
    /** From 0, which is free, to 4. */
    priceLevel: orNull(integer(0, 4)),
    /** It has an encyclopedia entry of its own. */
    notable: v.nullish(v.boolean()),
    /** A key that the branches of one chain share. */
    chain: v.nullish(text(300)),
    /** The year it was founded, built or made. */
    foundedYear: v.nullish(integer(1, 2200)),
    /** The ground that an open-air place covers. */
    areaM2: v.nullish(number(0, 1e13)),
    /** How tall it stands. */
    heightM: v.nullish(number(0, 9000)),
    /** How far above the sea a lookout, hill or lake lies. */
    elevationM: v.nullish(number(-500, 9000)),
    /** The artist or architect. */
    maker: v.nullish(text(300)),
    /** The name of a well-known building that it stands by. */
    landmark: v.nullish(text(300)),
    knownFor: v.nullish(KnownFor),
    /** The last year in which a mapper checked or edited it. */
    updatedYear: v.nullish(integer(2000, 2200)),
    /** An http or https address. */
    website: v.nullish(v.pipe(text(2500), v.regex(/^https?:\/\/\S+$/i))),
    /** One number, ready to dial. */
    phone: v.nullish(text(300)),
    /** Its hours, as lines for people. */
    hoursText: orNull(list(text(500), 0, 32)),
    ...AsFetched.entries,
});

export const Card = v.object({
    /** The `id` of its Place. */
    placeId: PlaceId,
    /** The lead, then the hook. It holds no word of the place's name. */
    teaser: filledText(TEASER_MAX),
    /** The teaser's opening words, which say what the place is. */
    lead: v.nullish(filledText(TEASER_MAX)),
    /** Its picture. */
    emoji: v.nullish(Emoji),
    /** The id of the fact that the hook states, if it states one. */
    fact: v.nullish(text(40)),
    /** Its rank by distance, where 1 is the nearest. It also sets the card's tint. */
    seed: integer(1, DECK_SIZE),
    /** How far away it was when dealt. */
    distanceM: number(0, HALF_THE_EQUATOR_M),
    /** Its price, when that is known. */
    priceBand: orNull(v.picklist(['free', '$', '$$', '$$$'])),
    /** The place's `setting`. */
    setting: v.nullish(Setting),
    /** Its hours are unknown, and places of its kind were mostly shut when it was dealt. */
    usuallyShut: v.optional(v.boolean()),
    /** It is dark, and nothing says that the place is lit. */
    unlit: v.optional(v.boolean()),
});

export const Matchup = v.object({
    /** 1 for a quarter-final, and 3 for the final. */
    round: integer(1, 3),
    /** The two cards, each null until it is known. */
    aId: orNull(PlaceId),
    bId: orNull(PlaceId),
    /** The card that went through. */
    pickedId: orNull(PlaceId),
    /** In a group, the card that this player voted for. */
    votedId: v.nullish(PlaceId),
    /** How long this player took. */
    decisionMs: orNull(number(0, LAST_EPOCH_MS)),
    /** The clock chose, or this player missed the vote. */
    auto: v.boolean(),
    /** The speed reaction that the pick earned. */
    reaction: orNull(v.picklist(REACTION_IDS)),
    /** The slot had one card, so it was never played. */
    bye: v.boolean(),
});

export const Deck = v.object({
    /** What was asked for. */
    category: Category,
    /** Nearest first. */
    cards: list(Card, MIN_DECK_SIZE, DECK_SIZE),
    /** The Place behind each card. */
    places: list(Place, MIN_DECK_SIZE, DECK_SIZE),
});

export const Game = v.object({
    ...Deck.entries,
    /** A uuid. */
    id: filledText(100),
    /** Whether it was played alone. */
    mode: v.picklist(['solo', 'group']),
    /** How far it got. */
    state: v.picklist(['playing', 'done', 'abandoned']),
    /** When the first pair showed. */
    startedAt: Instant,
    /** When the last pick was made, or the clock ran out. */
    endedAt: orNull(Instant),
    /** Where the distances run from. 'approximate' is the player, to a few kilometres, and 'pin' a pasted point. */
    measuredFrom: v.optional(v.picklist(['player', 'approximate', 'town', 'pin', 'host']), 'player'),
    /** The seven slots of the bracket, in the order they are played. */
    matchups: list(Matchup, FINAL_INDEX + 1, FINAL_INDEX + 1),
    /** Null until the final is decided. */
    winnerPlaceId: orNull(PlaceId),
    /** Null until the final is decided. */
    gutScore: orNull(integer(0, 100)),
    /** The code of the group that played it. */
    sessionCode: orNull(text(16)),
    /** Whether this player hosted that group. */
    hosted: v.optional(v.boolean()),
    /** The group's Gut Scores, best first. */
    scores: v.optional(
        v.array(
            v.object({
                nickname: v.optional(v.string(), 'Player'),
                gutScore: orNull(integer(0, 100)),
                you: v.optional(v.boolean(), false),
            }),
        ),
    ),
});
