// What a place's record says of it, in words for a card and for its page.
import { cuisinesOf, kindOf, specialitiesOf } from './kinds.js';
import { TRAIT_FACTS } from './traits.js';

/** Every field of a fact, with its default. */
const ANY_FACT = {
    /** Facts that say the same sort of thing share an id, and a deck states each id at most three times. */
    id: null,
    /** How a place's page lists it. */
    label: null,
    /** How a page's headline sets the scene with it, as in "Dinner by the canal". */
    scene: null,
    /** How much it tells: from 1 to 10 for what a map can say. */
    interest: 1,
    /** Plain ways for a card to say it, in up to five words. */
    hooks: [],
    /** Playful ways, which a solemn place never gets. */
    quips: [],
    /** Words that put it in the lead, before one of the kind's `nouns`. */
    modifiers: [],
    /** Whole leads, for a kind that is known by its contents. */
    leads: [],
    /** The picture of a card that leads with it. A fact with none does not set one card apart from another. */
    emoji: null,
    /** The cuisine that it names. */
    cuisine: null,
    /** Its name in a list of what lies in a park. */
    item: null,
    /** The parts of the day in which it holds. Null for all of them. */
    suits: null,
    /** It is no reason to go in the cold season. */
    needsWarmth: false,
};

export const fact = (fields) => ({ ...ANY_FACT, ...fields });

const HECTARE_M2 = 10000;
const PITCH_M2 = 7140;
const POCKET_UNDER_M2 = 4000;
const BIG_FROM_M2 = 5 * HECTARE_M2;
const DECADES_FROM_YEAR = 1000;
const OLD_BEFORE_YEAR = 1990;
const TALL_FROM_M = 4;
const HIGH_FROM_M = 40;
const NAME_MAX = 22;

// Intl's first number would cost more than the rest of a deal.
const whole = (number) => String(Math.round(number)).replace(/\B(?=(\d{3})+$)/g, ',');
const rounded = (number) => whole(number.toPrecision(2));

function size({ areaM2 }, kind) {
    if (!areaM2 || kind.setting !== 'outdoor') return null;
    const label = areaM2 < 2 * HECTARE_M2 ? `${rounded(areaM2)} m²` : `${rounded(areaM2 / HECTARE_M2)} hectares`;
    const sized = { id: 'size', label, interest: 4 };
    if (areaM2 < POCKET_UNDER_M2) {
        const hooks = ['pocket-sized', 'just a small patch'];
        return { ...sized, hooks, quips: ['too small to get lost'], modifiers: ['Pocket', 'Tiny'], emoji: '🍀' };
    }
    const pitches = rounded(Math.round(areaM2 / PITCH_M2));
    if (pitches === '1') return { ...sized, hooks: ['a football pitch in size'] };
    const hooks = [`big as ${pitches} football pitches`, `room for ${pitches} football pitches`];
    return { ...sized, hooks, ...(areaM2 >= BIG_FROM_M2 && { interest: 7, modifiers: ['Big', 'Large'], emoji: '🏞️' }) };
}

function founding({ foundedYear: year }, kind) {
    if (!year) return null;
    const isBusiness = kind.isVenue || kind.isShop;
    return {
        id: 'founded',
        label: `${isBusiness ? 'Since' : 'From'} ${year}`,
        interest: year < OLD_BEFORE_YEAR ? 9 : 3,
        hooks: [isBusiness ? `going since ${year}` : `dating from ${year}`, `since ${year}`],
        modifiers: year >= DECADES_FROM_YEAR && year < OLD_BEFORE_YEAR ? [`${year - (year % 10)}s`] : [],
        emoji: isBusiness ? '🕰️' : null,
    };
}

function height({ heightM }) {
    if (!(heightM >= TALL_FROM_M)) return null;
    const tall = `${whole(heightM)} m tall`;
    return { id: 'height', label: tall, interest: 7, hooks: [tall, `standing ${tall}`], modifiers: ['Tall'] };
}

function elevation({ elevationM }) {
    if (!(elevationM >= HIGH_FROM_M)) return null;
    const metres = `${whole(elevationM)} m`;
    return { id: 'height', label: `${metres} up`, interest: 7, hooks: [`${metres} above sea level`, `${metres} up`] };
}

function authorship({ maker }, kind) {
    if (!maker) return null;
    const hooks = maker.length > NAME_MAX ? [] : [`${kind.isArtwork ? 'made' : 'designed'} by ${maker}`];
    return { id: 'maker', label: `By ${maker}`, interest: 4, hooks };
}

function renown({ notable, types }) {
    if (!notable || types.includes('famous')) return null;
    return {
        id: 'fame',
        label: 'Well known',
        interest: 2,
        hooks: ['a well-known one', 'known around town', 'known to many'],
        modifiers: ['Well-known'],
    };
}

function neighbour({ landmark }) {
    if (!landmark) return null;
    const hooks = landmark.length > NAME_MAX ? [] : [`close to ${landmark}`, `near ${landmark}`];
    return { id: 'by_landmark', label: `Near ${landmark}`, scene: `near ${landmark}`, interest: 5, hooks };
}

function claimToFame({ knownFor }) {
    return knownFor?.hook
        ? { id: `known_for:${knownFor.topic ?? 'story'}`, interest: 40, hooks: [knownFor.hook] }
        : null;
}

/** Each cuisine is a fact for a card that leads with something else, and makes a "Tapas bar" of a bar. */
function menu(cuisine, kind) {
    const { isDish, leads, label, emoji } = cuisine;
    const food = isDish ? leads[0].toLowerCase() : `${label} food`;
    const modifiers = kind.knownBy === 'subject' && !label.includes(' ') ? [label] : [];
    return {
        id: 'menu',
        cuisine,
        interest: 5,
        hooks: [`with ${food} too`, `also does ${food}`],
        modifiers,
        emoji: emoji[0],
    };
}

const READERS = [claimToFame, size, founding, height, elevation, authorship, renown, neighbour];

/** The facts that hold at a moment (moment.js), the most telling first. */
export function factsOf(place, { part, season }) {
    const kind = kindOf(place);
    const read = READERS.flatMap((reader) => reader(place, kind) ?? []);
    const isUnsaid = (trait) => !kind.implies.includes(trait) && !read.some(({ id }) => id === trait);
    const traits = place.types.filter((type) => TRAIT_FACTS.has(type) && isUnsaid(type));
    return [
        ...traits.map((id) => ({ id, ...TRAIT_FACTS.get(id) })),
        ...read,
        ...cuisinesOf(place).map((cuisine) => menu(cuisine, kind)),
    ]
        .map(fact)
        .filter(({ suits, needsWarmth }) => (suits?.includes(part) ?? true) && !(needsWarmth && season === 'cold'))
        .sort((a, b) => b.interest - a.interest);
}

/** What a place is, for its page: "Ramen restaurant". */
export function labelOf(place) {
    const { label, knownBy } = kindOf(place);
    const [speciality] = specialitiesOf(place);
    if (!speciality) return label;
    return knownBy === 'cuisine' ? `${speciality.label} ${label.split(' ').pop().toLowerCase()}` : speciality.label;
}
