import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useOpenOverHome from './useOpenOverHome.js';
import useStores from './useStores.js';

/** Takes a host or a guest into their group, once the server has let them in. `refusal` is its reason not to. */
export default function useAdmission() {
    const navigation = useNavigation();
    const openOverHome = useOpenOverHome();
    const { group } = useStores();
    const [state, setState] = useState({ isWaiting: false, refusal: null });

    const seek = useCallback(
        async (request, typedCode) => {
            setState({ isWaiting: true, refusal: null });
            try {
                const admission = await request;
                if (!navigation.isFocused()) return group.giveUp(admission);
                group.enter(admission);
                openOverHome('Group');
            } catch (error) {
                if (error.status) return setState({ isWaiting: false, refusal: error.message });
                if (!navigation.isFocused()) return;
                group.reportUnreachable(typedCode);
                navigation.popToTop();
            }
        },
        [navigation, openOverHome, group],
    );

    return { ...state, seek, clearRefusal: () => setState((before) => ({ ...before, refusal: null })) };
}
