// Decides which Kannada words are headwords: all of Alar's and ours, and the glossaries' sound ones.

import { countWords, EXPLAINING_WORD } from '../clean/kannada-text';
import { isTransliteration } from '../clean/transliteration';
import type { Pair, PairTable } from '../pairs';
import type { KannadaLexicon, KannadaWord } from './lexicon';

const MAX_WORDS = 4;
const MAX_GLOSSARY_WORDS = 3;
const ANY_NOUN = 'ಮರ';
const SHORTEST_PART = 3;

export interface KannadaHeadword extends KannadaWord {
    /** Two sources agree on one of its meanings. */
    confirmed: boolean;
    /** Alar's ಬಂದ is a tree and its ಮಾಡಿ a cart, but in running text they are "came" and "having done". */
    rareHomograph: boolean;
}

/** By normalized word. */
export function chooseKannadaHeadwords(
    lexicon: KannadaLexicon,
    { byKannada }: PairTable,
): Map<string, KannadaHeadword> {
    const headwords = new Map<string, KannadaHeadword>();
    for (const [word, known] of lexicon.words) {
        const confirmed = (byKannada.get(word) ?? []).some(
            ({ alar, glossaries }) => alar > 0 && glossaries.length > 0,
        );
        const rareHomograph =
            !known.core && !confirmed && lexicon.counts.has(word) && isMostlyOther(lexicon, word);
        if (countWords(word) <= MAX_WORDS) {
            headwords.set(word, { ...known, confirmed, rareHomograph });
        }
    }
    for (const [word, pairs] of byKannada) {
        if (!lexicon.words.has(word) && isSound(lexicon, word, pairs) && lexicon.basesOf(word).length === 0) {
            headwords.set(word, {
                spelling: pairs[0].kannadaSpelling,
                core: false,
                frequency: lexicon.counts.get(word) ?? 0,
                partsOfSpeech: [],
                confirmed: pairs.some(({ glossaries }) => glossaries.length >= 3),
                rareHomograph: false,
            });
        }
    }
    return headwords;
}

/** Whether running text uses these letters as a core word's form, or as an ending after a numeral: ಗಳು. */
function isMostlyOther({ words, basesOf }: KannadaLexicon, word: string): boolean {
    return words.get(basesOf(word)[0])?.core === true || basesOf(ANY_NOUN + word).includes(ANY_NOUN);
}

/** Whether a meaning that only glossaries give is a word or term in use, and no slip or explanation. */
function isSound(lexicon: KannadaLexicon, text: string, pairs: readonly Pair[]): boolean {
    const { words, counts } = lexicon;
    const parts = text.split(/[ -]/);
    if (text.length <= SHORTEST_PART || EXPLAINING_WORD.test(text)) {
        return false;
    }
    const isRepeated = pairs.some(({ glossaries }) => glossaries.length >= 2);
    if (parts.length === 1) {
        return counts.has(text) || (isRepeated && isCompound(lexicon, text));
    }
    return (
        isRepeated &&
        parts.length <= MAX_GLOSSARY_WORDS &&
        parts.every((part) => part.length >= SHORTEST_PART && (words.has(part) || counts.has(part))) &&
        words.has(parts[parts.length - 1]) &&
        !pairs.some(({ english }) => isTransliteration(english, text))
    );
}

/** Two words that are each in use: ಜೇನು and ಗೂಡು. */
function isCompound({ words, counts }: KannadaLexicon, word: string): boolean {
    return [...word].some((_, index) =>
        [word.slice(0, index), word.slice(index)].every(
            (part) => part.length >= SHORTEST_PART && words.has(part) && counts.has(part),
        ),
    );
}
