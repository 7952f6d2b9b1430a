// Adds a word to the study plan, or removes it.

import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useDatabase } from '@/context/database';
import { usePlanRead } from '@/hooks/use-plan-read';
import type { SavedWord } from '@/models/study';
import type { SqlDatabase } from '@/storage/sql-database';
import { findStudyItem } from '@/storage/study-plan';
import { removeWord, saveWords } from '@/stores/study-plan';

export function StarButton({ entry }: { entry: SavedWord }): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const { value: item } = usePlanRead(
        useCallback((from: SqlDatabase) => findStudyItem(from, entry), [entry]),
    );
    return (
        <IconButton
            icon={item ? 'star' : 'star-outline'}
            color={item ? 'gold' : 'quiet'}
            label={t(item ? 'study.remove' : 'study.add')}
            onPress={() => void (item ? removeWord(db, entry) : saveWords(db, [entry]))}
        />
    );
}
