// Stands in for study records that could not be read.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function LoadFailed({ onRetry }: { onRetry: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState text={t('study.loadFailed')} action={{ label: t('common.retry'), onPress: onRetry }} />
    );
}
