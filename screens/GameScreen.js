import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import ConfirmDialog from '../components/ConfirmDialog.js';
import Arena from '../components/game/Arena.js';
import useHaptics from '../hooks/useHaptics.js';
import useLeaveGuard from '../hooks/useLeaveGuard.js';
import useOpenOverHome from '../hooks/useOpenOverHome.js';
import usePickHaptic from '../hooks/usePickHaptic.js';
import useServices from '../hooks/useServices.js';
import useSettings from '../hooks/useSettings.js';
import useStores from '../hooks/useStores.js';
import { GAME_MS } from '../rules/soloPlay.js';
import createSoloStore from '../stores/soloStore.js';

const URGENT_MS = 10000;

function hintFor(matchups) {
    const unplayed = matchups.filter(({ pickedId }) => pickedId === null).length;
    if (matchups.every(({ decisionMs }) => decisionMs === null)) return 'Swipe up or tap your pick';
    return unplayed > 1 ? `${unplayed + 1} still standing` : 'This pick decides it';
}

export default function GameScreen({ navigation, route }) {
    const { deal } = route.params;
    const stores = useStores();
    const services = useServices();
    const { unit } = useSettings();
    const openOverHome = useOpenOverHome();
    const feel = useHaptics();
    const [solo] = useState(() => createSoloStore(deal, stores, services));
    const { play, lastPick, outcome } = useStore(solo);
    const isFocused = useIsFocused();
    const leaving = useLeaveGuard(!outcome);
    const handleUrgent = useCallback(() => feel('urgent'), [feel]);

    usePickHaptic(solo);
    useLayoutEffect(() => solo.run(), [solo]);

    useEffect(() => {
        if (outcome && isFocused) openOverHome('Reveal', { ...outcome, lastPick });
    }, [outcome, lastPick, isFocused, openOverHome]);

    return (
        <>
            <Arena
                cards={deal.cards}
                matchups={play.matchups}
                category={deal.category}
                unit={unit}
                measuredFrom={deal.measuredFrom}
                now={services.clock.now}
                countdown={{ deadline: play.deadline, totalMs: GAME_MS, urgentMs: URGENT_MS, onUrgent: handleUrgent }}
                lastPick={lastPick}
                hint={hintFor(play.matchups)}
                onPick={solo.pick}
                onLeave={navigation.goBack}
            />
            {leaving && (
                <ConfirmDialog
                    title="Leave this game?"
                    text="The clock is still running. A game you leave has no winner, and still counts as played."
                    cancelLabel="Keep playing"
                    {...leaving}
                />
            )}
        </>
    );
}
