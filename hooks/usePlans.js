import { useEffect, useState } from 'react';
import { logFailure } from '../utils/logger.js';
import { within } from '../utils/time.js';
import useServices from './useServices.js';

const STORE_WAIT_MS = 10000;

/** The plans on sale. `status` is 'loading', 'ready', 'failed', or 'unavailable' in a build with no `Billing`. */
export default function usePlans() {
    const { billing } = useServices();
    const [{ status, plans = [] }, setState] = useState({ status: billing ? 'loading' : 'unavailable' });

    useEffect(() => {
        if (status !== 'loading') return;
        within(STORE_WAIT_MS, billing.getProducts())
            .catch((error) => logFailure('Loading plans', error))
            .then((found) => setState(found?.length ? { status: 'ready', plans: found } : { status: 'failed' }));
    }, [billing, status]);

    return { status, plans, retry: () => setState({ status: 'loading' }) };
}
