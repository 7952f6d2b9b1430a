// The device's speech engine, through expo-speech.

import * as Linking from 'expo-linking';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeakOptions, SpeechService, Voice } from './speech';

/** Android with no working engine never calls back, and expo-speech drops what a native `speak` throws. */
const START_DEADLINE_MS = 8000;

export const deviceSpeech: SpeechService = {
    getVoices: async () => (await Speech.getAvailableVoicesAsync()).map(toVoice),
    speak,
    stop: Speech.stop,
    // iOS can open only the app's own settings page, and a browser none.
    openSettings:
        Platform.OS === 'android' ? () => Linking.sendIntent('com.android.settings.TTS_SETTINGS') : undefined,
};

function toVoice(voice: Speech.Voice | Speech.WebVoice): Voice {
    return {
        id: voice.identifier,
        name: voice.name,
        tag: voice.language,
        // On Android only the name tells, as in kn-in-x-knf-network.
        needsNetwork: 'localService' in voice ? !voice.localService : voice.identifier.endsWith('-network'),
    };
}

function speak(text: string, options: SpeakOptions): Promise<void> {
    let deadline: ReturnType<typeof setTimeout>;
    return new Promise<void>((resolve, reject) => {
        deadline = setTimeout(() => reject(new Error('Speech did not start')), START_DEADLINE_MS);
        Speech.speak(text, {
            ...options,
            // In the app's default audio session, an iPhone's silent switch would mute the word.
            useApplicationAudioSession: false,
            onStart: () => clearTimeout(deadline),
            onDone: resolve,
            onStopped: resolve,
            onError: reject,
        });
    }).finally(() => clearTimeout(deadline));
}
