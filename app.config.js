import expoConfig from './appConfig/expoConfig.js';
import releaseSettings from './appConfig/releaseSettings.js';

export default () => expoConfig({ root: '.', ...releaseSettings(process.env) });
