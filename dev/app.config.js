import expoConfig from '../appConfig/expoConfig.js';
import releaseSettings from '../appConfig/releaseSettings.js';
import { API_PORT } from './ports.js';

const settings = releaseSettings({
    SUPPORT_EMAIL: 'support@example.com',
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    ...process.env,
    API_URL: `http://localhost:${API_PORT}`,
});

export default () => ({
    ...expoConfig({ root: '..', ...settings }),
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/icon.png' },
});
