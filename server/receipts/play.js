import { createPublicKey, verify } from 'node:crypto';
import { APP_ID, PRO_PRODUCT_IDS } from '../../rules/product.js';
import { hostingRefusal } from './purchase.js';

// As the signed JSON numbers it. The Billing Library's getPurchaseState() uses other numbers.
const PURCHASED = 0;

function readSignedPurchase(receipt, key) {
    try {
        const { originalJson, signature } = JSON.parse(receipt);
        // Buffer.from would take `{ "length": 2e9 }` as a request for that much memory.
        if (typeof originalJson !== 'string' || typeof signature !== 'string') return null;
        const isSigned = verify('sha1', Buffer.from(originalJson), key, Buffer.from(signature, 'base64'));
        return isSigned ? JSON.parse(originalJson) : null;
    } catch {
        return null;
    }
}

/** Checks a Play purchase, which the store signs with SHA1withRSA. The signed data holds no expiry date. */
export function createCheck({ PLAY_PUBLIC_KEY }) {
    const key = createPublicKey({ key: Buffer.from(PLAY_PUBLIC_KEY, 'base64'), format: 'der', type: 'spki' });

    return function check(receipt) {
        const purchase = readSignedPurchase(receipt, key);
        if (purchase?.packageName !== APP_ID) throw hostingRefusal('unverified');
        if (!PRO_PRODUCT_IDS.includes(purchase.productId)) throw hostingRefusal('notPro');
        if (purchase.purchaseState !== PURCHASED) throw hostingRefusal('unpaid');
        return `play:${purchase.purchaseToken}`;
    };
}
