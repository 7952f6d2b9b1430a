// The four tabs.

import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { fontFor } from '@/styles/fonts';
import { TAB_STRIP_HEIGHT } from '@/styles/sizes';
import { usePalette } from '@/context/theme';

const TABS = [
    { route: 'index', name: 'search', icon: 'search' },
    { route: 'study', name: 'study', icon: 'school' },
    { route: 'diary', name: 'diary', icon: 'journal' },
    { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactElement {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const palette = usePalette();
    return (
        <Tabs
            screenOptions={{
                header: ({ options }) => <ScreenHeader title={options.title} />,
                tabBarStyle: { height: TAB_STRIP_HEIGHT + bottom },
                tabBarInactiveTintColor: palette.quiet,
                tabBarLabelPosition: 'below-icon',
                // Four labels share the width, so like the system's own they keep their size.
                tabBarAllowFontScaling: false,
            }}
        >
            {TABS.map(({ route, name, icon }) => {
                const title = t(`common.tabs.${name}`);
                return (
                    <Tabs.Screen
                        key={route}
                        name={route}
                        options={{
                            title,
                            tabBarAccessibilityLabel: title,
                            tabBarLabelStyle: [
                                fontFor(title),
                                { fontSize: 12, lineHeight: 20, fontWeight: 'normal' },
                            ],
                            tabBarIcon: ({ focused }) => (
                                <Icon
                                    name={focused ? icon : `${icon}-outline`}
                                    color={focused ? 'link' : 'quiet'}
                                    size={24}
                                />
                            ),
                        }}
                    />
                );
            })}
        </Tabs>
    );
}
