import { mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { openExtract } from './osm/extractFile.js';
import { prepareToRead, readExtract } from './osm/readExtract.js';
import { createPool } from './pool.js';
import { batchesOf } from './spill.js';

// The size of extract that repays each further thread, since each loads and compiles its code anew.
const THREADS_FROM_MB = [1, 1, 12, 24];
// Of the time that an import takes. The reader has the rest.
const SHARES = { merge: 0.03, link: 0.03, finish: 0.03 };

// This and the region's writer are loaded only once the threads are under way.
const loadTowns = async () => (await import('../towns/gazetteer.js')).loadTowns(undefined, { hasKeys: false });

/** Takes a reader's records, whatever their source, through duplicates and chains to the region's writer. */
async function refine(pool, scratch, writer) {
    const counts = { closed: 0, duplicates: 0, byCategory: Object.fromEntries(CATEGORY_IDS.map((id) => [id, 0])) };
    async function stage(task, spill, share, take = () => {}) {
        const batches = batchesOf(join(scratch, spill));
        await pool.each(batches, share, async (batch, call) => take(await call(task, { scratch, batch })), pool.crew);
    }

    await stage('mergeTiles', 'unsettled', SHARES.merge, (duplicates) => (counts.duplicates += duplicates));
    await stage('linkBranches', 'marks', SHARES.link);
    await stage('finishPlaces', 'settled', SHARES.finish, ({ encoded, closed, byCategory }) => {
        writer.add(encoded);
        counts.closed += closed;
        for (const id in byCategory) counts.byCategory[id] += byCategory[id];
    });
    return counts;
}

/**
 * Saves an extract's places in `placesDir`, as the region that `name`, `source` and `validators` describe. Gives its
 * header as `region`, those that it `replaced`, and `counts`. Working files go in `scratchDir`.
 */
export async function importRegion(path, { placesDir, scratchDir, onProgress = () => {}, ...options }) {
    const { name, source, validators, threads, today = new Date().toISOString().slice(0, 10) } = options;
    const extract = openExtract(path);
    const scratch = await mkdtemp(join(scratchDir, 'import-'));
    const worthStarting = THREADS_FROM_MB.filter((megabytes) => extract.size >= megabytes * 1e6).length;
    const pool = createPool(threads ?? Math.min(worthStarting, availableParallelism()), onProgress);
    try {
        const [towns] = await Promise.all([options.towns ?? loadTowns(), prepareToRead(pool)]);
        const folder = join(scratch, 'reader');
        const [{ dataDate }, { createRegionWriter }] = await Promise.all([
            readExtract(extract, { pool, scratch, folder, towns, today }),
            import('../places/regionWriter.js'),
        ]);
        const writer = createRegionWriter(placesDir, scratch);
        const [counts] = await Promise.all([refine(pool, scratch, writer), rm(folder, { recursive: true })]);
        if (![counts.closed, ...Object.values(counts.byCategory)].some(Boolean))
            throw new Error('It holds no places that Whimbout can deal.');
        // The writer needs the threads' memory to sort a large region's ids.
        await pool.close();
        const saved = writer.finish({ name, dataDate, source, validators });
        onProgress(1);
        return { ...saved, counts };
    } finally {
        await pool.close();
        await rm(scratch, { recursive: true, force: true });
    }
}
