import Piscina from 'piscina';

const THREAD_OPTIONS = {
    // With atomics an idle thread is blocked, and a port that it has closed never says so.
    atomics: 'disabled',
    // V8 lets garbage pile up in step with the limit, so these are what hold the threads under 2 GB.
    resourceLimits: { maxOldGenerationSizeMb: 380, maxYoungGenerationSizeMb: 48 },
};

/** So many threads that `run` the default export of a file, or with 0 this one. */
function startThreads(file, count, concurrentTasksPerWorker) {
    const filename = new URL(file, import.meta.url).href;
    if (count === 0) return { run: async (task) => (await import(filename)).default(task), destroy() {} };
    return new Piscina({ ...THREAD_OPTIONS, filename, minThreads: count, maxThreads: count, concurrentTasksPerWorker });
}

/** Starts so many threads for tasks.js, and perhaps one more to be their assistant, osm/lookups.js. */
export function createPool(count, hasAssistant, onProgress) {
    const threads = startThreads('tasks.js', count, 1);
    const assistant = startThreads('osm/lookups.js', Number(hasAssistant), count);
    const forEachThread = (make) => Array.from({ length: count || 1 }, (_, at) => make(at));
    let done = 0;

    /** Resolves to `work(item)` for each item, with one under way for each thread. It is `share` of the import. */
    async function map(items, share, work) {
        const results = [];
        let next = 0;
        const lanes = forEachThread(async () => {
            while (next < items.length) {
                const at = next++;
                results[at] = await work(items[at]);
                onProgress(Math.min(1, (done += share / items.length)));
            }
        });
        await Promise.all(lanes).finally(() => {
            next = items.length;
            return Promise.allSettled(lanes);
        });
        return results;
    }

    return {
        map,
        run: (name, job, transferList) => threads.run({ name, job }, { transferList }),
        assist: (job, transferList) => assistant.run(job, { transferList }),
        close: () => Promise.all([threads.destroy(), assistant.destroy()]),
    };
}
