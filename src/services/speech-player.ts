// The rules of speaking a word, over any engine: which voice, and one word at a time.

import type { Lang } from '@/models/entry';

import type { SpeakOptions, SpeechService, Voice } from './speech';

const VOICE_LIST_DEADLINE_MS = 3000;
const EMPTY_LIST_RETRY_MS = 400;

/** The whole first part must match: `ka` is Georgian and `knn` is Konkani. */
const LANGUAGE_TAGS: Record<Lang, RegExp> = { en: /^eng?([-_]|$)/i, kn: /^ka?n([-_]|$)/i };

export type SpeechOutcome = 'spoken' | 'interrupted' | 'no-kannada-voice' | 'failed';

let latestRequest = 0;

/** The engine's voices for `lang`, offline ones first. Never cached, so a voice just installed is found. */
export async function listVoices(speech: SpeechService, lang: Lang): Promise<Voice[]> {
    let deadline: ReturnType<typeof setTimeout>;
    const voices = await new Promise<Voice[]>((resolve, reject) => {
        deadline = setTimeout(() => resolve([]), VOICE_LIST_DEADLINE_MS);
        askForVoices(speech).then(resolve, reject);
    }).finally(() => clearTimeout(deadline));
    const ofLanguage = voices.filter((voice) => LANGUAGE_TAGS[lang].test(voice.tag));
    return [
        ...ofLanguage.filter((voice) => !voice.needsNetwork),
        ...ofLanguage.filter((voice) => voice.needsNetwork),
    ];
}

async function askForVoices(speech: SpeechService): Promise<Voice[]> {
    const voices = await speech.getVoices();
    if (voices.length > 0) {
        return voices;
    }
    await new Promise((resolve) => setTimeout(resolve, EMPTY_LIST_RETRY_MS));
    return speech.getVoices();
}

/** Stops what is playing and speaks `text`. `wanted.voice` may be one that has since been removed. */
export async function pronounce(
    speech: SpeechService,
    text: string,
    wanted: SpeakOptions,
): Promise<SpeechOutcome> {
    const request = ++latestRequest;
    const isLatest = (): boolean => request === latestRequest;
    try {
        await speech.stop();
        const voice = await chooseVoice(speech, wanted);
        if (!isLatest()) {
            return 'interrupted';
        }
        if (wanted.language === 'kn' && !voice) {
            return 'no-kannada-voice';
        }
        await speech.speak(text, { ...wanted, voice: voice?.id });
        return 'spoken';
    } catch {
        // Browsers report a stopped word as an error.
        return isLatest() ? 'failed' : 'interrupted';
    }
}

/**
 * Kannada always names its voice, or an engine may read it in the device's language. English leaves
 * the choice to the engine, whose first listed voice can be a novelty one.
 */
async function chooseVoice(speech: SpeechService, wanted: SpeakOptions): Promise<Voice | undefined> {
    if (wanted.language === 'en' && !wanted.voice) {
        return undefined;
    }
    const voices = await listVoices(speech, wanted.language);
    const chosen = voices.find((voice) => voice.id === wanted.voice);
    return wanted.language === 'kn' ? (chosen ?? voices[0]) : chosen;
}
