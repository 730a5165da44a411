/** A teaser's two parts. A card from another client, or from an old game, has no lead. */
export function teaserParts({ teaser, lead }) {
    return lead && teaser.startsWith(lead)
        ? { lead, hook: teaser.slice(lead.length).trim() }
        : { lead: null, hook: teaser };
}
