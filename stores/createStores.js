import { REMINDER_TIME } from '../constants/times.js';
import { logFailure } from '../utils/logger.js';
import createDealer from './dealer.js';
import createEntitlementStore from './entitlementStore.js';
import createGameLog from './gameLog.js';
import createGroupStore from './groupStore.js';
import createGuestStore from './guestStore.js';
import createHiddenStore from './hiddenStore.js';
import createHistoryStore from './historyStore.js';
import createLocator from './locator.js';
import createOverlayStore from './overlayStore.js';
import createProgressStore from './progressStore.js';
import createRecords from './records.js';
import createSettingsStore from './settingsStore.js';
import createUnsavedGames from './unsavedGames.js';
import createWriteQueue from './writeQueue.js';

export default function createStores(services) {
    const records = createRecords(services.storage);
    const writes = createWriteQueue();
    const device = { records, writes };

    const settings = createSettingsStore(device, services);
    const progress = createProgressStore(device);
    const entitlement = createEntitlementStore(device, services);
    const hidden = createHiddenStore(device);
    const unsaved = createUnsavedGames(device);
    const guest = createGuestStore(device, services);
    const persistedStores = [settings, progress, entitlement, hidden, unsaved, guest];

    const gameLog = createGameLog(device, { progress, unsaved });
    const dealer = createDealer(device, services);
    const group = createGroupStore(device, { gameLog, dealer, entitlement, guest }, services);
    const locator = createLocator(settings, services);
    // What the player chose to play in spite of. They are not asked again until the next launch.
    const acceptedShortfalls = new Set();
    let stopListening;

    /** A phone restored from a backup has the setting, but no alarm. */
    async function renewReminder() {
        const { notifier } = services;
        if (settings.getState().reminders && (await notifier.isAllowed())) await notifier.scheduleDaily(REMINDER_TIME);
    }

    return {
        writes,
        settings,
        progress,
        entitlement,
        hidden,
        gameLog,
        dealer,
        group,
        guest,
        locator,
        acceptedShortfalls,
        history: createHistoryStore(gameLog),
        overlay: createOverlayStore(),

        /** Resolves when Home can show. The store's answer about the plan is not waited for. */
        async launch() {
            await Promise.all(persistedStores.map((store) => store.load()));
            dealer.load();
            entitlement.verify();
            renewReminder().catch((error) => logFailure('Setting the reminder', error));
            stopListening = services.clock.onResume(() => {
                // A phone can keep the app alive for longer than a plan is held, or a receipt is good.
                entitlement.verify();
                writes.retry();
            });
            await Promise.all([gameLog.recover(), group.resume()]);
        },

        /** Android can remount the app while its JavaScript lives on, and two sets of stores would fight over a seat. */
        close() {
            stopListening?.();
            group.suspend();
        },

        /** Leaves the app as a fresh install. It is never retried later, when there could be new games to lose. */
        async eraseAll() {
            group.leave();
            await writes.settled();
            await records.remove(await records.names());
            writes.forget();
            persistedStores.forEach((store) => store.reset());
            dealer.load();
            locator.reset();
            acceptedShortfalls.clear();
            entitlement.verify();
            await services.notifier.cancel().catch((error) => logFailure('Cancelling the reminder', error));
        },
    };
}
