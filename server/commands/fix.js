import { Option } from 'commander';
import { metresBetween } from '../../rules/geo.js';
import { KINDS, kindOf } from '../../rules/kinds.js';
import { counted, figure } from '../figures.js';
import { zoneOf } from '../hours/zones.js';
import {
    applyCorrections,
    deleteCorrection,
    indexCorrections,
    readCorrections,
    saveCorrection,
} from '../places/corrections.js';
import { openStore } from '../places/store.js';
import { loadTowns } from '../towns/gazetteer.js';
import { townFinder } from '../towns/nearestTown.js';
import { printCorrections, printPlace } from './fixing/print.js';
import { toHours, toName, toPlaceId } from './fixing/typed.js';
import { toOneOf, toPoint } from './optionTypes.js';
import { printBadFiles } from './output.js';
import { runCommand } from './runCommand.js';
import { withScratchDir } from './scratchDir.js';

const CHANGES = ['hide', 'hours', 'point', 'kind', 'name'];
const FARTHEST_MOVE_KM = { usual: 2, sprawling: 10 };
const GOES_LIVE = 'A running backend serves this within 5 seconds.';

function refuseFarPoint(place, point) {
    const km = metresBetween(place, point) / 1000;
    const mostKm = FARTHEST_MOVE_KM[kindOf(place).isSprawling ? 'sprawling' : 'usual'];
    if (km <= mostKm) return;
    throw new Error(
        `That point is ${figure(Math.ceil(km))} km from the place, which is at ${place.lat},${place.lng}. ` +
            `That is too far: it can be moved by ${mostKm} km at most.`,
    );
}

/** A new point can lie across a border, and new hours can need the holidays of the place's state. */
function zoneAfter(place, { point, hours = place.hours }) {
    const statesAround = (spot) => townFinder(loadTowns().recordsAround(spot, 0)).statesAround(spot);
    return zoneOf({ ...place, ...point, hours }, statesAround);
}

async function correct(placesDir, place, earlier, changes) {
    if (changes.point) refuseFarPoint(place, changes.point);
    const zone = (changes.point || changes.hours) && zoneAfter(applyCorrections(place, earlier) ?? place, changes);
    const save = (scratchDir) => saveCorrection(placesDir, scratchDir, place, { ...changes, zone });
    printPlace(place, [...earlier, await withScratchDir(placesDir, save)]);
    console.log(`Saved. ${GOES_LIVE}`);
}

async function undo(placesDir, id, corrections) {
    if (corrections.length === 0) throw new Error(`${id} has no corrections to undo.`);
    for (const correction of corrections) await deleteCorrection(placesDir, correction);
    printCorrections(corrections);
    console.log(`Undid ${counted(corrections.length, 'correction')}. ${GOES_LIVE}`);
}

async function fix(placesDir, id, { list: lists, undo: undoes, ...changes }) {
    if (!id && !lists) throw new Error('Give the id of a place, or --list. --help says more.');
    const { all } = await readCorrections(placesDir);
    const store = await openStore(placesDir);
    printBadFiles(store.summary.badFiles);
    if (!id) return all.length ? printCorrections(all) : console.log(`There are no corrections in ${placesDir}.`);

    const place = store.find(id);
    const correctionsOf = indexCorrections(all);
    const corrections = correctionsOf(place ?? { providerId: id });
    if (undoes && (place || corrections.length)) return undo(placesDir, id, corrections);
    if (!place) throw new Error(`No place has the id ${JSON.stringify(id)} in ${placesDir} or the starter set.`);
    return Object.keys(changes).length
        ? correct(placesDir, place, corrections, changes)
        : printPlace(place, corrections);
}

await runCommand('places:fix', (command, { PLACES_DIR }) =>
    command
        .description(
            'Shows a place and its corrections, or corrects it. Corrections are kept in PLACES_DIR, and outlast imports.',
        )
        .argument('[ID]', "the source id in a player's mail, or the place's openstreetmap.org link", toPlaceId)
        .option('--hide', 'stop serving it')
        .option('--hours <HOURS>', 'its opening hours, such as "Mo-Fr 09:00-17:00"', toHours)
        .option('--point <LAT,LNG>', 'where it is', toPoint)
        .option('--kind <KIND>', 'what it is, such as cafe or wine_bar', toOneOf(Object.keys(KINDS).sort()))
        .option('--name <NAME>', 'what it is called', toName)
        .addOption(new Option('--undo', 'take back all of its corrections').conflicts(CHANGES))
        .addOption(new Option('--list', 'list the corrections of every place').conflicts([...CHANGES, 'undo']))
        .action((id, options) => fix(PLACES_DIR, id, options)),
);
