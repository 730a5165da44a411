import { DAY_MS, localDateOf } from './calendar.js';
import { isCategoryLocked } from './categories.js';

export const FREE_GAMES_PER_DAY = 3;
const TIER_HOLD_MS = 7 * DAY_MS;

/** The store's last answer holds for seven days. */
export function tierAt({ tier, lastVerifiedAt }, now) {
    return tier === 'pro' && now.getTime() - Date.parse(lastVerifiedAt) <= TIER_HOLD_MS ? 'pro' : 'free';
}

function gamesStartedOn(usage, now) {
    return usage.localDate === localDateOf(now) ? usage.gamesStarted : 0;
}

export function countGame(usage, now) {
    return { localDate: localDateOf(now), gamesStarted: gamesStartedOn(usage, now) + 1 };
}

export function freeGamesLeft(usage, now) {
    return Math.max(0, FREE_GAMES_PER_DAY - gamesStartedOn(usage, now));
}

/** The one gate before every game: 'open', 'locked' or 'paywall'. */
export function startGate({ category, hosting = false }, { entitlement, usage, now }) {
    if (isCategoryLocked(category, now)) return 'locked';
    if (tierAt(entitlement, now) === 'pro') return 'open';
    return hosting || freeGamesLeft(usage, now) === 0 ? 'paywall' : 'open';
}
