import { useCallback } from 'react';
import useServices from './useServices.js';
import useStores from './useStores.js';

export default function useHaptics() {
    const { haptics } = useServices();
    const { settings } = useStores();

    return useCallback(
        (pattern) => {
            if (settings.getState().haptics) haptics.play(pattern);
        },
        [haptics, settings],
    );
}
