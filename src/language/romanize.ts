// Kannada in Latin letters, by ISO 15919.

import { CONSONANT, NUKTA, VIRAMA, VOWEL_SIGNS } from './kannada-script';

// prettier-ignore
const LETTERS: Readonly<Record<string, string>> = {
    ಅ: 'a', ಆ: 'ā', ಇ: 'i', ಈ: 'ī', ಉ: 'u', ಊ: 'ū', ಋ: 'r̥', ೠ: 'r̥̄', ಌ: 'l̥', ೡ: 'l̥̄',
    ಎ: 'e', ಏ: 'ē', ಐ: 'ai', ಒ: 'o', ಓ: 'ō', ಔ: 'au', 'ಂ': 'ṁ', 'ಃ': 'ḥ', 'ಁ': 'm̐', ಽ: '’',
    ಕ: 'k', ಖ: 'kh', ಗ: 'g', ಘ: 'gh', ಙ: 'ṅ',
    ಚ: 'c', ಛ: 'ch', ಜ: 'j', ಝ: 'jh', ಞ: 'ñ',
    ಟ: 'ṭ', ಠ: 'ṭh', ಡ: 'ḍ', ಢ: 'ḍh', ಣ: 'ṇ',
    ತ: 't', ಥ: 'th', ದ: 'd', ಧ: 'dh', ನ: 'n',
    ಪ: 'p', ಫ: 'ph', ಬ: 'b', ಭ: 'bh', ಮ: 'm',
    ಯ: 'y', ರ: 'r', ಱ: 'ṟ', ಲ: 'l', ವ: 'v', ಶ: 'ś', ಷ: 'ṣ', ಸ: 's', ಹ: 'h', ಳ: 'ḷ', ೞ: 'ḻ',
    ಜ಼: 'z', ಫ಼: 'f',
    '೦': '0', '೧': '1', '೨': '2', '೩': '3', '೪': '4', '೫': '5', '೬': '6', '೭': '7', '೮': '8', '೯': '9',
};

const AFTER_CONSONANT: Readonly<Record<string, string>> = {
    ...Object.fromEntries(Object.entries(VOWEL_SIGNS).map(([vowel, sign]) => [sign, LETTERS[vowel]])),
    [VIRAMA]: '',
};

const SOUND = new RegExp(`(${CONSONANT}${NUKTA}?)([\\u0CBE-\\u0CCD]?)|[\\u0C80-\\u0CFF]`, 'g');

/** ನೀರು → nīru. Text in other scripts passes through. */
export function romanize(text: string): string {
    return text
        .replace(/[\u200C\u200D]/g, '')
        .normalize('NFC')
        .replace(SOUND, (letter: string, consonant: string | undefined, sign: string) => {
            if (consonant === undefined) {
                return LETTERS[letter] ?? AFTER_CONSONANT[letter] ?? '';
            }
            return (LETTERS[consonant] ?? LETTERS[consonant[0]] ?? '') + (AFTER_CONSONANT[sign] ?? '');
        });
}
