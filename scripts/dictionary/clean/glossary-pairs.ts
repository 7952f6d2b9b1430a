// Turns the glossaries' rows into pairs that are spelled right in both languages.

import { normalizeText } from '@/language/normalize';
import { type PartOfSpeech, PARTS_OF_SPEECH } from '@/models/entry';

import { groupBy, sortByScore } from '../collections';
import { inflectedFrom, isWordOrTerm } from '../english/headwords';
import type { EnglishLexicon } from '../english/lexicon';
import { createTermSpeller } from '../english/typos';
import type { KannadaLexicon } from '../kannada/lexicon';
import { createKannadaSpeller } from '../kannada/typos';
import type { GlossaryPair } from '../pairs';
import type { GlossaryRow } from '../sources/read-sources';
import { splitEnglishCell, splitKannadaCell } from './glossary-cells';
import { countWords } from './kannada-text';

export function cleanGlossaries(
    rows: readonly GlossaryRow[],
    english: EnglishLexicon,
    kannada: KannadaLexicon,
    speciesWords: ReadonlySet<string>,
): GlossaryPair[] {
    const kannadaSpeller = createKannadaSpeller(kannada);
    const raw = splitRows(rows, english).map((pair) => ({
        ...pair,
        kannada: kannadaSpeller.correct(pair.kannada),
    }));
    const spellTerm = createTermSpeller(english, raw, speciesWords);
    const pairs = raw.flatMap((pair) => {
        const term = spellTerm(pair.english);
        return term !== undefined && isWordOrTerm(english, term)
            ? uninflect({ ...pair, english: term }, english, kannada)
            : [];
    });

    for (const translations of groupBy(pairs, (pair) => pair.english).values()) {
        const uses = groupBy(translations, (pair) => pair.kannada);
        const rivals = sortByScore(uses.keys(), (meaning) => {
            const key = normalizeText(meaning);
            const attested = key.split(' ').every(kannadaSpeller.isAttested);
            return (
                (kannada.words.has(key) ? 200 : 0) + (attested ? 100 : 0) + (uses.get(meaning)?.length ?? 0)
            );
        });
        for (const [meaning, sharing] of uses) {
            const twin = kannadaSpeller.findTwin(meaning, rivals);
            sharing.forEach((pair) => (pair.kannada = twin ?? meaning));
        }
    }
    return pairs;
}

function splitRows(rows: readonly GlossaryRow[], english: EnglishLexicon): GlossaryPair[] {
    const byEnglish = groupBy(rows, (row) => normalizeText(row.english));
    const isGiven = (term: string): boolean => byEnglish.has(term) || english.isLemma(term);

    /** An index lists "Forest, reserved" under its noun. Other commas part synonyms. */
    function areSynonyms(first: string, second: string): boolean {
        const [a, b] = [first, second].map(normalizeText);
        if (isGiven(`${b} ${a}`) || b === 'to') {
            return false;
        }
        const shareWord = a.split(' ').some((word) => b.split(' ').includes(word));
        return (
            shareWord ||
            a.slice(0, 4) === b.slice(0, 4) ||
            (/^[A-Z]/.test(second) && countWords(a) > 1 && countWords(b) > 1)
        );
    }

    return rows.flatMap(({ glossary, english: cell, kannada, grammar }) =>
        splitEnglishCell(cell, areSynonyms)
            .filter((term) => !isAbbreviation(term, english))
            .flatMap((term) =>
                splitKannadaCell(kannada, countWords(term)).map((meaning, position) => ({
                    english: normalizeText(term),
                    kannada: meaning,
                    glossary,
                    position,
                    pos: toPartOfSpeech(grammar),
                })),
            ),
    );
}

/** "WHO" and "RAM" would lend their meanings to who and ram. */
function isAbbreviation(term: string, english: EnglishLexicon): boolean {
    return /^[A-Z]{1,4}$/.test(term) && english.spell(term.toLowerCase()) !== term;
}

/** A plural's meaning serves the singular if it is plural too. Other inflections' meanings don't fit. */
function uninflect(pair: GlossaryPair, english: EnglishLexicon, kannada: KannadaLexicon): GlossaryPair[] {
    const base = inflectedFrom(english, pair.english);
    if (base === undefined) {
        return [pair];
    }
    const singular = pair.kannada.replace(/\u200C?ಗಳು$/, '');
    const fits =
        pair.english.endsWith('s') &&
        (singular !== pair.kannada || kannada.words.has(normalizeText(singular)));
    return fits && singular !== ''
        ? [{ ...pair, english: base, kannada: singular.trim(), position: pair.position + 1 }]
        : [];
}

function toPartOfSpeech(grammar: string): PartOfSpeech | null {
    return PARTS_OF_SPEECH.find((pos) => pos === grammar.trim()) ?? null;
}
