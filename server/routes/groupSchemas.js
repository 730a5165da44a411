import { DECK_SIZE, FINAL_INDEX, MIN_DECK_SIZE } from '../../rules/bracket.js';
import { CATEGORY_IDS } from '../../rules/categories.js';

const TEASER_MAX = 70;
const HALF_THE_EQUATOR_M = 20_040_000;
const LAST_EPOCH_MS = 8.64e15;
const DAY_MINUTES = 24 * 60;

const flag = { type: 'boolean' };
const text = (maxLength) => ({ type: 'string', maxLength });
const filledText = (maxLength) => ({ ...text(maxLength), minLength: 1 });
const number = (minimum, maximum) => ({ type: 'number', minimum, maximum });
const integer = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
const list = (items, minItems, maxItems) => ({ type: 'array', items, minItems, maxItems });
const orNull = (schema) => ({ ...schema, nullable: true });
const nullUnlessGiven = (schema) => ({ ...orNull(schema), default: null });

/** Fields that are not listed are dropped, so nothing unchecked reaches a guest's phone. */
const record = (required, optional = {}) => ({
    type: 'object',
    required: Object.keys(required),
    properties: { ...required, ...optional },
    additionalProperties: false,
});

const placeId = filledText(200);
const playerId = text(100);
// Its length is judged by rules/group.js, which counts characters as people do.
const nickname = { type: 'string' };
const setting = { enum: ['indoor', 'outdoor', null] };

const card = record(
    { placeId, teaser: filledText(TEASER_MAX), seed: integer(1, DECK_SIZE), distanceM: number(0, HALF_THE_EQUATOR_M) },
    { priceBand: { enum: ['free', '$', '$$', '$$$', null], default: null }, setting, usuallyShut: flag },
);

const place = record(
    {
        id: placeId,
        providerId: filledText(200),
        name: filledText(300),
        lat: number(-90, 90),
        lng: number(-180, 180),
        address: text(1000),
        types: list(text(300), 0, 64),
        fetchedAt: { ...text(40), pattern: '^\\d{4}-\\d\\d-\\d\\dT' },
    },
    {
        priceLevel: nullUnlessGiven(integer(0, 4)),
        openNow: nullUnlessGiven(flag),
        hoursText: nullUnlessGiven(list(text(500), 0, 32)),
        nameEn: orNull(text(300)),
        town: orNull(text(300)),
        setting,
        notable: orNull(flag),
        chain: orNull(text(300)),
        website: orNull({ ...text(2500), pattern: '^[Hh][Tt][Tt][Pp][Ss]?://\\S+$' }),
        phone: orNull(text(300)),
        utcOffsetMinutes: orNull(integer(-DAY_MINUTES, DAY_MINUTES)),
        openSpans: orNull(list(list(number(0, LAST_EPOCH_MS), 2, 2), 0, 100)),
    },
);

const hosting = {
    receipt: text(16_000),
    nickname,
    category: { enum: CATEGORY_IDS },
    cards: list(card, MIN_DECK_SIZE, DECK_SIZE),
    places: list(place, MIN_DECK_SIZE, DECK_SIZE),
};

export const CREATE_BODY = record(hosting);
export const REOPEN_BODY = record({ ...hosting, reopenToken: text(100) });
export const JOIN_BODY = record({ nickname });
export const PLAYER_ONLY = record({ playerId });
export const VOTE_BODY = record(
    { playerId, cardId: placeId },
    { matchup: orNull(integer(0, FINAL_INDEX)), decisionMs: orNull({ type: 'number', minimum: 0 }) },
);
