// The app's Expo configuration. APP_VARIANT picks one of three variants, which install side by side.

const { require: requireTypeScript } = require('tsx/cjs/api');

const { version } = require('./package.json');

const { assertSafeAddress } = requireTypeScript('./src/models/endpoint.ts', __filename);
const { PALETTES } = requireTypeScript('./src/styles/palette.ts', __filename);
const { assertFitForStore } = requireTypeScript('./scripts/support/store-gate.ts', __filename);

const VARIANTS = {
    development: { name: 'Kannada Dictionary (Dev)', suffix: '.dev' },
    preview: { name: 'Kannada Dictionary (Preview)', suffix: '.preview' },
    production: { name: 'Kannada Dictionary', suffix: '' },
};

/** Expo's template and libraries ask for these. INTERNET and ACCESS_NETWORK_STATE stay, for the phonetic keyboard. */
const UNUSED_PERMISSIONS = [
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
];

module.exports = function configure() {
    const variant = process.env.APP_VARIANT || 'development';
    if (!Object.hasOwn(VARIANTS, variant)) {
        throw new Error(`APP_VARIANT is "${variant}". Use one of: ${Object.keys(VARIANTS).join(', ')}.`);
    }
    // Here, so that a native build stops just as an export does.
    if (variant === 'production') {
        assertFitForStore(__dirname, process.env.DICTIONARY_GLOSSARIES);
    }
    // Or the built app would fail at launch.
    if (process.env.EXPO_PUBLIC_TRANSLITERATION_URL) {
        assertSafeAddress(process.env.EXPO_PUBLIC_TRANSLITERATION_URL);
    }
    const { name, suffix } = VARIANTS[variant];
    const appId = `app.kannadadictionary${suffix}`;

    return {
        name,
        slug: 'kannada-english-dictionary',
        version,
        scheme: `kannadadictionary${suffix}`,
        icon: './assets/icon.png',
        userInterfaceStyle: 'automatic',
        updates: { enabled: false },
        ios: {
            bundleIdentifier: appId,
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: appId,
            adaptiveIcon: {
                foregroundImage: './assets/adaptive-icon.png',
                backgroundColor: PALETTES.light.fill,
            },
            allowBackup: false,
            blockedPermissions: UNUSED_PERMISSIONS.map((permission) => `android.permission.${permission}`),
        },
        web: { output: 'single', favicon: './assets/favicon.png' },
        plugins: [
            ['expo-router', { sitemap: false }],
            [
                'expo-splash-screen',
                {
                    image: './assets/splash-icon.png',
                    imageWidth: 120,
                    backgroundColor: PALETTES.light.page,
                    dark: { backgroundColor: PALETTES.dark.page },
                },
            ],
        ],
        experiments: { typedRoutes: true, reactCompiler: true },
    };
};
