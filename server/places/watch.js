import { setTimeout } from 'node:timers/promises';
import { counted } from '../figures.js';
import { logFailure } from '../log.js';

// Polling, since change events are lost on network disks and in containers, and the folder may not exist yet.
const POLL_MS = 1000;

/** The figures in GET /health. */
export function countsOf({ regions, starterCount, badFiles }) {
    const places = regions.reduce((sum, { count }) => sum + count, 0);
    return { regions: regions.length, places, starterPlaces: starterCount, badFiles: badFiles.length };
}

function describe(summary, directory) {
    const { regions, places, starterPlaces } = countsOf(summary);
    const folder = summary.hasFolder ? directory : `${directory}, which does not exist`;
    return [
        `Serving ${counted(regions, 'region')} with ${counted(places, 'place')} from PLACES_DIR (${folder}), and ${counted(starterPlaces, 'starter place')}.`,
        ...summary.badFiles.map(({ name, reason }) => `Cannot read ${JSON.stringify(name)} in PLACES_DIR. ${reason}`),
    ];
}

/** Keeps a catalog up with its folder for as long as the process lives, and logs what it serves whenever that changes. */
export async function watchPlaces(places, directory) {
    let logged = [];
    let isFailing = false;

    function report() {
        const lines = describe(places.summary(), directory);
        for (const line of lines) if (!logged.includes(line)) console.log(line);
        logged = lines;
        isFailing = false;
    }

    function reportFailure(error) {
        if (!isFailing) logFailure('Reading PLACES_DIR', error);
        isFailing = true;
    }

    report();
    for (;;) {
        await setTimeout(POLL_MS, null, { ref: false });
        await places.refresh().then(report, reportFailure);
    }
}
