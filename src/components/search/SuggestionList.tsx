// An answer's sections, under the direction that was searched or under "No match".

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { WordKey } from '@/models/entry';
import type { Suggestions } from '@/models/suggestions';
import type { SearchStore } from '@/stores/search';
import type { Section } from '@/utils/suggestion-sections';

import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
    store: SearchStore;
    answer: Suggestions;
    sections: Section[];
    onOpen: (word: WordKey) => void;
}

export function SuggestionList({ store, answer, sections, onOpen }: SuggestionListProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View className="gap-3">
            {answer.status === 'no-match' && (
                <AppText role="heading" aria-level={2} size="word" face="bold" className="-mb-2 ml-1">
                    {t('search.noMatch')}
                </AppText>
            )}
            {/* Keyed by place, so that a new answer rewrites the rows and does not build them again. */}
            {sections.map(({ kind, rows }, sectionPlace) => (
                <View key={sectionPlace} testID={`section-${kind}`} className="gap-1.5">
                    <SectionHeading>
                        {kind === 'found' ? t(`search.searched.${answer.lang}`) : t(`search.section.${kind}`)}
                    </SectionHeading>
                    {rows.map((row, place) => (
                        <SuggestionCard
                            key={place}
                            {...row}
                            store={store}
                            query={answer.query}
                            onOpen={onOpen}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}
