import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import getPort from 'get-port';

const TRIES = 240;

async function whenUp(url, options, triesLeft = TRIES) {
    try {
        return await fetch(url, options);
    } catch (error) {
        if (triesLeft === 0) throw error;
        return wait(500).then(() => whenUp(url, options, triesLeft - 1));
    }
}

test('npm run dev -- --lan gives a phone its manifest, its bundle and the backend', async (t) => {
    const [API_PORT, APP_PORT] = [await getPort(), await getPort()];
    const env = { ...process.env, API_PORT, APP_PORT, EXPO_OFFLINE: 1, REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1' };
    const dev = spawn('npm', ['run', 'dev', '--', '--lan'], { env, detached: true, stdio: 'ignore' });
    t.after(() => process.kill(-dev.pid, 'SIGINT') && once(dev, 'exit'));

    const headers = { 'expo-platform': 'android', accept: 'application/expo+json' };
    const { extra, launchAsset } = await (await whenUp(`http://127.0.0.1:${APP_PORT}`, { headers })).json();
    assert.equal(extra.expoClient.hostUri, `127.0.0.1:${APP_PORT}`);
    assert.equal(new URL(launchAsset.url).host, extra.expoClient.hostUri);
    assert.equal(extra.expoClient.extra.apiUrl, `http://localhost:${API_PORT}`);
    assert.match(extra.expoClient.sdkVersion, /^57\./);
    assert.ok((await (await fetch(launchAsset.url)).text()).includes('The test store is unreachable.'));
    assert.equal((await whenUp(`http://127.0.0.1:${API_PORT}/health`)).status, 200);
});
