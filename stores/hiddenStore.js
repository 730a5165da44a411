import * as v from 'valibot';
import { HIDE_REASONS, idsOf, isHidden } from '../rules/hiding.js';
import { Card, orNull, Place } from '../rules/shapes.js';
import createPersistedStore from './persistedStore.js';

const HiddenPlace = v.object({
    /** What keeps it out of deals. */
    ...v.pick(Place, ['providerId', 'formerIds']).entries,
    /** What Settings lists it by. */
    ...v.partial(v.pick(Place, ['name', 'nameEn', 'town'])).entries,
    /** The picture that its card had. */
    emoji: Card.entries.emoji,
    /** Why the player hid it. */
    reason: orNull(v.picklist(HIDE_REASONS)),
});

const HIDDEN = {
    name: 'hidden',
    shape: v.object({
        /** Newest first. */
        places: v.optional(v.array(HiddenPlace), []),
    }),
    migrations: [],
};

const except = (places, place) => places.filter((other) => !isHidden(place, idsOf(other)));

/** The places that this phone is never dealt. */
export default function createHiddenStore(device) {
    const store = createPersistedStore(device, HIDDEN);

    return {
        ...store,
        ids: () => store.getState().places.flatMap(idsOf),
        hide: (place) => store.update(({ places }) => ({ places: [place, ...except(places, place)] })),
        unhide: (place) => store.update(({ places }) => ({ places: except(places, place) })),
    };
}
