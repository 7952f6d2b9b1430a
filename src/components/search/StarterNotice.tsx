// Says so when the app holds only the starter dictionary, where most words would find no match.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useDictionaryManifest } from '@/context/database';

export function StarterNotice(): ReactElement | null {
    const { t } = useTranslation();
    const { kind, headwords } = useDictionaryManifest();
    if (kind !== 'starter') {
        return null;
    }
    return (
        <View className="flex-row items-center gap-2.5 rounded-card bg-tint px-3.5 py-2">
            <Icon name="information-circle-outline" color="link" />
            <AppText size="small" className="flex-1">
                {t('search.starter', { words: (headwords.en + headwords.kn).toLocaleString('en') })}
            </AppText>
        </View>
    );
}
