import { TextColumn } from '../TextColumn.js';
import { compileAreas } from './areas.js';

/** Version 1 had one table and a list of areas, and knew nothing of districts or fame. */
export function migrateFromVersion1({ keys, keyKinds, keyTowns, ...towns }, oldAreas) {
    const chains = oldAreas.map(({ district, region, regionCode, country, localCountry, countryCode: code }) =>
        [
            { name: country, code, otherNames: [localCountry], shortForms: [code] },
            { name: region, code, otherNames: [regionCode] },
            { name: district, code },
        ].filter(({ name }) => name),
    );
    const { areaIndexes, areas, areaKeys } = compileAreas(Array.from(towns.areaIndexes, (index) => chains[index]));
    return {
        towns: {
            ...towns,
            nameCounts: new Uint8Array(areaIndexes.length),
            cityIndexes: new Int32Array(areaIndexes.length).fill(-1),
            areaIndexes,
            needsCounty: new Uint8Array(areaIndexes.length).fill(1),
        },
        townKeys: { keys, keyKinds, keyTowns },
        areas,
        areaKeys: { ...areaKeys, keys: TextColumn.from(areaKeys.keys) },
    };
}
