import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EARTH_RADIUS_M, RADIANS } from '../../rules/geo.js';
import { importPlaces } from '../../server/importer/importPlaces.js';
import { encodeOsmPbf } from './osmPbf.js';

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;
const STREET_GAP_M = 300;

/** Reads "amenity=cafe, name=Zed" as tags. */
export const tagsOf = (text) => Object.fromEntries(text.split(', ').map((tag) => tag.split('=')));

/** The corners of a square around `[east, north]`, with the first repeated to close it. */
export function square(sideM, [east, north] = [0, 0]) {
    const half = sideM / 2;
    return [-1, 1, 1, -1, -1].map((x, at) => [east + x * half, north + (at === 2 || at === 3 ? half : -half)]);
}

/** Draws a made-up map. Positions are `[east, north]` in metres from `origin`. */
export function createMap(origin = { lat: 10, lng: 20 }, typeOrder) {
    const entities = [];
    let lastId = 0;

    function add(entity) {
        const added = { ...entity, id: ++lastId, providerId: `osm:${entity.type}/${lastId}` };
        entities.push(added);
        return added;
    }

    function pointAt([east, north]) {
        const lng = origin.lng + east / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS));
        return { lat: origin.lat + north / METRES_PER_DEGREE, lng: lng > 180 ? lng - 360 : lng };
    }

    const node = (tags, position = [0, 0]) => add({ type: 'node', tags, ...pointAt(position) });
    const way = (tags, line) => add({ type: 'way', tags, refs: line.map((position) => node({}, position).id) });
    const relation = (tags, members) => add({ type: 'relation', tags: { type: 'multipolygon', ...tags }, members });
    const clip = (id) => entities.splice(entities.map((entity) => entity.id).indexOf(id), 1);
    const save = (path) => writeFile(path, encodeOsmPbf(entities, { typeOrder }));

    async function records(town = { name: 'Testbury', country: 'GB' }) {
        const folder = await mkdtemp(join(tmpdir(), 'whimbout-map-'));
        try {
            const path = join(folder, 'map.osm.pbf');
            await save(path);
            return (await importPlaces(path, { nearestTown: () => town, today: '2026-06-15', onProgress() {} }))
                .records;
        } finally {
            await rm(folder, { recursive: true });
        }
    }

    return { node, way, relation, clip, pointAt, save, records };
}

/** Imports one node for each set of tags, along a street. Gives their records in order, undefined where left out. */
export async function importTags(tagSets, town) {
    const map = createMap();
    const nodes = tagSets.map((tags, at) => map.node({ name: `Spot ${at}`, ...tags }, [at * STREET_GAP_M, 0]));
    const records = await map.records(town);
    return nodes.map(({ providerId }) => records.find((record) => record.providerId === providerId));
}
