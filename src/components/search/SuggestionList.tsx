// An answer's sections, under the direction that was searched or under "No match".

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { WordKey } from '@/models/entry';
import type { Suggestions } from '@/models/suggestions';
import type { SearchStore } from '@/stores/search';
import { wordsOf, type SuggestionSection } from '@/utils/suggestion-sections';

import { LateSuggestionCard, SuggestionCard, SuggestionChip } from './SuggestionCard';

/** The least that a card with its gap takes, and that the header, field, pills and tabs take. */
const CARD_HEIGHT = 74;
const FRAME_HEIGHT = 240;

interface SuggestionListProps {
    store: SearchStore;
    answer: Suggestions;
    sections: SuggestionSection[];
    onOpen: (word: WordKey) => void;
}

export function SuggestionList({ store, answer, sections, onOpen }: SuggestionListProps): ReactElement {
    const { t } = useTranslation();
    const rowsInSight = Math.ceil((useWindowDimensions().height - FRAME_HEIGHT) / CARD_HEIGHT);
    const inSight = wordsOf(sections).slice(0, rowsInSight);
    return (
        <View className="gap-3">
            {answer.status === 'no-match' && (
                <AppText role="heading" aria-level={2} size="word" face="bold" className="-mb-2 ml-1">
                    {t('search.noMatch')}
                </AppText>
            )}
            {/* Keyed by place, so that a new answer rewrites the rows and does not build them again. */}
            {sections.map(({ kind, rows }, sectionPlace) => {
                // As cards, five English guesses at "neeru" would push ನೀರು under the keyboard.
                const asChips = kind === 'near' && sections.length > 1;
                return (
                    <View key={sectionPlace} testID={`section-${kind}`} className="gap-1.5">
                        <SectionHeading>
                            {kind === 'found'
                                ? t(`search.searched.${answer.lang}`)
                                : t(`search.section.${kind}`)}
                        </SectionHeading>
                        <View className={asChips ? 'flex-row flex-wrap gap-1.5' : 'gap-1.5'}>
                            {rows.map((row, place) => {
                                const Card = inSight.includes(row.entry)
                                    ? SuggestionCard
                                    : LateSuggestionCard;
                                const Row = asChips ? SuggestionChip : Card;
                                return (
                                    <Row
                                        key={place}
                                        {...row}
                                        store={store}
                                        query={answer.query}
                                        onOpen={onOpen}
                                    />
                                );
                            })}
                        </View>
                    </View>
                );
            })}
        </View>
    );
}
