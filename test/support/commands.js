import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const { scripts } = JSON.parse(await readFile(join(ROOT, 'package.json')));

/**
 * Runs a script of package.json as `npm run name -- args` would, typed in `cwd`, but without npm's slow start.
 * It resolves to `{ status, stdout, stderr }`, and the promise's `child` is the process.
 */
export function runScript(name, args = [], { cwd = ROOT, env } = {}) {
    const [, ...nodeArgs] = scripts[name].split(' ');
    const options = {
        cwd: ROOT,
        env: { ...process.env, ...env, npm_lifecycle_event: name, INIT_CWD: cwd },
        maxBuffer: Infinity,
    };
    let child;
    const ended = new Promise((resolve) => {
        child = execFile(process.execPath, [...nodeArgs, ...args], options, (_, stdout, stderr) =>
            resolve({ status: child.exitCode, stdout, stderr }),
        );
    });
    return Object.assign(ended, { child });
}

/** A folder that lasts for the test `t`. `run(name, ...args)` types a command there, with its own `placesDir`. */
export async function operatorFolder(t) {
    const cwd = await mkdtemp(join(tmpdir(), 'whimbout-command-'));
    t.after(() => rm(cwd, { recursive: true }));
    const at = (...names) => join(cwd, ...names);
    const placesDir = at('places');
    return { at, placesDir, run: (name, ...args) => runScript(name, args, { cwd, env: { PLACES_DIR: placesDir } }) };
}
