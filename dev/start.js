import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { API_PORT, APP_PORT } from './ports.js';

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

const backend = {
    name: 'api',
    command: 'node dev/server.js',
    env: { PORT: API_PORT, HOST: lan ? '0.0.0.0' : '127.0.0.1' },
};
const app = {
    name: 'app',
    command: `expo start dev --port ${APP_PORT} ${lan ? '--lan' : '--localhost'}`,
    // Expo neither reports nor announces itself. It goes online only for a phone, since Expo Go on iOS checks the account.
    env: { EXPO_NO_TELEMETRY: 1, EXPO_UNSTABLE_HEADLESS: 1, ...(!lan && { EXPO_OFFLINE: 1 }) },
};

console.log(`\nOpen Whimbout at http://localhost:${APP_PORT} (the first load takes a moment). Ctrl-C stops it.`);
for (const { family, internal, address } of lan ? Object.values(networkInterfaces()).flat() : []) {
    if (family === 'IPv4' && !internal)
        console.log(`In Expo Go for SDK 57 (expo.dev/go), open exp://${address}:${APP_PORT}`);
}
console.log();

const { result } = concurrently([backend, app], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    killOthersOn: ['failure', 'success'],
});
await result.catch(() => process.exit(1));
