// Two projects: pure rules and scripts in plain Node, and the app under jest-expo.

const expoPreset = require('jest-expo/jest-preset');

const SOURCE = '\\.[jt]sx?$';
const [babelJest, babelOptions] = expoPreset.transform[SOURCE];
const PURE_FOLDERS = ['<rootDir>/src/language/', '<rootDir>/src/search/', '<rootDir>/scripts/'];

/** Packages that ship only ES modules, or code that Metro would compile. */
const COMPILED_PACKAGES = [
    'react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    'nativewind',
    'p-limit',
    'p-map',
    'yocto-queue',
];

const shared = {
    roots: ['<rootDir>/src', '<rootDir>/scripts'],
    globalSetup: '<rootDir>/src/testing/global-setup.js',
    moduleNameMapper: {
        '\\.css$': '<rootDir>/src/testing/stand-ins/css.ts', // Metro takes this one's source, whose worklets Babel marks. Its CommonJS build has none.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
            'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${COMPILED_PACKAGES.join('|')})`,
        '/node_modules/react-native-reanimated/plugin/',
    ],
};

module.exports = {
    // A first run compiles the whole app inside a test.
    testTimeout: 120_000,
    projects: [
        {
            ...shared,
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: PURE_FOLDERS.map((folder) => `${folder}**/*.test.ts`),
            transform: {
                [SOURCE]: [
                    babelJest,
                    { ...babelOptions, caller: { ...babelOptions.caller, isServer: true } },
                ],
            },
        },
        {
            ...shared,
            displayName: 'app',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
            testPathIgnorePatterns: PURE_FOLDERS,
            setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
            // With the React Compiler on, tests run the components that ship.
            transform: {
                [SOURCE]: [
                    babelJest,
                    { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
                ],
            },
        },
    ],
};
