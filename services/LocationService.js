import * as Location from 'expo-location';
import { logFailure } from '../utils/logger.js';
import { within } from '../utils/time.js';

const KNOWN_WAIT_MS = 700;
const FIX_WAIT_MS = 4000;
const RECENT_MS = 30 * 60 * 1000;

// A position this young is as good as a new one, so a new one gets only a moment to arrive.
const FRESH_MS = 2 * 60 * 1000;
const FIX_WAIT_WHEN_FRESH_MS = 150;

// Android's offer of better accuracy would stay on top of a game that began from the last known position.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 0, mayShowUserSettingsDialog: false };

async function findPosition() {
    const fix = Location.getCurrentPositionAsync(FIX_OPTIONS).catch((error) => logFailure('Position', error));
    const known = await within(KNOWN_WAIT_MS, Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }));
    const isFresh = known && Date.now() - known.timestamp < FRESH_MS;
    return (await within(isFresh ? FIX_WAIT_WHEN_FRESH_MS : FIX_WAIT_MS, fix)) ?? known;
}

async function locate(getPermission) {
    try {
        if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };

        const { status, canAskAgain } = await getPermission();
        if (status === 'undetermined') return { problem: 'unasked' };
        if (status === 'denied') return { problem: canAskAgain ? 'denied' : 'blocked' };

        const position = await findPosition();
        if (position) return { point: { lat: position.coords.latitude, lng: position.coords.longitude } };
    } catch (error) {
        logFailure('Location', error);
    }
    return { problem: 'no-fix' };
}

/** Both resolve to `{ point }`, or to `{ problem }`: 'off', 'unasked', 'denied', 'blocked' or 'no-fix'. */
export default {
    locate: () => locate(Location.getForegroundPermissionsAsync),
    askAndLocate: () => locate(Location.requestForegroundPermissionsAsync),
};
