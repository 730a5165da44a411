import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const SHARED = ['rules', 'constants', 'utils'];
const APP = [...SHARED, 'config', 'styles', 'services', 'stores', 'components', 'hooks', 'screens'];
const EVERY_PART = [...APP, 'server', 'dev', 'test', 'bench'];

const MAY_IMPORT = {
    rules: [],
    styles: [],
    constants: ['rules'],
    utils: SHARED,
    services: ['rules', 'utils', 'config'],
    stores: SHARED,
    components: [...SHARED, 'styles'],
    hooks: APP.filter((part) => part !== 'screens'),
    screens: APP,
    server: ['rules'],
};

const PURE_LIBRARIES = ['suncalc', 'valibot'];
const ONLY_IN_SERVICES = ['axios', '@react-native-async-storage/async-storage', 'expo-location', 'expo-haptics'];

function importLine(owner, allowed) {
    const barred = EVERY_PART.filter((part) => part !== owner && !allowed.includes(part));
    const message = `${owner} may import only: ${allowed.join(', ') || 'itself'}.`;
    const patterns = [{ regex: `^(\\.\\.?/)+((${barred.join('|')})/)`, message }];
    if (barred.includes('config')) patterns.push({ regex: '^(\\.\\./)+config\\.js$', message });
    if (owner === 'rules') patterns.push({ regex: `^(?!\\.|(${PURE_LIBRARIES.join('|')})$)`, message });
    return { 'no-restricted-imports': ['error', { patterns, paths: owner === 'services' ? [] : ONLY_IN_SERVICES }] };
}

const MISSING_FROM_HERMES = [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
        object: 'Intl',
        property,
    })),
].map((entry) => ({ ...entry, message: 'Hermes does not have it.' }));

const IMPURE = [
    { object: 'Date', property: 'now' },
    { object: 'Math', property: 'random' },
    { object: 'performance', property: 'now' },
].map((entry) => ({ ...entry, message: 'Rules take time and randomness as arguments.' }));

const ENTRY_FILES = ['index.js', 'App.js', 'config.js'];
const APP_FILES = [...ENTRY_FILES, ...APP.map((part) => `${part}/**/*.js`)];

export default [
    { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
    js.configs.recommended,
    {
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
        plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
        settings: { react: { version: 'detect' } },
        rules: {
            ...react.configs.recommended.rules,
            ...react.configs['jsx-runtime'].rules,
            ...reactHooks.configs.recommended.rules,
            'react/prop-types': 'off',
            'react/no-unescaped-entities': 'off',
            'react-native/no-unused-styles': 'error',
            'react-native/no-color-literals': 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': 'error',
            eqeqeq: ['error', 'always', { null: 'ignore' }],
        },
    },
    { ignores: APP_FILES, languageOptions: { globals: globals.node } },
    {
        files: APP_FILES,
        languageOptions: {
            globals: {
                ...globals['shared-node-browser'],
                crypto: 'off',
                require: 'readonly',
                requestAnimationFrame: 'readonly',
                cancelAnimationFrame: 'readonly',
            },
        },
        rules: { 'no-console': 'error', 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
    },
    {
        files: APP_FILES,
        ignores: ['styles/palette.js'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
                    message: 'Colours come from styles/palette.js.',
                },
                {
                    selector: 'ImportDeclaration[source.value=/^(lucide-react-native|@expo-google-fonts.montserrat)$/]',
                    message: 'This barrel adds megabytes to the bundle. Import the one file.',
                },
            ],
        },
    },
    { files: ['rules/**'], rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES, ...IMPURE] } },
    { files: ['utils/logger.js'], rules: { 'no-console': 'off' } },
    { files: ENTRY_FILES, rules: importLine('The entry', APP) },
    ...Object.entries(MAY_IMPORT).map(([owner, allowed]) => ({
        files: [`${owner}/**`],
        rules: importLine(owner, allowed),
    })),
    { files: ['dev/**', 'bench/**', 'test/flows/**'], languageOptions: { globals: globals.browser } },
    { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
];
