import { fork } from 'node:child_process';
import { text } from 'node:stream/consumers';

const OUT_OF_MEMORY = 'It ran out of memory. Import it on a machine with more, or split it with "osmium extract".';

/** `importRegion`, in a process of its own, so that running out of memory costs only this extract. */
export async function importApart(path, options, { signal, onProgress }) {
    const child = fork(new URL('importProcess.js', import.meta.url), [path], {
        stdio: ['ignore', 'inherit', 'pipe', 'ipc'],
        signal,
    });
    let outcome = {};
    child.on('message', (message) => ('share' in message ? onProgress(message.share) : (outcome = message)));
    child.on('error', (error) => (outcome.failure ??= error));
    child.send(options, () => {});

    const [stderr] = await Promise.all([text(child.stderr), new Promise((resolve) => child.on('close', resolve))]);
    const { result, failure } = outcome;
    if (result) return result;
    // V8 aborts when its heap is full, and the system kills a process when the machine's memory is.
    const isOutOfMemory =
        failure?.code === 'ERR_WORKER_OUT_OF_MEMORY' || child.signalCode === 'SIGKILL' || /out of memory/i.test(stderr);
    throw new Error(isOutOfMemory ? OUT_OF_MEMORY : (failure?.message ?? `The importer stopped. ${stderr}`.trim()));
}
