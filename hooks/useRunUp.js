import { useCallback, useEffect, useState } from 'react';
import useAdmission from './useAdmission.js';
import useAdSlot from './useAdSlot.js';
import useOpenOverHome from './useOpenOverHome.js';
import useStartGame from './useStartGame.js';
import useStores from './useStores.js';

// Places close, so a deck that was left waiting behind an ad is dealt again.
const DECK_KEEPS_MS = 10 * 60 * 1000;

/**
 * From a dealt deck to play. A solo game first shows any `ad`, then a first-timer's `lesson`. A host's deck goes to the
 * server, which may answer with a `refusal`.
 */
export default function useRunUp(wish, { deal, dealtAt, isRedeal }) {
    const { progress, group } = useStores();
    const openOverHome = useOpenOverHome();
    const startGame = useStartGame();
    const { seek, refusal } = useAdmission();
    const pendingAd = useAdSlot();
    const [knowsHow, setKnowsHow] = useState(() => progress.getState().usage.localDate !== null);
    const onDone = useCallback(() => setKnowsHow(true), []);

    const isSolo = Boolean(deal) && !wish.hosting;
    const ad = isSolo && !isRedeal ? pendingAd : null;
    const lesson = isSolo && !isRedeal && !knowsHow ? { onDone } : null;
    const isReady = isSolo && !ad && !lesson;

    useEffect(() => {
        if (deal && wish.hosting) seek(group.create({ ...deal, nickname: wish.nickname }));
    }, [deal, wish, seek, group]);

    useEffect(() => {
        if (!isReady) return;
        if (Date.now() - dealtAt > DECK_KEEPS_MS) startGame(wish, { isRedeal: true });
        else openOverHome('Game', { deal });
    }, [isReady, deal, dealtAt, wish, startGame, openOverHome]);

    return { ad, lesson, refusal };
}
