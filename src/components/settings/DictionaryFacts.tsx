// The dictionary's word counts, and its sources' credits and licences.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDictionaryManifest } from '@/context/database';
import { creditsFor } from '@/models/credits';
import { LANGUAGES } from '@/models/entry';

export function DictionaryFacts(): ReactElement {
    const { t } = useTranslation();
    const manifest = useDictionaryManifest();
    return (
        <>
            <RowGroup title={t('settings.dictionary')}>
                {LANGUAGES.map((lang) => (
                    <GroupRow
                        key={lang}
                        label={t(`settings.words.${lang}`)}
                        value={manifest.headwords[lang].toLocaleString('en')}
                    />
                ))}
            </RowGroup>
            <RowGroup title={t('settings.credits')}>
                {creditsFor(manifest).map(({ id, name, notice }) => (
                    <GroupRow key={id} label={name} detail={`${t(`settings.uses.${id}`)}\n${notice}`} />
                ))}
                <GroupRow label={t('settings.core')} detail={t('settings.uses.core')} />
            </RowGroup>
        </>
    );
}
