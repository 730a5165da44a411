import { parse } from 'csv-parse/sync';
import { UNITS_PER_DEGREE } from './gazetteerFile.js';
import { localScriptPattern, townKeys } from './townKeys.js';

const GEONAMES_COLUMNS = `id name asciiName alternates lat lng featureClass featureCode countryCode otherCountries
    admin1 admin2 admin3 admin4 population elevation terrainHeight timeZone modified`.split(/\s+/);

// Historical, abandoned and destroyed places.
const GONE = new Set(['PPLH', 'PPLQ', 'PPLW']);
const RENUMBERED_SHARE = 0.5;

// In daily use but missing from the source, by GeoNames id.
const NICKNAMES = { 4140963: 'DC', 4335045: 'NOLA', 3530597: 'CDMX' };

const beforeComma = (name) => name.split(',')[0].trim();

function readTowns(citiesText) {
    return parse(citiesText, { columns: GEONAMES_COLUMNS, delimiter: '\t', quote: false, skip_empty_lines: true })
        .filter((row) => !GONE.has(row.featureCode))
        .map((row) => ({
            ...row,
            name: beforeComma(row.name),
            asciiName: beforeComma(row.asciiName),
            alternates: row.alternates.split(',').concat(NICKNAMES[row.id] ?? []),
            population: Number(row.population),
            regionId: `${row.countryCode}.${row.admin1}`,
        }))
        .sort((a, b) => b.population - a.population);
}

function describeCountry(code, towns, regionNames) {
    const nameIn = (language) => new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code);
    const unknown = towns.filter((town) => !regionNames.has(town.regionId));
    return {
        name: nameIn('en').replace(/ SAR China$/, ''),
        localName: nameIn(new Intl.Locale('und', { region: code }).maximize().language),
        script: localScriptPattern(code),
        // Sources of different dates can straddle a renumbering. The codes that still match then name wrong regions.
        hasRegions: unknown.length < towns.length * RENUMBERED_SHARE,
    };
}

function describeCountries(towns, regionNames) {
    const codes = [...new Set(towns.map((town) => town.countryCode))];
    const townsOf = (code) => towns.filter((town) => town.countryCode === code);
    return new Map(codes.map((code) => [code, describeCountry(code, townsOf(code), regionNames)]));
}

/** A town's area without and with its district. The second tells it from a larger namesake in the same region. */
function areaChoices(town, country, regionNames) {
    const nameOf = (id) => (country.hasRegions && regionNames.get(id)) || '';
    const area = {
        district: '',
        region: nameOf(town.regionId).replace(/^State of /, ''),
        regionCode: town.admin1,
        country: country.name,
        localCountry: country.localName,
        countryCode: town.countryCode,
    };
    return [area, { ...area, district: nameOf(`${town.regionId}.${town.admin2}`) }].map((one) => JSON.stringify(one));
}

/** Turns GeoNames' cities500.txt and a Map of admin codes ("US.OR", "US.OR.051") to names into the file's contents. */
export function compileGazetteer(citiesText, regionNames) {
    const towns = readTowns(citiesText);
    if (towns.length === 0) throw new Error('The cities file holds no towns.');
    const countries = describeCountries(towns, regionNames);
    const areaIndexes = new Map();
    const labels = new Set();
    const entries = [];

    const townAreas = towns.map((town, index) => {
        const country = countries.get(town.countryCode);
        const choices = areaChoices(town, country, regionNames);
        const area = choices.find((choice) => !labels.has(town.name + choice)) ?? choices[0];
        // Nobody could choose between two equal rows, so only the larger town is offered.
        if (!labels.has(town.name + area)) {
            for (const [key, kind] of townKeys(town, country.script)) entries.push({ key, kind, index });
        }
        labels.add(town.name + area);
        if (!areaIndexes.has(area)) areaIndexes.set(area, areaIndexes.size);
        return areaIndexes.get(area);
    });
    entries.sort((a, b) => (a.key > b.key) - (a.key < b.key));

    const newest = towns.reduce((date, town) => (town.modified > date ? town.modified : date), '');
    return {
        credit: `Adapted from GeoNames (https://www.geonames.org), data of ${newest}, under CC BY 4.0.`,
        areas: [...areaIndexes.keys()].map((area) => JSON.parse(area)),
        names: towns.map((town) => town.name),
        lats: towns.map((town) => Math.round(town.lat * UNITS_PER_DEGREE)),
        lngs: towns.map((town) => Math.round(town.lng * UNITS_PER_DEGREE)),
        populations: towns.map((town) => town.population),
        areaIndexes: townAreas,
        keys: entries.map((entry) => entry.key),
        keyKinds: entries.map((entry) => entry.kind),
        keyTowns: entries.map((entry) => entry.index),
    };
}
