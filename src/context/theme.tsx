// Picks light or dark, and hands that palette to NativeWind, Paper, the navigators and the system's bars.

import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { VariableContextProvider } from 'nativewind';
import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Lighting } from '@/models/settings';
import { useSettings } from '@/stores/settings';
import { navigationTheme, paperTheme } from '@/styles/library-themes';
import { PALETTES, type Palette } from '@/styles/palette';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, color, size }) => (
        <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} aria-hidden />
    ),
};

export function useScheme(): Lighting {
    const chosen = useSettings((settings) => settings.theme);
    const system = useColorScheme();
    if (chosen !== 'system') {
        return chosen;
    }
    return system === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour. Anything with a `className` uses the same roles as classes. */
export function usePalette(): Palette {
    return PALETTES[useScheme()];
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
    const chosen = useSettings((settings) => settings.theme);
    const scheme = useScheme();
    const palette = PALETTES[scheme];
    const variables = Object.fromEntries(
        Object.entries(palette).map(([role, color]) => [`--${role}`, color]),
    );

    // The keyboard, the share sheet and scroll bars are the system's, and follow these.
    useEffect(() => {
        void setBackgroundColorAsync(palette.page);
        if (Platform.OS === 'web') {
            document.documentElement.style.colorScheme = scheme;
        } else {
            Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
        }
    }, [chosen, scheme, palette]);

    return (
        <VariableContextProvider value={variables}>
            <PaperProvider theme={paperTheme(scheme)} settings={PAPER_SETTINGS}>
                <NavigationThemeProvider value={navigationTheme(scheme)}>{children}</NavigationThemeProvider>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            </PaperProvider>
        </VariableContextProvider>
    );
}
