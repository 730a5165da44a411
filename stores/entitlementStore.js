import * as v from 'valibot';
import { holdAt } from '../rules/access.js';
import { Instant, orNull } from '../rules/shapes.js';
import { logFailure } from '../utils/logger.js';
import { phoneTime } from '../utils/time.js';
import createPersistedStore from './persistedStore.js';

const ENTITLEMENT = {
    name: 'entitlement',
    shape: v.object({
        /** What the store last said. */
        tier: v.optional(v.picklist(['free', 'pro']), 'free'),
        /** The plan that was bought. */
        productId: orNull(v.string()),
        /** When the paid period ends. */
        expiresAt: orNull(Instant),
        /** The store's proof of purchase, which a host shows the server. */
        receipt: orNull(v.string()),
        /** When the store last answered. */
        lastVerifiedAt: orNull(Instant),
        /** How long that answer had been held when the store was last asked, and when that was, in milliseconds. */
        hold: orNull(v.object({ heldMs: v.number(), asOf: v.number() })),
        /** The player has closed the notice that the hold ran out. */
        isLapseDismissed: v.optional(v.boolean(), false),
    }),
    migrations: [],
};

export default function createEntitlementStore(device, { billing }) {
    const store = createPersistedStore(device, ENTITLEMENT);
    let answers = 0;

    function accept({ tier, productId, expiresAt, receipt }) {
        const lastVerifiedAt = new Date().toISOString();
        answers += 1;
        store.update(() => ({
            tier,
            productId,
            expiresAt,
            receipt,
            lastVerifiedAt,
            hold: null,
            isLapseDismissed: false,
        }));
        return tier;
    }

    return {
        ...store,

        async verify() {
            if (store.getState().tier === 'pro') store.update((held) => ({ hold: holdAt(held, phoneTime()) }));
            const answersWhenAsked = answers;
            const answer = await billing?.getEntitlement().catch((error) => logFailure('Checking the plan', error));
            // A slow check must not undo a purchase made while it was out.
            if (answer && answers === answersWhenAsked) accept(answer);
        },

        /** Resolves to the new tier, or to null when the player cancelled. */
        async purchase(productId) {
            const answer = await billing.purchase(productId);
            return answer && accept(answer);
        },

        restore: async () => accept(await billing.restore()),

        dismissLapse: () => store.update(() => ({ isLapseDismissed: true })),
    };
}
