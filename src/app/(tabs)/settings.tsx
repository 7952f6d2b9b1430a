// Settings.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProRows } from '@/components/pro/ProRows';
import { DictionaryFacts } from '@/components/settings/DictionaryFacts';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { SearchSettings } from '@/components/settings/SearchSettings';
import { SpeechRateRow } from '@/components/settings/SpeechRateRow';
import { VoiceRow } from '@/components/settings/VoiceRow';
import { ScrollPage } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';

export default function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <ScrollPage>
            <RowGroup title={t('settings.interface')}>
                <LanguageRow />
            </RowGroup>
            <RowGroup title={t('settings.speech')}>
                <SpeechRateRow />
                <VoiceRow lang="en" />
                <VoiceRow lang="kn" />
            </RowGroup>
            <SearchSettings />
            <ProRows />
            <DictionaryFacts />
        </ScrollPage>
    );
}
