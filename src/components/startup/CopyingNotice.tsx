// A strip that explains the wait while the dictionary is copied. The app stays usable beneath it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/context/theme';

export function CopyingNotice(): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <View className="pointer-events-none absolute inset-x-4 top-1/3 items-center">
            <View
                role="status"
                className="max-w-full flex-row items-center gap-3 rounded-card bg-panel p-3.5"
            >
                <ActivityIndicator color={palette.link} aria-hidden />
                <AppText className="shrink">{t('startup.copying')}</AppText>
            </View>
        </View>
    );
}
