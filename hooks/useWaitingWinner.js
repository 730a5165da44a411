import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import useStores from './useStores.js';

/** The game whose winner has not been scratched off, or null, and the way back to its scratch card. */
export default function useWaitingWinner() {
    const navigation = useNavigation();
    const { progress, gameLog } = useStores();

    return {
        unrevealedGame: useStore(progress, (state) => state.unrevealedGame),
        async openReveal() {
            const outcome = await gameLog.waitingOutcome();
            if (outcome) navigation.navigate('Reveal', outcome);
        },
    };
}
