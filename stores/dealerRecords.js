import * as v from 'valibot';
import { MUST_HAVE_IDS } from '../rules/mustHaves.js';
import { Instant, orNull, Place, PlaceId, Point } from '../rules/shapes.js';

const Search = v.object({
    /** Where it was made from. */
    origin: Point,
    /** The must-haves that the server applied. */
    mustHaves: v.optional(v.array(v.picklist(MUST_HAVE_IDS)), []),
    /** When it was made, by the phone's clock. */
    savedAt: Instant,
    /** All that it found. */
    places: v.array(Place),
});

const DealtGame = v.object({
    /** When it started, in epoch milliseconds. */
    dealtAt: v.number(),
    /** The `providerId` of each card, for as long as they rest. */
    placeIds: v.optional(v.array(PlaceId), []),
    /** The winner's `providerId`. */
    winnerId: orNull(PlaceId),
});

/** A category's last few searches, for offline play. */
export const searchesRecord = (category) => ({
    name: `places:${category}`,
    shape: v.array(Search),
    migrations: [(search) => [search]],
});

/** A category's part of the dealing memory. */
export const memoryRecord = (category) => ({
    name: `dealt:${category}`,
    shape: v.array(DealtGame),
    // Version 1 held one undated game, which rested until the next.
    migrations: [({ placeIds, winnerPlaceId }) => [{ dealtAt: Date.now(), placeIds, winnerId: winnerPlaceId }]],
});
