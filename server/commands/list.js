import { existsSync } from 'node:fs';
import { counted, figure } from '../figures.js';
import { listRegions } from '../places/folder.js';
import { withoutPassword } from './importing/source.js';
import { dateOf, printBadFiles, printTable } from './output.js';
import { runCommand } from './runCommand.js';

const HEADINGS = ['Region', 'Places', 'Data date', 'Area (LAT,LNG)', 'File', 'Source'];

const corner = (lat, lng) => `${lat.toFixed(2)},${lng.toFixed(2)}`;

function rowOf({ name, count, dataDate, area, file, source }) {
    const corners = area ? `${corner(area.south, area.west)} to ${corner(area.north, area.east)}` : 'none';
    return [name, figure(count), dateOf(dataDate), corners, file, withoutPassword(source ?? 'unknown')];
}

await runCommand('places:list', (command, { PLACES_DIR }) =>
    command
        .description('Lists the regions in PLACES_DIR, each with its count, data date, area and source.')
        .action(() => {
            const { regions, badFiles } = listRegions(PLACES_DIR);
            const places = regions.reduce((sum, { count }) => sum + count, 0);
            const folder = existsSync(PLACES_DIR) ? PLACES_DIR : `${PLACES_DIR}, which does not exist`;
            if (regions.length)
                printTable([HEADINGS, ...regions.sort((a, b) => a.name.localeCompare(b.name)).map(rowOf)]);
            console.log(`${counted(regions.length, 'region')} with ${counted(places, 'place')} in ${folder}.`);
            printBadFiles(badFiles);
        }),
);
