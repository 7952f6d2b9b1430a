// All that is known of the words by the time their meanings are put in order.

import type { Evidence, Gathered } from './gather-pairs';
import type { KannadaHeadword } from './kannada/headwords';
import type { CorePlace, Pair } from './pairs';
import type { Counts } from './sources/word-counts';

/** Every key is a normalized word. */
export interface Ranking extends Evidence, Gathered {
    englishWords: ReadonlyMap<string, Pair[]>;
    kannadaWords: ReadonlyMap<string, KannadaHeadword>;
    englishCounts: Counts;
    kannadaCounts: Counts;
}

/** Puts an entry's own core lines before all else, in their order. */
export function coreScore({ line, position }: CorePlace): number {
    return 1000 - 10 * line - position;
}

/** About 0 for a word that is hardly used, and one more for each tenfold of uses per billion words. */
export function commonness(count = 0): number {
    return Math.log10(1 + count / 100);
}
