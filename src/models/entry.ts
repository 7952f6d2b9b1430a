// The dictionary's read-only records.

export const LANGUAGES = ['en', 'kn'] as const;
export type Lang = (typeof LANGUAGES)[number];

export const PARTS_OF_SPEECH = [
    'noun',
    'verb',
    'adjective',
    'adverb',
    'pronoun',
    'preposition',
    'conjunction',
    'interjection',
    'numeral',
    'determiner',
    'affix',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** Frequencies are uses per billion words. Vulgar words alone have this one, so they rank last. */
export const VULGAR_FREQUENCY = 0;

/** From this frequency up, a word is one that a learner would meet. */
export const COMMON_FREQUENCY = 5000;

/** Names a word across dictionary builds, which renumber ids. */
export interface WordKey {
    lang: Lang;
    normalized: string;
}

export interface Entry extends WordKey {
    id: number;
    headword: string;
    romanized: string | null;
    pos: PartOfSpeech | null;
    frequency: number;
}

/** An entry with its first meaning: what a row in a list shows. */
export interface EntrySummary extends Entry {
    meaning: string;
}

/** The language that a word of `lang` is explained in. */
export function otherLanguage(lang: Lang): Lang {
    return lang === 'en' ? 'kn' : 'en';
}
