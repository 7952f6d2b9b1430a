// Reads list rows: entries with their first meanings.

import type { EntrySummary, Lang, PartOfSpeech } from '@/models/entry';

import type { SqlDatabase } from './sql-database';

/** The columns of an `EntrySummary`, for a query that reads from `Entry`. */
export const ENTRY_SUMMARY_COLUMNS = `
    Entry.id, Entry.lang, Entry.headword, Entry.normalized, Entry.romanized, Entry.pos, Entry.frequency,
    (SELECT gloss FROM Sense WHERE Sense.entryId = Entry.id AND "order" = 1) AS meaning`;

// One value leaves SQLite much sooner than rows do, and every keystroke waits for this query.
const SUMMARIES_BY_ID = `
    SELECT json_group_array(
        json_array(wanted.key, lang, headword, normalized, romanized, Entry.pos, frequency, gloss)
    ) AS json
    FROM json_each(?) AS wanted
    CROSS JOIN Entry ON Entry.id = wanted.value
    CROSS JOIN Sense ON Sense.entryId = Entry.id AND "order" = 1`;

type PackedRow = [place: number, Lang, string, string, string | null, PartOfSpeech | null, number, string];

/** One round trip, however many ids. Rows come in the order of `ids`. */
export async function readEntrySummaries(db: SqlDatabase, ids: number[]): Promise<EntrySummary[]> {
    const [{ json }] = await db.getAllAsync<{ json: string }>(SUMMARIES_BY_ID, [JSON.stringify(ids)]);
    const summaries: EntrySummary[] = [];
    (JSON.parse(json) as PackedRow[]).forEach((row) => {
        // By index: destructuring an array runs its iterator, which is slow without a JIT.
        summaries[row[0]] = {
            id: ids[row[0]],
            lang: row[1],
            headword: row[2],
            normalized: row[3],
            romanized: row[4],
            pos: row[5],
            frequency: row[6],
            meaning: row[7],
        };
    });
    return summaries;
}
