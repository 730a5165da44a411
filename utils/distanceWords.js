// Each function takes an entrant (gameSummary.js) and the view of its game (hooks/useGameView.js).
import { ORIGINS } from '../constants/origins.js';
import { bandOf } from '../rules/distance.js';
import { metresBetween } from '../rules/geo.js';
import { WALKABLE_M } from '../rules/mustHaves.js';
import { distanceBand } from './cardWords.js';
import { calendarDate, distanceText } from './format.js';

const WAYS = {
    walk: { withinM: WALKABLE_M, metresAMinute: 80 },
    ride: { withinM: 5000, metresAMinute: 250 },
};
/** A longer walk is worth offering as a ride too. */
export const SHORT_WALK_MINUTES = 15;
// Streets make a journey this much longer than the straight line.
const DETOUR = 1.3;

/** "650 m", or only its band where no more is known. Null when the distance was not kept. */
export function distanceTo({ card: { distanceM } }, { game: { mode, measuredFrom }, unit }) {
    if (distanceM === undefined) return null;
    if (measuredFrom === 'approximate') return distanceBand(distanceM, { unit, measuredFrom });
    return mode === 'group' ? bandOf(distanceM)[unit] : distanceText(distanceM, unit);
}

/** "650 m away", "under 1 km from the host", "650 m away on 7 Jan 2027". */
export function distanceWords(entrant, view) {
    const { measuredFrom = 'player', startedAt } = view.game;
    const distance = distanceTo(entrant, view);
    const origin = ORIGINS[measuredFrom];
    const from = origin ? `from ${origin.name}` : measuredFrom === 'player' && 'away';
    const day = view.isPast && !origin?.staysPut && `on ${calendarDate(startedAt)}`;
    return distance && [distance, from, day].filter(Boolean).join(' ');
}

/** The minutes to `walk` there and to `ride` a bike. Each is missing unless the player is known to be near enough. */
export function journeyTo({ place }, { position }) {
    const metres = position ? metresBetween(position, place) : Infinity;
    const ways = Object.entries(WAYS).filter(([, { withinM }]) => metres <= withinM);
    return Object.fromEntries(
        ways.map(([way, { metresAMinute }]) => [way, Math.max(1, Math.round((metres * DETOUR) / metresAMinute))]),
    );
}
