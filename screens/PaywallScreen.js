import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Columns from '../components/Columns.js';
import Header from '../components/Header.js';
import Notice from '../components/Notice.js';
import Benefits from '../components/paywall/Benefits.js';
import PlanRow from '../components/paywall/PlanRow.js';
import Screen from '../components/Screen.js';
import SectionLabel from '../components/SectionLabel.js';
import SupportLink from '../components/support/SupportLink.js';
import TextButton from '../components/TextButton.js';
import { TERMS_URL } from '../config.js';
import useHandoff from '../hooks/useHandoff.js';
import useIsPro from '../hooks/useIsPro.js';
import usePlans from '../hooks/usePlans.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { palette } from '../styles/palette.js';
import { logFailure } from '../utils/logger.js';
import { aboutFailure } from '../utils/supportMail.js';

const MESSAGES = {
    unavailable: { title: 'Purchases are unavailable', text: 'This version of Whimbout has no plans on sale.' },
    failed: { title: "The plans didn't load", text: "The store can't be reached right now." },
    cancelled: { title: 'Purchase cancelled', text: 'You were not charged.' },
    declined: { title: 'The purchase failed', text: 'Try again. If you were charged, tap Restore.' },
    nothing: { title: 'Nothing to restore', text: 'This store account has no active Whimbout plan.' },
    unrestored: { title: 'Restore failed', text: "The store can't be reached right now." },
};

function pitchFor(request, isPro) {
    if (isPro) return { title: 'You have it all' };
    if (!request) return { title: 'Decide without limits' };
    if (request.hosting) return { title: 'Hosting comes with Pro', subtitle: 'Joining a group is always free' };
    return { title: "That's today's games", subtitle: 'Free games return at midnight' };
}

/** `request` is the game that was refused, when that is what led here. */
export default function PaywallScreen({ navigation, request }) {
    const { entitlement } = useStores();
    const { status, plans, error: plansError, retry } = usePlans();
    const isPro = useIsPro();
    const handoff = useHandoff();
    const contactSupport = useSupport();
    const [attempt, setAttempt] = useState(null);
    const [storeError, setStoreError] = useState(null);
    const isBusy = attempt === 'busy';
    const message = isPro ? null : (MESSAGES[attempt] ?? MESSAGES[status]);
    const { title, subtitle } = pitchFor(request, isPro);

    async function askStore(request, outcomeOf, failure) {
        if (status === 'unavailable') return;
        setAttempt('busy');
        setStoreError(null);
        try {
            setAttempt(outcomeOf(await request()));
        } catch (error) {
            logFailure('The store', error);
            setStoreError(error);
            setAttempt(failure);
        }
    }

    const handleBuy = ({ id }) =>
        askStore(
            () => entitlement.purchase(id),
            (tier) => (tier ? 'declined' : 'cancelled'),
            'declined',
        );
    const handleRestore = () => askStore(entitlement.restore, () => 'nothing', 'unrestored');

    const footer = (
        <>
            {message && (
                <Notice {...message}>
                    {status === 'failed' && <TextButton label="Retry" onPress={retry} />}
                    <SupportLink
                        onPress={() =>
                            contactSupport(aboutFailure('Whimbout Pro', message.title, storeError ?? plansError))
                        }
                    />
                </Notice>
            )}
            <Columns>
                <TextButton label="Restore" disabled={isBusy} onPress={handleRestore} testID="restore" />
                {TERMS_URL && <TextButton role="link" label="Terms" onPress={() => handoff.open(TERMS_URL)} />}
                <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
            </Columns>
        </>
    );

    return (
        <Screen
            header={<Header title="Whimbout Pro" subtitle={subtitle} onClose={navigation.goBack} />}
            footer={footer}
            testID="paywall"
        >
            <Benefits title={title} />
            {!isPro && plans.length > 0 && <SectionLabel>Choose a plan</SectionLabel>}
            {!isPro &&
                plans.map((plan) => (
                    <PlanRow key={plan.id} plan={plan} disabled={isBusy} onPress={() => handleBuy(plan)} />
                ))}
            {(isBusy || status === 'loading') && (
                <ActivityIndicator aria-label="Waiting for the store" color={palette.accentText} />
            )}
        </Screen>
    );
}
