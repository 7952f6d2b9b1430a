// What the app needs from a speech engine.

import type { Lang } from '@/models/entry';

export interface Voice {
    id: string;
    name: string;
    /** The language tag, as the engine spells it: `kn`, `kn-IN`, `kn_IN` or `kan`. */
    tag: string;
    /** Whether the engine sends the text to a server to speak it. */
    needsNetwork: boolean;
}

export interface SpeakOptions {
    language: Lang;
    rate: number;
    /** A listed voice's id. Without one the engine chooses. */
    voice?: string;
}

export interface SpeechService {
    /** May be empty while the engine starts, and may never answer. */
    getVoices(): Promise<Voice[]>;
    /** Queues behind any speech that is playing. Settles when the speech ends, and rejects if it fails. */
    speak(text: string, options: SpeakOptions): Promise<void>;
    stop(): Promise<void>;
    /** Opens the system's speech settings. Absent where the platform has no link to them. */
    openSettings?: () => Promise<void>;
}
