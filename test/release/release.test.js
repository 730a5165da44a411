import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { PNG } from 'pngjs';
import { DEV_RECEIPT } from '../../dev/devReceipt.js';
import { npm, PLATFORMS, readBundle } from '../support/releaseBuild.js';

async function introspect(settings) {
    const { stdout } = await npm(['exec', '--', 'expo', 'config', '--type', 'introspect', '--json'], settings);
    return JSON.parse(stdout);
}

for (const [name, value] of [
    ['API_URL', ''],
    ['API_URL', 'http://api.example.com'],
    ['PRIVACY_URL', 'example.com/privacy'],
    ['BUILD_NUMBER', '1.2'],
    ['SUPPORT_EMAIL', ' '],
    ['SUPPORT_EMAIL', 'help@example.com?bcc=other@example.com'],
]) {
    test(`a build with ${name}="${value}" stops and names the setting`, async () => {
        await assert.rejects(npm(['run', 'build'], { [name]: value }), new RegExp(`needs ${name}|${name} must be`));
    });
}

test('both release bundles build, and hold nothing from dev/, test/ or server/', async () => {
    await npm(['run', 'build']);

    for (const platform of PLATFORMS) {
        const { bytecode, sources } = await readBundle(platform);
        const ours = sources.filter((path) => !path.includes('node_modules'));
        assert.ok(ours.some((path) => path.endsWith('screens/GameScreen.js')));
        assert.deepEqual(
            ours.filter((path) => /^\/?(dev|test|bench|server)\//.test(path)),
            [],
        );
        assert.equal(bytecode.includes(DEV_RECEIPT), false);
    }
});

test('the native projects ask only for what the app uses, and have room for a long History', async () => {
    const { ios, android } = (await introspect())._internal.modResults;
    const permissions = android.manifest.manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].split('.').pop());

    assert.deepEqual(permissions.sort(), ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
    assert.deepEqual(
        Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
        ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'],
    );
    assert.ok(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
    assert.equal(ios.infoPlist.CFBundleVersion, '1');
    assert.deepEqual(ios.entitlements, {});
    assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('whimbout'));
    assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '100');
});

test('a second upload carries its build number and privacy policy, and a notification icon that fills its box', async () => {
    const { android, extra, plugins, _internal } = await introspect({
        BUILD_NUMBER: ' 42',
        PRIVACY_URL: 'https://example.com/privacy',
    });
    assert.deepEqual(
        [_internal.modResults.ios.infoPlist.CFBundleVersion, android.versionCode, extra.privacyUrl],
        ['42', 42, 'https://example.com/privacy'],
    );

    const { width, data } = PNG.sync.read(readFileSync(new Map(plugins).get('expo-notifications').icon));
    const inked = new Set([...data.keys()].filter((at) => at % 4 === 3 && data[at] > 0).map((at) => (at >> 2) % width));
    assert.ok(inked.size / width > 0.8);
});
