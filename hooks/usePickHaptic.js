import { useEffect } from 'react';
import useHaptics from './useHaptics.js';

/** Answers each new `lastPick` of a store at once, without waiting for the screen to draw. */
export default function usePickHaptic(store) {
    const feel = useHaptics();

    useEffect(
        () =>
            store.subscribe(({ lastPick }, before) => {
                if (lastPick && lastPick !== before.lastPick) feel(lastPick.reaction ?? 'pick');
            }),
        [store, feel],
    );
}
