import { logFailure } from '../utils/logger.js';
import createDealer from './dealer.js';
import createEntitlementStore from './entitlementStore.js';
import createGameLog from './gameLog.js';
import createGroupStore from './groupStore.js';
import createHistoryStore from './historyStore.js';
import createOverlayStore from './overlayStore.js';
import createProgressStore from './progressStore.js';
import createRecords from './records.js';
import createSavesStore from './savesStore.js';
import createSettingsStore from './settingsStore.js';

export default function createStores(services) {
    const records = createRecords(services.storage);
    const saves = createSavesStore();
    const device = { records, saves };

    const settings = createSettingsStore(device, services);
    const progress = createProgressStore(device);
    const entitlement = createEntitlementStore(device, services);
    const savedStores = [settings, progress, entitlement];

    const gameLog = createGameLog(device, progress);
    const dealer = createDealer(device, services);
    const group = createGroupStore(device, { gameLog, dealer, entitlement }, services);
    let stopVerifying;

    return {
        saves,
        settings,
        progress,
        entitlement,
        gameLog,
        dealer,
        group,
        history: createHistoryStore(device),
        overlay: createOverlayStore(),

        /** Resolves when Home can show. The store's answer about the plan is not waited for. */
        async launch() {
            await Promise.all(savedStores.map((store) => store.load()));
            entitlement.verify();
            // A phone can keep the app alive for longer than a plan is held, or a receipt is good.
            stopVerifying = services.clock.onResume(entitlement.verify);
            await Promise.all([gameLog.recover(), group.resume()]);
        },

        /** Android can remount the app while its JavaScript lives on, and two sets of stores would fight over a seat. */
        close() {
            stopVerifying?.();
            group.suspend();
        },

        /** Leaves the app as a fresh install. It is never retried later, when there could be new games to lose. */
        async eraseAll() {
            await saves.settled();
            await records.remove(await records.names());
            saves.forget();
            saves.dismiss();
            savedStores.forEach((store) => store.reset());
            entitlement.verify();
            await services.notifier.cancel().catch((error) => logFailure('Cancelling the reminder', error));
        },
    };
}
