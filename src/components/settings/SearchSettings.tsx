// The default search direction, and clearing recent searches.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionPills } from '@/components/ui/DirectionPills';
import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDatabase } from '@/context/database';
import { SEARCH_DIRECTIONS } from '@/models/suggestions';
import { clearRecentSearches } from '@/storage/recent-searches';
import { showMessage } from '@/stores/messages';
import { changeSetting, useSettings } from '@/stores/settings';

export function SearchSettings(): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const direction = useSettings((settings) => settings.defaultDirection);

    function clearRecent(): void {
        clearRecentSearches(db).then(
            () => showMessage(t('settings.recentCleared')),
            () => showMessage(t('common.saveFailed')),
        );
    }

    return (
        <RowGroup title={t('settings.search')}>
            <GroupRow label={t('settings.defaultDirection')}>
                <DirectionPills
                    label={t('settings.defaultDirection')}
                    directions={SEARCH_DIRECTIONS}
                    value={direction}
                    onChange={(chosen) => void changeSetting('defaultDirection', chosen)}
                />
            </GroupRow>
            <GroupRow danger label={t('settings.clearRecent')} onPress={clearRecent} />
        </RowGroup>
    );
}
