// The speech engine's stand-in: it records the calls and returns a chosen voice list.

import type { SpeakOptions, SpeechService, Voice } from './speech';

export type SpeechCall = { name: 'stop' | 'openSettings' } | ({ name: 'speak'; text: string } & SpeakOptions);

export interface LocalSpeech extends SpeechService {
    /** Assign to it to install or remove voices. */
    voices: Voice[];
    readonly calls: SpeechCall[];
}

export const ENGLISH_VOICE: Voice = { id: 'english', name: 'English', tag: 'en-IN', needsNetwork: false };
export const KANNADA_VOICE: Voice = { id: 'kannada', name: 'Kannada', tag: 'kn-IN', needsNetwork: false };

export function createLocalSpeech(voices: Voice[] = [ENGLISH_VOICE, KANNADA_VOICE]): LocalSpeech {
    const speech: LocalSpeech = {
        voices,
        calls: [],
        getVoices: async () => speech.voices,
        speak: async (text, options) => void speech.calls.push({ name: 'speak', text, ...options }),
        stop: async () => void speech.calls.push({ name: 'stop' }),
        openSettings: async () => void speech.calls.push({ name: 'openSettings' }),
    };
    return speech;
}
