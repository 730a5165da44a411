import { useCallback, useState } from 'react';
import useIsPro from './useIsPro.js';
import useServices from './useServices.js';

/** The props of an `AdBreak` while a free player has an ad still to see, and null otherwise. */
export default function useAdSlot() {
    const { AdSlot } = useServices();
    const isPro = useIsPro();
    const [isDone, setDone] = useState(false);
    const onDone = useCallback(() => setDone(true), []);

    return AdSlot && !isPro && !isDone ? { AdSlot, onDone } : null;
}
