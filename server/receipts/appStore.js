import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { trustedChain, wasValidAt } from './appStoreChain.js';
import { APP_ID, PRO_PRODUCT_IDS } from '../../rules/product.js';
import { hostingRefusal } from './purchase.js';

async function readSignedTransaction(receipt, root) {
    try {
        const chain = trustedChain(decodeProtectedHeader(receipt).x5c, root);
        const { payload } = await jwtVerify(receipt, chain[0].publicKey, { algorithms: ['ES256'] });
        // Judged at signing, because a yearly subscription can outlive the certificate that signed it.
        return wasValidAt(chain, payload.signedDate) ? payload : null;
    } catch {
        return null;
    }
}

/** Checks a StoreKit 2 signed transaction. */
export async function createCheck({ APPLE_ROOT_CERTIFICATE, APPLE_ALLOW_SANDBOX }) {
    const root = new X509Certificate(await readFile(APPLE_ROOT_CERTIFICATE));
    const environments = APPLE_ALLOW_SANDBOX ? ['Production', 'Sandbox'] : ['Production'];

    return async function check(receipt) {
        const transaction = await readSignedTransaction(receipt, root);
        if (transaction?.bundleId !== APP_ID) throw hostingRefusal('unverified');
        if (!environments.includes(transaction.environment)) throw hostingRefusal('sandbox');
        if (!PRO_PRODUCT_IDS.includes(transaction.productId)) throw hostingRefusal('notPro');
        if (transaction.revocationDate) throw hostingRefusal('revoked');
        if (transaction.isUpgraded) throw hostingRefusal('replaced');
        if ((transaction.expiresDate ?? 0) <= Date.now()) throw hostingRefusal('expired');
        // The same across renewals, and however often the transaction is signed again.
        return `apple:${transaction.originalTransactionId}`;
    };
}
