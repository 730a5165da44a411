// The words around a town's name say where it is: in a county, region or country, or in or by a city.
import { memoize } from '../memoize.js';
import { rowsAsTyped, rowsCorrected } from './keyLookup.js';
import { KEY_KINDS } from './keys.js';
import { reachM } from './nearestTown.js';
import { INITIALS_LETTERS } from './query.js';
import { Shortlist } from './Shortlist.js';

// By the kind of key. "Richmond, CA" means California before Canada.
const AREA_FITS = [1, 0.3, 0.1];
// "Springfield, MI" is in Michigan before a half-typed Missouri.
const HALF_TYPED = 0.001;
const BESIDE = 0.02;
const CORRECTED = 0.05;
export const UNKNOWN_WORD = 1e-6;

// By its count of words. A longer phrase is seldom one name, and a second typo is costly to try.
const PHRASE_TYPOS = { 1: 2, 2: 1, 3: 1, 4: 1 };
export const CITY_POPULATION = 20000;
const CITIES_WEIGHED = 4;
const MIN_CITY_REACH_M = 15000;
// People still name the counties that their towns have since been parted from: "Plymouth, Devon".
const COUNTY_REACH_M = 60000;

/** Calls `onRow(row, fit)` for each key that a phrase can be. Only one that is no whole key is taken for a typo. */
function forEachKey(keys, { key, mayBeHalfTyped, maxTypos }, isWanted, onRow) {
    let isKnown = false;
    function visit(start, end, fit) {
        for (let row = start; row < end; row++) {
            if (!isWanted(row, fit)) continue;
            onRow(row, fit);
            isKnown ||= fit === 1;
        }
    }
    for (const { start, exactEnd, end } of rowsAsTyped(keys, key)) {
        visit(start, exactEnd, 1);
        if (mayBeHalfTyped) visit(exactEnd, end, HALF_TYPED);
    }
    if (isKnown || maxTypos === 0) return isKnown;
    for (const rows of rowsCorrected(keys, key, maxTypos))
        visit(rows.start, rows.exactEnd, CORRECTED * rows.likelihood);
    return false;
}

/** A function from a town to how well a phrase describes where it is, or null when the phrase names nowhere. */
function phraseFitter({ towns, townKeys, areas, areaKeys, isWithin }, phrase) {
    const isShort = phrase.key.length <= INITIALS_LETTERS;
    const isCounty = (area) => areas.parents[areas.parents[area]] >= 0;

    const areaFits = new Map();
    const seats = [];
    const isArea = (row, fit) => fit === 1 || !isShort || !isCounty(areaKeys.keyAreas[row]);
    const isKnown = forEachKey(areaKeys.keys, phrase, isArea, (row, fit) => {
        const area = areaKeys.keyAreas[row];
        areaFits.set(area, Math.max(areaFits.get(area) ?? 0, fit * AREA_FITS[areaKeys.keyKinds[row]]));
        if (fit === 1 && !isShort && isCounty(area)) seats.push(areas.largestTowns[area]);
    });
    seats.sort((a, b) => a - b).splice(CITIES_WEIGHED);

    const cities = new Shortlist(CITIES_WEIGHED);
    const isCity = (row, fit) =>
        towns.populations[townKeys.keyTowns[row]] >= CITY_POPULATION &&
        (fit === 1 || townKeys.keyKinds[row] !== KEY_KINDS.rare);
    const asCity = {
        key: phrase.key,
        mayBeHalfTyped: phrase.mayBeHalfTyped && !isShort,
        maxTypos: isKnown ? 0 : Math.min(phrase.maxTypos, 1),
    };
    forEachKey(townKeys.keys, asCity, isCity, (row, fit) => {
        const town = townKeys.keyTowns[row];
        cities.offer({ town, fit, score: fit * towns.populations[town] });
    });
    if (areaFits.size + cities.matches.length === 0) return null;

    return (town) => {
        let best = seats.some((seat) => isWithin(town, COUNTY_REACH_M, seat)) ? BESIDE : 0;
        for (let area = towns.areaIndexes[town]; area >= 0; area = areas.parents[area]) {
            best = Math.max(best, areaFits.get(area) ?? 0);
        }
        for (const { town: city, fit } of cities.matches) {
            const reach = Math.max(MIN_CITY_REACH_M, 2 * reachM(towns.populations[city]));
            if (towns.cityIndexes[town] === city) best = Math.max(best, fit);
            else if (city < town && isWithin(town, reach, city)) best = Math.max(best, fit * BESIDE);
        }
        return best;
    };
}

/**
 * Returns `fitterOf(from, to)`. That gives a function from a town to how well those words of a query describe where it
 * is, from 0 to 1, or null when they describe nowhere. Only a loose fit passes over words that it does not know.
 */
export function whereaboutsIn(gazetteer, query, { hasTypos = false, isLoose = false } = {}) {
    const fitterOfPhrase = memoize(
        query.phrases.length,
        ({ key, mayBeHalfTyped, from, to }) =>
            phraseFitter(gazetteer, { key, mayBeHalfTyped, maxTypos: (hasTypos && PHRASE_TYPOS[to - from]) || 0 }),
        ({ key, mayBeHalfTyped }) => `${key} ${mayBeHalfTyped}`,
    );

    return (from, to) => {
        const steps = [];
        const isReached = (at) => at === from || steps.some((step) => step.to === at);
        for (const phrase of query.phrases) {
            if (phrase.to > to || !isReached(phrase.from)) continue;
            const fitOf = fitterOfPhrase(phrase);
            if (fitOf) steps.push({ from: phrase.from, to: phrase.to, fitOf });
            if (isLoose && phrase.to === phrase.from + 1) {
                steps.push({ from: phrase.from, to: phrase.to, fitOf: () => UNKNOWN_WORD });
            }
        }
        if (!isReached(to)) return null;

        const fits = new Array(to + 1);
        return (town) => {
            fits.fill(0)[from] = 1;
            for (const step of steps) {
                if (fits[step.from] > 0) fits[step.to] = Math.max(fits[step.to], fits[step.from] * step.fitOf(town));
            }
            return fits[to];
        };
    };
}
