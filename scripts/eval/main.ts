// `npm run eval -- [--check] [part…]`: the quality of the built dictionary and of its suggestions.

import { report } from '../support/report';
import { runCommand } from '../support/run-command';
import * as coverage from './coverage';
import * as englishMisspellings from './english-misspellings';
import * as firstMeanings from './first-meanings';
import * as inflections from './inflections';
import * as kannadaInLatin from './kannada-in-latin';
import * as kannadaMisspellings from './kannada-misspellings';
import * as keystrokes from './keystrokes';
import * as typedInput from './typed-input';

runCommand(() =>
    report({
        'first-meanings': firstMeanings.measure,
        coverage: coverage.measure,
        'typed-input': typedInput.measure,
        'english-misspellings': englishMisspellings.measure,
        'kannada-misspellings': kannadaMisspellings.measure,
        'kannada-in-latin': kannadaInLatin.measure,
        inflections: inflections.measure,
        keystrokes: keystrokes.measure,
    }),
);
