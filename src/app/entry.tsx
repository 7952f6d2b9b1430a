// Entry Detail, at /entry?lang=kn&word=ನೀರು.

import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryBody } from '@/components/entry/EntryBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollPage } from '@/components/ui/Page';
import { useEntry } from '@/hooks/use-entry';

export default function EntryScreen(): ReactElement {
    const { t } = useTranslation();
    const { value: entry, failed, reload } = useEntry();
    return (
        <ScrollPage>
            <Stack.Screen options={{ title: t('entry.title') }} />
            {entry && <EntryBody entry={entry} />}
            {entry === null && (
                <EmptyState
                    icon="help-circle-outline"
                    title={t('entry.missing')}
                    text={t('entry.missingHelp')}
                    action={{ label: t('common.goToSearch'), onPress: () => router.dismissTo('/') }}
                />
            )}
            {entry === undefined && failed && (
                <EmptyState
                    icon="alert-circle-outline"
                    text={t('entry.failed')}
                    action={{ label: t('common.retry'), onPress: reload }}
                />
            )}
        </ScrollPage>
    );
}
