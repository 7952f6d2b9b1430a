// Upgrade: buy or restore Pro.

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Price } from '@/components/pro/Price';
import { TestPaymentCard } from '@/components/pro/TestPaymentCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/Page';
import { useServices } from '@/context/services';
import { usePro } from '@/hooks/use-pro';

const ICONS = {
    none: 'sparkles-outline',
    verifying: 'hourglass-outline',
    active: 'checkmark-circle',
} as const;

export default function UpgradeScreen(): ReactElement {
    const { t } = useTranslation();
    const { test } = useServices().billing;
    const { proState = 'none', busy, buy, restore } = usePro();
    return (
        <ScrollPage>
            <Stack.Screen options={{ title: t('pro.upgrade') }} />
            <EmptyState
                icon={ICONS[proState]}
                title={proState === 'none' ? t('pro.benefit') : t(`pro.state.${proState}`)}
                text={t(`pro.about.${proState}`)}
            >
                {proState === 'none' && <Price />}
            </EmptyState>
            {proState !== 'active' && (
                <View className="gap-2">
                    <Button label={t('pro.buy')} disabled={busy || proState === 'verifying'} onPress={buy} />
                    <Button kind="outlined" label={t('pro.restore')} disabled={busy} onPress={restore} />
                </View>
            )}
            {test && <TestPaymentCard payments={test} />}
        </ScrollPage>
    );
}
