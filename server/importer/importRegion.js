import { mkdtemp } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { CATEGORY_IDS } from '../../rules/categories.js';
import { openExtract } from './osm/extractFile.js';
import { readExtract } from './osm/readExtract.js';
import { createPool } from './pool.js';
import { batchesOf, discard } from './spill.js';

// The size of extract that repays each further thread, since each loads and compiles its code anew.
const THREADS_FROM_MB = [1, 12, 24, 60];
// Of the time that an import takes. The reader has the rest.
const SHARES = { merge: 0.03, link: 0.03, finish: 0.03 };

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** Takes a reader's drafts, whatever their source, through duplicates and chains to the region's writer. */
async function refine(pool, scratch, writer) {
    const stage = (task, spill, share, take = (result) => result) =>
        pool.map(batchesOf(join(scratch, spill)), share, (batch) => pool.run(task, { scratch, batch }).then(take));

    const duplicates = await stage('mergeTiles', 'drafts', SHARES.merge);
    await Promise.all([stage('linkBranches', 'businesses', SHARES.link), discard(scratch, 'drafts')]);
    const counts = await stage('finishPlaces', 'places', SHARES.finish, ({ encoded, ...counts }) => {
        writer.add(encoded);
        return counts;
    });
    const total = (field) => sum(counts.map((each) => each[field]));
    const byCategory = Object.fromEntries(CATEGORY_IDS.map((id) => [id, total(id)]));
    return { closed: total('closed'), duplicates: sum(duplicates), byCategory };
}

/**
 * Saves an extract's places in `placesDir`, as the region that `name`, `source` and `validators` describe. Gives its
 * header as `region`, those that it `replaced`, and `counts`. Working files go in `scratchDir`.
 */
export async function importRegion(path, { placesDir, scratchDir, onProgress = () => {}, ...options }) {
    const { name, source, validators, threads, towns, today = new Date().toISOString().slice(0, 10) } = options;
    const extract = openExtract(path);
    const scratch = await mkdtemp(join(scratchDir, 'import-'));
    const worthStarting = THREADS_FROM_MB.filter((megabytes) => extract.size >= megabytes * 1e6).length;
    const count = threads ?? Math.min(worthStarting, availableParallelism());
    // Towns that are handed in cannot be sent to another thread.
    const pool = createPool(count, count > 0 && !towns, onProgress);
    try {
        const folder = join(scratch, 'reader');
        const [{ dataDate }, { createRegionWriter }] = await Promise.all([
            readExtract(extract, { pool, scratch, folder, towns, today }),
            import('../places/regionWriter.js'),
        ]);
        const writer = createRegionWriter(placesDir, scratch);
        const [counts] = await Promise.all([refine(pool, scratch, writer), discard(folder)]);
        if (![counts.closed, ...Object.values(counts.byCategory)].some(Boolean))
            throw new Error('It holds no places that Whimbout can deal.');
        // The writer needs the threads' memory to sort a large region's ids.
        await pool.close();
        const saved = writer.finish({ name, dataDate, source, validators });
        onProgress(1);
        return { ...saved, counts };
    } finally {
        await pool.close();
        await discard(scratch);
    }
}
