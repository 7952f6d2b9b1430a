// How often each English headword is used, in all its forms.

import { increase } from '../collections';
import type { EnglishLexicon } from './lexicon';

/** Roughly the share of a word's uses that one of its inflections has. */
const SHARE_OF_ONE_FORM = 0.2;
const LEAST_CORE_SHARE = 0.3;
const CONTRACTED_SHARE = 0.2;
const NAME_SHARE = 0.05;
/** The most that each use in WordNet's tagged text can stand for. The commonest words are all core. */
const MOST_PER_TAGGED_USE = 5000;
/** Short forms are mostly counted as abbreviations and pieces of other words: "de", "ser", "inc". */
const MOST_PER_TAGGED_USE_IF_SHORT = 800;

/** Uses per billion words. A headword that no list counts is absent. */
export function countEnglish(lexicon: EnglishLexicon, headwords: ReadonlySet<string>): Map<string, number> {
    const totals = new Map<string, number>();
    for (const [form, count] of lexicon.counts) {
        const base = lexicon.basesOf(form).find((word) => headwords.has(word));
        const ownShare = headwords.has(form) ? shareKept(lexicon, form, base) : 0;
        if (ownShare > 0) {
            increase(totals, form, count * ownShare);
        }
        if (base !== undefined) {
            increase(totals, base, count * (1 - ownShare));
        }
    }
    const counted = new Map<string, number>();
    for (const word of headwords) {
        const count = Math.max(totals.get(word) ?? 0, countOfPieces(lexicon, word));
        // Readers of either spelling meet the word as often.
        const other = totals.get(lexicon.otherSpelling.get(word) ?? '') ?? 0;
        if (count + other > 0) {
            counted.set(word, withoutHomographs(lexicon, word, Math.max(count, other / 2)));
        }
    }
    return counted;
}

/** "saw" is mostly a form of "see", while "building" is mostly itself. WordNet's tagged text tells. */
function shareKept(lexicon: EnglishLexicon, form: string, base: string | undefined): number {
    if (base === undefined) {
        return 1;
    }
    const own = lexicon.wordNet.get(form)?.uses;
    if (own === undefined) {
        return lexicon.isCore(form) ? 0.5 : NAME_SHARE;
    }
    const share = (own + 1) / (own + 1 + SHARE_OF_ONE_FORM * (lexicon.wordNet.get(base)?.uses ?? 0));
    return lexicon.isCore(form) ? Math.max(share, LEAST_CORE_SHARE) : share;
}

/** The lists split "don't" at its apostrophe, and know "e-mail" as "email". */
function countOfPieces({ counts, isCore }: EnglishLexicon, word: string): number {
    if (!word.includes("'") || word.includes(' ') || !isCore(word)) {
        return word.includes('-') ? (counts.get(word.replaceAll('-', '')) ?? 0) : 0;
    }
    const pieces = word.split("'");
    const rarest = Math.min(...pieces.map((piece) => counts.get(piece) ?? 0));
    // "didn" is only ever "didn't", but "can" is mostly itself.
    return isCore(pieces[0]) ? rarest * CONTRACTED_SHARE : rarest;
}

/** "haven" is counted for "haven't", and "harry" for Harry. */
function withoutHomographs(lexicon: EnglishLexicon, word: string, count: number): number {
    if (lexicon.isCore(word)) {
        return count;
    }
    const most = word.length <= 3 ? MOST_PER_TAGGED_USE_IF_SHORT : MOST_PER_TAGGED_USE;
    const taggedUses = lexicon.wordNet.get(word)?.uses ?? 0;
    return Math.min(
        lexicon.isMostlyName(word) ? count * NAME_SHARE : count,
        most * Math.sqrt(taggedUses + 1) + count ** 0.5,
    );
}
