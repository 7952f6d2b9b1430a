// Transliteration with no endpoint: words from the dictionary, and one letter-for-letter rendering.

import { getNetworkStateAsync } from 'expo-network';

import { spellInKannada } from '@/language/spell-in-kannada';
import type { Searcher } from '@/search/searcher';

import { MAX_CANDIDATES, type Transliteration, withLimits } from './transliteration';

export type TransliterationFault = 'fail' | 'stall';

/** Fails without a network, as a service would. */
export function createLocalTransliteration(
    searcher: Searcher,
    fault: () => TransliterationFault | undefined = () => undefined,
): Transliteration {
    return withLimits(async (latinWord) => {
        if (fault() === 'stall') {
            return new Promise(() => undefined);
        }
        // Android's `isConnected` is also false on a kind of network that it has no name for.
        if (fault() === 'fail' || !(await getNetworkStateAsync()).isInternetReachable) {
            throw new Error('The service cannot be reached.');
        }
        const { romanized } = await searcher.suggest(latinWord, 'kn_en');
        const words = romanized.slice(0, MAX_CANDIDATES).map(({ headword }) => headword);
        const plain = spellInKannada(latinWord);
        // Second place is in view on any screen.
        return words.includes(plain) ? words : [...words.slice(0, 1), plain, ...words.slice(1)];
    });
}
