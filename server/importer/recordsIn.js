import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openPlaceFile } from '../places/placeFile.js';
import { importRegion } from './importRegion.js';

/** Every record that an import of a city's extract would save, closures included. `options` are importRegion's. */
export async function recordsIn(path, options) {
    const folder = await mkdtemp(join(tmpdir(), 'whimbout-import-'));
    try {
        const saved = await importRegion(path, { ...options, name: 'trial', placesDir: folder, scratchDir: folder });
        const region = openPlaceFile(join(folder, saved.region.file));
        const records = [...region.census.cells].flatMap((cell) => region.recordsIn(cell));
        region.close();
        return records;
    } finally {
        await rm(folder, { recursive: true });
    }
}
