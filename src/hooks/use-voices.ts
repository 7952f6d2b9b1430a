// The device's voices for a language, listed again when the user comes back from installing one.

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/services';
import type { Lang } from '@/models/entry';
import type { Voice } from '@/services/speech';
import { listVoices } from '@/services/speech-player';

/** Null until the engine has answered. */
export function useVoices(lang: Lang): Voice[] | null {
    const { speech } = useServices();
    const [voices, setVoices] = useState<Voice[] | null>(null);
    useFocusEffect(
        useCallback(() => {
            const look = (): void => void listVoices(speech, lang).then(setVoices, () => setVoices([]));
            look();
            const listener = AppState.addEventListener('change', (state) => state === 'active' && look());
            return () => listener.remove();
        }, [speech, lang]),
    );
    return voices;
}
