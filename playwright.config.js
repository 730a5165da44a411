import { LAUNCH_OPTIONS } from './test/support/chromium.js';

export default {
    testDir: 'test/flows',
    fullyParallel: true,
    workers: 2,
    timeout: 180000,
    expect: { timeout: 15000 },
    forbidOnly: true,
    reporter: 'list',
    use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20000 },
};
