// Decides which English headword each of the sources' words and terms belongs under.

import { countWords } from '../clean/kannada-text';
import { increase, memoize, sortByScore } from '../collections';
import { isCore, type Pair, type PairTable } from '../pairs';
import type { EnglishLexicon } from './lexicon';
import { isListed } from './typos';

const MAX_TERM_WORDS = 4;
/** In WordNet's tagged text. */
const LEAST_USES_AS_ADJECTIVE = 2;
/** Words that make a phrase a sentence or an office formula: "please appear in person". */
const SENTENCE_WORDS = new Set(
    (
        'i we you he she it they me us him them my our your his her its their this that these those which who ' +
        'is are was were been has have had may shall should please kindly etc other any such or if not so'
    ).split(' '),
);
/** Clauses, passing descriptions and split words: "absent on tour", "bad performance", "un tanking". */
const LOOSE_PHRASES = [
    / (?:and|an?|the|as|at|by|for|from|in|into|on|to|upon|under|with|without|after|before|during) /,
    /^\S+ (?:of \S+|\S+ of) \S+$/,
    /^(?:adequate|bad|certain|convenient|duly|further|good|huge|immediate|important|less|more|necessary) /,
    /^(?:poor|previous|proper|recent|same|satisfactory|serious|similar|strict|sufficient|suitable|very) /,
    /^(?:anti|co|de|inter|micro|multi|non|pre|re|semi|sub|un) /,
];
const LOOSE_END = /^(?:and|the|an?) | (?:and|the|an?)$/;

/** Each English headword with its pairs. British and American spellings share theirs. */
export function chooseEnglishHeadwords(
    lexicon: EnglishLexicon,
    { byEnglish }: PairTable,
): Map<string, Pair[]> {
    const headwords = new Map<string, Pair[]>();
    for (const [word, pairs] of byEnglish) {
        // The Kannada core list may explain a word by a phrase, which is no headword for that.
        const isExplanation =
            !lexicon.isLemma(word) && pairs.every((pair) => pair.glossaries.length === 0 && pair.alar === 0);
        // "parboiled" stays while no source gives "parboil".
        const base = inflectedFrom(lexicon, word);
        // Alar's definitions use "watching", but its rare word would hide what "watch" means.
        const isFormInDefinition =
            pairs.every((pair) => pair.glossaries.length === 0 && !isCore(pair)) &&
            word.endsWith('ing') &&
            lexicon.basesOf(word).some(lexicon.isCore);
        if (
            isExplanation ||
            isFormInDefinition ||
            !isWordOrTerm(lexicon, word) ||
            (base !== undefined && byEnglish.has(base))
        ) {
            continue;
        }
        const other = word.replace(/[a-z]+/g, (part) => lexicon.otherSpelling.get(part) ?? part);
        const others = other === word ? [] : (byEnglish.get(other) ?? []);
        headwords.set(word, [...pairs, ...others]);
        if (others.length === 0) {
            headwords.set(other, pairs);
        }
    }
    return headwords;
}

/** Whether `text` could head an entry: no sentence, fragment or pair of loose letters. */
export function isWordOrTerm(lexicon: EnglishLexicon, text: string): boolean {
    if (countWords(text) > MAX_TERM_WORDS || text.length <= 2) {
        return lexicon.isCore(text) && text.length <= 2;
    }
    if (lexicon.isLemma(text) || !text.includes(' ')) {
        return true;
    }
    return !LOOSE_END.test(text) && !text.split(' ').some((word) => SENTENCE_WORDS.has(word));
}

/** False for an index's "complementation genetic", a heading's "suits and prosecutions", an order's "file immediately". */
export function hasShapeOfTerm(lexicon: EnglishLexicon, text: string): boolean {
    const words = text.split(' ');
    if (words.length === 1) {
        return true;
    }
    const [first, last] = [words[0], words[words.length - 1]];
    const lastParts = lexicon.partsOfSpeech(last);
    const isAdjectiveOnly =
        lastParts[0] === 'adjective' && !lastParts.includes('noun') && !/(?:ed|en|ing)$/.test(last);
    const endsInModifier = last.endsWith('ly')
        ? lastParts[0] === 'adverb'
        : isAdjectiveOnly && words.length === 2;
    const opensWithParticiple =
        first.endsWith('ed') && lexicon.partsOfSpeech(words[1]).includes('preposition');
    const isOrder =
        words.length > 2 &&
        lexicon.partsOfSpeech(first)[0] === 'verb' &&
        lexicon.partsOfSpeech(words[1])[0] === 'adjective';
    const endsInParticiple = last.endsWith('ed') && !lastParts.includes('noun');
    const isLoose = LOOSE_PHRASES.some((pattern) => pattern.test(text));
    return !isLoose && !endsInParticiple && !endsInModifier && !opensWithParticiple && !isOrder;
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
    // WordNet has "years" and "played" for their idioms, but the sources mean the plain form.
    const { uses = 0, partsOfSpeech = [] } = lexicon.wordNet.get(text) ?? {};
    const isPlural = /[^s]s$/.test(text) && !text.endsWith('ics');
    const isParticiple =
        text.endsWith('ed') && uses < LEAST_USES_AS_ADJECTIVE && partsOfSpeech.join() === 'adjective';
    return (isPlural || isParticiple) && lexicon.isCore(base) ? base : undefined;
}

/**
 * Gives one form for all that differ only by spaces, hyphens, British spelling or a term's plural.
 * `uses` has a term once for each time that a source gives it.
 */
export function createUnifier(lexicon: EnglishLexicon, uses: readonly string[]): (term: string) => string {
    const useCounts = new Map<string, number>();
    uses.forEach((term) => increase(useCounts, term));

    function standing(term: string): number {
        const isRunTogether = /^[a-z]+$/.test(term) && !isListed(lexicon, term);
        const rank =
            Number(lexicon.isCore(term)) +
            Number(lexicon.isLemma(term) || lexicon.words.has(term)) -
            Number(isRunTogether);
        return rank * uses.length + (useCounts.get(term) ?? 0);
    }

    function lettersOf(term: string): string {
        return term.replace(/[a-z]+/g, (word) => eitherSpelling(lexicon, word)).replace(/[ '-]/g, '');
    }

    // The best form is set last.
    const best = new Map(
        sortByScore(useCounts.keys(), standing)
            .reverse()
            .map((term) => [lettersOf(term), term]),
    );
    return memoize((term) => {
        // "set up" is not "setup".
        if (
            lexicon.isCore(term) ||
            lexicon.words.has(term) ||
            (lexicon.isLemma(term) && !term.includes('-'))
        ) {
            return term;
        }
        const singulars = /[ -].*s$/.test(term)
            ? [term.slice(0, -1), term.replace(/ies$/, 'y'), term.replace(/es$/, '')]
            : [];
        return [...singulars, term].map((form) => best.get(lettersOf(form))).find(Boolean) ?? term;
    });
}

/** The same for "colour" and "color". */
export function eitherSpelling({ otherSpelling }: EnglishLexicon, word: string): string {
    const other = otherSpelling.get(word);
    return other !== undefined && other < word ? other : word;
}
