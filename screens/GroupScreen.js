import { useIsFocused } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import ConfirmDialog from '../components/ConfirmDialog.js';
import Arena from '../components/game/Arena.js';
import Header from '../components/Header.js';
import Screen from '../components/Screen.js';
import StateView from '../components/StateView.js';
import useLeaveGuard from '../hooks/useLeaveGuard.js';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import usePickHaptic from '../hooks/usePickHaptic.js';
import useServices from '../hooks/useServices.js';
import useSettings from '../hooks/useSettings.js';
import useStores from '../hooks/useStores.js';
import { VOTE_WINDOW_MS } from '../rules/group.js';
import LobbyScreen from './LobbyScreen.js';

const URGENT_MS = 2000;

/** Follows the server from the lobby through the votes, and hands the result to Reveal. */
export default function GroupScreen({ navigation }) {
    const { group } = useStores();
    const { clock } = useServices();
    const { unit } = useSettings();
    const { seat, link, lobby, turn, lastPick, outcome } = useStore(group);
    const openOverHome = useOpenOverHome();
    const isFocused = useIsFocused();
    const leaving = useLeaveGuard(seat !== null, group.leave);
    const isReconnecting = link === 'reconnecting';

    usePickHaptic(group);

    useEffect(() => {
        if (seat || !isFocused) return;
        if (!outcome) return navigation.popToTop();
        openOverHome('Reveal', outcome);
        return group.acknowledgeEnd;
    }, [seat, outcome, isFocused, group, navigation, openOverHome]);

    function renderStage() {
        if (turn) {
            const lostVote = turn.voteLost ? "Your vote didn't arrive. Pick again." : undefined;
            return (
                <Arena
                    cards={lobby.cards}
                    matchups={turn.matchups}
                    category={lobby.category}
                    unit={unit}
                    now={clock.now}
                    countdown={{ deadline: turn.deadline, totalMs: VOTE_WINDOW_MS, urgentMs: URGENT_MS }}
                    lastPick={lastPick}
                    votedFor={turn.votedFor}
                    hint={`${turn.voted}/${turn.total} voted`}
                    warning={isReconnecting ? 'Reconnecting…' : lostVote}
                    onPick={group.vote}
                    onLeave={navigation.goBack}
                />
            );
        }
        if (lobby)
            return (
                <LobbyScreen
                    lobby={lobby}
                    reopenedFrom={seat?.reopenedFrom}
                    isReconnecting={isReconnecting}
                    onStart={group.start}
                    onLeave={navigation.goBack}
                />
            );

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
