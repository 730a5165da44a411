const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const BUNDLED_SETTINGS = ['API_PORT', 'SUPPORT_EMAIL', 'TERMS_URL', 'PRIVACY_URL'];

module.exports = {
    ...getDefaultConfig(__dirname),
    watchFolders: [path.join(__dirname, '..')],
    // A web bundle has the settings compiled in, so a cached one would keep their old values.
    cacheVersion: BUNDLED_SETTINGS.map((name) => process.env[name]).join(),
};
