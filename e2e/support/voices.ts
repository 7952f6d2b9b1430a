// Gives the browser a speech engine with chosen voices. expo-speech itself runs as it ships.

import type { Page } from '@playwright/test';

/** Each voice is named by its language tag. Returns a way to read what the engine has been told. */
export async function installVoices(page: Page, tags: string[]): Promise<() => Promise<unknown[]>> {
    await page.addInitScript((languages) => {
        const calls: unknown[] = [];
        const voices = languages.map((lang) => ({ lang, name: lang, voiceURI: lang, localService: true }));
        Reflect.set(window, 'speechCalls', calls);
        // The real setter takes only the browser's own voices.
        Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { writable: true });
        Object.assign(speechSynthesis, {
            getVoices: () => voices,
            cancel: () => calls.push('stop'),
            speak: (utterance: SpeechSynthesisUtterance) => {
                const { text, rate, voice } = utterance;
                calls.push({ text, rate: rate.toFixed(1), voice: voice?.name });
                utterance.dispatchEvent(new Event('end'));
            },
        });
    }, tags);
    return () => page.evaluate(() => Reflect.get(window, 'speechCalls'));
}
