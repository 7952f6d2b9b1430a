// What Search shows while its field is blank: the last words opened or, with none, how to begin.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { WordCard } from '@/components/ui/WordCard';
import type { FocusedRead } from '@/hooks/use-focused-read';
import type { EntrySummary, WordKey } from '@/models/entry';

/** One word, in each of the three ways that it can be typed. */
const EXAMPLES = ['water', 'ನೀರು', 'neeru'];

interface RecentSearchesProps {
    recent: FocusedRead<EntrySummary[]>;
    onOpen: (word: WordKey) => void;
    onType: (text: string) => void;
}

export function RecentSearches({ recent, onOpen, onType }: RecentSearchesProps): ReactElement | null {
    const { t } = useTranslation();
    if (recent.failed) {
        return (
            <EmptyState
                text={t('search.recentFailed')}
                action={{ label: t('common.retry'), onPress: recent.reload }}
            />
        );
    }
    if (!recent.value) {
        return null;
    }
    if (recent.value.length === 0) {
        return (
            <EmptyState icon="book-outline" title={t('search.welcome')} text={t('search.welcomeHelp')}>
                <View className="mt-2 flex-row flex-wrap justify-center gap-2">
                    {EXAMPLES.map((example) => (
                        <Chip key={example} label={example} onPress={() => onType(example)} />
                    ))}
                </View>
            </EmptyState>
        );
    }
    return (
        <View className="gap-1.5">
            <SectionHeading>{t('search.recent')}</SectionHeading>
            {recent.value.map((entry) => (
                <WordCard key={entry.id} testID="recent-search" word={entry} onPress={() => onOpen(entry)} />
            ))}
        </View>
    );
}
