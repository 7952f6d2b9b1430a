// What the router shows in place of the app when a screen throws.

import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemeProvider } from '@/context/theme';

import { FaultPage } from './FaultPage';

/** It replaces the root layout, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();

    return (
        <ThemeProvider>
            <FaultPage
                title={t('common.crash.title')}
                text={t('common.crash.text')}
                detail={error.message}
                action={{ label: t('common.goToSearch'), onPress: () => void retry() }}
            />
        </ThemeProvider>
    );
}
