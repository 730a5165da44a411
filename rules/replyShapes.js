// What the server answers about places and towns. A group's replies are in groupShapes.js.
import * as v from 'valibot';
import salvage from './salvage.js';
import { Card, Category, filledText, orNull, Place, Point, text } from './shapes.js';

export const Town = v.object({
    /** Its name and where it lies: "Portland, Oregon, United States". */
    label: filledText(600),
    /** The label's first part. */
    name: filledText(300),
    /** The rest of the label. */
    area: v.nullish(text(300)),
    ...Point.entries,
    /** The point was pasted, and the town only names it. */
    isPin: v.optional(v.boolean()),
});

export const PlacesReply = v.object({
    /** Each is salvaged alone, so that one bad field does not have the whole list parsed again. */
    places: v.pipe(
        v.array(v.unknown()),
        v.transform((places) => places.flatMap((place) => salvage(Place, place) ?? [])),
    ),
});

export const CoverageReply = v.object({
    /** Whether any place at all lies within the widest search. */
    covered: v.boolean(),
    /** The categories that can be dealt here now. */
    playable: v.array(Category),
    /** Where else the category can be played, nearest first. */
    towns: v.array(v.object({ ...Town.entries, distanceM: Card.entries.distanceM })),
    /** The town that the point lies in or by. */
    nearestTown: orNull(v.pick(Town, ['label'])),
});

export const GeocodeReply = v.object({
    /** Best first. One that is not `covered` has no places yet. */
    towns: v.array(v.object({ ...Town.entries, covered: v.boolean() })),
    /** What to type instead, when the text names no town at all. */
    hint: v.nullish(filledText(300)),
});
