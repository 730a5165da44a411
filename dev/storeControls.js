import { createStore } from 'zustand/vanilla';

const PURCHASE_KEY = 'dev-store-purchase';

const options = { tier: ['free', 'pro'], store: ['works', 'unreachable', 'silent', 'cancels', 'declines', 'defers'] };

// In a browser, a test purchase outlives the tab as a real one would.
const purchase = JSON.parse(globalThis.localStorage?.getItem(PURCHASE_KEY) ?? '{}');
const controls = createStore(() => ({ tier: 'free', store: 'works', ...purchase }));
controls.subscribe(({ tier, productId }) =>
    globalThis.localStorage?.setItem(PURCHASE_KEY, JSON.stringify({ tier, productId })),
);

/** What the local `Billing` holds for this player, and how it behaves. */
export default { ...controls, options };
