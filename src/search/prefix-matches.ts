// The words that begin with what was typed.

import { finishSyllable, lettersOf } from '@/language/search-key';
import type { Trie } from '@/models/word-index';

import { addCompletions, type Stem } from './completions';
import { NO_NODE, nodeAt, ROOT, wordsAt } from './trie';

export const MAX_MATCHES = 15;

export interface PrefixMatches {
    /** The word typed in full, the rest by frequency and alphabetically, then those that finish its syllable. */
    ranks: number[];
    /** How many of them are the word typed in full. Several headwords can share a key: co-op, co op. */
    exactCount: number;
}

/** Up to 15 ranks for a search key that is not empty. */
export function findPrefixMatches(trie: Trie, key: string): PrefixMatches {
    const node = nodeAt(trie, key);
    const ranks = node === NO_NODE ? wordsSpacedOtherwise(trie, key) : wordsAt(trie, node);
    const exactCount = ranks.length;
    addCompletions(trie, stemsAt([node]), ranks, MAX_MATCHES);
    if (ranks.length < MAX_MATCHES) {
        const finished = finishSyllable(key).map((reading) => nodeAt(trie, reading));
        addCompletions(trie, stemsAt(finished), ranks, MAX_MATCHES);
    }
    return { ranks, exactCount };
}

function stemsAt(nodes: number[]): Stem[] {
    return nodes.filter((node) => node !== NO_NODE).map((node) => ({ node, handicap: 1 }));
}

/** Words with the same letters as `key`, but for spaces, hyphens and apostrophes: icecream, water fall, dont. */
function wordsSpacedOtherwise(trie: Trie, key: string): number[] {
    let nodes = [ROOT];
    for (const letter of lettersOf(key)) {
        nodes = nodes
            .flatMap((node) => ['', ' ', "'"].map((gap) => nodeAt(trie, gap + letter, node)))
            .filter((node) => node !== NO_NODE);
    }
    return nodes.flatMap((node) => wordsAt(trie, node));
}
