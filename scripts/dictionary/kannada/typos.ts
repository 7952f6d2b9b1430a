// Folds the glossaries' Kannada misspellings onto the right word.

import { distance } from 'fastest-levenshtein';

import { normalizeText } from '@/language/normalize';

import { groupBy, memoize, sortByScore } from '../collections';
import type { KannadaLexicon } from './lexicon';

/** What typists confuse because it sounds alike: aspiration, vowel length, ಳ and ಲ, the sibilants. */
const SAME_SOUNDS = 'ಕಖ ಗಘ ಚಛ ಜಝ ಟಠ ಡಢ ತಥ ದಧ ಪಫ ಬಭ ಸಶಷ ಲಳ ನಣ ಿೀ ುೂ ೆೇ ೊೋ ಇಈ ಉಊ ಎಏ ಒಓ'.split(' ');
const SOUND = new Map(SAME_SOUNDS.flatMap(([first, ...others]) => others.map((letter) => [letter, first])));
const CONFUSED = new RegExp(`[${[...SOUND.keys()].join('')} -]`, 'g');
/** A misspelling is far rarer than its word, though it can be common: ಅಭಿವೃದ್ದಿ. */
const TIMES_COMMONER = 2;
/** Shorter words that sound alike are mostly different words. */
const SHORTEST_CORRECTED = 5;

export interface KannadaSpeller {
    /** Corrects each word, and closes up ದಾರಿ ದೀಪ where the dictionary writes it as one. */
    correct(meaning: string): string;
    /** The first of `rivals`, which translate the same term, that is `meaning` or what it is a slip for. */
    findTwin(meaning: string, rivals: readonly string[]): string;
    /** Whether each word of normalized `text` is known, a form of a known one, or in the corpus. */
    isAttested(text: string): boolean;
}

export function createKannadaSpeller({ words, counts, basesOf }: KannadaLexicon): KannadaSpeller {
    const bySound = groupBy(words.keys(), soundOf);
    const describe = memoize((text) => ({ key: normalizeText(text), sound: soundOf(normalizeText(text)) }));

    function isAttested(text: string): boolean {
        return text
            .split(' ')
            .every((word) => words.has(word) || counts.has(word) || basesOf(word).length > 0);
    }

    const correctWord = memoize((word) => {
        const key = normalizeText(word);
        if (words.has(key) || key.length < SHORTEST_CORRECTED) {
            return word;
        }
        const alike = (bySound.get(soundOf(key)) ?? []).flatMap((other) => words.get(other) ?? []);
        const [best] = sortByScore(alike, ({ frequency }) => frequency);
        const isSlip =
            best && best.frequency >= TIMES_COMMONER * (counts.get(key) ?? 0) && basesOf(key).length === 0;
        return isSlip ? best.spelling : word;
    });

    const correct = memoize((meaning) => {
        const corrected = meaning.split(' ').map(correctWord).join(' ');
        const key = normalizeText(corrected);
        return (words.get(key) ?? words.get(key.replace(/[ -]/g, '')))?.spelling ?? corrected;
    });

    function findTwin(meaning: string, rivals: readonly string[]): string {
        const { key, sound } = describe(meaning);
        if (words.has(key)) {
            return meaning;
        }
        const isDoubtful = key.length >= SHORTEST_CORRECTED && !isAttested(key);
        const twin = rivals.find((rival) => {
            const other = describe(rival);
            return (
                other.sound === sound ||
                (isDoubtful && distance(key, other.key) === 1 && isAttested(other.key))
            );
        });
        return twin ?? meaning;
    }

    return { correct, findTwin, isAttested };
}

/** The same for spellings that differ only in confused letters, doubling, spaces and an inner ಾ: ಕಾರ್ಯಗಾರ. */
function soundOf(text: string): string {
    return text
        .replace(CONFUSED, (letter) => SOUND.get(letter) ?? '')
        .replace(/(.)್\1/g, '$1')
        .replace(/(?<=...)ಾ(?=.)/g, '');
}
