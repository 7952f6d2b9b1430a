// Turns counts into the dictionary's frequencies, and finds a place for the words that have none.

import { VULGAR_FREQUENCY } from '@/models/entry';

import { isCore, type Pair, support } from './pairs';

/** Counted words have at least this frequency, and uncounted ones stay below it. */
export const LEAST_COUNTED = 20;
/** The lists count single words only, but a core term such as "ice cream" is everyday all the same. */
const LEAST_CORE = 2000;

/** `pairs` are the word's translations: the better the sources agree on them, the likelier it is in use. */
export function toFrequency(
    word: string,
    count: number | undefined,
    pairs: readonly Pair[],
    vulgar: ReadonlySet<string>,
): number {
    if (word.split(/[ -]/).some((part) => vulgar.has(part))) {
        return VULGAR_FREQUENCY;
    }
    if (pairs.some(isCore)) {
        return Math.round(Math.max(count ?? 0, count === undefined ? LEAST_CORE : LEAST_CORE / 2));
    }
    if (count !== undefined) {
        return Math.round(Math.max(count, LEAST_COUNTED));
    }
    const agreement = Math.max(0, ...pairs.map(support));
    const oneWord = word.includes(' ') ? 0 : 2;
    const oldLetters = /[ಱೞ]/.test(word);
    return oldLetters ? 1 : Math.min(LEAST_COUNTED - 1, 1 + oneWord + Math.round(3 * agreement));
}
