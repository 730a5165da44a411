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

/** What `surveySurroundings` needs to know of a candidate for a place. */
export function siteOf(tags, { point, spanM }) {
    return {
        lat: point.lat,
        lng: point.lng,
        spanM,
        elevationM: parseFloat(tags.ele),
        isRefreshment: isRefreshment(tags),
    };
}

/** A function from a site to the clues that come from where it lies. `grounds` yields `{ tags, shape }`. */
export function surveySurroundings(sites, grounds) {
    const sitesAround = indexPoints(sites);
    const refreshmentsAround = indexPoints(sites.filter((site) => site.isRefreshment));
    const isLivedIn = (site) =>
        site.isRefreshment ||
        refreshmentsAround(site, LIVED_IN.radiusM, LIVED_IN.refreshments).length === LIVED_IN.refreshments;

    const behindGates = new Set();
    const onCampus = new Set();
    for (const { tags, shape } of grounds) {
        const enclosed = isTicketed(tags) ? behindGates : onCampus;
        for (const site of sitesAround(shape.point, shape.spanM).map((index) => sites[index])) {
            // A zoo is not inside itself.
            if (site.spanM < shape.spanM && encloses(shape, site)) enclosed.add(site);
        }
    }

    return (site) => ({
        '@gated': behindGates.has(site),
        '@campus': onCampus.has(site),
        '@remote': !isLivedIn(site),
        '@highland': site.elevationM >= HIGHLAND_FROM_M,
        '@alpine': site.elevationM >= ALPINE_FROM_M,
        '@tiny': site.spanM > 0 && site.spanM < TINY_UNDER_M,
        '@large': site.spanM >= LARGE_FROM_M,
        '@vast': site.spanM >= VAST_FROM_M,
    });
}
