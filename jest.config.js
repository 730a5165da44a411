const UNTRANSPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@react-navigation',
    '@rn-primitives',
    'standard-navigation',
    '@shopify/flash-list',
    'lucide-react-native',
    'uuid',
];

const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/nativeModules.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 120000, maxWorkers: 2 };
