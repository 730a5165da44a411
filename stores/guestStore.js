import { v5 } from 'uuid';
import { SESSION_MS } from '../rules/group.js';
import { GUEST } from './groupRecords.js';
import createPersistedStore from './persistedStore.js';

/** What this phone keeps from one group that it joins to the next. */
export default function createGuestStore(device, { newId }) {
    const store = createPersistedStore(device, GUEST);
    const isLaunchInvite = (code) => store.getState().launchInvite?.code === code;
    const noteInvite = (code, expiresAtMs) => store.update(() => ({ launchInvite: { code, expiresAtMs } }));
    let hasLaunched = false;

    return {
        ...store,

        /** The same for every try at one code, so that they take one seat. Nothing ties it to another code's. */
        playerIdFor(code) {
            if (!store.getState().secret) store.update(({ secret }) => ({ secret: secret ?? newId() }));
            return v5(code, store.getState().secret);
        },

        /**
         * Whether to open the invite that launched the app. Android hands it over again on each start from its recent
         * apps, where it looks like a new tap. So it counts once a launch, until it is used or its group must be over.
         */
        takeLaunchInvite(code) {
            if (hasLaunched) return false;
            hasLaunched = true;
            if (!isLaunchInvite(code)) noteInvite(code, Date.now() + SESSION_MS);
            return Date.now() < store.getState().launchInvite.expiresAtMs;
        },

        noteJoined(code) {
            if (isLaunchInvite(code)) noteInvite(code, 0);
        },
    };
}
