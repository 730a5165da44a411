import { Refusal } from '../refusal.js';

const REASONS = {
    noKeys: 'Hosting is unavailable, because this server has no store keys to check subscriptions with.',
    noAppStoreKey: 'Hosting is unavailable, because this server has no key to check App Store subscriptions with.',
    noPlayKey: 'Hosting is unavailable, because this server has no key to check Google Play subscriptions with.',
    unverified: 'Your subscription could not be verified. Restore purchases, then try again.',
    sandbox: 'This server does not accept App Store test purchases.',
    notPro: 'Hosting needs Whimbout Pro.',
    expired: 'Your subscription has expired.',
    revoked: 'Your subscription was refunded or revoked.',
    replaced: 'Your plan has changed. Restore purchases, then try again.',
    unpaid: 'Your subscription payment is pending or was cancelled.',
};

export function hostingRefusal(reason) {
    return new Refusal('forbidden', REASONS[reason]);
}
