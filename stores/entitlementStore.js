import { logFailure } from '../utils/logger.js';
import createSavedStore from './savedStore.js';

export default function createEntitlementStore(device, { billing }) {
    const store = createSavedStore(device, {
        name: 'entitlement',
        initial: { tier: 'free', productId: null, expiresAt: null, receipt: null, lastVerifiedAt: null },
        isSound: ({ tier }) => ['free', 'pro'].includes(tier),
    });
    let answers = 0;

    function accept({ tier, productId, expiresAt, receipt }) {
        const lastVerifiedAt = new Date().toISOString();
        answers += 1;
        store.update(() => ({ tier, productId, expiresAt, receipt, lastVerifiedAt }));
        return tier;
    }

    return {
        ...store,

        async verify() {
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
    };
}
