// Decides which of the Kannada meanings are headwords too.

import { countWords } from '../clean/kannada-text';
import type { Pair } from '../pairs';
import type { KannadaLexicon } from './lexicon';

const MAX_TERM_WORDS = 3;
const SHORTEST_PART = 3;
/** Participles, datives and conjunctions, which make a phrase an explanation: ಕೂಸು ಹೆರುವ. */
const EXPLAINING_WORD = /(?:ುವ|ಿದ|ಾದ|ಾಗಿ|ನ್ನು|ಲ್ಲಿ|ಿಂದ|ಕ್ಕೆ|ಿಗೆ|ುಳ್ಳ|ಲ್ಲದ|ಗಳ|ಗಳು|ುವುದು|ವಿಕೆ|ಮತ್ತು|ಒಂದು|ಬಗೆಯ)(?: |$)/;

/** `pairs` are all that have `word`, which is normalized, as their Kannada. */
export function isKannadaHeadword(lexicon: KannadaLexicon, word: string, pairs: readonly Pair[]): boolean {
    const known = lexicon.words.get(word);
    if (known) {
        return countWords(word) <= 4;
    }
    if (lexicon.basesOf(word).length > 0) {
        return false;
    }
    const glossaries = Math.max(...pairs.map((pair) => pair.glossaries.size));
    if (/[ -]/.test(word)) {
        const parts = word.split(/[ -]/);
        return (
            glossaries >= 2 &&
            parts.length <= MAX_TERM_WORDS &&
            !EXPLAINING_WORD.test(word) &&
            parts.every(
                (part) =>
                    part.length >= SHORTEST_PART && (lexicon.words.has(part) || lexicon.counts.has(part)),
            ) &&
            lexicon.words.has(parts[parts.length - 1])
        );
    }
    if (word.length <= SHORTEST_PART || EXPLAINING_WORD.test(word.replace(/ವಿಕೆ$/, ''))) {
        return false;
    }
    return lexicon.counts.has(word) || (glossaries >= 2 && isCompound(lexicon, word));
}

/** Two words that are each in use: ಜೇನು and ಗೂಡು. */
function isCompound({ words, counts }: KannadaLexicon, word: string): boolean {
    const isPart = (part: string): boolean =>
        part.length >= SHORTEST_PART && words.has(part) && counts.has(part);
    return [...word].some((_, index) => isPart(word.slice(0, index)) && isPart(word.slice(index)));
}
