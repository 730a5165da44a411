import { DECK_SIZE } from '../bracket.js';
import { bandIndex } from '../distance.js';
import { lowest, pickWeighted } from './draw.js';

export const MAX_REPEATS = 2;
const WELL_KNOWN_WANTED = 1;
const LESSER_KNOWN_WANTED = 3;

const flavourOf = ({ place }) => place.types.find((type) => type.startsWith('cuisine:')) ?? place.types[0];

// Each chosen card that shares a candidate's value multiplies the candidate's chance by `echo`.
// Four facets that must mix, and four cards wanted for their fame, can never need more than eight cards.
const FACETS = [
    { mustMix: true, echo: 0.5, of: ({ place }) => place.types[0] },
    { mustMix: true, echo: 0.7, of: ({ distanceM }) => bandIndex(distanceM, 'km') },
    { mustMix: true, echo: 0.85, of: ({ priceBand }) => priceBand },
    { mustMix: true, echo: 0.85, of: ({ setting }) => setting },
    { mustMix: false, echo: 0.15, of: flavourOf },
];

/** A tier is dealt only when those before it have run out. */
function tierOf({ wonLast, isRepeat, usuallyShut }, mayRepeat) {
    if (wonLast) return 5;
    if (!isRepeat) return usuallyShut ? 2 : 0;
    if (usuallyShut) return 4;
    return mayRepeat ? 1 : 3;
}

/** A test for entries that the deck lacks: a level of fame it is short of, or a change where its cards all agree. */
function gapTest(chosen) {
    const wellKnown = chosen.filter(({ candidate }) => candidate.place.notable).length;
    const wantsWellKnown = wellKnown < WELL_KNOWN_WANTED;
    const wantsLesserKnown = chosen.length - wellKnown < LESSER_KNOWN_WANTED;
    const firstValues = chosen[0]?.values ?? [];
    const unmixed = [...FACETS.keys()].filter(
        (facet) => FACETS[facet].mustMix && chosen.every(({ values }) => values[facet] === firstValues[facet]),
    );
    return ({ candidate, values }) =>
        (candidate.place.notable ? wantsWellKnown : wantsLesserKnown) ||
        unmixed.some((facet) => values[facet] !== firstValues[facet]);
}

function dampenEchoes(entries, pick) {
    FACETS.forEach(({ echo }, facet) => {
        for (const entry of entries) if (entry.values[facet] === pick.values[facet]) entry.chance *= echo;
    });
}

/** Draws one card at a time: from the best tier left, among those that fill a gap, favouring the least alike. */
export function chooseCandidates(candidates, random) {
    const chosen = [];
    const left = candidates.map((candidate) => ({
        candidate,
        values: FACETS.map(({ of }) => of(candidate)),
        chance: 1,
    }));
    while (chosen.length < DECK_SIZE && left.length > 0) {
        const mayRepeat = chosen.filter(({ candidate }) => candidate.isRepeat).length < MAX_REPEATS;
        const tier = lowest(left, ({ candidate }) => tierOf(candidate, mayRepeat));
        const gapFillers = tier.filter(gapTest(chosen));
        const pick = pickWeighted(gapFillers.length > 0 ? gapFillers : tier, ({ chance }) => chance, random);
        chosen.push(...left.splice(left.indexOf(pick), 1));
        dampenEchoes(left, pick);
    }
    return chosen.map(({ candidate }) => candidate);
}
