import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RADIANS } from '../../rules/geo.js';
import { recordsIn } from '../../server/importer/recordsIn.js';
import { METRES_PER_DEGREE } from '../../server/importer/tiles.js';
import { encodeOsmPbf } from './osmPbf.js';
import { createFolder } from './placesDir.js';

const STREET_GAP_M = 300;

/** Reads "amenity=cafe, name=Zed" as tags. */
export const tagsOf = (text) => Object.fromEntries(text.split(', ').map((tag) => tag.split('=')));

/** The corners of a square around `[east, north]`, with the first repeated to close it. */
export function square(sideM, [east, north] = [0, 0]) {
    const half = sideM / 2;
    return [-1, 1, 1, -1, -1].map((x, at) => [east + x * half, north + (at === 2 || at === 3 ? half : -half)]);
}

/**
 * Draws a made-up map. Positions are `[east, north]` in metres from `origin`, where by default four of an import's
 * tiles meet. `layout` is for encodeOsmPbf.
 */
export function createMap(origin = { lat: 10, lng: 20 }, layout) {
    const entities = [];
    let lastId = 0;

    function add(entity) {
        const { type, id = ++lastId } = entity;
        const added = { ...entity, id, providerId: `osm:${type}/${id}` };
        entities.push(added);
        return added;
    }

    function pointAt([east, north]) {
        const lng = origin.lng + east / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS));
        return { lat: origin.lat + north / METRES_PER_DEGREE, lng: lng > 180 ? lng - 360 : lng };
    }

    const node = (tags, position = [0, 0], more) => add({ type: 'node', tags, ...pointAt(position), ...more });
    const way = (tags, line, more) =>
        add({ type: 'way', tags, refs: line.map((position) => node({}, position).id), ...more });
    const relation = (tags, members) => add({ type: 'relation', tags: { type: 'multipolygon', ...tags }, members });
    const clip = (id) => entities.splice(entities.map((entity) => entity.id).indexOf(id), 1);
    const save = (path) => writeFile(path, encodeOsmPbf(entities, layout));

    async function everyRecord(town = { name: 'Testbury', country: 'GB' }, options) {
        const path = join(createFolder(), 'map.osm.pbf');
        await save(path);
        const towns = { recordsAround: (centre) => [{ ...centre, ...town, state: town.country, population: 1000 }] };
        return recordsIn(path, { towns, today: '2026-06-15', ...options }).catch((error) => {
            if (error.message.includes('holds no places')) return [];
            throw error;
        });
    }

    const records = async (...how) => (await everyRecord(...how)).filter(({ isClosed }) => !isClosed);
    const closures = async () => (await everyRecord()).filter(({ isClosed }) => isClosed);
    const byName = async () => Object.fromEntries((await records()).map((record) => [record.name, record]));

    return { node, way, relation, clip, pointAt, save, records, closures, byName };
}

/** Imports one node for each set of tags, along a street. Gives their records in order, undefined where left out. */
export async function importTags(tagSets, town) {
    const map = createMap();
    const nodes = tagSets.map((tags, at) => map.node({ name: `Spot ${at}`, ...tags }, [at * STREET_GAP_M, 0]));
    const records = await map.records(town);
    return nodes.map(({ providerId }) => records.find((record) => record.providerId === providerId));
}

/** The record of one node, from tags written as for `tagsOf`. */
export const importOne = async (text, town) => (await importTags([tagsOf(text)], town))[0];
