import { UNITS_PER_DEGREE } from '../gazetteerFile.js';
import { compileAreas } from './areas.js';
import { findCities } from './districts.js';
import { areaChainsIn, readTowns } from './geonames.js';
import { compileKeys, countWords } from './keyTable.js';
import { localScriptPattern, townSpellings } from './townKeys.js';

const MAX_NAME_COUNT = 255;

/** For each town, whether a larger one has the same name and city, and the same areas down to `depth`. */
function findRepeats(towns, cityIndexes, chains, depth) {
    const seen = new Set();
    return towns.map(({ name }, index) => {
        const label = [name, cityIndexes[index], ...chains[index].slice(0, depth).map((area) => area.name)].join();
        return seen.has(label) || !seen.add(label);
    });
}

/**
 * The tables of a gazetteer file, from GeoNames' cities500.txt, a Map of its area codes ("US.OR", "US.OR.051") to names,
 * and the countries of iso3166-2-db.
 */
export function compileGazetteer(citiesText, areaNames, isoCountries = {}) {
    const towns = readTowns(citiesText);
    if (towns.length === 0) throw new Error('The cities file holds no towns.');
    const cityIndexes = findCities(towns);
    const chains = towns.map(areaChainsIn(towns, areaNames, isoCountries));
    const { areaIndexes, areas, areaKeys } = compileAreas(chains);

    const needsCounty = findRepeats(towns, cityIndexes, chains, 2);
    const isRepeat = findRepeats(towns, cityIndexes, chains, 3);
    const wordCounts = countWords(towns.map(({ name }) => name));
    const countryCodes = [...new Set(towns.map(({ countryCode }) => countryCode))];
    const scripts = new Map(countryCodes.map((code) => [code, localScriptPattern(code)]));
    const { owners, ...townKeys } = compileKeys(
        towns.map((town, index) => {
            // Nobody could choose between two equal rows, so only the larger town is offered.
            const isOffered = !needsCounty[index] || (chains[index].length === 3 && !isRepeat[index]);
            return isOffered ? townSpellings(town, scripts.get(town.countryCode), wordCounts) : [];
        }),
    );

    const newest = towns.reduce((date, town) => (town.modified > date ? town.modified : date), '');
    return {
        credit: `Adapted from GeoNames (https://www.geonames.org), data of ${newest}, under CC BY 4.0.`,
        towns: {
            names: towns.map(({ name }) => name),
            lats: towns.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
            lngs: towns.map(({ lng }) => Math.round(lng * UNITS_PER_DEGREE)),
            populations: towns.map(({ population }) => population),
            nameCounts: towns.map(({ alternates }) => Math.min(alternates.length, MAX_NAME_COUNT)),
            cityIndexes,
            areaIndexes,
            needsCounty,
        },
        townKeys: { ...townKeys, keyTowns: owners },
        areas,
        areaKeys,
    };
}
