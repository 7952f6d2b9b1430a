// Quiz. Leaving it before the last answer saves the session as Abandoned.

import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToPlanButton } from '@/components/quiz/BackToPlanButton';
import { QuizPlayer } from '@/components/quiz/QuizPlayer';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useDatabase } from '@/context/database';
import { leaveQuiz, useQuizStore } from '@/stores/quiz';

export default function QuizScreen(): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const quiz = useQuizStore((state) => state.quiz);
    useEffect(() => () => void leaveQuiz(db), [db]);
    return (
        <Page>
            <Stack.Screen options={{ title: t('quiz.title') }} />
            {quiz ? (
                <QuizPlayer quiz={quiz} />
            ) : (
                <EmptyState text={t('quiz.ended')}>
                    <BackToPlanButton />
                </EmptyState>
            )}
        </Page>
    );
}
