import { useEffect } from 'react';
import { useStore } from 'zustand';
import Notice from '../components/Notice.js';
import useIsPro from '../hooks/useIsPro.js';
import useStores from '../hooks/useStores.js';
import { TIER_HOLD_DAYS } from '../rules/access.js';

/** Says why a plan that the store last called Pro now counts as free. */
export default function LapseNotice() {
    const { entitlement } = useStores();
    const { tier, isLapseDismissed } = useStore(entitlement);
    const hasLapsed = !useIsPro() && tier === 'pro';

    useEffect(() => {
        if (hasLapsed) entitlement.verify();
    }, [hasLapsed, entitlement]);

    if (!hasLapsed || isLapseDismissed) return null;
    return (
        <Notice
            title="Pro is paused"
            text={`The store hasn't answered for over ${TIER_HOLD_DAYS} days. Pro returns as soon as it confirms your plan.`}
            onDismiss={entitlement.dismissLapse}
        />
    );
}
