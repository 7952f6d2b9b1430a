// The header of every screen: back, a centred title, and the screen's own actions or the light/dark switch.

import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScheme } from '@/context/theme';
import { changeSetting } from '@/stores/settings';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SMALL_CAPS = { fontVariant: ['small-caps' as const] };

function goBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}

function ThemeSwitch(): ReactElement {
    const { t } = useTranslation();
    const dark = useScheme() === 'dark';
    return (
        <IconButton
            icon={dark ? 'sunny-outline' : 'moon-outline'}
            label={t(dark ? 'common.useLightTheme' : 'common.useDarkTheme')}
            onPress={() => void changeSetting('theme', dark ? 'light' : 'dark')}
        />
    );
}

interface ScreenHeaderProps {
    title?: string;
    /** Whether the screen is pushed over the tabs. */
    pushed?: boolean;
    actions?: ReactNode;
}

export function ScreenHeader({ title, pushed = false, actions }: ScreenHeaderProps): ReactElement {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    return (
        <View className="bg-page" style={{ paddingTop: top }}>
            <View className="min-h-13 w-full max-w-[640px] flex-row items-center self-center px-1.5">
                <View className="min-w-11 flex-1 flex-row">
                    {pushed && (
                        <IconButton
                            icon="chevron-back"
                            color="ink"
                            label={t('common.back')}
                            onPress={goBack}
                        />
                    )}
                </View>
                {title ? (
                    <AppText
                        role="heading"
                        size="title"
                        face="bold"
                        maxFontSizeMultiplier={1.5}
                        className="shrink text-center"
                        style={SMALL_CAPS}
                    >
                        {title}
                    </AppText>
                ) : null}
                <View className={`flex-1 flex-row justify-end ${actions ? 'min-w-22' : 'min-w-11'}`}>
                    {actions ?? <ThemeSwitch />}
                </View>
            </View>
        </View>
    );
}
