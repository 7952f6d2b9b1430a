// Quiz sessions and their answers.

import type { Question, QuizResult, QuizSetup } from '@/models/quiz';
import type { SavedWord } from '@/models/study';

import type { SqlDatabase } from './sql-database';
import { withEntries } from './study-plan';

export interface QuizAnswer {
    sessionId: number;
    position: number;
    question: Question;
    chosen: number;
}

const MISSED_WORDS = `
    SELECT lang, normalized, QuizAnswer.headword, StudyItem.id IS NOT NULL AS isSaved
    FROM QuizAnswer LEFT JOIN StudyItem USING (lang, normalized)
    WHERE sessionId = ? AND NOT correct
    GROUP BY lang, normalized ORDER BY min(position)`;

/** Returns the session's id. */
export async function insertSession(
    db: SqlDatabase,
    { direction, source, length }: QuizSetup,
): Promise<number> {
    const { lastInsertRowId } = await db.runAsync(
        'INSERT INTO QuizSession (direction, source, length, startedAt) VALUES (?, ?, ?, ?)',
        [direction, source, length, Date.now()],
    );
    return lastInsertRowId;
}

/** Only one quiz runs at a time, so this ends it, or one that a killed app left behind. */
export async function abandonActiveSessions(db: SqlDatabase): Promise<void> {
    await db.runAsync("UPDATE QuizSession SET state = 'abandoned', endedAt = ? WHERE state = 'active'", [
        Date.now(),
    ]);
}

/**
 * Adds an answer to its session's score; the last one completes the session. Returns false, and changes
 * nothing, if the question already has an answer. Call it inside a transaction.
 */
export async function insertAnswer(db: SqlDatabase, answer: QuizAnswer): Promise<boolean> {
    const { sessionId, position, question, chosen } = answer;
    const { lang, normalized, headword } = question.subject;
    const options = JSON.stringify(question.options, ['lang', 'normalized']);
    const correct = Number(chosen === question.rightOption);
    const { changes } = await db.runAsync(
        `INSERT INTO QuizAnswer (sessionId, position, lang, normalized, headword, options, chosen, correct)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
        [sessionId, position, lang, normalized, headword, options, chosen, correct],
    );
    if (changes === 0) {
        return false;
    }
    await db.runAsync('UPDATE QuizSession SET score = score + ? WHERE id = ?', [correct, sessionId]);
    await db.runAsync("UPDATE QuizSession SET state = 'completed', endedAt = ? WHERE id = ? AND length = ?", [
        Date.now(),
        sessionId,
        position + 1,
    ]);
    return true;
}

/** Null unless the session was completed. */
export async function readQuizResult(db: SqlDatabase, sessionId: number): Promise<QuizResult | null> {
    const session = await db.getFirstAsync<{ score: number; length: number }>(
        "SELECT score, length FROM QuizSession WHERE id = ? AND state = 'completed'",
        [sessionId],
    );
    if (!session) {
        return null;
    }
    const words = await db.getAllAsync<SavedWord & { isSaved: number }>(MISSED_WORDS, [sessionId]);
    return {
        ...session,
        missed: await withEntries(db, words),
        hasUnsaved: words.some(({ isSaved }) => !isSaved),
    };
}
