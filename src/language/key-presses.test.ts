import fc from 'fast-check';

import { LAYOUT_KEYS, typeOnLayout } from '@/testing/type-on-layout';

import { VOWEL_SIGNS } from './kannada-script';
import { BACKSPACE, pressKey, wordAtCaret } from './key-presses';

const CONSONANTS = [...'ಕಖಗಘಙಚಛಜಝಞಟಠಡಢಣತಥದಧನಪಫಬಭಮಯರಲವಶಷಸಹಳ'];

test.each([
    ['ಕಾ', 'ಕಾ'],
    ['ಾನೆ', 'ಆನೆ'],
    ['ಕಾಿ', 'ಕಾಇ'],
    ['ಕ ು', 'ಕ ಉ'],
    ['ಲಕ್ಷ್ಮಿ', 'ಲಕ್ಷ್ಮಿ'],
    ['್ಕ್್', 'ಕ್'],
    ['ಂಕ', 'ಅಂಕ'],
    [`ಕಾ${BACKSPACE}ಿ`, 'ಕಿ'],
    ['ಆ್ಯಪ್', 'ಆ್ಯಪ್'],
])('the keys %j write %s', (keys, text) => {
    expect(typeOnLayout(keys)).toBe(text);
});

test('backspace takes a whole emoji, or the selection', () => {
    expect(pressKey({ text: 'ಕ😀', start: 3, end: 3 }, BACKSPACE).text).toBe('ಕ');
    expect(pressKey({ text: 'ಮನೆಗೆ', start: 1, end: 3 }, BACKSPACE)).toEqual({ text: 'ಮಗೆ', start: 1, end: 1 });
});

test('the word at the caret reaches both ways, in one script', () => {
    expect(wordAtCaret({ text: 'ಒಂದು ಮನೆyalli', start: 6, end: 6 }, 'kn')).toBe('ಮನೆ');
    expect(wordAtCaret({ text: 'ಒಂದು ಮನೆyalli', start: 10, end: 10 }, 'en')).toBe('yalli');
    expect(wordAtCaret({ text: 'mane ', start: 5, end: 5 }, 'en')).toBe('');
});

test('every well-formed word can be typed', () => {
    const cluster = fc.array(fc.constantFrom(...CONSONANTS), { minLength: 1, maxLength: 3 });
    const body = fc.oneof(
        fc.constantFrom(...Object.keys(VOWEL_SIGNS)),
        fc
            .tuple(cluster, fc.constantFrom(...Object.values(VOWEL_SIGNS)))
            .map(([c, sign]) => c.join('್') + sign),
    );
    const syllable = fc.tuple(body, fc.constantFrom('', 'ಂ', 'ಃ')).map((parts) => parts.join(''));
    fc.assert(
        fc.property(fc.string({ unit: syllable }), (word) => {
            expect(typeOnLayout(word)).toBe(word);
        }),
        { seed: 8 },
    );
});

test('no keys leave a vowel sign without a consonant', () => {
    fc.assert(
        fc.property(
            fc.string({ unit: fc.constantFrom(...LAYOUT_KEYS), maxLength: 40, size: 'max' }),
            (keys) => {
                expect(typeOnLayout(keys)).not.toMatch(/(?<![ಕ-ಹೞ]಼?[\u200C\u200D]?)[\u0CBE-\u0CCC]/);
            },
        ),
        { seed: 9 },
    );
});
