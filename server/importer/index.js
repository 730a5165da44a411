import { basename, resolve } from 'node:path';
import { writePlaceFile } from '../places/placeFile.js';
import { readSettings } from '../settings.js';
import { loadTowns } from '../towns/gazetteer.js';
import { importPlaces } from './importPlaces.js';
import { nearestTownIn } from './nearestTown.js';
import { progressTo, summaryOf } from './report.js';

const USAGE = `Usage: npm run places:import -- FILE…

Imports OpenStreetMap extracts (.osm.pbf) into PLACES_DIR. Each file becomes a region, and replaces an earlier one of
the same name. docs/place-data.md says where to get extracts.`;

const regionOf = (file) => basename(file).replace(/(?<=.)(\.osm)?\.pbf$/i, '');

async function importFile(file, placesDir, nearestTown) {
    console.log(`Reading ${file}`);
    // npm runs a script in the project's root, and says in INIT_CWD where the command was typed.
    const path = resolve(process.env.npm_lifecycle_event === 'places:import' ? process.env.INIT_CWD : '', file);
    const today = new Date().toISOString().slice(0, 10);
    const result = await importPlaces(path, { nearestTown, today, onProgress: progressTo(process.stdout) });
    if (result.records.length === 0) throw new Error('It holds no places that Whimbout can deal.');
    await writePlaceFile(placesDir, regionOf(file), result.records);
    console.log(summaryOf(regionOf(file), result));
}

function fail(message) {
    console.error(message);
    process.exitCode = 1;
}

async function main(files) {
    if (files.includes('--help') || files.includes('-h')) return console.log(USAGE);
    if (files.length === 0) return fail(USAGE);
    const repeated = files.map(regionOf).find((region, at, regions) => regions.indexOf(region) < at);
    if (repeated) return fail(`Two files would both be saved as the region "${repeated}". Rename one of them.`);

    const { PLACES_DIR } = readSettings(process.env);
    const nearestTown = nearestTownIn(loadTowns());
    console.log(`Importing into ${resolve(PLACES_DIR)}, which the backend reads when it starts.`);
    for (const file of files) {
        await importFile(file, PLACES_DIR, nearestTown).catch((error) =>
            fail(`Could not import ${file}. ${error.message}\nThe places already there are untouched.`),
        );
    }
}

await main(process.argv.slice(2)).catch((error) => fail(error.message));
