import { once } from 'node:events';
import { basename, resolve } from 'node:path';
import { Worker } from 'node:worker_threads';
import { readSettings } from '../settings.js';

const USAGE = `Usage: npm run places:import -- FILE…

Imports OpenStreetMap extracts (.osm.pbf) into PLACES_DIR. Each file becomes a region, and replaces an earlier one of
the same name. docs/place-data.md says where to get extracts.`;

// Only a worker's heap can be sized from code. Under a limit of 2 GB or more, V8 lets garbage quadruple the heap.
const HEAP = { maxOldGenerationSizeMb: 2000 };
const TOO_LARGE = 'The extract holds more places than one import can take. Split it with "osmium extract".';

// npm runs a script in the project's root, and says in INIT_CWD where the command was typed.
const typedIn = process.env.npm_lifecycle_event === 'places:import' ? process.env.INIT_CWD : '';
const regionOf = (file) => basename(file).replace(/(?<=.)(\.osm)?\.pbf$/i, '');

function fail(message) {
    console.error(message);
    process.exitCode = 1;
}

async function main(files) {
    if (files.includes('--help') || files.includes('-h')) return console.log(USAGE);
    if (files.length === 0) return fail(USAGE);
    const repeated = files.map(regionOf).find((region, at, regions) => regions.indexOf(region) < at);
    if (repeated) return fail(`Two files would both be saved as the region "${repeated}". Rename one of them.`);

    const placesDir = resolve(readSettings(process.env).PLACES_DIR);
    const jobs = files.map((file) => ({ file, path: resolve(typedIn, file), region: regionOf(file) }));
    console.log(`Importing into ${placesDir}, which the backend reads when it starts.`);

    const workerData = { jobs, placesDir, isTerminal: process.stdout.isTTY };
    const worker = new Worker(new URL('worker.js', import.meta.url), { workerData, resourceLimits: HEAP });
    worker.on('message', ({ text, failure }) => (failure ? fail(failure) : process.stdout.write(text)));
    await once(worker, 'exit');
}

await main(process.argv.slice(2)).catch((error) =>
    fail(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? TOO_LARGE : error.message),
);
