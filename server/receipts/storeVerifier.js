import { blameSetting } from '../settings.js';
import { hostingRefusal } from './purchase.js';

// A store's module is loaded only when its key is set, to keep the start quick.
const STORES = [
    {
        shape: /^[\w-]+\.[\w-]+\.[\w-]+$/,
        key: 'APPLE_ROOT_CERTIFICATE',
        load: () => import('./appStore.js'),
        noKey: 'noAppStoreKey',
    },
    { shape: /^\{/, key: 'PLAY_PUBLIC_KEY', load: () => import('./play.js'), noKey: 'noPlayKey' },
];

/** Gives `verifyReceipt(receipt)`, which works offline and resolves to the subscriber's stable id, or throws a Refusal. */
export async function createStoreVerifier(settings) {
    const checks = new Map();
    for (const store of STORES.filter(({ key }) => settings[key])) {
        const { createCheck } = await store.load();
        checks.set(store, await blameSetting(store.key, () => createCheck(settings)));
    }
    if (checks.size === 0) console.warn('Hosting is off until APPLE_ROOT_CERTIFICATE or PLAY_PUBLIC_KEY is set.');

    return async function verifyReceipt(text) {
        if (checks.size === 0) throw hostingRefusal('noKeys');
        const receipt = text.trim();
        const store = STORES.find(({ shape }) => shape.test(receipt));
        if (!store) throw hostingRefusal('unverified');
        if (!checks.has(store)) throw hostingRefusal(store.noKey);
        return checks.get(store)(receipt);
    };
}
