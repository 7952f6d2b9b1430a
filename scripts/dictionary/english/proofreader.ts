// Corrects the slips in Alar's definitions that have only one likely reading: "contiuously".

import { memoize, sortByScore } from '../collections';
import type { EnglishLexicon } from './lexicon';
import { isListed, oneEditFrom } from './typos';

const LEAST_COUNT = 100;
const TIMES_LIKELIER = 20;
/** Takes in the word after a capitalized one, which may be a species, so as to leave it alone. */
const WORD = /[A-Z][a-z]*\.? [a-z]+|[\p{L}\p{M}'-]{6,}/gu;

export function createProofreader(lexicon: EnglishLexicon): (text: string) => string {
    function countOf(word = ''): number {
        return lexicon.counts.get(word) ?? 0;
    }

    const correct = memoize((word) => {
        if (/[^a-z]/.test(word) || isListed(lexicon, word)) {
            return word;
        }
        const [best, next] = sortByScore(
            new Set(oneEditFrom(word).filter((other) => lexicon.words.has(other))),
            countOf,
        );
        return countOf(best) > Math.max(LEAST_COUNT, TIMES_LIKELIER * countOf(next)) ? best : word;
    });
    return (text) => text.replace(WORD, correct);
}
