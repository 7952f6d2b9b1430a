// A diary note, and its limits.

export interface Note {
    id: string;
    /** As typed. Where it is blank, the start of the body stands in. */
    title: string;
    body: string;
    createdAt: number;
    updatedAt: number;
}

/** A row of the list. Its `body` may be only the start of the note's. */
export type NoteSummary = Pick<Note, 'id' | 'title' | 'body'>;

export type NoteField = 'title' | 'body';

/** In code points. */
export const NOTE_LIMITS: Record<NoteField, number> = { title: 120, body: 20_000 };

export const KEYBOARDS = ['phonetic', 'layout'] as const;
export type KeyboardKind = (typeof KEYBOARDS)[number];
