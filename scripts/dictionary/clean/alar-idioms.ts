// Reads the idioms that Alar runs on after a definition. They are no meanings of their headword, but
// they translate English terms that nothing else does: ಸುಗ್ಗಿಯ ಕಣ, "a threshing floor".

import { romanize } from '@/language/romanize';

import type { AlarArticle } from '../sources/read-sources';
import { countWords, isWellFormed, tidyKannada } from './kannada-text';

const MAX_WORDS = 3;
/** Kannada, then its romanization and its English, up to the next idiom. */
const IDIOM =
    /(?:^|[;.]\s*)([\u0C80-\u0CFF][\u0C80-\u0CFF\u200C\u200D ]*) ([^\u0C80-\u0CFF]+?)(?=[;.]\s*(?:[\u0C80-\u0CFF]|$))/g;

export interface Idiom {
    kannada: string;
    english: string;
}

export function readIdioms(articles: readonly AlarArticle[]): Idiom[] {
    const definitions = articles.flatMap(([, homographs]) => homographs.flatMap(({ defs }) => defs));
    return definitions.flatMap((definition) =>
        Array.from(definition.matchAll(IDIOM), ([, phrase, rest]) => {
            const kannada = tidyKannada(phrase);
            return { kannada, english: withoutRomanization(rest, kannada) };
        }).filter(
            ({ kannada, english }) =>
                isWellFormed(kannada) &&
                countWords(kannada) <= MAX_WORDS &&
                !/\((?:prov|fig|dial)/.test(english),
        ),
    );
}

/** Alar's romanization is spaced and accented unlike ours, but has about as many letters. */
function withoutRomanization(text: string, kannada: string): string {
    const words = text.trim().split(/\s+/);
    let lettersLeft = countLetters(romanize(kannada));
    while (lettersLeft > 1 && words.length > 0) {
        lettersLeft -= countLetters(words.shift() ?? '');
    }
    return words.join(' ');
}

function countLetters(text: string): number {
    return text.replace(/\P{L}/gu, '').length;
}
