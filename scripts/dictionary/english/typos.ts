// Tells the sources' English typing errors from their technical words, and corrects the sure ones.

import { distance } from 'fastest-levenshtein';

import { append, groupBy, memoize, sortByScore } from '../collections';
import type { GlossaryPair } from '../pairs';
import type { EnglishLexicon } from './lexicon';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const WORD = /[a-z]+/g;
const PREFIX =
    /^(?:a|agro|allo|anti|auto|bi|bio|chemo|co|counter|cyto|de|di|dis|eco|ecto|electro|endo|epi|exo|extra|geo|hemi|hetero|homo|hydro|hyper|hypo|immuno|infra|inter|intra|iso|macro|mega|meso|meta|micro|mis|mono|multi|myco|neo|neuro|non|over|para|peri|photo|phyto|poly|post|pre|pro|proto|pseudo|radio|re|semi|sub|super|supra|tele|tetra|thermo|trans|tri|ultra|un|under|uni|zoo)$/;
/** An unlisted word this short can't be told from a slip or an abbreviation. */
const SHORTEST_UNLISTED = 6;

/** Corrects the slips in running text that have only one likely reading: "contiuously". */
export function createProofreader(lexicon: EnglishLexicon): (text: string) => string {
    const correct = memoize((word) => {
        if (isListed(lexicon, word)) {
            return word;
        }
        const likely = oneEditFrom(word).filter(
            (other) => lexicon.words.has(other) && lexicon.counts.has(other),
        );
        const [best, next] = sortByScore(new Set(likely), (other) => lexicon.counts.get(other) ?? 0);
        const countOf = (other?: string): number => lexicon.counts.get(other ?? '') ?? 0;
        return countOf(best) > 100 && countOf(best) > 20 * countOf(next) ? best : word;
    });
    // A word after a capitalized one may be a species; one beside an accent is romanized Kannada.
    return (text) => text.replace(/(?<![\p{L}\p{M}'(-]|[A-Z][a-z]*\.? )[a-z]{6,}(?![\p{L}\p{M}])/gu, correct);
}

/** Gives a glossary's term as it should be spelled, or nothing if it is too doubtful to be a headword. */
export function createTermSpeller(
    lexicon: EnglishLexicon,
    pairs: readonly GlossaryPair[],
    speciesWords: ReadonlySet<string>,
): (term: string) => string | undefined {
    const byTerm = groupBy(pairs, ({ english }) => english);
    const byMeaning = groupBy(pairs, ({ kannada }) => kannada.replace(/[ \u200C]/g, ''));
    const glossariesOf = new Map<string, Set<string>>();
    for (const { english, glossary } of pairs) {
        for (const word of english.match(WORD) ?? []) {
            glossariesOf.set(word, (glossariesOf.get(word) ?? new Set<string>()).add(glossary));
        }
    }
    const byStart = new Map<string, string[]>();
    for (const word of new Set([...lexicon.words, ...speciesWords, ...glossariesOf.keys()])) {
        append(byStart, word.slice(0, 2), word);
    }

    /** How sure we are that a word is spelled as its users spell it. */
    function trust(word: string): number {
        const listed = lexicon.words.has(word)
            ? 100
            : isListed(lexicon, word) || speciesWords.has(word)
              ? 3
              : 0;
        return listed + (glossariesOf.get(word)?.size ?? 0);
    }

    function trustInTerm(term: string): number {
        return Math.min(...(term.match(WORD) ?? []).map(trust));
    }

    /** A better-spelled term with the same translation. */
    function findTwin(term: string): string | undefined {
        const meanings = byTerm.get(term)?.map(({ kannada }) => kannada.replace(/[ \u200C]/g, '')) ?? [];
        const others = meanings
            .flatMap((meaning) => byMeaning.get(meaning) ?? [])
            .map(({ english }) => english);
        const edits = (term.match(WORD) ?? []).every((word) => isListed(lexicon, word)) ? 1 : 2;
        const twins = [...new Set(others)].filter(
            (other) => distance(term, other) <= edits && trustInTerm(other) > trustInTerm(term),
        );
        return sortByScore(twins, trustInTerm)[0];
    }

    const rivalsOf = memoize((word) =>
        sortByScore(new Set(oneEditFrom(word).filter((other) => trust(other) > trust(word))), trust),
    );

    const isSound = memoize((word) => {
        if (isListed(lexicon, word) || speciesWords.has(word) || trust(word) >= 4) {
            return true;
        }
        if (word.length < SHORTEST_UNLISTED || rivalsOf(word).length > 0) {
            return false;
        }
        const isTwoEditsAway = (other: string): boolean =>
            Math.abs(other.length - word.length) <= 2 &&
            distance(word, other) <= 2 &&
            trust(other) > trust(word);
        return (
            hasPrefix(lexicon, word) ||
            trust(word) >= 3 ||
            !byStart.get(word.slice(0, 2))?.some(isTwoEditsAway)
        );
    });

    /** Inside a term, the other words vouch for a correction to a word that the glossaries often use. */
    function correctInTerm(word: string): string {
        const [best, next] = isSound(word) ? [] : rivalsOf(word);
        const usesOf = (other?: string): number => glossariesOf.get(other ?? '')?.size ?? 0;
        return word.length >= SHORTEST_UNLISTED && usesOf(best) >= 3 && usesOf(next) === 0 ? best : word;
    }

    return memoize(function spell(term): string | undefined {
        if (lexicon.isLemma(term) || trustInTerm(term) >= 100) {
            return term;
        }
        const twin = findTwin(term);
        if (twin) {
            return spell(twin);
        }
        const corrected = term.includes(' ') ? term.replace(WORD, correctInTerm) : term;
        return corrected.match(WORD)?.every(isSound) ? corrected : undefined;
    });
}

function isListed({ words, rareWords }: EnglishLexicon, word: string): boolean {
    return words.has(word) || rareWords.has(word);
}

/** "photoinsensitive" is in no list, but its parts are. */
function hasPrefix(lexicon: EnglishLexicon, word: string): boolean {
    return [...word.slice(0, -4)].some(
        (_, index) => index > 1 && PREFIX.test(word.slice(0, index)) && lexicon.words.has(word.slice(index)),
    );
}

function oneEditFrom(word: string): string[] {
    return [...word, ''].flatMap((letter, index) => {
        const [before, after] = [word.slice(0, index), word.slice(index + 1)];
        return [
            before + after,
            before + after.slice(0, 1) + letter + after.slice(1),
            ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
        ];
    });
}
