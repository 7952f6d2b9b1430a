import fc from 'fast-check';

import { splitSyllables } from './kannada-script';
import { normalizeText } from './normalize';
import { finishSyllable, foldText, toSearchKey } from './search-key';

test("the spec's normal form is lower case, trimmed and NFC, without joiners", () => {
    expect(normalizeText('  Water ')).toBe('water');
    expect(normalizeText('ಕ\u0CC6\u0CC2\u0CD5ಟೆ')).toBe('ಕೋಟೆ');
    expect(normalizeText('ಆನ್\u200cಲೈನ್\u200d')).toBe('ಆನ್ಲೈನ್');
});

test.each([
    ['\ufeffICE\u00a0\t cream\n', 'ice cream'],
    ['(“water,”)', 'water'],
    ['2. water[13].', 'water'],
    ['wa\u00adter', 'water'],
    ['ｗａｔｅｒ', 'water'],
    ['ﬁsh', 'fish'],
    ['naïve', 'naive'],
    ['mother–in‑law', 'mother in law'],
    ['o`clock', "o'clock"],
    ['ನೀರು।', 'ನೀರು'],
    ['ನೀೀರು', 'ನೀರು'],
    ['ಅಾನೆ', 'ಆನೆ'],
    ['ಬೆoಗಳೂರು', 'ಬೆಂಗಳೂರು'],
    ['ಬಂೆಗಳೂರು', 'ಬೆಂಗಳೂರು'],
    ['ದು:ಖ', 'ದುಃಖ'],
    ['ಕೀತಿ೯', 'ಕೀರ್ತಿ'],
    ['ಕನಾ೯ಟಕ', 'ಕರ್ನಾಟಕ'],
    ['ಅಥ೯', 'ಅರ್ಥ'],
    ['ತಮ್ಪು', 'ತಂಪು'],
    ['ಅಙ್ಗಡಿ', 'ಅಂಗಡಿ'],
    ['ಗನ್ಡ', 'ಗಂಡ'],
    ['ಮನೆ೨', 'ಮನೆ'],
    ['ಮನೆ²', 'ಮನೆ'],
])('%j has the key %s', (typed, key) => {
    expect(toSearchKey(typed)).toBe(key);
});

test.each(['ಕನ್ನಡ', 'ಅಮ್ಮ', 'ಅನ್ಯ', 'ರಮ್ಯ', 'ಕಣ್ಣು', '೨೦೧೯', 'mp3', 'wat%', '_ater', 'water😀'])(
    '%s is left as it is',
    (text) => {
        expect(toSearchKey(text)).toBe(text);
    },
);

test('digits in running text stay digits', () => {
    expect(foldText('ಬೆಲೆ 10 ರೂ, ವರ್ಷ೨೦೧೯')).toBe('ಬೆಲೆ 10 ರೂ, ವರ್ಷ೨೦೧೯');
});

test('a half-typed syllable may still become a longer one', () => {
    expect(finishSyllable('ಪುಸ್ತ್')).toEqual(['ಪುಸ್ತ']);
    expect(finishSyllable('ಒನ್')).toEqual(['ಒನ', 'ಒಂ']);
    expect(finishSyllable('ಸಂತೊ')).toContain('ಸಂತೋ');
    expect(finishSyllable('ನೀರ')).toEqual([]);
});

const syllable = fc
    .tuple(
        fc.constantFrom('ಕ', 'ನ', 'ಮ', 'ದ', 'ಸ್ತ', 'ಕ್ಷ್ಮ'),
        fc.constantFrom('', 'ಾ', 'ೀ', 'ೇ', 'ೈ', 'ೋ', 'ಂ'),
    )
    .map((parts) => parts.join(''));
const syllables = fc.array(syllable, { minLength: 1, maxLength: 5 });

test('a word keeps its key through pieces, invisible characters and punctuation', () => {
    const noise = fc.constantFrom('', '\u200b', '\u200c', '\u200d', '\u2060', '\u200e');
    const edge = fc.string({ unit: fc.constantFrom(' ', '.', '“', ')', '\n', '-'), maxLength: 3 });
    fc.assert(
        fc.property(syllables, noise, edge, edge, (parts, between, before, after) => {
            const word = parts.join('');
            const pasted = before + [...word.normalize('NFD')].join(between) + after;
            expect(toSearchKey(pasted)).toBe(word);
        }),
        { seed: 2 },
    );
});

test('syllables split where they are drawn apart, and nowhere else', () => {
    fc.assert(
        fc.property(syllables, (parts) => {
            expect(splitSyllables(parts.join(''))).toEqual(parts);
        }),
        { seed: 3 },
    );
    expect(splitSyllables('ಆನ್\u200cಲೈನ್')).toEqual(['ಆ', 'ನ್\u200c', 'ಲೈ', 'ನ್']);
});
