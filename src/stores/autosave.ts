// Holds each edited note until it is stored. It outlives the editor, so leaving on a full disk loses nothing.

import { create } from 'zustand';

import { isEmptyNote } from '@/language/note-text';
import type { Note } from '@/models/note';
import { deleteNote, readNote, writeNote } from '@/storage/notes';
import type { SqlDatabase } from '@/storage/sql-database';

export const AUTOSAVE_DELAY_MS = 1000;
export const RETRY_DELAY_MS = 3000;

interface Autosave {
    /** The last edited first. */
    unsaved: Note[];
    /** Whether the last attempt failed. Another is then on its way. */
    failed: boolean;
}

export const useAutosave = create<Autosave>(() => ({ unsaved: [], failed: false }));

let nextSave: ReturnType<typeof setTimeout> | undefined;

function saveAfter(db: SqlDatabase, delayMs: number): void {
    clearTimeout(nextSave);
    nextSave = setTimeout(() => void saveNow(db), delayMs);
}

function unsavedNote(id: string): Note | undefined {
    return useAutosave.getState().unsaved.find((note) => note.id === id);
}

function forget(note: Note | undefined): void {
    useAutosave.setState(({ unsaved }) => ({ unsaved: unsaved.filter((other) => other !== note) }));
}

export function saveSoon(db: SqlDatabase, note: Note): void {
    useAutosave.setState(({ unsaved }) => ({
        unsaved: [note, ...unsaved.filter(({ id }) => id !== note.id)],
    }));
    saveAfter(db, AUTOSAVE_DELAY_MS);
}

/** Stores what is waiting, and discards a note that is empty. Never rejects. */
export async function saveNow(db: SqlDatabase): Promise<void> {
    clearTimeout(nextSave);
    try {
        await Promise.all(
            useAutosave.getState().unsaved.map(async (note) => {
                await (isEmptyNote(note) ? deleteNote(db, note.id) : writeNote(db, note));
                // An edit made meanwhile is another object, and stays.
                forget(note);
            }),
        );
        useAutosave.setState({ failed: false });
    } catch {
        useAutosave.setState({ failed: true });
        saveAfter(db, RETRY_DELAY_MS);
    }
}

/** The note as last typed, or a blank one if `id` is new. */
export async function openNote(db: SqlDatabase, id: string): Promise<Note> {
    const now = Date.now();
    return (
        unsavedNote(id) ??
        (await readNote(db, id)) ?? { id, title: '', body: '', createdAt: now, updatedAt: now }
    );
}

/** Drops the note's waiting save too. One that has begun is ahead in the database's queue. */
export async function removeNote(db: SqlDatabase, id: string): Promise<void> {
    const waiting = unsavedNote(id);
    forget(waiting);
    try {
        await deleteNote(db, id);
    } catch (error) {
        if (waiting) {
            saveSoon(db, waiting);
        }
        throw error;
    }
}
