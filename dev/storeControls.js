import { createStore } from 'zustand/vanilla';

const TIER_KEY = 'dev-store-tier';

const options = { tier: ['free', 'pro'], store: ['works', 'unreachable', 'cancels', 'declines'] };

// In a browser, a test purchase outlives a reload as a real one would.
const controls = createStore(() => ({ tier: globalThis.sessionStorage?.getItem(TIER_KEY) ?? 'free', store: 'works' }));
controls.subscribe(({ tier }) => globalThis.sessionStorage?.setItem(TIER_KEY, tier));

/** What the local `Billing` holds for this player, and how it behaves. */
export default { ...controls, options };
