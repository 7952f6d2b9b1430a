// A word's entry: its heading, meanings and antonyms.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { EntryDetail } from '@/models/entry-detail';
import { openEntry } from '@/utils/open-entry';

import { EntryHeading } from './EntryHeading';
import { MeaningRow } from './MeaningRow';

export function EntryBody({ entry }: { entry: EntryDetail }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <EntryHeading entry={entry} />
            <RowGroup title={t('entry.meanings')}>
                {entry.meanings.map((meaning) => (
                    <MeaningRow key={meaning.order} meaning={meaning} entry={entry} />
                ))}
            </RowGroup>
            {entry.antonyms.length > 0 && (
                <View testID="antonyms" className="gap-2">
                    <SectionHeading>{t('entry.antonyms')}</SectionHeading>
                    <View className="flex-row flex-wrap gap-2">
                        {entry.antonyms.map((antonym) => (
                            <Chip
                                key={antonym.id}
                                label={antonym.headword}
                                onPress={() => openEntry(antonym)}
                            />
                        ))}
                    </View>
                </View>
            )}
        </>
    );
}
