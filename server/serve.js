import { resolve } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { logFailure } from './log.js';
import { loadPlaces } from './places/catalog.js';
import { watchPlaces } from './places/watch.js';
import { blameSetting, readSettings, SettingError } from './settings.js';
import { loadTowns } from './towns/gazetteer.js';

const SHUTDOWN_LIMIT_MS = 5000;
const PORT_FAULTS = ['EADDRINUSE', 'EACCES'];

async function start(createVerifier) {
    const settings = readSettings(process.env);
    const [verifyReceipt, places, towns] = await Promise.all([
        createVerifier(settings),
        blameSetting('PLACES_DIR', () => loadPlaces(settings.PLACES_DIR)),
        loadTowns(),
    ]);
    const app = await buildApp({ settings, places, towns, verifyReceipt });
    await app.ready();
    const address = await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error) => {
        throw new SettingError([PORT_FAULTS.includes(error.code) ? 'PORT' : 'HOST'], error);
    });

    closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: false }, async ({ err }) => {
        if (err) logFailure('The server', err);
        await app.close();
    });
    watchPlaces(places, resolve(settings.PLACES_DIR));
    console.log(`Whimbout backend listening at ${address}`);
}

/** Runs the backend until a signal stops it. `createVerifier(settings)` gives the receipt check. */
export async function serve(createVerifier) {
    try {
        await start(createVerifier);
    } catch (error) {
        console.error(error instanceof SettingError ? error.message : error);
        process.exit(1);
    }
}
