// Reads an OpenStreetMap extract into drafts. Each stage leaves its work in spills for the next, so the memory that it
// takes does not grow with the file.
import { join } from 'node:path';
import { batchesOf, discard } from '../spill.js';
import { NODE, RELATION, WAY } from './Group.js';
import { OUT_OF_ORDER, directoryOf, presumedSpans, splitIntoRuns } from './runs.js';

// Of the time that a whole import takes.
const SHARES = { survey: 0.01, relations: 0.02, ways: 0.14, nodes: 0.2, trace: 0.05, describe: 0.47 };
// An extract without dates gives 1970.
const EARLIEST_SECONDS = Date.UTC(2004) / 1000;

/** Files every feature under its tiles, and gives the time of the latest edit. */
async function gatherFeatures(runs, { pool, folder, findsLatestEdit }) {
    const runsOf = (type) => runs.filter(({ spans }) => spans[type]);
    const stage = (task, parts, share, directory) =>
        pool.map(parts, share, (part) => pool.run(task, { folder, part, directory, findsLatestEdit }));

    const relations = await stage('scanRelations', runsOf(RELATION), SHARES.relations, directoryOf(runs, WAY));
    const ways = await stage('scanWays', runsOf(WAY), SHARES.ways, directoryOf(runs, NODE));
    const nodes = await stage('scanNodes', runsOf(NODE), SHARES.nodes);
    await Promise.all([stage('traceWays', ways, SHARES.trace), discard(folder, 'nodeRequests')]);
    await Promise.all([
        stage('traceRelations', batchesOf(join(folder, 'members')), SHARES.relations),
        discard(folder, 'positions'),
        discard(folder, 'ways'),
    ]);
    return Math.max(...[...relations, ...ways, ...nodes].map(({ editSeconds }) => editSeconds));
}

async function gatherInAnyOrder(runs, context) {
    const { pool, folder } = context;
    try {
        const firsts = await pool.map(runs, SHARES.survey, (run) => pool.run('firstEntityIn', run));
        for (const run of runs) {
            run.next = firsts[run.index + 1];
            run.spans = presumedSpans(run, firsts[run.index]);
        }
        return await gatherFeatures(runs, context);
    } catch (error) {
        if (error.message !== OUT_OF_ORDER) throw error;
        await discard(folder);
        await pool.map(runs, 0, async (run) => (run.spans = await pool.run('spansIn', run)));
        return gatherFeatures(runs, context);
    }
}

/**
 * Leaves the drafts of an extract's places in `scratch`, and its own working files in `folder`. Gives its `dataDate`,
 * unless neither its header nor its edits have one.
 */
export async function readExtract(extract, { pool, scratch, folder, towns, today }) {
    const findsLatestEdit = extract.dateSeconds < EARLIEST_SECONDS;
    const [editSeconds] = await Promise.all([
        gatherInAnyOrder(splitIntoRuns(extract), { pool, folder, findsLatestEdit }),
        pool.assist({ towns }),
    ]);
    await pool.map(batchesOf(join(folder, 'features')), SHARES.describe, (batch) => {
        const { port1, port2 } = new MessageChannel();
        return Promise.all([
            pool.run('describeTiles', { folder, scratch, batch, today, port: port1 }, [port1]),
            pool.assist({ towns, port: port2 }, [port2]),
        ]);
    });

    const seconds = findsLatestEdit ? editSeconds : extract.dateSeconds;
    return { dataDate: seconds < EARLIEST_SECONDS ? undefined : new Date(seconds * 1000).toISOString() };
}
