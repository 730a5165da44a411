import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import InviteCard from '../components/group/InviteCard.js';
import Roster from '../components/group/Roster.js';
import Header from '../components/Header.js';
import AdBreak from '../components/loading/AdBreak.js';
import Notice from '../components/Notice.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import SupportLink from '../components/support/SupportLink.js';
import useHandoff from '../hooks/useHandoff.js';
import useSupport from '../hooks/useSupport.js';
import { MIN_PLAYERS, VOTE_WINDOW_MS } from '../rules/group.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import { aboutFailure } from '../utils/supportMail.js';

const HOW_TO_VOTE = `You get ${VOTE_WINDOW_MS / 1000} seconds to pick from each pair.`;

export default function LobbyScreen({ lobby, ad, reopenedFrom, isReconnecting, onStart, onLeave }) {
    const { name, emoji } = CATEGORY_LOOKS[lobby.category];
    const handoff = useHandoff();
    const contactSupport = useSupport();
    const [start, setStart] = useState({ isBusy: false });
    const isHost = lobby.players.some((player) => player.host && player.seat === lobby.seat);
    const hasCompany = lobby.players.filter((player) => player.connected).length >= MIN_PLAYERS;

    function handleStart() {
        setStart({ isBusy: true });
        onStart().catch((error) => setStart({ isBusy: false, error }));
    }

    // A Start can work and lose its answer, so only a live link can show that the lobby is still a lobby.
    const footer = isHost && (
        <>
            {start.error && !isReconnecting && (
                <Notice title="The game hasn't started" text={start.error.message}>
                    <SupportLink onPress={() => contactSupport(aboutFailure('Starting a group', start.error))} />
                </Notice>
            )}
            <AppText variant="small" centred>
                {hasCompany ? HOW_TO_VOTE : 'You can start once a friend joins.'}
            </AppText>
            <Button
                label="Start"
                disabled={!hasCompany || isReconnecting}
                busy={start.isBusy}
                onPress={handleStart}
                testID="start-group"
            />
        </>
    );
    const title = isHost ? 'Your group' : `Group ${lobby.code}`;

    return (
        <Screen header={<Header title={title} subtitle={`${emoji} ${name}`} onBack={onLeave} />} footer={footer}>
            {isReconnecting && <Notice icon={WifiOff} title="Reconnecting…" text="Check your connection." />}
            {reopenedFrom && !isReconnecting && lobby.players.length === 1 && (
                <Notice
                    title="Your group is open again"
                    text={
                        reopenedFrom === lobby.code
                            ? 'The code is the same. Friends who are waiting will come straight in.'
                            : 'It has a new code, so send the invite again.'
                    }
                />
            )}
            {isHost ? (
                <InviteCard code={lobby.code} onCopy={handoff.copy} onShare={handoff.share} />
            ) : (
                <StateView icon={Users} title="Waiting for the host" text={HOW_TO_VOTE} />
            )}
            {ad && <AdBreak {...ad} />}
            <Roster players={lobby.players} ownSeat={lobby.seat} />
        </Screen>
    );
}
