// The ad network's stand-in: a placeholder of a banner's size.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { fontFor } from '@/styles/fonts';

import type { AdSlot } from './ads';

export interface LocalAds extends AdSlot {
    failsToLoad: boolean;
}

function Placeholder(): ReactElement {
    const { t } = useTranslation();
    const text = t('pro.adPlaceholder');
    return (
        <View className="min-h-[50px] items-center justify-center border-t border-line bg-panel">
            <Text className="type-small text-quiet" style={fontFor(text)}>
                {text}
            </Text>
        </View>
    );
}

export function createLocalAds(): LocalAds {
    const ads: LocalAds = {
        failsToLoad: false,
        async load() {
            if (ads.failsToLoad) {
                throw new Error('There is no ad to show.');
            }
        },
        render: () => <Placeholder />,
    };
    return ads;
}
