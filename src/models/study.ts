// The study plan's records.

import type { EntrySummary, WordKey } from './entry';

export const STUDY_STATUSES = ['new', 'learning', 'known'] as const;
export type StudyStatus = (typeof STUDY_STATUSES)[number];
export type StudyFilter = StudyStatus | 'all';

/** How many words the plan reads when it opens. */
export const PLAN_FIRST_PAGE = 30;

/** A word as the user's records keep it: enough to show it after it has left the dictionary. */
export interface SavedWord extends WordKey {
    headword: string;
}

export interface Mastery {
    status: StudyStatus;
    correctStreak: number;
}

export interface StudyItem extends SavedWord, Mastery {
    id: number;
    addedAt: number;
    lastQuizzedAt: number | null;
}

/** A saved record with its entry, which is null if the word has left the dictionary. */
export type WithEntry<Saved extends SavedWord> = Saved & { entry: EntrySummary | null };
