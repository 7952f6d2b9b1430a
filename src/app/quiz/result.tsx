// Quiz Result. It is read from the saved answers, so it survives a reload.

import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToPlanButton } from '@/components/quiz/BackToPlanButton';
import { QuizSummary } from '@/components/quiz/QuizSummary';
import { LoadFailed } from '@/components/study/LoadFailed';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/Page';
import { usePlanRead } from '@/hooks/use-plan-read';
import { readQuizResult } from '@/storage/quiz-sessions';
import type { SqlDatabase } from '@/storage/sql-database';

export default function QuizResultScreen(): ReactElement {
    const { t } = useTranslation();
    const sessionId = Number(useLocalSearchParams().session) || 0;
    const { value, failed, reload } = usePlanRead(
        useCallback((db: SqlDatabase) => readQuizResult(db, sessionId), [sessionId]),
    );
    return (
        <ScrollPage>
            <Stack.Screen options={{ title: t('quiz.resultTitle') }} />
            {failed && <LoadFailed onRetry={reload} />}
            {value === null && <EmptyState text={t('quiz.ended')} />}
            {value && <QuizSummary result={value} />}
            <BackToPlanButton />
        </ScrollPage>
    );
}
