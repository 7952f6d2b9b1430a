// The study plan's rows. A word is found by its `WordKey`, so a rebuilt dictionary changes nothing here.

import type { EntrySummary, WordKey } from '@/models/entry';
import { MIN_PLAN_WORDS } from '@/models/quiz';
import type { Mastery, SavedWord, StudyFilter, StudyItem, WithEntry } from '@/models/study';

import { ENTRY_SUMMARY_COLUMNS } from './entry-summaries';
import type { AppDatabase, SqlDatabase } from './sql-database';

const SUMMARIES_BY_WORD = `
    SELECT wanted.key AS position, ${ENTRY_SUMMARY_COLUMNS}
    FROM json_each(?) AS wanted CROSS JOIN Entry
        ON Entry.lang = wanted.value ->> 0 AND Entry.normalized = wanted.value ->> 1`;

/** Gives each saved word its entry in today's dictionary. */
export async function withEntries<Saved extends SavedWord>(
    db: SqlDatabase,
    words: Saved[],
): Promise<WithEntry<Saved>[]> {
    const keys = JSON.stringify(words.map(({ lang, normalized }) => [lang, normalized]));
    const rows = await db.getAllAsync<EntrySummary & { position: number }>(SUMMARIES_BY_WORD, [keys]);
    const entries = new Map(rows.map(({ position, ...entry }) => [position, entry]));
    return words.map((word, position) => ({ ...word, entry: entries.get(position) ?? null }));
}

/** The `limit` newest words, of one status or of all. */
export async function readPlan(
    db: SqlDatabase,
    status: StudyFilter,
    limit: number,
): Promise<WithEntry<StudyItem>[]> {
    const items = await db.getAllAsync<StudyItem>(
        `SELECT * FROM StudyItem ${status === 'all' ? '' : 'WHERE status = ?'}
        ORDER BY addedAt DESC, id DESC LIMIT ?`,
        status === 'all' ? [limit] : [status, limit],
    );
    return withEntries(db, items);
}

/** Whether the plan has enough words for a quiz, not counting those that have left the dictionary. */
export async function canQuizPlan(db: SqlDatabase): Promise<boolean> {
    const rows = await db.getAllAsync(
        'SELECT 1 FROM StudyItem CROSS JOIN Entry USING (lang, normalized) LIMIT ?',
        [MIN_PLAN_WORDS],
    );
    return rows.length === MIN_PLAN_WORDS;
}

export function findStudyItem(db: SqlDatabase, { lang, normalized }: WordKey): Promise<StudyItem | null> {
    return db.getFirstAsync('SELECT * FROM StudyItem WHERE lang = ? AND normalized = ?', [lang, normalized]);
}

/** Adds words as New, all or none. A word that is already in the plan keeps its progress. */
export async function addToPlan(db: SqlDatabase, words: SavedWord[]): Promise<void> {
    await db.runAsync(
        `INSERT INTO StudyItem (lang, normalized, headword, addedAt)
        SELECT value ->> 'lang', value ->> 'normalized', value ->> 'headword', ? FROM json_each(?) WHERE true
        ON CONFLICT DO NOTHING`,
        [Date.now(), JSON.stringify(words, ['lang', 'normalized', 'headword'])],
    );
}

/** Returns the item as it was, for Undo. */
export function removeFromPlan(database: AppDatabase, word: WordKey): Promise<StudyItem | null> {
    return database.transaction(async (db) => {
        const item = await findStudyItem(db, word);
        if (item) {
            await db.runAsync('DELETE FROM StudyItem WHERE id = ?', [item.id]);
        }
        return item;
    });
}

/** Puts a removed item back as it was, even if its word has been starred again since. */
export async function restoreToPlan(db: SqlDatabase, item: StudyItem): Promise<void> {
    const { id, lang, normalized, headword, status, correctStreak, addedAt, lastQuizzedAt } = item;
    await db.runAsync(
        `REPLACE INTO StudyItem (id, lang, normalized, headword, status, correctStreak, addedAt, lastQuizzedAt)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, lang, normalized, headword, status, correctStreak, addedAt, lastQuizzedAt],
    );
}

/** Saves what a quiz answer made of an item. */
export async function saveMastery(db: SqlDatabase, id: number, mastery: Mastery): Promise<void> {
    await db.runAsync('UPDATE StudyItem SET status = ?, correctStreak = ?, lastQuizzedAt = ? WHERE id = ?', [
        mastery.status,
        mastery.correctStreak,
        Date.now(),
        id,
    ]);
}
