import { basename } from 'node:path';
import { metresBetween } from '../../rules/geo.js';
import { kindOf } from '../../rules/kinds.js';
import { indexNearby } from '../importer/nearby.js';
import { recordsIn } from '../importer/recordsIn.js';
import { readStarterRecords } from '../places/starter.js';
import { areTwins, TWIN_RADIUS_M } from '../places/twins.js';
import { loadTowns } from '../towns/gazetteer.js';
import { runCommand } from './runCommand.js';

const INSIDE_M = 150;
const MATCH_M = 8000;
const CLOSE_M = 100;
// Not at the very same door, where half a name makes a twin.
const BESIDE_DEGREES = 0.0005;

/** The nearest record that would be the entry's twin if it stood beside it, so that distance has no say in a match. */
function matchOf(entry, records) {
    const beside = { lat: entry.lat + BESIDE_DEGREES, lng: entry.lng };
    return records
        .filter((record) => areTwins(entry, { ...record, ...beside }))
        .map((record) => ({ record, apartM: metresBetween(entry, record) }))
        .sort((a, b) => Boolean(a.record.isClosed) - Boolean(b.record.isClosed) || a.apartM - b.apartM)[0];
}

/** `{ entry, match }` for each entry that lies inside an extract. */
function compare(entries, records) {
    const nearby = indexNearby(records.filter(({ name }) => name));
    const within = (entry, metres) => nearby(entry, metres).filter((record) => metresBetween(entry, record) <= metres);
    return entries
        .filter((entry) => within(entry, INSIDE_M).length > 0)
        .map((entry) => ({ entry, match: matchOf(entry, within(entry, MATCH_M)) }));
}

/** An area counts as a circle, and a kind that sprawls has no one right point. */
const isPlaced = ({ record, apartM }) =>
    apartM <= CLOSE_M + Math.sqrt((record.areaM2 ?? 0) / Math.PI) ||
    (kindOf(record).isSprawling && apartM <= TWIN_RADIUS_M);

function figuresOf(results) {
    const matches = results.map(({ match }) => match).filter(Boolean);
    function share(isCounted) {
        const count = matches.filter(isCounted).length;
        return matches.length ? `${count} (${((100 * count) / matches.length).toFixed(1)}%)` : '';
    }
    return {
        inside: results.length,
        'matched by name': matches.length,
        [`within ${CLOSE_M} m`]: share(({ apartM }) => apartM <= CLOSE_M),
        'or in a large area': share(isPlaced),
    };
}

function doubtAbout(match) {
    if (!match) return 'not found by name';
    if (!isPlaced(match)) return `CONTRADICTED: ${Math.round(match.apartM)} m from "${match.record.name}"`;
    return match.record.isClosed ? 'CONTRADICTED: mapped as shut' : null;
}

async function check(paths) {
    const [entries, towns] = [readStarterRecords(), loadTowns()];
    const table = {};
    const all = [];
    for (const path of paths) {
        const records = await recordsIn(path, { towns }).catch((cause) => {
            throw new Error(`${path} could not be read. ${cause.message}`, { cause });
        });
        const results = compare(entries, records);
        table[basename(path)] = figuresOf(results);
        all.push(...results);
    }
    console.table({ ...table, all: figuresOf(all) });
    for (const { entry, match } of all) {
        const doubt = doubtAbout(match);
        if (doubt) console.log(`${entry.providerId}: ${doubt}`);
    }
}

await runCommand('starter:check', (command) =>
    command
        .description('Compares the starter set with maps, and lists the entries that they lack or contradict.')
        .argument('<file...>', 'OpenStreetMap extracts (.osm.pbf)')
        .action(check),
);
