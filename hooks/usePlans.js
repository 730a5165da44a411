import { useEffect, useState } from 'react';
import { logFailure } from '../utils/logger.js';
import { within } from '../utils/time.js';
import useServices from './useServices.js';

const STORE_WAIT_MS = 10000;

/** The plans on sale. `status` is 'loading', 'ready', 'failed', or 'unavailable' in a build with no `Billing`. */
export default function usePlans() {
    const { billing } = useServices();
    const [{ status, plans = [], error }, setState] = useState({ status: billing ? 'loading' : 'unavailable' });

    useEffect(() => {
        if (status !== 'loading') return;
        within(STORE_WAIT_MS, billing.getProducts())
            .then((found) => {
                if (!found?.length) throw new Error(found ? 'The store has no plans.' : 'The store did not answer.');
                setState({ status: 'ready', plans: found });
            })
            .catch((failure) => {
                logFailure('Loading plans', failure);
                setState({ status: 'failed', error: failure });
            });
    }, [billing, status]);

    return { status, plans, error, retry: () => setState({ status: 'loading' }) };
}
