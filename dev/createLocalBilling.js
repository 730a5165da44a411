import { PRO_PRODUCT_IDS } from '../rules/product.js';
import { DEV_RECEIPT } from './devReceipt.js';

const [MONTHLY, YEARLY] = PRO_PRODUCT_IDS;
const PRODUCTS = [
    { id: MONTHLY, price: '$2.99', period: 'month', renews: true },
    { id: YEARLY, price: '$19.99', period: 'year', renews: true },
];

/** `Billing` with no store behind it. `controls` is a zustand store of what is in storeControls.js. */
export default function createLocalBilling(controls) {
    // Each launch is its own subscriber, so that many tabs do not share one receipt's limit of open groups.
    const receipt = `${DEV_RECEIPT}:${Math.random()}`;

    async function reach() {
        if (controls.getState().store === 'silent') await new Promise(() => {});
        if (controls.getState().store === 'unreachable') throw new Error('The test store is unreachable.');
        return controls.getState();
    }

    async function getEntitlement() {
        const { tier, productId = MONTHLY } = await reach();
        return {
            tier,
            expiresAt: null,
            ...(tier === 'pro' ? { productId, receipt } : { productId: null, receipt: null }),
        };
    }

    return {
        getEntitlement,
        restore: getEntitlement,
        getProducts: async () => (await reach()) && PRODUCTS,

        async purchase(id) {
            const { store } = await reach();
            if (store === 'declines') throw new Error('The test store declined the payment.');
            if (store === 'cancels') return null;
            if (store !== 'defers') controls.setState({ tier: 'pro', productId: id });
            return getEntitlement();
        },
    };
}
