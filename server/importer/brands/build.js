// Usage: node server/importer/brands/build.js < nsi.json > server/importer/brands/names.tsv
import { json } from 'node:stream/consumers';

const LISTS = ['brands/amenity/restaurant', 'brands/amenity/fast_food', 'brands/amenity/bar'];
const COUNTRY_OR_WORLD = /^([a-z]{2}\b|001$)/;

const { nsi } = await json(process.stdin);
const namesByArea = new Map();
for (const { tags, locationSet } of LISTS.flatMap((list) => nsi[list].items)) {
    for (const area of locationSet.include.flatMap((code) => COUNTRY_OR_WORLD.exec(code)?.[0] ?? [])) {
        namesByArea.set(area, (namesByArea.get(area) ?? new Set()).add(tags.name ?? tags.brand));
    }
}
for (const area of [...namesByArea.keys()].sort())
    console.log([area.toUpperCase(), ...namesByArea.get(area)].join('\t'));
