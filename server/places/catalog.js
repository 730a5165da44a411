import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MIN_DECK_SIZE } from '../../rules/bracket.js';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { WIDEST_RADIUS_M } from '../../rules/search.js';
import { memoize } from '../memoize.js';
import { answerJson } from './answerJson.js';
import { hideDoubles } from './doubles.js';
import { PLACE_FILE_EXTENSION, readPlaceFile, regionOf } from './placeFile.js';
import { drawVaried } from './sample.js';
import { circleAround } from './sphere.js';
import { readStarterRecords } from './starter.js';

// A city settles a count within its first few streets, so the widest search is made only where places are sparse.
const COUNTING_RADII_M = [300, 3000, WIDEST_RADIUS_M];
const CACHED_TOWNS = 20000;

/** Newest first, since the newest import of a place is the one to serve. */
function placeFilesIn(directory) {
    return (existsSync(directory) ? readdirSync(directory) : [])
        .filter((name) => name.endsWith(PLACE_FILE_EXTENSION))
        .map((name) => join(directory, name))
        .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);
}

/** Every imported region in `placesDir`, which may be missing or empty, and the starter set. */
export async function loadPlaces(placesDir) {
    const imported = await Promise.all(placeFilesIn(placesDir).map(readPlaceFile));
    const starter = regionOf(readStarterRecords());
    hideDoubles(imported, starter);
    const regions = [...imported, starter];

    function groupsWithin(circle, category) {
        const groups = [];
        for (const region of regions) groups.push(...region.groupsWithin(circle, category));
        return groups;
    }

    /** The body of GET /places, as bytes. */
    function answer({ lat, lng, radius, category }, nowMs, random) {
        const groups = groupsWithin(circleAround({ lat, lng }, radius), category);
        return answerJson(drawVaried(groups, nowMs, random), nowMs);
    }

    /** Whether a circle holds `count` places of a category. A chain counts once, as it does in a deck. */
    function holds(count, circle, category) {
        const chains = new Set();
        let independents = 0;
        return groupsWithin(circle, category).some(({ source, slots }) =>
            slots.some((slot) => {
                if (source.chainAt(slot)) chains.add(source.chainAt(slot));
                else independents += 1;
                return independents + chains.size >= count;
            }),
        );
    }

    function someCategoryHas(count, point) {
        return COUNTING_RADII_M.some((radius) => {
            const circle = circleAround(point, radius);
            return CATEGORY_IDS.some((category) => holds(count, circle, category));
        });
    }

    return {
        answer,
        /** Whether a category has enough for a game within a radius, hours aside. */
        hasDeck: (point, radius, category) => holds(MIN_DECK_SIZE, circleAround(point, radius), category),
        /** Whether the widest search from here finds any place at all. */
        hasPlacesNear: (point) => someCategoryHas(1, point),
        /** Whether it finds enough for a game in some category, hours aside. */
        isCovered: memoize(
            CACHED_TOWNS,
            (point) => someCategoryHas(MIN_DECK_SIZE, point),
            ({ lat, lng }) => `${lat} ${lng}`,
        ),
        /** Every served place of a category, with its stored fields. */
        *walk(category) {
            for (const region of regions) yield* region.walk(category);
        },
    };
}
