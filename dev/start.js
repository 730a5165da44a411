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
    // These keep Expo from calling its own servers or announcing itself on the network.
    env: { EXPO_OFFLINE: 1, EXPO_NO_TELEMETRY: 1, EXPO_UNSTABLE_HEADLESS: 1 },
};

console.log(`\nOpen Whimbout at http://localhost:${APP_PORT} (the first load takes a moment). Ctrl-C stops it.`);
for (const { family, internal, address } of lan ? Object.values(networkInterfaces()).flat() : []) {
    if (family === 'IPv4' && !internal) console.log(`On a phone with Expo Go, open exp://${address}:${APP_PORT}`);
}
console.log();

const { result } = concurrently([backend, app], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    killOthersOn: ['failure', 'success'],
});
await result.catch(() => process.exit(1));
