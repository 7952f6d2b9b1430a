// How often each Kannada headword is used, in all its forms.

import { findBaseForms } from '@/language/base-forms';
import { splitSyllables, VIRAMA } from '@/language/kannada-script';

import { increase } from '../collections';
import type { PairTable } from '../pairs';
import type { Counts } from '../sources/word-counts';
import type { KannadaHeadword } from './headwords';

/** Forms that the corpus has once (300 a billion) are two thirds of all, and mostly names and slips. */
const LEAST_FOLDED = 400;
/** The commonest words are all core, so a greater count on an unconfirmed word is a name's. */
const MOST_IF_UNCONFIRMED = 15_000;
/** For a rare homograph, and for a lone syllable, which in the corpus is an initial or an ending. */
const MOST_IF_BORROWED = 300;
/** The corpus is written prose, so it is short of ಅಮ್ಮ and ಊಟ. Their English words make up for some of that. */
const SHARE_FROM_ENGLISH = 0.1;
const MOST_TIMES_FROM_ENGLISH = 10;
const MOST_FROM_ENGLISH_IF_UNCOUNTED = 10_000;

/** Uses per billion words. A headword that nothing counts is absent. */
export function countKannada(
    corpus: Counts,
    headwords: ReadonlyMap<string, KannadaHeadword>,
    fromEnglish: Counts,
): Counts {
    if (corpus.size === 0) {
        return fromEnglish;
    }
    const totals = foldForms(corpus, headwords);
    for (const [word, count] of totals) {
        totals.set(word, Math.min(count, mostFor(word, count, headwords.get(word))));
    }
    for (const [word, estimate] of fromEnglish) {
        const count = totals.get(word) ?? 0;
        const most = MOST_TIMES_FROM_ENGLISH * count + MOST_FROM_ENGLISH_IF_UNCOUNTED;
        if (!word.includes(' ')) {
            totals.set(word, count + SHARE_FROM_ENGLISH * Math.min(estimate, most));
        }
    }
    return totals;
}

/** A core word is about as common as the English word that it is the first choice for. */
export function estimateFromEnglish({ byKannada }: PairTable, englishCounts: Counts): Counts {
    const estimates = new Map<string, number>();
    for (const [word, pairs] of byKannada) {
        for (const { english, inEnglishCore, inKannadaCore } of pairs) {
            const stepsBehind = inEnglishCore ? inEnglishCore.line + inEnglishCore.position : 3;
            const estimate = (englishCounts.get(english) ?? 0) / 4 ** stepsBehind;
            if ((inEnglishCore || inKannadaCore) && estimate > (estimates.get(word) ?? 0)) {
                estimates.set(word, estimate);
            }
        }
    }
    return estimates;
}

function foldForms(corpus: Counts, headwords: ReadonlyMap<string, KannadaHeadword>): Map<string, number> {
    function lookUp(word: string): KannadaHeadword | undefined {
        const found = headwords.get(word);
        return found?.rareHomograph ? undefined : found;
    }

    const totals = new Map<string, number>();
    for (const [form, count] of corpus) {
        if (headwords.has(form)) {
            increase(totals, form, count);
        }
        const [base] = count < LEAST_FOLDED || lookUp(form) ? [] : findBaseForms('kn', form, lookUp);
        if (base !== undefined) {
            increase(totals, base, count);
        }
    }
    return totals;
}

function mostFor(word: string, count: number, headword?: KannadaHeadword): number {
    if (!headword || headword.core) {
        return count;
    }
    // Old Kannada's ಪಾಲ್ and ಆನ್ are today's Paul and "on".
    const isLikeLoan = word.endsWith(VIRAMA) && !headword.confirmed && headword.partsOfSpeech.length > 0;
    if (headword.rareHomograph || isLikeLoan || splitSyllables(word).length === 1) {
        return MOST_IF_BORROWED;
    }
    // The root keeps the order among the words that reach the limit.
    return headword.confirmed ? count : MOST_IF_UNCONFIRMED + Math.sqrt(count);
}
