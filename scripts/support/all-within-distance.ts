// Every word near a key, unranked, for the evaluation's reference and for the oracle tests.

import type { WordIndex } from '@/models/word-index';
import { EDIT_SLOTS, walkWithinDistance } from '@/search/within-distance';

export interface Neighbour {
    rank: number;
    key: string;
    distance: number;
}

const FREE_EDITS = new Float32Array(EDIT_SLOTS);

/** By distance, then by frequency, which is SymSpell's rule. */
export function allWithinDistance(index: WordIndex, typed: string, maxEdits: 1 | 2): Neighbour[] {
    const found: Neighbour[] = [];
    walkWithinDistance(index, typed, maxEdits, {
        editCosts: FREE_EDITS,
        budgetFor: () => Infinity,
        visit: (rank, key, distance) => found.push({ rank, key, distance: key === typed ? 0 : distance }),
    });
    return found.sort((a, b) => a.distance - b.distance || a.rank - b.rank);
}
