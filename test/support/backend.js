import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { verifyDevReceipt } from '../../dev/devReceipt.js';
import { buildApp } from '../../server/app.js';
import { loadPlaces } from '../../server/places/catalog.js';
import { readSettings } from '../../server/settings.js';
import { loadTowns } from '../../server/towns/gazetteer.js';
import { clientFor } from './backendClient.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const NO_IMPORTS = fileURLToPath(new URL('no-imported-places', import.meta.url));

export const LONDON_FOOD = '/places?lat=51.509&lng=-0.126&radius=8000&category=feed_me';

let starterData;

/** The dev backend in this process, on a free loopback port, until the test `t` ends. Returns a client for it. */
export async function startBackend(t, env = {}, overrides = {}) {
    starterData ??= { places: await loadPlaces(NO_IMPORTS), towns: loadTowns() };
    const settings = readSettings(env);
    const app = await buildApp({ settings, ...starterData, verifyReceipt: verifyDevReceipt, ...overrides });
    t.after(() => app.close());
    return clientFor(await app.listen({ port: 0, host: '127.0.0.1' }));
}

/** Runs an entry file as an operator would. Rejects with its output if it exits before it listens. */
export async function spawnBackend(t, entry, env = {}) {
    const child = spawn(process.execPath, [entry], { cwd: ROOT, env: { PORT: 0, PLACES_DIR: NO_IMPORTS, ...env } });
    t.after(() => child.kill());
    let output = '';
    const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

    const url = await new Promise((resolve, reject) => {
        child.stderr.on('data', (chunk) => (output += chunk));
        child.stdout.on('data', (chunk) => {
            output += chunk;
            const address = /listening at (\S+)\n/.exec(output)?.[1];
            if (address) resolve(address);
        });
        exited.then(({ exitCode }) => reject(new Error(`Exit code ${exitCode}: ${output}`)));
    });

    function stop() {
        child.kill('SIGTERM');
        return exited;
    }
    return { ...clientFor(url), stop };
}
