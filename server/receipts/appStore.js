import { readFile } from 'node:fs/promises';
import { APP_ID, hostingRefusal, PRO_PRODUCT_IDS } from './purchase.js';

/** Checks a StoreKit 2 signed transaction. Apple's library checks the chain, its marker OIDs, the app and the signature. */
export async function createAppStoreCheck({ APPLE_ROOT_CERTIFICATE, APPLE_APP_ID, APPLE_ALLOW_SANDBOX }) {
    // The library is slow to load, so an instance with no App Store key never loads it.
    const { Environment, SignedDataVerifier, VerificationStatus } = await import('@apple/app-store-server-library');
    const roots = [await readFile(APPLE_ROOT_CERTIFICATE)];
    const onlineChecks = false;
    const [production, sandbox] = [Environment.PRODUCTION, Environment.SANDBOX].map(
        (environment) => new SignedDataVerifier(roots, onlineChecks, environment, APP_ID, APPLE_APP_ID),
    );

    function decode(receipt) {
        return production.verifyAndDecodeTransaction(receipt).catch((error) => {
            if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) throw error;
            return sandbox.verifyAndDecodeTransaction(receipt);
        });
    }

    return async function check(receipt) {
        const transaction = await decode(receipt).catch(() => null);
        if (!transaction) throw hostingRefusal('unverified');
        if (transaction.environment === Environment.SANDBOX && !APPLE_ALLOW_SANDBOX) throw hostingRefusal('sandbox');
        if (!PRO_PRODUCT_IDS.includes(transaction.productId)) throw hostingRefusal('notPro');
        if (transaction.revocationDate) throw hostingRefusal('revoked');
        if (transaction.isUpgraded) throw hostingRefusal('replaced');
        if ((transaction.expiresDate ?? 0) <= Date.now()) throw hostingRefusal('expired');
        // The same across renewals, and however often the transaction is signed again.
        return `apple:${transaction.originalTransactionId}`;
    };
}
