// Reads an OpenStreetMap extract into source-neutral records. Each stage leaves its work in spills for the next, so the
// memory that it takes does not grow with the file.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addTo } from '../../addTo.js';
import { batchesOf, partitionOf } from '../spill.js';
import { TILE_RADIUS_M, middleOf } from '../tiles.js';
import { NODE, RELATION, WAY } from './Group.js';
import { OUT_OF_ORDER, directoryOf, presumedSpans, splitIntoRuns } from './runs.js';

// Of the time that a whole import takes.
const SHARES = { survey: 0.01, relations: 0.02, ways: 0.13, nodes: 0.19, trace: 0.05, describe: 0.42 };
// An extract without dates gives 1970.
const EARLIEST_SECONDS = Date.UTC(2004) / 1000;

/** Files every feature under its tiles. Gives the `tiles` that have a place in them, and the latest edit. */
async function gatherFeatures(runs, { pool, folder, findsLatestEdit }) {
    const found = { tiles: new Set(), editSeconds: 0 };
    const runsOf = (type) => runs.filter(({ spans }) => spans[type]);
    const stage = (task, parts, share, directory) =>
        pool.each(parts, share, async (part) => {
            const job = { folder, part, directory, findsLatestEdit };
            const { tiles = [], editSeconds = 0, pointCount } = await pool.run(task, job);
            if (pointCount !== undefined) part.pointCount = pointCount;
            for (const tile of tiles) found.tiles.add(tile);
            found.editSeconds = Math.max(found.editSeconds, editSeconds);
        });

    await stage('scanRelations', runsOf(RELATION), SHARES.relations, directoryOf(runs, WAY));
    await stage('scanWays', runsOf(WAY), SHARES.ways, directoryOf(runs, NODE));
    await stage('scanNodes', runsOf(NODE), SHARES.nodes);
    await rm(join(folder, 'nodeRequests'), { recursive: true, force: true });
    await stage('traceWays', runsOf(WAY), SHARES.trace);
    await rm(join(folder, 'positions'), { recursive: true, force: true });
    await stage('traceRelations', batchesOf(join(folder, 'members')), SHARES.relations);
    return found;
}

async function gatherInAnyOrder(runs, context) {
    const { pool, folder } = context;
    try {
        await pool.each(runs, SHARES.survey, async (run) => (run.first = await pool.run('firstEntityIn', run)));
        for (const run of runs) run.next = runs[run.index + 1]?.first;
        for (const run of runs) run.spans = presumedSpans(run, run.next);
        return await gatherFeatures(runs, context);
    } catch (error) {
        if (error.message !== OUT_OF_ORDER) throw error;
        await rm(folder, { recursive: true, force: true });
        await pool.each(runs, 0, async (run) => (run.spans = await pool.run('spansIn', run)));
        return gatherFeatures(runs, context);
    }
}

/** Hands an extract's places to records.js. Gives its `dataDate`, unless neither its header nor its edits have one. */
export async function readExtract(extract, { pool, scratch, towns, today }) {
    const answerQuestions = pool.startAssistant(new URL('lookups.js', import.meta.url));
    const folder = join(scratch, 'osm');
    const findsLatestEdit = extract.dateSeconds < EARLIEST_SECONDS;
    const { tiles, editSeconds } = await gatherInAnyOrder(splitIntoRuns(extract), { pool, folder, findsLatestEdit });

    const tilesIn = new Map();
    for (const tile of tiles) addTo(tilesIn, partitionOf(tile), tile);
    await pool.each(batchesOf(join(folder, 'features')), SHARES.describe, (batch) => {
        const townsByTile = new Map();
        for (let partition = batch.from; partition < batch.to; partition++) {
            for (const tile of tilesIn.get(partition) ?? []) {
                townsByTile.set(tile, towns.recordsAround(middleOf(tile), TILE_RADIUS_M));
            }
        }
        const { port1: port, port2: otherPort } = new MessageChannel();
        const describing = pool.run('describeTiles', { folder, scratch, batch, townsByTile, today, port }, [port]);
        return Promise.all([describing, answerQuestions(otherPort, [otherPort])]);
    });
    await rm(folder, { recursive: true });

    const seconds = findsLatestEdit ? editSeconds : extract.dateSeconds;
    return { dataDate: seconds < EARLIEST_SECONDS ? undefined : new Date(seconds * 1000).toISOString() };
}
