// The form in which words are compared. Headwords and queries both pass through it, so every way of
// typing a word meets the same key.

import { ANUSVARA, hasKannada, VIRAMA } from './kannada-script';
import { normalizeText, repairKannada } from './normalize';

/** What a paste brings along. `%`, `_` and emoji are not here: they stay text. */
const SENTENCE_MARKS = /[\s.,;:!?¡¿…।॥|"'`´()[\]{}<>«»‹›‘’‚“”„*•·/\\\p{Pd}]/u.source;
const EDGES = new RegExp(
    `^(?:\\d+[.)] )?${SENTENCE_MARKS}*|(?:\\[\\d+\\]|[¹²³⁴-⁹]|${SENTENCE_MARKS})+$`,
    'gu',
);
const SENSE_NUMBER = /([\u0C80-\u0CE3]) ?[1-9೧-೮][0-9೦-೯]*$/;
const PLAIN_WORD = /^[a-z]*$/;
const ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHES = /[‘’ʼ`´′]/g;
const WORD_BREAKS = /[\p{Pd} ]+/gu;

/** A nasal before a stop is the anusvara's sound: ಒನ್ದು is ಒಂದು. Phonetic keyboards give ನ್ for every n. */
const NASAL_CONJUNCT = /ಙ್(?=[ಕ-ಘ])|ಞ್(?=[ಚ-ಝ])|ಣ್(?=[ಟ-ಢ])|ನ್(?=[ಕ-ಘಚ-ಝಟ-ಢತ-ಧ])|ಮ್(?=[ಪ-ಭಶಸ])/g;
const DANGLING_NASAL = /[ಙಞಣನಮ]್$/;

/** Vowels that a keyboard shows while a longer one is half typed. */
// prettier-ignore
const LONGER_VOWELS: Readonly<Record<string, string>> = {
    'ಿ': 'ೀ', 'ು': 'ೂ', 'ೆ': 'ೇೈೀ', 'ೊ': 'ೋೌೂ', ಅ: 'ಆಐಔ', ಇ: 'ಈ', ಉ: 'ಊ', ಎ: 'ಏಈ', ಒ: 'ಓಊ',
};

/** Running text without the differences that a reader would not call differences. */
export function foldText(text: string): string {
    const plain = text.replace(APOSTROPHES, "'").normalize('NFKD').replace(ACCENTS, '');
    return repairKannada(normalizeText(plain)).replace(NASAL_CONJUNCT, ANUSVARA);
}

/** A query without the stray spaces, punctuation and sense number around it. */
export function trimQuery(text: string): string {
    return normalizeText(text).replace(EDGES, '').replace(SENSE_NUMBER, '$1');
}

/** The key of a headword or a query. A hyphen counts as a space. */
export function toSearchKey(text: string): string {
    if (PLAIN_WORD.test(text)) {
        return text;
    }
    return foldText(trimQuery(text)).replace(WORD_BREAKS, ' ');
}

/** A key without the spaces and apostrophes that people leave out. */
export function lettersOf(key: string): string {
    return key.replace(/[ ']/g, '');
}

/** The key of Kannada in Latin letters. It keeps its accents, which tell ā from a. */
export function toLatinKey(text: string): string {
    return trimQuery(text).replace(WORD_BREAKS, ' ');
}

/** What `key` may be about to become, where its last syllable could be unfinished: ಪುಸ್ತ್ → ಪುಸ್ತ. */
export function finishSyllable(key: string): string[] {
    if (!hasKannada(key)) {
        return [];
    }
    const stem = key.slice(0, -1);
    if (key.endsWith(VIRAMA)) {
        return DANGLING_NASAL.test(key) ? [stem, key.slice(0, -2) + ANUSVARA] : [stem];
    }
    return [...(LONGER_VOWELS[key.slice(-1)] ?? '')].map((vowel) => stem + vowel);
}
