import { indexPoints } from './nearby.js';
import { matcherFor } from './selectors.js';
import { encloses } from './shape.js';

const ALPINE_FROM_M = 2000;
const REMOTE_BEYOND_M = 1500;
const TINY_UNDER_M = 40;

const isTicketed = matcherFor(['tourism=zoo|theme_park', 'aeroway=terminal', 'landuse=military', 'amenity=prison']);
const isCampus = matcherFor(['amenity=university|college|school|hospital']);
const isRefreshment = matcherFor(['amenity=restaurant|cafe|fast_food|bar|pub']);

export const isGrounds = (tags) => isTicketed(tags) || isCampus(tags);

/**
 * For each candidate, the clues that come from where it lies. Candidates are `{ providerId, tags, lat, lng, spanM }`,
 * and `grounds` are the `{ providerId, tags, shape }` of the areas that `isGrounds` accepted.
 */
export function surveySurroundings(candidates, grounds) {
    const candidatesAround = indexPoints(candidates);
    const refreshmentsAround = indexPoints(candidates.filter(({ tags }) => isRefreshment(tags)));

    function enclosedBy(isChosen) {
        const inside = ({ providerId, shape }) =>
            candidatesAround(shape.point, shape.spanM)
                .map((index) => candidates[index])
                .filter((candidate) => candidate.providerId !== providerId && encloses(shape, candidate))
                .filter((candidate) => candidate.spanM <= shape.spanM);
        return new Set(grounds.filter(({ tags }) => isChosen(tags)).flatMap(inside));
    }

    const behindGates = enclosedBy(isTicketed);
    const onCampus = enclosedBy(isCampus);
    return (candidate) => ({
        '@gated': behindGates.has(candidate),
        '@campus': onCampus.has(candidate),
        '@remote': !candidate.tags.amenity && refreshmentsAround(candidate, REMOTE_BEYOND_M, 1).length === 0,
        '@alpine': parseFloat(candidate.tags.ele) >= ALPINE_FROM_M,
        '@tiny': candidate.spanM > 0 && candidate.spanM < TINY_UNDER_M,
    });
}
