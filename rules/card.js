const SEPARATOR = ', ';

export const teaserOf = (lead, hook) => lead + SEPARATOR + hook;

/** A teaser's two parts. A card from another client, or from an old game, has no lead. */
export function teaserParts({ teaser, lead }) {
    if (!lead || !teaser.startsWith(lead)) return { lead: null, hook: teaser };
    return { lead, hook: teaser.slice(lead.length).replace(/^[,\s]+/, '') };
}
