import fc from 'fast-check';

import { romanize } from './romanize';

test.each([
    ['ನೀರು', 'nīru'],
    ['ಕನ್ನಡ', 'kannaḍa'],
    ['ಲಕ್ಷ್ಮಿ', 'lakṣmi'],
    ['ಸಂತೋಷ', 'saṁtōṣa'],
    ['ದುಃಖ', 'duḥkha'],
    ['ಕೃಷಿ', 'kr̥ṣi'],
    ['ಔಷಧ', 'auṣadha'],
    ['ಮಳೆ', 'maḷe'],
    ['ಆನ್\u200cಲೈನ್', 'ānlain'],
    ['ಕಾಫ಼ಿ', 'kāfi'],
    ['ಶುಭ ರಾತ್ರಿ', 'śubha rātri'],
])('%s is %s', (kannada, latin) => {
    expect(romanize(kannada)).toBe(latin);
});

test('no Kannada is left, whatever the order of the letters', () => {
    const letter = fc.integer({ min: 0x0c80, max: 0x0cff }).map((code) => String.fromCharCode(code));
    fc.assert(
        fc.property(fc.string({ unit: letter }), (text) => {
            expect(romanize(text)).not.toMatch(/[\u0C80-\u0CFF]|undefined/);
        }),
        { seed: 1 },
    );
});
