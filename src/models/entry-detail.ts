// Everything that Entry Detail shows of a word.

import type { Entry, PartOfSpeech, WordKey } from './entry';

export interface Meaning {
    order: number;
    gloss: string;
    /** For a Kannada meaning of an English word. */
    romanized: string | null;
    pos: PartOfSpeech | null;
    /** The meaning's own entry, where it has one. A definition leads to a word that sums it up. */
    target: (WordKey & Pick<Entry, 'headword'>) | null;
}

export interface EntryDetail extends Entry {
    meanings: Meaning[];
    antonyms: Entry[];
}
