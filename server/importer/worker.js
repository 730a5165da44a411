import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import { readHours } from '../hours/read.js';
import { zoneOf } from '../hours/zones.js';
import { encodePlaces } from '../places/batch.js';
import { createRegionWriter } from '../places/regionWriter.js';
import { loadTowns } from '../towns/gazetteer.js';
import { townFinder } from '../towns/nearestTown.js';
import { importPlaces } from './importPlaces.js';
import { progressTo, summaryOf } from './report.js';

const { nearestTown } = townFinder(loadTowns().recordsAround({ lat: 0, lng: 0 }, Infinity));
const print = (text) => parentPort.postMessage({ text });

function save(name, records) {
    mkdirSync(workerData.placesDir, { recursive: true });
    const scratchDir = mkdtempSync(join(workerData.placesDir, '.import-'));
    const withHours = (record) => ({
        ...record,
        hours: record.hours && readHours(record.hours).hours,
        zone: zoneOf(record, () => []),
    });
    try {
        const writer = createRegionWriter(workerData.placesDir, scratchDir);
        writer.add(encodePlaces(records.map(withHours)));
        writer.finish({ name });
    } finally {
        rmSync(scratchDir, { recursive: true });
    }
}

async function importRegion({ file, path, region }) {
    print(`Reading ${file}\n`);
    const today = new Date().toISOString().slice(0, 10);
    const result = await importPlaces(path, {
        nearestTown,
        today,
        onProgress: progressTo(print, workerData.isTerminal),
    });
    if (result.records.length === 0) throw new Error('It holds no places that Whimbout can deal.');
    save(region, result.records);
    print(`${summaryOf(region, result)}\n`);
}

for (const job of workerData.jobs) {
    await importRegion(job).catch(({ message }) =>
        parentPort.postMessage({
            failure: `Could not import ${job.file}. ${message} The places already there are untouched.`,
        }),
    );
}
