// The running quiz: the current question, and Next kept in reach under it.

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useDatabase } from '@/context/database';
import { showMessage } from '@/stores/messages';
import { answerQuestion, nextQuestion, type RunningQuiz } from '@/stores/quiz';

import { QuestionCard } from './QuestionCard';

export function QuizPlayer({ quiz }: { quiz: RunningQuiz }): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const { bottom } = useSafeAreaInsets();
    const { sessionId, questions, position, chosen } = quiz;
    const isLast = position === questions.length - 1;

    function choose(option: number): void {
        answerQuestion(db, option).catch(() => showMessage(t('common.saveFailed')));
    }

    function showResult(): void {
        router.replace({ pathname: '/quiz/result', params: { session: sessionId } });
    }

    return (
        <>
            <ScrollView key={position}>
                <View className="gap-2 px-4 pb-2">
                    <AppText size="small" tone="quiet" className="text-center">
                        {t('quiz.progress', { number: position + 1, length: questions.length })}
                    </AppText>
                    <QuestionCard question={questions[position]} chosen={chosen} onChoose={choose} />
                </View>
            </ScrollView>
            <View className="px-4 pt-2" style={{ paddingBottom: bottom + 12 }}>
                <Button
                    label={t('quiz.next')}
                    disabled={chosen === null}
                    onPress={isLast ? showResult : nextQuestion}
                />
            </View>
        </>
    );
}
