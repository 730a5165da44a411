import Piscina from 'piscina';

const TASKS = new URL('tasks.js', import.meta.url);
// V8 lets garbage pile up in step with the limit, so these are what hold the threads under 2 GB.
const HEAP = { maxOldGenerationSizeMb: 380, maxYoungGenerationSizeMb: 48 };

/** Runs the functions of tasks.js on so many threads, or with 0 on this one. */
export function createPool(threads, onProgress) {
    const started = [];
    let done = 0;

    /** Gives a way to call a module's default export, with an argument and any ports in that. */
    function start({ href: filename }, count, concurrentTasksPerWorker) {
        if (threads === 0) return async (argument) => (await import(filename)).default(argument);
        const size = { minThreads: count, maxThreads: count, concurrentTasksPerWorker };
        // With atomics an idle thread is blocked, and a port that it has closed never says so.
        const workers = new Piscina({ filename, ...size, resourceLimits: HEAP, atomics: 'disabled' });
        started.push(workers);
        return (argument, transferList) => workers.run(argument, { transferList });
    }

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

    const runTask = start(TASKS, threads, 1);
    return {
        each,
        run: (name, job, ports) => runTask({ name, job }, ports),
        /** As `start`, on one more thread, which can serve every task at once. */
        startAssistant: (module) => start(module, 1, threads + 1),
        close: () => Promise.all(started.map((workers) => workers.destroy())),
    };
}
