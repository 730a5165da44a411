import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

const ROOT = new URL('../../', import.meta.url);
const SETTINGS = { API_URL: 'https://api.example.com', SUPPORT_EMAIL: 'support@example.com' };

export const PLATFORMS = ['ios', 'android'];

/** Runs npm in the repository with a release's settings, and with Expo kept off the network. */
export function npm(args, settings) {
    const env = { ...process.env, ...SETTINGS, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    return promisify(execFile)('npm', ['--silent', ...args], { cwd: ROOT, env });
}

/** One platform's output from `npm run build`. */
export async function readBundle(platform) {
    const inDist = (path) => readFile(new URL(`dist/${path}`, ROOT));
    const { bundle } = JSON.parse(await inDist('metadata.json')).fileMetadata[platform];
    return { bytecode: await inDist(bundle), sources: JSON.parse(await inDist(`${bundle}.map`)).sources };
}
