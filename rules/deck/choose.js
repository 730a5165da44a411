import { familyOf, kindOf, varietyOf } from '../kinds.js';
import { blurOf } from '../teasers/lookAlikes.js';
import { contendersAmong, isResting } from './candidates.js';
import { pickWeighted } from './draw.js';

const MAX_OF_A_VARIETY = 2;
// The longest rested keep this share of their appeal, the next longest this share of that, and so on.
const RESTING = 0.004;

// Each step of blur (lookAlikes.js) that a card would add to its deck multiplies its chance by this much.
const BLUR = 0.1;

// Each chosen card that is like a candidate in one of these ways multiplies the candidate's chance by this much.
const ECHOES = { family: 0.01, fame: 0.85, shop: 0.1, show: 0.03, artwork: 0.3 };

function likenessOf(place) {
    const { isShop, needsTicket, isArtwork } = kindOf(place);
    return {
        family: familyOf(place),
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
        blur: 0,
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

function drawOne(left, needed, random) {
    const contenders = contendersAmong(left, needed);
    const varied = contenders.filter(({ sameVariety }) => sameVariety < MAX_OF_A_VARIETY);
    return pickWeighted(varied.length > 0 ? varied : contenders, ({ appeal, pull }) => appeal * pull, random);
}

/**
 * Draws `size` candidates by their score, favouring the least alike, and gives each its `draft` by `draftOf(place)`.
 * A later pool only fills what the earlier leave.
 */
export function chooseCandidates(pools, size, draftOf, random) {
    const entries = pools.map(entriesOf);
    const chosen = [];
    let blur = 0;
    for (const left of entries) {
        while (chosen.length < size && left.length > 0) {
            const pick = drawOne(left, size - chosen.length, random);
            // Drafting is the costly part of a deal, so a look-alike is found out only once drawn, and then put back.
            pick.draft ??= draftOf(pick.candidate.place);
            const added = blurOf([...chosen, pick].map(({ draft }) => draft)) - blur;
            if (added > pick.blur) {
                pick.pull *= BLUR ** (added - pick.blur);
                pick.blur = added;
                continue;
            }
            blur += added;
            left.splice(left.indexOf(pick), 1);
            chosen.push({ ...pick.candidate, draft: pick.draft });
            dampenEchoes(entries.flat(), pick);
        }
    }
    return chosen;
}
