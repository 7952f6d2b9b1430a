// What a search is asked, and what it answers.

import type { EntrySummary, Lang } from './entry';

export const SEARCH_DIRECTIONS = ['auto', 'en_kn', 'kn_en'] as const;
export type SearchDirection = (typeof SEARCH_DIRECTIONS)[number];

export const MAX_QUERY_LENGTH = 100;

/** `other-script` is Kannada typed in EN→KN, where the screen offers to switch direction. */
export type SearchStatus = 'blank' | 'too-long' | 'other-script' | 'found' | 'no-match';

export interface Suggestions {
    query: string;
    /** The language that was searched: in Auto, the detected one. */
    lang: Lang;
    /** `no-match` means that only guesses, if anything, were found in `lang`. */
    status: SearchStatus;
    /** Words that begin with the query, the word typed in full first. */
    matches: EntrySummary[];
    /** Words that the query is an inflected form of. */
    baseForms: EntrySummary[];
    /** Kannada words that sound like a query in Latin letters. */
    romanized: EntrySummary[];
    /** Guessed spellings: under "No match" where that is the status, else under "Did you mean". */
    near: EntrySummary[];
    /** What Enter opens. Never a guessed spelling. */
    best: EntrySummary | null;
}
