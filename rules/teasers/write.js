import { pickWeighted } from '../deck/draw.js';
import { CATEGORY_FALLBACKS, LAST_RESORTS } from './fallbacks.js';
import { hidesNameOf } from './nameRule.js';

/** One teaser for each of a deck's places, in order, and no two equal. */
export function writeTeasers({ places, category, random }) {
    const written = [];
    for (const place of places) {
        const hidesName = hidesNameOf(place);
        const usable = [CATEGORY_FALLBACKS[category], LAST_RESORTS]
            .map((lines) => lines.filter((line) => hidesName(line) && !written.includes(line)))
            .find((lines) => lines.length > 0);
        written.push(pickWeighted(usable, () => 1, random));
    }
    return written;
}
