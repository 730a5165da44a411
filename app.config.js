import expoConfig from './build/expoConfig.js';
import releaseSettings from './build/releaseSettings.js';

export default () => expoConfig({ root: '.', ...releaseSettings(process.env) });
