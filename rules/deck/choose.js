import { kindOf } from '../kinds.js';
import { varietyOf } from '../suitability.js';
import { isWorthLeading, roughMeaningOf, subjectOf } from '../teasers/leads.js';
import { TRAIT_FACTS } from '../traits.js';
import { contendersAmong, isResting } from './candidates.js';
import { pickWeighted } from './draw.js';

const MAX_OF_A_VARIETY = 2;
// The longest rested keep this share of their appeal, the next longest this share of that, and so on.
const RESTING = 0.004;

const canLead = (trait) => TRAIT_FACTS.has(trait) && isWorthLeading(TRAIT_FACTS.get(trait));

// Each chosen card that is like a candidate in one of these ways multiplies the candidate's chance by this much.
const ECHOES = { meaning: 0.004, angle: 0.05, picture: 0.6, fame: 0.85, shop: 0.03, show: 0.03, artwork: 0.3 };

function likenessOf(place) {
    const { isShop, needsTicket, isArtwork } = kindOf(place);
    const meaning = roughMeaningOf(place);
    return {
        meaning,
        angle: `${meaning} ${place.types.find(canLead)}`,
        picture: subjectOf(place).emoji[0],
        fame: place.notable ? 'known' : 'obscure',
        shop: isShop,
        show: needsTicket,
        artwork: isArtwork,
    };
}

function entriesOf(candidates) {
    const restingSince = ({ wonAt, dealtAt }) => wonAt || dealtAt;
    const queue = [...new Set(candidates.filter(isResting).map(restingSince))].sort((a, b) => a - b);
    return candidates.map((candidate) => ({
        candidate,
        appeal: candidate.appeal * RESTING ** (queue.indexOf(restingSince(candidate)) + 1),
        variety: varietyOf(candidate.place),
        likeness: likenessOf(candidate.place),
        pull: candidate.nearness,
        sameVariety: 0,
    }));
}

function dampenEchoes(entries, pick) {
    for (const entry of entries) {
        if (entry.variety === pick.variety) entry.sameVariety += 1;
        for (const way in ECHOES) {
            if (pick.likeness[way] && entry.likeness[way] === pick.likeness[way]) entry.pull *= ECHOES[way];
        }
    }
}

function drawOne(left, random) {
    const contenders = contendersAmong(left);
    const varied = contenders.filter(({ sameVariety }) => sameVariety < MAX_OF_A_VARIETY);
    return pickWeighted(varied.length > 0 ? varied : contenders, ({ appeal, pull }) => appeal * pull, random);
}

/** Draws `size` candidates by their score, favouring the least alike. A later pool only fills what the earlier leave. */
export function chooseCandidates(pools, size, random) {
    const entries = pools.map(entriesOf);
    const chosen = [];
    for (const left of entries) {
        while (chosen.length < size && left.length > 0) {
            const [pick] = left.splice(left.indexOf(drawOne(left, random)), 1);
            chosen.push(pick.candidate);
            dampenEchoes(entries.flat(), pick);
        }
    }
    return chosen;
}
