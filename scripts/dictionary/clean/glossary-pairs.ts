// Turns the glossaries' rows into pairs that are spelled right in both languages.

import { normalizeText } from '@/language/normalize';

import { groupBy, increase, sortByScore } from '../collections';
import { hasShapeOfTerm, inflectedFrom, isWordOrTerm } from '../english/headwords';
import type { EnglishLexicon } from '../english/lexicon';
import { createTermSpeller } from '../english/typos';
import type { KannadaLexicon } from '../kannada/lexicon';
import { createKannadaSpeller, type KannadaSpeller } from '../kannada/typos';
import type { GlossaryPair } from '../pairs';
import type { GlossaryRow } from '../sources/read-sources';
import { splitRows } from './glossary-rows';

/** A glossary with a smaller share of terms of its own is a retyped copy of others. */
const LEAST_OWN_SHARE = 0.06;

export function cleanGlossaries(
    rows: readonly GlossaryRow[],
    english: EnglishLexicon,
    kannada: KannadaLexicon,
    speciesWords: ReadonlySet<string>,
): GlossaryPair[] {
    const kannadaSpeller = createKannadaSpeller(kannada);
    const raw = splitRows(rows, english);
    raw.forEach((pair) => (pair.kannada = kannadaSpeller.correct(pair.kannada)));

    const spellTerm = createTermSpeller(english, raw, speciesWords);
    const spelled = raw.flatMap((pair) => {
        const term = spellTerm(pair.english);
        return term !== undefined && isWordOrTerm(english, term)
            ? toSingular({ ...pair, english: term }, english, kannada)
            : [];
    });

    const byTerm = groupBy(spelled, (pair) => pair.english);
    const doubtful = findDoubtfulTerms(byTerm, english);
    byTerm.forEach((translations) => foldMisspellings(translations, kannada, kannadaSpeller));
    return spelled.filter((pair) => !doubtful.has(pair.english));
}

/** A plural's meaning serves the singular, once it is singular too. */
function toSingular(pair: GlossaryPair, english: EnglishLexicon, kannada: KannadaLexicon): GlossaryPair[] {
    const base = pair.english.endsWith('s') ? inflectedFrom(english, pair.english) : undefined;
    if (base === undefined) {
        return [pair];
    }
    const singular = pair.kannada.replace(/(?<=.)\u200C?ಗಳು$/, '').trim();
    const fits = singular !== pair.kannada || kannada.words.has(normalizeText(singular));
    return fits ? [{ ...pair, english: base, kannada: singular, position: pair.position + 1 }] : [];
}

/** Phrases that one glossary alone gives, where it is a copy that slipped or the words are out of order. */
function findDoubtfulTerms(
    byTerm: ReadonlyMap<string, GlossaryPair[]>,
    english: EnglishLexicon,
): Set<string> {
    const sizes = new Map<string, number>();
    const loneTerms: GlossaryPair[] = [];
    for (const [term, pairs] of byTerm) {
        const glossaries = new Set(pairs.map(({ glossary }) => glossary));
        glossaries.forEach((glossary) => increase(sizes, glossary));
        if (glossaries.size === 1 && !english.isLemma(term) && !english.words.has(term)) {
            loneTerms.push(pairs[0]);
        }
    }
    const doubtful = [...groupBy(loneTerms, ({ glossary }) => glossary)].flatMap(([glossary, pairs]) => {
        const isCopy = pairs.length < LEAST_OWN_SHARE * (sizes.get(glossary) ?? 0);
        return pairs.map((pair) => pair.english).filter((term) => isCopy || !hasShapeOfTerm(english, term));
    });
    return new Set(doubtful);
}

/** Among one term's translations, a slip gives way to its better-known twin. */
function foldMisspellings(
    translations: GlossaryPair[],
    { words }: KannadaLexicon,
    speller: KannadaSpeller,
): void {
    const uses = groupBy(translations, (pair) => pair.kannada);
    if (uses.size === 1) {
        return;
    }
    const rivals = sortByScore(uses.keys(), (meaning) => {
        const key = normalizeText(meaning);
        return (
            (words.has(key) ? 200 : 0) +
            (speller.isAttested(key) ? 100 : 0) +
            (uses.get(meaning)?.length ?? 0)
        );
    });
    for (const [meaning, pairs] of uses) {
        const twin = speller.findTwin(meaning, rivals);
        pairs.forEach((pair) => (pair.kannada = twin));
    }
}
