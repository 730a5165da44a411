import { useState } from 'react';
import { logFailure } from '../utils/logger.js';
import { within } from '../utils/time.js';
import useStores from './useStores.js';

// The store may ask for a password first. An answer that comes later still counts.
const RESTORE_WAIT_MS = 15000;

/**
 * Buying and restoring. The latest attempt's `outcome` is 'busy', 'cancelled', 'pending', 'declined', 'nothing' or
 * 'unrestored', and null once it has worked. One that failed has its `error`, and a `retry`.
 */
export default function usePurchases() {
    const { entitlement } = useStores();
    const [attempt, setAttempt] = useState({ outcome: null });

    async function askStore(request, failure) {
        setAttempt({ outcome: 'busy' });
        try {
            setAttempt({ outcome: await request() });
        } catch (error) {
            logFailure('The store', error);
            setAttempt({ outcome: failure, error, retry: () => askStore(request, failure) });
        }
    }

    async function purchase(productId) {
        const tier = await entitlement.purchase(productId);
        if (tier === null) return 'cancelled';
        return tier === 'pro' ? null : 'pending';
    }

    async function restore() {
        const tier = await within(RESTORE_WAIT_MS, entitlement.restore());
        if (tier === null) throw new Error('The store did not answer.');
        return tier === 'pro' ? null : 'nothing';
    }

    return {
        attempt,
        buy: (productId) => askStore(() => purchase(productId), 'declined'),
        restore: () => askStore(restore, 'unrestored'),
    };
}
