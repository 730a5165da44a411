import { DEV_RECEIPT } from './devReceipt.js';

const PRODUCTS = [
    { id: 'whimbout_pro_monthly', price: '$2.99', period: 'month', renews: true },
    { id: 'whimbout_pro_yearly', price: '$19.99', period: 'year', renews: true },
];

/** `Billing` with no store behind it. `controls` is a zustand store of `{ tier, store }`, as in storeControls.js. */
export default function createLocalBilling(controls) {
    // Each launch is its own subscriber, so that many tabs do not share one receipt's limit of open groups.
    const receipt = `${DEV_RECEIPT}:${Math.random()}`;
    let productId = PRODUCTS[0].id;

    function reach() {
        if (controls.getState().store === 'unreachable') throw new Error('The test store is unreachable.');
        return controls.getState();
    }

    async function getEntitlement() {
        const { tier } = reach();
        return {
            tier,
            expiresAt: null,
            ...(tier === 'pro' ? { productId, receipt } : { productId: null, receipt: null }),
        };
    }

    return {
        getEntitlement,
        restore: getEntitlement,
        getProducts: async () => reach() && PRODUCTS,

        async purchase(id) {
            const { store } = reach();
            if (store === 'declines') throw new Error('The test store declined the payment.');
            if (store === 'cancels') return null;
            productId = id;
            controls.setState({ tier: 'pro' });
            return getEntitlement();
        },
    };
}
