import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import ConfirmDialog from '../components/ConfirmDialog.js';
import Arena from '../components/game/Arena.js';
import HostAway from '../components/group/HostAway.js';
import Header from '../components/Header.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import useAdSlot from '../hooks/useAdSlot.js';
import useLeaveGuard from '../hooks/useLeaveGuard.js';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import usePickHaptic from '../hooks/usePickHaptic.js';
import useServices from '../hooks/useServices.js';
import useSettings from '../hooks/useSettings.js';
import useStores from '../hooks/useStores.js';
import { VOTE_WINDOW_MS } from '../rules/group.js';
import { isInGroup } from '../stores/groupStore.js';
import LobbyScreen from './LobbyScreen.js';

const URGENT_MS = 2000;
const READING_MS = 2000;

const MISHAPS = {
    lost: "Your vote didn't arrive. Pick again.",
    late: 'Your last vote came too late.',
};

/** Follows the server from the lobby through the votes, and hands the result to Reveal. */
export default function GroupScreen({ navigation }) {
    const { group } = useStores();
    const { clock } = useServices();
    const { unit } = useSettings();
    const { seat, link, lobby, turn, lastPick, outcome } = useStore(group);
    const isSeated = isInGroup({ seat, link });
    const isReconnecting = link === 'reconnecting';
    const mishap = turn?.mishap;
    const openOverHome = useOpenOverHome();
    const isFocused = useIsFocused();
    const leaving = useLeaveGuard(isSeated, group.leave);
    const ad = useAdSlot();

    // A phone that locks drops out. Where the lock was refused, there is none to let go of.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    usePickHaptic(group);

    useEffect(() => {
        if (isSeated || !isFocused) return;
        if (!outcome) return navigation.popToTop();

        // No pair follows the final, so a late vote in it is told here.
        const timer = setTimeout(() => openOverHome('Reveal', outcome), mishap ? READING_MS : 0);
        return () => {
            clearTimeout(timer);
            group.acknowledgeEnd();
        };
    }, [isSeated, outcome, mishap, isFocused, group, navigation, openOverHome]);

    function renderStage() {
        if (turn) {
            return (
                <Arena
                    cards={lobby.cards}
                    matchups={turn.matchups}
                    category={lobby.category}
                    measuredFrom={lobby.measuredFrom}
                    unit={unit}
                    now={clock.now}
                    countdown={{ deadline: turn.deadline, totalMs: VOTE_WINDOW_MS, urgentMs: URGENT_MS }}
                    lastPick={lastPick}
                    votedFor={turn.votedFor}
                    hint={`${turn.voted}/${turn.total} voted`}
                    warning={isReconnecting ? 'Reconnecting…' : MISHAPS[mishap]}
                    onPick={group.vote}
                    onLeave={navigation.goBack}
                />
            );
        }
        if (lobby?.state === 'lobby') {
            return (
                <LobbyScreen
                    lobby={lobby}
                    ad={ad}
                    reopenedFrom={seat?.reopenedFrom}
                    isReconnecting={isReconnecting}
                    onStart={group.start}
                    onLeave={navigation.goBack}
                />
            );
        }
        if (seat && link === 'host-away') {
            return <HostAway code={seat.code} onBack={navigation.goBack} onLeave={group.leave} />;
        }
        return (
            <Screen header={<Header title="Your group" onBack={navigation.goBack} />}>
                <StateView busy icon={Users} title={isReconnecting ? 'Reconnecting…' : 'Taking your seat'} />
            </Screen>
        );
    }

    return (
        <>
            {renderStage()}
            {leaving && (
                <ConfirmDialog
                    title="Leave this group?"
                    text={
                        seat.isHost
                            ? 'You are the host, so it closes for everyone.'
                            : 'The others carry on without you.'
                    }
                    cancelLabel="Stay"
                    {...leaving}
                />
            )}
        </>
    );
}
