// Who may start a game. `now` is a phone time (calendar.js).
import { DAY_MS } from './calendar.js';
import { isCategoryLocked } from './categories.js';

export const FREE_GAMES_PER_DAY = 3;
export const TIER_HOLD_DAYS = 7;

/** How long the store's last answer has been held. Only time that runs forward counts, so a clock set back undoes none. */
export function holdAt({ lastVerifiedAt, hold }, now) {
    const { heldMs, asOf } = hold ?? { heldMs: 0, asOf: Date.parse(lastVerifiedAt) };
    return { heldMs: heldMs + Math.max(0, now.ms - asOf), asOf: now.ms };
}

export function tierAt(entitlement, now) {
    return entitlement.tier === 'pro' && holdAt(entitlement, now).heldMs <= TIER_HOLD_DAYS * DAY_MS ? 'pro' : 'free';
}

function gamesStartedOn(usage, now) {
    return usage.localDate === now.date ? usage.gamesStarted : 0;
}

export function countGame(usage, now) {
    return { localDate: now.date, gamesStarted: gamesStartedOn(usage, now) + 1 };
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
