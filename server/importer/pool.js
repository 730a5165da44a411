import Piscina from 'piscina';

const TASKS = new URL('tasks.js', import.meta.url).href;
// V8 lets garbage pile up in step with the limit, so these are what hold four threads under 2 GB.
const HEAP = { maxOldGenerationSizeMb: 380, maxYoungGenerationSizeMb: 48 };

/** Runs the functions of tasks.js on so many threads, or with 0 on this one. */
export function createPool(threads, onProgress) {
    const workers =
        threads > 0 && new Piscina({ filename: TASKS, minThreads: threads, maxThreads: threads, resourceLimits: HEAP });
    let done = 0;

    /** Awaits `work(item)` for each item, just enough at once to keep the threads busy. It is `share` of the import. */
    async function each(items, share, work) {
        const waiting = items.toReversed();
        async function lane() {
            while (waiting.length > 0) {
                await work(waiting.pop());
                onProgress(Math.min(1, (done += share / items.length)));
            }
        }
        const lanes = Array.from({ length: threads + 1 }, lane);
        await Promise.all(lanes).finally(() => {
            waiting.length = 0;
            return Promise.allSettled(lanes);
        });
    }

    return {
        each,
        run: async (name, job) => (workers ? workers.run({ name, job }) : (await import(TASKS)).default({ name, job })),
        close: async () => workers && workers.destroy(),
    };
}
