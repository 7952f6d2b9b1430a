// What the bar over a keyboard offers for the word at the caret.

import { useEffect, useState } from 'react';

import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import type { KeyboardKind } from '@/models/note';
import { searcherFor } from '@/search/searcher';

export const PHONETIC_DELAY_MS = 300;

export interface Candidates {
    /** Only ever those for the current word. */
    words: string[];
    /** Whether the last request for a transliteration came back empty. */
    needsInternet: boolean;
}

/** Remount its component when `keyboard` changes. */
export function useCandidates(keyboard: KeyboardKind, word: string): Candidates {
    const db = useDatabase();
    const { transliteration } = useServices();
    const [answer, setAnswer] = useState<{ word: string; words: string[] }>();

    useEffect(() => {
        if (word === '') {
            return;
        }
        let isCurrent = true;

        async function ask(): Promise<string[]> {
            if (keyboard === 'phonetic') {
                return transliteration.transliterate(word);
            }
            const { matches } = await searcherFor(db).suggest(word, 'kn_en');
            return matches.map(({ headword }) => headword);
        }

        const timer = setTimeout(
            async () => {
                const words = await ask().catch(() => []);
                if (isCurrent) {
                    setAnswer({ word, words });
                }
            },
            keyboard === 'phonetic' ? PHONETIC_DELAY_MS : 0,
        );
        return () => {
            isCurrent = false;
            clearTimeout(timer);
        };
    }, [db, transliteration, keyboard, word]);

    return {
        words: answer?.word === word ? answer.words : [],
        needsInternet: keyboard === 'phonetic' && answer?.words.length === 0,
    };
}
