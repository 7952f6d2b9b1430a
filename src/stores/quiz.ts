// The quiz in progress. An answer appears here only once it has been saved.

import { create } from 'zustand';

import type { Question, QuizSetup } from '@/models/quiz';
import { abandonActiveSessions, insertSession } from '@/storage/quiz-sessions';
import type { AppDatabase } from '@/storage/sql-database';
import { buildQuiz } from '@/study/build-quiz';
import { recordAnswer } from '@/study/record-answer';

export interface RunningQuiz {
    sessionId: number;
    questions: Question[];
    position: number;
    /** The option chosen for the question at `position`. */
    chosen: number | null;
}

export const useQuizStore = create<{ quiz: RunningQuiz | null; isSaving: boolean }>(() => ({
    quiz: null,
    isSaving: false,
}));

export async function startQuiz(db: AppDatabase, setup: QuizSetup): Promise<void> {
    const { source, questions } = await buildQuiz(db, setup);
    await abandonActiveSessions(db);
    const sessionId = await insertSession(db, { ...setup, source });
    useQuizStore.setState({ quiz: { sessionId, questions, position: 0, chosen: null } });
}

/** Only the first tap on a question counts. If saving fails, the question stays open. */
export async function answerQuestion(db: AppDatabase, chosen: number): Promise<void> {
    const { quiz, isSaving } = useQuizStore.getState();
    if (!quiz || quiz.chosen !== null || isSaving) {
        return;
    }
    useQuizStore.setState({ isSaving: true });
    try {
        const { sessionId, position, questions } = quiz;
        await recordAnswer(db, { sessionId, position, question: questions[position], chosen });
        useQuizStore.setState((state) => (state.quiz === quiz ? { quiz: { ...quiz, chosen } } : state));
    } finally {
        useQuizStore.setState({ isSaving: false });
    }
}

/** Never skips a question that has no answer. */
export function nextQuestion(): void {
    const { quiz } = useQuizStore.getState();
    if (quiz && quiz.chosen !== null) {
        useQuizStore.setState({ quiz: { ...quiz, position: quiz.position + 1, chosen: null } });
    }
}

/** Saves an unfinished session as Abandoned. If that write fails, the next quiz or launch makes it. */
export async function leaveQuiz(db: AppDatabase): Promise<void> {
    useQuizStore.setState({ quiz: null });
    await abandonActiveSessions(db).catch(() => undefined);
}
