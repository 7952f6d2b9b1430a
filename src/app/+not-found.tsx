// Where a link to no screen leads.

import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/Page';

export default function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <ScrollPage>
            <Stack.Screen options={{ title: t('common.notFound.title') }} />
            <EmptyState
                icon="compass-outline"
                text={t('common.notFound.text')}
                action={{ label: t('common.goToSearch'), onPress: () => router.dismissTo('/') }}
            />
        </ScrollPage>
    );
}
