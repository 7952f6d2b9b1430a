// The interface language.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pills } from '@/components/ui/Choices';
import { GroupRow } from '@/components/ui/GroupRow';
import { LANGUAGES } from '@/models/entry';
import { changeSetting, useSettings } from '@/stores/settings';

export function LanguageRow(): ReactElement {
    const { t } = useTranslation();
    const uiLang = useSettings((settings) => settings.uiLang);
    return (
        <GroupRow label={t('settings.uiLang')}>
            <Pills
                label={t('settings.uiLang')}
                // Each language names itself, so that one who can't read the other finds the way back.
                options={LANGUAGES.map((lng) => ({
                    value: lng,
                    label: t(`common.language.${lng}`, { lng }),
                }))}
                value={uiLang}
                onChange={(chosen) => void changeSetting('uiLang', chosen)}
            />
        </GroupRow>
    );
}
