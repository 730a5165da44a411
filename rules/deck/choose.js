import { kindOf } from '../kinds.js';
import { nearness, varietyOf } from '../suitability.js';
import { meaningOf, subjectOf } from '../teasers/leads.js';
import { TRAIT_FACTS } from '../traits.js';
import { contendersAmong, isResting } from './candidates.js';
import { pickWeighted } from './draw.js';

const MAX_OF_A_VARIETY = 2;
// The longest rested keep this share of their appeal, the next longest this share of that, and so on.
const RESTING = 0.004;

const canLead = (trait) => TRAIT_FACTS.get(trait)?.modifiers ?? TRAIT_FACTS.get(trait)?.leads;

// Each chosen card that shares a candidate's value, null aside, multiplies the candidate's chance by `echo`.
const LIKENESSES = [
    { echo: 0.12, of: (place) => meaningOf(subjectOf(place)) },
    { echo: 0.1, of: (place) => `${meaningOf(subjectOf(place))} ${place.types.find(canLead)}` },
    { echo: 0.03, of: (place) => kindOf(place).isShop || null },
    { echo: 0.03, of: (place) => kindOf(place).needsTicket || null },
    { echo: 0.3, of: (place) => kindOf(place).isArtwork || null },
    { echo: 0.6, of: (place) => subjectOf(place).emoji[0] },
    { echo: 0.85, of: ({ notable }) => Boolean(notable) },
];

function entriesOf(candidates) {
    const restingSince = ({ wonAt, dealtAt }) => wonAt || dealtAt;
    const queue = [...new Set(candidates.filter(isResting).map(restingSince))].sort((a, b) => a - b);
    return candidates.map((candidate) => ({
        candidate,
        appeal: candidate.appeal * RESTING ** (queue.indexOf(restingSince(candidate)) + 1),
        variety: varietyOf(candidate.place),
        values: LIKENESSES.map(({ of }) => of(candidate.place)),
    }));
}

function chanceOf({ candidate, appeal, values }, chosen) {
    return LIKENESSES.reduce(
        (chance, { echo }, at) => {
            const alike = chosen.filter((other) => values[at] !== null && other.values[at] === values[at]);
            return chance * echo ** alike.length;
        },
        appeal * nearness(candidate.distanceM),
    );
}

function drawOne(left, chosen, random) {
    const contenders = contendersAmong(left);
    const hasRoom = ({ variety }) => chosen.filter((other) => other.variety === variety).length < MAX_OF_A_VARIETY;
    const varied = contenders.filter(hasRoom);
    return pickWeighted(varied.length > 0 ? varied : contenders, (entry) => chanceOf(entry, chosen), random);
}

/** Draws `size` candidates by their score, favouring the least alike. A later pool only fills what the earlier leave. */
export function chooseCandidates(pools, size, random) {
    const chosen = [];
    for (const left of pools.map(entriesOf)) {
        while (chosen.length < size && left.length > 0) {
            chosen.push(...left.splice(left.indexOf(drawOne(left, chosen, random)), 1));
        }
    }
    return chosen.map(({ candidate }) => candidate);
}
