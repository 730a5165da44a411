import { createStore } from 'zustand/vanilla';
import createLocalBilling from '../../dev/createLocalBilling.js';
import createLocalNotifier from '../../dev/createLocalNotifier.js';
import createStores from '../../stores/createStores.js';

/** The part of AsyncStorage that the app uses, over a plain object of rows. */
export function memoryStorage(rows = {}) {
    return {
        rows,
        getItem: async (key) => rows[key] ?? null,
        setItem: async (key, text) => void (rows[key] = text),
        getAllKeys: async () => Object.keys(rows),
        multiRemove: async (keys) => keys.forEach((key) => delete rows[key]),
    };
}

export const billingWith = (tier, store = 'works') => createLocalBilling(createStore(() => ({ tier, store })));

/** The app's stores after a launch, with no screens. */
export async function launchStores(overrides) {
    const services = {
        storage: memoryStorage(),
        billing: null,
        notifier: createLocalNotifier(() => {}),
        clock: { now: () => performance.now(), onResume: () => () => {} },
        network: { isOffline: async () => false },
        newId: () => crypto.randomUUID(),
        ...overrides,
    };
    const stores = createStores(services);
    await stores.launch();
    await stores.writes.settled();
    return { ...stores, services };
}
