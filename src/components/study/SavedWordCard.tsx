// A word from the user's records. It opens its entry, or says that it has left the dictionary.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { WordCard } from '@/components/ui/WordCard';
import type { SavedWord, WithEntry } from '@/models/study';
import { openEntry } from '@/utils/open-entry';

interface SavedWordCardProps {
    word: WithEntry<SavedWord>;
    onOpen?: (word: SavedWord) => void;
    tag?: string;
    trailing?: ReactNode;
}

export function SavedWordCard({ word, onOpen = openEntry, ...props }: SavedWordCardProps): ReactElement {
    const { t } = useTranslation();
    if (word.entry) {
        return <WordCard {...props} word={word.entry} onPress={() => onOpen(word)} />;
    }
    return (
        <WordCard {...props} word={word}>
            <AppText size="small" tone="amber">
                {t('study.notInDictionary')}
            </AppText>
        </WordCard>
    );
}
