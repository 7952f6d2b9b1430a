// Ends a quiz that the app was killed in.

import { useEffect } from 'react';

import { useDatabase } from '@/context/database';
import { leaveQuiz } from '@/stores/quiz';

/** Call it once, at launch. */
export function useQuizRecovery(): void {
    const db = useDatabase();
    useEffect(() => void leaveQuiz(db), [db]);
}
