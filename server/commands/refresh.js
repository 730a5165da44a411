import { existsSync } from 'node:fs';
import { listRegions } from '../places/folder.js';
import { importExtracts } from './importing/importExtracts.js';
import { isAddress } from './importing/source.js';
import { printBadFiles } from './output.js';
import { runCommand } from './runCommand.js';

/** The latest import of each address. */
function downloadsAmong(regions) {
    const oldestFirst = regions
        .filter(({ source }) => isAddress(source))
        .sort((a, b) => a.importedAt.localeCompare(b.importedAt));
    return [...new Map(oldestFirst.map((region) => [region.source, region])).values()];
}

await runCommand('places:refresh', (command, { PLACES_DIR }) =>
    command
        .description(
            'Imports again each region whose address has changed since it was imported. A region that fails stays as ' +
                'it was, the rest go on, and the exit code is 1.',
        )
        .option('--quiet', 'print only what changed or failed, for cron')
        .action(async ({ quiet }) => {
            if (!existsSync(PLACES_DIR)) throw new Error(`PLACES_DIR (${PLACES_DIR}) does not exist.`);
            const { regions, badFiles } = listRegions(PLACES_DIR);
            printBadFiles(badFiles);
            const downloads = downloadsAmong(regions);
            if (downloads.length === 0 && !quiet) console.log(`No region in ${PLACES_DIR} came from an address.`);
            await importExtracts(downloads, PLACES_DIR, { isQuiet: quiet });
        }),
);
