// One language's search index, as it is stored and as it is searched.

import type { Entry, PartOfSpeech } from './entry';

export interface IndexedWord extends Pick<Entry, 'id' | 'normalized' | 'frequency'> {
    /** Those of all its senses. */
    partsOfSpeech: PartOfSpeech[];
}

/** See `search/trie.ts` for the layout. */
export interface Trie {
    /** A node's character, or the mark of a leaf. */
    labels: Uint8Array;
    /** The number of nodes in a subtree. For a leaf, its word's rank: 0 is the commonest word. */
    values: Uint32Array;
}

export interface WordIndex {
    /** The words' search keys. */
    forward: Trie;
    /** The same keys reversed, which finds slips at the start of a word as quickly as at its end. */
    backward: Trie;
    /** This and the following arrays are indexed by rank. */
    entryIds: Uint32Array;
    frequencies: Uint32Array;
    /** A bit for each member of `PARTS_OF_SPEECH`. */
    partsOfSpeech: Uint16Array;
}
