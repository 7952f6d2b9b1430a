// A finished quiz's score, and the words that were missed.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SavedWordCard } from '@/components/study/SavedWordCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useDatabase } from '@/context/database';
import type { QuizResult } from '@/models/quiz';
import { saveWords } from '@/stores/study-plan';
import { scorePercent } from '@/study/mastery';

export function QuizSummary({ result }: { result: QuizResult }): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const { score, length, missed, hasUnsaved } = result;
    return (
        <>
            <Card className="items-center">
                <AppText tone="quiet">{t('quiz.score')}</AppText>
                <AppText size="display" face="bold" className="text-center">
                    {`${score}/${length} (${scorePercent(score, length)}%)`}
                </AppText>
                {missed.length === 0 && <AppText className="text-center">{t('quiz.noneMissed')}</AppText>}
            </Card>
            {missed.length > 0 && (
                <View className="gap-2.5">
                    <SectionHeading>{t('quiz.missed')}</SectionHeading>
                    {missed.map((word) => (
                        <View key={word.normalized} testID="missed-word">
                            <SavedWordCard word={word} />
                        </View>
                    ))}
                    <Button
                        label={t('quiz.addMissed')}
                        disabled={!hasUnsaved}
                        onPress={() => void saveWords(db, missed)}
                    />
                    {!hasUnsaved && (
                        <AppText size="small" tone="quiet" className="text-center">
                            {t('quiz.missedAreSaved')}
                        </AppText>
                    )}
                </View>
            )}
        </>
    );
}
