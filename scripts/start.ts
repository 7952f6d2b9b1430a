// `npm start [-- options of expo start]`: serves the app for a phone or a browser.

import { buildDictionaryIfStale, runExpo } from './support/run-tools';

buildDictionaryIfStale();
runExpo(['start', ...process.argv.slice(2)]);
