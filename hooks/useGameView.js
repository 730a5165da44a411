import { useStore } from 'zustand';
import { HOUR_MS } from '../rules/calendar.js';
import { idsOf } from '../rules/hiding.js';
import useNow from './useNow.js';
import useSettings from './useSettings.js';
import useStores from './useStores.js';

/**
 * A finished game as it is looked at now. It `isPast` once the player may have moved on since, and then their
 * `position` is null, as it is whenever the distances did not run from it.
 */
export default function useGameView({ game, position, isFromHistory = false }) {
    const { unit } = useSettings();
    const { places } = useStore(useStores().hidden);
    const nowMs = useNow().ms;
    const isFromPlayer = (game.measuredFrom ?? 'player') === 'player';
    const isPast = isFromHistory || (isFromPlayer && !position) || nowMs - Date.parse(game.endedAt) > HOUR_MS;

    return {
        game,
        unit,
        nowMs,
        isPast,
        position: isFromPlayer && !isPast ? position : null,
        hiddenIds: places.flatMap(idsOf),
    };
}
