// Keeps the diary's notes.

import { PREVIEW_LENGTH } from '@/language/note-text';
import { foldText } from '@/language/search-key';
import type { Note, NoteSummary } from '@/models/note';

import type { SqlDatabase } from './sql-database';

const READ = 'SELECT id, title, body, createdAt, updatedAt FROM Note WHERE id = ?';

const WRITE = `
    INSERT OR REPLACE INTO Note (id, createdAt, updatedAt, title, searchText, body) VALUES (?, ?, ?, ?, ?, ?)`;

// instr, unlike LIKE, has no wildcards. It finds the empty text in every note.
const LIST = `
    SELECT id, title, substr(ltrim(body, char(9, 10, 13, 32)), 1, ${PREVIEW_LENGTH}) AS body
    FROM Note WHERE instr(searchText, ?) ORDER BY updatedAt DESC, id DESC LIMIT ?`;

export function readNote(db: SqlDatabase, id: string): Promise<Note | null> {
    return db.getFirstAsync<Note>(READ, [id]);
}

export async function writeNote(
    db: SqlDatabase,
    { id, title, body, createdAt, updatedAt }: Note,
): Promise<void> {
    // Folded text holds no line break, so no match runs from the title into the body.
    const searchText = `${foldText(title)}\n${foldText(body)}`;
    await db.runAsync(WRITE, [id, createdAt, updatedAt, title, searchText, body]);
}

export async function deleteNote(db: SqlDatabase, id: string): Promise<void> {
    await db.runAsync('DELETE FROM Note WHERE id = ?', [id]);
}

/** The first `limit` notes that hold `query`, the last edited first. */
export function listNotes(db: SqlDatabase, query: string, limit: number): Promise<NoteSummary[]> {
    return db.getAllAsync<NoteSummary>(LIST, [foldText(query), limit]);
}

/** Brings the text that a search reads into SQLite's cache. In a browser, that is most of a first search. */
export async function prepareNoteSearch(db: SqlDatabase): Promise<void> {
    await db.getAllAsync('SELECT count(updatedAt) FROM Note INDEXED BY NoteByDate', []);
}
