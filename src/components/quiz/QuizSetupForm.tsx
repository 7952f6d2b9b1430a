// The three choices of a quiz, and its Start button.

import { router, useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Pills } from '@/components/ui/Choices';
import { DirectionPills } from '@/components/ui/DirectionPills';
import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDatabase } from '@/context/database';
import { MIN_PLAN_WORDS, QUIZ_DIRECTIONS, QUIZ_LENGTHS, QUIZ_SOURCES, type QuizSetup } from '@/models/quiz';
import { showMessage } from '@/stores/messages';
import { leaveQuiz, startQuiz } from '@/stores/quiz';

export function QuizSetupForm({ canQuizPlan }: { canQuizPlan: boolean }): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const navigation = useNavigation();
    const [direction, setDirection] = useState<QuizSetup['direction']>('en_kn');
    const [source, setSource] = useState<QuizSetup['source']>(canQuizPlan ? 'plan' : 'all');
    const [length, setLength] = useState<QuizSetup['length']>(10);
    const [isStarting, setIsStarting] = useState(false);

    function start(): void {
        setIsStarting(true);
        startQuiz(db, { direction, source, length }).then(
            () => (navigation.isFocused() ? router.replace('/quiz/play') : leaveQuiz(db)),
            () => {
                setIsStarting(false);
                showMessage(t('quiz.startFailed'));
            },
        );
    }

    return (
        <>
            <RowGroup>
                <GroupRow label={t('quiz.direction')}>
                    <DirectionPills
                        label={t('quiz.direction')}
                        directions={QUIZ_DIRECTIONS}
                        value={direction}
                        onChange={setDirection}
                    />
                </GroupRow>
                <GroupRow
                    label={t('quiz.source')}
                    detail={canQuizPlan ? undefined : t('study.needsMoreWords', { minimum: MIN_PLAN_WORDS })}
                >
                    <Pills
                        label={t('quiz.source')}
                        options={QUIZ_SOURCES.map((value) => ({
                            value,
                            label: t(`quiz.sources.${value}`),
                            disabled: value === 'plan' && !canQuizPlan,
                        }))}
                        value={source}
                        onChange={setSource}
                    />
                </GroupRow>
                <GroupRow label={t('quiz.length')}>
                    <Pills
                        label={t('quiz.length')}
                        options={QUIZ_LENGTHS.map((value) => ({ value, label: String(value) }))}
                        value={length}
                        onChange={setLength}
                    />
                </GroupRow>
            </RowGroup>
            <Button label={t('quiz.start')} disabled={isStarting} onPress={start} />
        </>
    );
}
