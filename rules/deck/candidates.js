import { MINUTE_MS } from '../calendar.js';
import { metresBetween } from '../geo.js';
import { isHidden } from '../hiding.js';
import { closesAt, isDealable, openStatus } from '../hours.js';
import { isUnlit } from '../openAir.js';
import { recall } from '../memory.js';
import { momentAt } from '../moment.js';
import { hasAll, reachOf } from '../mustHaves.js';
import { nearness, timeWellSpent } from '../suitability/journey.js';
import { meritOf } from '../suitability/merit.js';
import { isLastResort, timeliness } from '../suitability/timeliness.js';
import { isUsuallyShutFor } from '../usualHours.js';
import { groupByChain } from './chains.js';

// Most kitchens will do for a meal, but an outing has to repay the effort.
const CONTENDS_FROM = { meal: 1 / 5, outing: 1 / 3 };

/**
 * The places of a pool that may be dealt, each with its score in two parts: `nearness`, and `appeal` for the rest.
 * A chain is one candidate, which stands for its nearest branch that is likely to be open, and rests if any branch does.
 */
export function candidatesIn(places, { origin, category, nowMs, mustHaves, hiddenIds, memory }) {
    if (places.length === 0) return [];
    const moment = momentAt({ ...places[0], ...origin }, nowMs);
    const year = new Date(nowMs).getUTCFullYear();
    const restOf = recall(memory, nowMs);

    function judge(place) {
        const status = openStatus(place, nowMs);
        const distanceM = Math.round(metresBetween(origin, place));
        const isWanted = hasAll(place, mustHaves) && distanceM <= reachOf(mustHaves);
        if (!isDealable(status) || !isWanted || isHidden(place, hiddenIds)) return [];
        const minutesLeft = ((closesAt(place, nowMs) ?? Infinity) - nowMs) / MINUTE_MS;
        const isKnownOpen = status === 'open';
        const appeal =
            meritOf(place, category, year) *
            timeliness(place, category, moment, isKnownOpen) *
            timeWellSpent(place, moment, { distanceM, minutesLeft });
        if (appeal === 0) return [];
        return {
            place,
            distanceM,
            appeal,
            nearness: nearness(distanceM, category),
            usuallyShut: !isKnownOpen && isUsuallyShutFor(place, category, moment),
            unlit: isUnlit(place, moment),
            isLastResort: isLastResort(place, category, moment, { isKnownOpen, distanceM, appeal }),
        };
    }

    return groupByChain(places).flatMap((branches) => {
        const [best] = branches
            .flatMap(judge)
            .sort((a, b) => a.usuallyShut - b.usuallyShut || a.distanceM - b.distanceM);
        return best ? { ...best, ...restOf(branches) } : [];
    });
}

export const worthDealing = (candidates) => candidates.filter((candidate) => !candidate.isLastResort);

export const isResting = ({ wonAt, dealtAt }) => wonAt > 0 || dealtAt > 0;

/** A place with a small share of the appeal that the `needed` best all have is not in the running, however near. */
export function contendersAmong(candidates, { needed, category }, appealOf = ({ appeal }) => appeal) {
    const appeals = candidates.map(appealOf);
    const share = CONTENDS_FROM[category === 'feed_me' ? 'meal' : 'outing'];
    const bar = Float64Array.from(appeals).sort()[Math.max(0, appeals.length - needed)] * share;
    return candidates.filter((_candidate, at) => appeals[at] >= bar);
}
