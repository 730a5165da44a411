import { Refusal } from '../server/refusal.js';

export const DEV_RECEIPT = 'dev-pro';

/** Accepts `dev-pro`. Each `dev-pro:NAME` is one more subscriber, with an allowance of open groups of its own. */
export function verifyDevReceipt(receipt) {
    if (receipt.split(':')[0] !== DEV_RECEIPT) throw new Refusal('forbidden', 'Hosting needs Whimbout Pro.');
    return receipt;
}
