// The group in Settings that leads to Upgrade and restores a purchase.

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePro } from '@/hooks/use-pro';

export function ProRows(): ReactElement {
    const { t } = useTranslation();
    const { proState = 'none', restore } = usePro();
    return (
        <RowGroup title={t('pro.name')}>
            <GroupRow
                label={t('pro.upgrade')}
                value={proState === 'none' ? t('pro.benefit') : t(`pro.state.${proState}`)}
                onPress={() => router.navigate('/upgrade')}
            />
            <GroupRow label={t('pro.restorePurchase')} onPress={restore} />
        </RowGroup>
    );
}
