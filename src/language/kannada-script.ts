// The letters of the Kannada script, and how they group into written syllables.

export const VIRAMA = '್';
export const ANUSVARA = 'ಂ';
export const VISARGA = 'ಃ';
export const NUKTA = '಼';

/** Each independent vowel with its sign. ಅ has none: a bare consonant carries it. */
export const VOWEL_SIGNS: Readonly<Record<string, string>> = {
    ಅ: '',
    ಆ: 'ಾ',
    ಇ: 'ಿ',
    ಈ: 'ೀ',
    ಉ: 'ು',
    ಊ: 'ೂ',
    ಋ: 'ೃ',
    ೠ: 'ೄ',
    ಎ: 'ೆ',
    ಏ: 'ೇ',
    ಐ: 'ೈ',
    ಒ: 'ೊ',
    ಓ: 'ೋ',
    ಔ: 'ೌ',
};

/** Character classes, for building patterns. */
export const CONSONANT = '[\\u0C95-\\u0CB9\\u0CDE]';
export const VOWEL_SIGN = '[\\u0CBE-\\u0CCC]';

const KANNADA = /[\u0C80-\u0CFF]/;
const JOINERS = '[\\u200C\\u200D]*';
// A non-joiner after the virama ends the conjunct, as in ಆನ್‌ಲೈನ್.
const CONJUNCT = `(?:${CONSONANT}${NUKTA}?${JOINERS}${VIRAMA}\\u200D?(?=${CONSONANT}))*`;
const SYLLABLE = new RegExp(`${CONJUNCT}[^][\\p{M}\\u200C\\u200D]*`, 'gu');

/** The spec's test for Kannada input. */
export function hasKannada(text: string): boolean {
    return KANNADA.test(text);
}

/** Whether `character` is one Kannada consonant letter. */
export function isConsonant(character: string): boolean {
    return (character >= 'ಕ' && character <= 'ಹ') || character === 'ೞ';
}

/** Splits text into the pieces that are drawn as one: ಲಕ್ಷ್ಮಿ is ಲ and ಕ್ಷ್ಮಿ. Other scripts split by letter. */
export function splitSyllables(text: string): string[] {
    return text.match(SYLLABLE) ?? [];
}
