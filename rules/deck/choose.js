import { DECK_SIZE } from '../bracket.js';
import { lowest, pickWeighted } from './draw.js';

const MAX_REPEATS = 2;
const WELL_KNOWN_WANTED = 1;
const LESSER_KNOWN_WANTED = 3;
const DISTANCE_STEPS_M = [1000, 3000, 8000];

const flavourOf = ({ place }) => place.types.find((type) => type.startsWith('cuisine:')) ?? place.types[0];

// Each chosen card that shares a candidate's value multiplies the candidate's chance by `echo`.
// Four facets that must mix, and four cards wanted for their fame, can never need more than eight cards.
const FACETS = [
    { mustMix: true, echo: 0.5, of: ({ place }) => place.types[0] },
    { mustMix: true, echo: 0.7, of: ({ distanceM }) => DISTANCE_STEPS_M.findIndex((step) => distanceM < step) },
    { mustMix: true, echo: 0.85, of: ({ priceBand }) => priceBand },
    { mustMix: true, echo: 0.85, of: ({ setting }) => setting },
    { mustMix: false, echo: 0.15, of: flavourOf },
];

function count(items, test) {
    return items.reduce((total, item) => (test(item) ? total + 1 : total), 0);
}

/** A tier is dealt only when those before it have run out. */
function tierOf({ wonLast, isRepeat, usuallyShut }, mayRepeat) {
    if (wonLast) return 5;
    if (!isRepeat) return usuallyShut ? 2 : 0;
    if (usuallyShut) return 4;
    return mayRepeat ? 1 : 3;
}

/** Whether the deck still lacks this level of fame, or is all alike in some way that this entry is not. */
function fillsGap({ isWellKnown, echoes }, chosen) {
    const wanted = isWellKnown ? WELL_KNOWN_WANTED : LESSER_KNOWN_WANTED;
    const isAllAlike = (facet) => chosen.every(({ values }) => values[facet] === chosen[0].values[facet]);
    return (
        count(chosen, (other) => other.isWellKnown === isWellKnown) < wanted ||
        echoes.some((times, facet) => times === 0 && FACETS[facet].mustMix && isAllAlike(facet))
    );
}

function toEntry(candidate) {
    return {
        candidate,
        isWellKnown: Boolean(candidate.place.notable),
        values: FACETS.map((facet) => facet.of(candidate)),
        echoes: FACETS.map(() => 0),
        chance: 1,
    };
}

function noteEchoes(entry, pick) {
    FACETS.forEach(({ echo }, facet) => {
        if (entry.values[facet] !== pick.values[facet]) return;
        entry.echoes[facet] += 1;
        entry.chance *= echo;
    });
}

/** Draws one card at a time: from the best tier left, among those that fill a gap, favouring the least alike. */
export function chooseCandidates(candidates, random) {
    const chosen = [];
    let left = candidates.map(toEntry);
    while (chosen.length < DECK_SIZE && left.length > 0) {
        const mayRepeat = count(chosen, ({ candidate }) => candidate.isRepeat) < MAX_REPEATS;
        const tier = lowest(left, ({ candidate }) => tierOf(candidate, mayRepeat));
        const wanted = lowest(tier, (entry) => (fillsGap(entry, chosen) ? 0 : 1));
        const pick = pickWeighted(wanted, ({ chance }) => chance, random);
        chosen.push(pick);
        left = left.filter((entry) => entry !== pick);
        left.forEach((entry) => noteEchoes(entry, pick));
    }
    return chosen.map(({ candidate }) => candidate);
}
