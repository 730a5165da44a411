import { indexPoints } from './nearby.js';
import { matcherFor } from './selectors.js';
import { encloses } from './shape.js';

const HIGHLAND_FROM_M = 1000;
const ALPINE_FROM_M = 2000;
const TINY_UNDER_M = 40;
const LARGE_FROM_M = 600;
const VAST_FROM_M = 25000;

// A mountain hut does not make a valley lived in, but a handful of cafés does.
const LIVED_IN = { radiusM: 1500, refreshments: 5 };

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
    const isLivedIn = (point) =>
        refreshmentsAround(point, LIVED_IN.radiusM, LIVED_IN.refreshments).length === LIVED_IN.refreshments;
    return (candidate) => ({
        '@gated': behindGates.has(candidate),
        '@campus': onCampus.has(candidate),
        '@remote': !isRefreshment(candidate.tags) && !isLivedIn(candidate),
        '@highland': parseFloat(candidate.tags.ele) >= HIGHLAND_FROM_M,
        '@alpine': parseFloat(candidate.tags.ele) >= ALPINE_FROM_M,
        '@tiny': candidate.spanM > 0 && candidate.spanM < TINY_UNDER_M,
        '@large': candidate.spanM >= LARGE_FROM_M,
        '@vast': candidate.spanM >= VAST_FROM_M,
    });
}
