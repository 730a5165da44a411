import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a step of a game with only Home beneath it, so that Back never returns to an earlier step. */
export default function useOpenOverHome() {
    const navigation = useNavigation();

    return useCallback(
        (name, params) => navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name, params }] }),
        [navigation],
    );
}
