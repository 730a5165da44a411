import * as Location from 'expo-location';
import { logFailure } from '../utils/logger.js';
import { within } from '../utils/time.js';

const KNOWN_WAIT_MS = 700;
const FIX_WAIT_MS = 4000;
const COLD_FIX_WAIT_MS = 2 * 60 * 1000;
const RECENT_MS = 30 * 60 * 1000;

// A position this young is as good as a new one, so a new one gets only a moment to arrive.
const FRESH_MS = 2 * 60 * 1000;
const FIX_WAIT_WHEN_FRESH_MS = 150;

// The finest distance that a card claims.
const PRECISE_WITHIN_M = 500;

// Left to itself, Android's offer of better accuracy would stay on top of a game that has already begun.
const QUICK = { accuracy: Location.Accuracy.Balanced, maximumAge: 0, mayShowUserSettingsDialog: false };
// Only this level is sure to wake the GPS.
const THOROUGH = { ...QUICK, accuracy: Location.Accuracy.High };

const isCoarse = ({ ios, android }) => ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
const isRough = ({ coords }) => coords.accuracy > PRECISE_WITHIN_M;

/** Android's dialog, which switches location on and lets it use Wi-Fi. It rejects when the player declines. */
const offerBetterAccuracy = (asksFor) => asksFor && Location.enableNetworkProviderAsync().catch(() => {});

async function isSwitchedOn(asksFor) {
    if (await Location.hasServicesEnabledAsync()) return true;
    await offerBetterAccuracy(asksFor);
    return Location.hasServicesEnabledAsync();
}

// Android reports an expired "Only this time" as denied, and only asking tells the two apart.
async function getPermission(asksFor) {
    const held = await Location.getForegroundPermissionsAsync();
    const isEnough = held.status === 'granted' && asksFor !== 'precision';
    return isEnough || !asksFor ? held : Location.requestForegroundPermissionsAsync();
}

function toReading(position, permission, asksFor) {
    return {
        point: { lat: position.coords.latitude, lng: position.coords.longitude },
        isApproximate: isCoarse(permission) || isRough(position),
        // iOS never prompts twice. Android may, but does not say whether it will, so it gets one try.
        isPrecisionBlocked: isCoarse(permission) && !(permission.android && asksFor === 'access'),
    };
}

function toFailure(error) {
    logFailure('Location', error);
    return { problem: 'no-fix', error };
}

/** A single request gives up before a cold GPS is ready, so a watch stays open beside it. */
async function awaitColdFix(fix, signal) {
    let watch;
    const arrival = new Promise((resolve, reject) => {
        watch = Location.watchPositionAsync(THOROUGH, resolve, reject).catch(reject);
        fix.then((position) => position && resolve(position));
        signal.addEventListener('abort', () => resolve(null));
    });
    return within(COLD_FIX_WAIT_MS, arrival).finally(async () => (await watch)?.remove());
}

async function locate(asksFor, signal) {
    if (!(await isSwitchedOn(asksFor))) return { problem: 'off' };

    const permission = await getPermission(asksFor);
    if (permission.status !== 'granted') return { problem: permission.canAskAgain ? 'denied' : 'blocked' };

    const known = await within(KNOWN_WAIT_MS, Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }));
    if (!known) await offerBetterAccuracy(asksFor);

    const isAsGood = known && Date.now() - known.timestamp < FRESH_MS && (isCoarse(permission) || !isRough(known));
    const fix = Location.getCurrentPositionAsync(asksFor === 'precision' ? THOROUGH : QUICK).catch((error) =>
        logFailure('Position', error),
    );
    const read = (position) => (position ? toReading(position, permission, asksFor) : { problem: 'no-fix' });

    const position = (await within(isAsGood ? FIX_WAIT_WHEN_FRESH_MS : FIX_WAIT_MS, fix)) ?? known;
    if (position || signal.aborted) return read(position);
    return { problem: 'slow', later: awaitColdFix(fix, signal).then(read, toFailure) };
}

export default {
    /**
     * `asksFor` is what the player may be prompted for: 'access', 'precision' as well, or null for nothing.
     * Resolves to a reading: `{ point, isApproximate, isPrecisionBlocked }`, or a `problem` of 'off', 'denied', 'blocked',
     * 'no-fix' or 'slow'. After 'slow' it listens until `signal` aborts, and `later` resolves to the next reading.
     */
    locate: (asksFor, signal) => locate(asksFor, signal).catch(toFailure),
};
