// Reads the dictionary for quizzes.

import { COMMON_FREQUENCY, type Entry, type Lang, VULGAR_FREQUENCY } from '@/models/entry';
import type { QuizEntry } from '@/models/quiz';

import type { SqlDatabase } from './sql-database';

/** About the vocabulary of everyday speech. */
const COMMON_WORD_COUNT = 3000;

const COMMON_WORDS = `
    SELECT json_group_array(json_object('id', id, 'pos', pos)) AS json FROM (
        SELECT id, pos FROM Entry WHERE lang = ? AND frequency >= ${COMMON_FREQUENCY}
        ORDER BY frequency DESC LIMIT ${COMMON_WORD_COUNT})`;

/** Entries are sampled in runs, since a scattered read would touch every page of the table. */
const RUN_LENGTH = 15;

const SAMPLED_WORDS = `
    SELECT Entry.id, pos FROM json_each(?) AS place CROSS JOIN Entry
        ON Entry.id BETWEEN place.value * (SELECT max(id) FROM Entry)
            AND place.value * (SELECT max(id) FROM Entry) + ${RUN_LENGTH}
    WHERE +lang = ? AND frequency > ${VULGAR_FREQUENCY}`;

const PLAN_ENTRY_IDS = `
    SELECT json_group_array(Entry.id) AS json FROM StudyItem CROSS JOIN Entry USING (lang, normalized)`;

const QUIZ_ENTRIES = `
    SELECT Entry.*, (
        SELECT json_group_array(json_object(
            'gloss', gloss,
            'pos', Sense.pos,
            'target', iif(Target.id IS NULL, NULL,
                json_object('id', Target.id, 'headword', Target.headword, 'frequency', Target.frequency))
        ) ORDER BY "order")
        FROM Sense LEFT JOIN Entry AS Target ON Target.id = targetEntryId
        WHERE entryId = Entry.id) AS senses
    FROM json_each(?) AS wanted CROSS JOIN Entry ON Entry.id = wanted.value
    ORDER BY wanted.key`;

export type DrawableWord = Pick<Entry, 'id' | 'pos'>;

/** The most frequent words of a language, most frequent first. Vulgar words have no frequency. */
export async function readCommonWords(db: SqlDatabase, lang: Lang): Promise<DrawableWord[]> {
    const [{ json }] = await db.getAllAsync<{ json: string }>(COMMON_WORDS, [lang]);
    return JSON.parse(json);
}

/** Words of any frequency, from `places` between 0 and 1 along the whole dictionary. */
export function sampleWords(db: SqlDatabase, lang: Lang, places: number[]): Promise<DrawableWord[]> {
    return db.getAllAsync(SAMPLED_WORDS, [JSON.stringify(places), lang]);
}

/** The saved words that are in today's dictionary. */
export async function readPlanEntryIds(db: SqlDatabase): Promise<number[]> {
    const [{ json }] = await db.getAllAsync<{ json: string }>(PLAN_ENTRY_IDS, []);
    return JSON.parse(json);
}

/** Rows come in the order of `ids`. */
export async function readQuizEntries(db: SqlDatabase, ids: number[]): Promise<QuizEntry[]> {
    const rows = await db.getAllAsync<Entry & { senses: string }>(QUIZ_ENTRIES, [JSON.stringify(ids)]);
    return rows.map((row) => ({ ...row, senses: JSON.parse(row.senses) }));
}
