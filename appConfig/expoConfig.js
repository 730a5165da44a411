import { readFileSync } from 'node:fs';
import { APP_ID } from '../rules/product.js';
import { palette } from '../styles/palette.js';
import withNativeLimits from './withNativeLimits.js';

const LOCATION_PERMISSIONS = {
    locationWhenInUsePermission: 'Whimbout uses your position to deal places near you.',
    locationAlwaysPermission: false,
    locationAlwaysAndWhenInUsePermission: false,
    // expo-location links Core Motion, so App Store Connect wants this (ITMS-90683). No player is ever asked.
    motionUsagePermission: 'Motion data can help the phone work out your position. Whimbout never reads it.',
};

// Expo's template and expo-notifications ask for these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
];

/** The Expo config of both entry points. `root` is the way from that entry's folder to the repository's. */
export default function expoConfig({ root, androidMapsKey, buildNumber = '1', ...settings }) {
    const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
    const asset = (name) => `${root}/assets/${name}.png`;

    return withNativeLimits({
        name: 'Whimbout',
        slug: 'whimbout',
        scheme: 'whimbout',
        version,
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'dark',
        backgroundColor: palette.ground,
        icon: asset('icon'),
        ios: { bundleIdentifier: APP_ID, buildNumber, config: { usesNonExemptEncryption: false } },
        android: {
            package: APP_ID,
            versionCode: Number(buildNumber),
            // Records stay on the device, so they stay out of Google's backups too.
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: asset('adaptive-icon'),
                monochromeImage: asset('monochrome-icon'),
                backgroundColor: palette.ground,
            },
            blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
        },
        plugins: [
            // Built with Xcode 27, an app with no scenes crashes at launch.
            ['expo-build-properties', { ios: { enableSceneSupport: true } }],
            ['expo-location', LOCATION_PERMISSIONS],
            ['expo-notifications', { icon: asset('notification-icon'), color: palette.accent }],
            ['expo-splash-screen', { image: asset('adaptive-icon'), imageWidth: 240, backgroundColor: palette.ground }],
            ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
        ],
        extra: { ...settings, hasAndroidMapsKey: Boolean(androidMapsKey) },
    });
}
