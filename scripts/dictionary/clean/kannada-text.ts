// Repairs Kannada as the sources spell it, and tells well-formed words from debris.

import { CONSONANT, NUKTA, VIRAMA, VOWEL_SIGN } from '@/language/kannada-script';
import { repairKannada } from '@/language/normalize';

/** Glyphs of the Nudi fonts that the conversion to Unicode missed. */
// prettier-ignore
const OLD_FONT_CONSONANTS: Readonly<Record<string, string>> = {
    'ª': 'ವ', '£': 'ನ', '¸': 'ಸ', '¥': 'ಪ', 'µ': 'ಷ', '¼': 'ಳ', '±': 'ಶ', 'º': 'ಹ', '¯': 'ಲ',
};

/** Order matters. */
const REPAIRS: readonly (readonly [RegExp, string])[] = [
    [/ವÀiÁ/g, 'ಮಾ'],
    [/ವÀು/g, 'ಮ'],
    [/ವÉೂ(?=ೀ)/g, 'ಮೊ'],
    [/ೆÇ/g, 'ೊ'],
    [/(?<=[ಕ-ಹ])É/g, 'ೆ'],
    [/(?<=[ಕ-ಹ])Á/g, 'ಾ'],
    [/(?<=[ಕ-ಹ])ø/g, 'ೃ'], // ಸಂಸ್ಕøತಿ
    [/(?<=[\u0C80-\u0CFF])[ÀÉÂ]/g, ''],
    [/ೊೀ/g, 'ೋ'],
    [/ೆೀ/g, 'ೇ'],
    // The sources keep letters apart with either joiner. Only ರ‍್ಯ needs the other one.
    [/್[\u200C\u200D]+/g, '್\u200C'],
    [/(?<!್)\u200C|\u200C(?![ಕ-ಹ])|\u200D(?!್)/g, ''],
];

const SYLLABLE = `${CONSONANT}${NUKTA}?(?:\\u200D?${VIRAMA}\\u200C?|${VOWEL_SIGN}?[ಂಃ]?)`;
// A vowel letter inside a word is the seam of a compound: ಒಳಉಡುಪು.
const WORD = `(?:[ಅ-ಔೠ][ಂಃ]?|${SYLLABLE})+`;
const WORDS = new RegExp(`^${WORD}(?:[ -]${WORD})*$`);

export function tidyKannada(text: string): string {
    const lettered = text.replace(/[ª£¸¥µ¼±º¯]/g, (glyph) => OLD_FONT_CONSONANTS[glyph]);
    const repaired = REPAIRS.reduce((result, [wrong, right]) => result.replace(wrong, right), lettered);
    return repairKannada(repaired.normalize('NFC')).replace(/\s+/g, ' ').trim();
}

/** Whether `text` is only Kannada words whose signs all sit on a letter. */
export function isWellFormed(text: string): boolean {
    return WORDS.test(text);
}

export function countWords(text: string): number {
    return text.split(' ').length;
}

/** Participles, case endings and conjunctions, which make a phrase an explanation: ಕೂಸು ಹೆರುವ. */
export const EXPLAINING_WORD = /(?:ುವ|ಿದ|ಾದ|ಾಗಿ|ನ್ನು|ಲ್ಲಿ|ಿಂದ|ಕ್ಕೆ|ಿಗೆ|ುಳ್ಳ|ಲ್ಲದ|ಗಳ|ಗಳು|ುವುದು|ಮತ್ತು|ಒಂದು|ಬಗೆಯ)(?: |$)/;
