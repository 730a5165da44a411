import { areaLabel } from './areas.js';
import { GAZETTEER_PATH, UNITS_PER_DEGREE, readGazetteerFile } from './gazetteerFile.js';
import { searchTowns } from './search.js';

/** The world's towns, indexed from 0 to `count` - 1 in order of falling population. */
export function loadTowns(path = GAZETTEER_PATH) {
    const gazetteer = readGazetteerFile(path);
    const { names, lats, lngs, populations, areas, areaIndexes } = gazetteer;

    function pointAt(index) {
        return {
            lat: lats[index] / UNITS_PER_DEGREE,
            lng: lngs[index] / UNITS_PER_DEGREE,
            population: populations[index],
        };
    }

    function townAt(index) {
        const name = names.at(index);
        const area = areaLabel(areas[areaIndexes[index]], name);
        const { lat, lng } = pointAt(index);
        return { label: `${name}, ${area}`, name, area, lat, lng };
    }

    return {
        count: names.length,
        pointAt,
        townAt,
        countryAt: (index) => areas[areaIndexes[index]].countryCode,
        suggest: (query) => searchTowns(gazetteer, query).map(townAt),
    };
}
