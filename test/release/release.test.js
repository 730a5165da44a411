import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEV_RECEIPT } from '../../dev/devReceipt.js';
import { npm, PLATFORMS, readBundle } from '../support/releaseBuild.js';

for (const [name, value] of [
    ['API_URL', ''],
    ['API_URL', 'http://api.example.com'],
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
    const { stdout } = await npm(['exec', '--', 'expo', 'config', '--type', 'introspect', '--json']);
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    const permissions = android.manifest.manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].split('.').pop());

    assert.deepEqual(permissions.sort(), ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
    assert.deepEqual(
        Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
        ['NSLocationWhenInUseUsageDescription'],
    );
    assert.deepEqual(ios.entitlements, {});
    assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('whimbout'));
    assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '100');
});
