// Loads the fonts and settings behind the splash screen, and keeps the interface in the chosen language.

import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { changeLanguage } from 'i18next';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { loadSettings, useSettings } from '@/stores/settings';
import { FONT_FILES } from '@/styles/fonts';

void preventAutoHideAsync();

/** Whether screens may be drawn. A font that fails to load leaves the system's in its place. */
export function useLaunch(): boolean {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [settingsLoaded, setSettingsLoaded] = useState(false);
    const ready = settingsLoaded && (fontsLoaded || fontError !== null);

    useEffect(() => {
        const stopFollowing = useSettings.subscribe(({ uiLang }) => {
            void changeLanguage(uiLang);
            if (Platform.OS === 'web') {
                document.documentElement.lang = uiLang;
            }
        });
        void loadSettings().then(() => setSettingsLoaded(true));
        return stopFollowing;
    }, []);

    useEffect(() => {
        if (ready) {
            hide();
        }
    }, [ready]);

    return ready;
}
