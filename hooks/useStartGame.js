import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { NIGHT_UNLOCK_TIME } from '../constants/times.js';
import { startGate } from '../rules/access.js';
import { CATEGORY_LOOKS } from '../styles/looks.js';
import useOpenOverHome from './useOpenOverHome.js';
import useStores from './useStores.js';

/**
 * Every way into a game goes through the returned function. Its `wish` is `{ category }` for a solo game. A host's adds
 * `hosting` and `nickname`, and until it has a category it leads to the screen that asks for one. `headStart` holds what
 * Loading need not do again: a `point` that was just found, or `isRedeal` to skip the ad and the lesson.
 */
export default function useStartGame() {
    const navigation = useNavigation();
    const openOverHome = useOpenOverHome();
    const { entitlement, progress, overlay } = useStores();

    return useCallback(
        (wish, headStart) => {
            const gate = startGate(wish, {
                entitlement: entitlement.getState(),
                usage: progress.getState().usage,
                now: new Date(),
            });

            if (gate === 'locked')
                overlay.toast(`${CATEGORY_LOOKS[wish.category].name} unlocks at ${NIGHT_UNLOCK_TIME}`);
            else if (gate === 'paywall') navigation.navigate('Paywall', { wish });
            else openOverHome(wish.category ? 'Loading' : 'Host', { wish, ...headStart });
        },
        [navigation, openOverHome, entitlement, progress, overlay],
    );
}
