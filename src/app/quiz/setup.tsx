// Quiz setup.

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuizSetupForm } from '@/components/quiz/QuizSetupForm';
import { LoadFailed } from '@/components/study/LoadFailed';
import { ScrollPage } from '@/components/ui/Page';
import { usePlanRead } from '@/hooks/use-plan-read';
import { canQuizPlan } from '@/storage/study-plan';

export default function QuizSetupScreen(): ReactElement {
    const { t } = useTranslation();
    const { value, failed, reload } = usePlanRead(canQuizPlan);
    return (
        <ScrollPage>
            <Stack.Screen options={{ title: t('quiz.setupTitle') }} />
            {failed && <LoadFailed onRetry={reload} />}
            {value !== undefined && <QuizSetupForm canQuizPlan={value} />}
        </ScrollPage>
    );
}
