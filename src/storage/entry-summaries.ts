// Reads list rows: entries with their first meanings.

import type { EntrySummary } from '@/models/entry';

import type { SqlDatabase } from './sql-database';

/** The columns of an `EntrySummary`, for a query that reads from `Entry`. */
export const ENTRY_SUMMARY_COLUMNS = `
    Entry.id, Entry.lang, Entry.headword, Entry.normalized, Entry.romanized, Entry.pos, Entry.frequency,
    (SELECT gloss FROM Sense WHERE Sense.entryId = Entry.id AND "order" = 1) AS meaning`;

const SUMMARIES_BY_ID = `
    SELECT ${ENTRY_SUMMARY_COLUMNS}
    FROM json_each(?) AS wanted CROSS JOIN Entry ON Entry.id = wanted.value
    ORDER BY wanted.rowid`;

/** One round trip, however many ids. Rows come in the order of `ids`. */
export function readEntrySummaries(db: SqlDatabase, ids: number[]): Promise<EntrySummary[]> {
    return db.getAllAsync<EntrySummary>(SUMMARIES_BY_ID, [JSON.stringify(ids)]);
}
