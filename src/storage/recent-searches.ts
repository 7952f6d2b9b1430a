// The last words that were opened. They are ordered by id, which a changed clock cannot upset.

import type { Entry, EntrySummary } from '@/models/entry';

import { ENTRY_SUMMARY_COLUMNS } from './entry-summaries';
import type { AppDatabase, SqlDatabase } from './sql-database';

const MAX_RECENT_SEARCHES = 20;

const RECORD = `
    INSERT OR REPLACE INTO RecentSearch (query, lang, normalized, searchedAt) VALUES (?, ?, ?, ?)`;

const DROP_OLDEST = `
    DELETE FROM RecentSearch
    WHERE id NOT IN (SELECT id FROM RecentSearch ORDER BY id DESC LIMIT ${MAX_RECENT_SEARCHES})`;

const LIST = `
    SELECT ${ENTRY_SUMMARY_COLUMNS}
    FROM RecentSearch CROSS JOIN Entry USING (lang, normalized)
    ORDER BY RecentSearch.id DESC`;

/** A word that is already listed moves to the top. */
export function recordRecentSearch(db: AppDatabase, { headword, lang, normalized }: Entry): Promise<void> {
    return db.transaction(async (transaction) => {
        await transaction.runAsync(RECORD, [headword, lang, normalized, Date.now()]);
        await transaction.runAsync(DROP_OLDEST, []);
    });
}

/** Newest first, without the words that have left the dictionary. */
export function readRecentSearches(db: SqlDatabase): Promise<EntrySummary[]> {
    return db.getAllAsync<EntrySummary>(LIST, []);
}

export async function clearRecentSearches(db: SqlDatabase): Promise<void> {
    await db.runAsync('DELETE FROM RecentSearch', []);
}
