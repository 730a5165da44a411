import { useMemo } from 'react';
import { Linking, Platform } from 'react-native';
import { cleanCode } from '../rules/group.js';
import { isInGroup } from '../stores/groupStore.js';
import useStores from './useStores.js';

/** The navigator's `linking`: an invite opens Join, unless the player is in that group already. */
export default function useInviteLinks() {
    const { group, guest } = useStores();

    return useMemo(
        () => ({
            enabled: Platform.OS !== 'web',
            prefixes: ['whimbout://'],
            config: { initialRouteName: 'Home', screens: { Join: 'join/:code' } },
            filter: (url) => !isInGroup(group.getState()) || group.getState().seat.code !== cleanCode(url),
            async getInitialURL() {
                const url = await Linking.getInitialURL();
                return url && guest.takeLaunchInvite(cleanCode(url)) ? url : null;
            },
        }),
        [group, guest],
    );
}
