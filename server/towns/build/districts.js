import { metresBetween } from '../../../rules/geo.js';
import { indexTowns, reachM } from '../nearestTown.js';

const SECTION = 'PPLX';
const CITY_POPULATION = 100000;
const MIN_REACH_M = 3000;
const MAX_CORE_M = 10000;
const ALL_CITY_SHARE = 0.9;
// Each of these is in reaches of the city.
const SECTION_SPREAD = 2;
const UNIT_SPREAD = 1.25;
const CORE_SPREAD = 0.6;

const reachOf = (city) => Math.max(reachM(city.population), MIN_REACH_M);
const spreadOf = (city, town) => metresBetween(city, town) / reachOf(city);
const isInUnitOf = (city, town) => town.unit.startsWith(city.unit);

/** The towns in the unit of government of each large town. */
function groupByUnit(towns) {
    const units = new Map(towns.filter((town) => town.population >= CITY_POPULATION).map(({ unit }) => [unit, []]));
    for (const town of towns) {
        for (const { index } of town.unit.matchAll('/')) units.get(town.unit.slice(0, index + 1))?.push(town);
    }
    return units;
}

/** Tells whether a smaller town by a city is one of its districts. */
function districtTestFor(city, units) {
    const isLarge = city.population >= CITY_POPULATION;
    const unit = isLarge ? units.get(city.unit) : [];
    // Greater London is all city, and Los Angeles County is not.
    const isAllCity = unit.filter((town) => spreadOf(city, town) <= UNIT_SPREAD).length >= unit.length * ALL_CITY_SHARE;
    const coreSpread = Math.min(CORE_SPREAD, MAX_CORE_M / reachOf(city));
    return (town) => {
        if (town.featureCode === SECTION) return town.countryCode === city.countryCode && city.featureCode !== SECTION;
        const isKnownInside = isInUnitOf(city, town);
        const mayBeInside = isKnownInside || isInUnitOf(town, city);
        const spread = isKnownInside && isAllCity ? UNIT_SPREAD : coreSpread;
        return isLarge && mayBeInside && town.population < city.population / 2 && spreadOf(city, town) <= spread;
    };
}

/**
 * For each town, the index of the city that it is a district of, or -1. GeoNames marks some districts as sections without
 * saying of what, and lists the others as towns.
 */
export function findCities(towns) {
    const around = indexTowns(towns.length, (index) => towns[index]);
    const units = groupByUnit(towns);

    const claims = towns.map(() => ({ cityIndex: -1, remoteness: Infinity }));
    towns.forEach((city, cityIndex) => {
        if (claims[cityIndex].cityIndex >= 0) return;
        const isDistrict = districtTestFor(city, units);
        for (const index of around(city, { count: Infinity, withinM: SECTION_SPREAD * reachOf(city) })) {
            const town = towns[index];
            if (index <= cityIndex || !isDistrict(town)) continue;
            const remoteness = spreadOf(city, town) + (isInUnitOf(city, town) ? 0 : SECTION_SPREAD);
            if (remoteness < claims[index].remoteness) claims[index] = { cityIndex, remoteness };
        }
    });
    return claims.map(({ cityIndex }) => cityIndex);
}
