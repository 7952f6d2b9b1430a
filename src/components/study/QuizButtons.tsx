// The ways from the plan to a quiz.

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MIN_PLAN_WORDS } from '@/models/quiz';

function openSetup(): void {
    router.navigate('/quiz/setup');
}

export function QuizButtons({ canQuizPlan }: { canQuizPlan: boolean }): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="gap-2">
            <Button label={t('study.startQuiz')} disabled={!canQuizPlan} onPress={openSetup} />
            {!canQuizPlan && (
                <>
                    <AppText size="small" tone="quiet" className="text-center">
                        {t('study.needsMoreWords', { minimum: MIN_PLAN_WORDS })}
                    </AppText>
                    <Button kind="outlined" label={t('study.quizAllWords')} onPress={openSetup} />
                </>
            )}
        </View>
    );
}
