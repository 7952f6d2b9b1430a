// The price of Pro, from the payment service.

import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/context/services';
import { useFocusedRead } from '@/hooks/use-focused-read';

export function Price(): ReactElement {
    const { t } = useTranslation();
    const { billing } = useServices();
    const { value: price, failed, reload } = useFocusedRead(useCallback(() => billing.getPrice(), [billing]));
    if (failed) {
        return <EmptyState text={t('pro.noPrice')} action={{ label: t('common.retry'), onPress: reload }} />;
    }
    return (
        <AppText size="display" face="bold" className="text-center">
            {price ?? '…'}
        </AppText>
    );
}
