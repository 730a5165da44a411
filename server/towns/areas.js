import { fold } from '../../rules/text.js';
import { keyOf, wordsOf } from './keys.js';

const COUNTRY_NICKNAMES = {
    AE: ['UAE'],
    CD: ['DRC', 'DR Congo', 'Democratic Republic of the Congo'],
    CI: ['Ivory Coast'],
    CZ: ['Czech Republic'],
    GB: ['UK', 'Great Britain', 'Britain'],
    KR: ['Korea'],
    MM: ['Burma'],
    NL: ['Holland', 'The Netherlands'],
    TR: ['Turkey'],
    US: ['USA', 'America', 'United States of America'],
};

// GeoNames codes US states by their postal letters, but numbers these.
const POSTAL_CODES = {
    Alberta: 'AB',
    'British Columbia': 'BC',
    Manitoba: 'MB',
    'New Brunswick': 'NB',
    'Newfoundland and Labrador': 'NL',
    'Northwest Territories': 'NT',
    'Nova Scotia': 'NS',
    Nunavut: 'NU',
    Ontario: 'ON',
    'Prince Edward Island': 'PEI',
    Quebec: 'QC',
    Saskatchewan: 'SK',
    Yukon: 'YT',
    'Australian Capital Territory': 'ACT',
    'New South Wales': 'NSW',
    'Northern Territory': 'NT',
    Queensland: 'QLD',
    'South Australia': 'SA',
    Tasmania: 'TAS',
    Victoria: 'VIC',
    'Western Australia': 'WA',
};

// "Richmond, CA" means California before Canada, and "Springfield, MI" Michigan before a half-typed Missouri.
const FIT = { whole: 1, countryCode: 0.1, halfTyped: 0.001, none: 0 };

const keysOf = (names) => names.filter(Boolean).map((name) => keyOf(wordsOf(name)));

function spell({ district, region, regionCode, country, localCountry, countryCode }) {
    const regions = keysOf([region, POSTAL_CODES[region] ?? regionCode, district && `${district} ${region}`]);
    const countries = keysOf([country, localCountry, ...(COUNTRY_NICKNAMES[countryCode] ?? [])]);
    const code = countryCode.toLowerCase();
    const both = regions.flatMap((first) => [...countries, code].map((second) => first + second));
    return { code, spellings: [...new Set([...regions, ...countries, ...both])] };
}

const spelled = new WeakMap();

function areaFit(area, key) {
    if (!spelled.has(area)) spelled.set(area, spell(area));
    const { code, spellings } = spelled.get(area);
    if (spellings.includes(key)) return FIT.whole;
    if (code === key) return FIT.countryCode;
    return spellings.some((spelling) => spelling.startsWith(key)) ? FIT.halfTyped : FIT.none;
}

/** Gives, by area index, how well the key of what follows a town's name ("orusa") describes that area, from 0 to 1. */
export function areaFitter(areas, key) {
    const fits = new Map();
    return (index) => {
        if (!fits.has(index)) fits.set(index, areaFit(areas[index], key));
        return fits.get(index);
    };
}

/** "Oregon, United States" for Portland, but just "Japan" for Tokyo. */
export function areaLabel({ district, region, country }, townName) {
    return [district, fold(region) !== fold(townName) && region, country].filter(Boolean).join(', ');
}
