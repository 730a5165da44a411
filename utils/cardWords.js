import { ORIGINS } from '../constants/origins.js';
import { bandOf } from '../rules/distance.js';

export function distanceBand(metres, { unit, measuredFrom }) {
    const band = bandOf(metres);
    if (measuredFrom === 'approximate') return band.fine ? 'in the area' : `roughly ${band[unit]}`;
    return measuredFrom in ORIGINS ? `${band[unit]} from ${ORIGINS[measuredFrom].shortName}` : band[unit];
}

/** `measure` is `{ unit, measuredFrom }`. */
export function cardChips({ distanceM, priceBand, usuallyShut, unlit }, measure) {
    return [
        { label: distanceBand(distanceM, measure) },
        priceBand && { label: priceBand === 'free' ? 'Free' : priceBand },
        (usuallyShut || unlit) && { label: usuallyShut ? 'Usually shut now' : 'May be unlit', isWarning: true },
    ].filter(Boolean);
}

export function spokenCard(card, measure) {
    return [card.teaser, ...cardChips(card, measure).map(({ label }) => label)].join('. ');
}
