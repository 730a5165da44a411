import seedrandom from 'seedrandom';
import { memoize } from '../memoize.js';
import { cellOf } from '../places/grid.js';
import { openStore } from '../places/store.js';
import { playWeek } from '../playtest/audit.js';
import { breachesOf } from '../playtest/breaches.js';
import { deckText } from '../playtest/deckText.js';
import { DINNER, figuresOf } from '../playtest/figures.js';
import { openPlaytest } from '../playtest/player.js';
import { toPoint } from './optionTypes.js';
import { runCommand } from './runCommand.js';

const CACHED_CELLS = 500;

/** Where players stand: wherever a region has a place, or at the given point. */
function pointsOf(where, store) {
    const region = store.summary.regions.find(({ name }) => name === where);
    if (region) return Array.from(store.walk(region), ({ lat, lng }) => ({ lat, lng }));
    if (/\p{L}/u.test(where)) throw new Error(`"${where}" is neither an imported region nor a point.`);
    return [toPoint(where)];
}

/** A function from a Place to its opening_hours tag as it was mapped. */
function rawHoursIn(store) {
    const recordsIn = memoize(CACHED_CELLS, (cell) => store.recordsIn(cell));
    return (place) => {
        const { rawHours, hours } = recordsIn(cellOf(place)).find(({ providerId }) => providerId === place.providerId);
        return rawHours ?? hours;
    };
}

/** Prints the figures, and returns a line for each breach. */
function report(runs, hoursOf, showsDecks) {
    const games = runs.flatMap((run) => run.games);
    console.log(`${games.length} decks`);
    for (const { name, percent, target, holds } of figuresOf(runs)) {
        console.log(`  ${name.padEnd(42)} ${percent.toFixed(1).padStart(5)}%  ${target}${holds ? '' : '  missed'}`);
    }
    const samples = new Map(
        runs
            .filter(({ hour }) => hour === DINNER)
            .flatMap((run) => run.games.slice(0, 1))
            .map((game) => [game.category, game]),
    );
    if (showsDecks) samples.forEach((game, category) => console.log(`${category}\n${deckText(game)}`));

    const breaches = games.flatMap((game) =>
        breachesOf(game, hoursOf).map(
            (breach) => `${breach}, at ${new Date(game.nowMs).toISOString()}\n${deckText(game)}`,
        ),
    );
    return games.length > 0 ? breaches : ['no deck could be dealt here'];
}

async function audit(wheres, { show }, settings) {
    const store = await openStore(settings.PLACES_DIR);
    const pointLists = wheres.map((where) => pointsOf(where, store));
    const random = seedrandom.alea(wheres.join());
    const playtest = await openPlaytest(settings, random);
    for (const [at, where] of wheres.entries()) {
        process.stdout.write(`\n${where}: `);
        const breaches = report(await playWeek(playtest, pointLists[at], random), rawHoursIn(store), show);
        console.log(breaches.map((breach) => `BREACH: ${breach}`).join('\n') || 'No breaches.');
        if (breaches.length > 0) process.exitCode = 1;
    }
    await playtest.close();
}

await runCommand('places:audit', (command, settings) =>
    command
        .description('Deals a seeded week of games, prints how good the decks are, and fails if one breaks a promise.')
        .argument('<where...>', 'an imported region (andorra, for andorra.osm.pbf) or a point (48.853,2.349)')
        .option('--show', 'print a deck from each category')
        // A point south of the equator starts with a dash.
        .allowUnknownOption()
        .action((wheres, options) => audit(wheres, options, settings)),
);
