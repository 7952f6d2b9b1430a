// What a quiz is made from, and what it records.

import type { Entry, PartOfSpeech } from './entry';
import type { SavedWord, WithEntry } from './study';

export const QUIZ_DIRECTIONS = ['en_kn', 'kn_en'] as const;
export const QUIZ_SOURCES = ['plan', 'all'] as const;
export const QUIZ_LENGTHS = [10, 20, 30] as const;

export const OPTION_COUNT = 4;
export const MIN_PLAN_WORDS = 4;

export interface QuizSetup {
    direction: (typeof QUIZ_DIRECTIONS)[number];
    source: (typeof QUIZ_SOURCES)[number];
    length: (typeof QUIZ_LENGTHS)[number];
}

/** An entry with its meanings, best first, and the words that they lead to. */
export interface QuizEntry extends Entry {
    senses: {
        gloss: string;
        pos: PartOfSpeech | null;
        target: { id: number; headword: string; frequency: number } | null;
    }[];
}

export interface Question {
    /** The word that is being studied: either the prompt or the right option. */
    subject: SavedWord;
    prompt: SavedWord;
    pos: PartOfSpeech | null;
    options: SavedWord[];
    rightOption: number;
}

export interface QuizResult {
    score: number;
    length: number;
    /** Each word once, in the order first missed. */
    missed: WithEntry<SavedWord>[];
    /** Whether the plan lacks any of the missed words. */
    hasUnsaved: boolean;
}
