// How often each Kannada headword is used, in all its forms.

import { findBaseForms } from '@/language/base-forms';
import { splitSyllables } from '@/language/kannada-script';

import { increase } from '../collections';
import type { KannadaLexicon, KannadaWord } from './lexicon';

/** The commonest words are all core, so a greater count on an unconfirmed word is a homograph's. */
const MOST_IF_UNCONFIRMED = 15_000;
/** A lone syllable in the corpus is an initial or a detached ending: ನ, ಗೆ. */
const MOST_IF_ONE_SYLLABLE = 300;
const HOMOGRAPH_SHARE = 0.005;

/**
 * Uses per billion words. A headword that the corpus lacks is absent.
 * `confirmed` are the words for which two sources agree on a meaning.
 */
export function countKannada(
    lexicon: KannadaLexicon,
    headwords: ReadonlyMap<string, KannadaWord>,
    confirmed: ReadonlySet<string>,
): Map<string, number> {
    const totals = new Map<string, number>();
    for (const [form, count] of lexicon.counts) {
        const own = headwords.get(form);
        const [base] = findBaseForms('kn', form, (word) => (word === form ? undefined : headwords.get(word)));
        // Alar's ಬಂದ is a tree and its ಮಾಡಿ a cart, but the corpus means "came" and "having done".
        const isHomograph =
            base !== undefined && headwords.get(base)?.core && !own?.core && !confirmed.has(form);
        if (own) {
            increase(totals, form, isHomograph ? count * HOMOGRAPH_SHARE : count);
        }
        if (base !== undefined && (!own || isHomograph)) {
            increase(totals, base, count);
        }
    }
    for (const [word, count] of totals) {
        if (headwords.get(word)?.core) {
            continue;
        }
        if (splitSyllables(word).length === 1) {
            totals.set(word, Math.min(count, MOST_IF_ONE_SYLLABLE));
        } else if (!confirmed.has(word)) {
            totals.set(word, Math.min(count, MOST_IF_UNCONFIRMED + Math.sqrt(count)));
        }
    }
    return totals;
}
