// The study plan: the quiz buttons, the status chips and the saved words, newest first.

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { FilterChips } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStudyPlan } from '@/hooks/use-study-plan';
import { STUDY_STATUSES } from '@/models/study';

import { LoadFailed } from './LoadFailed';
import { PlanRow } from './PlanRow';
import { QuizButtons } from './QuizButtons';

const STATUS_CHIPS = ['all', ...STUDY_STATUSES] as const;

export function PlanList(): ReactElement | null {
    const { t } = useTranslation();
    const { value, failed, reload, setFilter, showMore } = useStudyPlan();
    if (failed) {
        return <LoadFailed onRetry={reload} />;
    }
    if (!value) {
        return null;
    }
    const { items, canQuiz, filter } = value;
    const isPlanEmpty = filter === 'all' && items.length === 0;
    return (
        <FlatList
            data={items}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => <PlanRow item={item} />}
            onEndReached={showMore}
            windowSize={5}
            ListHeaderComponent={
                <View className="gap-3 px-4 py-3">
                    <QuizButtons canQuizPlan={canQuiz} />
                    {!isPlanEmpty && (
                        <FilterChips
                            label={t('study.filter')}
                            options={STATUS_CHIPS.map((value) => ({
                                value,
                                label: t(`study.status.${value}`),
                            }))}
                            value={filter}
                            onChange={setFilter}
                        />
                    )}
                </View>
            }
            ListEmptyComponent={
                isPlanEmpty ? (
                    <EmptyState
                        icon="star-outline"
                        text={t('study.empty')}
                        action={{ label: t('common.goToSearch'), onPress: () => router.navigate('/') }}
                    />
                ) : (
                    <EmptyState text={t('study.noneWithStatus')} />
                )
            }
        />
    );
}
