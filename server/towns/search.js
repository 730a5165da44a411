import { areaFit } from './areas.js';
import { keyOf, wordsOf } from './keys.js';

export const MAX_SUGGESTIONS = 8;

// A match scores its town's population times a weight. Each list holds the weights of own, common and rare names.
const ABOVE_ANY_POPULATION = 1e10;
const EXACT_WEIGHTS = [ABOVE_ANY_POPULATION, ABOVE_ANY_POPULATION / 50, 1 / 100];
const PREFIX_WEIGHTS = [1, 1 / 50, 1 / 2000];

// GeoNames gives 0 where it has no count.
const MIN_POPULATION = 100;

const COMMA = /[,，、،]/;
const POSTCODE = /^\d{4,}$/;
const ENDS_MID_WORD = /[^.]$/;
const BEFORE_ANY_LETTER = ' ';
const AFTER_ANY_LETTER = '\uffff';

function firstRowFrom(keys, key, low = 0, high = keys.length) {
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (keys.at(middle) < key) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** The ways to split a query into a name and an area. A name can be half typed only before a comma or the end. */
function readingsOf(query) {
    const [head, ...rest] = query.split(COMMA);
    const [words, areaWords] = [head, rest.join(' ')].map((text) =>
        wordsOf(text).filter((word) => !POSTCODE.test(word)),
    );
    if (words.length === 0) return [];

    // "port st" may be on its way to Port Stanley or Port Saint Lucie, but a lone "sto" does not mean Santo.
    const names = new Set([keyOf(words.slice(0, -1)) + words.at(-1)]);
    if (words.length > 1 || !ENDS_MID_WORD.test(head.trim())) names.add(keyOf(words));

    const readings = [...names].map((name) => ({ name, area: keyOf(areaWords), isWholeName: false }));
    for (let split = 1; split < words.length; split++) {
        const area = keyOf([...words.slice(split), ...areaWords]);
        readings.push({ name: keyOf(words.slice(0, split)), area, isWholeName: true });
    }
    return readings;
}

/** Puts a town in its place in `best`, which stays sorted, short and free of repeats. */
function offer(best, town, score) {
    const held = best.findIndex((match) => match.town === town);
    if (held >= 0) {
        if (best[held].score >= score) return;
        best.splice(held, 1);
    }
    best.splice(best.findLastIndex((match) => match.score >= score) + 1, 0, { town, score });
    if (best.length > MAX_SUGGESTIONS) best.pop();
}

function rank({ keys, keyTowns, keyKinds, populations, areas, areaIndexes }, readings) {
    const best = [];
    let scoreToBeat = 0;
    for (const { name, area, isWholeName } of readings) {
        const start = firstRowFrom(keys, name);
        const prefixEnd = firstRowFrom(keys, name + AFTER_ANY_LETTER, start);
        const exactEnd = firstRowFrom(keys, name + BEFORE_ANY_LETTER, start, prefixEnd);
        const end = isWholeName ? exactEnd : prefixEnd;
        // A split without a comma is a guess: "san fr" is San Francisco before a hamlet called San in France.
        const exactWeights = isWholeName ? PREFIX_WEIGHTS : EXACT_WEIGHTS;

        for (let row = start; row < end; row++) {
            const town = keyTowns[row];
            const weight = (row < exactEnd ? exactWeights : PREFIX_WEIGHTS)[keyKinds[row]];
            let score = Math.max(populations[town], MIN_POPULATION) * weight;
            if (area && score > scoreToBeat) score *= areaFit(areas[areaIndexes[town]], area);
            if (score <= scoreToBeat) continue;
            offer(best, town, score);
            scoreToBeat = best[MAX_SUGGESTIONS - 1]?.score ?? 0;
        }
    }
    return best.map((match) => match.town);
}

/** The indexes of the towns that a query most likely means, best first. */
export function searchTowns(gazetteer, query) {
    const found = rank(gazetteer, readingsOf(query));
    if (found.length > 0 || !COMMA.test(query)) return found;
    // People name areas that the gazetteer lacks ("Canterbury, Kent"), and each row shows where its town really is.
    return rank(gazetteer, readingsOf(query.split(COMMA)[0]));
}
