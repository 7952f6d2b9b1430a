// Ranks one language's words and indexes them. Only the dictionary build runs this.

import { toSearchKey } from '@/language/search-key';
import { PARTS_OF_SPEECH } from '@/models/entry';
import type { IndexedWord, WordIndex } from '@/models/word-index';

import { packTrie } from './pack-trie';

/** The spec's order: by frequency, then alphabetically. */
function byRank(a: IndexedWord, b: IndexedWord): number {
    return b.frequency - a.frequency || (a.normalized < b.normalized ? -1 : 1);
}

/** `words` may come in any order. */
export function buildWordIndex(words: IndexedWord[]): WordIndex {
    const ranked = [...words].sort(byRank);
    const keys = ranked.map((word) => toSearchKey(word.normalized));
    return {
        forward: packTrie(keys),
        backward: packTrie(keys.map((key) => [...key].reverse().join(''))),
        entryIds: Uint32Array.from(ranked, (word) => word.id),
        frequencies: Uint32Array.from(ranked, (word) => word.frequency),
        partsOfSpeech: Uint16Array.from(ranked, (word) =>
            word.partsOfSpeech.reduce((bits, pos) => bits | (1 << PARTS_OF_SPEECH.indexOf(pos)), 0),
        ),
    };
}
