import { EARTH_RADIUS_M, RADIANS, metresBetween } from '../../rules/geo.js';
import { fold } from '../../rules/text.js';
import { GAZETTEER_PATH, UNITS_PER_DEGREE, readGazetteerFile } from './gazetteerFile.js';
import { CELL_M, TOWNS_WEIGHED, indexTowns, likeliestTown } from './nearestTown.js';
import { searchTowns } from './search.js';

const METRES_PER_UNIT = (EARTH_RADIUS_M * RADIANS) / UNITS_PER_DEGREE;
const NEAREST_TOWN_M = 100000;
const CITY_TIMES = 4;
const SURE_CITY_POPULATION = 30000;
// The world has a name of its own for a famous town. Up to this many are only spellings in other scripts.
const ORDINARY_NAME_COUNT = 30;
const MIN_PROMINENCE = 100;

/** A town's population, times its fame. */
function prominenceOf(population, nameCount) {
    return Math.max(population, MIN_PROMINENCE) * Math.max(1, nameCount / ORDINARY_NAME_COUNT) ** 3;
}

/** The world's towns, indexed from 0 to `count` - 1 in order of falling population. Only `suggest` needs keys. */
export function loadTowns(path = GAZETTEER_PATH, { hasKeys = true } = {}) {
    const tables = readGazetteerFile(path, hasKeys ? [] : ['townKeys', 'areaKeys']);
    const { names, lats, lngs, populations, nameCounts, cityIndexes, areaIndexes, needsCounty } = tables.towns;
    const { areas } = tables;

    const pointAt = (index) => ({
        lat: lats[index] / UNITS_PER_DEGREE,
        lng: lngs[index] / UNITS_PER_DEGREE,
        population: populations[index],
    });
    const around = indexTowns(names.length, pointAt);
    const prominences = new Float32Array(populations).map((people, index) => prominenceOf(people, nameCounts[index]));
    // The latitudes alone part most pairs, at no cost.
    const isWithin = (town, metres, other) =>
        Math.abs(lats[town] - lats[other]) * METRES_PER_UNIT <= metres &&
        metresBetween(pointAt(town), pointAt(other)) <= metres;
    const gazetteer = { ...tables, prominences, isWithin };

    const areaNames = (area) => (area < 0 ? [] : [...areaNames(areas.parents[area]), areas.names.at(area)]);

    /** A town's city, or else itself. A suburb is no part of a neighbour of about its own size. */
    function cityOf(index) {
        const city = cityIndexes[index];
        return populations[city] >= Math.min(CITY_TIMES * populations[index], SURE_CITY_POPULATION) ? city : index;
    }

    /** The area is "Oregon, United States" for Portland, "Japan" for Tokyo, and "Berlin, Germany" for Kreuzberg. */
    function townAt(index) {
        const name = names.at(index);
        const city = cityOf(index) !== index && names.at(cityOf(index));
        const [country, region = '', county] = areaNames(areaIndexes[index]);
        const isRegionNews = fold(region) !== fold(city || name);
        const parts = new Set([
            city !== country && city,
            needsCounty[index] && county,
            isRegionNews && region,
            country,
        ]);
        const area = [...parts].filter(Boolean).join(', ');
        const { lat, lng } = pointAt(index);
        return { label: `${name}, ${area}`, name, area, lat, lng };
    }

    /** A district stands for its city here. `state` is an ISO 3166-2 code, or the country's where none is known. */
    function recordAt(index) {
        const city = cityOf(index);
        const state = areas.codes.at(areaIndexes[index]);
        const { lat, lng, population } = pointAt(index);
        return { lat, lng, population, city, name: names.at(city), country: state.slice(0, 2), state };
    }

    return {
        count: names.length,
        pointAt,
        townAt,
        around,
        /** The towns that some text most likely means, best first. `isCovered(point)` settles near ties. */
        suggest: (text, isCovered = () => false) =>
            searchTowns(gazetteer, text, (index) => isCovered(pointAt(index))).map(townAt),
        /** The town that a point lies in or by, which is never a district. It is null far from any. */
        nearest(point) {
            const records = around(point, { count: TOWNS_WEIGHED, withinM: NEAREST_TOWN_M }).map(recordAt);
            return records.length > 0 ? townAt(likeliestTown(point, records).city) : null;
        },
        /** As plain objects, every town that `townFinder` needs for the points in a circle. */
        recordsAround(centre, radiusM) {
            const furthest = pointAt(around(centre, { count: TOWNS_WEIGHED }).at(-1));
            const withinM = 2 * (radiusM + CELL_M) + metresBetween(centre, furthest);
            return around(centre, { count: Infinity, withinM }).map(recordAt);
        },
    };
}
