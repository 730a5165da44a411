// Usage: node server/importer/brands/build.js < nsi.json > server/importer/brands/names.tsv
import { json } from 'node:stream/consumers';

const LISTS = ['restaurant', 'fast_food', 'cafe', 'ice_cream', 'bar'].map((amenity) => `brands/amenity/${amenity}`);
// A country, or a UN code for the world or a part of it.
const AREA = /^([a-z]{2}\b|\d{3}$)/;

const { nsi } = await json(process.stdin);
const brands = new Map();
for (const { tags, locationSet } of LISTS.flatMap((list) => nsi[list].items)) {
    const [id = '', name] = [tags['brand:wikidata'], tags.name ?? tags.brand];
    if (!brands.has(id || name)) brands.set(id || name, { id, areas: new Set(), names: new Set() });
    const { areas, names } = brands.get(id || name);
    names.add(name);
    for (const area of locationSet.include.flatMap((code) => AREA.exec(code)?.[0] ?? [])) areas.add(area.toUpperCase());
}
for (const { id, areas, names } of brands.values()) {
    if (areas.size > 0) console.log([[...areas].sort().join(' '), id, ...names].join('\t'));
}
