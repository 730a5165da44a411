// The words around a town's name say where it is: in a county, region or country, or in or by a city.
import { metresBetween } from '../../rules/geo.js';
import { memoize } from '../memoize.js';
import { rowsAsTyped, rowsCorrected } from './keyLookup.js';
import { KEY_KINDS } from './keys.js';
import { reachM } from './nearestTown.js';
import { INITIALS_LETTERS } from './query.js';

// By the kind of key. "Richmond, CA" means California before Canada.
const AREA_FITS = [1, 0.3, 0.1];
// "Springfield, MI" is in Michigan before a half-typed Missouri.
const HALF_TYPED = 0.001;
const BESIDE = 0.02;
const CORRECTED = 0.05;
export const UNKNOWN_WORD = 1e-4;

const CITY_POPULATION = 20000;
const CITIES_WEIGHED = 4;
const MIN_CITY_REACH_M = 15000;
// People still name the counties that their towns have since been parted from: "Plymouth, Devon".
const COUNTY_REACH_M = 60000;

/** Each `{ owner, kind, fit }` that a phrase can name in a table of keys. */
function findOwners({ keys, keyKinds }, owners, { key, mayBeHalfTyped, hasTypos }, isWanted) {
    const found = [];
    const add = (start, end, fit) => {
        for (let row = start; row < end; row++) {
            if (isWanted(owners[row])) found.push({ owner: owners[row], kind: keyKinds[row], fit });
        }
    };
    for (const { start, exactEnd, end } of rowsAsTyped(keys, key)) {
        add(start, exactEnd, 1);
        if (mayBeHalfTyped) add(exactEnd, end, HALF_TYPED);
    }
    for (const rows of hasTypos ? rowsCorrected(keys, key) : []) {
        add(rows.start, rows.exactEnd, CORRECTED * rows.likelihood);
    }
    return found;
}

const bestFew = (centres) => centres.sort((a, b) => b.weight - a.weight).slice(0, CITIES_WEIGHED);

/** A function from a town to how well a phrase describes where it is, or null when the phrase names nowhere. */
function phraseFitter({ towns, townKeys, areas, areaKeys, pointAt }, phrase) {
    const isShort = phrase.key.length <= INITIALS_LETTERS;
    const isCounty = (area) => areas.parents[areas.parents[area]] >= 0;
    const isCity = (town) => towns.populations[town] >= CITY_POPULATION;
    const toCentre = (town, fit, reach) => ({ town, fit, reach, weight: fit * towns.populations[town] });

    const areaFits = new Map();
    const counties = [];
    for (const { owner, kind, fit } of findOwners(areaKeys, areaKeys.keyAreas, phrase, () => true)) {
        if (isShort && fit < 1 && isCounty(owner)) continue;
        areaFits.set(owner, Math.max(areaFits.get(owner) ?? 0, fit * AREA_FITS[kind]));
        if (fit === 1 && !isShort && isCounty(owner)) counties.push(areas.largestTowns[owner]);
    }
    const cityPhrase = { ...phrase, mayBeHalfTyped: phrase.mayBeHalfTyped && !isShort };
    const cities = findOwners(townKeys, townKeys.keyTowns, cityPhrase, isCity)
        .filter(({ kind, fit }) => fit === 1 || kind !== KEY_KINDS.rare)
        .map(({ owner, fit }) =>
            toCentre(owner, fit, Math.max(MIN_CITY_REACH_M, 2 * reachM(towns.populations[owner]))),
        );
    const nearCities = bestFew(cities);
    const nearCounties = bestFew(counties.map((town) => toCentre(town, 1, COUNTY_REACH_M)));
    if (areaFits.size + nearCities.length === 0) return null;

    const fitBeside = (centre, town) =>
        metresBetween(pointAt(centre.town), pointAt(town)) <= centre.reach ? centre.fit * BESIDE : 0;
    return (town) => {
        let best = 0;
        for (let area = towns.areaIndexes[town]; area >= 0; area = areas.parents[area]) {
            best = Math.max(best, areaFits.get(area) ?? 0);
        }
        for (const county of nearCounties) best = Math.max(best, fitBeside(county, town));
        for (const city of nearCities) {
            if (city.town >= town) continue;
            best = Math.max(best, towns.cityIndexes[town] === city.town ? city.fit : fitBeside(city, town));
        }
        return best;
    };
}

/**
 * Returns `fitterOf(from, to)`. That gives a function from a town to how well those words of a query describe where it
 * is, from 0 to 1, or null when they describe nowhere. Only a loose fit passes over words that it does not know.
 */
export function whereaboutsIn(gazetteer, query, { hasTypos = false, isLoose = false } = {}) {
    const fitterOfPhrase = memoize(query.phrases.length, (phrase) => phraseFitter(gazetteer, { ...phrase, hasTypos }));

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
