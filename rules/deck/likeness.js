import { chanceOfMeeting } from '../bracket.js';
import { familyOf, kindOf } from '../kinds.js';
import { hasOutlook } from '../openAir.js';

// The ways in which two places can be alike. Each chosen card multiplies the chance of those like it by the `echo`, and
// `dulls` is how far it spoils a matchup.
export const WAYS = {
    family: { echo: 0.02, dulls: 1 },
    // What lies in them tells parks apart.
    park: { echo: 0.15, dulls: 0.7 },
    outlook: { echo: 0.6, dulls: 0.5 },
    artwork: { echo: 0.3, dulls: 0.5 },
    shop: { echo: 0.1, dulls: 0 },
    show: { echo: 0.03, dulls: 0 },
    fame: { echo: 0.85, dulls: 0 },
};
const DULLING = Object.keys(WAYS).filter((way) => WAYS[way].dulls > 0);

/** Two places are alike in a way when they have the same value for it, and that is not false. */
export function likenessOf(place) {
    const { id, isShop, needsTicket, isArtwork } = kindOf(place);
    return {
        family: id !== 'park' && familyOf(place),
        park: id === 'park',
        outlook: hasOutlook(place) || ['viewpoint', 'bridge', 'pier'].includes(id),
        artwork: isArtwork,
        shop: isShop,
        show: needsTicket,
        fame: place.notable ? 'known' : 'obscure',
    };
}

const dullnessOf = (a, b) => WAYS[DULLING.find((way) => a[way] && a[way] === b[way])]?.dulls ?? 0;

/** How many dull matchups each card can expect, given their likenesses by seed. */
export function dullMatchupsOf(likenesses) {
    return likenesses.map((one, at) =>
        likenesses.reduce((sum, other, otherAt) => {
            const dullness = otherAt === at ? 0 : dullnessOf(one, other);
            return dullness > 0 ? sum + dullness * chanceOfMeeting(at + 1, otherAt + 1) : sum;
        }, 0),
    );
}
