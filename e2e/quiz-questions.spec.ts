// Thousands of seeded questions on the built dictionary. It needs no browser, but `npm test` has only the starter.

import { expect, test } from '@playwright/test';

import { type Question, QUIZ_DIRECTIONS, QUIZ_SOURCES } from '@/models/quiz';
import { buildQuiz } from '@/study/build-quiz';
import { findFaults } from '@/testing/quiz-faults';

import { seededRandom } from '../scripts/support/misspell';
import { openStudyDatabase, planOf } from '../scripts/support/study-database';

const QUIZZES = 50;
/** Two lines on a small phone. */
const MAX_OPTION_LENGTH = 50;

/** How often a guess that picks the option with the highest `score` is right. Ties share the credit. */
function successOf(questions: Question[], score: (text: string, position: number) => number) {
    const credits = questions.map(({ options, rightOption }) => {
        const scores = options.map(({ headword }, position) => score(headword, position));
        const best = scores.filter((value) => value === Math.max(...scores));
        return scores[rightOption] === best[0] ? 1 / best.length : 0;
    });
    return credits.reduce((sum, credit) => sum + credit) / questions.length;
}

const GUESSES: Record<string, (text: string, position: number) => number> = {
    longest: (text) => text.length,
    shortest: (text) => -text.length,
    'most words': (text) => text.split(' ').length,
    first: (_, position) => -position,
    last: (_, position) => position,
};

for (const source of QUIZ_SOURCES) {
    for (const direction of QUIZ_DIRECTIONS) {
        test(`${source}, ${direction}: exactly one option is right, and its looks don't tell`, async () => {
            const db = await openStudyDatabase();
            const questions: Question[] = [];
            for (let seed = 1; seed <= QUIZZES; seed++) {
                await db.execAsync(planOf(30, seed));
                const quiz = await buildQuiz(db, { source, direction, length: 30 }, seededRandom(seed));
                questions.push(...quiz.questions);
            }
            expect(questions).toHaveLength(30 * QUIZZES);
            expect((await Promise.all(questions.map((question) => findFaults(db, question)))).flat()).toEqual(
                [],
            );

            const options = questions.flatMap((question) => question.options);
            expect(options.filter(({ headword }) => headword.length > MAX_OPTION_LENGTH)).toEqual([]);
            // Chance is 25%.
            for (const [name, guess] of Object.entries(GUESSES)) {
                expect(successOf(questions, guess), `guessing the ${name}`).toBeLessThan(0.32);
            }
            await db.closeAsync();
        });
    }
}
