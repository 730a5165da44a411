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
const SHARES = { survey: 0.01, relations: 0.02, ways: 0.14, nodes: 0.2, trace: 0.05, describe: 0.47 };
// An extract without dates gives 1970.
const EARLIEST_SECONDS = Date.UTC(2004) / 1000;

const discard = (...path) => rm(join(...path), { recursive: true, force: true });

/** Files every feature under its tiles. Gives the `tiles` that have a place in them, and the latest edit. */
async function gatherFeatures(runs, { pool, folder, findsLatestEdit }) {
    const found = { tiles: new Set(), editSeconds: 0 };
    const runsOf = (type) => runs.filter(({ spans }) => spans[type]);
    const stage = (task, parts, share, directory) =>
        pool.each(parts, share, async (part, call) => {
            const job = { folder, part, directory, findsLatestEdit };
            const { tiles = [], editSeconds = 0, pointCount } = await call(task, job);
            if (pointCount !== undefined) part.pointCount = pointCount;
            for (const tile of tiles) found.tiles.add(tile);
            found.editSeconds = Math.max(found.editSeconds, editSeconds);
        });

    await stage('scanRelations', runsOf(RELATION), SHARES.relations, directoryOf(runs, WAY));
    await stage('scanWays', runsOf(WAY), SHARES.ways, directoryOf(runs, NODE));
    await stage('scanNodes', runsOf(NODE), SHARES.nodes);
    await Promise.all([stage('traceWays', runsOf(WAY), SHARES.trace), discard(folder, 'nodeRequests')]);
    const batches = batchesOf(join(folder, 'members'));
    await Promise.all([
        stage('traceRelations', batches, SHARES.relations),
        discard(folder, 'positions'),
        discard(folder, 'ways'),
    ]);
    return found;
}

async function gatherInAnyOrder(runs, context) {
    const { pool, folder } = context;
    try {
        await pool.each(runs, SHARES.survey, async (run, call) => (run.first = await call('firstEntityIn', run)));
        for (const run of runs) run.next = runs[run.index + 1]?.first;
        for (const run of runs) run.spans = presumedSpans(run, run.next);
        return await gatherFeatures(runs, context);
    } catch (error) {
        if (error.message !== OUT_OF_ORDER) throw error;
        await discard(folder);
        await pool.each(runs, 0, async (run, call) => (run.spans = await call('spansIn', run)));
        return gatherFeatures(runs, context);
    }
}

async function describePlaces(tiles, { pool, folder, scratch, towns, today }) {
    const tilesIn = new Map();
    for (const tile of tiles) addTo(tilesIn, partitionOf(tile), tile);

    function describeBatch(batch, call) {
        const townsByTile = new Map();
        for (let partition = batch.from; partition < batch.to; partition++) {
            for (const tile of tilesIn.get(partition) ?? []) {
                townsByTile.set(tile, towns.recordsAround(middleOf(tile), TILE_RADIUS_M));
            }
        }
        const { port1: port, port2: otherPort } = new MessageChannel();
        return Promise.all([
            pool.assistant('answerQuestions', otherPort, [otherPort]),
            call('describeTiles', { folder, scratch, batch, townsByTile, today, port }, [port]),
        ]);
    }
    // Two batches each, so that a thread has work while it waits for its answers.
    await pool.each(batchesOf(join(folder, 'features')), SHARES.describe, describeBatch, [...pool.crew, ...pool.crew]);
}

/** Has each thread load what it will need to describe places. */
export function prepareToRead({ assistant, crew }) {
    return Promise.all([assistant('answerQuestions'), ...crew.map((call) => call('describeTiles'))]);
}

/**
 * Hands an extract's places to records.js, and leaves its own working files in `folder`. Gives its `dataDate`, unless
 * neither its header nor its edits have one.
 */
export async function readExtract(extract, { pool, scratch, folder, towns, today }) {
    const findsLatestEdit = extract.dateSeconds < EARLIEST_SECONDS;
    const { tiles, editSeconds } = await gatherInAnyOrder(splitIntoRuns(extract), { pool, folder, findsLatestEdit });
    await describePlaces(tiles, { pool, folder, scratch, towns, today });

    const seconds = findsLatestEdit ? editSeconds : extract.dateSeconds;
    return { dataDate: seconds < EARLIEST_SECONDS ? undefined : new Date(seconds * 1000).toISOString() };
}
