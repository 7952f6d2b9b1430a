// The headwords that a query is an inflected form of.

import { findBaseForms } from '@/language/base-forms';
import { type Lang, PARTS_OF_SPEECH } from '@/models/entry';
import type { WordIndex } from '@/models/word-index';

import { nodeAt, wordsAt } from './trie';

const MAX_BASE_FORMS = 3;

/** Their ranks, likeliest first. */
export function findBaseEntries(index: WordIndex, lang: Lang, key: string): number[] {
    const rankOf = (word: string): number | undefined =>
        wordsAt(index.forward, nodeAt(index.forward, word))[0];
    const bases = findBaseForms(lang, key, (word) => {
        const rank = rankOf(word);
        if (rank === undefined) {
            return undefined;
        }
        return {
            frequency: index.frequencies[rank],
            partsOfSpeech: PARTS_OF_SPEECH.filter((_, bit) => index.partsOfSpeech[rank] & (1 << bit)),
        };
    });
    return bases.slice(0, MAX_BASE_FORMS).flatMap((base) => rankOf(base) ?? []);
}
