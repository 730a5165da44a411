import { areaFitter } from './areas.js';
import { KEY_KINDS, keyOf, wordsOf } from './keys.js';

export const MAX_SUGGESTIONS = 8;

// A match scores its town's population times a weight. Each list holds the weights of own, common and rare names.
const ABOVE_ANY_POPULATION = 1e10;
const TOP_WEIGHTS = [ABOVE_ANY_POPULATION, ABOVE_ANY_POPULATION / 50, 1 / 100];
const EXACT_WEIGHTS = [1, 1 / 10, 1 / 100];
const PREFIX_WEIGHTS = [1, 1 / 100, 1 / 2000];
const INITIALS_LETTERS = 2;

// GeoNames gives 0 where it has no count.
const MIN_POPULATION = 100;
const MAX_NAME_WORDS = 10;

const COMMA = /[,，、،]/;
const POSTCODE = /^\d{4,}$/;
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

const areaKeyOf = (words) => keyOf(words.filter((word) => !POSTCODE.test(word)));

/** The ways to split a query into a name and an area. A name can be half typed only before a comma or the end. */
function readingsOf(query) {
    const [head, ...rest] = query.split(COMMA);
    const words = wordsOf(head);
    const areaWords = wordsOf(rest.join(' '));
    if (words.length === 0) return [];

    // "port st" may be on its way to Port Stanley or Port Saint Lucie, but a lone "sto" does not mean Santo.
    const names = new Set([keyOf(words.slice(0, -1)) + words.at(-1)]);
    if (words.length > 1 || head.includes('.')) names.add(keyOf(words));

    const readings = [...names].map((name) => ({ name, area: areaKeyOf(areaWords), isWholeName: false }));
    for (let split = 1; split < Math.min(words.length, MAX_NAME_WORDS); split++) {
        const area = areaKeyOf([...words.slice(split), ...areaWords]);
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

/**
 * Initials and a town's own name go to the top, where Rome must be able to pass Roma, Texas. Otherwise an exact match
 * may be chance: "dort" is Dortmund before Dordrecht's nickname, and "san fr" is no hamlet called San in France.
 */
function exactWeightsFor({ name, isWholeName }, kinds) {
    const isMeant = !isWholeName && (name.length <= INITIALS_LETTERS || kinds.includes(KEY_KINDS.own));
    return isMeant ? TOP_WEIGHTS : EXACT_WEIGHTS;
}

function rank({ keys, keyTowns, keyKinds, populations, areas, areaIndexes }, readings) {
    const best = [];
    let scoreToBeat = 0;
    for (const reading of readings) {
        const { name, area, isWholeName } = reading;
        const start = firstRowFrom(keys, name);
        const prefixEnd = firstRowFrom(keys, name + AFTER_ANY_LETTER, start);
        const exactEnd = firstRowFrom(keys, name + BEFORE_ANY_LETTER, start, prefixEnd);
        const end = isWholeName ? exactEnd : prefixEnd;
        const exactWeights = exactWeightsFor(reading, keyKinds.subarray(start, exactEnd));
        const fitOf = areaFitter(areas, area);

        for (let row = start; row < end; row++) {
            const town = keyTowns[row];
            const weight = (row < exactEnd ? exactWeights : PREFIX_WEIGHTS)[keyKinds[row]];
            let score = Math.max(populations[town], MIN_POPULATION) * weight;
            if (area && score > scoreToBeat) score *= fitOf(areaIndexes[town]);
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
