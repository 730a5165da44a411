import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import Button from '../components/Button.js';
import Columns from '../components/Columns.js';
import Header from '../components/Header.js';
import Notice from '../components/Notice.js';
import Benefits from '../components/paywall/Benefits.js';
import PlanRow from '../components/paywall/PlanRow.js';
import Screen from '../components/Screen.js';
import SupportLink from '../components/support/SupportLink.js';
import TextButton from '../components/TextButton.js';
import { PRIVACY_URL, TERMS_URL } from '../config.js';
import useHandoff from '../hooks/useHandoff.js';
import useIsPro from '../hooks/useIsPro.js';
import useNow from '../hooks/useNow.js';
import usePlans from '../hooks/usePlans.js';
import usePurchases from '../hooks/usePurchases.js';
import useStores from '../hooks/useStores.js';
import useSupport from '../hooks/useSupport.js';
import { freeGamesLeft } from '../rules/access.js';
import { palette } from '../styles/palette.js';
import { aboutFailure } from '../utils/supportMail.js';

const MESSAGES = {
    unavailable: { title: 'Purchases are unavailable', text: 'This version of Whimbout has no plans on sale.' },
    failed: { title: "The plans didn't load", text: "The store can't be reached right now." },
    cancelled: { title: 'Purchase cancelled', text: 'You were not charged.' },
    pending: { title: 'Waiting for approval', text: 'Pro starts once the store confirms the payment.' },
    declined: { title: 'The purchase failed', text: 'Try again. If you were charged, tap Restore.' },
    nothing: { title: 'Nothing to restore', text: 'This store account has no active Whimbout plan.' },
    unrestored: { title: 'Restore failed', text: "The store can't be reached right now." },
};

function pitchFor(request, isPro, mayPlay) {
    if (isPro) return { title: 'You have it all' };
    if (mayPlay) return { title: 'Decide without limits', subtitle: 'Your free games are back' };
    if (!request) return { title: 'Decide without limits' };
    if (request.hosting) return { title: 'Hosting comes with Pro', subtitle: 'Joining a group is always free' };
    return { title: "That's today's games", subtitle: 'Free games return at midnight' };
}

/** `request` is the game that was refused, when that is what led here. `onPlay` asks for it again. */
export default function PaywallScreen({ navigation, request, onPlay }) {
    const { usage } = useStore(useStores().progress);
    const { status, plans, ...plansFailure } = usePlans();
    const { attempt, buy, restore } = usePurchases();
    const isPro = useIsPro();
    const now = useNow();
    const handoff = useHandoff();
    const contactSupport = useSupport();
    const isBusy = attempt.outcome === 'busy';
    const mayPlay = Boolean(request) && !request.hosting && freeGamesLeft(usage, now) > 0;
    const { title, subtitle } = pitchFor(request, isPro, mayPlay);
    const { outcome = status, error, retry } = attempt.outcome ? attempt : plansFailure;
    const message = !isPro && MESSAGES[outcome];

    function handleRetry() {
        retry();
        if (status === 'failed') plansFailure.retry();
    }

    const handlePrivacy = () => (PRIVACY_URL ? handoff.open(PRIVACY_URL) : navigation.navigate('Privacy'));

    const footer = (
        <>
            {message && (
                <Notice {...message}>
                    {error && <TextButton label="Retry" onPress={handleRetry} />}
                    <SupportLink onPress={() => contactSupport(aboutFailure('Whimbout Pro', message.title, error))} />
                </Notice>
            )}
            {mayPlay && <Button label="Play a free game" onPress={onPlay} testID="play-free" />}
            <Columns>
                <TextButton
                    label="Restore"
                    disabled={isBusy || status === 'unavailable'}
                    onPress={restore}
                    testID="restore"
                />
                {TERMS_URL && <TextButton role="link" label="Terms" onPress={() => handoff.open(TERMS_URL)} />}
                <TextButton role="link" label="Privacy" onPress={handlePrivacy} />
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
            {!isPro &&
                plans.map((plan) => (
                    <PlanRow key={plan.id} plan={plan} disabled={isBusy} onPress={() => buy(plan.id)} />
                ))}
            {(isBusy || status === 'loading') && (
                <ActivityIndicator aria-label="Waiting for the store" color={palette.accentText} />
            )}
        </Screen>
    );
}
