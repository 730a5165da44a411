import { importExtracts } from './importing/importExtracts.js';
import { extractAt } from './importing/source.js';
import { runCommand } from './runCommand.js';

await runCommand('places:import', (command, { PLACES_DIR }) =>
    command
        .description(
            'Imports OpenStreetMap extracts into PLACES_DIR. Each becomes a region named after its file, and replaces ' +
                'one that has the same name and overlaps it. docs/operator.md says where to get extracts.',
        )
        .argument('<FILE|URL...>', '.osm.pbf files, or their http(s) addresses')
        .action(async (typed) => {
            const extracts = typed.map(extractAt);
            console.log(`Importing into ${PLACES_DIR}. A running backend serves each region once it is saved.`);
            await importExtracts(extracts, PLACES_DIR);
        }),
);
