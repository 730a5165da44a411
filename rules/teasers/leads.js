// What a card says that its place is. An angle is one true way to say it: a `lead`, and its pictures as `emoji`.
import { entryOf, kindOf, specialitiesOf } from '../kinds.js';
import { GENERIC_LEADS, LAST_LEAD } from './fallbacks.js';

const LEADS_FROM_INTEREST = 6;

function knownForAngles({ place }) {
    const { lead, emoji } = place.knownFor ?? {};
    return lead ? [{ leads: [lead], emoji: emoji ? [emoji] : entryOf(place).emoji }] : [];
}

/**
 * "Rooftop bar", "Pond", "Vegan Thai". A fact with a picture makes another outing of a bar or a park. Any other only
 * keeps two cards from reading the same, so its angle `isWeak`.
 */
function factAngles({ place, facts, isSolemn }) {
    const [kind, entry] = [kindOf(place), entryOf(place)];
    const isGrounds = kind.knownBy === 'contents' && !isSolemn;
    const factsTell = isGrounds || (kind.isVenue && entry === kind);
    return facts.map((fact) => {
        if (isGrounds && fact.leads.length > 0) return { fact, leads: fact.leads, emoji: [fact.emoji], isPart: true };
        const leads = fact.modifiers.flatMap((modifier) => entry.nouns.map((noun) => `${modifier} ${noun}`));
        const isWeak = !factsTell || !fact.emoji;
        return { fact, leads, emoji: isWeak ? entry.emoji : [fact.emoji, ...entry.emoji], isWeak };
    });
}

/** In the morning, what makes a breakfast comes first, and an Italian café shows a cup before pasta. */
function specialityAngles(draft) {
    const { cuisineNoun, emoji: ownEmoji } = kindOf(draft.place);
    const isMorning = draft.part === 'morning';
    const isBreakfast = ({ suits }) => isMorning && Boolean(suits?.includes('morning'));
    const angles = specialitiesOf(draft.place)
        .sort((a, b) => isBreakfast(b) - isBreakfast(a))
        .map(({ label, leads, emoji, isDish }) =>
            cuisineNoun && !isDish
                ? { leads: [`${label} ${cuisineNoun}`, ...leads], emoji: isMorning ? ownEmoji : emoji }
                : { leads, emoji },
        );
    return angles.length > 0 ? [...angles, ...factAngles(draft)] : [];
}

/** "Bar" or "Park" says little, so a fact goes before it while another is left for the hook. */
function kindAngles(draft) {
    const [{ leads, emoji, knownBy }, byFact] = [kindOf(draft.place), factAngles(draft)];
    const first = knownBy && draft.facts.length > 1 ? byFact : [];
    return [
        ...first.filter(({ fact, isWeak }) => !isWeak && fact.interest >= LEADS_FROM_INTEREST),
        { leads, emoji },
        ...byFact,
    ];
}

const genericAngles = ({ place, category }) => [
    { leads: [...GENERIC_LEADS[category], LAST_LEAD], emoji: kindOf(place).emoji },
];

/** The angles of the most telling sort that hides the name, the best first. */
export function anglesOf(draft) {
    for (const sortOfAngles of [knownForAngles, specialityAngles, kindAngles, genericAngles]) {
        const angles = sortOfAngles(draft).flatMap(({ leads, ...angle }) => {
            const lead = leads.find(draft.hidesName);
            return lead ? { ...angle, lead, words: ` ${lead.toLowerCase()} ` } : [];
        });
        if (angles.length > 0) return angles;
    }
}
