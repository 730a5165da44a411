import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

// Each is named for the process that made it. Release 1.0 left drafts of place files.
const LEFTOVER = /^(?:\.scratch|.+\.places)\.(\d+)\.tmp$/;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const remove = (path) => rm(path, { recursive: true, force: true, maxRetries: 5 });

function isAnotherProcess(pid) {
    try {
        return pid !== process.pid && process.kill(pid, 0);
    } catch (error) {
        return error.code === 'EPERM';
    }
}

async function sweep(placesDir) {
    for (const name of await readdir(placesDir)) {
        const [, pid] = LEFTOVER.exec(name) ?? [];
        if (pid && !isAnotherProcess(Number(pid))) await remove(join(placesDir, name));
    }
}

/**
 * Lends `work(scratchDir, signal)` a folder inside `placesDir`, from which a finished file can be renamed into place.
 * Ctrl-C aborts the signal, so that the folder is still deleted. What a killed command left is deleted first.
 */
export async function withScratchDir(placesDir, work) {
    const scratchDir = join(placesDir, `.scratch.${process.pid}.tmp`);
    try {
        await mkdir(placesDir, { recursive: true });
        await sweep(placesDir);
        await mkdir(scratchDir);
    } catch (cause) {
        throw new Error(`Cannot write to PLACES_DIR (${placesDir}). ${cause.message}`, { cause });
    }

    const stopping = new AbortController();
    const stop = () => stopping.abort(new Error('Stopped. Nothing was left half done.'));
    for (const name of STOP_SIGNALS) process.on(name, stop);
    try {
        return await work(scratchDir, stopping.signal);
    } finally {
        await remove(scratchDir);
        for (const name of STOP_SIGNALS) process.off(name, stop);
    }
}
