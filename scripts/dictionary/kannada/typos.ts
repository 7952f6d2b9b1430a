// Folds the glossaries' Kannada misspellings onto the right word.

import { distance } from 'fastest-levenshtein';

import { normalizeText } from '@/language/normalize';

import { groupBy, memoize, sortByScore } from '../collections';
import type { KannadaLexicon } from './lexicon';

/** What typists confuse because it sounds alike: aspiration, length, doubling, ಳ and ಲ, the sibilants. */
const SAME_SOUNDS = [
    'ಕಖ',
    'ಗಘ',
    'ಚಛ',
    'ಜಝ',
    'ಟಠ',
    'ಡಢ',
    'ತಥ',
    'ದಧ',
    'ಪಫ',
    'ಬಭ',
    'ಸಶಷ',
    'ಲಳ',
    'ನಣ',
    'ಿೀ',
    'ುೂ',
    'ೆೇ',
    'ೊೋ',
    'ಇಈ',
    'ಉಊ',
    'ಎಏ',
    'ಒಓ',
];
const SOUND = new Map(SAME_SOUNDS.flatMap((letters) => [...letters].map((letter) => [letter, letters[0]])));
/** A misspelling is far rarer than its word, though it can be common: ಅಭಿವೃದ್ದಿ. */
const TIMES_COMMONER = 5;
/** Shorter words that sound alike are mostly different words. */
const SHORTEST_CORRECTED = 5;

export interface KannadaSpeller {
    /** Corrects each word, and closes up ದಾರಿ ದೀಪ where the dictionary writes it as one. */
    correct(meaning: string): string;
    /** The one of `rivals`, which translate the same word, that `meaning` is a slip for. */
    findTwin(meaning: string, rivals: readonly string[]): string | undefined;
    /** Whether normalized `word` is a known word, a form of one, or in the corpus. */
    isAttested(word: string): boolean;
}

export function createKannadaSpeller({ words, counts, basesOf }: KannadaLexicon): KannadaSpeller {
    const useOf = (word: string): number =>
        (words.get(word)?.frequency ?? counts.get(word) ?? 0) + (words.has(word) ? 1 : 0);
    const bySound = groupBy(words.keys(), soundOf);
    const isAttested = (word: string): boolean =>
        words.has(word) || counts.has(word) || basesOf(word).length > 0;

    const correctWord = memoize((word) => {
        const key = normalizeText(word);
        if (words.has(key) || key.length < SHORTEST_CORRECTED || basesOf(key).length > 0) {
            return word;
        }
        // A last ಾ or ಿ may be a compound's joint, so the ending has to agree.
        const alike = (bySound.get(soundOf(key)) ?? []).filter(
            (other) => other.at(-1) === key.at(-1) || SOUND.has(key.slice(-1)),
        );
        const [best] = sortByScore(alike, useOf);
        return best && useOf(best) > TIMES_COMMONER * useOf(key) ? (words.get(best)?.spelling ?? word) : word;
    });

    function correct(meaning: string): string {
        const corrected = meaning.split(' ').map(correctWord).join(' ');
        const key = normalizeText(corrected);
        return (words.get(key) ?? words.get(key.replace(/[ -]/g, '')))?.spelling ?? corrected;
    }

    function findTwin(meaning: string, rivals: readonly string[]): string | undefined {
        const key = normalizeText(meaning);
        if (words.has(key)) {
            return undefined;
        }
        const isDoubtful = key.length >= SHORTEST_CORRECTED && !key.split(' ').every(isAttested);
        // `rivals` come best first, so the search ends at the meaning itself.
        const twin = rivals.find((rival) => {
            const other = normalizeText(rival);
            return (
                soundOf(other) === soundOf(key) ||
                (isDoubtful && distance(key, other) === 1 && other.split(' ').every(isAttested))
            );
        });
        return twin === meaning ? undefined : twin;
    }

    return { correct: memoize(correct), findTwin, isAttested };
}

const soundOf = memoize((text) =>
    Array.from(text.replace(/[ -]/g, ''), (letter) => SOUND.get(letter) ?? letter)
        .join('')
        .replace(/(.)್\1/g, '$1'),
);
