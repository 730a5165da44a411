import { parse } from 'csv-parse/sync';
import { memoize } from '../../memoize.js';

const COLUMNS = `id name asciiName alternates lat lng featureClass featureCode countryCode otherCountries
    admin1 admin2 admin3 admin4 population elevation terrainHeight timeZone modified`.split(/\s+/);

// Historical, abandoned and destroyed places.
const GONE = new Set(['PPLH', 'PPLQ', 'PPLW']);
const RENUMBERED_SHARE = 0.5;
const MAX_COUNTRIES = 300;

// In daily use but missing from the source, by GeoNames id.
const NICKNAMES = { 4140963: ['DC'], 4335045: ['NOLA'], 3530597: ['CDMX'] };

const beforeComma = (name) => name.split(',')[0].trim();
const lettersOnly = (...codes) => codes.filter((code) => /^[A-Z]{2,}$/.test(code));

/** The towns of a GeoNames cities file, from the most populous to the least. */
export function readTowns(citiesText) {
    return parse(citiesText, { columns: COLUMNS, delimiter: '\t', quote: false, skip_empty_lines: true })
        .filter((row) => !GONE.has(row.featureCode))
        .map((row) => ({
            name: beforeComma(row.name),
            asciiName: beforeComma(row.asciiName),
            alternates: row.alternates.split(','),
            nicknames: NICKNAMES[row.id] ?? [],
            lat: Number(row.lat),
            lng: Number(row.lng),
            population: Number(row.population),
            featureCode: row.featureCode,
            modified: row.modified,
            countryCode: row.countryCode,
            admin1: row.admin1,
            admin2: row.admin2,
            regionId: `${row.countryCode}.${row.admin1}`,
            // The smallest unit of government that holds all of it, as a path: "GB/ENG/GLA/".
            unit: `${[row.countryCode, row.admin1, row.admin2, row.admin3, row.admin4].filter(Boolean).join('/')}/`,
        }))
        .sort((a, b) => b.population - a.population);
}

/** A function from a town to the chain of its areas, as areas.js takes it. */
export function areaChainsIn(towns, areaNames, isoCountries) {
    const describeCountry = memoize(MAX_COUNTRIES, (code) => {
        const { names = {}, iso3, regions = [] } = isoCountries[code] ?? {};
        const nameIn = (language) => new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code);
        const localName = nameIn(new Intl.Locale('und', { region: code }).maximize().language);
        const own = towns.filter((town) => town.countryCode === code);
        const unknown = own.filter((town) => !areaNames.has(town.regionId));
        return {
            country: {
                name: nameIn('en').replace(/ SAR China$/, ''),
                code,
                otherNames: [localName, ...Object.values(names)],
                shortForms: lettersOnly(code, iso3),
            },
            isoRegions: new Map(regions.map((region) => [region.admin, region])),
            // Sources of different dates can straddle a renumbering. The codes that still match then name wrong regions.
            hasRegions: unknown.length < own.length * RENUMBERED_SHARE,
        };
    });

    return ({ countryCode, regionId, admin1, admin2 }) => {
        const { country, isoRegions, hasRegions } = describeCountry(countryCode);
        if (!hasRegions || !areaNames.has(regionId)) return [country];

        const { iso, names = {} } = isoRegions.get(admin1) ?? {};
        const code = iso ? `${countryCode}-${iso}` : countryCode;
        const name = areaNames.get(regionId).replace(/^State of /, '');
        const region = { name, code, otherNames: [...lettersOnly(iso, admin1), ...Object.values(names)] };
        const county = { name: areaNames.get(`${regionId}.${admin2}`), code, shortForms: lettersOnly(admin2) };
        return county.name ? [country, region, county] : [country, region];
    };
}
