// Saves an answer and its effect on the plan, together or not at all.

import { insertAnswer, type QuizAnswer } from '@/storage/quiz-sessions';
import type { AppDatabase } from '@/storage/sql-database';
import { findStudyItem, saveMastery } from '@/storage/study-plan';

import { masteryAfter } from './mastery';

/** One streak moves: the subject's, or where that is not saved, the right option's. */
export function recordAnswer(database: AppDatabase, answer: QuizAnswer): Promise<void> {
    const { subject, options, rightOption } = answer.question;
    return database.transaction(async (db) => {
        if (!(await insertAnswer(db, answer))) {
            return;
        }
        const item = (await findStudyItem(db, subject)) ?? (await findStudyItem(db, options[rightOption]));
        if (item) {
            await saveMastery(db, item.id, masteryAfter(item, answer.chosen === rightOption));
        }
    });
}
