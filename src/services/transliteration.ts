// What the Phonetic keyboard needs from a transliteration service, and the limits that every version keeps.

import pTimeout from 'p-timeout';

export const MAX_CANDIDATES = 5;
export const TIMEOUT_MS = 3000;

export interface Transliteration {
    /** Up to five Kannada renderings. Never rejects: no network, a timeout or a refusal gives none. */
    transliterate(latinWord: string): Promise<string[]>;
}

/** @param ask May fail or never answer. Its signal aborts once the answer is no longer wanted. */
export function withLimits(
    ask: (latinWord: string, signal: AbortSignal) => Promise<string[]>,
): Transliteration {
    return {
        async transliterate(latinWord) {
            const request = new AbortController();
            try {
                const candidates = await pTimeout(ask(latinWord, request.signal), TIMEOUT_MS);
                return [...new Set(candidates)].slice(0, MAX_CANDIDATES);
            } catch {
                request.abort();
                return [];
            }
        },
    };
}
