// The app's Expo configuration, in its development, preview and production variants.

const { version } = require('./package.json');

module.exports = {
    name: 'Kannada Dictionary',
    slug: 'kannada-english-dictionary',
    version,
    scheme: 'kannadadictionary',
    userInterfaceStyle: 'automatic',
    web: { output: 'single' },
    plugins: ['expo-router'],
    experiments: { typedRoutes: true, reactCompiler: true },
};
