// Decides which English headword each of the sources' words and terms belongs under.

import { groupBy, memoize, sortByScore } from '../collections';
import type { EnglishLexicon } from './lexicon';

/** Words that make a phrase a sentence or an office formula: "please appear in person". */
const SENTENCE_WORD =
    /\b(?:i|we|you|he|she|it|they|me|us|him|them|my|our|your|his|her|its|their|this|that|these|those|which|who|is|are|was|were|been|has|have|had|may|shall|should|please|kindly|etc|other|any|such|or|if)\b/;
const LOOSE_END = /^(?:and|the|a|an)\b|\b(?:and|the|a|an)$|(?:^| )[b-hj-z]$/;

/** Whether `text` could head an entry: no sentence, fragment or pair of loose letters. */
export function isWordOrTerm(lexicon: EnglishLexicon, text: string): boolean {
    if (lexicon.isCore(text)) {
        return true;
    }
    if (!/[ -]/.test(text)) {
        return text.length > 2;
    }
    return lexicon.isLemma(text) || !(SENTENCE_WORD.test(text) || LOOSE_END.test(text));
}

/** The word that `text` is only an inflection of: "studies", but not "building" or "scissors". */
export function inflectedFrom(lexicon: EnglishLexicon, text: string): string | undefined {
    if (lexicon.isCore(text) || text.includes(' ')) {
        return undefined;
    }
    const [base] = lexicon.basesOf(text);
    if (base === undefined || !lexicon.isLemma(text)) {
        return base;
    }
    // WordNet has "years" and "eyes" for their idioms, but the sources mean the plain plural.
    const isPlainPlural = /[^s]s$/.test(text) && !text.endsWith('ics') && lexicon.isCore(base);
    return isPlainPlural ? base : undefined;
}

/**
 * Gives one form for all that differ only by spaces, hyphens, British spelling or a term's plural.
 * `uses` has a term once for each time that a source gives it.
 */
export function createUnifier(lexicon: EnglishLexicon, uses: readonly string[]): (term: string) => string {
    const useCounts = groupBy(uses, (term) => term);
    const letters = (term: string): string =>
        term.replace(/[a-z]+/g, (word) => firstSpelling(lexicon, word)).replace(/[ '-]/g, '');
    const standing = (term: string): number =>
        (lexicon.isCore(term) ? 2000 : 0) +
        (lexicon.isLemma(term) || lexicon.words.has(term) ? 1000 : 0) -
        (/^[a-z]+$/.test(term) && !lexicon.words.has(term) && !lexicon.rareWords.has(term) ? 1000 : 0) +
        (useCounts.get(term)?.length ?? 0);
    const forms = groupBy(sortByScore(useCounts.keys(), standing), letters);

    return memoize((term) => {
        const isEstablished = lexicon.isCore(term) || (lexicon.isLemma(term) && !term.includes('-'));
        if (isEstablished || lexicon.words.has(term)) {
            return term; // "set up" is not "setup"
        }
        const singulars =
            /[ -]/.test(term) && term.endsWith('s')
                ? [term.slice(0, -1), term.replace(/ies$/, 'y'), term.replace(/es$/, '')]
                : [];
        const group = [...singulars, term].map((form) => forms.get(letters(form))).find(Boolean);
        return group?.[0] ?? term;
    });
}

function firstSpelling(lexicon: EnglishLexicon, word: string): string {
    const other = lexicon.otherSpelling.get(word);
    return other !== undefined && other < word ? other : word;
}
