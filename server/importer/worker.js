import { parentPort, workerData } from 'node:worker_threads';
import { writePlaceFile } from '../places/placeFile.js';
import { loadTowns } from '../towns/gazetteer.js';
import { importPlaces } from './importPlaces.js';
import { nearestTownIn } from './nearestTown.js';
import { progressTo, summaryOf } from './report.js';

const nearestTown = nearestTownIn(loadTowns());
const print = (text) => parentPort.postMessage({ text });

async function importRegion({ file, path, region }) {
    print(`Reading ${file}\n`);
    const today = new Date().toISOString().slice(0, 10);
    const result = await importPlaces(path, {
        nearestTown,
        today,
        onProgress: progressTo(print, workerData.isTerminal),
    });
    if (result.records.length === 0) throw new Error('It holds no places that Whimbout can deal.');
    await writePlaceFile(workerData.placesDir, region, result.records);
    print(`${summaryOf(region, result)}\n`);
}

for (const job of workerData.jobs) {
    await importRegion(job).catch(({ message }) =>
        parentPort.postMessage({
            failure: `Could not import ${job.file}. ${message} The places already there are untouched.`,
        }),
    );
}
