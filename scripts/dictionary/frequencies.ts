// Turns counts into the dictionary's frequencies, and finds a place for the words that have none.

import { type Lang, VULGAR_FREQUENCY } from '@/models/entry';

import { isCore, type Pair, support } from './pairs';

/** Counted words have at least this frequency, and uncounted ones stay below it. */
export const LEAST_COUNTED = 20;
/** The lists count single words only, but a term that heads a core line, "ice cream", is everyday. */
const LEAST_CORE = 1000;

export interface Usage {
    lang: Lang;
    /** Normalized. */
    word: string;
    count: number | undefined;
    pairs: readonly Pair[];
}

export function toFrequency({ lang, word, count, pairs }: Usage, vulgar: ReadonlySet<string>): number {
    if (word.split(/[ -]/).some((part) => vulgar.has(part))) {
        return VULGAR_FREQUENCY;
    }
    if (pairs.some((pair) => (lang === 'en' ? pair.inEnglishCore : pair.inKannadaCore))) {
        return Math.round(Math.max(count ?? 0, LEAST_CORE));
    }
    if (count !== undefined) {
        return Math.round(Math.max(count, LEAST_COUNTED));
    }
    if (/[ಱೞ]/.test(word)) {
        return 1; // letters that Kannada gave up centuries ago
    }
    // The better the sources agree on a word's translations, the likelier it is in use.
    const agreement = Math.max(0, ...pairs.map((pair) => (isCore(pair) ? Infinity : support(pair))));
    return Math.min(LEAST_COUNTED - 1, (word.includes(' ') ? 1 : 3) + Math.round(3 * agreement));
}
