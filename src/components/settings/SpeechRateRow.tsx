// The speech rate, in steps of a tenth.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/models/settings';
import { changeSetting, useSettings } from '@/stores/settings';

export function SpeechRateRow(): ReactElement {
    const { t } = useTranslation();
    const rate = useSettings((settings) => settings.speechRate);
    const step = (tenths: number): void =>
        void changeSetting('speechRate', Math.round(rate * 10 + tenths) / 10);
    return (
        <View className="flex-row flex-wrap items-center justify-end py-1 pl-3.5 pr-1">
            <AppText className="shrink grow">{t('settings.rate')}</AppText>
            <View className="flex-row items-center">
                <IconButton
                    icon="remove-circle-outline"
                    color="link"
                    label={t('settings.slower')}
                    disabled={rate <= MIN_SPEECH_RATE}
                    onPress={() => step(-1)}
                />
                <AppText aria-live="polite">{`${rate.toFixed(1)}×`}</AppText>
                <IconButton
                    icon="add-circle-outline"
                    color="link"
                    label={t('settings.faster')}
                    disabled={rate >= MAX_SPEECH_RATE}
                    onPress={() => step(1)}
                />
            </View>
        </View>
    );
}
