// Expo's rules, with our layers, the limits of Hermes, and honest tests.

const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**/*.spec.ts'];
const TEST_CODE = [...TESTS, 'src/testing/**', 'e2e/**'];

/** A folder of src/ may import from its own row and the rows below. */
const LAYERS = [
    ['app'],
    ['components', 'context', 'hooks'],
    ['stores'],
    ['search', 'study', 'services'],
    ['storage'],
    ['locales', 'styles', 'utils'],
    ['language'],
    ['models'],
];

/** Scripts share these with the app. */
const WITHOUT_REACT = ['search', 'study', 'language', 'models'];

function layerRules(folder, foldersAbove) {
    const patterns = [
        {
            regex: `^(@/|(\\.\\./)+)(${[...foldersAbove, 'testing', 'scripts'].join('|')})(/|$)`,
            message: 'Imports point one way: see docs/architecture.md.',
        },
        { regex: '^node:', message: 'The app does not run on Node.' },
        {
            regex: '^@expo(/vector-icons|-google-fonts/[^/]+)$',
            message: 'This bundles every font. Import one.',
        },
    ];
    if (folder !== 'storage') {
        patterns.push({
            regex: '^(expo-sqlite|@react-native-async-storage)',
            message: 'Storage is reached through src/storage.',
        });
    }
    if (WITHOUT_REACT.includes(folder)) {
        patterns.push({ regex: '^(react|expo)', message: `src/${folder} also runs in plain Node.` });
    }
    return {
        files: [`src/${folder}/**`],
        ignores: TESTS,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
}

const message = 'Hermes, the engine on phones, lacks this.';
const HERMES_LACKS = [
    ...['toSorted', 'union', 'intersection', 'difference', 'symmetricDifference'].map((property) => ({
        property,
    })),
    ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom'].map((property) => ({ property })),
    ...Object.entries({
        Array: ['fromAsync'],
        Intl: ['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'],
        Iterator: ['from'],
        Map: ['groupBy'],
        Object: ['groupBy'],
        Promise: ['withResolvers', 'try'],
        RegExp: ['escape'],
    }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
];

module.exports = defineConfig([
    globalIgnores(['.cache', '.expo', 'android', 'dist', 'ios', 'test-results', 'expo-env.d.ts']),
    expo,
    { linterOptions: { reportUnusedDisableDirectives: 'error' }, rules: { curly: ['error', 'all'] } },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            // The type checker does these, far sooner, and knows that assets/dictionary may be absent.
            'import/namespace': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    ...LAYERS.flatMap((row, depth) => row.map((folder) => layerRules(folder, LAYERS.slice(0, depth).flat()))),
    {
        files: ['src/**'],
        ignores: TEST_CODE,
        rules: {
            'no-restricted-properties': ['error', ...HERMES_LACKS.map((name) => ({ ...name, message }))],
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[regex.flags=/v/]', message },
                { selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]', message },
                {
                    // Iterator helpers, as in `map.values().filter(…)`.
                    selector:
                        'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
                    message,
                },
            ],
        },
    },
    {
        files: TEST_CODE,
        rules: {
            '@typescript-eslint/explicit-function-return-type': 'off',
            // A jest.mock factory can load a module in no other way.
            '@typescript-eslint/no-require-imports': 'off',
        },
    },
    {
        files: TESTS,
        plugins: { jest },
        rules: {
            'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert', 'assert'] }],
            'jest/no-commented-out-tests': 'error',
            'jest/no-disabled-tests': 'error',
            'jest/no-focused-tests': 'error',
            'jest/no-identical-title': 'error',
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'MemberExpression[object.name=/^(test|it)$/][property.name=/^(skip|todo|fixme|fail|failing)$/]',
                    message: 'Every test runs and passes.',
                },
            ],
        },
    },
    { files: ['e2e/**'], settings: { jest: { globalPackage: './support/fixtures' } } },
]);
