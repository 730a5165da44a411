// What a card says that its place is.
import { kindOf, KINDS, specialitiesOf } from '../kinds.js';
import { GENERIC_LEADS, LAST_LEAD } from './fallbacks.js';

const LEADS_FROM_INTEREST = 6;

export const isWorthLeading = ({ interest }) => interest >= LEADS_FROM_INTEREST;

/** The most telling entry of the catalogue that fits a place. */
export const subjectOf = (place) => specialitiesOf(place)[0] ?? kindOf(place);

/** The `leads` of one angle are synonyms, so the first stands for what they all mean. */
export const meaningOf = ({ leads }) => leads[0];

/** What a place is at a glance, which a pub and a bar share. */
export function roughMeaningOf(place) {
    const subject = kindOf(place).cuisineNoun && !subjectOf(place).isDish ? kindOf(place) : subjectOf(place);
    return meaningOf(KINDS[subject.resembles] ?? subject);
}

/** "Rooftop bar", "Pocket park", "Pond": the angles that tell two places of one kind apart. */
function factAngles({ place, facts, isSolemn }) {
    const { nouns, knownBy, emoji } = kindOf(place);
    return facts.map((fact) => {
        if (knownBy === 'contents' && !isSolemn && fact.leads.length > 0)
            return { fact, leads: fact.leads, emoji: [fact.emoji], isPart: true };
        const leads = fact.modifiers.flatMap((modifier) => nouns.map((noun) => `${modifier} ${noun}`));
        return { fact, leads, emoji: [fact.emoji ?? [], emoji].flat() };
    });
}

function specialityAngles(place) {
    const { cuisineNoun } = kindOf(place);
    return specialitiesOf(place).map((speciality) => {
        const { label, leads, emoji, isDish } = speciality;
        return { speciality, emoji, leads: cuisineNoun && !isDish ? [`${label} ${cuisineNoun}`, ...leads] : leads };
    });
}

/** Every true way to lead, the best first. A fact comes first only when it has a rival, and a hook to spare. */
function anglesOf(draft, hasRival) {
    const kind = kindOf(draft.place);
    const byFact = factAngles(draft);
    const first = hasRival && draft.facts.length > 1 ? byFact.filter(({ fact }) => isWorthLeading(fact)) : [];
    return [...specialityAngles(draft.place), ...first, kind, ...byFact].filter(({ leads }) =>
        leads.some(draft.hidesName),
    );
}

/** An angle for each draft, with the `lead` that words it. No two mean the same while a place has another to take. */
export function chooseLeads(drafts, category) {
    const meanings = drafts.map(({ place }) => roughMeaningOf(place));
    const hasRival = (at) => meanings.some((meaning, other) => other !== at && meaning === meanings[at]);
    const options = drafts.map((draft, at) => ({ at, angles: anglesOf(draft, hasRival(at)) }));
    const generic = { leads: [...GENERIC_LEADS[category], LAST_LEAD] };

    const chosen = [];
    for (const { at, angles } of options.sort((a, b) => a.angles.length - b.angles.length)) {
        const isFree = (angle) => !chosen.some((other) => meaningOf(other) === meaningOf(angle));
        const isFresh = (angle) => !angle.fact || !chosen.some(({ fact }) => fact?.id === angle.fact.id);
        const free = angles.filter(isFree);
        const angle = free.find(isFresh) ?? free[0] ?? angles[0] ?? generic;
        chosen[at] = { ...angle, lead: angle.leads.find(drafts[at].hidesName) };
    }
    return chosen;
}
