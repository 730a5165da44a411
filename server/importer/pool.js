import Piscina from 'piscina';
import runTask from './tasks.js';

const ONE_THREAD = {
    filename: new URL('tasks.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    // Enough for the assistant to answer every other task.
    concurrentTasksPerWorker: 16,
    // With atomics an idle thread is blocked, and a port that it has closed never says so.
    atomics: 'disabled',
    // V8 lets garbage pile up in step with the limit, so these are what hold four threads under 2 GB.
    resourceLimits: { maxOldGenerationSizeMb: 380, maxYoungGenerationSizeMb: 48 },
};

const callerOf = (runner) => (name, job, transferList) => runner.run({ name, job }, { transferList });

/**
 * Starts so many threads, or with 0 uses this one. Each is a function `call(name, job, ports)` for tasks.js. A thread
 * compiles for itself all that it runs, so the last stages are split between an `assistant` and the `crew`.
 */
export function createPool(count, onProgress) {
    const workers = Array.from({ length: count }, () => new Piscina(ONE_THREAD));
    const threads = (count > 0 ? workers : [{ run: runTask }]).map(callerOf);
    let done = 0;

    /** Awaits `work(item, call)` for each item, on whichever thread is free. It is `share` of the import. */
    async function each(items, share, work, among = threads) {
        const waiting = items.toReversed();
        async function lane(call) {
            while (waiting.length > 0) {
                await work(waiting.pop(), call);
                onProgress(Math.min(1, (done += share / items.length)));
            }
        }
        const lanes = among.map(lane);
        await Promise.all(lanes).finally(() => {
            waiting.length = 0;
            return Promise.allSettled(lanes);
        });
    }

    return {
        each,
        assistant: threads[0],
        crew: count > 1 ? threads.slice(1) : threads,
        close: () => Promise.all(workers.map((worker) => worker.destroy())),
    };
}
