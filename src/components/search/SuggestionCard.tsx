// One suggested word. Its headword keeps the typed part bold.

import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type View } from 'react-native';
import { useStore } from 'zustand';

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
