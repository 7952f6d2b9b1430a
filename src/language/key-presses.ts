// What a key of the Kannada layout, or a tap on a suggestion, does to a text.

import type { Lang } from '@/models/entry';
import { MAX_QUERY_LENGTH } from '@/models/suggestions';

import { ANUSVARA, CONSONANT, NUKTA, VIRAMA, VISARGA, VOWEL_SIGNS } from './kannada-script';

/** Where `start` equals `end`, it is the caret. */
export interface Selection {
    start: number;
    end: number;
}

export interface TextState extends Selection {
    text: string;
}

export const BACKSPACE = '\b';
export const NON_JOINER = '\u200C';
export const JOINER = '\u200D';

const VOWEL_OF_SIGN = new Map(Object.entries(VOWEL_SIGNS).map(([vowel, sign]) => [sign, vowel]));

// A joiner may stand before the virama, as in ರ‍್ಯಾಲಿ.
const ENDS_IN_CONSONANT = new RegExp(`${CONSONANT}${NUKTA}?[${NON_JOINER}${JOINER}]?$`);
const ENDS_IN_VOWEL = /[\u0C85-\u0CCC\u0CDE-\u0CE3]$/;

function wordPatterns(letter: string): { before: RegExp; after: RegExp } {
    return { before: new RegExp(`${letter}*$`, 'u'), after: new RegExp(`^${letter}*`, 'u') };
}

const WORDS: Record<Lang, ReturnType<typeof wordPatterns>> = {
    kn: wordPatterns('[\\u0C80-\\u0CE3\\u200C\\u200D]'),
    en: wordPatterns('[\\p{Script=Latin}\\u0300-\\u036F]'),
};

function replaceSelection({ text, start, end }: TextState, inserted: string): TextState {
    const caret = start + inserted.length;
    return { text: text.slice(0, start) + inserted + text.slice(end), start: caret, end: caret };
}

/** A mark is never left with nothing to sit on. */
function insertionFor(key: string, before: string): string {
    if (key === ANUSVARA || key === VISARGA) {
        return ENDS_IN_VOWEL.test(before) ? key : `ಅ${key}`;
    }
    // Loans write English's short a as a vowel with ಯ joined to it: ಆ್ಯಪ್.
    if (ENDS_IN_CONSONANT.test(before) || (key === VIRAMA && /[ಅಆ]$/.test(before))) {
        return key;
    }
    return key === VIRAMA || key === NUKTA ? '' : (VOWEL_OF_SIGN.get(key) ?? key);
}

/** Backspace takes one character, so that a wrong vowel sign goes without its consonant. */
export function pressKey(state: TextState, key: string): TextState {
    const { text, start, end } = state;
    const before = text.slice(Math.max(0, start - 3), start);
    if (key === BACKSPACE) {
        const last = start === end ? ([...before].pop() ?? '') : '';
        return replaceSelection({ text, start: start - last.length, end }, '');
    }
    const inserted = insertionFor(key, before);
    return inserted === '' ? state : replaceSelection(state, inserted);
}

/** The caret's word in the letters of `lang`, if it has one that is short enough to look up. */
function selectWord({ text, start, end }: TextState, lang: Lang): TextState | null {
    const reach = MAX_QUERY_LENGTH + 1;
    const before = WORDS[lang].before.exec(text.slice(Math.max(0, start - reach), start))?.[0] ?? '';
    const after = WORDS[lang].after.exec(text.slice(end, end + reach))?.[0] ?? '';
    const { length } = before + after;
    if (start !== end || length === 0 || length >= reach) {
        return null;
    }
    return { text, start: start - before.length, end: end + after.length };
}

/** The word in Kannada (`kn`) or Latin (`en`) letters that the caret is in or beside. Empty if there is none. */
export function wordAtCaret(state: TextState, lang: Lang): string {
    const word = selectWord(state, lang);
    return word ? state.text.slice(word.start, word.end) : '';
}

/** Adds no space, since an ending often follows: ಮನೆ, then ಯಲ್ಲಿ. */
export function replaceWordAtCaret(state: TextState, lang: Lang, word: string): TextState {
    return replaceSelection(selectWord(state, lang) ?? state, word);
}
