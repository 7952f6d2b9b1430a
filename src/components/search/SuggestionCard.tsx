// One suggested word. Its headword keeps the typed part bold.

import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { WordCard } from '@/components/ui/WordCard';
import type { WordKey } from '@/models/entry';
import { splitTypedPart } from '@/search/typed-part';
import type { SearchStore } from '@/stores/search';
import type { SuggestionRow } from '@/utils/suggestion-sections';

interface SuggestionCardProps extends SuggestionRow {
    store: SearchStore;
    query: string;
    onOpen: (word: WordKey) => void;
}

export function SuggestionCard({
    store,
    entry,
    isBaseForm,
    query,
    onOpen,
}: SuggestionCardProps): ReactElement {
    const { t } = useTranslation();
    const highlighted = useStore(store, (state) => state.highlighted === entry);
    const card = useRef<View & Pick<HTMLElement, 'scrollIntoView'>>(null);

    useEffect(() => {
        if (highlighted && Platform.OS === 'web') {
            card.current?.scrollIntoView({ block: 'nearest' });
        }
    }, [highlighted]);

    const [typed] = splitTypedPart(entry.headword, query);
    return (
        <WordCard
            ref={card}
            testID="suggestion"
            word={entry}
            emphasis={typed}
            tag={isBaseForm ? t('search.baseForm') : undefined}
            highlighted={highlighted}
            onPress={() => onOpen(entry)}
        />
    );
}

/** For a row that starts out of sight: it is drawn just after the rows in sight have been painted. */
export function LateSuggestionCard(props: SuggestionCardProps): ReactElement | null {
    const late = useDeferredValue<SuggestionCardProps | null>(props, null);
    return late && <SuggestionCard {...late} />;
}

/** The headword alone, where there is no room for a card. */
export function SuggestionChip({ store, entry, onOpen }: SuggestionCardProps): ReactElement {
    const highlighted = useStore(store, (state) => state.highlighted === entry);
    return (
        <Chip
            testID="suggestion"
            label={entry.headword}
            highlighted={highlighted}
            onPress={() => onOpen(entry)}
        />
    );
}
