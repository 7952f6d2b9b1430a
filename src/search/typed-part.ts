// Which part of a suggested headword the user has typed, for emphasis.

import { splitSyllables } from '@/language/kannada-script';
import { finishSyllable, toSearchKey } from '@/language/search-key';

/** The typed part ends with a whole syllable, and is empty where the headword does not begin with the query. */
export function splitTypedPart(headword: string, query: string): [typed: string, rest: string] {
    const key = toSearchKey(query);
    const headwordKey = toSearchKey(headword);
    const reading = [key, ...finishSyllable(key)].find((start) => headwordKey.startsWith(start));
    if (!reading) {
        return ['', headword];
    }
    let typed = '';
    for (const syllable of splitSyllables(headword)) {
        typed += syllable;
        if (typed.length >= reading.length && toSearchKey(typed).startsWith(reading)) {
            break;
        }
    }
    return [typed, headword.slice(typed.length)];
}
